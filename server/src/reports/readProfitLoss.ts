import {
  compareText,
  periodBefore,
  profitLoss,
  REPORTED_BATCH_FIELDS,
  REPORTED_TOTALS,
  TAKINGS_TOTALS,
  type BranchDayTotals,
  type ProfitLoss,
  type ReportScope,
} from '@butcher/domain';
import { sql, type AliasedRawBuilder } from 'kysely';
import type { Queries } from '../db/schema';
import { idWithinDays, inBranch } from './conditions';
import { readWorth } from './readWorth';

const summed = <Column extends string>(columns: readonly Column[]): AliasedRawBuilder<number, Column>[] =>
  columns.map((column) => sql<number>`sum(${sql.ref(column)})`.as(column));

function readTotals(tx: Queries, businessId: string, { from, to, branchId }: ReportScope): Promise<BranchDayTotals[]> {
  return (
    tx
      .selectFrom('dayTotals')
      .select(['day', 'branchId', ...REPORTED_TOTALS, ...TAKINGS_TOTALS])
      .where(inBranch(businessId, branchId))
      .where(idWithinDays(from, to))
      // A day whose records were all undone is left with a row of zeros.
      .where((row) =>
        row.or([...REPORTED_TOTALS, ...TAKINGS_TOTALS, 'receivedG' as const].map((total) => row(total, '!=', 0))),
      )
      .orderBy('id')
      .execute()
  );
}

/** Reads daily totals and never a sale, so its cost goes by the days asked for and not by how busy they were. */
export async function readProfitLoss(tx: Queries, businessId: string, scope: ReportScope): Promise<ProfitLoss> {
  const { from, to, branchId } = scope;
  const inScope = inBranch(businessId, branchId);
  const totals = await readTotals(tx, businessId, scope);
  const before = periodBefore(scope);
  const earlier = before && { ...before, totals: await readTotals(tx, businessId, { ...before, branchId }) };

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
    .select(['name', 'unit', 'category'])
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

  const expenses = await tx
    .selectFrom('expenses')
    .select(['category', sql<number>`sum("amountMinor" - "vatMinor")`.as('amountMinor')])
    .where(inScope)
    .where('day', '>=', from)
    .where('day', '<=', to)
    .where('voidReason', 'is', null)
    .groupBy('category')
    .execute();
  expenses.sort((a, b) => b.amountMinor - a.amountMinor || compareText(a.category, b.category));

  const atEnd = await readWorth(tx, businessId, branchId, to);
  return profitLoss(scope, { totals, earlier, products, batches, expenses, atEnd });
}
