import { DAY_MS } from '@butcher/domain';
import { productPayload, salePayload, testId } from '@butcher/domain/testing';
import { rmSync } from 'node:fs';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { TableRows } from '../db/businessTables';
import { bookDifferences, TestServer } from '../testing';
import { everyRow } from '../testing/everyRow';
import { openTill } from '../testing/openTill';
import { runUpkeep } from '../upkeep/upkeep';
import { backupPath } from './backupList';
import { rebuildBusiness } from './rebuildBusiness';
import { recoverCopies } from './recovery';

let server, till, owner, cashier;
beforeEach(async () => {
  server = await TestServer.start();
  till = await openTill(server);
  ({ owner, cashier } = till);
});
afterEach(async () => {
  vi.restoreAllMocks();
  expect(await bookDifferences(server.context.database)).toEqual([]);
  await server.stop();
});

const OFFLINE = { offline: true };
const backUp = async () => (await owner.post('/backups')).body;
const restore = async ({ id }) => (await owner.post(`/backups/${id}/restore`)).body;
const books = async () => (await owner.pull()).changes;
const saleCount = async (user = owner) => (await user.get('/sales?limit=500')).body.data.length;

test('a queue that names a shift, customer and product newer than the backup is booked whole, shortage and all', async () => {
  await cashier.run('shift.close', { id: till.shift.id, countedCashMinor: 0 });
  const backup = await backUp();
  const shift = await cashier.run('shift.open', { id: testId(), branchId: till.branchId, openingFloatMinor: 100_000 });
  const huda = await owner.run('customer.save', { id: testId(), name: 'Huda', openingBalanceMinor: 700 });
  const liver = await owner.run('product.save', productPayload({ name: 'Liver', plu: '7' }));
  const queue = [
    ...Array.from({ length: 100 }, () => ['sale.record', salePayload(shift, [[till.lamb, 100]])]),
    ['sale.record', { ...salePayload(shift, [[liver, 1000]], 'credit'), customerId: huda.id }],
    ['shift.close', { id: shift.id, countedCashMinor: 40_000 }],
  ].map(([type, payload]) => cashier.item(type, payload, OFFLINE));

  await restore(backup);
  expect((await books()).customers).toBeUndefined();
  expect(await cashier.pushAll(queue)).toEqual({ applied: 102 });
  const { customers, products, alerts } = await books();
  expect(customers).toMatchObject([{ name: 'Huda', balanceMinor: 4700 }]);
  expect(products).toContainEqual(expect.objectContaining({ name: 'Liver', plu: '7', archived: false }));
  expect((await owner.get(`/shifts/${shift.id}`)).body).toMatchObject({
    expectedCashMinor: 140_000,
    varianceMinor: -100_000,
  });
  // The liver was never bought.
  expect(alerts.map(({ rule }) => rule).sort()).toEqual(['cashVariance', 'negativeStock']);
});

test.each(['a queue', 'undoing the restore'])(
  "a newer branch comes back with %s, and is still its cashier's",
  async (way) => {
    const backup = await backUp();
    const harbour = await owner.run('branch.save', { id: testId(), name: 'Harbour' });
    const { cashier: newcomer } = await server.hire(owner, [harbour.id]);
    const shift = await newcomer.run('shift.open', { id: testId(), branchId: harbour.id, openingFloatMinor: 0 });
    const { safetyBackupId } = await restore(backup);
    if (way !== 'a queue') await restore({ id: safetyBackupId });

    await newcomer.run('sale.record', salePayload(shift, [[till.lamb, 100]]), OFFLINE);
    const { branches, shifts } = (await newcomer.pull()).changes;
    expect([branches, shifts]).toMatchObject([[{ name: 'Harbour' }], [{ id: shift.id, totals: { saleCount: 1 } }]]);
  },
);

test('a retry that a restore rolls back is open again, and booked again when that is undone', async () => {
  const liver = productPayload({ name: 'Liver' });
  const refused = till.sale([[liver, 100]], OFFLINE);
  await cashier.push(refused);
  const backup = await backUp();
  await owner.run('product.save', liver);
  await owner.run('rejection.resolve', { rejectedClientId: refused.clientId, action: 'retry' });
  const state = async () => [(await books()).rejections[0].status, await saleCount()];

  const { safetyBackupId } = await restore(backup);
  expect(await state()).toEqual(['open', 0]);
  await restore({ id: safetyBackupId });
  expect(await state()).toEqual(['retried', 1]);
});

test('what a restore would roll back includes conversions, customers, suppliers and branches', async () => {
  const backup = await backUp();
  const side = [{ productId: till.lamb.id, qty: 1000 }];
  await owner.run('stock.convert', { id: testId(), branchId: till.branchId, inputs: side, outputs: side });
  for (const type of ['customer.save', 'supplier.save', 'branch.save'])
    await owner.run(type, { id: testId(), name: 'New' });
  const { changedSince } = (await owner.get(`/backups/${backup.id}`)).body;
  expect(Object.entries(changedSince).filter(([, count]) => count)).toEqual(
    ['conversions', 'suppliers', 'customers', 'branches'].map((kind) => [kind, 1]),
  );
});

/** Fails a restore once it has changed some tables. Each step before that is a transaction of its own. */
async function cutShort(backup) {
  const { replaceStart } = TableRows.prototype;
  let time = 0;
  vi.spyOn(performance, 'now').mockImplementation(() => (time += 1000));
  vi.spyOn(server.api.log, 'error').mockImplementation(() => undefined);
  vi.spyOn(TableRows.prototype, 'replaceStart').mockImplementation(function (page) {
    const failure = Object.assign(new Error('The disk is full'), { code: 'ENOSPC' });
    return this.table === 'dayTotals' ? Promise.reject(failure) : replaceStart.call(this, page);
  });
  expect((await restore(backup)).error.code).toBe('UNAVAILABLE');
  vi.restoreAllMocks();
}

test('a restore that is cut short shows nobody half of it, holds up no other shop, and is then finished', async () => {
  const neighbour = await openTill(server);
  await till.sell(3);
  const backup = await backUp();
  await till.sell(4);
  await cutShort(backup);

  const waiting = [cashier.push(till.sale()), owner.get('/reports/profit-loss?from=2027-01-01&to=2027-12-31')];
  await neighbour.sell(1);
  expect(await saleCount(neighbour.owner)).toBe(1);
  await runUpkeep(server.context, server.api.log);
  const [[pushed], report] = await Promise.all(waiting);
  expect([pushed.status, await saleCount()]).toEqual(['applied', 4]);
  expect([3, 4]).toContain(report.body.saleCount);
});

test('if its file is gone by then, the books go back to how they were before it', async () => {
  const backup = await backUp();
  await till.sell(4);
  await cutShort(backup);
  rmSync(backupPath(server.context.files, backup));
  const logged = vi.spyOn(server.api.log, 'error').mockImplementation(() => undefined);
  await runUpkeep(server.context, server.api.log);
  expect([await saleCount(), logged.mock.calls[0][0].code]).toEqual([4, 'BACKUP_UNREADABLE']);
});

/** A server that has lost its database, but not its files. */
async function afterTheCrash() {
  const { files, backupKey } = server.context;
  const next = await TestServer.start({ engine: 'sqlite', file: ':memory:' }, { files, backupKey });
  onTestFinished(() => next.stop());
  next.time = server.time + DAY_MS;
  return next;
}
const emailOf = async (user) => (await books()).members.find(({ userId }) => userId === user.session.userId).email;

test('no sale number that the lost server may have issued is issued again', async () => {
  await till.sell(2);
  const backup = await backUp();
  const next = await afterTheCrash();
  await rebuildBusiness(next.context, backupPath(next.context.files, backup));
  const cashierThere = await next.signIn(await emailOf(cashier));
  await cashierThere.push(till.sale());
  expect((await cashierThere.get('/sales')).body.data.map(({ number }) => number)).toEqual([
    2 + 10_000 + 86_400 + 1,
    2,
    1,
  ]);
});

test('a copy of the database skips those numbers too, once, and gives phones a fresh copy', async () => {
  const { cursor } = await cashier.pull();
  const copiedAt = new Date(server.time - 60_000).toISOString();
  await server.context.database.write((tx) => tx.updateTable('heads').set({ copiedAt }).execute());
  await recoverCopies(server.context);
  await recoverCopies(server.context);
  await till.sell(1);
  expect(await cashier.pull(cursor)).toMatchObject({ reset: true, changes: { sales: [{ number: 10_061 }] } });
});

test('an erasure outlives the backups that were taken before it', async () => {
  const email = await emailOf(cashier);
  const path = backupPath(server.context.files, await backUp());
  await cashier.post('/account/deletion', { confirm: 'Al Noor Butchers' });
  const next = await afterTheCrash();
  await rebuildBusiness(next.context, path);
  expect(JSON.stringify(await everyRow(next.context.database))).not.toContain(email);
  expect((await next.signIn(email)).session.businessId).toBeNull();

  await owner.post('/account/deletion', { confirm: 'Al Noor Butchers' });
  await expect(rebuildBusiness((await afterTheCrash()).context, path)).rejects.toThrow('was deleted');
});
