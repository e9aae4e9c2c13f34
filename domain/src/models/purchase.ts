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
  lines: CostedQty[];
  totalMinor: number;
}
