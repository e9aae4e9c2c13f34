import { SYNCED_COLLECTIONS, visibleRow } from '@butcher/domain';
import { salePayload, testId } from '@butcher/domain/testing';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { findRows } from '../db/bookRows';
import { COLLECTIONS } from '../db/rowCodec';
import { openStaffedShop } from '../testing/staffedShop';
import { TestServer } from '../testing/testServer';

let server;
let shop;
/** Every stored row of the shop, with its collection. */
const rows = [];

beforeAll(async () => {
  server = await TestServer.start();
  shop = await openStaffedShop(server);
  const { owner, manager } = shop.callers;
  const inHarbour = { id: testId(), branchId: shop.otherBranchId };
  await owner.run('purchase.record', {
    ...inHarbour,
    lines: [{ productId: shop.lamb.id, qty: 1000, costMinor: 777_777 }],
  });
  await owner.run('shift.open', { ...inHarbour, openingFloatMinor: 888_888 });
  await manager.run(
    'sale.record',
    salePayload({ id: shop.ids.managerShift, branchId: shop.branchId }, [[shop.lamb, 500]]),
  );
  await manager.post('/approval-keys');
  for (const collection of COLLECTIONS)
    for (const row of await findRows(server.context.database.queries, shop.businessId, collection))
      rows.push([collection, row]);
});
afterAll(() => server.stop());

const actorOf = (role) => ({ ...shop.callers[role].session, role });
const seenBy = (caller, change = (row) => row) =>
  rows.flatMap(([collection, row]) => {
    const seen = visibleRow(actorOf(caller), collection, change(row));
    return seen ? [[collection, seen]] : [];
  });

/** The path of every value in a row, such as `sales.lines.qty`. */
const pathsIn = (value, path) =>
  value && typeof value === 'object'
    ? Object.entries(value).flatMap(([name, inner]) => pathsIn(inner, Array.isArray(value) ? path : `${path}.${name}`))
    : [path];
const fieldsIn = (seen) => [...new Set(seen.flatMap(([collection, row]) => pathsIn(row, collection)))].sort();

const withNewField = (row) =>
  JSON.parse(JSON.stringify(row), (_name, value) =>
    value && typeof value === 'object' && !Array.isArray(value) ? { ...value, added: 1 } : value,
  );

test.each(['cashier', 'manager'])('a field that is added to any row does not reach a %s unasked', (role) => {
  // These go whole: a payment is a method and an amount, and a rejected item is its author's own.
  const whole = /\.(tenders|refunds|payload|error|minYieldPctByAnimal)\./;
  const added = (caller) =>
    fieldsIn(seenBy(caller, withNewField)).filter((path) => path.endsWith('.added') && !whole.test(path));
  expect(added('owner')).toContain('shifts.totals.added');
  expect(added(role)).toEqual([]);
});

test('a manager sees the costs of their branch, and no profit, balance, address or figure of another branch', () => {
  const seen = seenBy('manager');
  const fields = fieldsIn(seen);
  expect(fields).toEqual(expect.arrayContaining(['stockLevels.avgCostMinor', 'batches.costMinor', 'suppliers.name']));
  const hidden =
    /^(dayTotals|productDays|corrections|alerts|supplierEntries|approvalKeys)\.|^sales.*[cC]ost|^suppliers.*Minor/;
  expect(fields.filter((path) => hidden.test(path))).toEqual([]);

  const text = JSON.stringify(seen);
  expect(text).toContain('Harbour');
  expect(text).not.toMatch(/777777|888888/);
  expect(text.match(/@example\.com/g)).toHaveLength(1);
});

test.each(['owner', 'manager', 'cashier'])('a pull sends a %s those fields and no others', async (role) => {
  const { changes, role: told } = await shop.callers[role].pull();
  const pulled = Object.entries(changes).flatMap(([collection, list]) => list.map((row) => [collection, row]));
  expect(told).toBe(role);
  expect(fieldsIn(pulled)).toEqual(
    fieldsIn(seenBy(role).filter(([collection]) => SYNCED_COLLECTIONS.includes(collection))),
  );
});
