import { beforeEach, describe, expect, test } from 'vitest';
import { dayTotalsId } from '../reports/dailyTotals';
import { salePayload, testId, TestShop } from '../testing';
import { cashierFigures } from './cashierFigures';
import { denominationValues } from './denominations';
import { expectedCash } from './expectedCash';
import { concernsShift, salesMatchingVariance } from './likelyCauses';
import { lastCount, settledVariance } from './shiftFigures';

let shop, lamb, shift, asCashier, offline;

beforeEach(() => {
  shop = new TestShop();
  lamb = shop.addProduct({ priceMinor: 1000 });
  shop.addStock(lamb, 1_000_000, 500_000);
  shift = shop.openShift(10_000);
  asCashier = { by: shop.cashier };
  offline = { by: shop.cashier, offline: true };
});

const sell = (kg, method?, options = asCashier) =>
  shop.run('sale.record', salePayload(shift, [[lamb, kg * 1000]], method), options);
const close = (countedCashMinor, more = {}, options = asCashier) =>
  shop.refusalOf('shift.close', { id: shift.id, countedCashMinor, ...more }, options);
const move = (direction, amountMinor) => ({ id: testId(), shiftId: shift.id, direction, amountMinor, reason: 'Safe' });
const varianceOn = (day) =>
  shop.books.get('dayTotals', dayTotalsId({ branchId: shop.branchId, day }))?.cashVarianceMinor;

describe('the drawer', () => {
  test('a float of 100 and sales of 30 and 50, all offline, expect 180', () => {
    sell(3, 'cash', offline);
    sell(5, 'cash', offline);
    expect(close(18_000, {}, offline)).toBeNull();
    expect(shop.shift(shift)).toMatchObject({ expectedCashMinor: 18_000, varianceMinor: 0, status: 'closed' });
  });

  test('a bill of 150 with 100 by card raises the drawer by 50', () => {
    const tenders = [
      { method: 'card', amountMinor: 10_000 },
      { method: 'cash', amountMinor: 5000 },
    ];
    shop.run('sale.record', { ...salePayload(shift, [[lamb, 15_000]]), tenders }, asCashier);
    expect(expectedCash(shop.shift(shift))).toBe(15_000);
    expect(shop.shift(shift).totals.cardSalesMinor).toBe(10_000);
  });

  test('a sale of 80 saved twice raises the drawer by 80, and its void comes off once', () => {
    const sale = sell(8);
    expect(shop.refusalOf('sale.record', sale, asCashier)).toBe('ALREADY_EXISTS');
    expect(expectedCash(shop.shift(shift))).toBe(18_000);
    shop.run('sale.void', { id: sale.id, reason: 'Wrong cut' }, asCashier);
    expect(expectedCash(shop.shift(shift))).toBe(10_000);
  });

  test.each([0, -1, 0.5])('a pay-out of %s is refused and changes nothing', (amountMinor) => {
    expect(shop.refusalOf('drawer.move', move('out', amountMinor), asCashier)).toBe('INVALID');
    expect(expectedCash(shop.shift(shift))).toBe(10_000);
  });
});

describe('closing', () => {
  test('expected 180 and counted 160 needs a note, and takes 20 off the day', () => {
    sell(8);
    expect(close(16_000, { closeNote: '  ' })).toBe('NOTE_REQUIRED');
    expect(shop.shift(shift).status).toBe('open');
    expect(close(16_000, { closeNote: 'Gave too much change' })).toBeNull();
    expect(varianceOn('2027-01-06')).toBe(-2000);
  });

  test('offline, a close without a note has already happened', () => {
    expect(close(0, {}, offline)).toBeNull();
    expect(shop.alerts('cashVariance')).toHaveLength(1);
  });

  test.each([undefined, null, '', -1])('a count of %j is refused', (counted) => {
    expect(close(counted)).toBe('INVALID');
  });

  test('notes and coins must add up to the count', () => {
    const denominations = [{ valueMinor: 5000, count: 2 }];
    expect(close(9999, { denominations })).toBe('AMOUNT_MISMATCH');
    expect(close(10_000, { denominations })).toBeNull();
  });

  test.each([
    [-1000, -1000],
    [0, null],
  ])('a blind count that first showed %i and ends balanced keeps %s', (firstVarianceMinor, kept) => {
    close(10_000, { firstVarianceMinor });
    expect(shop.shift(shift).firstVarianceMinor).toBe(kept);
  });

  test('a closed shift refuses every change', () => {
    const sale = sell(1);
    close(11_000);
    const closed = shop.shift(shift);
    expect(close(12_000, { closeNote: 'Again' })).toBe('SHIFT_CLOSED');
    expect(close(12_000, { closeNote: 'Again' }, { offline: true })).toBe('SHIFT_CLOSED');
    expect(shop.refusalOf('sale.void', { id: sale.id, reason: 'Late' }, asCashier)).toBe('SHIFT_CLOSED');
    expect(shop.refusalOf('drawer.move', move('in', 100), asCashier)).toBe('NO_OPEN_SHIFT');
    expect(shop.shift(shift)).toEqual(closed);
  });

  test("the owner closes a forgotten shift, and a colleague can't", () => {
    expect(close(10_000, {}, { by: { ...shop.cashier, userId: testId() } })).toBe('FORBIDDEN');
    expect(close(10_000, {}, { by: shop.owner })).toBeNull();
    expect(shop.shift(shift).closedBy).toBe(shop.owner.userId);
  });

  test('a sale that arrives after the count explains the surplus, beside the frozen figures', () => {
    close(13_000, { closeNote: 'Second phone is offline' });
    sell(3, 'cash', offline);
    expect(shop.shift(shift)).toMatchObject({ expectedCashMinor: 10_000, varianceMinor: 3000, lateCashMinor: 3000 });
    expect(settledVariance(shop.shift(shift))).toBe(0);
    expect(varianceOn('2027-01-06')).toBe(0);
  });

  test('a second shift is refused; from an offline phone it leaves the first to be counted once', () => {
    const second = { id: testId(), branchId: shop.branchId, openingFloatMinor: 0 };
    expect(shop.refusalOf('shift.open', second, asCashier)).toBe('SHIFT_ALREADY_OPEN');
    shop.now = '2027-01-06T09:00:00.000Z';
    shop.run('shift.open', second, offline);
    expect(shop.shift(shift)).toMatchObject({ status: 'closed', countedCashMinor: null });
    expect(shop.alerts('outsideShift')).toMatchObject([{ refId: shift.id, facts: { event: 'uncounted' } }]);

    sell(2, 'cash', offline);
    expect(close(12_000, {}, { by: shop.owner })).toBeNull();
    expect(shop.shift(shift)).toMatchObject({ varianceMinor: 0, lateCashMinor: 0 });
    expect(close(12_000, {}, { by: shop.owner })).toBe('SHIFT_CLOSED');
  });

  test.each([
    [0, '2027-01-07'],
    [4, '2027-01-06'],
  ])('closed at 01:30 with the day starting at %i, the variance falls on %s', (dayStartHour, closedDay) => {
    shop.run('settings.update', { dayStartHour });
    shop.now = '2027-01-06T22:30:00.000Z';
    close(9900);
    expect(shop.shift(shift)).toMatchObject({ day: closedDay, closedDay });
    expect(varianceOn(closedDay)).toBe(-100);
  });
});

describe('help with the count', () => {
  test.each([
    ['KWD', 20_000, 5],
    ['JOD', 50_000, 10],
    ['IQD', 50_000_000, 250_000],
    ['DJF', 10_000, 5],
    ['USD', 10_000, 1],
  ])('%s runs from %i to %i minor units', (currency, largest, smallest) => {
    const values = denominationValues(currency);
    expect([values[0], values.at(-1)]).toEqual([largest, smallest]);
  });

  test('added values take their place once, and are all that another currency has', () => {
    expect(denominationValues('SOS', [50_000, 200_000])).toEqual([200_000, 100_000, 50_000]);
    expect(denominationValues('JPY', [500, 1000])).toEqual([1000, 500]);
  });

  test('sales of exactly the variance are pointed out, on the side that they could explain', () => {
    const [card, cash, voided] = [sell(2, 'card'), sell(2), sell(2), sell(3, 'card')];
    shop.run('sale.void', { id: voided.id, reason: 'Changed mind' }, asCashier);
    const causes = (varianceMinor) =>
      salesMatchingVariance(shop.books.all('sales'), varianceMinor).map(({ sale, rungAs }) => [sale.id, rungAs]);
    expect(causes(-2000)).toEqual([
      [card.id, 'card'],
      [cash.id, 'cash'],
    ]);
    expect(causes(2000)).toEqual([
      [card.id, 'card'],
      [voided.id, 'voided'],
    ]);
    expect([...causes(0), ...causes(-2001)]).toEqual([]);
  });

  test("a rejected item is the shift's if it names the shift or one of its sales", () => {
    const sale = sell(1);
    const payloads = [move('in', 1), { id: sale.id }, { shiftId: testId() }, null, 'text'];
    const concerned = payloads.map((payload) => concernsShift(payload, shift.id, shop.books.all('sales')));
    expect(concerned).toEqual([true, true, false, false, false]);
  });
});

describe("a cashier's record", () => {
  function workDays(variances) {
    variances.forEach((varianceMinor, index) => {
      close(10_000 + varianceMinor);
      shop.now = `2027-01-${10 + index}T08:00:00.000Z`;
      shift = shop.openShift(10_000);
    });
    return cashierFigures(shop.books.all('shifts'))[0];
  }

  test('a small steady shortage shows though no shift raised an alert', () => {
    const figures = workDays([-300, -300, 0, -300, 100, -300, -300]);
    expect(shop.alerts('cashVariance')).toEqual([]);
    expect(figures).toMatchObject({ shiftCount: 8, countedCount: 7, shortCount: 5, steadilyShort: true });
    expect(figures.trend.map((point) => point.runningVarianceMinor)).toEqual([
      -300, -600, -600, -900, -800, -1100, -1400,
    ]);
  });

  test.each([[[-1, -1, -1, -1]], [[-9, 1, -9, 1, -9, -9, -9]]])('%j is not called steady', (variances) => {
    expect(workDays(variances).steadilyShort).toBe(false);
  });

  test('the next float is suggested from the last count', () => {
    expect(lastCount(shop.books.all('shifts'))).toBeNull();
    workDays([100, -200]);
    expect(lastCount(shop.books.all('shifts'))).toBe(9800);
  });

  test('voids and returns are rated per sale, and discounts against the list price', () => {
    const [voided, returned] = [sell(1), sell(5), sell(1, 'card')];
    shop.run('sale.record', salePayload(shift, [[lamb, 4000, 950]]), asCashier);
    shop.run('sale.void', { id: voided.id, reason: 'Twice' }, asCashier);
    const lines = [{ saleLineId: returned.lines[0].id, qty: 1000, restock: true }];
    const saleReturn = { id: testId(), saleId: returned.id, shiftId: shift.id, lines, method: 'cash', reason: 'Fat' };
    shop.run('sale.return', saleReturn, asCashier);
    expect(cashierFigures(shop.books.all('shifts'))).toMatchObject([
      { takingsMinor: 9800, voidPct: 25, returnPct: 25, discountPct: 2 },
    ]);
  });
});
