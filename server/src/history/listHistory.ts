import { saleAsOnReceipt, visibleRow, type Actor, type Collection, type ListPage, type Rows } from '@butcher/domain';
import { selectBook, unindexed, type BookQuery } from '../db/bookRows';
import type { Queries } from '../db/schema';
import type { History } from './histories';
import { listPage, type Paging } from './listPage';
import { withinMovementDays } from './movementDays';

type Filters = Record<string, string | undefined>;

export function visiblePage<C extends Collection>(
  actor: Actor,
  collection: C,
  page: ListPage<Rows[C]>,
): ListPage<object> {
  return { ...page, data: page.data.flatMap((row) => visibleRow(actor, collection, row) ?? []) };
}

/** The filter that leaves only a few rows, however old the shop. */
function narrowestOf(filters: Filters): string | undefined {
  if (filters.status === 'open') return 'status';
  return ['code', 'saleId', 'shiftId'].find((column) => column in filters);
}

function selectMatching(tx: Queries, actor: Actor, collection: Collection, filters: Filters): BookQuery {
  const narrowest = narrowestOf(filters);
  let query = selectBook(tx, actor.businessId, collection);
  // The index of codes does not start with the business, so it must be the only one left to choose.
  if (narrowest === 'code') query = query.clearWhere().where(unindexed('businessId'), '=', actor.businessId);
  for (const [column, value] of Object.entries(filters))
    query = query.where(narrowest && column !== narrowest ? unindexed(column) : column, '=', value);

  if (actor.role === 'owner') return query;
  return actor.branchIds.length > 0
    ? query.where(unindexed('branchId'), 'in', actor.branchIds)
    : query.where((row) => row.or([]));
}

/** A cashier gets their own rows, and by its code any sale of their branches, as its receipt shows it. */
export async function listHistory(
  tx: Queries,
  actor: Actor,
  { collection, ownBy }: History,
  asked: Filters,
  paging: Paging,
): Promise<ListPage<object>> {
  if (actor.role !== 'owner' && asked.code) {
    const page = await listPage('sales', selectMatching(tx, actor, 'sales', asked), paging);
    return { ...page, data: page.data.map((sale) => visibleRow(actor, 'sales', sale) ?? saleAsOnReceipt(sale)) };
  }

  const filters = actor.role === 'owner' ? asked : { ...asked, [ownBy ?? 'createdBy']: actor.userId };
  let matching = selectMatching(tx, actor, collection, filters);
  if (ownBy && asked[ownBy]) matching = matching.where(unindexed(ownBy), '=', asked[ownBy]);
  if (collection === 'movements') matching = await withinMovementDays(tx, actor.businessId, matching, filters);
  return visiblePage(actor, collection, await listPage(collection, matching, paging));
}
