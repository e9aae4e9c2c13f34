import { z } from 'zod';
import { fields } from '../books/fields';
import { LIMITS } from '../books/limits';
import { refuse, refuseField } from '../books/refusal';
import { defineRule } from '../books/rule';
import { requireOpenDay } from '../ledger/closedPeriod';
import { post } from '../ledger/post';
import type { ShiftAmendment } from '../models';
import { amendedFigure, isCounted } from './shiftFigures';

export const correctShift = defineRule({
  schema: z.object({
    id: fields.id,
    shiftId: fields.id,
    openingFloatMinor: fields.money.optional(),
    countedCashMinor: fields.money.optional(),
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
    const amendments = (['openingFloatMinor', 'countedCashMinor'] as const).flatMap((field): ShiftAmendment[] => {
      const to = figures[field];
      if (to === undefined) return [];
      const from = amendedFigure(shift, field) ?? refuseField(field, 'notCounted');
      return to === from ? [] : [{ id, field, from, to, afterCount, reason, createdBy, createdAt }];
    });

    const openingFloatMinor = (afterCount ? undefined : figures.openingFloatMinor) ?? shift.openingFloatMinor;
    const row = { ...shift, openingFloatMinor, amendments: [...shift.amendments, ...amendments] };
    post(draft, [{ collection: 'shifts', row }]);
  },
});
