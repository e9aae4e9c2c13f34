import type { ReactElement } from 'react';
import { useCodeStep, useEmailStep } from '@/hooks/auth/useSignIn';
import { useSave } from '@/hooks/core/useSave';
import { t } from '@/locales';
import { isolate } from '@/utils/format';
import { ActionButton } from '../buttons/ActionButton';
import { TextField } from '../form/fields';
import { AppText } from '../ui/AppText';
import { announce, Notice } from '../ui/Notice';

export function EmailStep({ lastEmail, onSent }: { lastEmail: string; onSent(email: string): void }): ReactElement {
  const { control, submit, busy, error, asksServer } = useEmailStep(lastEmail, onSent);
  const verbatim = { required: true, autoCapitalize: 'none', autoCorrect: false, onSubmitEditing: submit } as const;
  return (
    <>
      {asksServer && (
        <TextField
          control={control}
          name="server"
          label={t('auth.server')}
          hint={t('auth.serverHint')}
          inputMode="url"
          {...verbatim}
        />
      )}
      <TextField
        control={control}
        name="email"
        label={t('auth.email')}
        inputMode="email"
        autoComplete="email"
        {...verbatim}
      />
      <Notice message={error} />
      <ActionButton label={t('auth.sendCode')} busy={busy} onPress={submit} />
    </>
  );
}

export function CodeStep({ email, onBack }: { email: string; onBack(): void }): ReactElement {
  const { control, submit, busy, error, reset, sendAgain } = useCodeStep(email);
  const resending = useSave();
  const askAgain = async (): Promise<void> => {
    if (!(await resending.run(sendAgain))) return;
    reset();
    announce(t('auth.newCodeSent'));
  };
  return (
    <>
      <AppText>{t('auth.codeSent', { email: isolate(email) })}</AppText>
      <TextField
        control={control}
        name="code"
        label={t('auth.code')}
        required
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={submit}
      />
      <Notice message={error ?? resending.error} />
      <ActionButton label={t('auth.signIn')} busy={busy} onPress={submit} />
      <ActionButton kind="secondary" label={t('auth.newCode')} busy={resending.busy} onPress={askAgain} />
      <ActionButton kind="quiet" label={t('auth.otherEmail')} onPress={onBack} />
    </>
  );
}
