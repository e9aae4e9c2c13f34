import { addDays } from '@butcher/domain';
import type { BookQuery } from '../db/bookRows';
import type { Queries } from '../db/schema';
import { HttpProblem } from '../http/errors';
import type { Paging } from './listPage';

/** Every movement of a cashier's comes with one of these records of theirs, or with the void of their sale. */
const CASHIERS_RECORDS = ['sales', 'returns', 'adjustments'] as const;

async function firstDayOf(tx: Queries, businessId: string, cashierId: string): Promise<string | undefined> {
  const days: string[] = [];
  for (const table of CASHIERS_RECORDS) {
    const first = await tx
      .selectFrom(table)
      .select('day')
      .where('businessId', '=', businessId)
      .where('createdBy', '=', cashierId)
      .orderBy('day')
      .limit(1)
      .executeTakeFirst();
    if (first) days.push(first.day);
  }
  return days.sort()[0];
}

/** One look into the index for each product that the branch has stocked. */
async function positionInBranch(
  tx: Queries,
  businessId: string,
  branchId: string,
  end: 'min' | 'max',
): Promise<string | null> {
  const { position } = await tx
    .selectFrom('stockLevels as level')
    .select(({ fn, selectFrom }) =>
      fn[end]<string | null>(
        selectFrom('movements')
          .select((movement) => movement.fn[end]('position').as('position'))
          .whereRef('businessId', '=', 'level.businessId')
          .whereRef('branchId', '=', 'level.branchId')
          .whereRef('productId', '=', 'level.productId'),
      ).as('position'),
    )
    .where('businessId', '=', businessId)
    .where('branchId', '=', branchId)
    .executeTakeFirstOrThrow();
  return position;
}

/**
 * Movements have no index by branch alone or by author, since each index slows every sale. This keeps a list from
 * walking the years in which that branch or cashier did nothing.
 */
export async function withinMovementDays(
  tx: Queries,
  businessId: string,
  all: BookQuery,
  { branchId, productId, createdBy }: Record<string, string | undefined>,
  { from, to }: Paging,
): Promise<BookQuery> {
  if (productId && !branchId)
    throw new HttpProblem('INVALID', "branchId: A product's movements are listed by branch", { field: 'branchId' });

  // Movements are indexed by position, which starts with the time. A business day is within two days of that.
  const since = (query: BookQuery, day: string): BookQuery => query.where('position', '>=', addDays(day, -2));
  let matching = from ? since(all, from) : all;
  if (to && to < '9999') matching = matching.where('position', '<', addDays(to, 3));
  if (createdBy) {
    const firstDay = await firstDayOf(tx, businessId, createdBy);
    return firstDay ? since(matching, firstDay) : matching.where((row) => row.or([]));
  }
  if (!branchId || productId) return matching;
  return matching
    .where('position', '>=', await positionInBranch(tx, businessId, branchId, 'min'))
    .where('position', '<=', await positionInBranch(tx, businessId, branchId, 'max'));
}
