import { sql } from 'kysely';
import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { Database } from './database';
import { isOutage } from './outage';

let folder, database;
beforeEach(async () => {
  folder = mkdtempSync(join(tmpdir(), 'butcher-sqlite-'));
  database = await Database.open({ engine: 'sqlite', file: join(folder, 'books.sqlite') });
});
afterEach(async () => {
  await database.close();
  rmSync(folder, { recursive: true });
});

const addHead = (tx, businessId) => tx.insertInto('heads').values({ businessId, version: 0, epoch: 0 }).execute();
const heads = async () => (await database.queries.selectFrom('heads').selectAll().execute()).map((h) => h.businessId);

test('during a vacuum, reads go on and writes wait their turn', async () => {
  const finished = [];
  await Promise.all([
    database.vacuum().then(() => finished.push(['vacuum', statSync(join(folder, 'books.sqlite-wal')).size])),
    database.write((tx) => addHead(tx, 'next')).then(() => finished.push('write')),
    heads().then(() => finished.push('read')),
  ]);
  expect(finished).toEqual(['read', ['vacuum', 0], 'write']);
});

test('a slow statement of a long read leaves the process free', async () => {
  const counting = sql`with recursive n(i) as (select 1 union all select i + 1 from n limit 500000) select max(i) from n`;
  const finished = [];
  await database.longRead((tx) => {
    setImmediate(() => finished.push('other work'));
    return counting.execute(tx).then(() => finished.push('the count'));
  });
  expect(finished).toEqual(['other work', 'the count']);
});

test('a write that fills the disk changes nothing, counts as an outage, and frees the books', async () => {
  const failure = await database
    .write(async (tx) => {
      await addHead(tx, 'lost');
      await sql`pragma max_page_count = 1`.execute(tx);
      await addHead(tx, 'x'.repeat(1e6));
    })
    .catch((error) => error);
  expect(failure).toMatchObject({ code: 'SQLITE_FULL', message: 'database or disk is full' });
  expect(isOutage(failure)).toBe(true);

  await database.write((tx) => addHead(tx, 'next'));
  expect(await heads()).toEqual(['next']);
});
