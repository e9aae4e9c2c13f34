import type { SignedIn } from '@butcher/domain';
import { currentLanguage } from '@/locales';
import { request } from './http';
import { rememberServer } from './session';

export async function requestSignInCode(serverUrl: string, email: string): Promise<void> {
  await request({ method: 'POST', url: '/auth/request', data: { email, language: currentLanguage() } }, { serverUrl });
  rememberServer(serverUrl);
}

export function redeemSignInCode(email: string, code: string): Promise<SignedIn> {
  return request({ method: 'POST', url: '/auth/verify', data: { email, code } });
}

export async function redeemJoiningCode(serverUrl: string, code: string): Promise<SignedIn> {
  const session = await request<SignedIn>({ method: 'POST', url: '/auth/join', data: { code } }, { serverUrl });
  rememberServer(serverUrl);
  return session;
}

export function fetchJoiningCode(memberId: string): Promise<{ code: string; expiresAt: string }> {
  return request({ method: 'POST', url: `/members/${memberId}/joining-code`, data: {} });
}
