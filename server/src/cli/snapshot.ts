import Sqlite from 'better-sqlite3';
import { copyFile, mkdir, readdir, rename } from 'node:fs/promises';
import { existsSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';
import { flushToDisk } from '../files/fileStore';
import { OperatorError } from '../operatorError';
import { isKeyItself } from './openStorage';
import { blaming, BOOKS_FILE, FILES_FOLDER, KEY_FILE, storageSettings } from './settings';

function copyBooks(from: string, to: string): void {
  const copiedAt = new Date().toISOString();
  const live = new Sqlite(from);
  live.prepare('vacuum into ?').run(to);
  live.close();
  // The live books move on, and the copy must not give out their later versions and sale numbers again.
  const copy = new Sqlite(to);
  copy.prepare('update heads set copiedAt = ?').run(copiedAt);
  copy.close();
}

async function copyToDisk(from: string, to: string): Promise<void> {
  await mkdir(dirname(to), { recursive: true });
  await copyFile(from, to);
  await flushToDisk(to);
}

async function copyFiles(from: string, to: string): Promise<void> {
  for (const entry of await readdir(from, { recursive: true, withFileTypes: true })) {
    if (!entry.isFile() || entry.parentPath.endsWith('incoming')) continue;
    const path = join(entry.parentPath, entry.name);
    await copyToDisk(path, join(to, relative(from, path))).catch((error: unknown) => {
      // The live server may have dropped an old backup since the listing.
      if (existsSync(path)) throw error;
    });
  }
}

/** Makes `folder` a data folder of its own, while the server keeps running. */
export async function snapshot(folder: string): Promise<void> {
  const { database, filesDir, backupKey } = storageSettings();
  if (database.engine !== 'sqlite')
    throw new OperatorError('DATABASE_URL is set. Use pg_dump, and copy FILES_DIR and the key.');
  if (!existsSync(database.file)) throw new OperatorError(`There are no books at ${database.file}. Set DATA_DIR.`);

  process.umask(0o077);
  await blaming(folder, async () => {
    await mkdir(folder, { recursive: true });
    if ((await readdir(folder)).length > 0) throw new Error('it is not empty');

    // The books first, so that every file which they name is there to be copied. They get their name last, so that an
    // interrupted snapshot cannot be taken for a whole one.
    const unfinished = join(folder, `${BOOKS_FILE}.unfinished`);
    copyBooks(database.file, unfinished);
    await flushToDisk(unfinished);
    await copyFiles(filesDir, join(folder, FILES_FOLDER));
    if (isKeyItself(backupKey)) console.log('The key in BACKUP_KEY is not part of the snapshot.');
    else await copyToDisk(backupKey, join(folder, KEY_FILE));
    await rename(unfinished, join(folder, BOOKS_FILE));
    await flushToDisk(folder);
  });
  console.log(`The snapshot is whole. To serve it: DATA_DIR=${folder} butcher-shop serve`);
}
