import { productPayload, salePayload, testId } from '@butcher/domain/testing';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { TestServer } from '../testing';

test('a full disk is an outage: no sale is rejected for it, and each is booked once there is room', async () => {
  const server = await TestServer.start({ engine: 'sqlite', file: ':memory:' });
  onTestFinished(() => server.stop());
  server.api.log.level = 'silent';
  const { owner, branchId } = await server.openShop();
  const lamb = await owner.run('product.save', productPayload());
  const shift = await owner.run('shift.open', { id: testId(), branchId, openingFloatMinor: 0 });
  const sale = () => owner.item('sale.record', salePayload(shift, [[lamb, 100]]), { offline: true });
  const sales = Array.from({ length: 30 }, sale);
  const capPages = (count) =>
    server.context.database.write((tx) => sql.raw(`pragma max_page_count = ${count}`).execute(tx));

  await capPages(1);
  const outcomes = new Set();
  for (const item of sales) {
    const { body } = await owner.post('/sync/push', { items: [item] });
    outcomes.add(body.error?.code ?? body.results[0].status);
  }
  expect([...outcomes]).toEqual(['applied', 'UNAVAILABLE']);

  await capPages(1e6);
  await owner.push(...sales);
  expect((await owner.get('/sales')).body.data).toHaveLength(sales.length);
});
