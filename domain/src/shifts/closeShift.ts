import { z } from 'zod';
import { fields } from '../books/fields';
import { LIMITS } from '../books/limits';
import { refuse } from '../books/refusal';
import { defineRule } from '../books/rule';
import { post } from '../ledger/post';
import type { Shift } from '../models';
import { denominationsTotal } from './denominations';
import { exceedsVarianceLimit, expectedCash } from './expectedCash';
import { checkVoidCount } from './shiftAlerts';
import { isCounted } from './shiftFigures';

export const closeShift = defineRule({
  schema: z.object({
    id: fields.id,
    countedCashMinor: fields.money,
    closeNote: fields.note.nullish(),
    firstVarianceMinor: fields.signedMoney.nullish(),
    denominations: z
      .array(z.object({ valueMinor: fields.positiveMoney, count: fields.qtyOrZero }))
      .max(LIMITS.lines)
      .nullish(),
  }),
  cashierMay: true,
  changes: 'shifts',
  apply(draft, { id, countedCashMinor, closeNote, firstVarianceMinor = null, denominations }) {
    const shift = draft.require('shifts', id);
    if (!draft.byOwner && shift.cashierId !== draft.actor.userId) refuse('FORBIDDEN');
    draft.requireBranch(shift.branchId);
    if (isCounted(shift)) refuse('SHIFT_CLOSED');
    if (denominations?.length && denominationsTotal(denominations) !== countedCashMinor)
      refuse('AMOUNT_MISMATCH', { field: 'denominations' });

    const expectedCashMinor = expectedCash(shift);
    const varianceMinor = countedCashMinor - expectedCashMinor;
    const limitMinor = draft.settings.cashVarianceMinor;
    const overLimit = exceedsVarianceLimit(varianceMinor, limitMinor);
    if (overLimit && !closeNote && !draft.offline) refuse('NOTE_REQUIRED', { varianceMinor, limitMinor });

    draft.notBefore(shift.openedAt);
    const { createdAt: closedAt, day: closedDay, createdBy: closedBy } = draft.stamp;
    const row: Shift = {
      ...shift,
      status: 'closed',
      // Lists and reports then agree on the day of its variance.
      day: closedDay,
      closedAt,
      closedDay,
      closedBy,
      countedCashMinor,
      expectedCashMinor,
      varianceMinor,
      firstVarianceMinor: firstVarianceMinor === varianceMinor ? null : firstVarianceMinor,
      closeNote: closeNote || null,
      denominations: denominations ?? [],
    };
    post(draft, [{ collection: 'shifts', row }]);

    checkVoidCount(draft, id);
  },
});
