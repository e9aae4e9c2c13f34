import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { sumBy } from '../money/arithmetic';
import { testId } from '../testing';
import { TestCounter } from '../testing/testCounter';

let shop;
beforeEach(() => void (shop = new TestCounter()));

const tendersOf = (paid) => Object.entries(paid).map(([method, amountMinor]) => ({ method, amountMinor }));
/** Lamb is 40.00 a kilogram, so 25 g is 1.00. */
const sell = (grams, paid, more = {}) =>
  shop.run('sale.record', { ...shop.lambSale(grams), tenders: tendersOf(paid), ...more }, shop.asCashier);
const returnOf = (sale, qty = sale.lines[0].qty, more = {}) => ({
  ...{ id: testId(), saleId: sale.id, shiftId: shop.till.id, reason: 'Too fatty', ...more },
  lines: [{ saleLineId: sale.lines[0].id, qty, restock: true }],
});
const giveBack = (...given) => shop.run('sale.return', returnOf(...given), shop.asCashier);
const refundsOf = ({ id }) =>
  Object.fromEntries(shop.books.get('returns', id).refunds.map(({ method, amountMinor }) => [method, amountMinor]));
const inCash = (amountMinor) => ({
  ...{ id: testId(), customerId: shop.customerId, shiftId: shop.till.id },
  ...{ amountMinor, method: 'cash' },
});
const drawerAndDebt = () => [shop.drawerMinor(), shop.owedMinor()];

describe('money goes back the way it came', () => {
  test.each([
    [{ cash: 6000, credit: 4000 }, {}],
    [{ cash: 4000, credit: 6000 }, {}],
    [{ credit: 10_000 }, { method: 'cash' }],
    [{ cash: 2000, card: 8000 }, {}],
  ])('100.00 paid as %o and all returned', (paid, choice) => {
    expect(refundsOf(giveBack(sell(2500, paid), 2500, choice))).toEqual(paid);
    expect(drawerAndDebt()).toEqual([0, 0]);
    expect(shop.alerts('cashierReturn')).toMatchObject([{ severity: 'low' }]);
  });

  test('a part comes off the debt first, then goes back in cash, and then by card', () => {
    const sale = sell(2500, { cash: 3000, card: 5000, credit: 2000 });
    expect([250, 500, 1000].map((grams) => refundsOf(giveBack(sale, grams)))).toEqual([
      { credit: 1000 },
      { cash: 1000, credit: 1000 },
      { cash: 2000, card: 2000 },
    ]);
  });

  test('80.00 on credit, repaid and then voided, is an advance that can be paid back at once', () => {
    const sale = sell(2000, { credit: 8000 });
    shop.run('customer.repay', inCash(8000), shop.asCashier);
    shop.run('sale.void', { id: sale.id, reason: 'Wrong cut' }, shop.asCashier);
    expect(drawerAndDebt()).toEqual([8000, -8000]);
    expect(shop.refusalOf('customer.refund', inCash(8001), shop.asCashier)).toBe('EXCEEDS_ADVANCE');
    shop.run('customer.refund', inCash(8000), shop.asCashier);
    expect(drawerAndDebt()).toEqual([0, 0]);
    expect(shop.dayTotals().revenueMinor).toBe(0);
  });

  test('18.79 paid as 19.00 gives back 19.00, and a part of it is rounded to the step', () => {
    shop.run('settings.update', { cashStepMinor: 50 });
    shop.run('product.save', { id: shop.lamb.id, priceMinor: 1879 });
    shop.lamb.priceMinor = 1879;
    const [whole, inParts] = [1, 2].map(() => sell(1000, { cash: 1900 }, { roundingMinor: 21 }));
    expect(refundsOf(giveBack(whole))).toEqual({ cash: 1900 });
    expect([300, 700].map((grams) => refundsOf(giveBack(inParts, grams)))).toEqual([{ cash: 550 }, { cash: 1350 }]);
    expect([shop.drawerMinor(), shop.dayTotals().revenueMinor]).toEqual([0, 0]);
  });

  test('another method for what was really paid raises a high alert', () => {
    const sale = sell(2500, { card: 6000, credit: 4000 });
    expect(refundsOf(giveBack(sale, 2500, { method: 'cash' }))).toEqual({ cash: 6000, credit: 4000 });
    expect(shop.alerts('cashierReturn')).toMatchObject([{ severity: 'high' }]);
  });

  test('in any parts, what goes back is what was paid, method by method', () => {
    const share = fc.integer({ min: 1, max: 40 });
    const parts = fc.array(fc.integer({ min: 1, max: 99 }), { maxLength: 5 });
    const property = fc.property(fc.tuple(share, share, share), parts, (shares, percents) => {
      shop = new TestCounter();
      const [cash, card, credit] = shares.map((units) => units * 100);
      const grams = sumBy(shares, (units) => units * 25);
      const sale = sell(grams, { cash, card, credit });
      const weights = percents.map((percent) => Math.floor((grams * percent) / 500)).filter(Boolean);
      for (const qty of [...weights, grams - sumBy(weights, (weight) => weight)]) giveBack(sale, qty);
      expect(shop.sale(sale).refunds).toEqual(tendersOf({ cash, card, credit }));
      expect(drawerAndDebt()).toEqual([0, 0]);
    });
    fc.assert(property, { seed: 15, numRuns: 60 });
  });
});

describe('a split that the server would have made otherwise', () => {
  test.each([
    ['is sent', { refunds: tendersOf({ cash: 12_000 }) }],
    ['is only a method', { method: 'cash' }],
  ])('and that %s is booked offline as it was paid, with an alert', (_, split) => {
    shop.run('sale.return', returnOf(sell(3000, { credit: 12_000 }), 3000, split), shop.offline);
    expect(drawerAndDebt()).toEqual([-12_000, 12_000]);
    expect(shop.alerts('oddRefund')).toMatchObject([
      { severity: 'high', facts: { paidOutMinor: 12_000, dueMinor: 0 } },
    ]);
  });

  test('is refused online, and offline too if it is more than the goods were worth', () => {
    const sale = sell(3000, { credit: 12_000 });
    const paying = (cash) => returnOf(sale, 3000, { refunds: tendersOf({ cash }) });
    expect(shop.refusalOf('sale.return', paying(12_000), shop.asCashier)).toBe('REFUND_CHANGED');
    expect(shop.refusalOf('sale.return', paying(13_000), shop.offline)).toBe('AMOUNT_MISMATCH');
  });
});

describe('changing how a sale was paid', () => {
  const change = (sale, paid, more = {}) => ({
    ...{ id: testId(), saleId: sale.id, reason: 'Wrong button' },
    ...{ tenders: tendersOf(paid), ...more },
  });

  test('moves the money and keeps both versions, with no void', () => {
    const sale = sell(2000, { cash: 8000 });
    shop.run('sale.retender', change(sale, { credit: 8000 }), shop.asCashier);
    expect(drawerAndDebt()).toEqual([0, 8000]);
    shop.run('sale.retender', change(sale, { card: 8000 }), shop.asCashier);
    expect(drawerAndDebt()).toEqual([0, 0]);
    expect(shop.shift(shop.till).totals).toMatchObject({ cardSalesMinor: 8000, voidCount: 0, cashChangeCount: 1 });
    expect(shop.sale(sale).earlierPayments.map(({ tenders }) => tenders[0].method)).toEqual(['cash', 'credit']);
    expect(shop.dayTotals()).toMatchObject({ revenueMinor: 8000, saleCount: 1 });
  });

  test('away from cash counts toward the void limit, and toward cash does not', () => {
    const changeOne = (from, to) =>
      shop.run('sale.retender', change(sell(1000, { [from]: 4000 }), { [to]: 4000 }), shop.asCashier);
    for (let count = 0; count < 3; count++) changeOne('cash', 'card');
    changeOne('card', 'cash');
    expect(shop.alerts('manyVoids')).toEqual([]);
    changeOne('cash', 'card');
    expect(shop.alerts('manyVoids')).toHaveLength(1);
  });

  test('needs the same total, a customer for credit, and an open shift', () => {
    const sale = sell(2000, { cash: 8000 }, { customerId: null });
    const refusal = (paid) => shop.refusalOf('sale.retender', change(sale, paid), shop.asCashier);
    expect([refusal({ card: 7000 }), refusal({ credit: 8000 })]).toEqual(['AMOUNT_MISMATCH', 'CUSTOMER_REQUIRED']);
    shop.closeTill();
    expect(refusal({ card: 8000 })).toBe('SHIFT_CLOSED');
  });
});
