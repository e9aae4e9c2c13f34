import { beforeEach, describe, expect, test } from 'vitest';
import { salePayload, testId, TestShop } from '../testing';

let shop, lamb, shift, asCashier, offline;

beforeEach(() => {
  shop = new TestShop();
  lamb = shop.addProduct({ priceMinor: 4000 });
  shop.addStock(lamb, 100_000, 390_000);
  shift = shop.openShift(10_000);
  asCashier = { by: shop.cashier };
  offline = { by: shop.cashier, offline: true };
});

const severities = (rule) => shop.alerts(rule).map((alert) => alert.severity);
const sell = (grams, price?, options = asCashier) =>
  shop.run('sale.record', salePayload(shift, [[lamb, grams, price]]), options);
const close = (countedCashMinor) =>
  shop.run('shift.close', { id: shift.id, countedCashMinor, closeNote: 'Counted twice' }, asCashier);
const voidSales = (count) => {
  for (let done = 0; done < count; done++) shop.run('sale.void', { id: sell(100).id, reason: 'Wrong' }, asCashier);
};

function slaughter(carcassWeightG, cutsG) {
  const { id: supplierId } = shop.run('supplier.save', { id: testId(), name: 'Farm' });
  const animal = { animalType: 'sheep', headCount: 1, liveWeightG: 100_000, carcassWeightG, costMinor: 1000 };
  const cuts = [{ productId: lamb.id, weightG: cutsG }];
  shop.run('batch.record', { id: testId(), branchId: shop.branchId, supplierId, ...animal, cuts });
}

describe('just under, at and just over the threshold', () => {
  test.each([
    [-499, []],
    [-500, []],
    [-501, ['high']],
    [499, []],
    [500, []],
    [501, ['low']],
  ])('a variance of %i against a limit of 500', (varianceMinor, raised) => {
    const unexplained = { id: shift.id, countedCashMinor: 10_000 + varianceMinor };
    const refusal = shop.refusalOf('shift.close', unexplained, asCashier);
    expect(refusal).toBe(raised.length > 0 ? 'NOTE_REQUIRED' : null);
    if (refusal) close(unexplained.countedCashMinor);
    expect(severities('cashVariance')).toEqual(raised);
  });

  test.each([
    [2, []],
    [3, []],
    [4, ['high']],
  ])('%i voids against a limit of 3, before the close', (count, raised) => {
    voidSales(count);
    expect(severities('manyVoids')).toEqual(raised);
  });

  test.each([
    [3901, []],
    [3900, []],
    [3899, ['low']],
  ])('a price of %i against a cost of 3900', (price, raised) => {
    sell(1000, price);
    expect(severities('belowCost')).toEqual(raised);
  });

  test.each([
    [99_999, []],
    [100_000, []],
    [100_001, ['high']],
  ])('%i g sold offline from 100 kg', (grams, raised) => {
    sell(grams, undefined, offline);
    expect(severities('negativeStock')).toEqual(raised);
  });

  test.each([
    [4999, []],
    [5000, []],
    [5001, ['low']],
  ])('%i g wasted of 100 kg, against 5%%', (qty, raised) => {
    shop.run('stock.waste', { id: testId(), branchId: shop.branchId, productId: lamb.id, qty, reason: 'Spoiled' });
    expect(severities('highWaste')).toEqual(raised);
  });

  test.each([
    [55_001, []],
    [55_000, []],
    [54_999, ['low']],
    [45_001, ['low']],
    [45_000, ['high']],
  ])('a carcass of %i g from 100 kg, against 55%%', (carcassWeightG, raised) => {
    slaughter(carcassWeightG, 1000);
    expect(severities('lowYield')).toEqual(raised);
  });

  test.each([
    [42_001, []],
    [42_000, []],
    [41_999, ['low']],
  ])('%i g of cuts from a 60 kg carcass, against 70%%', (cutsG, raised) => {
    shop.run('settings.update', { minCutYieldPct: 70 });
    slaughter(60_000, cutsG);
    expect(severities('lowCutYield')).toEqual(raised);
  });

  test.each([
    [3961, []],
    [3960, []],
    [3959, ['low']],
  ])('an offline price of %i after the discount limit fell to 1%%', (price, raised) => {
    shop.run('settings.update', { maxDiscountPct: 1 });
    shop.now = '2027-01-06T08:01:00.000Z';
    sell(1000, price, offline);
    expect(severities('staleTerms')).toEqual(raised);
  });
});

describe('rules without a figure', () => {
  test('an offline sale is flagged only once its shift has closed', () => {
    sell(1000, undefined, offline);
    close(14_000);
    const late = sell(1000, undefined, offline);
    expect(shop.alerts('outsideShift')).toMatchObject([{ refId: late.id, severity: 'high' }]);
  });

  test.each([
    ['cashier', true, 'cash', ['low']],
    ['cashier', false, 'cash', ['high']],
    ['cashier', true, 'card', ['high']],
    ['owner', false, 'card', []],
  ])('a cash sale returned by the %s, restocked %s, refunded by %s', (who, restock, method, raised) => {
    const sale = sell(1000);
    const shiftId = who === 'owner' ? shop.openShift(0, shop.owner).id : shift.id;
    const lines = [{ saleLineId: sale.lines[0].id, qty: 500, restock }];
    shop.run(
      'sale.return',
      { id: testId(), saleId: sale.id, shiftId, lines, method, reason: 'Fat' },
      { by: shop[who] },
    );
    expect(severities('cashierReturn')).toEqual(raised);
  });

  test.each([
    ['cashier', 'out', ['low']],
    ['cashier', 'in', []],
    ['owner', 'out', []],
  ])('the %s pays %s', (who, direction, raised) => {
    const move = { id: testId(), shiftId: shift.id, direction, amountMinor: 1, reason: 'Safe' };
    shop.run('drawer.move', move, { by: shop[who] });
    expect(severities('cashierPayOut')).toEqual(raised);
  });
});

describe('dealing with an alert', () => {
  test('the close checks the voids against the limit as it is then', () => {
    voidSales(2);
    shop.run('settings.update', { maxVoidsPerShift: 1 });
    close(10_000);
    expect(shop.alerts('manyVoids')).toMatchObject([{ facts: { voidCount: 2, limit: 1 } }]);
  });

  test('a reviewed alert opens again for another void, but not for the close', () => {
    voidSales(4);
    const review = () => shop.run('alert.resolve', { id: shop.alerts('manyVoids')[0].id, status: 'reviewed' });
    review();
    voidSales(1);
    expect(shop.alerts('manyVoids')).toMatchObject([{ status: 'open', facts: { voidCount: 5 } }]);
    review();
    close(10_000);
    expect(shop.alerts('manyVoids')).toMatchObject([{ status: 'reviewed' }]);
  });

  test('only the owner dismisses one, and with a note', () => {
    close(0);
    const dismissal = { id: shop.alerts('cashVariance')[0].id, status: 'dismissed', note: 'I took it to the bank' };
    expect(shop.refusalOf('alert.resolve', dismissal, asCashier)).toBe('FORBIDDEN');
    expect(shop.refusalOf('alert.resolve', { ...dismissal, note: ' ' })).toBe('NOTE_REQUIRED');
    shop.run('alert.resolve', dismissal);
    expect(shop.alerts('cashVariance')).toMatchObject([dismissal]);
  });
});
