import { z } from 'zod';
import { closedAsPutRight, findAlert } from '../alerts/raiseAlert';
import type { Draft } from '../books/draft';
import { fields } from '../books/fields';
import { LIMITS } from '../books/limits';
import { refuse } from '../books/refusal';
import { defineRule } from '../books/rule';
import { post } from '../ledger/post';
import type { Shift } from '../models';
import { addFigures } from '../money/arithmetic';
import { basketTallySchema } from './baskets';
import { correctShift } from './correctShift';
import { denominationsTotal } from './denominations';
import { exceedsVarianceLimit, expectedCash } from './expectedCash';
import { checkVoidCount } from './shiftAlerts';
import { isCounted, sentToSafe } from './shiftFigures';

const countSchema = z.object({
  id: fields.id,
  countedCashMinor: fields.money,
  closeNote: fields.note.nullish(),
  firstVarianceMinor: fields.signedMoney.nullish(),
  toSafeMinor: fields.money.optional(),
  terminalMinor: fields.money.nullish(),
  transfersMinor: fields.money.nullish(),
  /** What was taken off the till and not yet reported. */
  baskets: basketTallySchema.optional(),
  nextShiftId: fields.id.nullish(),
  denominations: z
    .array(z.object({ valueMinor: fields.positiveMoney, count: fields.qtyOrZero }))
    .max(LIMITS.lines)
    .nullish(),
});

/**
 * A cashier who was offline kept selling after someone else had counted their drawer, and then counted it too. That
 * count takes the place of the first only if the owner retries it, or any shortage could be overwritten.
 */
function bookLaterCount(draft: Draft, shift: Shift, count: z.output<typeof countSchema>): void {
  const { retriedBy, clientId: id } = draft.circumstances;
  if (!retriedBy || shift.closedBy === draft.actor.userId || draft.stamp.createdAt <= (shift.closedAt ?? ''))
    refuse('SHIFT_CLOSED');
  const takenOutMinor = sentToSafe(shift);
  correctShift.apply(draft, {
    ...{ id, shiftId: shift.id, reason: count.closeNote ?? '' },
    countedCashMinor: takenOutMinor + count.countedCashMinor,
    toSafeMinor: takenOutMinor + (count.toSafeMinor ?? 0),
    terminalMinor: count.terminalMinor ?? undefined,
    transfersMinor: count.transfersMinor ?? undefined,
  });
}

/** The shift was counted before the next one opened, and only the news of that came late. */
function closeUncountedAlert(draft: Draft, { id: refId }: Shift): void {
  const { before } = findAlert(draft, 'outsideShift', { refType: 'shift', refId });
  if (before?.status === 'open') draft.put('alerts', closedAsPutRight(before));
}

export const closeShift = defineRule({
  schema: countSchema,
  needs: 'sell',
  changes: 'shifts',
  apply(draft, count) {
    const { id, countedCashMinor, closeNote, firstVarianceMinor = null, denominations, toSafeMinor = 0 } = count;
    const shift = draft.require('shifts', id);
    if (shift.cashierId !== draft.actor.userId) draft.demand('closeAnyShift');
    draft.requireBranch(shift.branchId);
    if (isCounted(shift)) return bookLaterCount(draft, shift, count);
    if (denominations?.length && denominationsTotal(denominations) !== countedCashMinor)
      refuse('AMOUNT_MISMATCH', { field: 'denominations' });

    if (toSafeMinor > countedCashMinor) refuse('AMOUNT_MISMATCH', { field: 'toSafeMinor' });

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
      toSafeMinor,
      nextShiftId: count.nextShiftId ?? null,
      terminalMinor: count.terminalMinor ?? shift.terminalMinor,
      transfersMinor: count.transfersMinor ?? shift.transfersMinor,
      baskets: addFigures(shift.baskets, count.baskets ?? {}),
    };
    post(draft, [{ collection: 'shifts', row }]);

    if (shift.closedAt && closedAt <= shift.closedAt) closeUncountedAlert(draft, shift);
    checkVoidCount(draft, id);
  },
});
