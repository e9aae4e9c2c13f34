import type { DayTotals, Product, ProductDay, SlaughterBatch } from '../models';
import { percentOf, sumBy } from '../money/arithmetic';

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
] as const;
type ReportedBatch = Pick<SlaughterBatch, (typeof REPORTED_BATCH_FIELDS)[number]>;

type ProductSales = Pick<ProductDay, 'productId' | 'qty' | 'revenueMinor' | 'cogsMinor'> &
  Pick<Product, 'name' | 'unit'>;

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
}

/** Both days are included, and a null branch means all of them. */
export interface ReportScope {
  from: string;
  to: string;
  branchId: string | null;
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
  };
}

export function profitLoss(
  scope: ReportScope,
  days: (ReportedTotals & { day: string })[],
  products: ProductSales[],
  batches: ReportedBatch[],
): ProfitLoss {
  const whole = profitFigures(days);
  return {
    ...scope,
    ...whole,
    roundingMinor: whole.revenueMinor - sumBy(products, (product) => product.revenueMinor),
    days: days.map((totals) => ({ day: totals.day, ...profitFigures([totals]) })),
    products: products
      // A product whose only sales were voided leaves a row of zeros.
      .filter(({ qty, revenueMinor, cogsMinor }) => qty !== 0 || revenueMinor !== 0 || cogsMinor !== 0)
      .map((product) => ({ ...product, grossProfitMinor: product.revenueMinor - product.cogsMinor }))
      .sort((a, b) => b.revenueMinor - a.revenueMinor),
    batches: batches.map((batch) => ({ ...batch, yieldPct: percentOf(batch.carcassWeightG, batch.liveWeightG) })),
  };
}
