import type { Actor, DrawerMove, Product, Sale, SaleReturn, Shift, ShiftTotals } from '../models';
import { isCashIn } from '../shifts/shiftFigures';
import { inBranch, pick, stampOf, type Sight } from './sight';

const isOwn = (actor: Actor, row: { branchId: string; createdBy: string }): boolean =>
  row.createdBy === actor.userId && inBranch(actor, row);

/** All that a cashier learns of a colleague's sale, which they may look up by its code to take a return. */
export function saleAsOnReceipt(sale: Sale): object {
  return {
    ...pick(sale, 'id branchId number code tenders roundingMinor totalMinor refundedMinor refunds method'),
    ...pick(sale, 'customerId status createdAt day'),
    lines: sale.lines.map((line) =>
      pick(line, 'id productId qty unitPriceMinor listPriceMinor amountMinor returnedQty vatPct stockId'),
    ),
  };
}

function ownReturn(saleReturn: SaleReturn): object {
  return {
    ...stampOf(saleReturn),
    ...pick(saleReturn, 'saleId branchId shiftId customerId refunds method refundMinor reason late voidReason'),
    lines: saleReturn.lines.map((line) => pick(line, 'saleLineId productId qty restock refundMinor vatMinor stockId')),
  };
}

function shiftTotals(totals: ShiftTotals): object {
  const { othersExpensesMinor, othersRepaymentsMinor } = totals;
  return {
    ...pick(totals, 'cashSalesMinor voidedCashMinor cardSalesMinor creditSalesMinor discountMinor soldG'),
    ...pick(totals, 'cardRepaymentsMinor transferRepaymentsMinor cashRefundsMinor refundsMinor'),
    ...pick(totals, 'transferSalesMinor depositSalesMinor cashDepositsMinor cardDepositsMinor transferDepositsMinor'),
    ...pick(totals, 'saleCount voidCount cashChangeCount returnCount'),
    // Other people's expenses and repayments appear as plain pay-outs and pay-ins.
    cashExpensesMinor: totals.cashExpensesMinor - othersExpensesMinor,
    paidOutMinor: totals.paidOutMinor + othersExpensesMinor,
    cashRepaymentsMinor: totals.cashRepaymentsMinor - othersRepaymentsMinor,
    paidInMinor: totals.paidInMinor + othersRepaymentsMinor,
  };
}

export function shiftAsCounted(row: Shift): object {
  return {
    ...pick(row, 'id branchId cashierId day openedAt openingFloatMinor status closedAt closedDay closeNote'),
    ...pick(row, 'countedCashMinor expectedCashMinor varianceMinor firstVarianceMinor lateCashMinor toSafeMinor'),
    ...pick(row, 'terminalMinor transfersMinor'),
    baskets: pick(row.baskets, 'emptiedCount emptiedMinor removedCount removedMinor'),
    denominations: row.denominations.map((piece) => pick(piece, 'valueMinor count')),
    totals: shiftTotals(row.totals),
    lateTotals: shiftTotals(row.lateTotals),
    amendments: row.amendments.map((amendment) => pick(amendment, 'id field from to afterCount reason createdAt')),
  };
}

function moveInOwnDrawer(move: DrawerMove, actor: Actor): object {
  const shared = pick(move, 'id createdAt day branchId shiftId cashierId amountMinor late');
  if (move.createdBy === actor.userId)
    return { ...shared, ...pick(move, 'createdBy kind reason destination voidReason') };
  return {
    ...shared,
    createdBy: '',
    // Every cashier sees the branch's deposits anyway.
    kind: move.kind.startsWith('deposit') ? move.kind : isCashIn(move) ? 'payIn' : 'payOut',
    reason: '',
    destination: null,
    voidReason: move.voidReason && '–',
  };
}

export const productAsSold = (row: Product): object => ({
  ...pick(row, 'id name unit priceMinor lowStockQty plu archived used deleted'),
  ...pick(row, 'category barcode stocked takesFromId vatPct isLot'),
});

/** A cashier sees everyone's rows of these in their own branches, and only their own of the other records. */
export const BRANCH_WIDE_FOR_CASHIER: Sight = {
  orders: (row, actor) =>
    inBranch(actor, row) && {
      ...pick(row, 'id createdAt day branchId customerId dueDay note status saleId cancelReason heldMinor'),
      lines: row.lines.map((line) => pick(line, 'productId qty')),
    },
  deposits: (row, actor) =>
    inBranch(actor, row) && {
      ...pick(row, 'id createdAt day orderId branchId customerId kind method amountMinor overpaidMinor voidReason'),
      ...(isOwn(actor, row) && pick(row, 'createdBy shiftId')),
    },
};

export const CASHIER_SEES: Sight = {
  ...BRANCH_WIDE_FOR_CASHIER,
  business: (row) => pick(row, 'id name currency timeZone'),
  settings: (row) => ({
    ...pick(row, 'id maxDiscountPct cashVarianceMinor cashStepMinor dayStartHour blindCount vatPct taxNumber'),
    earlierClock: row.earlierClock && pick(row.earlierClock, 'timeZone dayStartHour lastDay until'),
    scaleLabels: row.scaleLabels.map((layout) => pick(layout, 'prefix itemDigits skipDigits value decimals')),
  }),
  branches: (row, actor) => actor.branchIds.includes(row.id) && pick(row, 'id name address phone archived'),
  members: (row, actor) => row.userId === actor.userId && pick(row, 'id userId name email role branchIds status'),
  products: (row) => !row.isLot && productAsSold(row),
  customers: (row) => ({
    ...pick(row, 'id name phone balanceMinor archived creditLimitMinor owingSince'),
    prices: row.prices.map((price) => pick(price, 'productId priceMinor')),
  }),
  stockLevels: (row, actor) => inBranch(actor, row) && pick(row, 'id branchId productId qty timesSold lastCountAt'),
  shifts: (row, actor) => row.cashierId === actor.userId && inBranch(actor, row) && shiftAsCounted(row),
  rejections: (row, actor) =>
    row.createdBy === actor.userId && pick(row, 'id clientId type at payload error createdBy createdAt status'),
  sales: (row, actor) =>
    isOwn(actor, row) && {
      ...saleAsOnReceipt(row),
      ...pick(row, 'createdBy shiftId late voidReason voidedAt approvedBy clientId'),
      ...pick(row, 'orderId handedMinor balanceAfterMinor'),
      earlierPayments: row.earlierPayments.map((earlier) =>
        pick(earlier, 'id tenders customerId tookCash reason changedAt'),
      ),
    },
  returns: (row, actor) => isOwn(actor, row) && ownReturn(row),
  expenses: (row, actor) =>
    isOwn(actor, row) && {
      ...stampOf(row),
      ...pick(row, 'branchId shiftId category amountMinor vatMinor note voidReason'),
    },
  drawerMoves: (row, actor) => row.cashierId === actor.userId && inBranch(actor, row) && moveInOwnDrawer(row, actor),
  customerEntries: (row, actor) =>
    row.createdBy === actor.userId && {
      ...stampOf(row),
      ...pick(row, 'customerId kind amountMinor changeMinor refId date method shiftId voidReason'),
    },
  adjustments: (row, actor) =>
    isOwn(actor, row) && { ...stampOf(row), ...pick(row, 'kind branchId productId qty reason photoFileId voidReason') },
  movements: (row, actor) =>
    isOwn(actor, row) && {
      ...stampOf(row),
      ...pick(row, 'kind branchId productId qty refId reason photoFileId voidReason'),
    },
  sellerDays: (row, actor) =>
    row.userId === actor.userId &&
    inBranch(actor, row) &&
    pick(row, 'id branchId day userId revenueMinor refundsMinor saleCount soldG'),
};
