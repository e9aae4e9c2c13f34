import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { testId } from '../testing';
import { TestCounter } from '../testing/testCounter';
import { worthOfReturn } from './refunds';

let shop: TestCounter;
beforeEach(() => void (shop = new TestCounter()));

const NEXT_DAY = '2027-01-07T08:00:00.000Z';
const voidIt = ({ id }, options: object = shop.asCashier) =>
  shop.refusalOf('sale.void', { id, reason: 'Wrong cut' }, options);
const giveBack = (
  sale,
  qty,
  { restock = true, ...overrides }: Record<string, unknown> = {},
  options: object = shop.asCashier,
) =>
  shop.refusalOf(
    'sale.return',
    {
      id: testId(),
      saleId: sale.id,
      shiftId: shop.till.id,
      lines: [{ saleLineId: sale.lines[0].id, qty, restock: Boolean(restock) }],
      method: 'cash',
      reason: 'Too fatty',
      ...overrides,
    },
    options,
  );

describe('a void', () => {
  test("puts the meat back at its own cost, empties the drawer, and leaves the sale's own day", () => {
    const sale = shop.sell(2000);
    shop.addStock(shop.lamb, 2000, 10_000);
    shop.now = NEXT_DAY;
    expect(voidIt(sale)).toBeNull();
    expect(shop.sale(sale)).toMatchObject({ status: 'voided', voidReason: 'Wrong cut', voidedBy: shop.cashier.userId });
    expect(shop.level(shop.lamb)).toMatchObject({ qty: 22_000, valueMinor: 70_000 });
    expect(shop.drawerMinor()).toBe(0);
    expect(shop.dayTotals()).toMatchObject({ revenueMinor: 0, cogsMinor: 0, saleCount: 0, soldG: 0 });
  });

  test('reverses credit, once', () => {
    const sale = shop.sell(2000, undefined, 'credit');
    expect([voidIt(sale), voidIt(sale), voidIt(sale, shop.offline)]).toEqual([
      null,
      'ALREADY_VOIDED',
      'ALREADY_VOIDED',
    ]);
    expect([shop.owedMinor(), shop.level(shop.lamb).qty]).toEqual([0, 20_000]);
  });

  test("is the shift's cashier's or the owner's to make, with a reason", () => {
    const sale = shop.sell(1000);
    expect(voidIt(sale, { by: { ...shop.cashier, userId: testId() } })).toBe('FORBIDDEN');
    expect(shop.refusalOf('sale.void', { id: sale.id, reason: ' ' })).toBe('INVALID');
    expect(voidIt({ id: testId() })).toBe('NOT_FOUND');
    expect(voidIt(sale, { by: shop.owner })).toBeNull();
  });

  test('cannot follow a return, nor a return follow it', () => {
    const [returned, voided] = [shop.sell(1000), shop.sell(1000)];
    expect([giveBack(returned, 1), voidIt(returned)]).toEqual([null, 'HAS_RETURNS']);
    expect([voidIt(voided), giveBack(voided, 1)]).toEqual([null, 'ALREADY_VOIDED']);
  });

  test('in a closed shift is refused online, and offline is late cash with an alert', () => {
    const sale = shop.sell(1000);
    shop.closeTill();
    expect([voidIt(sale), voidIt(sale, { by: shop.owner }), voidIt(sale, shop.offline)]).toEqual([
      'SHIFT_CLOSED',
      'SHIFT_CLOSED',
      null,
    ]);
    expect(shop.shift(shop.till)).toMatchObject({ expectedCashMinor: 4000, lateCashMinor: -4000 });
    expect(shop.alerts('outsideShift')).toMatchObject([{ refId: sale.id, status: 'open' }]);
  });

  test("that is late opens the sale's alert again", () => {
    shop.closeTill();
    const sale = shop.run('sale.record', shop.lambSale(1000), shop.offline);
    shop.run('alert.resolve', { id: shop.alerts('outsideShift')[0]!.id, status: 'reviewed' });
    voidIt(sale, shop.offline);
    expect(shop.alerts('outsideShift')).toMatchObject([{ refId: sale.id, status: 'open' }]);
  });

  test('past the limit of three raises one alert for the shift', () => {
    const alertsAfterEach = [1, 2, 3, 4, 5].map(() => voidIt(shop.sell(1000)) ?? shop.alerts('manyVoids').length);
    expect(alertsAfterEach).toEqual([0, 0, 0, 1, 1]);
  });
});

describe('a return', () => {
  test('refunds the price that was paid, not the list price', () => {
    shop.run('settings.update', { maxDiscountPct: 25 });
    const sale = shop.sell(1000, 3000);
    expect(giveBack(sale, 1000)).toBeNull();
    expect([shop.sale(sale)?.refundedMinor, shop.drawerMinor()]).toEqual([3000, 0]);
    expect(shop.level(shop.lamb)).toMatchObject({ qty: 20_000, valueMinor: 60_000 });
  });

  test("of an earlier shift's sale comes off today's drawer and today's totals", () => {
    const sale = shop.sell(2000);
    shop.closeTill();
    shop.now = NEXT_DAY;
    expect(giveBack(sale, 500)).toBe('NO_OPEN_SHIFT');
    const today = shop.openShift(10_000);
    expect(giveBack(sale, 500, { shiftId: today.id })).toBeNull();
    expect(shop.drawerMinor(today)).toBe(8000);
    expect(shop.dayTotals()).toMatchObject({ revenueMinor: 8000, cogsMinor: 6000 });
    expect(shop.dayTotals('2027-01-07')).toMatchObject({ revenueMinor: -2000, cogsMinor: -1500 });
  });

  test("needs its author's own shift, and offline is accepted late in a closed one", () => {
    const sale = shop.sell(2000);
    expect(giveBack(sale, 500, {}, { by: shop.owner })).toBe('FORBIDDEN');
    shop.closeTill();
    expect(giveBack(sale, 500, {}, shop.offline)).toBeNull();
    expect([shop.alerts('outsideShift').length, shop.shift(shop.till)?.lateCashMinor]).toEqual([1, -2000]);
  });

  test('that is not restocked turns its cost into waste', () => {
    giveBack(shop.sell(2000), 500, { restock: false });
    expect(shop.level(shop.lamb)).toMatchObject({ qty: 18_000, valueMinor: 54_000 });
    expect(shop.dayTotals()).toMatchObject({ revenueMinor: 6000, cogsMinor: 4500, wasteMinor: 1500 });
  });

  test('takes at most what is left of a line, however it is split', () => {
    const sale = shop.sell(1000);
    const twice = [true, false].map((restock) => ({ saleLineId: sale.lines[0]!.id, qty: 600, restock }));
    expect(giveBack(sale, 0, { lines: twice })).toBe('RETURN_EXCEEDS_SALE');
    expect([600, 401, 400, 1].map((qty) => giveBack(sale, qty))).toEqual([
      null,
      'RETURN_EXCEEDS_SALE',
      null,
      'RETURN_EXCEEDS_SALE',
    ]);
    expect(giveBack({ ...shop.sell(1000), lines: sale.lines }, 1)).toBe('NOT_FOUND');
  });

  test('never refunds more than a rounded sale took', () => {
    shop.run('settings.update', { cashStepMinor: 25 });
    const rounded = { tenders: [{ method: 'cash' as const, amountMinor: 4950 }], roundingMinor: -2 };
    giveBack(shop.run('sale.record', { ...shop.lambSale(1238), ...rounded }, shop.asCashier), 1238);
    expect(shop.drawerMinor()).toBe(0);
  });

  test("as credit lowers the customer's debt, and needs the sale to have one", () => {
    giveBack(shop.sell(2000, undefined, 'credit'), 500, { method: 'credit' });
    expect([shop.owedMinor(), shop.drawerMinor()]).toEqual([6000, 0]);
    const anonymous = shop.run('sale.record', { ...shop.lambSale(1000), customerId: null }, shop.asCashier);
    expect(giveBack(anonymous, 500, { method: 'credit' })).toBe('CUSTOMER_REQUIRED');
  });

  test("by a cashier raises an alert, a high one if it is wasted or refunded another way; the owner's raises none", () => {
    const sale = shop.sell(2000);
    for (const overrides of [{}, { restock: false }, { method: 'card' }]) giveBack(sale, 100, overrides);
    expect(giveBack(sale, 100, { shiftId: shop.openShift(0, shop.owner).id }, { by: shop.owner })).toBeNull();
    expect(shop.alerts('cashierReturn').map((alert) => alert.severity)).toEqual(['low', 'high', 'high']);
  });

  test('in any number of parts pays what the form showed, and undoes the sale to the coin', () => {
    const parts = fc.array(fc.integer({ min: 1, max: 999 }), { minLength: 1, maxLength: 6 });
    fc.assert(
      fc.property(parts, fc.integer({ min: 3800, max: 4000 }), (weights, price) => {
        shop = new TestCounter();
        shop.addStock(shop.lamb, 777, 3333);
        const sale = shop.sell(
          weights.reduce((sum, grams) => sum + grams),
          price,
        );
        for (const qty of weights) {
          const left = shop.drawerMinor() - worthOfReturn(shop.sale(sale)!, [{ saleLineId: sale.lines[0]!.id, qty }]);
          expect([giveBack(sale, qty), shop.drawerMinor()]).toEqual([null, left]);
        }
        expect([shop.drawerMinor(), shop.level(shop.lamb).valueMinor]).toEqual([0, 63_333]);
      }),
      { seed: 4 },
    );
  });
});
