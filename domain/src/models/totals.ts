import type { TenderMethod } from './sale';

/** What was paid by one method, with VAT and less refunds. */
export type TakingsTotal = `${TenderMethod}TakingsMinor`;

/** One branch's day. Corrections and variance are signed with gains positive. */
export interface DayTotals extends Record<TakingsTotal, number> {
  /** `<day>:<branchId>` */
  id: string;
  branchId: string;
  day: string;
  revenueMinor: number;
  /** With their VAT, and already taken off the revenue. */
  refundsMinor: number;
  cogsMinor: number;
  vatCollectedMinor: number;
  vatPaidMinor: number;
  expensesMinor: number;
  wasteMinor: number;
  countCorrectionMinor: number;
  costCorrectionMinor: number;
  cashVarianceMinor: number;
  /** By how much the stock, live animals included, and the deposits held grew. Their sum up to a day is the balance. */
  stockChangeMinor: number;
  depositChangeMinor: number;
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

/** One person's own sales in a branch, which is all that a cashier's Home may show. They include VAT, as the till does. */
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
