import { beforeEach, describe, expect, test } from 'vitest';
import { salePayload, testId } from '../testing';
import { TestCounter } from '../testing/testCounter';

let shop: TestCounter;
beforeEach(() => void (shop = new TestCounter()));

const online = (sale) => shop.refusalOf('sale.record', sale, shop.asCashier);
const offline = (sale) => shop.refusalOf('sale.record', sale, shop.offline);
const paidWith = (sale, tenders, roundingMinor = 0) => ({
  ...sale,
  roundingMinor,
  tenders: Object.entries(tenders).map(([method, amountMinor]) => ({ method, amountMinor })),
});
const withLine = (sale, changes) => {
  const line = { ...sale.lines[0], ...changes };
  return paidWith({ ...sale, lines: [line] }, { cash: line.amountMinor });
};

test('a sale takes stock at its cost, fills the drawer and the day, and gets a number and a code', () => {
  const sale = shop.sell(2000);
  expect(shop.sale(sale)).toMatchObject({
    number: 1,
    code: sale.id.slice(-8),
    status: 'completed',
    late: false,
    lines: [{ costMinor: 6000, unitCostMinor: 3000 }],
  });
  expect(shop.level(shop.lamb)).toMatchObject({ qty: 18_000, valueMinor: 54_000, timesSold: 1 });
  expect(shop.drawerMinor()).toBe(8000);
  expect(shop.dayTotals()).toMatchObject({ revenueMinor: 8000, cogsMinor: 6000, saleCount: 1, soldG: 2000 });
});

test('a refused or repeated sale leaves no gap in the numbers, and each branch counts from 1', () => {
  const first = shop.sell(1000);
  expect([online(first), online(shop.lambSale(1000, 1))]).toEqual(['ALREADY_EXISTS', 'DISCOUNT_TOO_HIGH']);
  expect(shop.sale(shop.sell(1000))?.number).toBe(2);

  const branchId = shop.run('branch.save', { id: testId(), name: 'Market' }).id;
  const shift = shop.run('shift.open', { id: testId(), branchId, openingFloatMinor: 0 });
  const elsewhere = shop.run('sale.record', salePayload(shift, [[shop.lamb, 1000]]), { offline: true });
  expect(shop.sale(elsewhere)?.number).toBe(1);
});

describe('the shift', () => {
  test("must be the seller's own, offline too", () => {
    const sale = shop.lambSale(1000);
    expect([false, true].map((offline) => shop.refusalOf('sale.record', sale, { offline }))).toEqual([
      'FORBIDDEN',
      'FORBIDDEN',
    ]);
  });

  test('must be in the branch of the sale, which a cashier must belong to', () => {
    const branchId = shop.run('branch.save', { id: testId(), name: 'Market' }).id;
    expect(offline({ ...shop.lambSale(1000), branchId })).toBe('FORBIDDEN');
    const own = shop.openShift(0, shop.owner);
    expect(shop.refusalOf('sale.record', salePayload({ ...own, branchId }, [[shop.lamb, 1]]))).toBe('NO_OPEN_SHIFT');
  });

  test.each(['closed', 'unknown'])('when %s refuses a sale online, and takes it as late offline', (kind) => {
    shop.closeTill();
    const sale = { ...shop.lambSale(1000), shiftId: kind === 'closed' ? shop.till.id : testId() };
    expect([online(sale), offline(sale)]).toEqual(['NO_OPEN_SHIFT', null]);
    expect(shop.sale(sale)?.late).toBe(true);
    expect(shop.alerts('outsideShift')).toMatchObject([{ refId: sale.id, severity: 'high' }]);
    expect(shop.shift(shop.till)).toMatchObject({ expectedCashMinor: 0, lateCashMinor: kind === 'closed' ? 4000 : 0 });
  });
});

describe('prices', () => {
  test.each([
    [4000, null],
    [3800, null],
    [3799, 'DISCOUNT_TOO_HIGH'],
    [3000, 'DISCOUNT_TOO_HIGH'],
    [0, 'DISCOUNT_TOO_HIGH'],
    [4001, 'PRICE_ABOVE_LIST'],
  ])('a cashier asking %i of a listed 4000 gets %s, online and offline', (price, code) => {
    expect([online(shop.lambSale(1000, price)), offline(shop.lambSale(1000, price))]).toEqual([code, code]);
  });

  test('a limit that falls between two coins allows only the higher, and the refusal names it', () => {
    shop.run('settings.update', { maxDiscountPct: 7.33 });
    expect(online(shop.lambSale(1000, 3707))).toBeNull();
    expect(shop.attempt('sale.record', shop.lambSale(1000, 3706), shop.asCashier)).toMatchObject({
      refusal: { details: { productId: shop.lamb.id, limitPct: 7.33, lowestPriceMinor: 3707 } },
    });
  });

  test("an owner's price is free, and only one below cost raises an alert", () => {
    const shift = shop.openShift(0, shop.owner);
    const sales = [9000, 3000, 2999].map((price) =>
      shop.run('sale.record', salePayload(shift, [[shop.lamb, 1000, price]])),
    );
    expect(shop.alerts('belowCost')).toMatchObject([{ refId: sales[2]!.id, severity: 'low' }]);
  });

  test.each([
    [9978, null],
    [10_000, null],
    [10_012, null],
    [10_013, 'AMOUNT_MISMATCH'],
    [9967, 'AMOUNT_MISMATCH'],
  ])("222 g at 450.00 for %i, within or past half a gram's price, gets %s", (amountMinor, code) => {
    const dear = shop.addProduct({ priceMinor: 45_000 });
    expect(offline(withLine(salePayload(shop.till, [[dear, 222]]), { amountMinor }))).toBe(code);
  });

  test('a piece has no such leeway', () => {
    const head = shop.addProduct({ unit: 'piece', priceMinor: 45_000 });
    expect(offline(withLine(salePayload(shop.till, [[head, 1]]), { amountMinor: 44_999 }))).toBe('AMOUNT_MISMATCH');
    expect(offline(withLine(salePayload(shop.till, [[head, 1]]), { amountMinor: 45 }))).toBe('AMOUNT_MISMATCH');
  });

  test('amounts are exact where weight × price passes 2^53', () => {
    const dear = shop.addProduct({ priceMinor: 99_999_999_999 });
    const sale = shop.run('sale.record', salePayload(shop.till, [[dear, 99_999]]), shop.offline);
    expect(shop.sale(sale)?.totalMinor).toBe(9_999_899_999_900);
  });
});

test.each([
  [
    'list price',
    (sale) => withLine(sale, { listPriceMinor: 100, unitPriceMinor: 100, amountMinor: 100 }),
    'PRICE_CHANGED',
  ],
  ['line amount', (sale) => withLine(sale, { amountMinor: 100 }), 'AMOUNT_MISMATCH'],
  ['zero weight', (sale) => withLine(sale, { qty: 0, amountMinor: 0 }), 'INVALID'],
  ['negative weight', (sale) => withLine(sale, { qty: -1000 }), 'INVALID'],
  ['fraction of a gram', (sale) => withLine(sale, { qty: 1000.4 }), 'INVALID'],
  ['product', (sale) => withLine(sale, { productId: testId() }), 'NOT_FOUND'],
  ['repeated line', (sale) => paidWith({ ...sale, lines: [...sale.lines, ...sale.lines] }, { cash: 8000 }), 'INVALID'],
  ['empty basket', (sale) => paidWith({ ...sale, lines: [] }, { cash: 0 }), 'INVALID'],
  ['short tender', (sale) => paidWith(sale, { cash: 3999 }), 'AMOUNT_MISMATCH'],
  ['tender with the change left in', (sale) => paidWith(sale, { cash: 5000 }), 'AMOUNT_MISMATCH'],
  ['negative tender', (sale) => paidWith(sale, { card: 5000, cash: -1000 }), 'INVALID'],
  ['missing tender', (sale) => paidWith(sale, {}), 'INVALID'],
  ['rounding', (sale) => paidWith(sale, { cash: 1000 }, -3000), 'AMOUNT_MISMATCH'],
  ['credit to nobody', (sale) => paidWith({ ...sale, customerId: null }, { credit: 4000 }), 'CUSTOMER_REQUIRED'],
  ['customer', (sale) => paidWith({ ...sale, customerId: testId() }, { credit: 4000 }), 'NOT_FOUND'],
])('a forged %s is refused, offline too, and changes nothing', (_, forge, code) => {
  const sale = forge(shop.lambSale(1000));
  expect([online(sale), offline(sale)]).toEqual([code, code]);
  expect([shop.level(shop.lamb).qty, shop.drawerMinor(), shop.sale(sale)]).toEqual([20_000, 0, undefined]);
});

test('a cost, total or number sent with a sale is ignored', () => {
  const sale = { ...withLine(shop.lambSale(1000), { costMinor: 1, returnedQty: 9 }), totalMinor: 1, number: 99 };
  expect(online(sale)).toBeNull();
  expect(shop.sale(sale)).toMatchObject({ totalMinor: 4000, number: 1, lines: [{ costMinor: 3000, returnedQty: 0 }] });
});

describe('tenders', () => {
  test.each([
    [{ cash: 4950 }, -2, null],
    [{ cash: 4952 }, 0, null],
    [{ cash: 3950, card: 1010 }, 8, null],
    [{ cash: 4975 }, 23, 'AMOUNT_MISMATCH'],
    [{ cash: 4925 }, -27, 'AMOUNT_MISMATCH'],
    [{ card: 4950 }, -2, 'AMOUNT_MISMATCH'],
  ])('with a step of 25, 4952 paid as %j with rounding %i gets %s', (tenders, roundingMinor, code) => {
    shop.run('settings.update', { cashStepMinor: 25 });
    expect(online(paidWith(shop.lambSale(1238), tenders, roundingMinor))).toBe(code);
    expect(shop.dayTotals()?.revenueMinor).toBe(code ? 0 : 4952 + roundingMinor);
  });

  test('the method is the first largest tender, and each tender goes to its own total', () => {
    const sale = paidWith(shop.lambSale(1000), { cash: 1000, credit: 1500, card: 1500 });
    expect(online(sale)).toBeNull();
    expect([shop.sale(sale)?.method, shop.owedMinor()]).toEqual(['credit', 1500]);
    expect(shop.shift(shop.till)?.totals).toMatchObject({
      cashSalesMinor: 1000,
      cardSalesMinor: 1500,
      creditSalesMinor: 1500,
    });
  });
});

test('lines that together pass the stock are refused online with what is left, and accepted offline with an alert', () => {
  const sale = salePayload(shop.till, [
    [shop.lamb, 15_000],
    [shop.lamb, 6000],
  ]);
  expect(shop.attempt('sale.record', sale, shop.asCashier)).toMatchObject({
    refusal: { code: 'NOT_ENOUGH_STOCK', details: { productId: shop.lamb.id, availableQty: 20_000 } },
  });
  expect(offline(sale)).toBeNull();
  expect(shop.level(shop.lamb).qty).toBe(-1000);
  expect(shop.alerts('negativeStock')).toMatchObject([{ refId: sale.id, severity: 'high' }]);
});

describe.each([
  ['list price', 'PRICE_CHANGED', () => shop.run('product.save', { ...shop.lamb, priceMinor: 5000 })],
  ['discount limit', 'DISCOUNT_TOO_HIGH', () => shop.run('settings.update', { maxDiscountPct: 0 })],
  ['cash step', 'AMOUNT_MISMATCH', () => shop.run('settings.update', { cashStepMinor: 1 })],
])('a sale on an earlier %s', (_, code, changeTerms) => {
  const oldSale = () => paidWith(shop.lambSale(1001, 3800), { cash: 3800 }, -4);
  beforeEach(() => {
    shop.run('settings.update', { cashStepMinor: 25 });
    changeTerms();
  });

  test('is refused online, and accepted offline for 30 days with an alert', () => {
    shop.now = '2027-02-05T08:00:00.000Z';
    const sale = oldSale();
    expect([online(sale), offline(sale)]).toEqual([code, null]);
    expect(shop.alerts('staleTerms')).toMatchObject([{ refId: sale.id, severity: 'low' }]);
  });

  test('is refused after that, however far back it is dated', () => {
    const at = shop.now;
    shop.now = '2027-02-05T08:00:01.000Z';
    expect(shop.refusalOf('sale.record', oldSale(), { ...shop.offline, at })).toBe(code);
  });
});

test('a product since archived or deleted sells offline only, with an alert, and ends up archived', () => {
  const gone = shop.addProduct({ name: 'Tripe' });
  shop.run('product.delete', { id: gone.id });
  shop.run('product.save', { ...shop.lamb, archived: true });
  expect([offline(shop.lambSale(1000)), shop.alerts('staleTerms')]).toEqual([null, []]);
  shop.now = '2027-01-06T08:01:00.000Z';
  const sales = [shop.lambSale(1000), salePayload(shop.till, [[gone, 1000]])];
  expect([...sales.map(online), ...sales.map(offline)]).toEqual(['PRODUCT_ARCHIVED', 'NOT_FOUND', null, null]);
  expect(shop.books.get('products', gone.id)).toMatchObject({ archived: true, deleted: false });
  expect(shop.alerts('staleTerms')).toMatchObject([{ facts: { term: 'product', recordCount: 2 } }]);
});
