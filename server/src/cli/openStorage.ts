import { generateX25519Identity, identityToRecipient } from 'age-encryption';
import { accessSync, constants, existsSync, linkSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { JobQueue } from '../backups/jobQueue';
import type { ServerContext } from '../context';
import type { Database, DatabaseLocation } from '../db/database';
import { FileStore } from '../files/fileStore';
import { openDatabase } from '../upgrade/openDatabase';
import { blaming, type StorageSettings } from './settings';

const KEY_LINE = /^AGE-SECRET-KEY-\S+/m;

export const isKeyItself = (setting: string): boolean => KEY_LINE.test(setting);

function prepareFolder(path: string): void {
  mkdirSync(path, { recursive: true });
  accessSync(path, constants.W_OK);
}

async function makeKeyFile(path: string): Promise<void> {
  const draft = `${path}.${process.pid}`;
  writeFileSync(draft, `${await generateX25519Identity()}\n`, { flush: true });
  try {
    // Unlike a rename, a link never replaces the key of a process that started at the same moment.
    linkSync(draft, path);
    console.log(`A new backup key is in ${path}. Keep a copy elsewhere: no backup can be read without it.`);
  } catch (error) {
    if (!existsSync(path)) throw error;
  } finally {
    rmSync(draft);
  }
}

async function readKey(setting: string, mayMake: boolean): Promise<string> {
  if (mayMake && !isKeyItself(setting) && !existsSync(setting)) await makeKeyFile(setting);
  const key = KEY_LINE.exec(isKeyItself(setting) ? setting : readFileSync(setting, 'utf8'))?.[0] ?? '';
  // The library's own message would print the key.
  await identityToRecipient(key).catch(() => Promise.reject(new Error('it is not a valid age key')));
  return key;
}

export function openConfiguredDatabase(location: DatabaseLocation): Promise<Database> {
  return blaming(location.engine === 'sqlite' ? 'DATA_DIR' : 'DATABASE_URL', () => openDatabase(location));
}

/** Opens the database, the files and the key. All that it creates is readable by this user alone. */
export async function openStorage(
  settings: StorageSettings,
  { mayMakeKey }: { mayMakeKey: boolean },
): Promise<Omit<ServerContext, 'mailer' | 'signUp'>> {
  process.umask(0o077);
  await blaming('DATA_DIR', () => prepareFolder(settings.dataDir));
  await blaming('FILES_DIR', () => prepareFolder(settings.filesDir));
  const backupKey = await blaming('BACKUP_KEY', () => readKey(settings.backupKey, mayMakeKey));
  const database = await openConfiguredDatabase(settings.database);
  return { database, backupKey, files: new FileStore(settings.filesDir), jobs: new JobQueue(), now: () => new Date() };
}
