import { requireWithinLimit, type Draft } from '../books/draft';
import { refuse } from '../books/refusal';
import type { DrawerMove, ShiftTotals } from '../models';
import { addFigures } from '../money/arithmetic';
import { addToDay } from '../reports/dailyTotals';
import { cashEffect, EMPTY_SHIFT_TOTALS, expectedCash } from './expectedCash';
import type { Drawer } from './shiftAccess';
import { isCounted } from './shiftFigures';

/** A counted shift's figures never change, so cash that comes later is summed beside them. */
export function addToShift(draft: Draft, shiftId: string, changes: Partial<ShiftTotals>): void {
  const shift = draft.get('shifts', shiftId);
  if (shift?.closedDay && isCounted(shift)) {
    const cashMinor = cashEffect(changes);
    draft.put('shifts', { ...shift, lateCashMinor: shift.lateCashMinor + cashMinor });
    addToDay(draft, { branchId: shift.branchId, day: shift.closedDay }, { cashVarianceMinor: cashMinor }, -1);
    return;
  }

  const totals = addFigures((shift ?? draft.get('strayTotals', shiftId))?.totals ?? EMPTY_SHIFT_TOTALS, changes);
  requireWithinLimit(totals);
  if (!shift) return draft.put('strayTotals', { id: shiftId, totals });
  // Past the limit the shift could never be closed.
  requireWithinLimit({ expectedCashMinor: expectedCash({ openingFloatMinor: shift.openingFloatMinor, totals }) });
  draft.put('shifts', { ...shift, totals });
}

export function applyDrawerMove(draft: Draft, move: DrawerMove, sign: 1 | -1): void {
  const amountMinor = sign * move.amountMinor;
  const othersMinor = move.cashierId === move.createdBy ? 0 : amountMinor;
  const changes: Record<DrawerMove['kind'], Partial<ShiftTotals>> = {
    payIn: { paidInMinor: amountMinor },
    payOut: { paidOutMinor: amountMinor },
    supplierPayment: { paidOutMinor: amountMinor },
    expense: { cashExpensesMinor: amountMinor, othersExpensesMinor: othersMinor },
    repayment: { cashRepaymentsMinor: amountMinor, othersRepaymentsMinor: othersMinor },
  };
  addToShift(draft, move.shiftId, changes[move.kind]);
}

export function postDrawerMove(
  draft: Draft,
  drawer: Drawer,
  cash: Pick<DrawerMove, 'id' | 'kind' | 'amountMinor' | 'reason'>,
): void {
  if (draft.get('drawerMoves', cash.id)) refuse('ALREADY_EXISTS');
  const move = { ...cash, ...drawer, voidReason: null, ...draft.stamp };
  draft.put('drawerMoves', move);
  applyDrawerMove(draft, move, 1);
}

export function isCashIn(move: Pick<DrawerMove, 'kind'>): boolean {
  return move.kind === 'payIn' || move.kind === 'repayment';
}
