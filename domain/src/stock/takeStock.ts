import { z } from 'zod';
import { fields } from '../books/fields';
import { LIMITS } from '../books/limits';
import { refuse, refuseField, requireDistinct } from '../books/refusal';
import { defineRule } from '../books/rule';
import { claimProduct } from '../catalog/claimProduct';
import { requireOpenDay } from '../ledger/closedPeriod';
import { enterRecord } from '../ledger/records';
import { STANDING, type CountedLine } from '../models';
import { DAY_MS } from '../time/businessDay';

/** A count that lay half done for longer is of another day's stock. */
export const LONGEST_COUNT_MS = DAY_MS;

const lineSchema = z.object({ productId: fields.id, countedQty: fields.qtyOrZero, countedAt: fields.time.nullish() });

export const takeStock = defineRule({
  schema: z.object({ id: fields.id, branchId: fields.id, lines: z.array(lineSchema).min(1).max(LIMITS.products) }),
  needs: 'handleStock',
  creates: 'takes',
  apply(draft, { id, branchId, lines: given }) {
    draft.requireBranch(branchId);
    requireDistinct(
      'lines',
      given.map(({ productId }) => productId),
    );
    const savedAt = draft.stamp.createdAt;
    const lines = given.map(({ productId, countedQty, countedAt: at }): CountedLine => {
      if (claimProduct(draft, productId).isLot) refuse('NOT_STOCKED', { productId });
      if (at && Date.parse(savedAt) - Date.parse(at) > LONGEST_COUNT_MS) refuseField('countedAt', 'tooOld');
      const { createdAt: countedAt, day } = draft.stampFor(at && at < savedAt ? at : null);
      if (day !== draft.stamp.day) requireOpenDay(draft, day);
      return { productId, countedQty, countedAt, day, qty: 0, costMinor: 0 };
    });
    const { shortageAlertPct } = draft.settings;
    enterRecord(draft, {
      collection: 'takes',
      row: { id, branchId, lines, shortageAlertPct, ...STANDING, ...draft.stamp },
    });
  },
});
