import { request } from './http';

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
