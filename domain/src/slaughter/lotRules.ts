import { z } from 'zod';
import { paidNowSchema, payNow } from '../accounts/payments';
import type { Draft } from '../books/draft';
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
import { ANIMAL_TYPES, LOT_FIGURES, STANDING, type Lot, type LotAmendment } from '../models';
import { requireVatWithin } from '../money/vat';
import { stockLevelOf } from '../stock/levels';
import { restateLot } from './restateLot';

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

export const correctLot = defineRule({
  schema: figuresSchema.partial().extend({
    id: fields.id,
    lotId: fields.id,
    supplierId: fields.id.optional(),
    happenedAt: fields.time.nullish(),
    reason: fields.reason,
  }),
  needs: 'handleStock',
  apply(draft, { id, lotId, reason, supplierId, happenedAt, ...figures }) {
    const lot = draft.require('lots', lotId);
    draft.demandOwn(lot);
    if (lot.voidReason) refuse('ALREADY_VOIDED');
    if (lot.amendments.some((earlier) => earlier.id === id)) refuse('ALREADY_EXISTS');
    if (lot.amendments.length >= LIMITS.lines) refuseField('lotId', 'overLimit');

    const { createdAt, day } = happenedAt ? draft.stampFor(happenedAt) : lot;
    const row = { ...lot, createdAt, day, supplierId: draft.require('suppliers', supplierId ?? lot.supplierId).id };
    for (const field of LOT_FIGURES) row[field] = figures[field] ?? lot[field];
    const noted = { id, reason, createdBy: draft.stamp.createdBy, createdAt: draft.stamp.createdAt };
    const changes = [...LOT_FIGURES, 'supplierId' as const, 'day' as const]
      .filter((field) => row[field] !== lot[field])
      .map((field) => ({ ...noted, field, from: lot[field], to: row[field] }) as LotAmendment);
    row.amendments = [...lot.amendments, ...changes];

    for (const version of [lot, row]) requireOpenDay(draft, version.day);
    requireVatWithin(row.costMinor, row.vatMinor);
    const takenCount = lot.headCount - stockLevelOf(draft, lot.branchId, lotId).qty;
    if (row.headCount < Math.min(takenCount, lot.headCount)) refuse('LOT_IN_USE');
    rebill(draft, lot, row, reason);
    openCorrection(draft, lotId);
  },
});

/** A bill that moves to another account or day is taken out whole and entered anew, so that each day's balance is right. */
function rebill(draft: Draft, lot: Lot, row: Lot, note: string): void {
  const details = { ...draft.stamp, day: lot.day, refId: lot.id, note };
  if (row.supplierId === lot.supplierId && row.day === lot.day)
    return listInAccounts(draft, restateLot(draft, lot, row), 'changed', details);
  listInAccounts(draft, post(draft, [{ collection: 'lots', row: { ...lot, voidReason: note } }]), 'undone', details);
  listInAccounts(draft, restateLot(draft, lot, row), 'entered', { ...details, day: row.day, note: null });
}
