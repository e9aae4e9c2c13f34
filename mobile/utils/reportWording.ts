import { isLowYield, revenueTrend, type ProfitLoss, type Settings } from '@butcher/domain';
import { t } from '@/locales';
import type { DatedReport } from '@/services/entities/reports';
import { isolate, type Formats } from './format';

export interface StatementLine {
  label: string;
  amount: string;
  /** It sums the lines above it. */
  total: boolean;
  negative: boolean;
}

interface WordedProduct extends Record<'id' | 'name' | 'qty' | 'revenue' | 'cost' | 'profit', string> {
  revenueMinor: number;
}

export interface WordedBatch extends Record<'id' | 'name' | 'live' | 'carcass' | 'yield', string> {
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
  net: { amount: string; negative: boolean };
  volume: string[];
  /** Says how much of the cost is a guess, if any is. */
  guess: string | null;
  statement: StatementLine[];
  corrections: StatementLine[];
  /** Null with fewer than two points, which make no line. */
  trend: { title: string; description: string; points: { label: string; value: number }[] } | null;
  products: WordedProduct[];
  rounding: string | null;
  batchCount: number;
  /** The newest ones. A year has thousands, so they are worded only when shown. */
  batches(count: number): WordedBatch[];
}

interface ReportContext {
  businessName: string;
  branchName: string | undefined;
  settings: Settings;
  formats: Formats;
}

function wordStatement(report: ProfitLoss, formats: Formats): Pick<WordedReport, 'statement' | 'corrections'> {
  const line = (label: string, minor: number, total = false): StatementLine => ({
    label,
    amount: formats.amount(minor),
    total,
    negative: minor < 0,
  });
  return {
    statement: [
      line(t('reports.revenue'), report.revenueMinor),
      line(t('reports.cogs'), report.cogsMinor),
      line(t('reports.grossProfit'), report.grossProfitMinor, true),
      line(t('reports.expenses'), report.expensesMinor),
      line(t('reports.waste'), report.wasteMinor),
      line(t('reports.netProfit'), report.netProfitMinor, true),
    ],
    corrections: [
      line(t('reports.countCorrections'), report.adjustments.countMinor),
      ...(report.adjustments.costMinor ? [line(t('reports.costCorrections'), report.adjustments.costMinor)] : []),
      line(t('reports.cashVariance'), report.adjustments.cashVarianceMinor),
      line(t('reports.result'), report.resultMinor, true),
    ],
  };
}

function wordTrend(report: ProfitLoss, formats: Formats): WordedReport['trend'] {
  const { step, points } = revenueTrend(report);
  const labelOf = (day: string): string => {
    const [year, month, date] = day.split('-').map(Number);
    return step === 'day' ? `${date}/${month}` : `${month}/${year}`;
  };
  if (points.length < 2) return null;
  return {
    title: t(`reports.trend.${step}`),
    description: t('reports.trendDescription', { from: formats.day(report.from), to: formats.day(report.to) }),
    points: points.map(({ day, revenueMinor }) => ({ label: labelOf(day), value: revenueMinor })),
  };
}

function wordBatch(batch: ProfitLoss['batches'][number], { settings, formats }: ReportContext): WordedBatch {
  const { id, animalType, headCount, yieldPct } = batch;
  const low = isLowYield(batch, settings);
  const percent = formats.percent(yieldPct);
  const animal = t(`common.animals.${animalType}`);
  return {
    id,
    name: t('reports.batchName', { animal, heads: headCount, day: formats.day(batch.day) }),
    live: formats.weight(batch.liveWeightG),
    carcass: formats.weight(batch.carcassWeightG),
    yield: low ? t('reports.lowYield', { percent }) : percent,
    yieldPct,
    low,
  };
}

export function wordReport({ report, madeAt }: DatedReport, context: ReportContext): WordedReport {
  const { businessName, branchName = t('common.allBranches'), formats } = context;
  const { from, to } = report;
  return {
    fileName: `${t('reports.title')} ${from} ${to}`,
    place: `${isolate(businessName)} · ${isolate(branchName)}`,
    range: from === to ? formats.day(from) : t('reports.range', { from: formats.day(from), to: formats.day(to) }),
    madeAt: formats.dateTime(madeAt),
    empty: report.days.length === 0 && report.batches.length === 0,
    net: { amount: formats.money(report.netProfitMinor), negative: report.netProfitMinor < 0 },
    volume: [t('reports.sales', { count: report.saleCount }), formats.weight(report.soldG)],
    guess: report.guessCount
      ? t('reports.guess', { lines: report.guessCount, amount: formats.money(report.guessedCostMinor) })
      : null,
    ...wordStatement(report, formats),
    trend: wordTrend(report, formats),
    products: report.products.map(({ productId, name, unit, qty, revenueMinor, cogsMinor, grossProfitMinor }) => ({
      id: productId,
      name,
      qty: formats.qty(qty, unit),
      revenue: formats.amount(revenueMinor),
      cost: formats.amount(cogsMinor),
      profit: formats.amount(grossProfitMinor),
      revenueMinor,
    })),
    rounding: report.roundingMinor === 0 ? null : formats.amount(report.roundingMinor),
    batchCount: report.batches.length,
    batches: (count) => report.batches.slice(0, count).map((batch) => wordBatch(batch, context)),
  };
}
