// The samples never change: every later version must open them whole.
import { expect, onTestFinished, test } from 'vitest';
import { withBackupFile } from '../backups/backupFile';
import { rebuildBusiness } from '../backups/rebuildBusiness';
import { rollBack } from '../backups/rollBack';
import { bookDifferences, TestServer } from '../testing';
import { SAMPLE_KEY as backupKey, samplePath as sample, unpackedSample } from '../testing/samples';

const REVERSED_CONVERSIONS = { '002': ['Wrong cut'] };
const FORMATS = Object.keys(REVERSED_CONVERSIONS);

async function expectTheSampleShop(server, format) {
  onTestFinished(() => server.stop());
  const owner = await server.signIn('owner@example.com');
  const report = await owner.get('/reports/profit-loss?from=2027-01-06&to=2027-01-06');
  expect(report.body).toMatchObject({ revenueMinor: 14_168_491_222, netProfitMinor: -12_799_276_098 });
  expect((await owner.get('/sales')).body.data).toMatchObject([{ number: 2, method: 'credit' }, { number: 1 }]);
  expect((await owner.pull()).changes.suppliers).toMatchObject([{ balanceMinor: 123_456_794_000 }]);
  const reasons = (await owner.get('/conversions')).body.data.map(({ voidReason }) => voidReason);
  expect(reasons.filter((reason) => reason !== null)).toEqual(REVERSED_CONVERSIONS[format]);
  expect(await bookDifferences(server.context.database)).toEqual([]);
}

const startOnDatabase = (format) => TestServer.start({ engine: 'sqlite', file: unpackedSample(`database-${format}`) });

test.each(FORMATS)('a database of format %s opens', async (format) => {
  await expectTheSampleShop(await startOnDatabase(format), format);
});

test.each(FORMATS)('a backup of format %s opens', async (format) => {
  const server = await TestServer.start(undefined, { backupKey });
  await rebuildBusiness(server.context, sample(`backup-${format}.age`));
  await expectTheSampleShop(server, format);
});

test('a backup of format 002 rolls back books that were brought up to date', async () => {
  const server = await startOnDatabase('002');
  const { database } = server.context;
  await database.write((tx) => tx.updateTable('heads').set({ restoring: 'by hand' }).execute());
  await withBackupFile({ path: sample('backup-002.age'), key: backupKey }, (file) =>
    rollBack(database, file, { order: 'by hand', now: new Date(server.time).toISOString() }, () => undefined),
  );
  await expectTheSampleShop(server, '002');
});
