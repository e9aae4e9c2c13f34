import { sql, type RawBuilder } from 'kysely';
import type { Audit } from './audit';

/** Every coin spent on meat is in stock, or was sold, wasted or corrected. It needs none of the rules' code. */
export async function checkMeatIsAccountedFor(audit: Audit): Promise<void> {
  const { tx, businessId } = audit;
  const total = (table: string, amount: RawBuilder<unknown>): RawBuilder<number> =>
    sql`(select coalesce(sum(${amount}), 0) from ${sql.table(table)} where "businessId" = ${businessId})`;
  const standing = (amount: RawBuilder<unknown>): RawBuilder<number> =>
    sql`case when "voidReason" is null then ${amount} else 0 end`;
  const billed = [
    total('purchases', standing(sql`"totalMinor"`)),
    total('batches', standing(sql`case when "lotId" is null then "costMinor" else 0 end`)),
    total('lots', standing(sql`"costMinor"`)),
    // The day's VAT paid is on meat and on expenses.
    total('expenses', standing(sql`"vatMinor"`)),
    total('dayTotals', sql`-"vatPaidMinor"`),
  ];
  const gone = sql`"cogsMinor" + "wasteMinor" - "countCorrectionMinor" - "costCorrectionMinor"`;

  const { boughtMinor, accountedMinor } = await tx
    .selectNoFrom([
      sql<number>`${sql.join(billed, sql` + `)}`.as('boughtMinor'),
      sql<number>`${total('dayTotals', gone)} + ${total('stockLevels', sql`"valueMinor"`)}`.as('accountedMinor'),
    ])
    .executeTakeFirstOrThrow();
  audit.compare('business', businessId, ['boughtMinor'], { boughtMinor: accountedMinor }, { boughtMinor });
}
