import { z } from 'zod';
import { fields } from '../books/fields';
import { defineRule } from '../books/rule';
import { enterRecord } from '../ledger/records';
import { STANDING } from '../models';
import { requireVatWithin } from '../money/vat';
import { postDrawerMove, stampIn } from '../shifts/drawer';
import { enterDrawer } from '../shifts/shiftAccess';

export const recordExpense = defineRule({
  schema: z.object({
    id: fields.id,
    branchId: fields.id,
    shiftId: fields.id.nullish(),
    category: fields.name,
    amountMinor: fields.positiveMoney,
    vatMinor: fields.money.optional(),
    note: fields.note.nullish(),
    happenedAt: fields.time.nullish(),
  }),
  needs: 'sell',
  creates: 'expenses',
  apply(draft, { id, branchId, shiftId = null, category, amountMinor, vatMinor = 0, note, happenedAt }) {
    draft.requireBranch(branchId);
    requireVatWithin(amountMinor, vatMinor);
    const drawer = enterDrawer(draft, shiftId, { refType: 'expense', refId: id, branchId, facts: { amountMinor } });
    const stamp = happenedAt ? draft.stampFor(happenedAt) : stampIn(draft, drawer);
    const row = { id, branchId, shiftId, category, amountMinor, vatMinor, note: note ?? '', ...STANDING, ...stamp };
    enterRecord(draft, { collection: 'expenses', row });
    if (drawer) postDrawerMove(draft, drawer, { id, kind: 'expense', amountMinor, reason: category });
  },
});
