// Records of format 002 lack some of what a timeline needs, which is worked out here from the rows around them.
import {
  sharingPrice,
  stockLevelId,
  sumBy,
  withCostShares,
  worthOf,
  type Adjustment,
  type SlaughterBatch,
  type Stamp,
  type Write,
} from '@butcher/domain';
import { selectBook, type BookQuery } from '../db/bookRows';
import { LockedBooks } from '../db/lockedBooks';
import type { Queries } from '../db/schema';

const inOrderOfArrival = (query: BookQuery): BookQuery => query.orderBy('seq');

async function arrivalsOf(books: LockedBooks, table: 'batches' | 'adjustments'): Promise<Map<string, number>> {
  const rows = await selectBook(books.tx, books.businessId, table).clearSelect().select(['id', 'seq']).execute();
  return new Map(rows.map(({ id, seq }) => [String(id), Number(seq)]));
}

/** A count found what the books held once it had arrived. A later offsetting row cancels its own late record. */
async function findCountedQuantities(books: LockedBooks): Promise<void> {
  const arrivals = await arrivalsOf(books, 'adjustments');
  const byLevel = new Map<string, Adjustment[]>();
  for (const count of await books.loadWhere('adjustments', (query) => query.where('kind', '=', 'count'))) {
    const levelId = stockLevelId(count.branchId, count.productId);
    byLevel.set(levelId, [...(byLevel.get(levelId) ?? []), count]);
  }

  for (const counts of byLevel.values()) {
    const moved = await books.tx
      .selectFrom('movements')
      .select(['seq', 'qty'])
      .where('businessId', '=', books.businessId)
      .where('branchId', '=', counts[0]?.branchId ?? '')
      .where('productId', '=', counts[0]?.productId ?? '')
      .execute();
    for (const count of counts) {
      const arrival = arrivals.get(count.id) ?? 0;
      const heldQty = sumBy(moved, ({ seq, qty }) => (seq <= arrival ? qty : 0));
      books.commitUnseen([{ collection: 'adjustments', row: { ...count, countedQty: Math.max(heldQty, 0) } }]);
    }
  }
}

async function describeReturns(books: LockedBooks): Promise<void> {
  const returnedQty = new Map<string, number>();
  for (const saleReturn of await books.loadWhere('returns', inOrderOfArrival)) {
    const sale = await books.consult(() => books.get('sales', saleReturn.saleId));
    const lines = saleReturn.lines.map((line) => {
      const index = sale?.lines.findIndex(({ id }) => id === line.saleLineId) ?? 0;
      const key = `${saleReturn.saleId}:${index}`;
      const sold = { index, qty: sale?.lines[index]?.qty ?? line.qty, returnedQty: returnedQty.get(key) ?? 0 };
      returnedQty.set(key, sold.returnedQty + line.qty);
      return { ...line, sold };
    });
    const refunds = [{ method: saleReturn.method, amountMinor: saleReturn.refundMinor }];
    const row = { ...saleReturn, lines, refunds, customerId: sale?.customerId ?? null };
    books.commitUnseen([{ collection: 'returns', row }]);
    if (sale) books.commitUnseen([{ collection: 'sales', row: { ...sale, refunds: [...sale.refunds, ...refunds] } }]);
  }
}

/** The prices of the day were not kept, but the shares that they gave were. Only free inputs left no shares. */
async function weighConversions(books: LockedBooks): Promise<void> {
  const products = new Map(
    (await books.loadWhere('products', (query) => query)).map((product) => [product.id, product]),
  );
  for (const conversion of await books.loadWhere('conversions', (query) => query)) {
    const shared = conversion.outputs.some(({ costMinor }) => costMinor > 0);
    const today = worthOf(
      conversion.outputs.map(({ productId, qty }) => {
        return { product: products.get(productId) ?? { unit: 'kg', priceMinor: 0 }, qty, fallbackWeight: qty };
      }),
    );
    const outputs = conversion.outputs.map((output, index) => ({
      ...output,
      worth: shared ? output.costMinor : Number(today[index]),
    }));
    books.commitUnseen([{ collection: 'conversions', row: { ...conversion, outputs } }]);
  }
}

/** A corrected batch takes the prices and the place of the one that it replaced. Returns those places, by id. */
async function inheritFromReplaced(books: LockedBooks): Promise<Map<string, number>> {
  const arrivals = await arrivalsOf(books, 'batches');
  const replaced = await books.loadWhere('batches', (query) =>
    inOrderOfArrival(query.where('replacedById', 'is not', null)),
  );
  for (const { id, replacedById } of replaced) {
    const [old, batch] = await books.consult(
      () => [books.get('batches', id), books.get('batches', replacedById ?? '')] as SlaughterBatch[],
    );
    if (!batch) continue;
    const cuts = batch.cuts.map((cut) => ({ ...cut, priceMinor: sharingPrice(old, cut.productId, cut.priceMinor) }));
    books.commitUnseen([{ collection: 'batches', row: { ...batch, cuts: withCostShares(batch.costMinor, cuts) } }]);
    arrivals.set(batch.id, arrivals.get(id) ?? 0);
  }
  return arrivals;
}

const UNDONE = [
  'batches',
  'purchases',
  'conversions',
  'expenses',
  'drawerMoves',
  'supplierEntries',
  'customerEntries',
] as const;

/** A reversal has a row of its own. A batch's void shows only in its supplier's account. */
async function nameWhoUndid(books: LockedBooks): Promise<void> {
  const undoings = [
    ...(await books.loadWhere('supplierEntries', (query) => query.where('kind', '=', 'reversal'))),
    ...(await books.loadWhere('reversals', (query) => query)),
  ];
  const stamps = new Map<string | null, Stamp>(undoings.map((undoing) => [undoing.refId, undoing]));
  for (const collection of UNDONE) {
    for (const record of await books.loadWhere(collection, (query) => query.where('voidReason', 'is not', null))) {
      const { createdBy: voidedBy, createdAt: voidedAt } = stamps.get(record.id) ?? record;
      books.commitUnseen([{ collection, row: { ...record, voidedBy, voidedAt } } as Write]);
    }
  }
}

/** Returns the order of arrival that each batch takes on its timelines. */
export async function completeRecords(tx: Queries, businessId: string): Promise<Map<string, number>> {
  for (const step of [findCountedQuantities, describeReturns, weighConversions, nameWhoUndid])
    await LockedBooks.change(tx, businessId, step);
  return LockedBooks.change(tx, businessId, inheritFromReplaced);
}
