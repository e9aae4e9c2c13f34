import type { DayTotals, Order, Party, ProductDay, SellerDay, ShiftTotals, TakingsTotal } from '../models';
import type { Figures } from '../money/arithmetic';
import { totalIdsOf } from '../reports/dailyTotals';
import type { Account, Cause, Posting } from './postings';

const isRevenue = (account: Account): boolean =>
  account === 'sales' || account === 'discounts' || account === 'rounding';

/** A conversion brings nothing new, so it is not among the weight in against which waste is measured. */
const WEIGHT_IN: Cause[] = ['batch', 'purchase', 'transferIn'];

function sellerFigures({ account, amountMinor, weightG = 0, occasion }: Posting): Figures<SellerDay> | null {
  if (isRevenue(account) || account === 'vatCollected')
    return { revenueMinor: -amountMinor, soldG: weightG, refundsMinor: occasion.cause === 'return' ? amountMinor : 0 };
  return account === 'tally' && occasion.cause === 'sale' ? { saleCount: 1 } : null;
}

function stockFigures({ occasion, amountMinor, weightG = 0, guessedMinor = null }: Posting): Figures<DayTotals> {
  const figures: Figures<DayTotals> = { stockChangeMinor: amountMinor };
  if (WEIGHT_IN.includes(occasion.cause)) return { ...figures, receivedG: weightG };
  if (occasion.cause === 'waste') figures.wastedG = -weightG;
  return guessedMinor === null ? figures : { ...figures, guessCount: 1, guessedCostMinor: guessedMinor };
}

const TAKEN_IN: Partial<Record<Account, TakingsTotal>> = {
  drawer: 'cashTakingsMinor',
  card: 'cardTakingsMinor',
  transfer: 'transferTakingsMinor',
  customers: 'creditTakingsMinor',
  deposits: 'depositTakingsMinor',
};

/** Repayments, deposits and expenses go through the same accounts, and are not takings. */
function takingsFigures({ account, amountMinor, occasion: { cause } }: Posting): Figures<DayTotals> | null {
  const total = TAKEN_IN[account];
  return total && (cause === 'sale' || cause === 'void' || cause === 'return') ? { [total]: amountMinor } : null;
}

function dayFigures(posting: Posting): Figures<DayTotals> | null {
  const { account, amountMinor } = posting;
  switch (account) {
    case 'stock':
      return stockFigures(posting);
    case 'costOfSales':
      return { cogsMinor: amountMinor };
    case 'waste':
      return { wasteMinor: amountMinor };
    case 'expenses':
      return { expensesMinor: amountMinor };
    case 'vatCollected':
      return { vatCollectedMinor: -amountMinor, refundsMinor: posting.occasion.cause === 'return' ? amountMinor : 0 };
    case 'deposits':
      return { depositChangeMinor: -amountMinor, ...takingsFigures(posting) };
    case 'vatPaid':
      return { vatPaidMinor: amountMinor };
    case 'countCorrections':
      return { countCorrectionMinor: -amountMinor };
    case 'costCorrections':
      return { costCorrectionMinor: -amountMinor };
    case 'cashVariance':
      return { cashVarianceMinor: -amountMinor };
    default:
      return takingsFigures(posting) ?? sellerFigures(posting);
  }
}

function productFigures({ account, amountMinor, qty = 0 }: Posting): Figures<ProductDay> | null {
  if (isRevenue(account)) return { revenueMinor: -amountMinor, qty };
  return account === 'costOfSales' ? { cogsMinor: amountMinor } : null;
}

function drawerFigures({ occasion: { cause, byOther }, amountMinor }: Posting): Figures<ShiftTotals> {
  const othersMinor = byOther ? amountMinor : 0;
  switch (cause) {
    case 'sale':
      return { cashSalesMinor: amountMinor };
    case 'void':
      return { voidedCashMinor: -amountMinor };
    case 'return':
      return { cashRefundsMinor: -amountMinor };
    case 'repayment':
      return { cashRepaymentsMinor: amountMinor, othersRepaymentsMinor: othersMinor };
    case 'expense':
      return { cashExpensesMinor: -amountMinor, othersExpensesMinor: -othersMinor };
    case 'deposit':
    case 'depositRefund':
      return { cashDepositsMinor: amountMinor };
    case 'payIn':
      return { paidInMinor: amountMinor };
    default:
      return { paidOutMinor: -amountMinor };
  }
}

function shiftFigures(posting: Posting): Figures<ShiftTotals> | null {
  const { account, amountMinor, weightG = 0 } = posting;
  const { cause } = posting.occasion;
  if (account === 'drawer') return drawerFigures(posting);
  if (cause === 'void') return { saleCount: 1, voidCount: 1 };
  if (cause === 'cashChange') return { cashChangeCount: 1 };
  const isCashless = account === 'card' || account === 'transfer';
  if (cause === 'repayment' && isCashless) return { [`${account}RepaymentsMinor`]: amountMinor };
  if (cause === 'deposit' && isCashless) return { [`${account}DepositsMinor`]: amountMinor };
  if (cause === 'return' && account === 'tally') return { returnCount: 1 };
  if (cause === 'return')
    return isRevenue(account) || account === 'vatCollected' ? { refundsMinor: amountMinor } : null;
  if (cause !== 'sale') return null;
  switch (account) {
    case 'tally':
      return { saleCount: 1 };
    case 'card':
      return { cardSalesMinor: amountMinor };
    case 'transfer':
      return { transferSalesMinor: amountMinor };
    case 'deposits':
      return { depositSalesMinor: amountMinor };
    case 'customers':
      return { creditSalesMinor: amountMinor };
    case 'discounts':
      return { discountMinor: amountMinor };
    default:
      return { soldG: weightG };
  }
}

/** Sums by the id of the row that keeps them. */
class Sums<Row> extends Map<string, Figures<Row>> {
  add(id: string, figures: Figures<Row>, sign: 1 | -1): void {
    let sums = this.get(id) as Record<string, number> | undefined;
    if (!sums) this.set(id, (sums = {}) as Figures<Row>);
    for (const name in figures) sums[name] = (sums[name] ?? 0) + sign * (figures[name] as number);
  }

  changes(): [id: string, figures: Figures<Row>][] {
    return [...this].filter(([, figures]) => Object.values(figures).some((figure) => figure !== 0));
  }
}

/** What postings add to every running total and balance. */
export class Totals {
  readonly dayTotals = new Sums<DayTotals>();
  readonly productDays = new Sums<ProductDay>();
  readonly sellerDays = new Sums<SellerDay>();
  readonly shifts = new Sums<ShiftTotals>();
  readonly suppliers = new Sums<Party>();
  readonly customers = new Sums<Party>();
  readonly orders = new Sums<Order>();

  add(postings: Posting[], sign: 1 | -1 = 1): this {
    for (const posting of postings) {
      const { account, amountMinor, partyId, productId } = posting;
      const { day, branchId, shiftId, sellerId } = posting.occasion;
      if (partyId && account === 'customers') this.customers.add(partyId, { balanceMinor: amountMinor }, sign);
      if (partyId && account === 'suppliers') this.suppliers.add(partyId, { balanceMinor: -amountMinor }, sign);
      if (posting.orderId) this.orders.add(posting.orderId, { heldMinor: -amountMinor }, sign);
      const ofShift = shiftId && shiftFigures(posting);
      if (ofShift) this.shifts.add(shiftId, ofShift, sign);
      if (!branchId) continue;

      const ids = totalIdsOf(branchId, day);
      const ofDay = dayFigures(posting);
      if (ofDay) this.dayTotals.add(ids.day, ofDay, sign);
      const ofProduct = productId && productFigures(posting);
      if (ofProduct) this.productDays.add(ids.ofProduct(productId), ofProduct, sign);
      const ofSeller = sellerId && sellerFigures(posting);
      if (ofSeller) this.sellerDays.add(ids.ofSeller(sellerId), ofSeller, sign);
    }
    return this;
  }
}
