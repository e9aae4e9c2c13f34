/* global jest */
// Stand-ins for what only a phone has. Everything above them is the real app.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-localization', () => ({
  __esModule: true,
  getLocales: () => [{ languageCode: 'en', currencyCode: 'SAR' }],
  getCalendars: () => [{ timeZone: 'Asia/Riyadh' }],
}));
jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    __esModule: true,
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => void values.set(key, value),
    deleteItemAsync: async (key) => void values.delete(key),
  };
});
jest.mock('expo-sqlite', () => require('./sqliteStandIn.cjs'));
