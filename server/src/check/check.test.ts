import { productPayload, salePayload, testId } from '@butcher/domain/testing';
import { sql } from 'kysely';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { bookDifferences, TestServer } from '../testing';

// More than a page, so that the check has to turn one.
const SALES = 520;

async function trade(server) {
  const { owner, cashier, branchId } = await server.openShop();
  const lamb = await owner.run('product.save', productPayload());
  const supplier = await owner.run('supplier.save', { id: testId(), name: 'Hill Farm' });
  await owner.run('customer.save', { id: testId(), name: 'Corner Grill', openingBalanceMinor: 900 });
  const lines = [{ productId: lamb.id, qty: 100_000, costMinor: 300_000 }];
  await owner.run('purchase.record', { id: testId(), branchId, supplierId: supplier.id, lines });
  const shift = await cashier.run('shift.open', { id: testId(), branchId, openingFloatMinor: 0 });
  const sales = Array.from({ length: SALES }, () => cashier.item('sale.record', salePayload(shift, [[lamb, 100]])));
  while (sales.length > 0) await cashier.push(...sales.splice(0, 200));
  await cashier.run('shift.close', { id: shift.id, countedCashMinor: SALES * 400 });
  await owner.run('expense.record', { id: testId(), branchId, category: 'Rent', amountMinor: 5000 });
  const open = await cashier.run('shift.open', { id: testId(), branchId, openingFloatMinor: 0 });
  await cashier.run('drawer.move', {
    id: testId(),
    shiftId: open.id,
    direction: 'in',
    amountMinor: 7,
    reason: 'Coins',
  });
}

let server;
beforeAll(async () => {
  server = await TestServer.start();
  await trade(server);
});
afterAll(() => server.stop());

const shiftColumn = (database, table, column, by) =>
  sql`update ${sql.table(table)} set ${sql.ref(column)} = ${sql.ref(column)} + ${by}`.execute(database.queries);
const found = async (database) => (await bookDifferences(database)).map((it) => `${it.collection}.${it.figure}`);

test.each([
  ['stockLevels', 'qty', ['stockLevels.qty']],
  ['stockLevels', 'valueMinor', ['stockLevels.valueMinor', 'business.boughtMinor']],
  ['suppliers', 'balanceMinor', ['suppliers.balanceMinor']],
  ['customers', 'balanceMinor', ['customers.balanceMinor']],
  ['shifts', 'lateCashMinor', ['shifts.lateCashMinor']],
  ['shifts', 'varianceMinor', ['shifts.varianceMinor']],
  ['drawerMoves', 'amountMinor', ['shifts.paidInMinor']],
  ['dayTotals', 'revenueMinor', ['dayTotals.revenueMinor']],
  ['dayTotals', 'cashVarianceMinor', ['dayTotals.cashVarianceMinor']],
  ['dayTotals', 'receivedG', ['dayTotals.receivedG']],
  ['productDays', 'cogsMinor', ['productDays.cogsMinor']],
  ['sellerDays', 'saleCount', ['sellerDays.saleCount']],
  ['expenses', 'amountMinor', ['dayTotals.expensesMinor']],
  ['purchases', 'totalMinor', ['business.boughtMinor']],
  ['supplierEntries', 'changeMinor', ['supplierEntries.balanceMinor']],
])('%s.%s off by one is found, and nothing else', async (table, column, expected) => {
  const { database } = server.context;
  await shiftColumn(database, table, column, 1);
  const differences = await found(database);
  await shiftColumn(database, table, column, -1);
  expect(differences).toEqual(expected);
});

test('a lost row of totals is found', async () => {
  const { database } = server.context;
  const rows = await database.queries.deleteFrom('productDays').returningAll().execute();
  const differences = await bookDifferences(database);
  await database.queries.insertInto('productDays').values(rows).execute();
  expect(differences).toContainEqual(expect.objectContaining({ figure: 'qty', kept: 0, recomputed: SALES * 100 }));
});

test('the command exits with 2 where there are no books, 0 on clean ones and 1 on a difference', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'butcher-test-'));
  const run = () =>
    spawnSync(process.execPath, ['--import', 'tsx', 'server/src/cli/main.ts', 'check'], {
      env: { DATA_DIR: folder },
      encoding: 'utf8',
    });
  expect(run()).toMatchObject({ status: 2, stderr: expect.stringContaining('There are no books') });

  const running = await TestServer.start({ engine: 'sqlite', file: join(folder, 'books.sqlite') });
  await trade(running);
  expect(run()).toMatchObject({ status: 0, stdout: 'Businesses checked: 1. Differences: 0.\n' });
  await shiftColumn(running.context.database, 'customers', 'balanceMinor', 1);
  expect(run()).toMatchObject({
    status: 1,
    stdout: expect.stringContaining('has balanceMinor 901, but the ledgers give 900'),
  });
  await running.stop();
  rmSync(folder, { recursive: true });
});
