import { stockLevelId } from '@butcher/domain';
import { sql, type RawBuilder } from 'kysely';
import { Tally, type Audit } from './audit';

export async function checkStockLevels(audit: Audit): Promise<void> {
  const moved = await audit.tx
    .selectFrom('movements')
    .select([
      'branchId',
      'productId',
      sql<number>`sum(qty)`.as('qty'),
      sql<number>`sum(case when qty < 0 then -"costMinor" else "costMinor" end + "correctionMinor")`.as('valueMinor'),
    ])
    .where('businessId', '=', audit.businessId)
    .groupBy(['branchId', 'productId'])
    .execute();
  const levels = new Tally(moved.map(({ branchId, productId, ...sums }) => [stockLevelId(branchId, productId), sums]));
  await audit.compareAll('stockLevels', ['qty', 'valueMinor'], levels);
}

/** Every coin spent on meat is in stock, or was sold, wasted or corrected. This ties the records to the movements. */
export async function checkMeatIsAccountedFor(audit: Audit): Promise<void> {
  const { tx, businessId } = audit;
  const total = (table: string, amount: RawBuilder<unknown>): RawBuilder<number> =>
    sql`(select coalesce(sum(${amount}), 0) from ${sql.table(table)} where "businessId" = ${businessId})`;
  const standing = (column: string): RawBuilder<number> =>
    sql`case when "voidReason" is null then ${sql.ref(column)} else 0 end`;
  const gone = sql`"cogsMinor" + "wasteMinor" - "countCorrectionMinor" - "costCorrectionMinor"`;

  const { boughtMinor, accountedMinor } = await tx
    .selectNoFrom([
      sql<number>`${total('purchases', standing('totalMinor'))} + ${total('batches', standing('costMinor'))}`.as(
        'boughtMinor',
      ),
      sql<number>`${total('dayTotals', gone)} + ${total('stockLevels', sql`"valueMinor"`)}`.as('accountedMinor'),
    ])
    .executeTakeFirstOrThrow();
  audit.compare('business', businessId, ['boughtMinor'], { boughtMinor: accountedMinor }, { boughtMinor });
}
