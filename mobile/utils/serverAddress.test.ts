import { readServerAddress } from './serverAddress';

afterEach(() => Object.assign(globalThis, { __DEV__: true }));

test('a release build takes no plain address, since the phone would block it', () => {
  expect(readServerAddress('http://localhost:3000')).toEqual({ ok: true, url: 'http://localhost:3000' });
  Object.assign(globalThis, { __DEV__: false });
  expect(readServerAddress('http://localhost:3000')).toEqual({ ok: false, fault: 'serverNotSecure' });
  expect(readServerAddress(' Shop.Example.com/app/ ')).toEqual({ ok: true, url: 'https://shop.example.com' });
});
