import { useState, type ReactElement } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useAsksServer,
  useCodeStep,
  useEmailStep,
  useJoiningStep,
  useSignInStep,
  type OnSignedIn,
} from '@/hooks/auth/useSignIn';
import { useSave } from '@/hooks/core/useSave';
import { isolate } from '@/utils/format';
import { ActionButton } from '../buttons/ActionButton';
import { TextField } from '../form/fields';
import { AppText } from '../ui/AppText';
import { announce, Notice } from '../ui/Notice';

const VERBATIM = { required: true, autoCapitalize: 'none', autoCorrect: false } as const;

function ServerField<Typed extends { server: string }>({ control }: { control: Control<Typed> }): ReactElement | null {
  const { t } = useTranslation();
  if (!useAsksServer()) return null;
  return (
    <TextField
      control={control}
      name={'server' as FieldPath<Typed>}
      label={t('auth.server')}
      hint={t('auth.serverHint')}
      inputMode="url"
      {...VERBATIM}
    />
  );
}

function EmailStep({ lastEmail, onSent }: { lastEmail: string; onSent(email: string): void }): ReactElement {
  const { t } = useTranslation();
  const { control, submit, busy, error } = useEmailStep(lastEmail, onSent);
  return (
    <>
      <ServerField control={control} />
      <TextField
        control={control}
        name="email"
        label={t('auth.email')}
        inputMode="email"
        autoComplete="email"
        onSubmitEditing={submit}
        {...VERBATIM}
      />
      <Notice message={error} />
      <ActionButton label={t('auth.sendCode')} busy={busy} onPress={submit} />
    </>
  );
}

function CodeStep({
  email,
  onSignedIn,
  onBack,
}: {
  email: string;
  onSignedIn: OnSignedIn;
  onBack(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { control, submit, busy, error, reset, sendAgain } = useCodeStep(email, onSignedIn);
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

function JoiningStep({ onSignedIn }: { onSignedIn: OnSignedIn }): ReactElement {
  const { t } = useTranslation();
  const { control, submit, busy, error } = useJoiningStep(onSignedIn);
  return (
    <>
      <ServerField control={control} />
      <TextField
        control={control}
        name="code"
        label={t('auth.joiningCode')}
        hint={t('auth.joiningHint')}
        inputMode="numeric"
        autoComplete="off"
        onSubmitEditing={submit}
        {...VERBATIM}
      />
      <Notice message={error} />
      <ActionButton label={t('auth.signIn')} busy={busy} onPress={submit} />
    </>
  );
}

/** Proves who someone is, by a code that is mailed to them or one that the owner shows them. */
export function SignInSteps({ onSignedIn }: { onSignedIn: OnSignedIn }): ReactElement {
  const { t } = useTranslation();
  const { email, codeSent, noteSent, startOver } = useSignInStep();
  const [joining, setJoining] = useState(false);
  if (codeSent) return <CodeStep email={email} onSignedIn={onSignedIn} onBack={startOver} />;
  return (
    <>
      {joining ? <JoiningStep onSignedIn={onSignedIn} /> : <EmailStep lastEmail={email} onSent={noteSent} />}
      <ActionButton
        kind="quiet"
        label={t(joining ? 'auth.useEmail' : 'auth.useJoiningCode')}
        onPress={() => setJoining(!joining)}
      />
    </>
  );
}
