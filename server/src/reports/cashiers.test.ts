import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { TestServer } from '../testing';

let server, shop, otherBranchId;
const ask = (query) => shop.owner.get(`/reports/cashiers?${new URLSearchParams(query)}`);

async function workDay(person, branchId, varianceMinor) {
  const { id } = await person.run('shift.open', { id: randomUUID(), branchId, openingFloatMinor: 1000 });
  await person.run('shift.close', { id, countedCashMinor: 1000 + varianceMinor });
  server.time += 86_400_000;
}

beforeAll(async () => {
  server = await TestServer.start();
  shop = await server.openShop();
  otherBranchId = (await shop.owner.run('branch.save', { id: randomUUID(), name: 'Harbour' })).id;
  const neighbour = await server.openShop();
  await workDay(neighbour.cashier, neighbour.branchId, -50);
  await workDay(shop.cashier, shop.branchId, -100);
  await workDay(shop.cashier, shop.branchId, -200);
  await workDay(shop.owner, otherBranchId, 300);
});
afterAll(() => server.stop());

test('each person of this business is summed, the largest shortage first', async () => {
  const { body } = await ask({ from: '2027-01-01', to: '2027-01-31' });
  expect(body.cashiers).toMatchObject([
    { cashierId: shop.cashier.session.userId, varianceMinor: -300, shortCount: 2 },
    { cashierId: shop.owner.session.userId, varianceMinor: 300, shortCount: 0 },
  ]);
});

test('days and branch narrow it', async () => {
  const { body } = await ask({ from: '2027-01-08', to: '2027-01-09', branchId: shop.branchId });
  expect(body.cashiers).toMatchObject([{ trend: [{ day: '2027-01-08', runningVarianceMinor: -200 }] }]);
});

test.each([{ from: '2027-02-01', to: '2027-01-01' }, { from: '2027-02-30', to: '2027-03-01' }, {}])(
  '%j is refused',
  async (query) => expect((await ask(query)).status).toBe(400),
);
