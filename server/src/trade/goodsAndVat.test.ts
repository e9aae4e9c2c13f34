import { DAY_MS } from '@butcher/domain';
import { productPayload, salePayload } from '@butcher/domain/testing';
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
const sell = (goods, method, extra = {}, item = {}) =>
  shop.book('sale.record', { ...salePayload(shop.shift, goods, method), ...extra }, shop.cashier, item);
const addProduct = (fields) => shop.owner.run('product.save', productPayload(fields));

async function giveBack(saleId, qty, index = 0) {
  const lines = [{ saleLineId: (await shop.row('sales', saleId)).lines[index].id, qty, restock: true }];
  return shop.row('returns', await shop.book('sale.return', { saleId, shiftId: shop.shift.id, lines }, shop.cashier));
}

test('a service needs no stock, costs nothing, and can be returned and voided', async () => {
  const fee = await addProduct({ name: 'Slaughter fee', unit: 'piece', priceMinor: 5000, stocked: false });
  await giveBack(
    await sell([
      [fee, 2],
      [shop.lamb, 1000],
    ]),
    1,
  );
  await shop.book('sale.void', { id: await sell([[fee, 1]]) });
  expect(await shop.report()).toMatchObject({ revenueMinor: 9000, cogsMinor: 1000, guessCount: 0 });
  expect(await shop.level(fee.id)).toMatchObject({ qty: 0, timesSold: 2 });
  expect(await shop.openAlerts('negativeStock')).toEqual([]);
  expect(await shop.attempt('purchase.record', { lines: [{ productId: fee.id, qty: 1, costMinor: 1 }] })).toBe(
    'NOT_STOCKED',
  );
});

test("kofta takes the mince's stock and cost, also when the mince is typed in later", async () => {
  const mince = await addProduct({ name: 'Mince' });
  const kofta = await addProduct({ name: 'Kofta', priceMinor: 6000, takesFromId: mince.id });
  expect(await shop.attempt('sale.record', salePayload(shop.shift, [[kofta, 2000]]), shop.cashier)).toBe(
    'NOT_ENOUGH_STOCK',
  );
  const saleId = await sell([[kofta, 2000]], 'cash', {}, OFFLINE);
  await shop.book('purchase.record', { lines: [{ productId: mince.id, qty: 10_000, costMinor: 30_000 }] });
  await giveBack(saleId, 500);
  expect(await shop.level(mince.id)).toMatchObject({ qty: 8500, valueMinor: 25_500 });
  expect((await shop.report()).products).toMatchObject([
    { name: 'Kofta', qty: 1500, revenueMinor: 9000, cogsMinor: 4500 },
  ]);
  expect(await shop.attempt('product.save', { id: mince.id, takesFromId: kofta.id })).toBe('INVALID');
});

test('a barcode is one product’s, however it is typed', async () => {
  await addProduct({ name: 'Spice', barcode: '0012345678905' });
  expect(await shop.attempt('product.save', productPayload({ barcode: '٠١٢٣٤٥ ٦٧٨٩٠٥' }))).toBe('BARCODE_IN_USE');
});

test('a transfer has its own total on the shift, stays out of the drawer, and goes back as it came', async () => {
  const saleId = await sell([[shop.lamb, 1000]], 'transfer');
  expect((await shop.row('shifts', shop.shift.id)).totals).toMatchObject({
    transferSalesMinor: 4000,
    cardSalesMinor: 0,
  });
  expect((await giveBack(saleId, 1000)).refunds).toEqual([{ method: 'transfer', amountMinor: 4000 }]);
  expect(await shop.drawerMinor()).toBe(0);
});

describe('with VAT at 15%', () => {
  beforeEach(() => shop.owner.run('settings.update', { vatPct: 15 }));
  const dayTotals = async () => (await shop.owner.pull()).changes.dayTotals.at(-1);

  test.each([
    [11_500, 10_000, 1500],
    [100_000, 86_957, 13_043],
  ])('%i sold is a revenue of %i and VAT of %i', async (priceMinor, revenueMinor, vatCollectedMinor) => {
    await sell([[await addProduct({ unit: 'piece', priceMinor, stocked: false }), 1]]);
    expect(await dayTotals()).toMatchObject({ revenueMinor, vatCollectedMinor });
    expect(await shop.drawerMinor()).toBe(priceMinor);
  });

  test('the supplier is owed the whole bill, and stock and expenses carry none of its VAT', async () => {
    const veal = await addProduct({ name: 'Veal', priceMinor: 11_500 });
    const lines = [{ productId: veal.id, qty: 20_000, costMinor: 115_000, vatMinor: 15_000 }];
    await shop.book('purchase.record', { supplierId: shop.supplierId, lines });
    await sell([[veal, 20_000]]);
    expect(await shop.report()).toMatchObject({ grossProfitMinor: 100_000 });
    await shop.book('expense.record', { category: 'Ice', amountMinor: 2300, vatMinor: 300 });
    expect(await dayTotals()).toMatchObject({ vatCollectedMinor: 30_000, vatPaidMinor: 15_300, expensesMinor: 2000 });
    expect(await shop.row('suppliers', shop.supplierId)).toMatchObject({ balanceMinor: 115_000 });
  });

  test('part returns give back all of it, and an untaxed product has none', async () => {
    const saleId = await sell([
      [shop.lamb, 1000],
      [await addProduct({ name: 'Bones', vatPct: 0, stocked: false }), 1000],
    ]);
    expect(await dayTotals()).toMatchObject({ vatCollectedMinor: 522 });
    for (const qty of [333, 333, 334]) await giveBack(saleId, qty);
    expect(await dayTotals()).toMatchObject({ vatCollectedMinor: 0, revenueMinor: 4000 });
    expect((await shop.row('shifts', shop.shift.id)).totals.refundsMinor).toBe(4000);
  });

  test('an earlier rate is honoured offline only, and a made-up one never', async () => {
    await shop.owner.run('settings.update', { vatPct: 5 });
    function atRate(vatPct, item) {
      const sale = salePayload(shop.shift, [[shop.lamb, 1000]]);
      return shop.attempt('sale.record', { ...sale, lines: [{ ...sale.lines[0], vatPct }] }, shop.cashier, item);
    }
    expect([await atRate(15), await atRate(15, OFFLINE), await atRate(9, OFFLINE)]).toEqual([
      'VAT_CHANGED',
      'applied',
      'VAT_CHANGED',
    ]);
  });
});

test("closed books refuse dating and correcting, and one alert adds up a till's late sales and a late cost", async () => {
  const veal = await addProduct({ name: 'Veal' });
  const expenseId = await shop.book('expense.record', { category: 'Ice', amountMinor: 500 });
  const [then, throughDay] = [new Date(server.time).toISOString(), (await shop.row('expenses', expenseId)).day];
  server.time += DAY_MS;
  await shop.book('books.close', { throughDay });
  const undo = () => shop.attempt('entry.reverse', { refId: expenseId });
  expect(await undo()).toBe('PERIOD_CLOSED');
  expect(await shop.attempt('expense.record', { category: 'Ice', amountMinor: 1, happenedAt: then })).toBe(
    'PERIOD_CLOSED',
  );

  for (let sales = 0; sales < 2; sales++) await sell([[veal, 1000]], 'cash', {}, { ...OFFLINE, at: then });
  await shop.book('purchase.record', { lines: [{ productId: veal.id, qty: 10_000, costMinor: 25_000 }] });
  expect(await shop.openAlerts('closedPeriodChanged')).toMatchObject([
    { facts: { revenueMinor: 8000, resultMinor: 3000 } },
  ]);

  await shop.book('books.close', { throughDay: null });
  expect(await undo()).toBe('applied');
});

test('a late purchase and repayment that leave a closed result alone still tell the owner', async () => {
  await shop.owner.run('settings.update', { vatPct: 15 });
  const late = { ...OFFLINE, at: new Date(server.time).toISOString() };
  const throughDay = (await shop.row('shifts', shop.shift.id)).day;
  server.time += DAY_MS;
  await shop.book('books.close', { throughDay });
  await shop.book(
    'customer.repay',
    { customerId: shop.customerId, amountMinor: 5000, method: 'card' },
    shop.owner,
    late,
  );
  expect(await shop.openAlerts('closedPeriodChanged')).toMatchObject([{ facts: { customersMinor: -5000 } }]);
  const lines = [{ productId: shop.lamb.id, qty: 20_000, costMinor: 115_000, vatMinor: 15_000 }];
  await shop.book('purchase.record', { supplierId: shop.supplierId, lines }, shop.owner, late);
  expect(await shop.openAlerts('closedPeriodChanged')).toMatchObject([
    {
      facts: {
        resultMinor: 0,
        vatDueMinor: -15_000,
        stockMinor: 100_000,
        customersMinor: -5000,
        suppliersMinor: 115_000,
      },
    },
  ]);
});

test('opening stock for a stocked product is refused, and offline is put to the owner', async () => {
  const opening = { opening: true, lines: [{ productId: shop.lamb.id, qty: 20_000, costMinor: 60_000 }] };
  expect(await shop.attempt('purchase.record', opening)).toBe('ALREADY_STOCKED');
  const refId = await shop.book('purchase.record', opening, shop.owner, OFFLINE);
  expect(await shop.openAlerts('openingStockTwice')).toMatchObject([{ refId, facts: { amountMinor: 60_000 } }]);
  await shop.book('entry.reverse', { refId });
  expect(await shop.openAlerts('openingStockTwice')).toEqual([]);
});
