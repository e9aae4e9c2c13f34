import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/form/fields';
import { FormScreen, leaveSaved } from '@/components/form/FormScreen';
import { AmendmentCard } from '@/components/records/AmendmentCard';
import { useShop } from '@/hooks/core/useShop';
import { useBusinessForm } from '@/hooks/settings/useBusinessForm';

export default function BusinessDetails(): ReactElement {
  const { t } = useTranslation();
  const { amendments } = useShop().business;
  const form = useBusinessForm(leaveSaved);
  const { control } = form;
  const labels = { name: t('auth.businessName'), timeZone: t('auth.timeZone') };
  return (
    <FormScreen form={form} title={t('settings.business')}>
      <TextField control={control} name="name" label={labels.name} required />
      <TextField
        control={control}
        name="timeZone"
        label={labels.timeZone}
        hint={t('settings.timeZoneHint')}
        required
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField control={control} name="reason" label={t('common.reason')} required />
      {[...amendments].reverse().map(({ field, createdBy, createdAt, ...change }) => (
        <AmendmentCard key={field + createdAt} title={labels[field]} by={createdBy} at={createdAt} {...change} />
      ))}
    </FormScreen>
  );
}
