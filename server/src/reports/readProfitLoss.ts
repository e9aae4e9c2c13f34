import { profitLoss, REPORTED_BATCH_FIELDS, REPORTED_TOTALS, type ProfitLoss, type ReportScope } from '@butcher/domain';
import { sql, type AliasedRawBuilder, type RawBuilder } from 'kysely';
import type { Queries } from '../db/schema';

const summed = <Column extends string>(columns: readonly Column[]): AliasedRawBuilder<number, Column>[] =>
  columns.map((column) => sql<number>`sum(${sql.ref(column)})`.as(column));

/** The ids of daily totals start with `<day>:`, and `;` is the character after `:`. */
function idWithinDays(from: string, to: string): RawBuilder<boolean> {
  return sql<boolean>`id >= ${from} and id < ${`${to};`}`;
}

/** Reads daily totals and never a sale, so its cost goes by the days asked for and not by how busy they were. */
export async function readProfitLoss(tx: Queries, businessId: string, scope: ReportScope): Promise<ProfitLoss> {
  const { from, to, branchId } = scope;
  const inScope = sql<boolean>`"businessId" = ${businessId} ${branchId ? sql`and "branchId" = ${branchId}` : sql``}`;

  const days = await tx
    .selectFrom('dayTotals')
    .select(['day', ...summed(REPORTED_TOTALS)])
    .where(inScope)
    .where(idWithinDays(from, to))
    // A day whose records were all undone is left with a row of zeros.
    .where((row) => row.or([...REPORTED_TOTALS, 'receivedG' as const].map((total) => row(total, '!=', 0))))
    .groupBy('day')
    .orderBy('day')
    .execute();

  const sold = tx
    .selectFrom('productDays')
    .select(['productId', ...summed(['qty', 'revenueMinor', 'cogsMinor'])])
    .where(inScope)
    .where(idWithinDays(from, to))
    .groupBy('productId');
  const products = await tx
    .selectFrom(sold.as('sold'))
    .innerJoin('products', 'products.id', 'sold.productId')
    .selectAll('sold')
    .select(['name', 'unit'])
    .where('businessId', '=', businessId)
    .orderBy('name')
    .execute();

  const batches = await tx
    .selectFrom('batches')
    .select(REPORTED_BATCH_FIELDS)
    .where(inScope)
    .where('day', '>=', from)
    .where('day', '<=', to)
    .where('status', '=', 'completed')
    .orderBy('day', 'desc')
    .orderBy('createdAt', 'desc')
    .orderBy('seq', 'desc')
    .execute();

  return profitLoss(scope, days, products, batches);
}
