import { stockLevelId } from '@butcher/domain';
import { TestCounter } from '../../../domain/src/testing/testCounter';
import { LiveView } from './liveView';

test('a new view keeps the tables that did not change, and they still follow later commands', () => {
  const counter = new TestCounter();
  const before = new LiveView(counter.books, counter.cashier, []).tables;
  counter.sell(2000);
  const view = new LiveView(counter.books, counter.cashier, [], before);
  expect(view.tables.products).toBe(before.products);
  expect(view.tables.customers).toBe(before.customers);
  expect(view.tables.stockLevels.rows.get(stockLevelId(counter.branchId, counter.lamb.id)).qty).toBe(18_000);

  const command = { type: 'sale.record', payload: counter.lambSale(1000, undefined, 'credit') };
  view.take({ clientId: 'queued', at: '2027-01-06T10:00:00.000Z', command });
  expect(view.tables.customers).not.toBe(before.customers);
  expect(view.tables.customers.rows.get(counter.customerId).balanceMinor).toBe(4000);
});
