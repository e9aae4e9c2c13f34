import { z } from 'zod';
import { raiseAlert } from '../alerts/raiseAlert';
import { fields } from '../books/fields';
import { refuse, refuseField } from '../books/refusal';
import { defineRule } from '../books/rule';
import { PAY_OUT_DESTINATIONS } from '../models';
import { postDrawerMove } from './drawer';
import { enterDrawer } from './shiftAccess';

export const moveDrawerCash = defineRule({
  schema: z.object({
    id: fields.id,
    shiftId: fields.id,
    direction: z.enum(['in', 'out']),
    amountMinor: fields.positiveMoney,
    reason: fields.reason,
    destination: z.enum(PAY_OUT_DESTINATIONS).nullish(),
  }),
  needs: 'sell',
  creates: 'drawerMoves',
  apply(draft, { id, shiftId, direction, amountMinor, reason, destination = null }) {
    if (direction === 'in' && destination) refuseField('destination', 'onlyForPayOut');
    const record = { refType: 'drawerMove', refId: id } as const;
    const drawer = enterDrawer(draft, shiftId, { ...record, facts: { amountMinor } }) ?? refuse('NO_OPEN_SHIFT');
    postDrawerMove(draft, drawer, {
      id,
      kind: direction === 'in' ? 'payIn' : 'payOut',
      amountMinor,
      reason,
      destination,
    });
    // One that says where it went waits for the owner's confirmation instead.
    if (direction === 'out' && !destination && !draft.can('review')) {
      raiseAlert(draft, 'cashierPayOut', { ...record, branchId: drawer.branchId }, 'low', {
        shiftId,
        amountMinor,
        reason,
      });
    }
  },
});
