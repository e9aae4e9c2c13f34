import type { Problem } from '@butcher/domain';
import axios, { type AxiosRequestConfig } from 'axios';
import { currentLanguage } from '@/locales';
import { useSessionStore } from '@/stores/sessionStore';
import { RequestFailure } from '../sync/surroundings';
import type { Failure } from '../sync/syncEngine';

const TIMEOUT_MS = 15_000;
/** iOS words it in the app's language. */
const UNTRUSTED = /certif|trust anchor|SSL|TLS|not verified|شهادة/i;

export interface Connection {
  serverUrl: string;
  token?: string;
}

function currentConnection(): Connection {
  const { serverUrl, session } = useSessionStore.getState();
  return { serverUrl, token: session?.token };
}

/** The app's only way onto the network. Every failure comes out as a `RequestFailure`. */
export async function request<Answer>(
  config: AxiosRequestConfig,
  { serverUrl, token }: Connection = currentConnection(),
): Promise<Answer> {
  // axios's own timeout may only count idle time on iOS.
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), config.timeout ?? TIMEOUT_MS);
  try {
    // The server writes its e-mails in this language.
    const headers = {
      'Accept-Language': currentLanguage(),
      ...config.headers,
      ...(token && { Authorization: `Bearer ${token}` }),
    };
    return (await axios.request<Answer>({ ...config, baseURL: serverUrl, headers, signal: deadline.signal })).data;
  } catch (error) {
    const response = axios.isAxiosError<{ error?: Problem } | null>(error) ? error.response : undefined;
    const { code, details } = response?.data?.error ?? {};
    // React Native gives the system's reason for a failed connection as the answer's text.
    const reason = axios.isAxiosError(error) && (error.request as XMLHttpRequest | undefined);
    if (!response && reason && UNTRUSTED.test(String(reason.response)))
      throw new RequestFailure('NO_CONNECTION', { reason: 'untrusted' });
    // A proxy's 413 has no body of ours.
    throw new RequestFailure(code ?? (response?.status === 413 ? 'TOO_LARGE' : 'NO_CONNECTION'), details);
  } finally {
    clearTimeout(timer);
  }
}

export function failureOf(error: unknown): Failure {
  if (!(error instanceof RequestFailure)) return { code: 'UNEXPECTED' };
  return { code: error.details?.reason === 'untrusted' ? 'UNTRUSTED_SERVER' : error.code };
}
