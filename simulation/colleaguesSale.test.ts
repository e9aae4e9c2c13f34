import { expectedCash, MemoryBooks, saleCode } from '@butcher/domain';
import { productPayload, salePayload, testId } from '@butcher/domain/testing';
import { TestServer } from '@butcher/server/testing';
import { expect, onTestFinished, test } from 'vitest';
import { LiveView } from '../mobile/services/sync/liveView';

test.each([
  ['cash', 6000],
  ['transfer', 10_000],
])(
  "a cashier's phone takes back a colleague's %s sale, of which it knows only the receipt",
  async (method, drawerMinor) => {
    const server = await TestServer.start();
    onTestFinished(() => server.stop());
    const { owner, cashier, branchId, businessId } = await server.openShop();
    const lamb = await owner.run('product.save', productPayload());
    await owner.run('purchase.record', {
      id: testId(),
      branchId,
      lines: [{ productId: lamb.id, qty: 9000, costMinor: 900 }],
    });
    const [theirs, mine] = await Promise.all(
      [owner, cashier].map((user) => user.run('shift.open', { id: testId(), branchId, openingFloatMinor: 10_000 })),
    );
    const sale = await owner.run('sale.record', salePayload(theirs, [[lamb, 1000]], method));
    const [receipt] = (await cashier.get(`/sales?code=${saleCode(sale.id)}`)).body.data;

    const books = new MemoryBooks();
    for (const [collection, rows] of Object.entries((await cashier.pull()).changes))
      books.apply(rows.map((row) => ({ collection, row })));
    const lines = [{ saleLineId: sale.lines[0].id, qty: 1000, restock: false }];
    const command = {
      type: 'sale.return',
      payload: { id: testId(), saleId: sale.id, shiftId: mine.id, reason: 'Smells off', lines },
    };
    const queued = {
      clientId: testId(),
      at: receipt.createdAt,
      command,
      lookedUp: [{ collection: 'sales', row: receipt }],
    };
    const { tables } = new LiveView(
      books,
      { businessId, userId: cashier.session.userId, role: 'cashier', branchIds: [branchId] },
      [queued],
    );
    expect(tables.returns.rows.size).toBe(1);
    expect(expectedCash(tables.shifts.rows.get(mine.id))).toBe(drawerMinor);
  },
);
