// SQLite, which syncs every write and fails on damage. AsyncStorage deletes its whole database after an error in
// opening it on Android, and on iOS may later store a write that it reported as failed.
import { Turns } from '@butcher/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { KeyValueStore } from '../sync/surroundings';

const FILE = 'books.db';
/** AsyncStorage takes time by the square of the keys that it is asked for. */
const CARRIED_AT_ONCE = 200;
const PUT = 'insert or replace into entries (key, value) values (?, ?)';
const IN_LIST = 'key in (select value from json_each(?))';

/** The first release kept everything in AsyncStorage. It moves whole or not at all, and only once. */
async function carryOver(database: SQLiteDatabase): Promise<void> {
  const header = await database.getFirstAsync<{ user_version: number }>('pragma user_version');
  if (header?.user_version === 0) {
    const keys = await AsyncStorage.getAllKeys();
    await database.withTransactionAsync(async () => {
      for (let from = 0; from < keys.length; from += CARRIED_AT_ONCE)
        for (const [key, value] of await AsyncStorage.multiGet(keys.slice(from, from + CARRIED_AT_ONCE)))
          if (value !== null) await database.runAsync(PUT, key, value);
      await database.execAsync('pragma user_version = 1');
    });
  }
  // Nothing reads it again, and it is cleared at the next start if this fails.
  AsyncStorage.clear().catch(() => undefined);
}

async function open(): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync(FILE);
  try {
    await database.execAsync(`
      pragma synchronous = full;
      pragma fullfsync = on;
      pragma secure_delete = on;
      create table if not exists entries (key text primary key, value text not null);`);
    await carryOver(database);
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
  return database;
}

const turns = new Turns();
let opened: SQLiteDatabase | null = null;

/** One at a time, so that no write falls into another's transaction. A failed opening is tried again. */
const inTurn = <Result>(work: (database: SQLiteDatabase) => Promise<Result>): Promise<Result> =>
  turns.take(async () => work((opened ??= await open())));

export const deviceStorage: KeyValueStore = {
  keys: () =>
    inTurn(async (database) =>
      (await database.getAllAsync<{ key: string }>('select key from entries')).map(({ key }) => key),
    ),
  getMany: (keys) =>
    inTurn(async (database) => {
      const query = `select key, value from entries where ${IN_LIST}`;
      const rows = await database.getAllAsync<{ key: string; value: string }>(query, JSON.stringify(keys));
      const values = new Map(rows.map(({ key, value }) => [key, value]));
      return keys.map((key) => values.get(key) ?? null);
    }),
  set: (key, value) => inTurn(async (database) => void (await database.runAsync(PUT, key, value))),
  remove: (keys) =>
    inTurn(
      async (database) => void (await database.runAsync(`delete from entries where ${IN_LIST}`, JSON.stringify(keys))),
    ),
};

/** For storage that is damaged beyond reading. Only its user may ask for this. */
export function discardStorage(): Promise<void> {
  return turns.take(async () => {
    await opened?.closeAsync();
    opened = null;
    await deleteDatabaseAsync(FILE);
  });
}
