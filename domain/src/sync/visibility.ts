import type { Collection, Rows } from '../books/collections';
import type { Actor, DrawerMove, Sale, SaleReturn, ShiftTotals } from '../models';
import { isCashIn } from '../shifts/shiftFigures';
import { defaultSettings } from '../team/settingsRules';

function pick<Row extends object>(row: Row, fields: (keyof Row)[]): Partial<Row> {
  return Object.fromEntries(fields.map((field) => [field, row[field]])) as Partial<Row>;
}

const STAMP = ['id', 'createdBy', 'createdAt', 'day'] as const;

const inBranch = (actor: Actor, row: { branchId: string }): boolean => actor.branchIds.includes(row.branchId);
const isOwn = (actor: Actor, row: { branchId: string; createdBy: string }): boolean =>
  row.createdBy === actor.userId && inBranch(actor, row);

/** All that a cashier learns of a colleague's sale, which they may look up by its code to take a return. */
export function saleAsOnReceipt(sale: Sale): object {
  return {
    ...pick(sale, [
      'id',
      'branchId',
      'number',
      'code',
      'tenders',
      'roundingMinor',
      'totalMinor',
      'refundedMinor',
      'refunds',
      'method',
      'customerId',
      'status',
      'createdAt',
      'day',
    ]),
    lines: sale.lines.map((line) =>
      pick(line, ['id', 'productId', 'qty', 'unitPriceMinor', 'listPriceMinor', 'amountMinor', 'returnedQty']),
    ),
  };
}

function ownReturn(saleReturn: SaleReturn): object {
  return {
    ...pick(saleReturn, [
      ...STAMP,
      'saleId',
      'branchId',
      'shiftId',
      'customerId',
      'refunds',
      'method',
      'refundMinor',
      'reason',
      'late',
      'voidReason',
    ]),
    lines: saleReturn.lines.map((line) => pick(line, ['saleLineId', 'productId', 'qty', 'restock', 'refundMinor'])),
  };
}

/** Other people's expenses and repayments appear as plain pay-outs and pay-ins. */
function ownTotals(totals: ShiftTotals): ShiftTotals {
  const { othersExpensesMinor, othersRepaymentsMinor } = totals;
  return {
    ...totals,
    cashExpensesMinor: totals.cashExpensesMinor - othersExpensesMinor,
    paidOutMinor: totals.paidOutMinor + othersExpensesMinor,
    cashRepaymentsMinor: totals.cashRepaymentsMinor - othersRepaymentsMinor,
    paidInMinor: totals.paidInMinor + othersRepaymentsMinor,
    othersExpensesMinor: 0,
    othersRepaymentsMinor: 0,
  };
}

function moveInOwnDrawer(move: DrawerMove, actor: Actor): object {
  const shared = pick(move, ['id', 'createdAt', 'day', 'branchId', 'shiftId', 'cashierId', 'amountMinor', 'late']);
  if (move.createdBy === actor.userId)
    return { ...shared, ...pick(move, ['createdBy', 'kind', 'reason', 'voidReason']) };
  return {
    ...shared,
    createdBy: '',
    kind: isCashIn(move) ? 'payIn' : 'payOut',
    reason: '',
    voidReason: move.voidReason && '–',
  };
}

/** The one list of what may reach a cashier. A collection or field that is not named here never does. */
const CASHIER_SEES: { [C in Collection]?: (row: Rows[C], actor: Actor) => object | false } = {
  business: (row) => pick(row, ['id', 'name', 'currency', 'timeZone']),
  settings: (row) =>
    pick(row, [
      'id',
      'maxDiscountPct',
      'cashVarianceMinor',
      'cashStepMinor',
      'dayStartHour',
      'earlierClock',
      'blindCount',
      'scaleLabels',
    ]),
  branches: (row, actor) => actor.branchIds.includes(row.id) && pick(row, ['id', 'name', 'archived']),
  members: (row, actor) =>
    row.userId === actor.userId && pick(row, ['id', 'userId', 'email', 'role', 'branchIds', 'status']),
  products: (row) =>
    pick(row, ['id', 'name', 'unit', 'priceMinor', 'lowStockQty', 'plu', 'archived', 'used', 'deleted']),
  customers: (row) => pick(row, ['id', 'name', 'phone', 'balanceMinor', 'archived']),
  stockLevels: (row, actor) =>
    inBranch(actor, row) && pick(row, ['id', 'branchId', 'productId', 'qty', 'timesSold', 'lastCountAt']),
  shifts: (row, actor) =>
    row.cashierId === actor.userId &&
    inBranch(actor, row) && {
      ...pick(row, [
        'id',
        'branchId',
        'cashierId',
        'day',
        'openedAt',
        'openingFloatMinor',
        'status',
        'closedAt',
        'closedDay',
        'countedCashMinor',
        'expectedCashMinor',
        'varianceMinor',
        'firstVarianceMinor',
        'closeNote',
        'denominations',
        'lateCashMinor',
      ]),
      totals: ownTotals(row.totals),
      lateTotals: ownTotals(row.lateTotals),
      amendments: row.amendments.map((amendment) =>
        pick(amendment, ['id', 'field', 'from', 'to', 'afterCount', 'reason', 'createdAt']),
      ),
    },
  rejections: (row, actor) =>
    row.createdBy === actor.userId &&
    pick(row, ['id', 'clientId', 'type', 'at', 'payload', 'error', 'createdBy', 'createdAt', 'status']),
  sales: (row, actor) =>
    isOwn(actor, row) && {
      ...saleAsOnReceipt(row),
      ...pick(row, ['createdBy', 'shiftId', 'late', 'voidReason', 'voidedAt', 'clientId']),
      earlierPayments: row.earlierPayments.map((earlier) =>
        pick(earlier, ['id', 'tenders', 'customerId', 'tookCash', 'reason', 'changedAt']),
      ),
    },
  returns: (row, actor) => isOwn(actor, row) && ownReturn(row),
  expenses: (row, actor) =>
    isOwn(actor, row) && pick(row, [...STAMP, 'branchId', 'shiftId', 'category', 'amountMinor', 'note', 'voidReason']),
  drawerMoves: (row, actor) => row.cashierId === actor.userId && inBranch(actor, row) && moveInOwnDrawer(row, actor),
  customerEntries: (row, actor) =>
    row.createdBy === actor.userId &&
    pick(row, [
      ...STAMP,
      'customerId',
      'kind',
      'amountMinor',
      'changeMinor',
      'refId',
      'date',
      'method',
      'shiftId',
      'voidReason',
    ]),
  adjustments: (row, actor) =>
    isOwn(actor, row) &&
    pick(row, [...STAMP, 'kind', 'branchId', 'productId', 'qty', 'reason', 'photoFileId', 'voidReason']),
  movements: (row, actor) =>
    isOwn(actor, row) &&
    pick(row, [...STAMP, 'kind', 'branchId', 'productId', 'qty', 'refId', 'reason', 'photoFileId', 'voidReason']),
  sellerDays: (row, actor) =>
    row.userId === actor.userId &&
    inBranch(actor, row) &&
    pick(row, ['id', 'branchId', 'day', 'userId', 'revenueMinor', 'refundsMinor', 'saleCount', 'soldG']),
};

export function maySeeCollection(actor: Actor, collection: Collection): boolean {
  return actor.role === 'owner' || collection in CASHIER_SEES;
}

/** The row as this person may see it, or null. */
export function visibleRow<C extends Collection>(actor: Actor, collection: C, row: Rows[C]): object | null {
  return actor.role === 'owner' ? row : CASHIER_SEES[collection]?.(row, actor) || null;
}

const BLANKS: { [C in Collection]?: (row: Rows[C]) => Rows[C] } = {
  settings: (row) => ({ ...defaultSettings(row.id, ''), ...row }),
  stockLevels: (row) => ({ ...row, valueMinor: 0, avgCostMinor: 0, hasAverage: true, lastPosition: null }),
  sales: (row) => ({ ...row, lines: row.lines.map((line) => ({ ...line, unitCostMinor: 0, costMinor: 0 })) }),
};

/** Fills in what the rules need of a row that a cashier received. On their phone costs count as zero. */
export function withBlankCosts<C extends Collection>(collection: C, row: Rows[C]): Rows[C] {
  return BLANKS[collection]?.(row) ?? row;
}
