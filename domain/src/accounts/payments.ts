import { z } from 'zod';
import { raiseAlert } from '../alerts/raiseAlert';
import type { Draft } from '../books/draft';
import { fields } from '../books/fields';
import { refuse, refuseField } from '../books/refusal';
import { defineRule } from '../books/rule';
import { ledgerEntry } from '../ledger/accountEntries';
import { enterRecord } from '../ledger/records';
import { PAYMENT_METHODS, type Lot, type Stamp } from '../models';
import { postDrawerMove, stampIn } from '../shifts/drawer';
import { enterDrawer, type Drawer } from '../shifts/shiftAccess';
import { endOfDay } from '../time/shopClock';
import { reverse } from './reverseEntry';

const paymentSchema = z.object({
  id: fields.id,
  amountMinor: fields.positiveMoney,
  method: z.enum(PAYMENT_METHODS),
  shiftId: fields.id.nullish(),
});
type Payment = z.output<typeof paymentSchema>;

/** The payment that this one takes the place of, as when it went to the wrong account, and why. */
const replacingSchema = paymentSchema.extend({ replacesId: fields.id.nullish(), voidReason: fields.note.nullish() });

/** In the same step, so that a drawer is never short or over in between. */
function giveWay(
  draft: Draft,
  collection: 'supplierEntries' | 'customerEntries',
  { replacesId, voidReason }: z.output<typeof replacingSchema>,
): void {
  if (!replacesId) return;
  draft.demand('correctAnything');
  reverse(draft, draft.require(collection, replacesId).id, voidReason || refuse('NOTE_REQUIRED'));
}

function stampOnDate(draft: Draft, drawer: Drawer | null, date: string): Stamp {
  if (date > draft.today && !draft.offline) refuseField('date', 'inFuture');
  const stamp = stampIn(draft, drawer);
  return date >= stamp.day ? stamp : draft.stampFor(endOfDay(date, draft.clock));
}

export const paySupplier = defineRule({
  schema: replacingSchema.extend({ supplierId: fields.id, date: fields.day }),
  needs: 'manageAccounts',
  creates: 'supplierEntries',
  apply(draft, payment) {
    const { id, supplierId, amountMinor, date, method, shiftId } = payment;
    const drawer = enterDrawer(draft, shiftId, { refType: 'drawerMove', refId: id });
    const { name } = draft.require('suppliers', supplierId);
    giveWay(draft, 'supplierEntries', payment);
    const entry = ledgerEntry(id, -amountMinor, { ...stampOnDate(draft, drawer, date), method, shiftId });
    enterRecord(draft, { collection: 'supplierEntries', row: { ...entry, supplierId, kind: 'payment' } });
    if (drawer && method === 'cash')
      postDrawerMove(draft, drawer, { id, kind: 'supplierPayment', amountMinor, reason: name });
  },
});

function settleWithCustomer(
  draft: Draft,
  kind: 'repayment' | 'payback',
  {
    id,
    customerId,
    amountMinor,
    method,
    shiftId,
    happenedAt,
  }: Payment & { customerId: string; happenedAt?: string | null },
): Drawer | null {
  const drawer = enterDrawer(draft, shiftId, { refType: kind, refId: id, facts: { customerId, amountMinor } });
  const { name } = draft.require('customers', customerId);
  const stamp = happenedAt ? draft.stampFor(happenedAt) : stampIn(draft, drawer);
  const entry = ledgerEntry(id, kind === 'payback' ? amountMinor : -amountMinor, { ...stamp, method, shiftId });
  enterRecord(draft, { collection: 'customerEntries', row: { ...entry, customerId, kind } });
  if (drawer && method === 'cash') postDrawerMove(draft, drawer, { id, kind, amountMinor, reason: name });
  return drawer;
}

export const takeRepayment = defineRule({
  schema: replacingSchema.extend({ customerId: fields.id, happenedAt: fields.time.nullish() }),
  needs: 'sell',
  creates: 'customerEntries',
  apply(draft, repayment) {
    giveWay(draft, 'customerEntries', repayment);
    settleWithCustomer(draft, 'repayment', repayment);
  },
});

export const payAdvanceBack = defineRule({
  schema: paymentSchema.extend({ customerId: fields.id, happenedAt: fields.time.nullish() }),
  needs: 'sell',
  creates: 'customerEntries',
  apply(draft, payback) {
    const { id: refId, customerId, amountMinor } = payback;
    const { name, balanceMinor } = draft.require('customers', customerId);
    const drawer = settleWithCustomer(draft, 'payback', payback);
    const advanceMinor = Math.max(-balanceMinor, 0);
    if (amountMinor > advanceMinor && !draft.offline) refuse('EXCEEDS_ADVANCE', { advanceMinor });
    if (!drawer) return;

    const subject = { branchId: drawer.branchId, refType: 'payback', refId } as const;
    if (amountMinor > advanceMinor)
      raiseAlert(draft, 'oddRefund', subject, 'high', {
        customerId,
        paidOutMinor: amountMinor,
        dueMinor: advanceMinor,
      });
    else if (!draft.can('review'))
      raiseAlert(draft, 'cashierPayOut', subject, 'low', { customerId, amountMinor, reason: name });
  },
});

/** The payment that a delivery's "Paid now" makes in the same step. It is a record of its own from then on. */
export const paidNowSchema = paymentSchema.omit({ amountMinor: true });

export function payNow(
  draft: Draft,
  payment: z.output<typeof paidNowSchema>,
  { supplierId, costMinor: amountMinor, day: date }: Pick<Lot, 'supplierId' | 'costMinor' | 'day'>,
): void {
  draft.demand(paySupplier.needs);
  if (draft.get('supplierEntries', payment.id)) refuse('ALREADY_EXISTS');
  if (amountMinor > 0) paySupplier.apply(draft, { ...payment, supplierId, amountMinor, date });
}
