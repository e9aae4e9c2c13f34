import { z } from 'zod';
import { paidNowSchema, payNow } from '../accounts/payments';
import { fields } from '../books/fields';
import { LIMITS } from '../books/limits';
import { refuse, refuseField } from '../books/refusal';
import { defineRule } from '../books/rule';
import { PRODUCT_DEFAULTS } from '../catalog/productKinds';
import { listInAccounts } from '../ledger/accountEntries';
import { requireOpenDay } from '../ledger/closedPeriod';
import { openCorrection } from '../ledger/corrections';
import { post } from '../ledger/post';
import { enterRecord } from '../ledger/records';
import { ANIMAL_TYPES, LOT_FIGURES, STANDING, type Lot, type Move } from '../models';
import { requireVatWithin } from '../money/vat';
import { stockLevelOf } from '../stock/levels';
import { movesOf } from '../stock/moves';
import { restateMovement } from '../stock/moveStock';

const figuresSchema = z.object({
  headCount: fields.qty,
  liveWeightG: fields.qty,
  costMinor: fields.money,
  vatMinor: fields.money.optional(),
});

export const buyLivestock = defineRule({
  schema: figuresSchema.extend({
    id: fields.id,
    branchId: fields.id,
    supplierId: fields.id,
    animalType: z.enum(ANIMAL_TYPES),
    happenedAt: fields.time.nullish(),
    paidNow: paidNowSchema.nullish(),
  }),
  needs: 'handleStock',
  creates: 'lots',
  apply(draft, { vatMinor = 0, happenedAt, paidNow, ...bought }) {
    const { id, animalType } = bought;
    draft.requireBranch(bought.branchId);
    draft.require('suppliers', bought.supplierId);
    requireVatWithin(bought.costMinor, vatMinor);
    if (draft.get('products', id)) refuse('ALREADY_EXISTS');
    const hidden = { isLot: true, archived: true, used: true };
    draft.put('products', { ...PRODUCT_DEFAULTS, ...hidden, id, name: animalType, unit: 'piece', priceMinor: 0 });
    const row: Lot = { ...bought, vatMinor, amendments: [], ...STANDING, ...draft.stampFor(happenedAt) };
    enterRecord(draft, { collection: 'lots', row });
    if (paidNow) payNow(draft, paidNow, row);
  },
});

/** In place, since batches name the lot. The new cost reaches all that came from it. */
export const correctLot = defineRule({
  schema: figuresSchema.partial().extend({ id: fields.id, lotId: fields.id, reason: fields.reason }),
  needs: 'handleStock',
  apply(draft, { id, lotId, reason, ...figures }) {
    const lot = draft.require('lots', lotId);
    draft.demandOwn(lot);
    if (lot.voidReason) refuse('ALREADY_VOIDED');
    if (lot.amendments.some((earlier) => earlier.id === id)) refuse('ALREADY_EXISTS');
    if (lot.amendments.length >= LIMITS.lines) refuseField('lotId', 'overLimit');
    requireOpenDay(draft, lot.day);

    const { createdBy, createdAt } = draft.stamp;
    const row = { ...lot, amendments: [...lot.amendments] };
    for (const field of LOT_FIGURES) {
      const [from, to = from] = [lot[field], figures[field]];
      if (to !== from) row.amendments.push({ id, field, from, to, reason, createdBy, createdAt });
      row[field] = to;
    }
    requireVatWithin(row.costMinor, row.vatMinor);
    const takenCount = lot.headCount - stockLevelOf(draft, lot.branchId, lotId).qty;
    if (row.headCount < Math.min(takenCount, lot.headCount)) refuse('LOT_IN_USE');

    const [was, is] = [lot, row].flatMap((version) => movesOf({ collection: 'lots', row: version })) as [Move, Move];
    const totals = post(draft, [{ collection: 'lots', row }, restateMovement(draft, was, is)]);
    listInAccounts(draft, totals, 'changed', { ...draft.stamp, day: lot.day, refId: lotId, note: reason });
    openCorrection(draft, lotId);
  },
});
