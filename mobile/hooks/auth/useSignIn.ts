import { fields, type SignedIn } from '@butcher/domain';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { i18n } from '@/locales';
import { failureOf } from '@/services/core/http';
import { watchNetwork } from '@/services/core/network';
import { redeemJoiningCode, redeemSignInCode, requestSignInCode } from '@/services/core/signInCodes';
import { builtInServer } from '@/services/device/builtInServer';
import { secureStorage } from '@/services/device/secureStorage';
import { isSignedIn, useSessionStore } from '@/stores/sessionStore';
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
  context.addIssue({ code: 'custom', message: i18n.t(`auth.${address.fault}`) });
  return z.NEVER;
});

export type OnSignedIn = (session: SignedIn) => Promise<void>;

const codeField = z.string().trim().min(1).max(64);
const isWrongCode = (error: unknown): boolean => failureOf(error).code === 'UNAUTHENTICATED';

/** Everyone on one phone works with one server. */
export function useAsksServer(): boolean {
  return useSessionStore(({ people }) => builtInServer === null && !people.some(isSignedIn));
}

export function useEmailStep(
  lastEmail: string,
  onSent: (email: string) => void,
): SavingForm<{ email: string; server: string }> {
  return useSavingForm({
    schema: z.object({ email: fields.email, server: serverField }),
    defaults: { email: lastEmail, server: useSessionStore((state) => state.serverUrl) },
    save: ({ server, email }) => requestSignInCode(server, email),
    onSaved: ({ email }) => onSent(email),
  });
}

export function useCodeStep(
  email: string,
  onSignedIn: OnSignedIn,
): SavingForm<{ code: string }> & { sendAgain: () => Promise<void> } {
  const { t } = useTranslation();
  const serverUrl = useSessionStore((state) => state.serverUrl);
  const form: SavingForm<{ code: string }> = useSavingForm({
    schema: z.object({ code: codeField }),
    defaults: { code: '' },
    save: ({ code }) =>
      redeemSignInCode(email, code).then(onSignedIn, (error: unknown) => {
        if (!isWrongCode(error)) throw error;
        form.setError('code', { message: t('auth.wrongCode') });
      }),
  });
  return { ...form, sendAgain: () => requestSignInCode(serverUrl, email) };
}

export function useJoiningStep(onSignedIn: OnSignedIn): SavingForm<{ code: string; server: string }> {
  const { t } = useTranslation();
  const form: SavingForm<{ code: string; server: string }> = useSavingForm({
    schema: z.object({ code: codeField, server: serverField }),
    defaults: { code: '', server: useSessionStore((state) => state.serverUrl) },
    save: ({ server, code }) =>
      redeemJoiningCode(server, code).then(onSignedIn, (error: unknown) => {
        if (!isWrongCode(error)) throw error;
        form.setError('code', { message: t('auth.wrongJoiningCode') });
      }),
  });
  return form;
}
