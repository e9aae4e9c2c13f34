// What a command means for records that only a search can find. A phone learns of it at its next pull.
import type { Command, Write } from '@butcher/domain';
import type { LockedBooks } from '../db/lockedBooks';

async function batchesOfNewSupplier(books: LockedBooks, lotId: string, supplierId: string): Promise<Write[]> {
  await books.save();
  const batches = await books.loadWhere('batches', (query) => query.where('lotId', '=', lotId));
  return batches.map((batch) => ({ collection: 'batches', row: { ...batch, supplierId } }));
}

/** Two offline tills may each have collected an order. It stays collected while either sale stands. */
async function orderStillCollected(books: LockedBooks, voidedId: string): Promise<Write[]> {
  const orderId = books.get('sales', voidedId)?.orderId;
  const order = orderId && books.get('orders', orderId);
  if (!order || order.status !== 'open') return [];
  await books.save();
  const [other] = await books.loadWhere('sales', (query) =>
    query.where('day', '>=', order.day).where('orderId', '=', orderId).where('voidReason', 'is', null),
  );
  return other ? [{ collection: 'orders', row: { ...order, status: 'collected', saleId: other.id } }] : [];
}

/** An opening balance is what was owed before the books began, so it moves back to the account's first day. */
async function earlierOpenings(books: LockedBooks, written: Write[]): Promise<Write[]> {
  const writes: Write[] = [];
  for (const { collection, row } of written) {
    if (collection !== 'supplierEntries' && collection !== 'customerEntries') continue;
    const [parties, column, partyId] =
      'supplierId' in row
        ? (['suppliers', 'supplierId', row.supplierId] as const)
        : (['customers', 'customerId', row.customerId] as const);
    const { day } = row;
    const party = books.get(parties, partyId);
    const closedDay = books.get('settings', books.businessId)?.closedThroughDay ?? '';
    if (!party?.openingDay || party.openingDay <= day || day <= closedDay) continue;
    await books.save();
    const openings = await books.loadWhere(collection, (query) =>
      query.where(column, '=', partyId).where('kind', '=', 'opening'),
    );
    writes.push(
      { collection: parties, row: { ...party, openingDay: day } } as Write,
      ...openings.map((entry) => ({ collection, row: { ...entry, day, date: day } }) as Write),
    );
  }
  return writes;
}

async function ofCommand(books: LockedBooks, { type, payload }: Command): Promise<Write[]> {
  if (type === 'sale.void') return orderStillCollected(books, payload.id);
  if (type === 'livestock.correct' && payload.supplierId)
    return batchesOfNewSupplier(books, payload.lotId, payload.supplierId);
  return [];
}

/** The further changes, once those that the command has `written` are committed. */
export async function followUpsOf(books: LockedBooks, command: Command, written: Write[]): Promise<Write[]> {
  return [...(await ofCommand(books, command)), ...(await earlierOpenings(books, written))];
}
