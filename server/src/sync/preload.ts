import {
  clockOf,
  dayAt,
  rowMadeBy,
  stockLevelId,
  totalIdsOf,
  type Actor,
  type Collection,
  type Command,
  type PushItem,
  type ParsedCommand,
  type RowKey,
} from '@butcher/domain';
import type { LockedBooks } from '../db/lockedBooks';
import { rowsNeededBy } from './bringBack';

type Want = (collection: Collection, id: string) => void;

/** More than one transaction gets to. */
const MOST_NAMED = 2000;

function wantTotalsOf(command: Command, named: RowKey[], day: string, actor: Actor, want: Want): void {
  if (!('branchId' in command.payload)) return;
  const { branchId } = command.payload;
  const isSale = command.type === 'sale.record';
  const ids = totalIdsOf(branchId, day);
  want('dayTotals', ids.day);
  for (const [collection, productId] of named) {
    if (collection !== 'products') continue;
    want('stockLevels', stockLevelId(branchId, productId));
    if (isSale) want('productDays', ids.ofProduct(productId));
  }
  if (!isSale) return;
  want('saleCounters', branchId);
  want('sellerDays', ids.ofSeller(actor.userId));
}

/**
 * Reads in bulk what the items will likely touch. That only saves queries: a rule gets anything else by asking.
 * Resolves to whether every row that they name is known to be there.
 */
export async function preload(
  books: LockedBooks,
  actor: Actor,
  submissions: { item: PushItem; parsed: ParsedCommand }[],
  now: string,
): Promise<boolean> {
  const { businessId } = actor;
  await books.loadAll([
    ['business', businessId],
    ['settings', businessId],
  ]);
  const [business, settings] = [books.get('business', businessId), books.get('settings', businessId)];
  const wanted = new Map<Collection, Set<string>>();
  const want: Want = (collection, id) => {
    if (!wanted.get(collection)?.add(id)) wanted.set(collection, new Set([id]));
  };

  const needed: RowKey[] = [];
  for (const { item, parsed } of submissions) {
    want('rejections', item.clientId);
    if (!parsed.ok || !business || !settings || needed.length > MOST_NAMED) continue;
    const named = rowsNeededBy(parsed.command, actor);
    const made = rowMadeBy(parsed.command);
    if (made) want(made[0], made[1]);
    for (const [collection, id] of named) want(collection, id);
    wantTotalsOf(parsed.command, named, dayAt(item.offline ? item.at : now, clockOf(business, settings)), actor, want);
    needed.push(...named);
  }
  for (const [collection, ids] of wanted) await books.load(collection, ids);
  return needed.length <= MOST_NAMED && needed.every(([collection, id]) => books.get(collection, id));
}
