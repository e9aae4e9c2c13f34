import { LIMITS, RULES } from '@butcher/domain';
import { testId } from '@butcher/domain/testing';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { TestServer } from '../testing';
import { openStaffedShop } from '../testing/staffedShop';

let server, shop;
beforeAll(async () => {
  server = await TestServer.start();
  shop = await openStaffedShop(server);
});
afterAll(() => server.stop());

const AWKWARD = [
  '',
  '\0',
  'a\0b',
  '\ud800',
  "'; --",
  '%',
  '٤٠',
  '2027-02-30',
  '0000-01-01',
  '9'.repeat(400),
  '1e30',
  '-1',
];
const NAMES =
  'id email code name confirm clientId items since after limit from to branchId shiftId productId customerId supplierId status lines qty amountMinor reason'.split(
    ' ',
  );

test('generated malformed requests never get a 500', async () => {
  const { paths } = (await server.client().get('/openapi.json')).body;
  const routes = Object.entries(paths)
    .flatMap(([path, methods]) => Object.keys(methods).map((method) => [method, path]))
    .filter(([, path]) => path !== '/auth/sign-out');
  const word = fc.oneof(
    fc.constantFrom(...AWKWARD, '2027-01-06', shop.branchId, ...Object.values(shop.ids)),
    fc.string(),
  );
  const value = fc.oneof(word, fc.jsonValue({ maxDepth: 2 }));
  const record = (values) => fc.dictionary(fc.constantFrom(...NAMES), values, { maxKeys: 4 });
  const request = fc.record({
    route: fc.constantFrom(...routes),
    id: word,
    query: record(word),
    payload: fc.oneof(record(value).map(JSON.stringify), fc.json(), word),
    type: fc.constantFrom('application/json', 'application/json', 'text/plain', 'multipart/form-data; boundary=x', ';'),
  });

  const attempt = async ({ route: [method, path], id, query, payload, type }) => {
    const response = await server.api.inject({
      method,
      url: `${path.replace('{id}', encodeURIComponent(id.toWellFormed()))}?${new URLSearchParams(query)}`,
      headers: { authorization: `Bearer ${shop.callers.owner.session.token}`, 'content-type': type },
      payload: method === 'post' ? payload : undefined,
    });
    expect(response.statusCode).toBeLessThan(500);
    if (response.statusCode >= 400) expect(response.json().error.code).toMatch(/^[A-Z_]+$/);
  };
  await fc.assert(fc.asyncProperty(request, attempt), { seed: 8, numRuns: 2500 });

  const { owner } = shop.callers;
  const item = fc.record({
    type: fc.oneof(fc.constantFrom(...Object.keys(RULES)), word),
    payload: fc.oneof(record(value), value),
    offline: fc.boolean(),
  });
  const items = fc
    .sample(item, { seed: 8, numRuns: LIMITS.pushItems })
    .map((fields) => ({ ...owner.item('sale.void', {}), ...fields }));
  expect((await owner.push(...items)).filter(({ error }) => error?.code === 'INTERNAL')).toEqual([]);
});

test('each limit is refused, and names itself', async () => {
  const { owner } = shop.callers;
  const push = async (items) => (await owner.post('/sync/push', { items })).body.error;
  expect(await push(Array(LIMITS.pushItems + 1).fill({}))).toMatchObject({
    code: 'TOO_LARGE',
    message: expect.stringContaining('200'),
  });
  expect(await push(['x'.repeat(LIMITS.pushBytes)])).toMatchObject({ code: 'TOO_LARGE' });
  expect((await owner.get('/sales?limit=501')).body.error.details).toEqual({ field: 'limit' });

  const line = { productId: shop.lamb.id, qty: 1, costMinor: 1 };
  const purchase = (lines) => owner.item('purchase.record', { id: testId(), branchId: shop.branchId, lines });
  const results = await owner.push(
    purchase(Array(LIMITS.lines + 1).fill(line)),
    purchase([{ ...line, qty: LIMITS.qty + 1 }]),
    purchase([{ ...line, costMinor: LIMITS.moneyMinor + 1 }]),
    owner.item('supplier.save', { id: testId(), name: 'x'.repeat(LIMITS.name + 1) }),
    owner.item('sale.void', { id: shop.ids.sale, reason: 'x'.repeat(LIMITS.note + 1) }),
  );
  expect(results.map(({ error }) => error.details.field)).toEqual([
    'lines',
    'lines.0.qty',
    'lines.0.costMinor',
    'name',
    'reason',
  ]);
});
