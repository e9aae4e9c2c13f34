import {
  isLowYield,
  percentOf,
  profitLines,
  revenueTrend,
  vatLines,
  worthLines,
  type DayRange,
  type ProfitLine,
  type ProfitLoss,
  type Settings,
  type VatLine,
  type WorthLine,
} from '@butcher/domain';
import { t } from '@/locales';
import type { Tone } from '@/styles/tokens';
import { dayLabels, monthLabels, weekdayName } from './chartLabels';
import { categoryName } from './expenseCategories';
import { isolate, leftToRight, signed, type Formats } from './format';
import { categoryLook } from './productCategories';

export interface DatedReport {
  report: ProfitLoss;
  madeAt: string;
}

export interface WordedFigure {
  label: string;
  amount: string;
  negative: boolean;
  /** It sums the lines above it. */
  total?: boolean;
  /** Against the period before. */
  change?: { text: string; tone: Tone };
}

export interface WordedGroup {
  title: string;
  lines: WordedFigure[];
  note?: string;
}

/** A part of a whole, drawn as a bar as long as its `value`. */
export interface WordedShare {
  key: string;
  label: string;
  text: string;
  value: number;
  detail?: string;
}

export type WordedProduct = ProfitLoss['products'][number] & Record<'quantity' | 'revenue' | 'cost' | 'profit', string>;

export interface WordedBatch extends Record<'id' | 'name' | 'branch' | 'live' | 'carcass' | 'yield', string> {
  yieldPct: number;
  low: boolean;
}

/** A report in the user's language. The screen, the image and the PDF all show this one wording. */
export interface WordedReport {
  fileName: string;
  place: string;
  range: string;
  madeAt: string;
  empty: boolean;
  /** Net profit, and the result too if that differs. */
  headlines: WordedFigure[];
  volume: string[];
  /** Says how much of the cost is a guess, if any is. */
  guess: string | null;
  statement: WordedGroup;
  /** Null unless several have records. */
  branches: { names: string[]; rows: { label: string; total?: boolean; figures: WordedFigure[] }[] } | null;
  /** Null with fewer than two points, which make no line. */
  trend: { title: string; description: string; points: { label: string; value: number }[] } | null;
  breakdowns: { title: string; shares: WordedShare[] }[];
  /** VAT, and what the shop has and owes. */
  standing: WordedGroup[];
  products: WordedProduct[];
  rounding: string | null;
  batchCount: number;
  /** The newest ones. A year has thousands, so they are worded only when shown. */
  batches(count: number): WordedBatch[];
}

interface ReportContext {
  businessName: string;
  branchName(branchId: string): string;
  hasBranches: boolean;
  settings: Settings;
  formats: Formats;
}

export function rangeText({ from, to }: DayRange, formats: Formats): string {
  if (from === to) return t('reports.oneDay', { weekday: weekdayName(from), day: formats.day(from) });
  return t('reports.range', { from: formats.day(from), to: formats.day(to) });
}

const figure = (label: string, minor: number, format: Formats['amount']): WordedFigure => ({
  label,
  amount: format(minor),
  negative: minor < 0,
});

function wordChange({ of, isCost }: ProfitLine, report: ProfitLoss, formats: Formats): WordedFigure['change'] {
  if (!report.previous) return undefined;
  const beforeMinor = of(report.previous);
  const changeMinor = of(report) - beforeMinor;
  if (changeMinor === 0) return beforeMinor === 0 ? undefined : { text: t('reports.unchanged'), tone: 'neutral' };
  const amount = signed(changeMinor, formats.amount);
  // A percentage would mislead across a loss, or from next to nothing.
  const isComparable = of(report) >= 0 && changeMinor < 10 * beforeMinor && beforeMinor > 0;
  const percent = isComparable && signed(percentOf(changeMinor, beforeMinor), String).replace('-', '−');
  return {
    text: percent ? leftToRight(`${amount} (${percent}%)`) : amount,
    tone: changeMinor < 0 === !!isCost ? 'success' : 'danger',
  };
}

function wordStatement(report: ProfitLoss, formats: Formats): Pick<WordedReport, 'statement' | 'headlines'> {
  const lines = profitLines(report);
  const worded = (line: ProfitLine, format: Formats['amount']): WordedFigure => ({
    ...figure(t(`reports.${line.name}`), line.of(report), format),
    total: line.isTotal,
    change: wordChange(line, report, formats),
  });
  const differs = report.resultMinor !== report.netProfitMinor;
  return {
    headlines: lines
      .filter(({ name }) => name === 'netProfit' || (name === 'result' && differs))
      .map((line) => ({
        ...worded(line, formats.money),
        ...(line.name === 'result' && { label: t('reports.resultExplained') }),
      })),
    statement: {
      title: t('reports.title'),
      lines: lines.map((line) => worded(line, formats.amount)),
      note: report.previous ? t('reports.comparedWith', { period: rangeText(report.previous, formats) }) : undefined,
    },
  };
}

function wordBranches(report: ProfitLoss, { branchName, formats }: ReportContext): WordedReport['branches'] {
  if (report.branches.length < 2) return null;
  const names = report.branches.map(({ branchId }) => branchName(branchId));
  const rows = profitLines(report).map(({ name, of, isTotal }) => ({
    label: t(`reports.${name}`),
    total: isTotal,
    figures: report.branches.map((branch) => figure(branchName(branch.branchId), of(branch), formats.amount)),
  }));
  return { names, rows };
}

function wordTrend(report: ProfitLoss, formats: Formats): WordedReport['trend'] {
  const { step, points } = revenueTrend(report);
  if (points.length < 2) return null;
  const labels = (step === 'day' ? dayLabels : monthLabels)(points.map(({ day }) => day));
  return {
    title: t(`reports.trend.${step}`),
    description: t('reports.trendDescription', { from: formats.day(report.from), to: formats.day(report.to) }),
    points: points.map(({ revenueMinor }, index) => ({ label: labels[index] ?? '', value: revenueMinor })),
  };
}

function wordBreakdowns(report: ProfitLoss, formats: Formats): WordedReport['breakdowns'] {
  const share = (key: string, label: string, value: number): WordedShare => ({
    key,
    label,
    value,
    text: formats.amount(value),
  });
  const expenses = report.expenses.map(({ category, amountMinor }) =>
    share(category, categoryName(category), amountMinor),
  );
  const takings = report.takings.map(({ method, amountMinor }) =>
    share(method, t(`common.methods.${method}`), amountMinor),
  );
  const categories = report.categories.map(({ category, revenueMinor, grossProfitMinor }) => ({
    ...share(category ?? '', category ? categoryLook(category).label : t('reports.noCategory'), grossProfitMinor),
    detail: t('reports.categoryDetail', {
      revenue: formats.amount(revenueMinor),
      margin: formats.percent(percentOf(grossProfitMinor, revenueMinor)),
    }),
  }));
  return [
    { title: t('reports.perExpense'), shares: expenses },
    { title: t(report.vatCollectedMinor ? 'reports.perMethodWithVat' : 'reports.perMethod'), shares: takings },
    { title: t('reports.perCategory'), shares: report.categories.some(({ category }) => category) ? categories : [] },
  ].filter(({ shares }) => shares.length > 0);
}

function wordStanding(report: ProfitLoss, { settings, formats, hasBranches }: ReportContext): WordedGroup[] {
  const worded = ({ name, amountMinor }: VatLine | WorthLine): WordedFigure => ({
    ...figure(t(`reports.${name}`), amountMinor, formats.amount),
    total: name === 'vatDue',
  });
  return [
    { title: t('reports.vat'), lines: vatLines(report, settings).map(worded) },
    {
      title: t('reports.atEnd', { day: formats.day(report.to) }),
      lines: worthLines(report.atEnd).map(worded),
      note: report.branchId && hasBranches ? t('reports.debtsOfAll') : undefined,
    },
  ].filter(({ lines }) => lines.length > 0);
}

function wordBatch(batch: ProfitLoss['batches'][number], context: ReportContext): WordedBatch {
  const { settings, formats, branchName } = context;
  const { id, animalType, headCount, yieldPct } = batch;
  const low = isLowYield(batch, settings);
  const percent = formats.percent(yieldPct);
  const animal = t(`common.animals.${animalType}`);
  return {
    id,
    name: t('reports.batchName', { animal, heads: headCount, day: formats.day(batch.day) }),
    branch: isolate(branchName(batch.branchId)),
    live: formats.weight(batch.liveWeightG),
    carcass: formats.weight(batch.carcassWeightG),
    yield: low ? t('reports.lowYield', { percent }) : percent,
    yieldPct,
    low,
  };
}

export function wordReport({ report, madeAt }: DatedReport, context: ReportContext): WordedReport {
  const { businessName, branchName, hasBranches, formats } = context;
  const { from, to, branchId } = report;
  const branch = branchId ? branchName(branchId) : hasBranches && t('common.allBranches');
  return {
    fileName: `${t('reports.title')} ${from} ${to}`,
    place: branch ? `${isolate(businessName)} · ${isolate(branch)}` : isolate(businessName),
    range: rangeText(report, formats),
    madeAt: formats.dateTime(madeAt),
    empty: report.days.length === 0 && report.batches.length === 0,
    volume: [t('reports.sales', { count: report.saleCount }), formats.weight(report.soldG)],
    guess: report.guessCount
      ? t('reports.guess', { lines: report.guessCount, amount: formats.money(report.guessedCostMinor) })
      : null,
    ...wordStatement(report, formats),
    branches: wordBranches(report, context),
    trend: wordTrend(report, formats),
    breakdowns: wordBreakdowns(report, formats),
    standing: wordStanding(report, context),
    products: report.products.map((product) => ({
      ...product,
      quantity: formats.qty(product.qty, product.unit),
      revenue: formats.amount(product.revenueMinor),
      cost: formats.amount(product.cogsMinor),
      profit: formats.amount(product.grossProfitMinor),
    })),
    rounding: report.roundingMinor === 0 ? null : formats.amount(report.roundingMinor),
    batchCount: report.batches.length,
    batches: (count) => report.batches.slice(0, count).map((batch) => wordBatch(batch, context)),
  };
}
