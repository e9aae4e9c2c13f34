import { productPayload, salePayload, testId } from '@butcher/domain/testing';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { insertRows } from '../db/writeRows';
import { TestServer } from '../testing';
import { MAX_OPEN_REJECTIONS } from './rejections';

let server;
beforeAll(async () => void (server = await TestServer.start()));
afterAll(() => server.stop());

async function stockedShop() {
  const shop = await server.openShop();
  const { owner, cashier, branchId } = shop;
  const lamb = await owner.run('product.save', productPayload());
  const supplier = await owner.run('supplier.save', { id: testId(), name: 'Hill Farm' });
  const batch = await owner.run('batch.record', {
    id: testId(),
    branchId,
    supplierId: supplier.id,
    animalType: 'sheep',
    headCount: 2,
    liveWeightG: 100_000,
    carcassWeightG: 50_000,
    costMinor: 60_000,
    cuts: [{ productId: lamb.id, weightG: 20_000 }],
  });
  const shift = await cashier.run('shift.open', { id: testId(), branchId, openingFloatMinor: 10_000 });
  const sale = (qty, overrides?, price?) =>
    cashier.item('sale.record', salePayload(shift, [[lamb, qty, price]]), overrides);
  return { ...shop, lamb, batch, shift, sale };
}

const outcomes = (results) => results.map((result) => result.error?.code ?? result.status);

test("a butcher's day is booked, and the owner sees its alerts", async () => {
  const { owner, cashier, shift, sale } = await stockedShop();
  const [kept, mistaken] = [sale(2000, { offline: true }), sale(1000, { offline: true })];
  const close = { id: shift.id, countedCashMinor: 17_000 };
  const results = await cashier.push(
    sale(1000, {}, 3000),
    kept,
    mistaken,
    cashier.item('sale.void', { id: mistaken.payload.id, reason: 'Wrong cut' }),
    cashier.item('shift.close', close),
    cashier.item('shift.close', { ...close, closeNote: 'Gave too much change' }),
  );
  expect(outcomes(results)).toEqual(['DISCOUNT_TOO_HIGH', 'applied', 'applied', 'applied', 'NOTE_REQUIRED', 'applied']);

  const { changes } = await owner.pull();
  expect(changes.stockLevels).toMatchObject([{ qty: 18_000, valueMinor: 54_000 }]);
  expect(changes.suppliers).toMatchObject([{ balanceMinor: 60_000 }]);
  expect(changes.shifts).toMatchObject([{ expectedCashMinor: 18_000, varianceMinor: -1000 }]);
  expect(changes.alerts.map((alert) => alert.rule)).toEqual(['lowYield', 'cashVariance']);
  expect((await owner.get('/sales')).body.data).toMatchObject([
    { number: 2, status: 'voided' },
    { number: 1, totalMinor: 8000 },
  ]);
});

test('the same clientId pushed twice at the same moment makes one sale', async () => {
  const { owner, cashier, sale } = await stockedShop();
  const item = sale(1000);
  const results = await Promise.all([cashier.push(item, item), cashier.push(item)]);
  expect(outcomes(results.flat()).sort()).toEqual(['applied', 'duplicate', 'duplicate']);
  expect((await owner.get('/sales')).body.data).toHaveLength(1);
});

test('a bad item is rejected alone and changes nothing', async () => {
  const { owner, cashier, sale } = await stockedShop();
  const results = await cashier.push(
    null,
    { ...sale(1), type: 'constructor' },
    { ...sale(1), payload: {} },
    sale(21_000),
    sale(500),
  );
  expect(outcomes(results)).toEqual(['INVALID', 'INVALID', 'INVALID', 'NOT_ENOUGH_STOCK', 'applied']);
  expect((await owner.pull()).changes.stockLevels[0].qty).toBe(19_500);
});

test('an offline item nested deeper than any command is rejected alone, and is not passed on to the owner', async () => {
  const { owner, cashier, sale } = await stockedShop();
  for (const depth of [600, 20_000]) {
    const items = [sale(1, { offline: true, payload: 'NESTED' }), sale(500)];
    const response = await server.api.inject({
      method: 'POST',
      url: '/sync/push',
      headers: { authorization: `Bearer ${cashier.session.token}`, 'content-type': 'application/json' },
      payload: JSON.stringify({ items }).replace('"NESTED"', '['.repeat(depth) + ']'.repeat(depth)),
    });
    expect.soft(response.json()).toMatchObject({ results: [{ error: { code: 'INVALID' } }, { status: 'applied' }] });
  }
  expect((await owner.pull()).changes.rejections?.length).toBeUndefined();
});

test('a late copy of a refused online attempt stays refused, but the item may still be sent as offline', async () => {
  const { owner, cashier, sale, lamb, branchId } = await stockedShop();
  const item = sale(21_000, { once: true });
  await cashier.push(item);
  await owner.run('purchase.record', {
    id: testId(),
    branchId,
    lines: [{ productId: lamb.id, qty: 5000, costMinor: 100 }],
  });
  expect(outcomes(await cashier.push(item, { ...item, offline: true }))).toEqual(['NOT_ENOUGH_STOCK', 'applied']);
});

test('retrying a rejected sale also books its rejected void', async () => {
  const { owner, cashier, sale } = await stockedShop();
  const cheap = sale(1000, { offline: true }, 3000);
  await cashier.push(cheap, cashier.item('sale.void', { id: cheap.payload.id, reason: 'Mistake' }, { offline: true }));
  const retry = () =>
    owner.push(owner.item('rejection.resolve', { rejectedClientId: cheap.clientId, action: 'retry' }));
  expect(outcomes(await retry())).toEqual(['DISCOUNT_TOO_HIGH']);
  await owner.run('settings.update', { maxDiscountPct: 25 });
  expect(outcomes(await retry())).toEqual(['applied']);
  expect((await owner.get(`/sales/${cheap.payload.id}`)).body.status).toBe('voided');
  expect((await cashier.pull()).changes.rejections.map((rejection) => rejection.status)).toEqual([
    'retried',
    'retried',
  ]);
});

test('past the cap on open rejections an item is not kept, until the owner clears one', async () => {
  const { owner, cashier, sale, businessId } = await stockedShop();
  const [first, second] = [sale(1000, { offline: true }, 1), sale(1000, { offline: true }, 1)];
  await cashier.push(first);
  await server.context.database.write(async (tx) => {
    const kept = await tx.selectFrom('rejections').selectAll().where('businessId', '=', businessId).executeTakeFirst();
    await insertRows(
      tx,
      'rejections',
      Array.from({ length: MAX_OPEN_REJECTIONS - 1 }, () => ({ ...kept, id: testId(), payload: 'null' })),
    );
  });
  expect(await cashier.push(second)).toMatchObject([{ status: 'rejected', kept: false }]);
  await owner.run('rejection.resolve', { rejectedClientId: first.clientId, action: 'discard', note: 'Mistyped' });
  expect(await cashier.push(second)).toMatchObject([{ status: 'rejected', kept: true }]);
});

test('a long shift arrives whole over several pages, and after its close only the recent part does', async () => {
  const { owner, cashier, sale, shift } = await stockedShop();
  for (let n = 0; n < 8; n++) await cashier.push(...Array.from({ length: 200 }, () => sale(10)));
  const first = await cashier.pull();
  const second = await cashier.pull(first.cursor);
  expect([first, second]).toMatchObject([
    { reset: true, hasMore: true },
    { reset: true, resetBegins: false, hasMore: false },
  ]);
  expect(new Set([...first.changes.sales, ...second.changes.sales].map((row) => row.id)).size).toBe(1600);
  expect(await cashier.pull(second.cursor)).toMatchObject({ reset: false, cursor: second.cursor });

  await cashier.run('shift.close', { id: shift.id, countedCashMinor: 74_000 });
  expect((await owner.pull('nonsense')).changes.sales).toHaveLength(300);

  const page = (await owner.get('/sales?limit=2')).body;
  const next = (await owner.get(`/sales?limit=2&after=${page.next}`)).body;
  expect([...page.data, ...next.data].map((row) => row.number)).toEqual([1600, 1599, 1598, 1597]);
  const byNumber = await cashier.get(`/sales?branchId=${shift.branchId}&number=1200`);
  expect(byNumber.body.data).toMatchObject([{ number: 1200 }]);
});

test('no cost or supplier reaches a cashier', async () => {
  const { cashier, sale } = await stockedShop();
  await cashier.push(sale(1000));
  expect(JSON.stringify(await cashier.pull())).not.toMatch(/cost|valueMinor|Hill Farm|alerts|batches/i);
  expect((await cashier.get('/batches')).status).toBe(403);
});

test.each([
  ['/sales?limit=0', 400, 'INVALID'],
  ['/sales?from=2027-02-01&to=2027-01-01', 400, 'INVALID'],
  [`/sales/${testId()}`, 404, 'NOT_FOUND'],
  ['/nowhere', 404, 'NOT_FOUND'],
  ['/sales/%E0', 400, 'INVALID'],
])('GET %s answers %i in the shape of the contract', async (url, status, code) => {
  const { owner } = await server.openShop();
  expect(await owner.get(url)).toMatchObject({ status, body: { error: { code, message: expect.any(String) } } });
});

test('the OpenAPI document describes the routes', async () => {
  const { body } = await server.client().get('/openapi.json');
  expect(Object.keys(body.paths)).toEqual(expect.arrayContaining(['/sync/push', '/sales/{id}', '/auth/verify']));
});
