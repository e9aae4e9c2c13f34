import {
  addDays,
  clockOf,
  compareText,
  dayAt,
  EVIDENCE_DAYS,
  PATTERN_RULES,
  settledTotals,
  type Adjustment,
  type Collection,
  type CountFinding,
  type Evidence,
  type Rows,
  type Sale,
  type StockTake,
} from '@butcher/domain';
import { sql } from 'kysely';
import { findRow, findRows, findRowsBy, selectBook, unindexed, type BookQuery } from '../db/bookRows';
import { inChunks } from '../db/builtOnce';
import type { Queries } from '../db/schema';

function findingsOf(adjustments: Adjustment[], takes: StockTake[]): CountFinding[] {
  const single = adjustments
    .filter(({ kind }) => kind === 'count')
    .map(({ id, createdAt, day, productId, qty }): CountFinding => ({
      refType: 'adjustment',
      refId: id,
      createdAt,
      day,
      productId,
      qty,
    }));
  const sheets = takes.flatMap(({ id, lines }) =>
    lines.map(({ countedAt, day, productId, qty }): CountFinding => ({
      refType: 'take',
      refId: id,
      createdAt: countedAt,
      day,
      productId,
      qty,
    })),
  );
  return [...single, ...sheets].sort((a, b) => compareText(a.createdAt, b.createdAt));
}

async function revenueByProduct(
  tx: Queries,
  businessId: string,
  branchId: string,
  from: string,
): Promise<Map<string, number>> {
  const rows = await tx
    .selectFrom('productDays')
    .select(({ fn }) => ['productId', fn.sum<number>('revenueMinor').as('revenueMinor')])
    .where('businessId', '=', businessId)
    // Its id starts with the day.
    .where('id', '>=', from)
    .where('branchId', '=', branchId)
    .groupBy('productId')
    .execute();
  return new Map(rows.map(({ productId, revenueMinor }) => [productId, Math.max(Number(revenueMinor), 0)]));
}

/** Customers whom staff added, and whom the owner has neither confirmed nor given a credit limit. */
async function readStrangers(
  tx: Queries,
  businessId: string,
  from: string,
): Promise<Pick<Evidence, 'strangers' | 'strangersCredit'>> {
  const unconfirmed = selectBook(tx, businessId, 'confirmations')
    .clearSelect()
    .select('refId')
    .where('kind', '=', 'newCustomer')
    .where('status', '!=', 'confirmed') as BookQuery;
  const credit = await findRows(tx, businessId, 'customerEntries', (query) =>
    query.where('customerId', 'in', unconfirmed).where('day', '>=', from).where('kind', '=', 'credit'),
  );
  const customers = await findRowsBy(tx, businessId, 'customers', 'id', [
    ...new Set(credit.map((entry) => entry.customerId)),
  ]);
  return {
    strangers: customers.filter(({ creditLimitMinor }) => creditLimitMinor === null),
    strangersCredit: credit.sort((a, b) => compareText(b.createdAt, a.createdAt)),
  };
}

/** Null for a branch in which nobody has worked lately. Of its sales, only the amended ones are read. */
export async function readEvidence(
  tx: Queries,
  businessId: string,
  branchId: string,
  now: string,
): Promise<Evidence | null> {
  const business = await findRow(tx, businessId, 'business', businessId);
  const settings = await findRow(tx, businessId, 'settings', businessId);
  if (!business || !settings) return null;
  const today = dayAt(now, clockOf(business, settings));
  const from = addDays(today, -EVIDENCE_DAYS);

  const recent = <C extends Collection>(collection: C, narrow = (query: BookQuery) => query): Promise<Rows[C][]> =>
    findRows(tx, businessId, collection, (query) =>
      narrow(query.where('branchId', '=', branchId).where('day', '>=', from)),
    );
  const standing = (query: BookQuery): BookQuery => query.where('voidReason', 'is', null);

  const longOpen = await findRows(tx, businessId, 'shifts', (query) =>
    query.where('status', '=', 'open').where('day', '<', from).where('branchId', '=', branchId),
  );
  const shifts = [...longOpen, ...(await recent('shifts'))];
  if (shifts.length === 0) return null;
  const amendedIn = shifts.filter((shift) => settledTotals(shift).voidCount + settledTotals(shift).cashChangeCount > 0);
  const adjustments = await recent('adjustments', standing);
  const counts = findingsOf(adjustments, await recent('takes', standing));

  const amendedSales: Sale[] = [];
  for (const shiftIds of inChunks(amendedIn.map(({ id }) => id))) {
    const isAmended = sql<boolean>`("voidReason" is not null or "earlierPayments" != '[]')`;
    amendedSales.push(
      ...(await findRows(tx, businessId, 'sales', (query) => query.where('shiftId', 'in', shiftIds).where(isAmended))),
    );
  }
  const alerts = await recent('alerts', (query) => query.where(unindexed('rule'), 'in', PATTERN_RULES));

  return {
    branchId,
    now,
    today,
    settings,
    shifts,
    amendedSales,
    counts,
    products: await findRows(tx, businessId, 'products'),
    members: await findRows(tx, businessId, 'members'),
    expenses: await recent('expenses', standing),
    waste: adjustments.filter(({ kind }) => kind === 'waste'),
    revenueMinor: counts.length > 0 ? await revenueByProduct(tx, businessId, branchId, from) : new Map(),
    confirmations: await recent('confirmations', (query) => query.where(unindexed('status'), '!=', 'withdrawn')),
    ...(await readStrangers(tx, businessId, from)),
    alerts: alerts.sort((a, b) => compareText(a.createdAt, b.createdAt)),
  };
}
