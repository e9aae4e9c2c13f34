import {
  dayTotalsId,
  productDayId,
  REPORTED_TOTALS,
  sellerDayId,
  stockedQty,
  sumBy,
  type BranchDay,
  type Collection,
} from '@butcher/domain';
import { selectBook, type BookQuery } from '../db/bookRows';
import { idWithinDays } from '../reports/readProfitLoss';
import { Tally, type Audit } from './audit';

const DATED: Collection[] = [
  'sales',
  'returns',
  'expenses',
  'movements',
  'batches',
  'purchases',
  'dayTotals',
  'productDays',
  'sellerDays',
];

type DayTallies = Record<'days' | 'products' | 'sellers', Tally>;

interface Takings extends BranchDay {
  createdBy: string;
  revenueMinor: number;
  saleCount: number;
  lines: { productId: string; qty: number; revenueMinor: number; costMinor: number }[];
}

async function daysWithRecords(audit: Audit): Promise<string[]> {
  const days = new Set<string>();
  for (const collection of DATED) {
    const found = await selectBook(audit.tx, audit.businessId, collection)
      .clearSelect()
      .select('day')
      .distinct()
      .execute();
    for (const { day } of found) days.add(String(day));
  }
  return [...days];
}

async function tallyTakings(audit: Audit, day: string, { days, products, sellers }: DayTallies): Promise<void> {
  function add(takings: Takings, sign: 1 | -1): void {
    const { createdBy, revenueMinor, saleCount, lines } = takings;
    const sold = { revenueMinor, saleCount, soldG: sumBy(lines, (line) => audit.gramsIn(line)) };
    days.add(dayTotalsId(takings), { ...sold, cogsMinor: sumBy(lines, (line) => line.costMinor) }, sign);
    sellers.add(sellerDayId(takings, createdBy), sold, sign);
    for (const line of lines) {
      const figures = { qty: line.qty, revenueMinor: line.revenueMinor, cogsMinor: line.costMinor };
      products.add(productDayId(takings, line.productId), figures, sign);
    }
  }

  for await (const sale of audit.records('sales', 'day', day)) {
    const lines = sale.lines.map((line) => ({ ...line, revenueMinor: line.amountMinor }));
    if (sale.status === 'completed') add({ ...sale, revenueMinor: sale.totalMinor, saleCount: 1, lines }, 1);
  }
  for await (const refund of audit.records('returns', 'day', day)) {
    const lines = refund.lines.map((line) => ({ ...line, revenueMinor: line.refundMinor }));
    add({ ...refund, revenueMinor: refund.refundMinor, saleCount: 0, lines }, -1);
  }
}

async function tallyStock(audit: Audit, day: string, days: Tally): Promise<void> {
  for await (const movement of audit.records('movements', 'day', day)) {
    const { kind, qty, costMinor, correctionMinor } = movement;
    days.add(dayTotalsId(movement), {
      costCorrectionMinor: correctionMinor,
      ...(kind === 'waste' && { wasteMinor: costMinor, wastedG: -audit.gramsIn(movement) }),
      ...(kind === 'count' && { countCorrectionMinor: Math.sign(qty) * costMinor }),
      ...(kind === 'transferIn' && { receivedG: audit.gramsIn(movement) }),
    });
  }
  // An undone receipt leaves the day that it came in, so these go by the records and not by the movements.
  for await (const batch of audit.records('batches', 'day', day)) {
    const receivedG = sumBy(batch.cuts, (cut) => audit.gramsIn({ productId: cut.productId, qty: stockedQty(cut) }));
    if (!batch.voidReason) days.add(dayTotalsId(batch), { receivedG });
  }
  for await (const purchase of audit.records('purchases', 'day', day)) {
    const receivedG = sumBy(purchase.lines, (line) => audit.gramsIn(line));
    if (!purchase.voidReason) days.add(dayTotalsId(purchase), { receivedG });
  }
}

/** One day at a time, so that only that day's sums are in memory. */
export async function checkDays(audit: Audit, variances: Tally): Promise<void> {
  const closeDays = new Map<string, Tally>();
  for (const [id, variance] of variances) {
    const [day = ''] = id.split(':');
    closeDays.set(day, (closeDays.get(day) ?? new Tally()).set(id, variance));
  }

  for (const day of new Set([...(await daysWithRecords(audit)), ...closeDays.keys()])) {
    const tallies = { days: closeDays.get(day) ?? new Tally(), products: new Tally(), sellers: new Tally() };
    await tallyTakings(audit, day, tallies);
    await tallyStock(audit, day, tallies.days);
    for await (const expense of audit.records('expenses', 'day', day))
      if (!expense.voidReason) tallies.days.add(dayTotalsId(expense), { expensesMinor: expense.amountMinor });

    const ofDay = (query: BookQuery): BookQuery => query.where(idWithinDays(day, day));
    await audit.compareAll('dayTotals', [...REPORTED_TOTALS, 'wastedG', 'receivedG'], tallies.days, ofDay);
    await audit.compareAll('productDays', ['qty', 'revenueMinor', 'cogsMinor'], tallies.products, ofDay);
    await audit.compareAll('sellerDays', ['revenueMinor', 'saleCount', 'soldG'], tallies.sellers, ofDay);
  }
}
