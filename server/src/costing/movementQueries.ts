import { AFTER_ALL, momentOf, type StockMovement } from '@butcher/domain';
import { sql } from 'kysely';
import { selectBook, type BookQuery } from '../db/bookRows';
import type { LockedBooks } from '../db/lockedBooks';

export type Place = Pick<StockMovement, 'branchId' | 'productId'>;

// Spelt out, since a partial index is not used for a parameter.
const IS_STALE = sql<boolean>`stale = 1`;

const selectMovements = ({ tx, businessId }: LockedBooks): BookQuery =>
  selectBook(tx, businessId, 'movements').clearSelect();

async function positionAt(query: BookQuery, offset = 0): Promise<string | null> {
  const found = await query.select('position').orderBy('position').limit(1).offset(offset).executeTakeFirst();
  return found ? String(found.position) : null;
}

export function firstStalePosition(books: LockedBooks): Promise<string | null> {
  return positionAt(selectMovements(books).where(IS_STALE));
}

/** What sorts just after the business's next `count` movements, without splitting a record. */
export async function endOfNext(books: LockedBooks, from: string, count: number): Promise<string> {
  const last = await positionAt(selectMovements(books).where('position', '>=', from), count);
  return (last ? momentOf(last) : '') + AFTER_ALL;
}

/** The first stale position of each timeline that has one before `end`. */
export async function staleTimelines(books: LockedBooks, end: string): Promise<(Place & { position: string })[]> {
  const stale = await selectMovements(books)
    .select(['branchId', 'productId', 'position', 'kind'])
    .where(IS_STALE)
    .where('position', '<', end)
    .orderBy('position', 'desc')
    .execute();
  const first = new Map(stale.map((row) => [`${row.branchId}:${row.productId}`, row]));
  // A lot's arrival may have moved to after its first animals left, so its timeline is walked from the start.
  for (const row of stale)
    if (row.kind === 'livestock') first.set(`${row.branchId}:${row.productId}`, { ...row, position: '' });
  return [...first.values()] as (Place & { position: string })[];
}

export function movementsAt(
  books: LockedBooks,
  place: Place,
  narrow: (query: BookQuery) => BookQuery,
): Promise<StockMovement[]> {
  return books.loadWhere('movements', (query) =>
    narrow(query.where('branchId', '=', place.branchId).where('productId', '=', place.productId)),
  );
}

/** The first or last standing movement of a timeline that matches. */
export async function standingMovement(
  books: LockedBooks,
  place: Place,
  which: 'first' | 'last',
  narrow = (query: BookQuery): BookQuery => query,
): Promise<StockMovement | undefined> {
  const [found] = await movementsAt(books, place, (query) =>
    narrow(query.where('voidReason', 'is', null))
      .orderBy('position', which === 'first' ? 'asc' : 'desc')
      .limit(sql.lit(1)),
  );
  return found;
}
