import { z } from 'zod';
import { fields } from '../books/fields';
import { defineRule } from '../books/rule';
import { addToDay } from '../reports/dailyTotals';
import { postDrawerMove } from '../shifts/drawer';
import { enterDrawer } from '../shifts/shiftAccess';

export const recordExpense = defineRule({
  schema: z.object({
    id: fields.id,
    branchId: fields.id,
    shiftId: fields.id.nullish(),
    category: fields.name,
    amountMinor: fields.positiveMoney,
    note: fields.note.nullish(),
  }),
  cashierMay: true,
  creates: 'expenses',
  apply(draft, { id, branchId, shiftId = null, category, amountMinor, note }) {
    draft.requireBranch(branchId);
    const drawer = enterDrawer(draft, shiftId, { refType: 'expense', refId: id, branchId, facts: { amountMinor } });
    draft.put('expenses', {
      id,
      branchId,
      shiftId,
      category,
      amountMinor,
      note: note ?? '',
      voidReason: null,
      ...draft.stamp,
    });
    addToDay(draft, { branchId, day: draft.stamp.day }, { expensesMinor: amountMinor });
    if (drawer) postDrawerMove(draft, drawer, { id, kind: 'expense', amountMinor, reason: category });
  },
});
