import type { Stamp, Voidable } from './common';

export interface CostedQty {
  productId: string;
  qty: number;
  costMinor: number;
}

export interface Purchase extends Stamp, Voidable {
  id: string;
  branchId: string;
  /** Null for opening stock. */
  supplierId: string | null;
  /** A line's VAT is included in its cost. */
  lines: (CostedQty & { vatMinor?: number })[];
  totalMinor: number;
}
