import type { Write } from '../books/collections';
import type * as models from '../models';
import { sumBy } from '../money/arithmetic';
import { amountFor, gramsOf } from '../money/quantity';
import { tenderedBy } from '../sales/pricing';
import { isCashIn, settledVariance } from '../shifts/shiftFigures';

export type Account =
  // What the shop has or owes. `cash` is outside the drawers.
  | 'drawer'
  | models.PaymentMethod
  | 'customers'
  | 'suppliers'
  | 'stock'
  | 'opening'
  // Between the two sides of a delivery, transfer or conversion. It always comes back to zero.
  | 'goodsInTransit'
  // What makes the result.
  | 'sales'
  | 'discounts'
  | 'rounding'
  | 'costOfSales'
  | 'waste'
  | 'expenses'
  | 'countCorrections'
  | 'costCorrections'
  | 'cashVariance'
  // Holds no money. A posting to it counts one record.
  | 'tally';

export type Cause = models.MovementKind | models.DrawerMove['kind'] | 'opening' | 'shiftClose' | 'cashChange';

/** What all the postings of a record share. */
interface Occasion {
  cause: Cause;
  day: string;
  /** Null for an account's own entry, which belongs to no branch. */
  branchId: string | null;
  shiftId?: string | null;
  sellerId?: string;
  /** Recorded in someone else's drawer. */
  byOther?: boolean;
}

/** A debit is positive: more cash, stock, debt owed to the shop, or cost. */
export interface Posting {
  occasion: Occasion;
  account: Account;
  amountMinor: number;
  partyId?: string | null;
  productId?: string;
  /** Into the stock, or sold to a customer. */
  qty?: number;
  weightG?: number;
  guessedMinor?: number | null;
}

export type UnitOf = (productId: string) => models.Unit;

type Side = Omit<Posting, 'occasion' | 'amountMinor'>;

function pair(occasion: Occasion, amountMinor: number, debit: Side, credit: Side): Posting[] {
  return [
    { occasion, amountMinor, ...debit },
    { occasion, amountMinor: 0 - amountMinor, ...credit },
  ];
}

const tally = (occasion: Occasion): Posting => ({ occasion, account: 'tally', amountMinor: 0 });

/** Money that a customer hands over at the till, or gets back if the amount is negative. */
function atTill(occasion: Occasion, { method, amountMinor }: models.Tender, customerId: string | null): Posting {
  if (method === 'credit') return { occasion, account: 'customers', amountMinor, partyId: customerId };
  return { occasion, account: method === 'cash' ? 'drawer' : method, amountMinor };
}

function ofSale(sale: models.Sale, unitOf: UnitOf): Posting[] {
  const { day, branchId, shiftId, createdBy: sellerId, tenders, customerId } = sale;
  const occasion: Occasion = { cause: 'sale', day, branchId, shiftId, sellerId };
  const cashChanges = sale.earlierPayments
    .filter(({ tookCash }) => tookCash)
    .map(() => tally({ ...occasion, cause: 'cashChange' }));
  if (sale.voidReason) {
    // The drawer still shows the cash that came in and went back.
    const amountMinor = tenderedBy(tenders, 'cash');
    const voided: Occasion = { ...occasion, cause: 'void' };
    return [
      { occasion, account: 'drawer', amountMinor },
      { occasion: voided, account: 'drawer', amountMinor: 0 - amountMinor },
      tally(voided),
      ...cashChanges,
    ];
  }

  const postings = [tally(occasion), ...cashChanges, ...tenders.map((tender) => atTill(occasion, tender, customerId))];
  if (sale.roundingMinor) postings.push({ occasion, account: 'rounding', amountMinor: -sale.roundingMinor });
  for (const { productId, qty, amountMinor, listPriceMinor, unitPriceMinor } of sale.lines) {
    const unit = unitOf(productId);
    const discountMinor = unitPriceMinor < listPriceMinor ? amountFor(qty, listPriceMinor - unitPriceMinor, unit) : 0;
    const weightG = gramsOf(qty, unit);
    postings.push({
      occasion,
      account: 'sales',
      amountMinor: 0 - amountMinor - discountMinor,
      productId,
      qty,
      weightG,
    });
    if (discountMinor) postings.push({ occasion, account: 'discounts', amountMinor: discountMinor, productId });
  }
  return postings;
}

function ofReturn(saleReturn: models.SaleReturn, unitOf: UnitOf): Posting[] {
  const { day, branchId, shiftId, createdBy: sellerId, lines, refunds, customerId } = saleReturn;
  const occasion: Occasion = { cause: 'return', day, branchId, shiftId, sellerId };
  return [
    tally(occasion),
    ...refunds.map(({ method, amountMinor }) => atTill(occasion, { method, amountMinor: 0 - amountMinor }, customerId)),
    { occasion, account: 'rounding', amountMinor: saleReturn.refundMinor - sumBy(lines, (line) => line.refundMinor) },
    ...lines.map(({ productId, qty, refundMinor }): Posting => {
      const weightG = gramsOf(-qty, unitOf(productId));
      return { occasion, account: 'sales', amountMinor: refundMinor, productId, qty: -qty, weightG };
    }),
  ];
}

const OTHER_SIDE_OF_STOCK: Partial<Record<models.MovementKind, Account>> = {
  sale: 'costOfSales',
  return: 'costOfSales',
  waste: 'waste',
  count: 'countCorrections',
};

function ofMovement(movement: models.StockMovement, unitOf: UnitOf): Posting[] {
  const { kind, day, branchId, productId, qty, costMinor, correctionMinor, guessedMinor } = movement;
  const occasion: Occasion = { cause: kind, day, branchId };
  const amountMinor = qty < 0 ? 0 - costMinor : costMinor;
  const weightG = gramsOf(qty, unitOf(productId));
  const postings: Posting[] = [
    { occasion, account: 'stock', amountMinor, productId, qty, weightG, guessedMinor },
    { occasion, account: OTHER_SIDE_OF_STOCK[kind] ?? 'goodsInTransit', amountMinor: 0 - amountMinor, productId },
  ];
  if (correctionMinor)
    postings.push(...pair(occasion, correctionMinor, { account: 'stock', productId }, { account: 'costCorrections' }));
  return postings;
}

function ofDelivery(cause: Cause, delivery: models.Purchase | models.SlaughterBatch, costMinor: number): Posting[] {
  const { day, branchId, supplierId } = delivery;
  const seller: Side = supplierId ? { account: 'suppliers', partyId: supplierId } : { account: 'opening' };
  return pair({ cause, day, branchId }, costMinor, { account: 'goodsInTransit' }, seller);
}

/** An entry that names a record only repeats what that record posts. */
function ofEntry(entry: models.LedgerEntry, cause: Cause, party: Side, debitMinor: number): Posting[] {
  const { day, shiftId, method, refId } = entry;
  if (refId) return [];
  const occasion: Occasion = { cause: method ? cause : 'opening', day, branchId: null, shiftId };
  return pair(occasion, debitMinor, party, { account: method ?? 'opening' });
}

function ofDrawerMove(move: models.DrawerMove): Posting[] {
  const { kind: cause, day, branchId, shiftId, amountMinor } = move;
  const occasion: Occasion = { cause, day, branchId, shiftId, byOther: move.cashierId !== move.createdBy };
  return pair(occasion, isCashIn(move) ? amountMinor : -amountMinor, { account: 'drawer' }, { account: 'cash' });
}

function ofShift(shift: models.Shift): Posting[] {
  const { closedDay: day, branchId, countedCashMinor } = shift;
  if (day === null || countedCashMinor === null) return [];
  const occasion: Occasion = { cause: 'shiftClose', day, branchId };
  return pair(occasion, settledVariance(shift), { account: 'drawer' }, { account: 'cashVariance' });
}

/**
 * What a row means for the books. The amounts add up to zero. Goods are posted by a record's movements, and the
 * money for them by the record.
 */
export function postingsOf({ collection, row }: Write, unitOf: UnitOf): Posting[] {
  if (collection === 'sales') return ofSale(row, unitOf);
  if ('voidReason' in row && row.voidReason) return [];
  switch (collection) {
    case 'movements':
      return ofMovement(row, unitOf);
    case 'returns':
      return ofReturn(row, unitOf);
    case 'batches':
      return ofDelivery('batch', row, row.costMinor);
    case 'purchases':
      return ofDelivery('purchase', row, row.totalMinor);
    case 'expenses': {
      const occasion: Occasion = { cause: 'expense', day: row.day, branchId: row.branchId };
      return pair(occasion, row.amountMinor, { account: 'expenses' }, { account: 'cash' });
    }
    case 'supplierEntries':
      return ofEntry(row, 'supplierPayment', { account: 'suppliers', partyId: row.supplierId }, 0 - row.changeMinor);
    case 'customerEntries':
      return ofEntry(
        row,
        row.kind === 'payback' ? 'payback' : 'repayment',
        { account: 'customers', partyId: row.customerId },
        row.changeMinor,
      );
    case 'drawerMoves':
      return ofDrawerMove(row);
    case 'shifts':
      return ofShift(row);
    default:
      return [];
  }
}
