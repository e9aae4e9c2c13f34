import { COSTED_COLLECTIONS, isOneOf, RECENT_COMMANDS, SHIFT_COLLECTIONS } from '@butcher/domain';
import { sql } from 'kysely';
import { selectBook, unindexed, type BookQuery } from './bookRows';
import type { Queries } from './schema';

export type CostedCollection = (typeof COSTED_COLLECTIONS)[number];

export function openShiftIds(tx: Queries, businessId: string, cashierId?: string): BookQuery {
  return selectBook(tx, businessId, 'shifts')
    .clearSelect()
    .select('id')
    .where('status', '=', 'open')
    .$if(!!cashierId, (query) => query.where(unindexed('cashierId'), '=', cashierId ?? '')) as BookQuery;
}

/** The ids of the newest rows outside open shifts: as many as a phone keeps of them. */
export function newestIds(tx: Queries, businessId: string, collection: CostedCollection): BookQuery {
  return selectBook(tx, businessId, collection)
    .clearSelect()
    .select('id')
    .$if(isOneOf(SHIFT_COLLECTIONS, collection), (query) =>
      query.where(sql`"shiftId"`, 'not in', openShiftIds(tx, businessId)),
    )
    .orderBy('day', 'desc')
    .orderBy('createdAt', 'desc')
    .orderBy('seq', 'desc')
    .limit(RECENT_COMMANDS) as BookQuery;
}
