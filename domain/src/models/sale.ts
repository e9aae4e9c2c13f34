import type { Stamp, Voidable } from './common';

/** The ways to pay that are open for any sale, and by which money can go back. */
export const TILL_METHODS = ['cash', 'card', 'transfer', 'credit'] as const;
export type TillMethod = (typeof TILL_METHODS)[number];

export const TENDER_METHODS = [...TILL_METHODS, 'deposit'] as const;
export type TenderMethod = (typeof TENDER_METHODS)[number];

export interface Tender {
  method: TenderMethod;
  amountMinor: number;
}

export interface PricedLine {
  id: string;
  productId: string;
  qty: number;
  unitPriceMinor: number;
  listPriceMinor: number;
  amountMinor: number;
  /** Included in the amount. Left out for none. */
  vatPct?: number;
}

export interface FromStock {
  /** Whose stock the line moved: null for a service, and left out for the product's own. */
  stockId?: string | null;
}

export interface SaleLine extends PricedLine, FromStock {
  unitCostMinor: number;
  costMinor: number;
  returnedQty: number;
}

/** How a sale was first rung up, and who changed that, when and why. */
export interface EarlierPayment {
  id: string;
  tenders: Tender[];
  customerId: string | null;
  /** The change left less cash in the drawer, as a void would have. */
  tookCash: boolean;
  reason: string;
  changedBy: string;
  changedAt: string;
}

export interface Sale extends Stamp, Voidable {
  id: string;
  branchId: string;
  shiftId: string;
  /** Given by the server; 0 on a phone until then. */
  number: number;
  code: string;
  lines: SaleLine[];
  tenders: Tender[];
  roundingMinor: number;
  totalMinor: number;
  refundedMinor: number;
  /** How that went back, summed by method. */
  refunds: Tender[];
  /** Oldest first. */
  earlierPayments: EarlierPayment[];
  method: TenderMethod;
  customerId: string | null;
  status: 'completed' | 'voided';
  /** It arrived after its shift had closed. */
  late: boolean;
  orderId: string | null;
  /** The cash that the customer gave, if they got change. */
  handedMinor: number | null;
  /** What the customer owed with this sale, if any of it was on credit. */
  balanceAfterMinor: number | null;
  /** Who let it pass a cashier's limits. */
  approvedBy: string | null;
  clientId: string;
}

export interface SaleCounter {
  /** The branch's id. */
  id: string;
  lastNumber: number;
}

export interface ReturnLine extends FromStock {
  saleLineId: string;
  productId: string;
  qty: number;
  restock: boolean;
  refundMinor: number;
  costMinor: number;
  /** Included in the refund. */
  vatMinor?: number;
  sold: SoldLine;
}

/** The sale's line as a return found it, which is enough to work out the return's share of its cost again. */
export interface SoldLine {
  index: number;
  qty: number;
  returnedQty: number;
}

export interface SaleReturn extends Stamp, Voidable {
  id: string;
  saleId: string;
  branchId: string;
  shiftId: string;
  lines: ReturnLine[];
  customerId: string | null;
  /** How the money went back. */
  refunds: Tender[];
  /** The largest of those. */
  method: TenderMethod;
  refundMinor: number;
  reason: string;
  late: boolean;
}
