import type { Stamp, Voidable } from './common';

export const PAYMENT_METHODS = ['cash', 'card', 'transfer'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

/** A supplier or a customer. A positive balance is a debt: ours to a supplier, a customer's to us. */
export interface Party {
  id: string;
  name: string;
  phone: string | null;
  balanceMinor: number;
  /** What was owed before the books began, and the day on which the account was opened. */
  openingBalanceMinor: number;
  openingDay: string | null;
  /** Left out of the lists that a form chooses from. */
  archived: boolean;
}

export interface Customer extends Party {
  creditLimitMinor: number | null;
  /** What they pay in place of the list price. */
  prices: { productId: string; priceMinor: number }[];
  /** The day of the oldest sale that is not paid yet, with payments set against the oldest first. */
  owingSince: string | null;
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
  /** Why an opening balance or a lot was corrected. */
  note: string | null;
}

export interface SupplierEntry extends LedgerEntry {
  supplierId: string;
  kind: 'opening' | 'purchase' | 'correction' | 'payment' | 'reversal';
}

export interface CustomerEntry extends LedgerEntry {
  customerId: string;
  /** A `refund` is a return's part on account, a `payback` an advance handed back, and a `deposit` what an order left. */
  kind: 'opening' | 'credit' | 'repayment' | 'refund' | 'payback' | 'deposit' | 'reversal';
}

export interface Reversal extends Stamp {
  id: string;
  refId: string;
  reason: string;
}
