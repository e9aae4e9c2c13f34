// The samples never change: every later version must open them whole.
import { expect, onTestFinished, test } from 'vitest';
import { withBackupFile } from '../backups/backupFile';
import { rebuildBusiness } from '../backups/rebuildBusiness';
import { rollBack } from '../backups/rollBack';
import { bookDifferences, TestServer } from '../testing';
import { SAMPLE_KEY as backupKey, samplePath as sample, unpackedSample } from '../testing/samples';

async function expectTheShopOf002(server) {
  onTestFinished(() => server.stop());
  const owner = await server.signIn('owner@example.com');
  const report = await owner.get('/reports/profit-loss?from=2027-01-06&to=2027-01-06');
  expect(report.body).toMatchObject({ revenueMinor: 14_168_491_222, netProfitMinor: -12_799_276_098 });
  expect((await owner.get('/sales')).body.data).toMatchObject([{ number: 2, method: 'credit' }, { number: 1 }]);
  expect((await owner.pull()).changes.suppliers).toMatchObject([{ balanceMinor: 123_456_794_000 }]);
  const reasons = (await owner.get('/conversions')).body.data.map(({ voidReason }) => voidReason);
  expect(reasons.filter((reason) => reason !== null)).toEqual(['Wrong cut']);
  expect(await bookDifferences(server.context.database)).toEqual([]);
}

const startOnDatabase = (format) => TestServer.start({ engine: 'sqlite', file: unpackedSample(`database-${format}`) });

test('a database of format 002 opens', async () => {
  await expectTheShopOf002(await startOnDatabase('002'));
});

test('a backup of format 002 opens', async () => {
  const server = await TestServer.start(undefined, { backupKey });
  await rebuildBusiness(server.context, sample('backup-002.age'));
  await expectTheShopOf002(server);
});

test('a backup of format 002 rolls back books that were brought up to date', async () => {
  const server = await startOnDatabase('002');
  const { database } = server.context;
  await database.write((tx) => tx.updateTable('heads').set({ restoring: 'by hand' }).execute());
  await withBackupFile({ path: sample('backup-002.age'), key: backupKey }, (file) =>
    rollBack(database, file, { order: 'by hand', now: new Date(server.time).toISOString() }, () => undefined),
  );
  await expectTheShopOf002(server);
});

async function expectTheShopOf008(server) {
  onTestFinished(() => server.stop());
  const owner = await server.signIn('owner@example.com');
  const firstOf = async (path) => (await owner.get(path)).body.data[0];
  expect(await Promise.all(['/lots', '/takes', '/van-loads', '/orders'].map(firstOf))).toMatchObject([
    { headCount: 400, costMinor: 123_456_789_000 },
    { lines: [{ countedQty: 1_234_567 }] },
    { lines: [{ qty: 123_456 }] },
    { status: 'open', heldMinor: 123_456_789 },
  ]);
  expect((await owner.pull()).changes.suppliers).toMatchObject([{ balanceMinor: 246_913_583_000 }]);
  expect(await bookDifferences(server.context.database)).toEqual([]);
}

test('a database of format 008 opens', async () => expectTheShopOf008(await startOnDatabase('008')));

test('a backup of format 008 opens', async () => {
  const server = await TestServer.start(undefined, { backupKey });
  await rebuildBusiness(server.context, sample('backup-008.age'));
  await expectTheShopOf008(server);
});
