import { approve, DAY_MS } from '@butcher/domain';
import { salePayload } from '@butcher/domain/testing';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { bookDifferences } from '../testing/bookDifferences';
import { TestServer } from '../testing/testServer';
import { openTradingShop } from '../testing/tradingShop';

let server;
let shop;
beforeAll(async () => void (server = await TestServer.start()));
beforeEach(async () => void (shop = await openTradingShop(server)));
afterEach(async () => expect(await bookDifferences(server.context.database)).toEqual([]));
afterAll(() => server.stop());

const OFFLINE = { offline: true };
const customer = () => shop.row('customers', shop.customerId);
const saleTo = (goods, method = 'credit') => ({
  ...salePayload(shop.shift, goods, method),
  customerId: shop.customerId,
});
const trySale = (sale, item) => shop.attempt('sale.record', sale, shop.cashier, item);
const setTerms = (terms) => shop.book('customer.save', { id: shop.customerId, ...terms });

test("a customer's own price is their list price, and the discount limit applies below it", async () => {
  const theirs = { ...shop.lamb, priceMinor: 3000 };
  await setTerms({ prices: [{ productId: shop.lamb.id, priceMinor: 3000 }] });
  expect(await trySale(saleTo([[theirs, 1000, 2850]]))).toBe('applied');
  expect(await trySale(saleTo([[theirs, 1000, 2849]]))).toBe('DISCOUNT_TOO_HIGH');
  expect(await trySale(salePayload(shop.shift, [[theirs, 1000]]))).toBe('PRICE_CHANGED');
  expect(await trySale(saleTo([[shop.lamb, 1000]]))).toBe('PRICE_CHANGED');
  expect(await trySale(saleTo([[shop.lamb, 1000]]), OFFLINE)).toBe('applied');
  expect(
    await shop.attempt(
      'customer.save',
      { name: 'Friend', prices: [{ productId: shop.lamb.id, priceMinor: 1 }] },
      shop.cashier,
    ),
  ).toBe('FORBIDDEN');
});

test('past the credit limit a sale is refused, unless it is approved or was made offline', async () => {
  await setTerms({ creditLimitMinor: 8000 });
  expect(await trySale(saleTo([[shop.lamb, 2000]]))).toBe('applied');
  const sale = saleTo([[shop.lamb, 1000]]);
  expect(await trySale(sale)).toBe('CREDIT_LIMIT');
  const key = (await shop.owner.post('/approval-keys')).body;
  const approvedFor = (creditMinor) => approve(key, { ...sale, sellerId: shop.cashier.session.userId }, creditMinor);
  expect(await trySale({ ...sale, approval: approvedFor(0) })).toBe('CREDIT_LIMIT');
  expect(await trySale({ ...sale, approval: { ...approvedFor(0), creditMinor: 4000 } })).toBe('APPROVAL_INVALID');
  expect(await trySale({ ...sale, approval: approvedFor(4000) })).toBe('applied');
  expect(await shop.openAlerts('overCreditLimit')).toEqual([]);

  const saleId = await shop.book('sale.record', saleTo([[shop.lamb, 1000]], 'cash'), shop.cashier);
  expect(await shop.attempt('sale.retender', { saleId, tenders: sale.tenders }, shop.cashier)).toBe('CREDIT_LIMIT');
  expect(await trySale(saleTo([[shop.lamb, 1000]]), OFFLINE)).toBe('applied');
  expect(await shop.openAlerts('overCreditLimit')).toMatchObject([{ facts: { owedMinor: 16_000, limitMinor: 8000 } }]);
});

test('payments go to the oldest sale first, and each statement ends at the balance of its day', async () => {
  const days = [];
  for (let day = 0; day < 3; day++, server.time += DAY_MS)
    days.push((await shop.row('sales', await shop.book('sale.record', saleTo([[shop.lamb, 1000]]), shop.cashier))).day);
  expect((await customer()).owingSince).toBe(days[0]);
  const refId = await shop.book('customer.repay', { customerId: shop.customerId, amountMinor: 5000, method: 'card' });
  expect((await customer()).owingSince).toBe(days[1]);

  const statement = async (from, to) =>
    (await shop.owner.get(`/customers/${shop.customerId}/statement?from=${from}&to=${to}`)).body;
  const goods = [{ productId: shop.lamb.id, qty: 1000 }];
  expect(await statement(days[1], days[1])).toMatchObject({
    openingMinor: 4000,
    closingMinor: 8000,
    lines: [{ saleNumber: 2, goods }],
  });
  expect((await statement(days[1], '2027-12-31')).lines.map((line) => line.balanceMinor)).toEqual([8000, 12_000, 7000]);

  await shop.book('entry.reverse', { refId });
  expect(await customer()).toMatchObject({ balanceMinor: 12_000, owingSince: days[0] });
});

describe('an order with a deposit of 1,000, from a customer who owes 300', () => {
  let orderId;
  let depositId;
  const inDrawer = () => ({ orderId, shiftId: shop.shift.id });
  const order = () => shop.row('orders', orderId);
  function collecting(grams) {
    const sale = saleTo([[shop.lamb, grams]]);
    const depositMinor = Math.min(grams * 4, 100_000);
    const tenders = [
      { method: 'deposit', amountMinor: depositMinor },
      { method: 'cash', amountMinor: grams * 4 - depositMinor },
    ];
    return { ...sale, orderId, tenders };
  }
  beforeEach(async () => {
    await setTerms({ openingBalanceMinor: 30_000 });
    const lines = [{ productId: shop.lamb.id, qty: 30_000 }];
    orderId = await shop.book('order.save', { customerId: shop.customerId, dueDay: '2027-05-16', lines }, shop.cashier);
    depositId = await shop.book('order.deposit', { ...inDrawer(), amountMinor: 100_000, method: 'cash' }, shop.cashier);
  });

  test('is in the drawer, and neither revenue nor a repayment', async () => {
    expect([await shop.drawerMinor(), (await shop.report()).revenueMinor, (await customer()).balanceMinor]).toEqual([
      100_000, 0, 30_000,
    ]);
  });

  test('comes off the sale, and voiding that reopens the order', async () => {
    const id = await shop.book('sale.record', collecting(30_000), shop.cashier);
    expect([await shop.drawerMinor(), (await shop.report()).revenueMinor]).toEqual([120_000, 120_000]);
    expect(await order()).toMatchObject({ status: 'collected', heldMinor: 0 });
    expect(await trySale(collecting(1000))).toBe('ORDER_CLOSED');
    await shop.book('sale.void', { id }, shop.cashier);
    expect(await order()).toMatchObject({ status: 'open', heldMinor: 100_000 });
    expect(await shop.drawerMinor()).toBe(100_000);
  });

  test('leaves a rest that is refunded or goes into the account', async () => {
    await shop.book('sale.record', collecting(20_000), shop.cashier);
    expect(
      await shop.attempt('order.release', { ...inDrawer(), amountMinor: 20_001, method: 'cash' }, shop.cashier),
    ).toBe('EXCEEDS_DEPOSIT');
    await shop.book('order.release', { ...inDrawer(), amountMinor: 15_000, method: 'cash' }, shop.cashier);
    await shop.book('order.release', { orderId, amountMinor: 5000 }, shop.cashier);
    expect([await shop.drawerMinor(), (await customer()).balanceMinor, (await order()).heldMinor]).toEqual([
      85_000, 25_000, 0,
    ]);
    expect(await shop.openAlerts('cashierPayOut')).toMatchObject([{ facts: { amountMinor: 15_000, method: 'cash' } }]);
  });

  test('is used once when two offline phones collect it, and the owner is told', async () => {
    for (let phones = 0; phones < 2; phones++)
      await shop.book('sale.record', collecting(30_000), shop.cashier, OFFLINE);
    expect([await shop.drawerMinor(), (await customer()).balanceMinor, (await order()).heldMinor]).toEqual([
      140_000, 130_000, 0,
    ]);
    expect(await shop.openAlerts('depositUsedTwice')).toMatchObject([{ facts: { amountMinor: 100_000 } }]);
  });

  test('stays collected when the first of two such sales is voided', async () => {
    const id = await shop.book('sale.record', collecting(30_000), shop.cashier, OFFLINE);
    const second = await shop.book('sale.record', collecting(30_000), shop.cashier, OFFLINE);
    await shop.book('sale.void', { id }, shop.cashier);
    expect(await order()).toMatchObject({ status: 'collected', saleId: second, heldMinor: 100_000 });
    await shop.book('sale.void', { id: second }, shop.cashier);
    expect([(await order()).status, (await customer()).balanceMinor]).toEqual(['open', 30_000]);
  });

  test('can be corrected after the collection, and what was never paid is then owed', async () => {
    await shop.book('sale.record', collecting(30_000), shop.cashier);
    const correction = (replacesId, amountMinor, method) => ({
      ...inDrawer(),
      replacesId,
      amountMinor,
      method,
      voidReason: 'Mistyped',
    });
    const figures = async () => [await shop.drawerMinor(), (await customer()).balanceMinor, (await order()).heldMinor];
    expect(await shop.attempt('order.deposit', correction(depositId, 100_000, 'card'), shop.cashier)).toBe('FORBIDDEN');

    const byCard = await shop.book('order.deposit', correction(depositId, 100_000, 'card'));
    expect(await figures()).toEqual([20_000, 30_000, 0]);
    const less = await shop.book('order.deposit', correction(byCard, 60_000, 'cash'));
    expect(await figures()).toEqual([80_000, 70_000, 0]);
    await shop.book('order.deposit', correction(less, 110_000, 'cash'));
    expect(await figures()).toEqual([130_000, 30_000, 10_000]);
    expect(await shop.attempt('order.deposit', correction(less, 1, 'cash'))).toBe('ALREADY_VOIDED');
  });

  test('keeps its customer even with the deposit given back, since an offline till may be serving them', async () => {
    await shop.book('order.release', { orderId, amountMinor: 100_000 });
    const customerId = await shop.book('customer.save', { name: 'Another' });
    expect(await shop.attempt('order.save', { ...(await order()), customerId })).toBe('INVALID');
  });

  test('is not taken anew for another customer once it has been collected', async () => {
    const customerId = await shop.book('customer.save', { name: 'Another' });
    const { dueDay, lines } = await order();
    await shop.book('sale.record', collecting(30_000), shop.cashier);
    const anew = { customerId, dueDay, lines, replacesId: orderId, cancelReason: 'Wrong customer' };
    expect(await shop.attempt('order.save', anew)).toBe('ORDER_CLOSED');
  });

  test('becomes an advance when the goods come back', async () => {
    const sale = collecting(30_000);
    await shop.book('sale.record', sale, shop.cashier);
    const lines = [{ saleLineId: sale.lines[0].id, qty: 30_000, restock: true }];
    await shop.book('sale.return', { saleId: sale.id, shiftId: shop.shift.id, lines }, shop.cashier);
    expect([await shop.drawerMinor(), (await customer()).balanceMinor]).toEqual([100_000, -70_000]);
  });
});

test('a newer sale that came back leaves the debt as old as it was', async () => {
  const owingSince = async () => (await customer()).owingSince;
  await trySale(saleTo([[shop.lamb, 2500]]));
  const firstDay = await owingSince();
  server.time += 2 * DAY_MS;
  const newer = saleTo([[shop.lamb, 2500]]);
  await trySale(newer);
  const lines = [{ saleLineId: newer.lines[0].id, qty: 2500, restock: true }];
  const refId = await shop.book('sale.return', { saleId: newer.id, shiftId: shop.shift.id, lines }, shop.cashier);
  expect(await owingSince()).toBe(firstDay);

  await shop.book('entry.reverse', { refId });
  await shop.book('customer.repay', { customerId: shop.customerId, amountMinor: 10_000, method: 'cash' });
  expect(await owingSince()).toBe((await shop.row('sales', newer.id)).day);
});

test("an offline sale on a customer's price and a product's VAT rate outlives a restore to before them", async () => {
  await shop.owner.run('settings.update', { vatPct: 15 });
  const backup = await shop.owner.post('/backups', {});
  await setTerms({ prices: [{ productId: shop.lamb.id, priceMinor: 3500 }] });
  await shop.book('product.save', { id: shop.lamb.id, vatPct: 5 });
  const sale = saleTo([[{ ...shop.lamb, priceMinor: 3500 }, 2000]]);
  sale.lines[0].vatPct = 5;
  await shop.owner.post(`/backups/${backup.body.id}/restore`, {});
  expect([await trySale(sale), await trySale(sale, OFFLINE)]).toEqual(['PRICE_CHANGED', 'applied']);
});

test('an opening debt comes before a payment that is dated to before the account was added', async () => {
  const date = (await shop.row('shifts', shop.shift.id)).day;
  server.time += 2 * DAY_MS;
  const supplierId = await shop.book('supplier.save', { name: 'Old Farm', openingBalanceMinor: 100_000 });
  await shop.book('supplier.pay', { supplierId, amountMinor: 40_000, method: 'cash', date });
  const period = `from=${date}&to=${date}`;
  const { atEnd } = (await shop.owner.get(`/reports/profit-loss?${period}`)).body;
  expect(atEnd.suppliers).toEqual({ debtMinor: 60_000, advanceMinor: 0 });
  const { lines } = (await shop.owner.get(`/suppliers/${supplierId}/statement?${period}`)).body;
  expect(lines.map(({ balanceMinor }) => balanceMinor)).toEqual([100_000, 60_000]);
});

test("an offline sale on a customer's price outlives a restore that removes the product", async () => {
  const backup = await shop.owner.post('/backups', {});
  const id = await shop.book('product.save', { name: 'Veal', unit: 'kg', priceMinor: 4000 });
  await setTerms({ prices: [{ productId: id, priceMinor: 3000 }] });
  await shop.owner.post(`/backups/${backup.body.id}/restore`, {});
  expect(await trySale(saleTo([[{ id, unit: 'kg', priceMinor: 3000 }, 1000]]), OFFLINE)).toBe('applied');
});
