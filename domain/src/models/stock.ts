import type { Stamp } from './common';

export interface StockLevel {
  /** `<branchId>:<productId>` */
  id: string;
  branchId: string;
  productId: string;
  qty: number;
  valueMinor: number;
  avgCostMinor: number;
  /** Sale lines so far, which orders the till's tiles. */
  timesSold: number;
  lastCountAt: string | null;
  lastReceiptId: string | null;
  undoneSinceReceipt: boolean;
}

/** A link in a level's chain of receipts, holding what is needed to undo it. */
export interface StockReceipt {
  /** `<refId>:<kind>:<productId>` */
  id: string;
  previousId: string | null;
  unitCostMinor: number;
  avgBeforeMinor: number;
  undone: boolean;
}

export type MovementKind =
  | 'batch'
  | 'purchase'
  | 'transferIn'
  | 'convertIn'
  | 'sale'
  | 'waste'
  | 'transferOut'
  | 'convertOut'
  | 'void'
  | 'return'
  | 'count'
  | 'reversal';

/** Changes its level's value by `costMinor`, signed as `qty` is, plus `correctionMinor`. */
export interface StockMovement extends Stamp {
  id: string;
  branchId: string;
  productId: string;
  kind: MovementKind;
  qty: number;
  unitCostMinor: number;
  costMinor: number;
  correctionMinor: number;
  refId: string;
  reason: string | null;
  photoFileId: string | null;
}

export interface Adjustment extends Stamp {
  id: string;
  kind: 'waste' | 'count' | 'transfer';
  branchId: string;
  toBranchId: string | null;
  productId: string;
  qty: number;
  reason: string;
  photoFileId: string | null;
}
