import { DAY_MS } from '@butcher/domain';
import { productPayload, salePayload, testId } from '@butcher/domain/testing';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { TestServer } from '../testing';

let server;
beforeEach(async () => (server = await TestServer.start()));
afterEach(() => server.stop());

async function tradingShop(saleId = testId()) {
  const shop = await server.openShop();
  const { owner, cashier, branchId } = shop;
  const product = await owner.run('product.save', productPayload());
  const stock = { branchId, productId: product.id };
  await owner.run('purchase.record', {
    id: testId(),
    branchId,
    lines: [{ productId: product.id, qty: 9000, costMinor: 9000 }],
  });
  server.time += 3 * DAY_MS;
  await cashier.run('stock.waste', { id: testId(), ...stock, qty: 100, reason: 'Dropped' });
  server.time += 3 * DAY_MS;
  const shift = await cashier.run('shift.open', { id: testId(), branchId, openingFloatMinor: 0 });
  await cashier.run('sale.record', { ...salePayload(shift, [[product, 500]]), id: saleId });
  return { ...shop, product, shift };
}

const listed = async (user, path, field) => (await user.get(path)).body.data.map((row) => row[field]);

test("a branch's and a cashier's movements run from their first day to their last", async () => {
  const { owner, cashier, branchId, product } = await tradingShop();
  const other = await owner.run('branch.save', { id: testId(), name: 'Market' });
  const { cashier: newcomer } = await server.hire(owner, [branchId]);

  expect(await listed(owner, `/movements?branchId=${branchId}`, 'kind')).toEqual(['sale', 'waste', 'purchase']);
  expect(await listed(owner, `/movements?branchId=${other.id}`, 'kind')).toEqual([]);
  for (const path of ['/movements', `/movements?branchId=${branchId}&productId=${product.id}`]) {
    expect(await listed(cashier, path, 'kind')).toEqual(['sale', 'waste']);
    expect(await listed(newcomer, path, 'kind')).toEqual([]);
  }
});

test("a product's movements need a branch", async () => {
  const { owner, product } = await tradingShop();
  expect(await owner.get(`/movements?productId=${product.id}`)).toMatchObject({
    status: 400,
    body: { error: { code: 'INVALID', details: { field: 'branchId' } } },
  });
});

test("a sale's code finds it in its own business only", async () => {
  const saleId = testId();
  for (const { owner, cashier, branchId } of [await tradingShop(saleId), await tradingShop(saleId)]) {
    for (const reader of [owner, cashier])
      expect(await listed(reader, `/sales?code=${saleId.slice(-8)}`, 'branchId')).toEqual([branchId]);
  }
});

test("a cashier who asks for someone else's shifts gets none", async () => {
  const { owner, cashier, shift } = await tradingShop();
  expect(await listed(cashier, `/shifts?cashierId=${cashier.session.userId}`, 'id')).toEqual([shift.id]);
  expect(await listed(cashier, `/shifts?cashierId=${owner.session.userId}`, 'id')).toEqual([]);
});

test('a record saved under an id in capitals is found by that id', async () => {
  const saleId = 'ABCDEF00-0000-4000-8000-0000ABCDEF00';
  const { owner } = await tradingShop(saleId);
  const customer = await owner.run('customer.save', { id: saleId, name: 'Salem' });
  for (const path of [`/sales/${saleId}`, `/customers/${customer.id}/entries`])
    expect((await owner.get(path)).status).toBe(200);
});
