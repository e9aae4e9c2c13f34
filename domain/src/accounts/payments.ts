import { z } from 'zod';
import type { Draft } from '../books/draft';
import { fields } from '../books/fields';
import { refuseField } from '../books/refusal';
import { defineRule } from '../books/rule';
import { ledgerEntry } from '../ledger/accountEntries';
import { enterRecord } from '../ledger/records';
import { PAYMENT_METHODS, type Stamp } from '../models';
import { postDrawerMove, stampIn } from '../shifts/drawer';
import { enterDrawer, type Drawer } from '../shifts/shiftAccess';
import { endOfDay } from '../time/dayBounds';

const paymentSchema = z.object({
  id: fields.id,
  amountMinor: fields.positiveMoney,
  method: z.enum(PAYMENT_METHODS),
  shiftId: fields.id.nullish(),
});

function stampOnDate(draft: Draft, drawer: Drawer | null, date: string): Stamp {
  if (date > draft.today && !draft.offline) refuseField('date', 'inFuture');
  const stamp = stampIn(draft, drawer);
  if (date >= stamp.day) return stamp;
  return draft.stampFor(endOfDay(date, draft.business.timeZone, draft.settings.dayStartHour));
}

export const paySupplier = defineRule({
  schema: paymentSchema.extend({ supplierId: fields.id, date: fields.day }),
  creates: 'supplierEntries',
  apply(draft, { id, supplierId, amountMinor, date, method, shiftId }) {
    const drawer = enterDrawer(draft, shiftId, { refType: 'drawerMove', refId: id });
    const { name } = draft.require('suppliers', supplierId);
    const entry = ledgerEntry(id, -amountMinor, { ...stampOnDate(draft, drawer, date), method, shiftId });
    enterRecord(draft, { collection: 'supplierEntries', row: { ...entry, supplierId, kind: 'payment' } });
    if (drawer && method === 'cash')
      postDrawerMove(draft, drawer, { id, kind: 'supplierPayment', amountMinor, reason: name });
  },
});

export const takeRepayment = defineRule({
  schema: paymentSchema.extend({ customerId: fields.id, happenedAt: fields.time.nullish() }),
  cashierMay: true,
  creates: 'customerEntries',
  apply(draft, { id, customerId, amountMinor, method, shiftId, happenedAt }) {
    const drawer = enterDrawer(draft, shiftId, { refType: 'repayment', refId: id, facts: { customerId, amountMinor } });
    const { name } = draft.require('customers', customerId);
    const stamp = happenedAt ? draft.stampFor(happenedAt) : stampIn(draft, drawer);
    const entry = ledgerEntry(id, -amountMinor, { ...stamp, method, shiftId });
    enterRecord(draft, { collection: 'customerEntries', row: { ...entry, customerId, kind: 'repayment' } });
    if (drawer && method === 'cash')
      postDrawerMove(draft, drawer, { id, kind: 'repayment', amountMinor, reason: name });
  },
});
