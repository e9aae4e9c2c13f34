// The samples were written by the first release and never change: every later version must open them whole.
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { gunzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { rebuildBusiness } from '../backups/rebuildBusiness';
import { bookDifferences, TestServer } from '../testing';

const sample = (name) => fileURLToPath(new URL(`../../samples/${name}`, import.meta.url));

async function expectTheSampleShop(server) {
  onTestFinished(() => server.stop());
  const owner = await server.signIn('owner@example.com');
  const report = await owner.get('/reports/profit-loss?from=2027-01-06&to=2027-01-06');
  expect(report.body).toMatchObject({ revenueMinor: 14_168_491_222, netProfitMinor: -12_799_276_098 });
  expect((await owner.get('/sales')).body.data).toMatchObject([{ number: 2, method: 'credit' }, { number: 1 }]);
  expect((await owner.pull()).changes.suppliers).toMatchObject([{ balanceMinor: 123_456_794_000 }]);
  expect(await bookDifferences(server.context.database)).toEqual([]);
}

test('a database of format 001 opens', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'butcher-sample-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const file = join(folder, 'books.sqlite');
  writeFileSync(file, gunzipSync(readFileSync(sample('database-001.sqlite.gz'))));
  await expectTheSampleShop(await TestServer.start({ engine: 'sqlite', file }));
});

test('a backup of format 001 opens', async () => {
  const server = await TestServer.start(undefined, {
    backupKey: readFileSync(sample('backup-001.key'), 'utf8').trim(),
  });
  await rebuildBusiness(server.context, sample('backup-001.age'));
  await expectTheSampleShop(server);
});
