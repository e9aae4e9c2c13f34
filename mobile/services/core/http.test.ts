import { AxiosError } from 'axios';
import { failureOf, request } from './http';

jest.mock('@/stores/sessionStore', () => ({}));
jest.mock('@/locales', () => ({ currentLanguage: () => 'en' }));
afterEach(() => jest.useRealTimers());

test('a request with no answer is given up after 15 seconds, and not before', async () => {
  jest.useFakeTimers();
  const silence = ({ signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  const failed = jest.fn();
  request({ url: '/sync', adapter: silence as never }, { serverUrl: 'https://shop.test' }).catch(failed);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(failed).toHaveBeenCalledWith(expect.objectContaining({ code: 'NO_CONNECTION' }));
});

test.each([
  ['java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.', 'UNTRUSTED_SERVER'],
  ['The certificate for this server is invalid.', 'UNTRUSTED_SERVER'],
  ['Failed to connect to shop.test/10.0.0.1:443', 'NO_CONNECTION'],
])('"%s" is explained as %s', async (response, code) => {
  const refuse = (config) => Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK', config, { response }));
  const error = await request({ url: '/sync', adapter: refuse }, { serverUrl: 'https://shop.test' }).catch((e) => e);
  expect([error.code, failureOf(error).code]).toEqual(['NO_CONNECTION', code]);
});
