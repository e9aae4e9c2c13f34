import { fields } from '@butcher/domain';
import { useEffect, useState } from 'react';
import { z } from 'zod';
import { t } from '@/locales';
import { failureOf } from '@/services/core/http';
import { watchNetwork } from '@/services/core/network';
import { requestSignInCode, signIn } from '@/services/core/session';
import { builtInServer } from '@/services/device/builtInServer';
import { secureStorage } from '@/services/device/secureStorage';
import { useSessionStore } from '@/stores/sessionStore';
import { readServerAddress } from '@/utils/serverAddress';
import { useSavingForm, type SavingForm } from '../core/useSavingForm';

export function useHasNetwork(): boolean {
  const [connected, setConnected] = useState(true);
  useEffect(() => watchNetwork(setConnected), []);
  return connected;
}

const SENT_TO_KEY = 'codeSentTo';

interface SignInStep {
  email: string;
  codeSent: boolean;
  noteSent(email: string): void;
  startOver(): void;
}

/** A cheap phone may close the app while its user reads the e-mail, and asking again would cancel that code. */
export function useSignInStep(): SignInStep {
  const [email, setEmail] = useState(() => secureStorage.get(SENT_TO_KEY) ?? '');
  const [codeSent, setCodeSent] = useState(email !== '');
  useEffect(() => {
    if (!codeSent) return;
    secureStorage.set(SENT_TO_KEY, email);
    return () => void secureStorage.remove(SENT_TO_KEY);
  }, [email, codeSent]);
  return {
    email,
    codeSent,
    noteSent(to) {
      setEmail(to);
      setCodeSent(true);
    },
    startOver: () => setCodeSent(false),
  };
}

const serverField = z.string().transform((typed, context) => {
  const address = readServerAddress(typed);
  if (address.ok) return address.url;
  context.addIssue({ code: 'custom', message: t(`auth.${address.fault}`) });
  return z.NEVER;
});

export function useEmailStep(
  lastEmail: string,
  onSent: (email: string) => void,
): SavingForm<{ email: string; server: string }> & { asksServer: boolean } {
  const form = useSavingForm({
    schema: z.object({ email: fields.email, server: serverField }),
    defaults: { email: lastEmail, server: useSessionStore((state) => state.serverUrl) },
    save: ({ server, email }) => requestSignInCode(server, email),
    onSaved: ({ email }) => onSent(email),
  });
  return { ...form, asksServer: builtInServer === null };
}

export function useCodeStep(email: string): SavingForm<{ code: string }> & { sendAgain: () => Promise<void> } {
  const serverUrl = useSessionStore((state) => state.serverUrl);
  const form: SavingForm<{ code: string }> = useSavingForm({
    schema: z.object({ code: z.string().trim().min(1).max(64) }),
    defaults: { code: '' },
    save: ({ code }) =>
      signIn(email, code).catch((error: unknown) => {
        if (failureOf(error).code !== 'UNAUTHENTICATED') throw error;
        form.setError('code', { message: t('auth.wrongCode') });
      }),
  });
  return { ...form, sendAgain: () => requestSignInCode(serverUrl, email) };
}
