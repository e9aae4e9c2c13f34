import { ERASED_AFTER_DAYS } from '@butcher/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/form/fields';
import { FormActions } from '@/components/form/FormActions';
import { goBack, Screen } from '@/components/layout/Screen';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { useShop } from '@/hooks/core/useShop';
import { useDeletionForm } from '@/hooks/safety/useDeletionForm';
import { isolate } from '@/utils/format';

export default function DeleteAccount(): ReactElement {
  const { t } = useTranslation();
  const { can, business } = useShop();
  const who = can('manageBusiness') ? 'owner' : 'cashier';
  const form = useDeletionForm();
  return (
    <Screen
      title={t('safety.deleteTitle')}
      footer={<FormActions kind="danger" form={form} saveLabel={t('safety.deleteForGood')} onCancel={goBack} />}
    >
      <Notice tone="warning" message={t(`safety.${who}Warning`, { name: isolate(business.name) })} />
      <AppText>{t(`safety.${who}Erasure`, { days: ERASED_AFTER_DAYS })}</AppText>
      <TextField
        required
        control={form.control}
        name="confirm"
        label={t('safety.confirmLabel')}
        autoComplete="off"
        autoCorrect={false}
      />
    </Screen>
  );
}
