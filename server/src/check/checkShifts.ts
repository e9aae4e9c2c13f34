import {
  amountFor,
  cashEffect,
  dayTotalsId,
  EMPTY_SHIFT_TOTALS,
  expectedCash,
  sumBy,
  tenderedBy,
  type DrawerMove,
  type Sale,
  type Shift,
  type ShiftTotals,
} from '@butcher/domain';
import { findRow } from '../db/bookRows';
import { addTo, Tally, type Audit } from './audit';

const TOTALS = Object.keys(EMPTY_SHIFT_TOTALS);

function totalsOfSale(audit: Audit, { lines, tenders, status }: Sale): Partial<ShiftTotals> {
  const cashMinor = tenderedBy(tenders, 'cash');
  if (status === 'voided') return { saleCount: 1, cashSalesMinor: cashMinor, voidCount: 1, voidedCashMinor: cashMinor };
  return {
    saleCount: 1,
    cashSalesMinor: cashMinor,
    cardSalesMinor: tenderedBy(tenders, 'card'),
    creditSalesMinor: tenderedBy(tenders, 'credit'),
    soldG: sumBy(lines, (line) => audit.gramsIn(line)),
    discountMinor: sumBy(lines, ({ productId, qty, listPriceMinor, unitPriceMinor }) =>
      amountFor(qty, Math.max(listPriceMinor - unitPriceMinor, 0), audit.unitOf(productId)),
    ),
  };
}

function totalsOfMove({ kind, amountMinor, cashierId, createdBy }: DrawerMove): Partial<ShiftTotals> {
  const othersMinor = cashierId === createdBy ? 0 : amountMinor;
  if (kind === 'expense') return { cashExpensesMinor: amountMinor, othersExpensesMinor: othersMinor };
  if (kind === 'repayment') return { cashRepaymentsMinor: amountMinor, othersRepaymentsMinor: othersMinor };
  return kind === 'payIn' ? { paidInMinor: amountMinor } : { paidOutMinor: amountMinor };
}

async function recomputeTotals(audit: Audit, shiftId: string): Promise<Record<string, number>> {
  const totals = {};
  for await (const sale of audit.records('sales', 'shiftId', shiftId)) addTo(totals, totalsOfSale(audit, sale));
  for await (const { method, refundMinor } of audit.records('returns', 'shiftId', shiftId))
    addTo(totals, { returnCount: 1, refundsMinor: refundMinor, cashRefundsMinor: method === 'cash' ? refundMinor : 0 });
  for await (const move of audit.records('drawerMoves', 'shiftId', shiftId))
    if (!move.voidReason) addTo(totals, totalsOfMove(move));
  return totals;
}

/** Its totals stopped at the count, so whatever else its records add up to must be its late cash. */
function checkCountedShift(audit: Audit, shift: Shift, countedCashMinor: number, cashMinor: number): void {
  const expectedCashMinor = expectedCash(shift);
  const recomputed = {
    expectedCashMinor,
    varianceMinor: countedCashMinor - expectedCashMinor,
    lateCashMinor: cashMinor - cashEffect(shift.totals),
  };
  audit.compare('shifts', shift.id, Object.keys(recomputed), shift, recomputed);
}

/** Returns the cash variance of each branch's day, by the id of its daily totals. */
export async function checkShifts(audit: Audit): Promise<Tally> {
  const variances = new Tally();
  for await (const shift of audit.rows('shifts')) {
    const { id, branchId, countedCashMinor, closedDay } = shift;
    const totals = await recomputeTotals(audit, id);
    if (countedCashMinor === null || closedDay === null) {
      audit.compare('shifts', id, TOTALS, shift.totals, totals);
      continue;
    }
    const cashMinor = cashEffect(totals);
    checkCountedShift(audit, shift, countedCashMinor, cashMinor);
    variances.add(dayTotalsId({ branchId, day: closedDay }), {
      cashVarianceMinor: countedCashMinor - shift.openingFloatMinor - cashMinor,
    });
  }

  for await (const { id, totals } of audit.rows('strayTotals')) {
    // Once its shift has arrived, the shift holds them.
    if (await findRow(audit.tx, audit.businessId, 'shifts', id)) continue;
    audit.compare('strayTotals', id, TOTALS, totals, await recomputeTotals(audit, id));
  }
  return variances;
}
