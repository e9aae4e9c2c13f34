import { otherCurrencies, USUAL_CURRENCIES, type BusinessSetup as Setup, type Standing } from '@butcher/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignOutRow } from '@/components/auth/SignOutRow';
import { StandingNotes } from '@/components/auth/StandingNotes';
import { ActionButton } from '@/components/buttons/ActionButton';
import { SelectField, TextField } from '@/components/form/fields';
import { FormActions } from '@/components/form/FormActions';
import { Screen, Spinner } from '@/components/layout/Screen';
import { announce, Notice } from '@/components/ui/Notice';
import { useBusinessSetup } from '@/hooks/auth/useBusinessSetup';
import { useStanding } from '@/hooks/auth/useStanding';
import type { SavingForm } from '@/hooks/core/useSavingForm';
import { signOut } from '@/services/core/session';

function SetupForm({ form }: { form: SavingForm<Required<Setup>> }): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const currencies = [
    ...USUAL_CURRENCIES.map((code) => ({ code, name: t(`currencies.names.${code}`) })),
    ...otherCurrencies(),
  ].map(({ code, name }) => ({ value: code, label: `${name} (${code})` }));
  return (
    <Screen
      root
      title={t('auth.setupTitle')}
      footer={
        <FormActions form={form} saveLabel={t('auth.create')} cancelLabel={t('auth.signOut')} onCancel={signOut} />
      }
    >
      <TextField control={control} name="name" label={t('auth.businessName')} required autoFocus />
      <TextField control={control} name="ownerName" label={t('auth.yourName')} hint={t('team.nameHint')} />
      <TextField control={control} name="branchName" label={t('auth.branchName')} required />
      <SelectField
        control={control}
        name="currency"
        label={t('auth.currency')}
        hint={t('currencies.hint')}
        options={currencies}
        required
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

export default function BusinessSetup(): ReactElement {
  const { t } = useTranslation();
  const { standing, loading, refresh } = useStanding();
  /** The invitations that the person had seen when they chose to found a business after all. */
  const [passedOver, setPassedOver] = useState<string[] | null>(null);
  const idsIn = (known?: Standing): string[] => known?.invitations.map(({ businessId }) => businessId) ?? [];
  const hasNewInvitation = (known?: Standing): boolean => idsIn(known).some((id) => !passedOver?.includes(id));
  // Here and not in the form, so that what was typed outlasts an invitation that interrupts it.
  const form = useBusinessSetup(
    async () => hasNewInvitation(await refresh()),
    () => announce(t('auth.alreadySetUp')),
  );
  if (loading) return <Spinner />;

  const mustExplain =
    standing && (hasNewInvitation(standing) || !standing.mayFound || (!passedOver && standing.former.length > 0));
  if (!mustExplain) return <SetupForm form={form} />;
  return (
    <Screen root title={t('common.appName')} footer={<SignOutRow />}>
      <StandingNotes standing={standing} />
      {standing.mayFound ? (
        <ActionButton kind="secondary" label={t('auth.foundOwn')} onPress={() => setPassedOver(idsIn(standing))} />
      ) : (
        standing.invitations.length === 0 && <Notice tone="info" message={t('failures.SIGN_UP_CLOSED')} />
      )}
    </Screen>
  );
}
