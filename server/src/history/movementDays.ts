import { addDays } from '@butcher/domain';
import type { BookQuery } from '../db/bookRows';
import type { Queries } from '../db/schema';
import { HttpProblem } from '../http/errors';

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
async function dayOfBranch(
  tx: Queries,
  businessId: string,
  branchId: string,
  end: 'min' | 'max',
): Promise<string | null> {
  const { day } = await tx
    .selectFrom('stockLevels as level')
    .select(({ fn, selectFrom }) =>
      fn[end]<string | null>(
        selectFrom('movements')
          .select((movement) => movement.fn[end]('day').as('day'))
          .whereRef('businessId', '=', 'level.businessId')
          .whereRef('branchId', '=', 'level.branchId')
          .whereRef('productId', '=', 'level.productId'),
      ).as('day'),
    )
    .where('businessId', '=', businessId)
    .where('branchId', '=', branchId)
    .executeTakeFirstOrThrow();
  return day;
}

/**
 * Movements have no index by branch alone or by author, since each index slows every sale. This keeps a list from
 * walking the years in which that branch or cashier did nothing.
 */
export async function withinMovementDays(
  tx: Queries,
  businessId: string,
  matching: BookQuery,
  { branchId, productId, createdBy }: Record<string, string | undefined>,
): Promise<BookQuery> {
  if (productId && !branchId)
    throw new HttpProblem('INVALID', "branchId: A product's movements are listed by branch", { field: 'branchId' });

  if (createdBy) {
    const firstDay = await firstDayOf(tx, businessId, createdBy);
    // A change of the day's starting hour can date a void a day before its sale.
    return firstDay ? matching.where('day', '>=', addDays(firstDay, -1)) : matching.where((row) => row.or([]));
  }
  if (!branchId || productId) return matching;
  return matching
    .where('day', '>=', await dayOfBranch(tx, businessId, branchId, 'min'))
    .where('day', '<=', await dayOfBranch(tx, businessId, branchId, 'max'));
}
