/** One branch's day. Corrections and variance are signed with gains positive. */
export interface DayTotals {
  /** `<day>:<branchId>` */
  id: string;
  branchId: string;
  day: string;
  revenueMinor: number;
  cogsMinor: number;
  expensesMinor: number;
  wasteMinor: number;
  countCorrectionMinor: number;
  costCorrectionMinor: number;
  cashVarianceMinor: number;
  saleCount: number;
  soldG: number;
  wastedG: number;
  receivedG: number;
  wasteAlerted: boolean;
}

export interface ProductDay {
  /** `<day>:<branchId>:<productId>` */
  id: string;
  branchId: string;
  day: string;
  productId: string;
  qty: number;
  revenueMinor: number;
  cogsMinor: number;
}

/** One person's own sales in a branch, which is all that a cashier's Home may show. */
export interface SellerDay {
  /** `<day>:<branchId>:<userId>` */
  id: string;
  branchId: string;
  day: string;
  userId: string;
  revenueMinor: number;
  saleCount: number;
  soldG: number;
}
