import {
  addDays,
  COSTED_COLLECTIONS,
  DAY_COLLECTIONS,
  isOneOf,
  maySeeCollection,
  oldestAccountDay,
  oldestAskedDay,
  oldestHeldDay,
  OPEN_COLLECTIONS,
  seesOthers,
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
import { selectBook, unindexed, type BookQuery } from '../db/bookRows';
import { runBuiltOnce } from '../db/builtOnce';
import { newestIds, openShiftIds } from '../db/heldRows';
import { decodeRow, jsonColumns, type Columns } from '../db/rowCodec';
import type { Queries } from '../db/schema';
import { readCursor, writeCursor, type Position } from './cursor';

/** Per collection. It is above what one command can write, so that every page gets somewhere. */
const PAGE_ROWS = 1000;
/** Per collection, counting the rows' lists and payloads. */
const PAGE_BYTES = 1_000_000;
/** So few commands cannot make a large page, and a phone that keeps up is spared the weighing. */
const FEW_VERSIONS = 20;
/** Enough to suggest a float from the last count. */
const CLOSED_SHIFT_DAYS = 7;

/** The queries for the older rows that a fresh copy still needs. */
function standingRows(tx: Queries, actor: Actor, collection: SyncedCollection, today: string): BookQuery[] {
  const all = selectBook(tx, actor.businessId, collection);
  if (isOneOf(DAY_COLLECTIONS, collection)) return [all.where('id', '>=', oldestHeldDay(today))];
  if (collection === 'confirmations')
    return [
      all.where('day', '>=', oldestAskedDay(today)).where(unindexed('status'), 'in', ['open', 'missing']),
      all
        .where('kind', '=', 'supplier')
        .where('status', '=', 'open')
        .where(unindexed('day'), '<', oldestAskedDay(today)),
    ];
  const newest = isOneOf(COSTED_COLLECTIONS, collection)
    ? [all.where('id', 'in', newestIds(tx, actor.businessId, collection))]
    : [];
  const isAccount = collection === 'customerEntries' || collection === 'supplierEntries';
  if (isAccount && seesOthers(actor, collection)) newest.push(all.where('day', '>=', oldestAccountDay(today)));
  if (isOneOf(SHIFT_COLLECTIONS, collection)) {
    const cashierId = seesOthers(actor, collection) ? undefined : actor.userId;
    return [all.where('shiftId', 'in', openShiftIds(tx, actor.businessId, cashierId)), ...newest];
  }
  const open = isOneOf(OPEN_COLLECTIONS, collection) ? [all.where('status', '=', 'open')] : newest;
  if (collection === 'orders') return [...open, all.where('status', '!=', 'open').where('heldMinor', '>', 0)];
  if (collection !== 'shifts') return open;
  return [...open, all.where('status', '!=', 'open').where('day', '>=', addDays(today, -CLOSED_SHIFT_DAYS))];
}

/** Rows in version order, and the version of the first that the page has no room for. */
interface Listed {
  leftOut?: number;
  rowsUpTo(version: number): Promise<Columns[]>;
}

/**
 * Asks for the rows' sizes first, so that large ones are never all in memory, and none is read that another
 * collection's rows push onto a later page. The first version always goes whole.
 */
async function listWithinBytes(query: BookQuery, collection: SyncedCollection): Promise<Listed> {
  const lengths = jsonColumns(collection).map((column) => sql`octet_length(${sql.ref(column)})`);
  const bytes = sql<number>`${sql.join([sql.lit(0), ...lengths], sql` + `)}`.as('bytes');
  const sizes = await query
    .clearSelect()
    .select(['version', bytes])
    .limit(PAGE_ROWS + 1)
    .execute();
  let total = 0;
  const over = sizes.find(
    (size, index) => index === PAGE_ROWS || ((total += size.bytes) > PAGE_BYTES && size.version !== sizes[0]?.version),
  );
  return {
    leftOut: over && Number(over.version),
    async rowsUpTo(upTo) {
      const count = sizes.filter(({ version }) => Number(version) <= upTo).length;
      return count > 0 ? query.limit(count).execute() : [];
    },
  };
}

async function readChanges(
  tx: Queries,
  actor: Actor,
  collection: SyncedCollection,
  { version, resetFloor, behind }: Position & { behind: number },
  today: string,
): Promise<Listed[]> {
  const { businessId } = actor;
  const floor = isOneOf(STATE_COLLECTIONS, collection) ? version : Math.max(version, resetFloor ?? 0);
  const newer = (): BookQuery => selectBook(tx, businessId, collection).where('version', '>', floor).orderBy('version');
  const lists: Listed[] = [];
  if (behind > FEW_VERSIONS) lists.push(await listWithinBytes(newer(), collection));
  else {
    // Spelt out, since SQLite plans a statement again each time that its limit is a parameter.
    const limit = sql.lit(PAGE_ROWS + 1);
    const rows = await runBuiltOnce(tx, `changed ${collection}`, [businessId, floor], () => newer().limit(limit));
    lists.push({ leftOut: Number(rows[PAGE_ROWS]?.version), rowsUpTo: async () => rows });
  }
  if (floor === version) return lists;

  // As a sum, so that the database narrows by the query's own index rather than walk every version.
  const rowVersion = sql<number>`version + 0`;
  for (const standing of standingRows(tx, actor, collection, today)) {
    const older = standing.where(rowVersion, '>', version).where(rowVersion, '<=', floor);
    lists.push(await listWithinBytes(older.orderBy(rowVersion), collection));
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

    const position = { ...from, behind: head.version - from.version };
    const lists: [SyncedCollection, Listed][] = [];
    for (const collection of collections)
      for (const list of await readChanges(tx, actor, collection, position, serverTime.slice(0, 10)))
        lists.push([collection, list]);
    const upTo = Math.min(head.version, ...lists.flatMap(([, { leftOut }]) => (leftOut ? [leftOut - 1] : [])));
    const found: [SyncedCollection, Columns[]][] = [];
    for (const [collection, list] of lists) found.push([collection, await list.rowsUpTo(upTo)]);

    const hasMore = upTo < head.version;
    const cursor = writeCursor({ scope: from.scope, version: upTo, resetFloor: hasMore ? from.resetFloor : null });
    const { resetBegins } = from;
    return {
      cursor,
      hasMore,
      reset: from.resetFloor !== null,
      resetBegins,
      serverTime,
      role: actor.role,
      branchIds: actor.branchIds,
      ...sortIntoPage(actor, found, upTo, serverTime),
    };
  });
}
