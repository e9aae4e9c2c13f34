import {
  addToCorrection,
  bookCosts,
  byPosition,
  costTimelines,
  holdingAfter,
  isSettled,
  movesOf,
  reportClosedChange,
  settleLevel,
  stockLevelId,
  sumBy,
  Worksheet,
  type Correction,
  type RowKey,
  type StockMovement,
  type TimelineEnd,
} from '@butcher/domain';
import { findRowsBy } from '../db/bookRows';
import type { LockedBooks } from '../db/lockedBooks';
import { commitCosts } from './commitCosts';
import { loadSlice, type Stretch } from './loadSlice';
import { endOfNext, firstStalePosition, standingMovement } from './movementQueries';
import { SLICE_MOVEMENTS } from './sliceSize';

const WIDEST_SPAN = 8;

async function walk(books: LockedBooks, stretches: Stretch[]): Promise<StockMovement[]> {
  const standing = stretches.flatMap(({ movements }) => movements.filter(({ voidReason }) => !voidReason));
  const soldIds = standing.flatMap(({ basis }) => (basis?.by === 'sale' ? [basis.movementId] : []));
  await books.loadAll([
    ...soldIds.map((id): RowKey => ['movements', id]),
    ...stretches.flatMap(({ branchId, productId }): RowKey[] => [
      ['products', productId],
      ['stockLevels', stockLevelId(branchId, productId)],
    ]),
  ]);
  const start = {
    unitOf: new Worksheet(books).unitOf,
    holdings: new Map(
      stretches.flatMap(({ branchId, productId, base }) =>
        base ? [[stockLevelId(branchId, productId), holdingAfter(base)]] : [],
      ),
    ),
    soldCosts: new Map(soldIds.map((id) => [id, books.get('movements', id)?.costMinor ?? 0])),
  };
  return costTimelines(start, standing.sort(byPosition));
}

/** Whether the stretch now ends as it did before, so that nothing after it can change. */
function endsAsBefore({ movements }: Stretch, last: StockMovement | undefined): boolean {
  const stored = movements.at(-1);
  if (!stored || !last || stored.stale) return false;
  const [before, after] = [holdingAfter(stored), holdingAfter(last)];
  return isSettled(before) && JSON.stringify(before) === JSON.stringify(after);
}

interface Sequel {
  end: TimelineEnd;
  /** Where the next slice must take the timeline up. */
  resumeAt?: StockMovement;
}

async function sequelOf(
  books: LockedBooks,
  stretch: Stretch,
  costed: Map<string, StockMovement>,
  end: string,
): Promise<Sequel> {
  const { branchId, productId, base, movements } = stretch;
  const place = { branchId, productId };
  const walked = costed.get(movements.findLast(({ voidReason }) => !voidReason)?.id ?? '') ?? base;
  const next = await standingMovement(books, place, 'first', (query) => query.where('position', '>', end));
  const last = next ? await standingMovement(books, place, 'last') : walked;
  const sequel: Sequel = { end: { ...place, last }, ...(!endsAsBefore(stretch, walked) && { resumeAt: next }) };
  if (movements.some(({ kind, voidReason }) => kind === 'count' && voidReason)) {
    const count = await standingMovement(books, place, 'last', (query) => query.where('kind', '=', 'count'));
    sequel.end.lastCountAt = count?.createdAt ?? null;
  }
  return sequel;
}

/** A return comes back at what it went out at, however long after the rest of its timeline has settled. */
async function laterReturns(books: LockedBooks, sheet: Worksheet, end: string): Promise<StockMovement[]> {
  const saleIds = sheet
    .changedRows('sales')
    .flatMap(({ id, lines }) => (lines.some((line) => line.returnedQty > 0) ? [id] : []));
  const returns = await findRowsBy(books.tx, books.businessId, 'returns', 'saleId', saleIds);
  const ids = returns.flatMap((row) => movesOf({ collection: 'returns', row }).map(({ id }) => id));
  await books.load('movements', ids);
  return ids
    .flatMap((id) => books.get('movements', id) ?? [])
    .filter((found) => !found.voidReason && found.position > end);
}

/** Resolves to how many movements it walked. */
async function costUpTo(books: LockedBooks, end: string): Promise<number> {
  const stretches = await loadSlice(books, end);
  const costed = await walk(books, stretches);
  const sheet = await books.workOut((fresh) => bookCosts(fresh, costed));

  const costedById = new Map(costed.map((movement) => [movement.id, movement]));
  const resumed = await laterReturns(books, sheet, end);
  for (const stretch of stretches) {
    const sequel = await sequelOf(books, stretch, costedById, end);
    settleLevel(sheet, sequel.end);
    if (sequel.resumeAt) resumed.push(sequel.resumeAt);
    for (const undone of stretch.movements) if (undone.voidReason) sheet.put('movements', { ...undone, stale: false });
  }
  for (const movement of resumed) if (!movement.stale) sheet.put('movements', { ...movement, stale: true });
  for (const correction of await openCorrections(books)) addToCorrection(sheet, correction);
  const createdAt = new Date().toISOString();
  await books.consult(() => reportClosedChange(sheet, books.businessId, { createdAt, day: createdAt.slice(0, 10) }));
  await commitCosts(books, sheet.writes());
  await books.save();
  return sumBy(stretches, ({ movements }) => movements.length);
}

export const openCorrections = (books: LockedBooks): Promise<Correction[]> =>
  books.loadWhere('corrections', (query) => query.where('status', '=', 'open'));

/**
 * Costs the oldest stale movements and what follows them, as if the books ended soon after, and marks where to go
 * on. Leaves `books.stale` saying whether there is more, and resolves to the span for the next slice.
 */
export async function costNextSlice(books: LockedBooks, span = SLICE_MOVEMENTS): Promise<number> {
  await books.save();
  const from = await firstStalePosition(books);
  const walked = from ? await costUpTo(books, await endOfNext(books, from, span)) : 0;

  books.stale = (await firstStalePosition(books)) !== null;
  for (const correction of books.stale ? [] : await openCorrections(books))
    books.commit([{ collection: 'corrections', row: { ...correction, status: 'settled' } }]);
  // One batch touches few of a shop's timelines, and then a slice can reach further for the same work.
  const sameWork = (span * SLICE_MOVEMENTS) / walked;
  return Math.round(Math.max(Math.min(sameWork, 2 * span, WIDEST_SPAN * SLICE_MOVEMENTS), SLICE_MOVEMENTS));
}
