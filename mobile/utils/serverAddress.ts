import { westernDigits } from '@butcher/domain';

const ADDRESS = /^(?:(https?):\/\/)?([a-z0-9.-]+|\[::1\])(:\d{1,5})?(?:\/(?:app(?:\/.*)?)?)?$/;
const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;

/** Accepts the web app's address too. Plain HTTP is allowed only to this same device. */
export function readServerAddress(
  typed: string,
): { ok: true; url: string } | { ok: false; fault: 'serverInvalid' | 'serverNotSecure' } {
  const [, scheme = 'https', host, port = ''] = ADDRESS.exec(westernDigits(typed).trim().toLowerCase()) ?? [];
  if (!host) return { ok: false, fault: 'serverInvalid' };
  if (scheme === 'http' && !LOOPBACK.test(host)) return { ok: false, fault: 'serverNotSecure' };
  return { ok: true, url: `${scheme}://${host}${port}` };
}
