import { COSTED_COLLECTIONS, isOneOf, SYNCED_COLLECTIONS, type Write } from '@butcher/domain';
import { newestIds, openShiftIds } from '../db/heldRows';
import type { LockedBooks } from '../db/lockedBooks';

/** A page of a pull never splits a version, so one version must fit in a page. */
const ROWS_PER_VERSION = 500;

async function heldIds(books: LockedBooks, writes: Write[]): Promise<Set<unknown>> {
  const { tx, businessId } = books;
  const changed = COSTED_COLLECTIONS.filter((costed) => writes.some(({ collection }) => collection === costed));
  const queries = changed.map((collection) => newestIds(tx, businessId, collection));
  const held = new Set<unknown>();
  for (const query of changed.length > 0 ? [...queries, openShiftIds(tx, businessId)] : [])
    for (const { id } of await query.execute()) held.add(id);
  return held;
}

/** Gives new versions only to the rows that phones hold, or a year's correction would send them a year of sales. */
export async function commitCosts(books: LockedBooks, writes: Write[]): Promise<void> {
  const held = await heldIds(books, writes);
  function isHeld({ collection, row }: Write): boolean {
    if (isOneOf(COSTED_COLLECTIONS, collection)) return held.has(row.id) || ('shiftId' in row && held.has(row.shiftId));
    return isOneOf(SYNCED_COLLECTIONS, collection) && collection !== 'corrections';
  }

  const seen = writes.filter(isHeld);
  books.commitUnseen(writes.filter((write) => !isHeld(write)));
  for (let start = 0; start < seen.length; start += ROWS_PER_VERSION)
    books.commit(seen.slice(start, start + ROWS_PER_VERSION));
}
