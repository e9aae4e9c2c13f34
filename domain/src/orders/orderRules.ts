import { z } from 'zod';
import type { Draft } from '../books/draft';
import { fields, keptUnlessGiven, linesOf } from '../books/fields';
import { refuse, refuseField } from '../books/refusal';
import { defineRule } from '../books/rule';
import { claimProduct } from '../catalog/claimProduct';
import type { Order } from '../models';

export const saveOrder = defineRule({
  schema: z.object({
    id: fields.id,
    branchId: fields.id,
    customerId: fields.id,
    dueDay: fields.day,
    lines: linesOf(z.object({ productId: fields.id, qty: fields.qty })),
    note: fields.note.nullish(),
    /** An order that was taken for the wrong customer. It is cancelled in the same step. */
    replacesId: fields.id.nullish(),
    cancelReason: fields.note.nullish(),
  }),
  needs: 'sell',
  saves: 'orders',
  apply(draft, { note, replacesId, cancelReason, ...given }) {
    if (replacesId) cancelOrder.apply(draft, { id: replacesId, reason: cancelReason || refuse('NOTE_REQUIRED') });
    const before = draft.get('orders', given.id);
    draft.requireBranch(given.branchId);
    draft.require('customers', given.customerId);
    for (const { productId } of given.lines) claimProduct(draft, productId);
    if (before && before.branchId !== given.branchId) refuseField('branchId', 'onlyWhenCreating');
    // An offline till may have taken this customer's deposit, or handed them the goods.
    if (before && before.customerId !== given.customerId) refuseField('customerId', 'onlyWhenCreating');
    if (before && before.status !== 'open' && !draft.offline) refuse('ORDER_CLOSED');
    const fresh = { status: 'open', saleId: null, cancelReason: null, heldMinor: 0, ...draft.stamp } as const;
    draft.put('orders', { ...(before ?? fresh), ...given, note: keptUnlessGiven(note, before?.note) ?? '' });
  },
});

export function requireOrder(draft: Draft, id: string): Order {
  const order = draft.require('orders', id);
  draft.requireBranch(order.branchId);
  return order;
}

export const cancelOrder = defineRule({
  schema: z.object({ id: fields.id, reason: fields.reason }),
  needs: 'sell',
  changes: 'orders',
  apply(draft, { id, reason }) {
    const order = requireOrder(draft, id);
    if (order.status !== 'open') refuse('ORDER_CLOSED');
    draft.put('orders', { ...order, status: 'cancelled', cancelReason: reason });
  },
});

/** Takes a cancellation back. A collected order reopens when its sale is voided. */
export const reopenOrder = defineRule({
  schema: z.object({ id: fields.id }),
  needs: 'sell',
  changes: 'orders',
  apply(draft, { id }) {
    const order = requireOrder(draft, id);
    if (order.status === 'collected') refuse('ORDER_CLOSED');
    draft.put('orders', { ...order, status: 'open', cancelReason: null });
  },
});
