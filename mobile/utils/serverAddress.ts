import { westernDigits } from '@butcher/domain';

const ADDRESS = /^(?:(https?):\/\/)?([a-z0-9.-]+|\[::1\])(:\d{1,5})?(?:\/(?:app(?:\/.*)?)?)?$/;
const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;

/** Accepts the web app's address too. Plain HTTP goes only to this same device, and a phone's release build blocks even that. */
export function readServerAddress(
  typed: string,
): { ok: true; url: string } | { ok: false; fault: 'serverInvalid' | 'serverNotSecure' } {
  const [, scheme = 'https', host, port = ''] = ADDRESS.exec(westernDigits(typed).trim().toLowerCase()) ?? [];
  if (!host) return { ok: false, fault: 'serverInvalid' };
  const mayBePlain = LOOPBACK.test(host) && (__DEV__ || process.env.EXPO_OS === 'web');
  if (scheme === 'http' && !mayBePlain) return { ok: false, fault: 'serverNotSecure' };
  return { ok: true, url: `${scheme}://${host}${port}` };
}
