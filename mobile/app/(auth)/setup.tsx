import type { ReactElement } from 'react';
import { TextField } from '@/components/form/fields';
import { FormActions } from '@/components/form/FormActions';
import { Screen } from '@/components/layout/Screen';
import { announce, Notice } from '@/components/ui/Notice';
import { useBusinessSetup } from '@/hooks/auth/useBusinessSetup';
import { t } from '@/locales';
import { signOut } from '@/services/core/session';

export default function BusinessSetup(): ReactElement {
  const form = useBusinessSetup(() => announce(t('auth.alreadySetUp')));
  const { control } = form;
  return (
    <Screen
      root
      title={t('auth.setupTitle')}
      footer={
        <FormActions form={form} saveLabel={t('auth.create')} cancelLabel={t('auth.signOut')} onCancel={signOut} />
      }
    >
      <TextField control={control} name="name" label={t('auth.businessName')} required />
      <TextField control={control} name="branchName" label={t('auth.branchName')} required />
      <TextField
        control={control}
        name="currency"
        label={t('auth.currency')}
        hint={t('auth.currencyHint')}
        required
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="timeZone"
        label={t('auth.timeZone')}
        required
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Notice tone="info" message={t('auth.setupIntro')} />
    </Screen>
  );
}
