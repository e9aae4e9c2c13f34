import { sql, type RawBuilder } from 'kysely';

/** The ids of daily totals start with `<day>:`, and `;` is the character after `:`. */
export function idWithinDays(from: string, to: string): RawBuilder<boolean> {
  return sql<boolean>`id >= ${from} and id < ${`${to};`}`;
}

/** A null branch means all of the business's. */
export function inBranch(businessId: string, branchId: string | null): RawBuilder<boolean> {
  return sql<boolean>`"businessId" = ${businessId} ${branchId ? sql`and "branchId" = ${branchId}` : sql``}`;
}

/** What a row of `movements` adds to the value of the stock, as `postingsOf` has it. */
export const STOCK_CHANGE = sql<number>`case when qty < 0 then -"costMinor" else "costMinor" end + "correctionMinor"`;
