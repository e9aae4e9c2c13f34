import { z } from 'zod';
import { fields, linesOf } from '../books/fields';
import { defineRule } from '../books/rule';
import { claimForStock } from '../catalog/claimProduct';
import { enterRecord } from '../ledger/records';
import { STANDING } from '../models';
import { sumBy } from '../money/arithmetic';
import { requireVatWithin } from '../money/vat';

export const recordPurchase = defineRule({
  schema: z.object({
    id: fields.id,
    branchId: fields.id,
    supplierId: fields.id.nullish(),
    lines: linesOf(
      z.object({ productId: fields.id, qty: fields.qty, costMinor: fields.money, vatMinor: fields.money.optional() }),
    ),
    happenedAt: fields.time.nullish(),
  }),
  needs: 'handleStock',
  creates: 'purchases',
  apply(draft, { id, branchId, supplierId = null, lines, happenedAt }) {
    draft.requireBranch(branchId);
    if (supplierId) draft.require('suppliers', supplierId);
    for (const { productId, costMinor, vatMinor } of lines) {
      claimForStock(draft, productId);
      requireVatWithin(costMinor, vatMinor);
    }
    const totalMinor = sumBy(lines, (line) => line.costMinor);
    const row = { id, branchId, supplierId, lines, totalMinor, ...STANDING, ...draft.stampFor(happenedAt) };
    enterRecord(draft, { collection: 'purchases', row });
  },
});
