import type { totalBalances } from '../accounts/balances';
import {
  TENDER_METHODS,
  type DayTotals,
  type Product,
  type ProductDay,
  type SlaughterBatch,
  type TakingsTotal,
  type Tender,
} from '../models';
import { percentOf, sumBy } from '../money/arithmetic';
import { takingsTotal, type BranchDay } from './dailyTotals';
import type { DayRange } from './periods';

/** The daily totals that a report adds up. */
export const REPORTED_TOTALS = [
  'revenueMinor',
  'cogsMinor',
  'expensesMinor',
  'wasteMinor',
  'countCorrectionMinor',
  'costCorrectionMinor',
  'cashVarianceMinor',
  'saleCount',
  'soldG',
  'guessCount',
  'guessedCostMinor',
  'vatCollectedMinor',
  'vatPaidMinor',
] as const;
type ReportedTotals = Pick<DayTotals, (typeof REPORTED_TOTALS)[number]>;

export const REPORTED_BATCH_FIELDS = [
  'id',
  'branchId',
  'day',
  'animalType',
  'headCount',
  'liveWeightG',
  'carcassWeightG',
  'costMinor',
  'minYieldPct',
] as const;
type ReportedBatch = Pick<SlaughterBatch, (typeof REPORTED_BATCH_FIELDS)[number]>;

type ProductSales = Pick<ProductDay, 'productId' | 'qty' | 'revenueMinor' | 'cogsMinor'> &
  Pick<Product, 'name' | 'unit' | 'category'>;

type Margin = Pick<ProfitFigures, 'revenueMinor' | 'cogsMinor' | 'grossProfitMinor'>;

export interface ProfitFigures {
  revenueMinor: number;
  cogsMinor: number;
  grossProfitMinor: number;
  expensesMinor: number;
  wasteMinor: number;
  netProfitMinor: number;
  /** What else changed the owner's wealth, with gains positive. */
  adjustments: { countMinor: number; costMinor: number; cashVarianceMinor: number };
  resultMinor: number;
  saleCount: number;
  soldG: number;
  /** Lines whose goods have not come in yet, and the cost that is guessed for them meanwhile. */
  guessCount: number;
  guessedCostMinor: number;
  /** None of it is in the figures above. What is due is negative if more was paid than collected. */
  vatCollectedMinor: number;
  vatPaidMinor: number;
  vatDueMinor: number;
}

/** A null branch means all of them. */
export interface ReportScope extends DayRange {
  branchId: string | null;
}

/** What the shop has and owes at the end of a day. Debts are the whole business's, since an account has no branch. */
export interface ShopWorth {
  stockMinor: number;
  animalsMinor: number;
  customers: ReturnType<typeof totalBalances>;
  suppliers: ReturnType<typeof totalBalances>;
  depositsMinor: number;
}

export interface ProfitLoss extends ReportScope, ProfitFigures {
  /** The part of the revenue that belongs to no product. */
  roundingMinor: number;
  /** Oldest first. A day without records is left out. */
  days: (ProfitFigures & { day: string })[];
  /** Largest revenue first. */
  products: (ProductSales & { grossProfitMinor: number })[];
  /** Newest first, without the voided ones. */
  batches: (ReportedBatch & { yieldPct: number })[];
  /** Those with records, largest revenue first. */
  branches: (ProfitFigures & { branchId: string })[];
  /** The period before, or null if nothing was recorded in it. */
  previous: (DayRange & ProfitFigures) | null;
  /** Largest first, without VAT. */
  expenses: { category: string; amountMinor: number }[];
  /** Less refunds and with VAT, for each method that was used. */
  takings: Tender[];
  /** Largest gross profit first. */
  categories: (Margin & Pick<Product, 'category'>)[];
  atEnd: ShopWorth;
}

export type BranchDayTotals = ReportedTotals & BranchDay & Pick<DayTotals, TakingsTotal>;

/** What a report is made from. */
export interface ReportSources extends Pick<ProfitLoss, 'expenses' | 'atEnd'> {
  /** Oldest first. */
  totals: BranchDayTotals[];
  earlier: (DayRange & { totals: ReportedTotals[] }) | null;
  products: ProductSales[];
  batches: ReportedBatch[];
}

export function profitFigures(days: ReportedTotals[]): ProfitFigures {
  const sum = (total: keyof ReportedTotals): number => sumBy(days, (day) => day[total]);
  const grossProfitMinor = sum('revenueMinor') - sum('cogsMinor');
  const netProfitMinor = grossProfitMinor - sum('expensesMinor') - sum('wasteMinor');
  const adjustments = {
    countMinor: sum('countCorrectionMinor'),
    costMinor: sum('costCorrectionMinor'),
    cashVarianceMinor: sum('cashVarianceMinor'),
  };
  return {
    revenueMinor: sum('revenueMinor'),
    cogsMinor: sum('cogsMinor'),
    grossProfitMinor,
    expensesMinor: sum('expensesMinor'),
    wasteMinor: sum('wasteMinor'),
    netProfitMinor,
    adjustments,
    resultMinor: netProfitMinor + adjustments.countMinor + adjustments.costMinor + adjustments.cashVarianceMinor,
    saleCount: sum('saleCount'),
    soldG: sum('soldG'),
    guessCount: sum('guessCount'),
    guessedCostMinor: sum('guessedCostMinor'),
    vatCollectedMinor: sum('vatCollectedMinor'),
    vatPaidMinor: sum('vatPaidMinor'),
    vatDueMinor: sum('vatCollectedMinor') - sum('vatPaidMinor'),
  };
}

/** What customers paid or were charged, less refunds. */
export function takingsOf(figures: Pick<DayTotals, 'revenueMinor' | 'vatCollectedMinor'>): number {
  return figures.revenueMinor + figures.vatCollectedMinor;
}

function groupedBy<Item, Key>(items: Item[], keyOf: (item: Item) => Key): [Key, Item[]][] {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
  }
  return [...groups];
}

function marginOf(products: ProductSales[]): Margin {
  const revenueMinor = sumBy(products, (product) => product.revenueMinor);
  const cogsMinor = sumBy(products, (product) => product.cogsMinor);
  return { revenueMinor, cogsMinor, grossProfitMinor: revenueMinor - cogsMinor };
}

const largestRevenueFirst = (a: Margin, b: Margin): number => b.revenueMinor - a.revenueMinor;

export const largestProfitFirst = (a: Margin, b: Margin): number => b.grossProfitMinor - a.grossProfitMinor;

export function profitLoss(scope: ReportScope, sources: ReportSources): ProfitLoss {
  const { totals, earlier, batches, expenses, atEnd } = sources;
  const whole = profitFigures(totals);
  // A product whose only sales were voided leaves a row of zeros.
  const sold = sources.products.filter(({ qty, revenueMinor, cogsMinor }) => qty || revenueMinor || cogsMinor);
  return {
    ...scope,
    ...whole,
    roundingMinor: whole.revenueMinor - marginOf(sold).revenueMinor,
    days: groupedBy(totals, ({ day }) => day).map(([day, own]) => ({ day, ...profitFigures(own) })),
    products: sold.map((product) => ({ ...product, ...marginOf([product]) })).sort(largestRevenueFirst),
    batches: batches.map((batch) => ({ ...batch, yieldPct: percentOf(batch.carcassWeightG, batch.liveWeightG) })),
    branches: groupedBy(totals, ({ branchId }) => branchId)
      .map(([branchId, own]) => ({ branchId, ...profitFigures(own) }))
      .sort(largestRevenueFirst),
    previous: earlier?.totals.length ? { from: earlier.from, to: earlier.to, ...profitFigures(earlier.totals) } : null,
    expenses,
    takings: TENDER_METHODS.map((method) => ({
      method,
      amountMinor: sumBy(totals, (day) => day[takingsTotal(method)]),
    })).filter(({ amountMinor }) => amountMinor !== 0),
    categories: groupedBy(sold, ({ category }) => category)
      .map(([category, own]) => ({ category, ...marginOf(own) }))
      .sort(largestProfitFirst),
    atEnd,
  };
}
