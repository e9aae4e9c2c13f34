import {
  clockOf,
  dayAt,
  dayTotalsId,
  productDayId,
  rowMadeBy,
  rowsNamedBy,
  sellerDayId,
  stockLevelId,
  type Actor,
  type Collection,
  type Command,
  type PushItem,
  type ParsedCommand,
} from '@butcher/domain';
import type { LockedBooks } from '../db/lockedBooks';

type Want = (collection: Collection, id: string) => void;

function wantRowsOf(command: Command, day: string, actor: Actor, want: Want): void {
  const { payload } = command;
  const made = rowMadeBy(command);
  const named = rowsNamedBy(command);
  for (const key of made ? [made, ...named] : named) want(...key);
  if (!('branchId' in payload)) return;

  const { branchId } = payload;
  const isSale = command.type === 'sale.record';
  want('dayTotals', dayTotalsId({ branchId, day }));
  for (const [collection, productId] of named) {
    if (collection !== 'products') continue;
    want('stockLevels', stockLevelId(branchId, productId));
    if (isSale) want('productDays', productDayId({ branchId, day }, productId));
  }
  if (!isSale) return;
  want('saleCounters', branchId);
  want('sellerDays', sellerDayId({ branchId, day }, actor.userId));
}

/** Reads in bulk what the items will likely touch. It only saves queries: a rule gets anything else by asking. */
export async function preload(
  books: LockedBooks,
  actor: Actor,
  submissions: { item: PushItem; parsed: ParsedCommand }[],
  now: string,
): Promise<void> {
  const [business, settings] = await books.consult(
    () => [books.get('business', actor.businessId), books.get('settings', actor.businessId)] as const,
  );
  const wanted = new Map<Collection, Set<string>>();
  const want: Want = (collection, id) =>
    void wanted.set(collection, (wanted.get(collection) ?? new Set<string>()).add(id));
  for (const { item, parsed } of submissions) {
    want('rejections', item.clientId);
    if (parsed.ok && business && settings)
      wantRowsOf(parsed.command, dayAt(item.offline ? item.at : now, clockOf(business, settings)), actor, want);
  }
  for (const [collection, ids] of wanted) await books.load(collection, ids);
}
