import type { Settings } from '../models';
import type { ProfitFigures, ProfitLoss, ShopWorth } from './profitLoss';

export interface ProfitLine {
  name:
    | ('revenue' | 'cogs' | 'grossProfit' | 'expenses' | 'waste' | 'netProfit')
    | ('countCorrections' | 'costCorrections' | 'cashVariance' | 'result');
  of(figures: ProfitFigures): number;
  /** Less of it is better. */
  isCost?: boolean;
  /** It sums the lines above it. */
  isTotal?: boolean;
}

const LINES: ProfitLine[] = [
  { name: 'revenue', of: (figures) => figures.revenueMinor },
  { name: 'cogs', of: (figures) => figures.cogsMinor, isCost: true },
  { name: 'grossProfit', of: (figures) => figures.grossProfitMinor, isTotal: true },
  { name: 'expenses', of: (figures) => figures.expensesMinor, isCost: true },
  { name: 'waste', of: (figures) => figures.wasteMinor, isCost: true },
  { name: 'netProfit', of: (figures) => figures.netProfitMinor, isTotal: true },
  { name: 'countCorrections', of: (figures) => figures.adjustments.countMinor },
  { name: 'costCorrections', of: (figures) => figures.adjustments.costMinor },
  { name: 'cashVariance', of: (figures) => figures.adjustments.cashVarianceMinor },
  { name: 'result', of: (figures) => figures.resultMinor, isTotal: true },
];

/** The lines that the screen, the PDF and the workbook all show. A cost correction is rare, and left out if none. */
export function profitLines({ branches }: Pick<ProfitLoss, 'branches'>): ProfitLine[] {
  return LINES.filter(({ name, of }) => name !== 'costCorrections' || branches.some((branch) => of(branch) !== 0));
}

export interface WorthLine {
  name: 'stock' | 'animals' | `${'customer' | 'supplier'}${'Debts' | 'Advances'}` | 'deposits';
  amountMinor: number;
}

/** What the shop has, then what it owes. Beside stock and the two usual debts, only what is not zero. */
export function worthLines({ stockMinor, animalsMinor, customers, suppliers, depositsMinor }: ShopWorth): WorthLine[] {
  const unlessZero = (name: WorthLine['name'], amountMinor: number): WorthLine[] =>
    amountMinor ? [{ name, amountMinor }] : [];
  return [
    { name: 'stock', amountMinor: stockMinor },
    ...unlessZero('animals', animalsMinor),
    { name: 'customerDebts', amountMinor: customers.debtMinor },
    ...unlessZero('supplierAdvances', suppliers.advanceMinor),
    { name: 'supplierDebts', amountMinor: suppliers.debtMinor },
    ...unlessZero('customerAdvances', customers.advanceMinor),
    ...unlessZero('deposits', depositsMinor),
  ];
}

export interface VatLine {
  name: 'vatCollected' | 'vatPaid' | 'vatDue';
  amountMinor: number;
}

/** None while VAT is off, unless the period has some from before. */
export function vatLines(figures: ProfitFigures, { vatPct }: Pick<Settings, 'vatPct'>): VatLine[] {
  if (vatPct === null && !figures.vatCollectedMinor && !figures.vatPaidMinor) return [];
  return [
    { name: 'vatCollected', amountMinor: figures.vatCollectedMinor },
    { name: 'vatPaid', amountMinor: figures.vatPaidMinor },
    { name: 'vatDue', amountMinor: figures.vatDueMinor },
  ];
}
