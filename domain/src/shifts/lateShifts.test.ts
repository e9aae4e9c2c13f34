import { beforeEach, expect, test } from 'vitest';
import { testId } from '../testing';
import { TestCounter } from '../testing/testCounter';
import { cashierFigures } from './cashierFigures';
import { settledTotals, settledVariance, shiftTakings } from './shiftFigures';

let shop;
beforeEach(() => void (shop = new TestCounter()));

const till = () => shop.shift(shop.till);
const close = (countedCashMinor) =>
  shop.run('shift.close', { id: shop.till.id, countedCashMinor, closeNote: 'Counted twice' }, shop.asCashier);
const correct = (figures) =>
  shop.run('shift.correct', { id: testId(), shiftId: shop.till.id, reason: 'Mistyped', ...figures });
const lateSale = (method) => shop.run('sale.record', shop.lambSale(2000, undefined, method), shop.offline);
const varianceAlerts = () => shop.alerts('cashVariance').map(({ status }) => status);

test('late sales of every kind stand beside the counted figures, and are in the takings', () => {
  shop.sell(1000);
  close(12_000);
  for (const method of ['cash', 'card', 'credit']) lateSale(method);
  expect(till().totals).toMatchObject({ cashSalesMinor: 4000, cardSalesMinor: 0, saleCount: 1 });
  expect(till().lateTotals).toMatchObject({ cashSalesMinor: 8000, cardSalesMinor: 8000, creditSalesMinor: 8000 });
  expect([till().varianceMinor, settledVariance(till()), shiftTakings(settledTotals(till()))]).toEqual([
    8000, 0, 28_000,
  ]);
  expect(cashierFigures([till()])).toMatchObject([{ takingsMinor: 28_000, varianceMinor: 0 }]);
});

test('a shortage that a late record explains closes its alert, and opens it again if that is reversed', () => {
  shop.sell(10_000);
  close(15_000);
  expect(varianceAlerts()).toEqual(['open']);
  const expense = {
    id: testId(),
    branchId: shop.branchId,
    shiftId: shop.till.id,
    category: 'Gas',
    amountMinor: 25_000,
  };
  shop.run('expense.record', expense, shop.offline);
  expect([settledVariance(till()), varianceAlerts()]).toEqual([0, ['dismissed']]);
  shop.run('entry.reverse', { id: testId(), refId: expense.id, reason: 'Never paid' });
  expect([settledVariance(till()), varianceAlerts()]).toEqual([-25_000, ['open']]);
});

test('a float of 1,000 typed for 100 is put right beside the locked count', () => {
  correct({ openingFloatMinor: 100_000 });
  shop.sell(1000);
  close(14_000);
  expect(shop.dayTotals().cashVarianceMinor).toBe(-90_000);
  correct({ openingFloatMinor: 10_000 });
  expect(till()).toMatchObject({ openingFloatMinor: 100_000, countedCashMinor: 14_000, varianceMinor: -90_000 });
  expect([settledVariance(till()), shop.dayTotals().cashVarianceMinor, varianceAlerts()]).toEqual([
    0,
    0,
    ['dismissed'],
  ]);
});

test('repayments by card and transfer are on the shift, and not in its drawer', () => {
  for (const [method, amountMinor] of Object.entries({ card: 3000, transfer: 2000 })) {
    const repayment = { id: testId(), customerId: shop.customerId, shiftId: shop.till.id, method, amountMinor };
    shop.run('customer.repay', repayment, shop.asCashier);
  }
  expect(till().totals).toMatchObject({ cardRepaymentsMinor: 3000, transferRepaymentsMinor: 2000 });
  expect(shop.drawerMinor()).toBe(0);
});

test.each([
  ['settings.update', { dayStartHour: 12 }, '2027-01-07T09:00:00.000Z'],
  ['business.update', { timeZone: 'Pacific/Honolulu', reason: 'Wrong zone' }, '2027-01-07T10:00:00.000Z'],
])("%s %o leaves today's takings today, until the next day starts by the new clock", (type, change, nextDayAt) => {
  shop.sell(1000);
  shop.run(type, change);
  const dayOfSaleAt = (time) => {
    shop.now = new Date(time).toISOString();
    return shop.sale(shop.sell(1000)).day;
  };
  const times = [Date.parse(shop.now) + 1, Date.parse(nextDayAt) - 1, Date.parse(nextDayAt)];
  expect(times.map(dayOfSaleAt)).toEqual(['2027-01-06', '2027-01-06', '2027-01-07']);
});
