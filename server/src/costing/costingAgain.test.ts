import { addDays, DAY_MS } from '@butcher/domain';
import { productPayload, salePayload, testId } from '@butcher/domain/testing';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { bookDifferences, TestServer } from '../testing';
import * as costing from './costNextSlice';

vi.mock('./sliceSize', () => ({ SLICE_MOVEMENTS: 40 }));
vi.mock('./costNextSlice', { spy: true });
const { costNextSlice } = await vi.importActual<typeof costing>('./costNextSlice');

const DAYS = 10;
const SALES_A_DAY = 50;

let server;
beforeAll(async () => void (server = await TestServer.start()));
afterAll(() => server.stop());
beforeEach(() => void vi.mocked(costing.costNextSlice).mockImplementation(costNextSlice));

/** 100 kg bought for 1,000 and typed as 3,000, of which 5 kg sells each day. Resolves to the way to correct it. */
async function shopWithMistypedBatch() {
  const shop = await server.openShop();
  const { owner, cashier, branchId } = shop;
  const leg = await owner.run('product.save', productPayload());
  const { id: supplierId } = await owner.run('supplier.save', { id: testId(), name: 'Hill Farm' });
  const animal = { animalType: 'cattle', headCount: 1, liveWeightG: 200_000, carcassWeightG: 120_000 };
  const batch = { branchId, supplierId, ...animal, cuts: [{ productId: leg.id, weightG: 100_000 }] };
  const { id: replacesId } = await owner.run('batch.record', { ...batch, id: testId(), costMinor: 300_000 });
  const from = new Date(server.time).toISOString().slice(0, 10);
  for (let day = 0; day < DAYS; day++) {
    const shift = await cashier.run('shift.open', { id: testId(), branchId, openingFloatMinor: 0 });
    await cashier.push(
      ...Array.from({ length: SALES_A_DAY }, () => cashier.item('sale.record', salePayload(shift, [[leg, 100]]))),
    );
    await cashier.run('shift.close', { id: shift.id, countedCashMinor: 20_000 });
    server.time += DAY_MS;
  }
  const correction = { ...batch, id: testId(), costMinor: 100_000, replacesId, voidReason: 'Mistyped' };
  const cogs = async () => (await owner.get(`/reports/profit-loss?from=${from}&to=2030-01-01`)).body.cogsMinor;
  return { ...shop, from, cogs, correction: owner.item('batch.record', correction) };
}

test('nobody reads half of a correction, and another business sells before it is done', async () => {
  const { owner, cogs, correction } = await shopWithMistypedBatch();
  const neighbour = await server.openShop();
  const reads = [];
  let neighbourDone,
    slicesSince = 0;
  vi.mocked(costing.costNextSlice).mockImplementation((books) => {
    reads.push(cogs());
    neighbourDone ??= neighbour.owner.run('product.save', productPayload()).then(() => (slicesSince = 0));
    slicesSince += 1;
    return costNextSlice(books);
  });
  await owner.push(correction);
  await neighbourDone;
  expect(slicesSince).toBeGreaterThan(3);
  // The first may be from just before the correction.
  expect(new Set((await Promise.all(reads)).slice(1))).toEqual(new Set([50_000]));
});

test('a correction that the server died in the middle of is finished by the next reader, and says what it changed', async () => {
  const { owner, from, cogs, correction } = await shopWithMistypedBatch();
  const outage = Object.assign(new Error('The disk has gone'), { code: 'SQLITE_IOERR' });
  vi.mocked(costing.costNextSlice)
    .mockImplementationOnce(costNextSlice)
    .mockImplementationOnce(costNextSlice)
    .mockRejectedValueOnce(outage);
  expect((await owner.post('/sync/push', { items: [correction] })).status).toBe(503);

  expect(await cogs()).toBe(50_000);
  expect(await owner.push(correction)).toMatchObject([{ status: 'duplicate' }]);
  expect((await owner.get(`/corrections/${correction.payload.id}`)).body).toMatchObject({
    status: 'settled',
    stockValueMinor: -100_000,
    adjustmentsMinor: 0,
    days: Array.from({ length: DAYS }, (_, day) => ({ day: addDays(from, day), netProfitMinor: 10_000 })),
  });
  expect(await bookDifferences(server.context.database)).toEqual([]);
});

test('a phone is sent the new costs of exactly the sales and days that it holds', async () => {
  const { owner, correction } = await shopWithMistypedBatch();
  const held = await owner.pull();
  await owner.push(correction);
  const { changes, reset } = await owner.pull(held.cursor);
  const ids = (rows) => rows.map(({ id }) => id).sort();
  expect(reset).toBe(false);
  expect(ids(changes.sales)).toEqual(ids(held.changes.sales));
  expect(new Set(changes.sales.map(({ lines }) => lines[0].costMinor))).toEqual(new Set([100]));
  expect(changes.sales).toHaveLength(300);
  expect(changes.dayTotals).toHaveLength(2);
});

test("last month's rent goes in last month, and an expense added to an old shift goes on that shift's day", async () => {
  const { owner, cashier, branchId } = await server.openShop();
  const day = new Date(server.time).toISOString().slice(0, 10);
  const shift = await cashier.run('shift.open', { id: testId(), branchId, openingFloatMinor: 10_000 });
  await cashier.run('shift.close', { id: shift.id, countedCashMinor: 7000, closeNote: 'Short' });
  server.time += 5 * DAY_MS;
  const spend = (amountMinor, rest) => ({ id: testId(), branchId, category: 'Rent', amountMinor, ...rest });
  await owner.run('expense.record', spend(3000, { shiftId: shift.id }));
  await owner.run('expense.record', spend(90_000, { happenedAt: `${addDays(day, -20)}T12:00:00+03:00` }));

  expect((await owner.get('/reports/profit-loss?from=2020-01-01&to=2030-01-01')).body.days).toMatchObject([
    { day: addDays(day, -20), expensesMinor: 90_000 },
    { day, expensesMinor: 3000, adjustments: { cashVarianceMinor: 0 } },
  ]);
  const refusal = async (by, rest) => (await by.push(by.item('expense.record', spend(1, rest))))[0].error;
  expect(await refusal(owner, { happenedAt: '2031-01-01T00:00:00Z' })).toMatchObject({
    details: { reason: 'inFuture' },
  });
  const { id: shiftId } = await cashier.run('shift.open', { id: testId(), branchId, openingFloatMinor: 0 });
  expect(await refusal(cashier, { shiftId, happenedAt: `${day}T08:00:00Z` })).toMatchObject({ code: 'FORBIDDEN' });
});
