import { batchFigures, businessDay, sumBy } from '@butcher/domain';
import { productPayload, salePayload, testId } from '@butcher/domain/testing';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { bookDifferences } from '../testing/bookDifferences';
import { TestServer } from '../testing/testServer';
import { openTradingShop } from '../testing/tradingShop';

let server;
let shop;
beforeAll(async () => void (server = await TestServer.start()));
beforeEach(async () => void (shop = await openTradingShop(server)));
afterEach(async () => expect(await bookDifferences(server.context.database)).toEqual([]));
afterAll(() => server.stop());

const OFFLINE = { offline: true };
const addProduct = (fields) => shop.owner.run('product.save', productPayload(fields));
const sell = (goods) => shop.book('sale.record', salePayload(shop.shift, goods), shop.cashier);
const owedMinor = async () => (await shop.row('suppliers', shop.supplierId)).balanceMinor;
const minutesPass = (minutes) => void (server.time += minutes * 60_000);

function sheep(headCount, cuts, extra) {
  const weights = { liveWeightG: headCount * 48_000, carcassWeightG: headCount * 27_000 };
  return {
    animalType: 'sheep',
    headCount,
    ...weights,
    cuts: cuts.map(([{ id }, weightG]) => ({ productId: id, weightG })),
    ...extra,
  };
}
const bought = (cuts, extra) => sheep(1, cuts, { supplierId: shop.supplierId, costMinor: 50_000, ...extra });

test('a lot is billed once, and its cost, corrected later, ends in sales, waste and stock to the coin', async () => {
  const [leg, ribs] = [
    await addProduct({ name: 'Leg', priceMinor: 8000 }),
    await addProduct({ name: 'Ribs', priceMinor: 4000 }),
  ];
  const alive = await addProduct({ name: 'Live sheep', unit: 'piece', priceMinor: 150_000 });
  const animals = { animalType: 'sheep', headCount: 40, liveWeightG: 2_000_000, costMinor: 400_000 };
  const lotId = await shop.book('livestock.buy', { ...animals, supplierId: shop.supplierId });
  expect([await owedMinor(), (await shop.report()).netProfitMinor]).toEqual([400_000, 0]);

  const slaughter = (headCount) =>
    sheep(
      headCount,
      [
        [leg, headCount * 10_000],
        [ribs, headCount * 5000],
      ],
      { lotId },
    );
  const first = await shop.book('batch.record', slaughter(10));
  await sell([[leg, 50_000]]);
  await shop.book('stock.convert', {
    inputs: [{ productId: lotId, qty: 6 }],
    outputs: [{ productId: alive.id, qty: 6 }],
  });
  await sell([[alive, 2]]);
  await shop.book('stock.waste', { productId: lotId, qty: 1 });
  expect(await shop.attempt('batch.record', slaughter(24))).toBe('NOT_ENOUGH_HEAD');
  await shop.book('batch.record', slaughter(23));
  expect(await shop.attempt('entry.reverse', { refId: lotId })).toBe('LOT_IN_USE');

  await shop.book('livestock.correct', { lotId, costMinor: 4_000_001 });
  expect(await shop.row('batches', first)).toMatchObject({
    supplierId: shop.supplierId,
    costMinor: 1_000_000,
    cuts: [{ allocatedCostMinor: 800_000 }, {}],
  });
  const { cogsMinor, wasteMinor } = await shop.report();
  expect([cogsMinor, wasteMinor, await owedMinor()]).toEqual([600_000, 100_000, 4_000_001]);
  const levels = await Promise.all([lotId, leg.id, ribs.id, alive.id].map((id) => shop.level(id)));
  expect(levels[0]).toMatchObject({ qty: 0, valueMinor: 0 });
  expect(sumBy(levels, (level) => level.valueMinor)).toBe(4_000_001 - 700_000);

  await shop.book('batch.record', { ...slaughter(9), replacesId: first, voidReason: 'Nine, not ten' });
  expect(await shop.level(lotId)).toMatchObject({ qty: 1, valueMinor: 100_000 });
});

test('"Paid now" leaves the supplier owed nothing, and the drawer short of the bill', async () => {
  await shop.book(
    'batch.record',
    bought([[shop.lamb, 20_000]], { paidNow: { id: testId(), method: 'cash', shiftId: shop.shift.id } }),
  );
  expect([await owedMinor(), await shop.drawerMinor()]).toEqual([0, -50_000]);
});

test('a prime cut far under its usual share raises an alert once there is history, and a cheap one does not', async () => {
  const fillet = await addProduct({ name: 'Fillet', priceMinor: 12_000 });
  const cut = (filletG, restG) =>
    shop.book(
      'batch.record',
      bought([
        [fillet, filletG],
        [shop.lamb, restG],
      ]),
    );
  for (const filletG of [2700, 2600, 1000, 2800, 2750]) await cut(filletG, 20_000);
  await cut(2500, 12_000);
  expect(await shop.openAlerts('lowCutShare')).toEqual([]);
  const id = await cut(1350, 20_000);
  expect(await shop.openAlerts('lowCutShare')).toMatchObject([
    { refId: id, facts: { productId: fillet.id, sharePct: 5, usualPct: 9.8 } },
  ]);
  await shop.book('batch.void', { id });
  expect(await shop.openAlerts('lowCutShare')).toEqual([]);
});

test('54.96% is not called 55%, and a new threshold marks no old batch', async () => {
  const weighing = (carcassWeightG) =>
    shop.book('batch.record', bought([[shop.lamb, 20_000]], { liveWeightG: 50_000, carcassWeightG }));
  const [, goodId] = [await weighing(27_480), await weighing(28_000)];
  expect(await shop.openAlerts('lowYield')).toMatchObject([{ facts: { yieldPct: 54.96, limitPct: 55 } }]);
  await shop.owner.run('settings.update', { minYieldPct: 60 });
  expect(batchFigures(await shop.row('batches', goodId), await shop.row('settings', shop.businessId)).lowYield).toBe(
    false,
  );
});

test('a count sheet fixes each cut when it was weighed, although tills sold on and the sheet came late', async () => {
  const leg = await addProduct({ name: 'Leg' });
  await shop.book('purchase.record', { lines: [{ productId: leg.id, qty: 12_500, costMinor: 37_500 }] });
  minutesPass(5);
  const countedAt = new Date(server.time).toISOString();
  minutesPass(5);
  await sell([[leg, 1000]]);
  minutesPass(5);
  const lines = [
    { productId: leg.id, countedQty: 4000, countedAt },
    { productId: shop.lamb.id, countedQty: 999_000 },
  ];
  const id = await shop.book('stock.take', { lines }, shop.owner, OFFLINE);

  expect((await shop.row('takes', id)).lines).toMatchObject([
    { qty: -8500, costMinor: 25_500 },
    { qty: -1000, costMinor: 1000 },
  ]);
  expect(await shop.level(leg.id)).toMatchObject({ qty: 3000, valueMinor: 9000 });
  expect(await shop.openAlerts('stockShortage')).toMatchObject([
    { refId: id, facts: { bookQty: 12_500, countedQty: 4000, productCount: 1 } },
  ]);

  await shop.book('stock.waste', {
    productId: leg.id,
    qty: 8400,
    happenedAt: new Date(Date.parse(countedAt) - 1000).toISOString(),
  });
  expect(await shop.openAlerts('stockShortage')).toEqual([]);
  const { data } = (await shop.owner.get(`/stock-flow?from=2027-01-01&to=2027-12-31&branchId=${shop.branchId}`)).body;
  expect(data).toContainEqual({
    productId: leg.id,
    opening: 0,
    in: 12_500,
    sold: 1000,
    wasted: 8400,
    moved: 0,
    missing: 100,
    closing: 3000,
  });
});

test("each cut in a van keeps its own cost, also when one's bill is put right", async () => {
  const [leg, toBranchId] = [await addProduct({ name: 'Leg' }), await shop.book('branch.save', { name: 'North' })];
  const batch = await shop.book('batch.record', bought([[leg, 10_000]]));
  await shop.book('stock.send', {
    toBranchId,
    lines: [leg, shop.lamb].map(({ id }) => ({ productId: id, qty: 5000 })),
  });
  const inNorth = async () => [
    (await shop.level(leg.id, toBranchId)).valueMinor,
    (await shop.level(shop.lamb.id, toBranchId)).valueMinor,
  ];
  expect(await inNorth()).toEqual([25_000, 5000]);
  await shop.book(
    'batch.record',
    bought([[leg, 10_000]], { costMinor: 30_000, replacesId: batch, voidReason: 'Mistyped' }),
  );
  expect(await inNorth()).toEqual([15_000, 5000]);
});

describe('a lot of ten sheep for 10,000', () => {
  const ago = (hours) => new Date(server.time - hours * 3_600_000).toISOString();
  const dayOf = (time) => businessDay(time, 'Asia/Riyadh', 0);
  const buy = (extra) =>
    shop.book('livestock.buy', {
      ...{ supplierId: shop.supplierId, animalType: 'sheep', headCount: 10, liveWeightG: 500_000 },
      ...{ costMinor: 1_000_000, ...extra },
    });
  const statementOf = async (supplierId) =>
    (await shop.owner.get(`/suppliers/${supplierId}/statement?from=2026-01-01&to=${dayOf(ago(0))}`)).body.lines.map(
      ({ day, kind, changeMinor }) => [day, kind, changeMinor],
    );
  let leg;
  beforeEach(async () => void (leg = await addProduct({ name: 'Leg' })));

  test('typed after a count, gives way to a batch that the count included', async () => {
    const slaughteredAt = ago(0);
    minutesPass(1);
    await shop.book('stock.take', { lines: [{ productId: leg.id, countedQty: 20_000 }] });
    minutesPass(1);
    const lotId = await buy();
    minutesPass(1);
    await shop.book('batch.record', sheep(1, [[leg, 20_000]], { lotId, happenedAt: slaughteredAt }));
    expect(await shop.level(leg.id)).toMatchObject({ qty: 20_000, valueMinor: 100_000 });
    expect(await shop.level(lotId)).toMatchObject({ qty: 9, valueMinor: 900_000 });
    expect([(await shop.report()).netProfitMinor, await shop.openAlerts('negativeStock')]).toEqual([0, []]);
  });

  test('refuses a death on a day before it was bought', async () => {
    const productId = await buy();
    expect(await shop.attempt('stock.waste', { productId, qty: 1, happenedAt: ago(48) })).toBe('BEFORE_LOT');
  });

  test('is there in time for a batch that was typed first and is corrected to come from it', async () => {
    const happenedAt = ago(30);
    const replacesId = await shop.book('batch.record', bought([[leg, 20_000]], { happenedAt }));
    const lotId = await buy({ happenedAt });
    await shop.book('batch.record', sheep(1, [[leg, 20_000]], { lotId, replacesId, voidReason: 'From the pen' }));
    expect([(await shop.level(leg.id)).valueMinor, await shop.openAlerts('negativeStock')]).toEqual([100_000, []]);
  });

  test('shows a corrected cost as a correction, and moves with its batches to the right supplier and day', async () => {
    const [today, earlier] = [dayOf(ago(0)), dayOf(ago(72))];
    const lotId = await buy();
    const batchId = await shop.book('batch.record', sheep(1, [[leg, 20_000]], { lotId }));
    minutesPass(1);
    await shop.book('livestock.correct', { lotId, costMinor: 1_100_000 });
    minutesPass(1);
    const supplierId = await shop.book('supplier.save', { name: 'Wadi Farm' });
    await shop.book('livestock.correct', { lotId, supplierId, happenedAt: ago(72) });

    expect(await statementOf(shop.supplierId)).toEqual([
      [today, 'purchase', 1_000_000],
      [today, 'correction', 100_000],
      [today, 'reversal', -1_100_000],
    ]);
    expect(await statementOf(supplierId)).toEqual([[earlier, 'purchase', 1_100_000]]);
    expect(await shop.row('batches', batchId)).toMatchObject({ supplierId, costMinor: 110_000 });
    expect(await shop.attempt('stock.waste', { productId: lotId, qty: 1, happenedAt: ago(48) })).toBe('applied');
  });

  test('keeps its head and cost when its date is moved past its first batch, and back', async () => {
    const lotId = await buy({ happenedAt: ago(72) });
    await shop.book('batch.record', sheep(1, [[leg, 20_000]], { lotId, happenedAt: ago(48) }));
    for (const [hours, alerts] of [
      [24, 1],
      [96, 0],
    ]) {
      await shop.book('livestock.correct', { lotId, happenedAt: ago(hours) });
      expect(await shop.level(lotId)).toMatchObject({ qty: 9, valueMinor: 900_000 });
      expect((await shop.level(leg.id)).valueMinor).toBe(100_000);
      expect(await shop.openAlerts('negativeStock')).toHaveLength(alerts);
    }
  });

  test('is not brought back as a product by a queued death, once a restore has removed it', async () => {
    const backup = await shop.owner.post('/backups', {});
    const productId = await buy();
    await shop.owner.post(`/backups/${backup.body.id}/restore`, {});
    expect(await shop.attempt('stock.waste', { productId, qty: 1 }, shop.owner, OFFLINE)).toBe('NOT_FOUND');
    expect(await shop.row('products', productId)).toBeUndefined();
  });
});

test('a count sheet cannot be reversed while the day of one of its lines is closed', async () => {
  const throughDay = businessDay(new Date(server.time).toISOString(), 'Asia/Riyadh', 0);
  server.time = Date.parse(`${throughDay}T20:50:00Z`);
  const countedAt = new Date(server.time).toISOString();
  minutesPass(20);
  const refId = await shop.book('stock.take', { lines: [{ productId: shop.lamb.id, countedQty: 900_000, countedAt }] });
  await shop.owner.run('books.close', { throughDay });
  expect(await shop.attempt('entry.reverse', { refId })).toBe('PERIOD_CLOSED');
});
