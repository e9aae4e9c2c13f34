import * as Localization from 'expo-localization';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import { currentLanguage } from '@/locales';
import { secureStorage } from '../device/secureStorage';
import { speak, startLanguage } from './language';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn(async () => {}) }));

const forceRTL = jest.spyOn(I18nManager, 'forceRTL');
const allowRTL = jest.spyOn(I18nManager, 'allowRTL');

function start(deviceLanguage, facing) {
  jest.spyOn(Localization, 'getLocales').mockReturnValue([{ languageCode: deviceLanguage }]);
  Object.assign(I18nManager, { isRTL: facing === 'rtl' });
  startLanguage();
}

beforeEach(async () => {
  jest.clearAllMocks();
  for (const key of ['language', 'restartedFor']) await secureStorage.remove(key);
});

test('a switch to Arabic turns the layout and restarts once', async () => {
  start('en', 'ltr');
  await speak('ar');
  expect(forceRTL).toHaveBeenLastCalledWith(true);
  start('en', 'rtl');
  expect(currentLanguage()).toBe('ar');
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('English chosen on an Arabic phone stays left to right', async () => {
  start('ar', 'rtl');
  await speak('en');
  start('ar', 'ltr');
  expect(currentLanguage()).toBe('en');
  expect(allowRTL).toHaveBeenLastCalledWith(false);
  expect(forceRTL).toHaveBeenLastCalledWith(false);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test.each([
  ['ar', 'ltr'],
  ['fa', 'rtl'],
])('a first start in %s that faces %s restarts once, even if the phone never turns', (language, facing) => {
  for (let starts = 0; starts < 3; starts++) start(language, facing);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
