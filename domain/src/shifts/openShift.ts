import { z } from 'zod';
import { raiseAlert } from '../alerts/raiseAlert';
import type { Draft } from '../books/draft';
import { fields } from '../books/fields';
import { refuse } from '../books/refusal';
import { defineRule } from '../books/rule';
import type { Shift } from '../models';
import { NO_BASKETS } from './baskets';
import { EMPTY_SHIFT_TOTALS, expectedCash } from './expectedCash';

function closeUncounted(draft: Draft, earlier: Shift, later: Shift): void {
  draft.put('shifts', { ...earlier, status: 'closed', closedAt: later.openedAt, closedDay: later.day });
  const subject = { branchId: earlier.branchId, refType: 'shift', refId: earlier.id } as const;
  raiseAlert(draft, 'outsideShift', subject, 'high', {
    shiftId: earlier.id,
    event: 'uncounted',
    amountMinor: expectedCash(earlier),
  });
}

export const openShift = defineRule({
  schema: z.object({
    id: fields.id,
    branchId: fields.id,
    openingFloatMinor: fields.money,
    previousShiftId: fields.id.nullish(),
  }),
  needs: 'sell',
  creates: 'shifts',
  apply(draft, { id, branchId, openingFloatMinor, previousShiftId = null }) {
    draft.requireBranch(branchId);
    const { createdBy: cashierId, createdAt: openedAt, day } = draft.stamp;
    const other = draft.books.openShifts().find((open) => open.branchId === branchId && open.cashierId === cashierId);
    if (other && !draft.offline) refuse('SHIFT_ALREADY_OPEN');

    const shift: Shift = {
      id,
      branchId,
      cashierId,
      day,
      openedAt,
      openingFloatMinor,
      status: 'open',
      totals: draft.get('strayTotals', id)?.totals ?? EMPTY_SHIFT_TOTALS,
      closedAt: null,
      closedDay: null,
      closedBy: null,
      countedCashMinor: null,
      expectedCashMinor: null,
      varianceMinor: null,
      firstVarianceMinor: null,
      closeNote: null,
      denominations: [],
      lateTotals: EMPTY_SHIFT_TOTALS,
      lateCashMinor: 0,
      amendments: [],
      previousShiftId,
      nextShiftId: null,
      toSafeMinor: 0,
      terminalMinor: null,
      transfersMinor: null,
      baskets: NO_BASKETS,
    };
    draft.put('shifts', shift);
    if (other && other.openedAt <= openedAt) closeUncounted(draft, other, shift);
    else if (other) closeUncounted(draft, shift, other);
  },
});
