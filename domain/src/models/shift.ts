import type { Amendment, Stamp, Voidable } from './common';
import type { PayOutDestination } from './confirmation';

/** Running sums of a shift. Cash sales include the voided ones; the others do not. */
export interface ShiftTotals {
  cashSalesMinor: number;
  voidedCashMinor: number;
  cardSalesMinor: number;
  transferSalesMinor: number;
  creditSalesMinor: number;
  /** The part of sales that an order's deposit had paid earlier. */
  depositSalesMinor: number;
  /** Deposits that were taken, less those that were refunded. */
  cashDepositsMinor: number;
  cardDepositsMinor: number;
  transferDepositsMinor: number;
  cashRepaymentsMinor: number;
  cardRepaymentsMinor: number;
  transferRepaymentsMinor: number;
  cashExpensesMinor: number;
  cashRefundsMinor: number;
  paidInMinor: number;
  paidOutMinor: number;
  /** The parts of repayments and expenses that someone other than the shift's cashier recorded. */
  othersRepaymentsMinor: number;
  othersExpensesMinor: number;
  refundsMinor: number;
  discountMinor: number;
  soldG: number;
  /** Voided sales included. */
  saleCount: number;
  voidCount: number;
  /** Changes of a sale's payment away from cash. */
  cashChangeCount: number;
  returnCount: number;
}

export interface Denomination {
  valueMinor: number;
  count: number;
}

/** Closed with a null count means *uncounted*: a second opening closed it. */
export interface Shift {
  id: string;
  branchId: string;
  cashierId: string;
  /** The day on which it opened, and once counted, the day of the count. */
  day: string;
  openedAt: string;
  openingFloatMinor: number;
  status: 'open' | 'closed';
  totals: ShiftTotals;
  closedAt: string | null;
  closedDay: string | null;
  closedBy: string | null;
  countedCashMinor: number | null;
  expectedCashMinor: number | null;
  varianceMinor: number | null;
  /** What a blind count first showed, if the count or the drawer's records were changed after it. */
  firstVarianceMinor: number | null;
  closeNote: string | null;
  denominations: Denomination[];
  /** What was recorded or undone after the count, and the cash among that. */
  lateTotals: ShiftTotals;
  lateCashMinor: number;
  amendments: ShiftAmendment[];
  /** A hand-over links two shifts. Each names the other, since their queues may arrive in either order. */
  previousShiftId: string | null;
  nextShiftId: string | null;
  /** The part of the count that was not left in the drawer. */
  toSafeMinor: number;
  /** The card terminal's own total and the transfers that came, if they were entered. */
  terminalMinor: number | null;
  transfersMinor: number | null;
  baskets: BasketTally;
}

/** What was weighed and priced, and then taken off the till unsold. */
export interface BasketTally {
  emptiedCount: number;
  emptiedMinor: number;
  removedCount: number;
  removedMinor: number;
}

/** One made after the count stands beside the shift's figures. An earlier one is already in them. */
export type ShiftAmendment = Amendment<
  'openingFloatMinor' | 'countedCashMinor' | 'toSafeMinor' | 'terminalMinor' | 'transfersMinor',
  number
> & {
  id: string;
  afterCount: boolean;
};

/** Totals of records whose shift the server has not seen, held for when its opening arrives. */
export interface StrayTotals {
  /** The shift's id. */
  id: string;
  totals: ShiftTotals;
}

/** Cash in or out of a drawer other than by a sale or return. It shares the id of the expense or entry behind it. */
export interface DrawerMove extends Stamp, Voidable {
  id: string;
  branchId: string;
  shiftId: string;
  /** Whose drawer it is. */
  cashierId: string;
  kind: 'payIn' | 'payOut' | 'expense' | 'repayment' | 'supplierPayment' | 'payback' | 'deposit' | 'depositRefund';
  amountMinor: number;
  /** The typed reason, the expense's category or the party's name. */
  reason: string;
  /** Where a pay-out went, if that was said. */
  destination: PayOutDestination | null;
  late: boolean;
}
