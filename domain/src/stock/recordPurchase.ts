import { z } from 'zod';
import { raiseAlert, type AlertSubject } from '../alerts/raiseAlert';
import type { RowKey } from '../books/collections';
import type { Draft } from '../books/draft';
import { fields, linesOf } from '../books/fields';
import { refuse } from '../books/refusal';
import { defineRule } from '../books/rule';
import { claimForStock } from '../catalog/claimProduct';
import { takesOpeningStock } from '../firstDay/openingStock';
import { enterRecord } from '../ledger/records';
import { STANDING, type CostedQty } from '../models';
import { sumBy } from '../money/arithmetic';
import { requireVatWithin } from '../money/vat';
import { stockLevelId, stockLevelOf } from './levels';

/** Offline it may be the same stock typed twice, or have been overtaken by a true delivery. Only the owner can tell. */
function checkFirstToCome(draft: Draft, subject: AlertSubject, lines: CostedQty[]): void {
  const { branchId } = subject;
  draft.books.willRead(lines.map(({ productId }): RowKey => ['stockLevels', stockLevelId(branchId, productId)]));
  const stocked = lines.filter(({ productId }) => !takesOpeningStock(stockLevelOf(draft, branchId, productId)));
  if (!stocked[0]) return;
  const { productId } = stocked[0];
  if (!draft.offline) refuse('ALREADY_STOCKED', { productId });
  const amountMinor = sumBy(stocked, ({ costMinor }) => costMinor);
  raiseAlert(draft, 'openingStockTwice', subject, 'high', { productId, otherCount: stocked.length - 1, amountMinor });
}

export const recordPurchase = defineRule({
  schema: z.object({
    id: fields.id,
    branchId: fields.id,
    supplierId: fields.id.nullish(),
    lines: linesOf(
      z.object({ productId: fields.id, qty: fields.qty, costMinor: fields.money, vatMinor: fields.money.optional() }),
    ),
    happenedAt: fields.time.nullish(),
    /** It is meant to be the first of these products to come into the branch. */
    opening: z.boolean().optional(),
  }),
  needs: 'handleStock',
  creates: 'purchases',
  apply(draft, { id, branchId, supplierId = null, lines, happenedAt, opening }) {
    draft.requireBranch(branchId);
    if (supplierId) draft.require('suppliers', supplierId);
    for (const { productId, costMinor, vatMinor } of lines) {
      claimForStock(draft, productId);
      requireVatWithin(costMinor, vatMinor);
    }
    if (opening) checkFirstToCome(draft, { branchId, refType: 'purchase', refId: id }, lines);
    const totalMinor = sumBy(lines, (line) => line.costMinor);
    const row = { id, branchId, supplierId, lines, totalMinor, ...STANDING, ...draft.stampFor(happenedAt) };
    enterRecord(draft, { collection: 'purchases', row });
  },
});
