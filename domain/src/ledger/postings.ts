import type * as models from '../models';
import type { Write } from '../books/collections';
import { sumBy } from '../money/arithmetic';
import { amountFor, gramsOf } from '../money/quantity';
import { netCost, vatIn } from '../money/vat';
import { tenderedBy } from '../sales/pricing';
import { isCashIn, settledVariance } from '../shifts/shiftFigures';

export type Account =
  // What the shop has or owes. `cash` is outside the drawers.
  | 'drawer'
  | models.PaymentMethod
  | 'customers'
  | 'suppliers'
  | 'stock'
  | 'deposits'
  | 'vatCollected'
  | 'vatPaid'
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
  orderId?: string | null;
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

function vatPosting(
  occasion: Occasion,
  account: 'vatCollected' | 'vatPaid',
  lines: { vatMinor?: number }[],
): Posting[] {
  const amountMinor = sumBy(lines, ({ vatMinor = 0 }) => vatMinor);
  return amountMinor ? [{ occasion, account, amountMinor }] : [];
}

/** Money that a customer hands over at the till, or gets back if the amount is negative. */
function atTill(
  occasion: Occasion,
  { method, amountMinor }: models.Tender,
  customerId: string | null,
  orderId?: string | null,
): Posting {
  if (method === 'deposit') return { occasion, account: 'deposits', amountMinor, orderId };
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

  const postings = [
    tally(occasion),
    ...cashChanges,
    ...tenders.map((tender) => atTill(occasion, tender, customerId, sale.orderId)),
  ];
  if (sale.roundingMinor) postings.push({ occasion, account: 'rounding', amountMinor: -sale.roundingMinor });
  for (const { productId, qty, amountMinor, listPriceMinor, unitPriceMinor, vatPct } of sale.lines) {
    const vatMinor = vatIn(amountMinor, vatPct);
    if (vatMinor) postings.push({ occasion, account: 'vatCollected', amountMinor: -vatMinor });
    const unit = unitOf(productId);
    const discountMinor = unitPriceMinor < listPriceMinor ? amountFor(qty, listPriceMinor - unitPriceMinor, unit) : 0;
    const weightG = gramsOf(qty, unit);
    postings.push({
      occasion,
      account: 'sales',
      amountMinor: vatMinor - amountMinor - discountMinor,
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
    ...vatPosting(occasion, 'vatCollected', lines),
    ...lines.map(({ productId, qty, refundMinor, vatMinor = 0 }): Posting => {
      const weightG = gramsOf(-qty, unitOf(productId));
      return { occasion, account: 'sales', amountMinor: refundMinor - vatMinor, productId, qty: -qty, weightG };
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
  const account = OTHER_SIDE_OF_STOCK[kind] ?? 'goodsInTransit';
  const postings: Posting[] = [
    { occasion, account: 'stock', amountMinor, productId, qty, weightG, guessedMinor },
    { occasion, account, amountMinor: 0 - amountMinor, productId: movement.soldAsId ?? productId },
  ];
  if (correctionMinor)
    postings.push(...pair(occasion, correctionMinor, { account: 'stock', productId }, { account: 'costCorrections' }));
  return postings;
}

/** The supplier is owed all of a bill, and what was bought carries none of its VAT. */
function ofBill(
  occasion: Occasion,
  bought: Account,
  payee: Side,
  lines: { costMinor: number; vatMinor?: number }[],
): Posting[] {
  return [
    { occasion, account: bought, amountMinor: sumBy(lines, netCost) },
    ...vatPosting(occasion, 'vatPaid', lines),
    { occasion, amountMinor: 0 - sumBy(lines, (line) => line.costMinor), ...payee },
  ];
}

function ofDelivery(cause: Cause, delivery: models.Purchase | models.SlaughterBatch | models.Lot): Posting[] {
  const { day, branchId, supplierId } = delivery;
  const seller: Side = supplierId ? { account: 'suppliers', partyId: supplierId } : { account: 'opening' };
  return ofBill({ cause, day, branchId }, 'goodsInTransit', seller, 'lines' in delivery ? delivery.lines : [delivery]);
}

/** It is neither revenue nor a repayment: the shop holds it until the order is collected. */
function ofDeposit(deposit: models.Deposit): Posting[] {
  const { kind, method, day, branchId, shiftId, orderId, customerId: partyId, amountMinor, overpaidMinor } = deposit;
  const occasion: Occasion = { cause: 'deposit', day, branchId, shiftId };
  const held: Side = { account: 'deposits', orderId };
  const customer: Side = { account: 'customers', partyId };
  if (!method) return pair(occasion, amountMinor, held, customer);
  const paid = pair(occasion, kind === 'taken' ? amountMinor : -amountMinor, { account: method }, held);
  return overpaidMinor ? [...paid, ...pair(occasion, overpaidMinor, customer, held)] : paid;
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
      // A lot's animals were billed when they were bought.
      return row.lotId ? [] : ofDelivery('batch', row);
    case 'lots':
      return ofDelivery('livestock', row);
    case 'deposits':
      return ofDeposit(row);
    case 'purchases':
      return ofDelivery('purchase', row);
    case 'expenses': {
      const occasion: Occasion = { cause: 'expense', day: row.day, branchId: row.branchId };
      return ofBill(occasion, 'expenses', { account: 'cash' }, [
        { costMinor: row.amountMinor, vatMinor: row.vatMinor },
      ]);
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
