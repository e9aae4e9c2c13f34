import { z } from 'zod';
import { fields } from '../books/fields';
import { defineRule } from '../books/rule';
import { PAYMENT_METHODS } from '../models';
import { postDrawerMove } from '../shifts/drawer';
import { enterDrawer } from '../shifts/shiftAccess';
import { postToCustomer, postToSupplier } from './ledgers';

const paymentSchema = z.object({
  id: fields.id,
  amountMinor: fields.positiveMoney,
  method: z.enum(PAYMENT_METHODS),
  shiftId: fields.id.nullish(),
});

export const paySupplier = defineRule({
  schema: paymentSchema.extend({ supplierId: fields.id, date: fields.day }),
  creates: 'supplierEntries',
  apply(draft, { id, supplierId, amountMinor, date, method, shiftId }) {
    const drawer = enterDrawer(draft, shiftId, { refType: 'drawerMove', refId: id });
    const supplier = postToSupplier(draft, supplierId, 'payment', -amountMinor, { id, date, method, shiftId });
    if (drawer && method === 'cash')
      postDrawerMove(draft, drawer, { id, kind: 'supplierPayment', amountMinor, reason: supplier.name });
  },
});

export const takeRepayment = defineRule({
  schema: paymentSchema.extend({ customerId: fields.id }),
  cashierMay: true,
  creates: 'customerEntries',
  apply(draft, { id, customerId, amountMinor, method, shiftId }) {
    const drawer = enterDrawer(draft, shiftId, { refType: 'repayment', refId: id, facts: { customerId, amountMinor } });
    const customer = postToCustomer(draft, customerId, 'repayment', -amountMinor, { id, method, shiftId });
    if (drawer && method === 'cash')
      postDrawerMove(draft, drawer, { id, kind: 'repayment', amountMinor, reason: customer.name });
  },
});
