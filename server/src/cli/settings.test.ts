import { expect, test } from 'vitest';
import { serverSettings, storageSettings } from './settings';

test.each([
  [{ PORT: 'eighty' }, 'PORT must'],
  [{ PORT: '70000' }, 'PORT must'],
  [{ HOST: '0.0.0.0' }, 'HOST is not a loopback'],
  [{ HOST: '127.example.com' }, 'HOST is not a loopback'],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY must'],
  [{ TRUST_PROXY: '0.0.0.0/0' }, 'TRUST_PROXY must'],
  [{ TLS_CERT_FILE: 'cert.pem' }, 'TLS_KEY_FILE must be set together'],
  [{ TLS_CERT_FILE: 'missing.pem', TLS_KEY_FILE: 'missing.pem' }, 'TLS_CERT_FILE cannot be used'],
  [{ TLS_CERT_FILE: 'package.json', TLS_KEY_FILE: 'package.json' }, 'TLS_CERT_FILE with TLS_KEY_FILE cannot'],
  [{ SMTP_URL: 'mail.example.com', MAIL_FROM: 'a@example.com' }, 'SMTP_URL must'],
  [{ SMTP_URL: 'smtps://mail.example.com' }, 'MAIL_FROM must be set together'],
  [{ DATABASE_URL: 'mysql://localhost/shop' }, 'DATABASE_URL must'],
  [{ SIGN_UP: 'yes' }, 'SIGN_UP must be open, or'],
  [{ BACKUP_KEY: 'hunter2' }, 'BACKUP_KEY must'],
])('%o is refused', async (env, message) => {
  await expect(async () => [storageSettings(env), await serverSettings(env)]).rejects.toThrow(message);
});

test('blank settings are unset, and a proxy allows any host', async () => {
  expect(await serverSettings({ HOST: '', PORT: ' ' })).toMatchObject({ host: '127.0.0.1', port: 8080 });
  expect(await serverSettings({ HOST: '0.0.0.0', TRUST_PROXY: '10.0.0.0/24, ::1' })).toMatchObject({
    trustProxy: ['10.0.0.0/24', '::1'],
  });
});

test.each([
  [{}, 'open'],
  [{ TRUST_PROXY: '127.0.0.1' }, []],
  [{ TRUST_PROXY: '127.0.0.1', SIGN_UP: 'Open' }, 'open'],
  [{ SIGN_UP: 'Huda@Example.com, ali@example.com,' }, ['huda@example.com', 'ali@example.com']],
])('with %o, sign-up is for %o', async (env, signUp) => {
  expect((await serverSettings(env)).signUp).toEqual(signUp);
});
