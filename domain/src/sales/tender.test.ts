import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { expectedCash } from '../shifts/expectedCash';
import { salePayload, testId, TestShop } from '../testing';
import { likelyHanded, settle, type Offer } from './tender';

/** Sells one piece at the total, paid as the till would settle it, and says what became of it. */
function pay(totalMinor: number, offer: Offer, { currency = 'SAR', cashStepMinor = 1 } = {}) {
  const settlement = settle(totalMinor, offer, cashStepMinor);
  if (!settlement.ok) return settlement;
  const shop = new TestShop(currency);
  shop.run('settings.update', { cashStepMinor });
  const product = shop.addProduct({ unit: 'piece', priceMinor: totalMinor });
  shop.addStock(product, 1, 0);
  const customerId = shop.run('customer.save', { id: testId(), name: 'Salem' }).id;
  const shift = shop.openShift();
  const { tenders, roundingMinor } = settlement;
  const sale = { ...salePayload(shift, [[product, 1]]), tenders, roundingMinor, customerId };
  shop.run('sale.record', sale, { by: shop.cashier });
  const owedMinor = shop.books.get('customers', customerId)!.balanceMinor;
  return { ...settlement, drawerMinor: expectedCash(shop.shift(shift)!), owedMinor };
}

describe.each([
  ['SAR', 100],
  ['KWD', 1000],
])('in %s', (currency, unit) => {
  test('a sale of 75 paid with 100 gives 25 in change, and the drawer rises by 75', () => {
    expect(pay(75 * unit, { handedMinor: 100 * unit }, { currency })).toMatchObject({
      changeMinor: 25 * unit,
      drawerMinor: 75 * unit,
    });
  });

  test('a bill of 150 with 100 by card and 100 handed over raises the drawer by 50', () => {
    expect(pay(150 * unit, { cardMinor: 100 * unit, handedMinor: 100 * unit }, { currency })).toMatchObject({
      tenders: [{ method: 'cash' }, { method: 'card', amountMinor: 100 * unit }],
      changeMinor: 50 * unit,
      drawerMinor: 50 * unit,
    });
  });
});

test.each([
  ['cash is rounded down', 4952, {}, { roundingMinor: -2, drawerMinor: 4950 }],
  ['cash is rounded up', 4963, {}, { roundingMinor: 12, drawerMinor: 4975 }],
  ['only the cash part is rounded', 4952, { cardMinor: 1010 }, { roundingMinor: 8, drawerMinor: 3950 }],
  ['a card pays exactly', 4952, { cardMinor: 4952 }, { roundingMinor: 0, tenders: [{ method: 'card' }] }],
  ['credit is exact', 4952, { restOnCredit: true }, { roundingMinor: 0, owedMinor: 4952 }],
  ['credit is exact even under one step', 7, { restOnCredit: true }, { roundingMinor: 0, owedMinor: 7 }],
  ['part cash leaves the rest on credit', 4952, { handedMinor: 2000, restOnCredit: true }, { owedMinor: 2952 }],
  ['exact coins are not refused', 4963, { handedMinor: 4963 }, { roundingMinor: 0, drawerMinor: 4963 }],
  ['a few coins can round to nothing', 7, {}, { roundingMinor: -7, drawerMinor: 0 }],
  ['a free sale still has a tender', 0, {}, { tenders: [{ method: 'cash', amountMinor: 0 }] }],
  ['too little cash is short', 4952, { handedMinor: 4000 }, { fault: 'short', byMinor: 950 }],
  ['a card gives no change', 4952, { cardMinor: 5000 }, { fault: 'cardOverTotal', byMinor: 48 }],
])('with a cash step of 0.25, %s', (_, totalMinor, offer, outcome) => {
  expect(pay(totalMinor, offer, { cashStepMinor: 25 })).toMatchObject(outcome);
});

test('whatever the till settles the server accepts, and the drawer keeps what was handed over less the change', () => {
  const money = fc.integer({ min: 0, max: 300 });
  const offers = fc.record({
    cardMinor: fc.option(money, { freq: 2 }),
    handedMinor: money,
    restOnCredit: fc.boolean(),
  });
  fc.assert(
    fc.property(money, offers, fc.constantFrom(1, 5, 25, 100), (totalMinor, offer, cashStepMinor) => {
      const paid = pay(totalMinor, offer, { cashStepMinor });
      return !paid.ok || (paid.changeMinor >= 0 && paid.drawerMinor === offer.handedMinor - paid.changeMinor);
    }),
    { seed: 4, numRuns: 500 },
  );
});

test.each([
  [7500, [8000, 10_000, 20_000, 50_000]],
  [1240, [1500, 2000, 5000, 10_000]],
  [10_000, [15_000, 20_000, 50_000]],
])('for %i due, the likely sums handed over are %j', (dueMinor, sums) => {
  expect(likelyHanded(dueMinor).slice(0, sums.length)).toEqual(sums);
});
