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

/** The further changes, once the command's own are committed. */
export async function followUpsOf(books: LockedBooks, { type, payload }: Command): Promise<Write[]> {
  if (type === 'sale.void') return orderStillCollected(books, payload.id);
  if (type === 'livestock.correct' && payload.supplierId)
    return batchesOfNewSupplier(books, payload.lotId, payload.supplierId);
  return [];
}
