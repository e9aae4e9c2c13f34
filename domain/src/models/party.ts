import type { Stamp, Voidable } from './common';

export const PAYMENT_METHODS = ['cash', 'card', 'transfer'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

/** A supplier or a customer. A positive balance is a debt: ours to a supplier, a customer's to us. */
export interface Party {
  id: string;
  name: string;
  phone: string | null;
  balanceMinor: number;
}

export interface LedgerEntry extends Stamp, Voidable {
  id: string;
  amountMinor: number;
  /** The signed effect on the balance. */
  changeMinor: number;
  refId: string | null;
  date: string;
  method: PaymentMethod | null;
  shiftId: string | null;
}

export interface SupplierEntry extends LedgerEntry {
  supplierId: string;
  kind: 'opening' | 'purchase' | 'payment' | 'reversal';
}

export interface CustomerEntry extends LedgerEntry {
  customerId: string;
  kind: 'opening' | 'credit' | 'repayment' | 'refund' | 'reversal';
}

export interface Reversal extends Stamp {
  id: string;
  refId: string;
  reason: string;
}
