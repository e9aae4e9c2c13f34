import { z } from 'zod';
import { raiseAlert } from '../alerts/raiseAlert';
import { fields } from '../books/fields';
import { refuse } from '../books/refusal';
import { defineRule } from '../books/rule';
import { postDrawerMove } from './drawer';
import { enterDrawer } from './shiftAccess';

export const moveDrawerCash = defineRule({
  schema: z.object({
    id: fields.id,
    shiftId: fields.id,
    direction: z.enum(['in', 'out']),
    amountMinor: fields.positiveMoney,
    reason: fields.reason,
  }),
  needs: 'sell',
  creates: 'drawerMoves',
  apply(draft, { id, shiftId, direction, amountMinor, reason }) {
    const record = { refType: 'drawerMove', refId: id } as const;
    const drawer = enterDrawer(draft, shiftId, { ...record, facts: { amountMinor } }) ?? refuse('NO_OPEN_SHIFT');
    postDrawerMove(draft, drawer, { id, kind: direction === 'in' ? 'payIn' : 'payOut', amountMinor, reason });
    if (direction === 'out' && !draft.can('review')) {
      raiseAlert(draft, 'cashierPayOut', { ...record, branchId: drawer.branchId }, 'low', {
        shiftId,
        amountMinor,
        reason,
      });
    }
  },
});
