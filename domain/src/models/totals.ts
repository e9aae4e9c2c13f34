/** One branch's day. Corrections and variance are signed with gains positive. */
export interface DayTotals {
  /** `<day>:<branchId>` */
  id: string;
  branchId: string;
  day: string;
  revenueMinor: number;
  /** Already taken off the revenue. */
  refundsMinor: number;
  cogsMinor: number;
  vatCollectedMinor: number;
  vatPaidMinor: number;
  expensesMinor: number;
  wasteMinor: number;
  countCorrectionMinor: number;
  costCorrectionMinor: number;
  cashVarianceMinor: number;
  saleCount: number;
  soldG: number;
  wastedG: number;
  receivedG: number;
  /** Lines whose cost is a guess, because their goods have not come in yet, and what is guessed. */
  guessCount: number;
  guessedCostMinor: number;
  /** The waste record that the day's high-waste alert is about, or would be. */
  wasteRefId: string | null;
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
  refundsMinor: number;
  saleCount: number;
  soldG: number;
}
