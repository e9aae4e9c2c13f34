import { z } from 'zod';
import { requireWithinLimit } from '../books/draft';
import { fields } from '../books/fields';
import { LIMITS } from '../books/limits';
import { refuse } from '../books/refusal';
import { defineRule } from '../books/rule';
import type { BasketTally } from '../models';
import { addFigures, sumBy } from '../money/arithmetic';
import type { ReadLine } from '../sales/basketLine';

export const NO_BASKETS: BasketTally = { emptiedCount: 0, emptiedMinor: 0, removedCount: 0, removedMinor: 0 };

export const basketTallySchema = z.object({
  emptiedCount: fields.qtyOrZero,
  emptiedMinor: fields.money,
  removedCount: fields.qtyOrZero,
  removedMinor: fields.money,
});

/** Null if none of the lines had come to a price, as after a tap on the wrong tile. */
export function tallyOfRemoval(lines: ReadLine[], emptied: boolean): BasketTally | null {
  // A piece has a price from its first tap, so one alone says nothing.
  const weighed = lines.filter(({ fault, unit, qty }) => fault === null && (unit === 'kg' || qty > 1 || emptied));
  const minor = Math.min(
    sumBy(weighed, ({ amountMinor }) => amountMinor),
    LIMITS.moneyMinor,
  );
  if (minor === 0) return null;
  return emptied
    ? { ...NO_BASKETS, emptiedCount: 1, emptiedMinor: minor }
    : { ...NO_BASKETS, removedCount: weighed.length, removedMinor: minor };
}

/** It changes no money, so it is taken after the close too. */
export const noteBaskets = defineRule({
  schema: z.object({ shiftId: fields.id, baskets: basketTallySchema }),
  needs: 'sell',
  apply(draft, { shiftId, baskets: more }) {
    const shift = draft.require('shifts', shiftId);
    if (shift.cashierId !== draft.actor.userId) refuse('FORBIDDEN');
    const baskets = addFigures(shift.baskets, more);
    requireWithinLimit(baskets);
    draft.put('shifts', { ...shift, baskets });
  },
});
