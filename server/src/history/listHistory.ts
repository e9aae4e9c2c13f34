import {
  can,
  saleAsOnReceipt,
  seesOthers,
  visibleRow,
  type Actor,
  type Collection,
  type ListPage,
  type Rows,
} from '@butcher/domain';
import { selectBook, unindexed, type BookQuery } from '../db/bookRows';
import type { Queries } from '../db/schema';
import { HttpProblem } from '../http/errors';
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

/** The filter that leaves the fewest rows, where that is known. */
function narrowestOf(filters: Filters): string | undefined {
  if (filters.status === 'open' || filters.status === 'voided') return 'status';
  return ['code', 'number', 'saleId', 'orderId', 'shiftId', 'supplierId'].find((column) => column in filters);
}

/** Nearly every old record has the same status, so any other filter's index is better. */
function mayUseIndex(column: string, filters: Filters): boolean {
  const narrowest = narrowestOf(filters);
  return narrowest ? column === narrowest : column !== 'status' || Object.keys(filters).length === 1;
}

/** As a query of its own, or SQLite would rather walk the branch's sales in the list's order than sort one row. */
function numbered(tx: Queries, { businessId }: Actor, { branchId, number }: Filters): BookQuery {
  const sales = selectBook(tx, businessId, 'sales')
    .where('branchId', '=', branchId)
    .where('number', '=', Number(number));
  return sales.clearSelect().select('id') as BookQuery;
}

function selectMatching(tx: Queries, actor: Actor, collection: Collection, filters: Filters): BookQuery {
  let query = selectBook(tx, actor.businessId, collection);
  // The index of codes does not start with the business, so it must be the only one left to choose.
  if (filters.code) query = query.clearWhere().where(unindexed('businessId'), '=', actor.businessId);
  for (const [column, value] of Object.entries(filters)) {
    if (column === 'number') query = query.where('id', 'in', numbered(tx, actor, filters));
    else query = query.where(mayUseIndex(column, filters) ? column : unindexed(column), '=', value);
  }

  if (can(actor, 'workInAllBranches')) return query;
  return actor.branchIds.length > 0
    ? query.where(unindexed('branchId'), 'in', actor.branchIds)
    : query.where((row) => row.or([]));
}

/** A cashier gets their own rows, and by its code or number any sale of their branches, as its receipt shows it. */
export async function listHistory(
  tx: Queries,
  actor: Actor,
  { collection, ownBy }: History,
  asked: Filters,
  paging: Paging,
): Promise<ListPage<object>> {
  if (asked.number && !asked.branchId)
    throw new HttpProblem('INVALID', "branchId: A sale's number is its branch's", { field: 'branchId' });
  if (!seesOthers(actor, 'sales') && (asked.code || asked.number)) {
    const page = await listPage('sales', selectMatching(tx, actor, 'sales', asked), paging);
    return { ...page, data: page.data.map((sale) => visibleRow(actor, 'sales', sale) ?? saleAsOnReceipt(sale)) };
  }

  const filters = seesOthers(actor, collection) ? asked : { ...asked, [ownBy ?? 'createdBy']: actor.userId };
  let matching = selectMatching(tx, actor, collection, filters);
  if (ownBy && asked[ownBy]) matching = matching.where(unindexed(ownBy), '=', asked[ownBy]);
  if (collection === 'movements') matching = await withinMovementDays(tx, actor.businessId, matching, filters, paging);
  return visiblePage(actor, collection, await listPage(collection, matching, paging));
}
