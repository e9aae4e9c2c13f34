import { sql, type RawBuilder } from 'kysely';
import type { Audit } from './audit';

/** Every coin spent on meat is in stock, or was sold, wasted or corrected. It needs none of the rules' code. */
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
