import type { Stamp, Voidable } from './common';
import type { PaymentMethod } from './party';

export interface Order extends Stamp {
  id: string;
  branchId: string;
  customerId: string;
  dueDay: string;
  /** Rough weights. The sale has the real ones. */
  lines: { productId: string; qty: number }[];
  note: string;
  status: 'open' | 'collected' | 'cancelled';
  saleId: string | null;
  cancelReason: string | null;
  /** The deposits that the shop holds for it now. */
  heldMinor: number;
}

/** Money that is taken for an order, or what is left of that going back to the customer or into their account. */
export interface Deposit extends Stamp, Voidable {
  id: string;
  orderId: string;
  branchId: string;
  customerId: string;
  shiftId: string | null;
  kind: 'taken' | 'refunded' | 'advanced';
  method: PaymentMethod | null;
  amountMinor: number;
  /** What the customer owes by it: a refund that another phone had already paid, or what a used deposit turned out to lack. */
  overpaidMinor: number;
}
