import { z } from 'zod';
import { reverse } from '../accounts/reverseEntry';
import { raiseAlert } from '../alerts/raiseAlert';
import type { Draft } from '../books/draft';
import { fields } from '../books/fields';
import { refuse } from '../books/refusal';
import { defineRule } from '../books/rule';
import { enterRecord } from '../ledger/records';
import { PAYMENT_METHODS, STANDING, type Deposit, type Order } from '../models';
import { postDrawerMove, stampIn } from '../shifts/drawer';
import { enterDrawer } from '../shifts/shiftAccess';
import { requireOrder } from './orderRules';

const depositSchema = z.object({
  id: fields.id,
  orderId: fields.id,
  shiftId: fields.id.nullish(),
  amountMinor: fields.positiveMoney,
});

type Money = Pick<Deposit, 'id' | 'kind' | 'method' | 'amountMinor' | 'overpaidMinor'> & { shiftId?: string | null };

function enterDeposit(
  draft: Draft,
  { id: orderId, branchId, customerId }: Order,
  money: Money,
  replaced?: Deposit,
): void {
  const { id, kind, method, amountMinor } = money;
  const late = { refType: 'deposit', refId: id, branchId, facts: { orderId, amountMinor } } as const;
  const drawer = method && enterDrawer(draft, money.shiftId, late);
  const place = { orderId, branchId, customerId, shiftId: drawer?.shiftId ?? null };
  const stamp = replaced ? draft.stampFor(replaced.createdAt) : stampIn(draft, drawer);
  enterRecord(draft, { collection: 'deposits', row: { ...money, ...place, ...STANDING, ...stamp } });
  if (!drawer || method !== 'cash') return;
  const reason = draft.require('customers', customerId).name;
  postDrawerMove(draft, drawer, { id, kind: kind === 'taken' ? 'deposit' : 'depositRefund', amountMinor, reason });
}

/** It works after the collection too. What was taken off the sale and never paid, the customer then owes. */
function replaceDeposit(
  draft: Draft,
  order: Order,
  money: Omit<Money, 'overpaidMinor'>,
  old: Deposit,
  reason: string,
): void {
  draft.demand('correctAnything');
  if (old.kind !== 'taken' || old.orderId !== order.id) refuse('NOT_FOUND', { id: old.id });
  const overpaidMinor = Math.max(old.amountMinor + old.overpaidMinor - order.heldMinor - money.amountMinor, 0);
  enterDeposit(draft, order, { ...money, overpaidMinor }, old);
  reverse(draft, old.id, reason);
}

export const takeDeposit = defineRule({
  schema: depositSchema.extend({
    method: z.enum(PAYMENT_METHODS),
    replacesId: fields.id.nullish(),
    voidReason: fields.note.nullish(),
  }),
  needs: 'sell',
  creates: 'deposits',
  apply(draft, { orderId, replacesId, voidReason, ...given }) {
    const order = requireOrder(draft, orderId);
    const money = { ...given, kind: 'taken' } as const;
    if (replacesId)
      return replaceDeposit(
        draft,
        order,
        money,
        draft.require('deposits', replacesId),
        voidReason || refuse('NOTE_REQUIRED'),
      );
    if (order.status !== 'open' && !draft.offline) refuse('ORDER_CLOSED');
    enterDeposit(draft, order, { ...money, overpaidMinor: 0 });
  },
});

/** Gives deposits back by `method`. Without one they go into the customer's account. */
export const releaseDeposit = defineRule({
  schema: depositSchema.extend({ method: z.enum(PAYMENT_METHODS).nullish() }),
  needs: 'sell',
  creates: 'deposits',
  apply(draft, { orderId, method, amountMinor, ...money }) {
    const order = requireOrder(draft, orderId);
    const { heldMinor, branchId, customerId } = order;
    const overpaidMinor = Math.max(amountMinor - heldMinor, 0);
    if (overpaidMinor && !draft.offline) refuse('EXCEEDS_DEPOSIT', { heldMinor });
    if (!method) {
      const moved = {
        kind: 'advanced',
        method: null,
        amountMinor: amountMinor - overpaidMinor,
        overpaidMinor: 0,
      } as const;
      return enterDeposit(draft, order, { ...money, ...moved });
    }
    enterDeposit(draft, order, { ...money, kind: 'refunded', method, amountMinor, overpaidMinor });
    const subject = { branchId, refType: 'deposit', refId: money.id } as const;
    if (overpaidMinor)
      raiseAlert(draft, 'depositUsedTwice', subject, 'high', { orderId, customerId, amountMinor: overpaidMinor });
    else if (!draft.can('review'))
      raiseAlert(draft, 'cashierPayOut', subject, 'low', {
        orderId,
        amountMinor,
        method,
        reason: draft.require('customers', customerId).name,
      });
  },
});
