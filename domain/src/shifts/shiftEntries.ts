import { compareText } from '../catalog/textOrder';
import type { DrawerMove, Sale, SaleReturn, TenderMethod } from '../models';
import { tenderedBy } from '../sales/pricing';
import type { CASH_TERMS } from './expectedCash';

export interface ShiftRecords {
  sales: Sale[];
  returns: SaleReturn[];
  moves: DrawerMove[];
}

/** A record, with the part of it that counts toward the figure asked about. */
export type ShiftEntry = { amountMinor: number } & (
  { type: 'sale'; record: Sale } | { type: 'return'; record: SaleReturn } | { type: 'move'; record: DrawerMove }
);

export type ShiftTerm =
  | (typeof CASH_TERMS)[number]['total']
  | 'cardSalesMinor'
  | 'transferSalesMinor'
  | 'creditSalesMinor'
  | 'depositSalesMinor'
  | 'discounts'
  | 'voids'
  | 'paymentChanges'
  | 'returns'
  | 'late';

const isVoided = (sale: Sale): boolean => sale.status === 'voided';

function saleEntries(sales: Sale[], method?: TenderMethod): ShiftEntry[] {
  return sales
    .filter(({ tenders }) => !method || tenderedBy(tenders, method) > 0)
    .map((record) => ({
      type: 'sale',
      record,
      amountMinor: method ? tenderedBy(record.tenders, method) : record.totalMinor,
    }));
}

const returnEntries = (returns: SaleReturn[], method?: TenderMethod): ShiftEntry[] =>
  returns
    .filter(({ refunds }) => !method || tenderedBy(refunds, method) > 0)
    .map((record) => ({
      type: 'return',
      record,
      amountMinor: method ? tenderedBy(record.refunds, method) : record.refundMinor,
    }));

const moveEntries = (moves: DrawerMove[]): ShiftEntry[] =>
  moves.map((record) => ({ type: 'move', record, amountMinor: record.amountMinor }));

/** The rows behind one of a shift's figures, newest first. A reversed movement is listed, though it no longer counts. */
export function shiftEntries({ sales, returns, moves }: ShiftRecords, term: ShiftTerm): ShiftEntry[] {
  const standing = sales.filter((sale) => !isVoided(sale));
  const movesOf = (...kinds: DrawerMove['kind'][]): ShiftEntry[] =>
    moveEntries(moves.filter(({ kind }) => kinds.includes(kind)));
  const entries: Record<ShiftTerm, () => ShiftEntry[]> = {
    cashSalesMinor: () => saleEntries(sales, 'cash'),
    voidedCashMinor: () => saleEntries(sales.filter(isVoided), 'cash'),
    cardSalesMinor: () => saleEntries(standing, 'card'),
    creditSalesMinor: () => saleEntries(standing, 'credit'),
    transferSalesMinor: () => saleEntries(standing, 'transfer'),
    depositSalesMinor: () => saleEntries(standing, 'deposit'),
    cashDepositsMinor: () => movesOf('deposit', 'depositRefund'),
    cashRepaymentsMinor: () => movesOf('repayment'),
    cashExpensesMinor: () => movesOf('expense'),
    cashRefundsMinor: () => returnEntries(returns, 'cash'),
    paidInMinor: () => movesOf('payIn'),
    paidOutMinor: () => movesOf('payOut', 'supplierPayment', 'payback'),
    discounts: () =>
      saleEntries(standing.filter(({ lines }) => lines.some((line) => line.unitPriceMinor < line.listPriceMinor))),
    voids: () => saleEntries(sales.filter(isVoided)),
    paymentChanges: () => saleEntries(sales.filter(({ earlierPayments }) => earlierPayments.length > 0)),
    returns: () => returnEntries(returns),
    // A void, a reversal or a change of payment can come late too, and its row does not say so.
    late: () =>
      [...saleEntries(sales), ...returnEntries(returns), ...moveEntries(moves)].filter(
        ({ record }) =>
          record.late ||
          record.voidReason !== null ||
          ('earlierPayments' in record && record.earlierPayments.length > 0),
      ),
  };
  return entries[term]().sort((a, b) => compareText(b.record.createdAt, a.record.createdAt));
}
