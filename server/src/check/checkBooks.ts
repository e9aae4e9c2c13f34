import type { Database } from '../db/database';
import { Audit, type Difference } from './audit';
import { checkBalances } from './checkBalances';
import { checkDays } from './checkDays';
import { checkShifts } from './checkShifts';
import { checkMeatIsAccountedFor, checkStockLevels } from './checkStock';

/**
 * Recomputes every running total from the records, and returns how many businesses it looked at. It shares no posting
 * code with the rules, so a fault in them shows. Each business is read at one instant, so the server can keep running.
 */
export async function checkBooks(database: Database, report: (difference: Difference) => void): Promise<number> {
  const businesses = await database.queries.selectFrom('heads').select('businessId').orderBy('businessId').execute();
  for (const { businessId } of businesses) await checkBusiness(database, businessId, report);
  return businesses.length;
}

export function checkBusiness(
  database: Database,
  businessId: string,
  report: (difference: Difference) => void,
): Promise<void> {
  return database.read(async (tx) => {
    const audit = await Audit.begin(tx, businessId, report);
    await checkStockLevels(audit);
    await checkBalances(audit);
    await checkDays(audit, await checkShifts(audit));
    await checkMeatIsAccountedFor(audit);
  });
}
