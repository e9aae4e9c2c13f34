import { z } from 'zod';
import { fields } from '../books/fields';
import { LIMITS } from '../books/limits';
import { refuse, refuseField } from '../books/refusal';
import { defineRule } from '../books/rule';
import { requireOpenDay } from '../ledger/closedPeriod';
import { post } from '../ledger/post';
import type { ShiftAmendment } from '../models';
import { amendedFigure, isCounted } from './shiftFigures';

const FIGURES = ['openingFloatMinor', 'countedCashMinor', 'toSafeMinor', 'terminalMinor', 'transfersMinor'] as const;

export const correctShift = defineRule({
  schema: z.object({
    id: fields.id,
    shiftId: fields.id,
    openingFloatMinor: fields.money.optional(),
    countedCashMinor: fields.money.optional(),
    toSafeMinor: fields.money.optional(),
    terminalMinor: fields.money.optional(),
    transfersMinor: fields.money.optional(),
    reason: fields.reason,
  }),
  needs: 'correctAnything',
  apply(draft, { id, shiftId, reason, ...figures }) {
    const shift = draft.require('shifts', shiftId);
    if (shift.amendments.some((earlier) => earlier.id === id)) refuse('ALREADY_EXISTS');
    if (shift.amendments.length >= LIMITS.lines) refuseField('shiftId', 'overLimit');
    if (isCounted(shift)) requireOpenDay(draft, shift.day);
    const { createdBy, createdAt } = draft.stamp;
    const afterCount = isCounted(shift);
    const amendments = FIGURES.flatMap((field): ShiftAmendment[] => {
      const to = figures[field];
      if (to === undefined) return [];
      if (!afterCount && field !== 'openingFloatMinor') refuseField(field, 'notCounted');
      // A total that nobody entered is only filled in.
      const from = amendedFigure(shift, field) ?? to;
      return to === from ? [] : [{ id, field, from, to, afterCount, reason, createdBy, createdAt }];
    });

    const openingFloatMinor = (afterCount ? undefined : figures.openingFloatMinor) ?? shift.openingFloatMinor;
    const row = {
      ...shift,
      openingFloatMinor,
      terminalMinor: shift.terminalMinor ?? figures.terminalMinor ?? null,
      transfersMinor: shift.transfersMinor ?? figures.transfersMinor ?? null,
      amendments: [...shift.amendments, ...amendments],
    };
    if (figures.toSafeMinor && figures.toSafeMinor > (amendedFigure(row, 'countedCashMinor') ?? 0))
      refuse('AMOUNT_MISMATCH', { field: 'toSafeMinor' });
    post(draft, [{ collection: 'shifts', row }]);
  },
});
