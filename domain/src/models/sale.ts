import type { Stamp, Voidable } from './common';

export const TENDER_METHODS = ['cash', 'card', 'credit'] as const;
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
}

export interface SaleLine extends PricedLine {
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
  /** Who let it pass a cashier's limits. */
  approvedBy: string | null;
  clientId: string;
}

export interface SaleCounter {
  /** The branch's id. */
  id: string;
  lastNumber: number;
}

export interface ReturnLine {
  saleLineId: string;
  productId: string;
  qty: number;
  restock: boolean;
  refundMinor: number;
  costMinor: number;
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
