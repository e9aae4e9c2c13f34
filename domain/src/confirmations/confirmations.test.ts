import { expect, test } from 'vitest';
import { readLine, startLine } from '../sales/basketLine';
import { NO_BASKETS, tallyOfRemoval } from '../shifts/baskets';
import { testId } from '../testing/commandBuilders';
import { TestCounter } from '../testing/testCounter';
import { supplierNamedIn } from './confirmationRules';
import { confirmationId } from './listForOwner';

test("a sale's transfer is listed, follows a change of payment, and is withdrawn with the sale", () => {
  const shop = new TestCounter();
  const sale = shop.sell(1000, undefined, 'transfer');
  const listed = () => shop.books.all('confirmations').map(({ status, amountMinor }) => [status, amountMinor]);
  shop.run('confirmation.answer', { ids: [confirmationId(sale.id, 'sale')], status: 'confirmed' });
  expect(listed()).toEqual([['confirmed', 4000]]);

  const tenders = [
    { method: 'cash', amountMinor: 1000 },
    { method: 'transfer', amountMinor: 3000 },
  ];
  shop.run('sale.retender', { id: testId(), saleId: sale.id, tenders, reason: 'Split' }, shop.asCashier);
  expect(listed()).toEqual([['open', 3000]]);
  shop.run('sale.void', { id: sale.id, reason: 'Wrong' }, shop.asCashier);
  expect(listed()).toEqual([['withdrawn', 3000]]);
  expect(shop.refusalOf('confirmation.answer', { ids: [confirmationId(sale.id, 'sale')], status: 'open' })).toBe(
    'ALREADY_VOIDED',
  );
});

test("cash put in the safe at the close is listed, and the owner's own pay-out is not", () => {
  const shop = new TestCounter();
  shop.sell(5000);
  shop.run('drawer.move', {
    id: testId(),
    shiftId: shop.till.id,
    direction: 'out',
    destination: 'bank',
    amountMinor: 5000,
    reason: 'Bank',
  });
  shop.run('shift.close', { id: shop.till.id, countedCashMinor: 15_000, toSafeMinor: 12_000 }, shop.asCashier);
  expect(shop.books.all('confirmations')).toMatchObject([
    { kind: 'safe', amountMinor: 12_000, createdBy: shop.cashier.userId },
  ]);
});

test.each([
  ['hill', 'Hill Farm'],
  ['Paid HILL FARM for two sheep', 'Hill Farm'],
  ['مزرعه الامل', 'مزرعة الأمل'],
  ['farm', undefined],
  ['the ice man', undefined],
])('"%s" is taken to mean %s', (reason, name) => {
  const suppliers = ['Hill Farm', 'Valley Farm', 'مزرعة الأمل'].map((each) => ({ name: each, archived: false }));
  expect(supplierNamedIn(reason, suppliers)?.name).toBe(name);
});

test('only what had come to a price counts as taken off the till', () => {
  const lamb = { id: testId(), name: 'Lamb', unit: 'kg', priceMinor: 4000 };
  const line = (typed, product = lamb) => readLine({ ...startLine(testId(), product), typed }, 2);
  expect(tallyOfRemoval([line(''), line('250'), line('1', { ...lamb, unit: 'piece' })], false)).toBeNull();
  expect(tallyOfRemoval([line('1.5')], false)).toEqual({ ...NO_BASKETS, removedCount: 1, removedMinor: 6000 });
  expect(tallyOfRemoval([line('1'), line('2'), line('')], true)).toEqual({
    ...NO_BASKETS,
    emptiedCount: 1,
    emptiedMinor: 12_000,
  });
});
