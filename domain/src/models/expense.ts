import type { Stamp, Voidable } from './common';

export interface Expense extends Stamp, Voidable {
  id: string;
  branchId: string;
  shiftId: string | null;
  category: string;
  amountMinor: number;
  /** Included in the amount. */
  vatMinor: number;
  note: string;
}
