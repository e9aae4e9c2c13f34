import type { Stamp, Voidable } from './common';
import type { CostedQty } from './purchase';
import type { SoldLine } from './sale';

/** Where the timeline of one product in one branch ends. */
export interface StockLevel {
  /** `<branchId>:<productId>` */
  id: string;
  branchId: string;
  productId: string;
  qty: number;
  valueMinor: number;
  avgCostMinor: number;
  /** False until something has given the product a cost in this branch. */
  hasAverage: boolean;
  /** Sale lines so far, which orders the till's tiles. */
  timesSold: number;
  lastCountAt: string | null;
  /** Of the timeline's last movement. */
  lastPosition: string | null;
}

export type MovementKind =
  | 'batch'
  | 'purchase'
  | 'livestock'
  | 'slaughter'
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

/** What a movement's cost goes by, where that is neither a supplier's bill nor the stock's average. */
export type CostBasis =
  | { by: 'count'; countedQty: number; unitCostMinor: number | null }
  /** Its part of what the other side of the transfer or conversion cost. */
  | { by: 'share'; worth: number }
  /** Goods that came back. Unless restocked, they pass straight from the sale to waste. */
  | { by: 'sale'; movementId: string; sold: SoldLine; restock: boolean };

/** What a record says about a movement. */
export interface Move extends Stamp {
  /** `<refId>:<kind>:<line>`, so that a record's movements are found without a search. */
  id: string;
  branchId: string;
  productId: string;
  kind: MovementKind;
  qty: number;
  /** Never negative: it counts in the direction of `qty`. */
  costMinor: number;
  basis: CostBasis | null;
  refId: string;
  /** Its record is a count sheet or a van's load, and not one product's adjustment. */
  ofMany: boolean;
  /** The product that was sold, if that is another than the one whose stock it took. */
  soldAsId: string | null;
  reason: string | null;
  photoFileId: string | null;
}

/** What walking the timeline says about it. */
export interface MovementCosts {
  /** The part of the cost that rests on the last average, until goods come in. Null if none does. */
  guessedMinor: number | null;
  /** A gain or loss that no sale, waste or count can carry. */
  correctionMinor: number;
  unitCostMinor: number;
  qtyAfter: number;
  valueAfterMinor: number;
  avgAfterMinor: number | null;
}

export interface StockMovement extends Move, MovementCosts {
  /** Its place on the timeline, as text that sorts. */
  position: string;
  /** Set on a movement that was undone, and on the row that shows its undoing. Neither is on the timeline. */
  voidReason: string | null;
  /** The timeline must be walked again from here. No reader ever sees this set. */
  stale: boolean;
}

export interface Adjustment extends Stamp, Voidable {
  id: string;
  kind: 'waste' | 'count' | 'transfer';
  branchId: string;
  toBranchId: string | null;
  productId: string;
  /** For a count, what it found over or under the books, which changes if the past does. */
  qty: number;
  costMinor: number;
  countedQty: number | null;
  /** The cost given with a count, for goods that had none. */
  unitCostMinor: number | null;
  /** For a count, the threshold at the time. */
  shortageAlertPct: number | null;
  reason: string;
  photoFileId: string | null;
}

/** `qty` is what the count found over or under the books. It and its cost change if the past does. */
export interface CountedLine extends CostedQty {
  countedQty: number;
  /** Each product is fixed at the moment when it was weighed, since tills sell on while the rest is counted. */
  countedAt: string;
  day: string;
}

/** A count of many products. */
export interface StockTake extends Stamp, Voidable {
  id: string;
  branchId: string;
  lines: CountedLine[];
  shortageAlertPct: number;
}

/** Many products that go to another branch together. */
export interface VanLoad extends Stamp, Voidable {
  id: string;
  branchId: string;
  toBranchId: string;
  lines: CostedQty[];
  reason: string;
}

/** What entering, correcting or undoing a record in the past did to the books. Gains are positive. */
export interface Correction extends Stamp {
  /** The record's id. */
  id: string;
  /** Open until the server has costed all that follows. */
  status: 'open' | 'settled';
  stockValueMinor: number;
  /** The days whose net profit changed, oldest first. */
  days: { day: string; netProfitMinor: number }[];
  /** Count and cost corrections, which are outside net profit. */
  adjustmentsMinor: number;
}
