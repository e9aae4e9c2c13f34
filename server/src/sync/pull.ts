import {
  addDays,
  COSTED_COLLECTIONS,
  DAY_COLLECTIONS,
  isOneOf,
  maySeeCollection,
  oldestHeldDay,
  OPEN_COLLECTIONS,
  SHIFT_COLLECTIONS,
  STATE_COLLECTIONS,
  SYNCED_COLLECTIONS,
  visibleRow,
  type Actor,
  type PullPage,
  type SyncedCollection,
} from '@butcher/domain';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { readBooks } from '../costing/settledBooks';
import { selectBook, type BookQuery } from '../db/bookRows';
import { runBuiltOnce } from '../db/builtOnce';
import { newestIds, openShiftIds } from '../db/heldRows';
import { decodeRow, type Columns } from '../db/rowCodec';
import type { Queries } from '../db/schema';
import { readCursor, writeCursor, type Position } from './cursor';

/** Per collection. It is above what one command can write, so that every page gets somewhere. */
const PAGE_ROWS = 1000;
/** Enough to suggest a float from the last count. */
const CLOSED_SHIFT_DAYS = 7;

/** The queries for the older rows that a fresh copy still needs. */
function standingRows(tx: Queries, actor: Actor, collection: SyncedCollection, today: string): BookQuery[] {
  const all = selectBook(tx, actor.businessId, collection);
  if (isOneOf(STATE_COLLECTIONS, collection)) return [all];
  if (isOneOf(DAY_COLLECTIONS, collection)) return [all.where('id', '>=', oldestHeldDay(today))];
  const newest = isOneOf(COSTED_COLLECTIONS, collection)
    ? [all.where('id', 'in', newestIds(tx, actor.businessId, collection))]
    : [];
  if (isOneOf(SHIFT_COLLECTIONS, collection)) {
    const cashierId = actor.role === 'owner' ? undefined : actor.userId;
    return [all.where('shiftId', 'in', openShiftIds(tx, actor.businessId, cashierId)), ...newest];
  }
  const open = isOneOf(OPEN_COLLECTIONS, collection) ? [all.where('status', '=', 'open')] : newest;
  if (collection !== 'shifts') return open;
  return [...open, all.where('status', '!=', 'open').where('day', '>=', addDays(today, -CLOSED_SHIFT_DAYS))];
}

/** Lists in version order, each with one row more than a page holds if there are that many. */
async function readChanges(
  tx: Queries,
  actor: Actor,
  collection: SyncedCollection,
  { version, resetFloor }: Position,
  today: string,
): Promise<Columns[][]> {
  const { businessId } = actor;
  const floor = Math.max(version, resetFloor ?? 0);
  const limit = PAGE_ROWS + 1;
  const lists = [
    await runBuiltOnce(tx, `changed ${collection}`, [businessId, floor, limit], () =>
      selectBook(tx, businessId, collection).where('version', '>', floor).orderBy('version').limit(limit),
    ),
  ];
  if (floor === version) return lists;

  // As a sum, so that the database narrows by the query's own index rather than walk every version.
  const rowVersion = sql<number>`version + 0`;
  for (const standing of standingRows(tx, actor, collection, today)) {
    const older = standing.where(rowVersion, '>', version).where(rowVersion, '<=', floor);
    lists.push(await older.orderBy(rowVersion).limit(limit).execute());
  }
  return lists;
}

function sortIntoPage(
  actor: Actor,
  found: [SyncedCollection, Columns[]][],
  upTo: number,
  serverTime: string,
): Pick<PullPage, 'changes' | 'removed'> {
  const changes: Record<string, object[]> = {};
  const removed: PullPage['removed'] = {};
  const oldestDay = oldestHeldDay(serverTime);
  for (const [collection, stored] of found) {
    for (const columns of stored) {
      if (Number(columns.version) > upTo) break;
      if (isOneOf(DAY_COLLECTIONS, collection) && String(columns.day) < oldestDay) continue;
      const row = decodeRow(collection, columns);
      const visible = visibleRow(actor, collection, row);
      if ('deleted' in row && row.deleted) (removed[collection] ??= []).push(row.id);
      else if (visible) (changes[collection] ??= []).push(visible);
    }
  }
  return { changes, removed };
}

export function pull(context: ServerContext, actor: Actor, since: string | undefined): Promise<PullPage> {
  return readBooks(context.database, actor.businessId, async (tx, head) => {
    const serverTime = context.now().toISOString();
    const from = readCursor(since, actor, head);
    const collections =
      from.version < head.version ? SYNCED_COLLECTIONS.filter((collection) => maySeeCollection(actor, collection)) : [];

    let upTo = head.version;
    const found: [SyncedCollection, Columns[]][] = [];
    for (const collection of collections) {
      for (const stored of await readChanges(tx, actor, collection, from, serverTime.slice(0, 10))) {
        const firstLeftOut = stored[PAGE_ROWS];
        if (firstLeftOut) upTo = Math.min(upTo, Number(firstLeftOut.version) - 1);
        found.push([collection, stored]);
      }
    }

    const hasMore = upTo < head.version;
    const cursor = writeCursor({ scope: from.scope, version: upTo, resetFloor: hasMore ? from.resetFloor : null });
    const { resetBegins } = from;
    return {
      cursor,
      hasMore,
      reset: from.resetFloor !== null,
      resetBegins,
      serverTime,
      branchIds: actor.branchIds,
      ...sortIntoPage(actor, found, upTo, serverTime),
    };
  });
}
