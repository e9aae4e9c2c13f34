import { describe, expect, test } from 'vitest';
import { testId } from '../testing/commandBuilders';
import { TestShop } from '../testing/testShop';

/** The cashier counts 500 and puts 300 in the safe. The manager takes over. */
function handOver(openingFloatMinor, order) {
  const shop = new TestShop();
  const [earlier, later] = [shop.openShift(50_000), { id: testId(), branchId: shop.branchId }];
  const close = { id: earlier.id, countedCashMinor: 50_000, toSafeMinor: 30_000, nextShiftId: later.id };
  const steps = {
    close: () => shop.run('shift.close', close, { by: shop.cashier }),
    open: () =>
      shop.run('shift.open', { ...later, openingFloatMinor, previousShiftId: earlier.id }, { by: shop.manager }),
  };
  for (const step of order) steps[step]();
  return { shop, later };
}

describe.each([
  ['close', 'open'],
  ['open', 'close'],
])('when the %s arrives before the %s', (...order) => {
  test('a float of what was left raises nothing', () => {
    expect(handOver(20_000, order).shop.books.all('alerts')).toEqual([]);
  });

  test('another float tells the owner, naming both people, until it is corrected', () => {
    const { shop, later } = handOver(15_000, order);
    const facts = {
      fromUserId: shop.cashier.userId,
      userId: shop.manager.userId,
      leftMinor: 20_000,
      floatMinor: 15_000,
    };
    expect(shop.alerts('floatMismatch')).toMatchObject([{ status: 'open', severity: 'high', facts }]);
    shop.run('shift.correct', { id: testId(), shiftId: later.id, openingFloatMinor: 20_000, reason: 'Miscounted' });
    expect(shop.alerts('floatMismatch')).toMatchObject([{ status: 'dismissed' }]);
  });
});

test('no more can go to the safe than was counted', () => {
  const shop = new TestShop();
  const close = { id: shop.openShift(100).id, countedCashMinor: 100, toSafeMinor: 101 };
  expect(shop.refusalOf('shift.close', close)).toBe('AMOUNT_MISMATCH');
});
