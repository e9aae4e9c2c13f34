import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { folder } from 'expo-sqlite';
import { readFileSync, writeFileSync } from 'node:fs';
import releasedQueue from '../../../simulation/samples/queue-format-1.json';
import { CommandQueue } from '../sync/commandQueue';
import { secureStorage } from './secureStorage';

/** As after a start of the app. The phone's disks stay as they are. */
function restart() {
  let module;
  jest.isolateModules(() => {
    jest.doMock('@react-native-async-storage/async-storage', () => AsyncStorage);
    module = jest.requireActual('./deviceStorage');
  });
  return module;
}

beforeEach(() => delete globalThis.sqliteFolder);

test("the first release's queue is carried over whole, even after a failed try, and only once", async () => {
  const more = Array.from({ length: 500 }, (_, index) => [`draft/${index}`, '"لحم"']);
  const released = [...Object.entries(releasedQueue).map(([key, item]) => [key, JSON.stringify(item)]), ...more];
  await AsyncStorage.multiSet(released);
  const multiGet = AsyncStorage.multiGet.getMockImplementation();
  AsyncStorage.multiGet.mockImplementationOnce(multiGet).mockRejectedValueOnce(new Error('Busy'));

  const { deviceStorage } = restart();
  await expect(deviceStorage.keys()).rejects.toThrow('Busy');
  expect(await deviceStorage.getMany([...released.map(([key]) => key), 'none'])).toEqual([
    ...released.map(([, value]) => value),
    null,
  ]);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  const queue = await CommandQueue.open(deviceStorage, 0);
  expect(queue.items).toHaveLength(3);

  await queue.drop(queue.items);
  await AsyncStorage.multiSet(released);
  expect(await restart().deviceStorage.keys()).toHaveLength(500);
});

test('a damaged file is reported and left as it is, until its user gives it up', async () => {
  await restart().deviceStorage.set('queue/1', '{}');
  const path = `${folder()}/books.db`;
  const damaged = readFileSync(path).fill(7, 0, 100);
  writeFileSync(path, damaged);

  const { deviceStorage, discardStorage } = restart();
  await expect(deviceStorage.keys()).rejects.toMatchObject({ code: 'SQLITE_NOTADB' });
  expect(readFileSync(path).equals(damaged)).toBe(true);
  await discardStorage();
  expect(await deviceStorage.keys()).toEqual([]);
});

test('a failing Keystore reads as empty, and stops nothing', async () => {
  const fail = () => {
    throw new Error('Could not decrypt the value');
  };
  const spies = ['getItem', 'setItem'].map((name) => jest.spyOn(SecureStore, name).mockImplementation(fail));
  secureStorage.set('session', '{}');
  expect(secureStorage.get('session')).toBeNull();
  for (const spy of spies) expect(spy).toHaveBeenCalled();
});
