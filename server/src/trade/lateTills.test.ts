import { leftInDrawer, settledVariance } from '@butcher/domain';
import { salePayload, testId } from '@butcher/domain/testing';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test } from 'vitest';
import { bookDifferences } from '../testing/bookDifferences';
import { TestServer } from '../testing/testServer';
import { openTradingShop } from '../testing/tradingShop';

let server;
let shop;
beforeAll(async () => void (server = await TestServer.start()));
beforeEach(async () => void (shop = await openTradingShop(server)));
afterEach(async () => expect(await bookDifferences(server.context.database)).toEqual([]));
afterAll(() => server.stop());

/** The stamp of something that an offline phone does a minute from now. */
const nextMinute = () => ({ offline: true, at: new Date((server.time += 60_000)).toISOString() });
const kilogram = (shift = shop.shift, method) => salePayload(shift, [[shop.lamb, 1000]], method);
const byCashier = (type, payload, item) => shop.book(type, payload, shop.cashier, item);
const varianceMinor = async () => settledVariance(await shop.row('shifts', shop.shift.id));
const retry = (rejectedClientId, scope) =>
  shop.owner.run('rejection.resolve', { rejectedClientId, action: 'retry', scope });

test('a whole offline shift that arrives after the next one has opened raises no alert', async () => {
  await byCashier('shift.close', { id: shop.shift.id, countedCashMinor: 0 });
  const [opened, sold, closed] = [nextMinute(), nextMinute(), nextMinute(), nextMinute()];
  await byCashier('shift.open', { openingFloatMinor: 0 });

  const id = await byCashier('shift.open', { openingFloatMinor: 0 }, opened);
  const saleId = await byCashier('sale.record', kilogram({ id, branchId: shop.branchId }), sold);
  await byCashier('shift.close', { id, countedCashMinor: 4000 }, closed);
  expect([await shop.openAlerts('outsideShift'), (await shop.row('sales', saleId)).late]).toEqual([[], false]);
});

test("a cashier's later count clears what they sold after the owner's, once the owner retries it", async () => {
  await byCashier('sale.record', kilogram());
  await shop.book('shift.close', { id: shop.shift.id, countedCashMinor: 4000, toSafeMinor: 3000 });
  await byCashier('sale.record', kilogram(), nextMinute());
  const count = { ...nextMinute(), clientId: testId() };
  expect(
    await shop.attempt(
      'shift.close',
      { id: shop.shift.id, countedCashMinor: 5000, toSafeMinor: 4000 },
      shop.cashier,
      count,
    ),
  ).toBe('SHIFT_CLOSED');
  expect(await varianceMinor()).toBe(-4000);
  await retry(count.clientId);
  expect(leftInDrawer(await shop.row('shifts', shop.shift.id))).toBe(1000);
  expect(await varianceMinor()).toBe(0);
});

test('a mistyped sum for the safe is corrected, with the hand-over and what the owner confirms', async () => {
  await byCashier('sale.record', kilogram());
  const [previousShiftId, nextShiftId] = [shop.shift.id, testId()];
  await byCashier('shift.close', { id: previousShiftId, countedCashMinor: 4000, toSafeMinor: 300, nextShiftId });
  await shop.book('shift.open', { id: nextShiftId, openingFloatMinor: 1000, previousShiftId });
  expect(await shop.openAlerts('floatMismatch')).toHaveLength(1);

  expect(await shop.attempt('shift.correct', { shiftId: previousShiftId, toSafeMinor: 4001 })).toBe('AMOUNT_MISMATCH');
  await shop.book('shift.correct', { shiftId: previousShiftId, toSafeMinor: 3000 });
  expect([await shop.openAlerts('floatMismatch'), await varianceMinor()]).toEqual([[], 0]);
  expect((await shop.owner.pull()).changes.confirmations).toMatchObject([{ kind: 'safe', amountMinor: 3000 }]);
});

test("an offline change of payment is booked behind a return, and ends the credit limit's alert", async () => {
  await shop.book('customer.save', { id: shop.customerId, creditLimitMinor: 1000 });
  const sale = { ...kilogram(shop.shift, 'credit'), customerId: shop.customerId };
  await byCashier('sale.record', sale, nextMinute());
  const changed = nextMinute();
  const lines = [{ saleLineId: sale.lines[0].id, qty: 250, restock: true }];
  await byCashier('sale.return', { saleId: sale.id, shiftId: shop.shift.id, lines });
  expect(await shop.openAlerts('overCreditLimit')).toHaveLength(1);

  await byCashier('sale.retender', { saleId: sale.id, tenders: [{ method: 'cash', amountMinor: 4000 }] }, changed);
  const { balanceMinor } = await shop.row('customers', shop.customerId);
  expect([await shop.drawerMinor(), balanceMinor, await shop.openAlerts('overCreditLimit')]).toEqual([4000, -1000, []]);
});

test("retrying a removed cashier's shift takes in the void of a sale that was already booked", async () => {
  const id = await byCashier('sale.record', kilogram());
  const [voided, closed] = [nextMinute(), { ...nextMinute(), clientId: testId() }];
  const member = (await shop.owner.pull()).changes.members.find(({ role }) => role === 'cashier');
  await shop.owner.run('member.remove', { id: member.id });
  await shop.attempt('sale.void', { id }, shop.cashier, voided);
  await shop.attempt('shift.close', { id: shop.shift.id, countedCashMinor: 0 }, shop.cashier, closed);
  await retry(closed.clientId, 'shift');
  expect([(await shop.row('sales', id)).status, await varianceMinor()]).toEqual(['voided', 0]);
});
