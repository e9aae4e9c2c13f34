import { postingsOf, REPORTED_TOTALS, TAKINGS_TOTALS, type Totals, type Write } from '@butcher/domain';
import { sql } from 'kysely';
import { readBooks } from '../costing/settledBooks';
import { ACCOUNTS } from '../db/accountTables';
import type { Database } from '../db/database';
import { Audit, type Difference } from './audit';
import { checkMeatIsAccountedFor } from './checkMeat';
import { checkShifts } from './checkShifts';
import { walkRecords } from './walkRecords';

const MONEY_RECORDS = ['expenses', 'drawerMoves', 'supplierEntries', 'customerEntries', 'deposits'] as const;

const DAY_FIGURES = [
  ...REPORTED_TOTALS,
  ...TAKINGS_TOTALS,
  ...(['refundsMinor', 'wastedG', 'receivedG', 'stockChangeMinor', 'depositChangeMinor'] as const),
];

/** A balance is what the records post, and also what the lines of the account add up to. */
async function checkBalances(audit: Audit, totals: Totals): Promise<void> {
  for (const [parties, entries, partyId] of ACCOUNTS) {
    await audit.compareAll(parties, ['balanceMinor'], totals[parties]);
    const listed = await audit.tx
      .selectFrom(entries)
      .select([sql.ref<string>(partyId).as('id'), sql<number>`sum("changeMinor")`.as('balanceMinor')])
      .where('businessId', '=', audit.businessId)
      .groupBy(partyId)
      .execute();
    for (const { id, ...sum } of listed) audit.compare(entries, id, ['balanceMinor'], sum, totals[parties].get(id));
  }
}

/** The business is read at one instant, so the server can keep running. */
export function checkBusiness(
  database: Database,
  businessId: string,
  report: (difference: Difference) => void,
): Promise<void> {
  return readBooks(database, businessId, async (tx) => {
    const audit = await Audit.begin(tx, businessId, report);
    const { totals, holdings, differences } = await walkRecords(audit);
    differences.forEach((difference) => report(difference));
    await audit.compareAll('stockLevels', ['qty', 'valueMinor', 'avgCostMinor'], holdings);

    for (const collection of MONEY_RECORDS)
      for await (const row of audit.rows(collection))
        totals.add(postingsOf({ collection, row } as Write, audit.unitOf));
    await checkBalances(audit, totals);
    await audit.compareAll('orders', ['heldMinor'], totals.orders);
    await checkShifts(audit, totals);
    await audit.compareAll('dayTotals', DAY_FIGURES, totals.dayTotals);
    await audit.compareAll('productDays', ['qty', 'revenueMinor', 'cogsMinor'], totals.productDays);
    await audit.compareAll('sellerDays', ['revenueMinor', 'refundsMinor', 'saleCount', 'soldG'], totals.sellerDays);
    await checkMeatIsAccountedFor(audit);
  });
}

/** Recomputes every cost, total and balance from the records, and returns how many businesses it looked at. */
export async function checkBooks(database: Database, report: (difference: Difference) => void): Promise<number> {
  const businesses = await database.queries.selectFrom('heads').select('businessId').orderBy('businessId').execute();
  for (const { businessId } of businesses) await checkBusiness(database, businessId, report);
  return businesses.length;
}
