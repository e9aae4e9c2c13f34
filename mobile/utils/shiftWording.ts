import {
  CASH_TERMS,
  cashTakings,
  expectedCash,
  isCounted,
  settledVariance,
  shiftTakings,
  type Shift,
  type ShiftTerm,
} from '@butcher/domain';
import { t } from '@/locales';
import type { Tone } from '@/styles/tokens';
import { leftToRight, signed, type Formats } from './format';

export interface Verdict {
  label: string;
  tone: Tone;
}

/** One line of a shift, the same on screen and on paper. */
export interface ShiftLine {
  label: string;
  value: string;
  bold?: boolean;
  tone?: Tone;
  /** Opens the rows behind it. */
  term?: ShiftTerm | false;
}

export interface ShiftSection {
  title: string;
  lines: ShiftLine[];
}

export function varianceVerdict(varianceMinor: number, formats: Formats): Verdict {
  const amount = formats.amount(Math.abs(varianceMinor));
  if (varianceMinor < 0) return { label: t('shifts.shortBy', { amount }), tone: 'danger' };
  if (varianceMinor > 0) return { label: t('shifts.overBy', { amount }), tone: 'warning' };
  return { label: t('shifts.balanced'), tone: 'success' };
}

export function shiftVerdict(shift: Shift, formats: Formats): Verdict {
  if (shift.varianceMinor !== null) return varianceVerdict(shift.varianceMinor, formats);
  return shift.status === 'open'
    ? { label: t('shifts.isOpen'), tone: 'info' }
    : { label: t('shifts.uncounted'), tone: 'warning' };
}

/** The expected cash as a sum. Terms that are zero are left out, but for the sales and expenses. */
export function drawerSection(shift: Shift, formats: Formats): ShiftSection {
  const { totals } = shift;
  const terms = CASH_TERMS.filter(
    ({ total }) => totals[total] !== 0 || total === 'cashSalesMinor' || total === 'cashExpensesMinor',
  );
  return {
    title: t('shifts.drawer'),
    lines: [
      { label: t('shifts.float'), value: formats.amount(shift.openingFloatMinor) },
      ...terms.map(({ total, sign }) => ({
        label: t(`shifts.terms.${total}`),
        value: signed(sign * totals[total], formats.amount),
        term: total,
      })),
      { label: t('shifts.expected'), value: formats.amount(expectedCash(shift)), bold: true },
    ],
  };
}

function salesSection({ totals }: Shift, formats: Formats): ShiftSection {
  const { voidCount, returnCount } = totals;
  const byMethod = (method: 'card' | 'credit'): ShiftLine => {
    const term = `${method}SalesMinor` as const;
    return {
      label: t(`common.methods.${method}`),
      value: formats.amount(totals[term]),
      term: totals[term] > 0 && term,
    };
  };
  return {
    title: t('menu.sales'),
    lines: [
      { label: t('common.methods.cash'), value: formats.amount(cashTakings(totals)) },
      byMethod('card'),
      byMethod('credit'),
      { label: t('common.total'), value: formats.amount(shiftTakings(totals)), bold: true },
      { label: t('shifts.salesRung'), value: String(totals.saleCount) },
      { label: t('home.weightSold'), value: formats.weight(totals.soldG) },
      { label: t('shifts.discounts'), value: formats.amount(totals.discountMinor) },
      { label: t('shifts.terms.voids'), value: String(voidCount), term: voidCount > 0 && 'voids' },
      {
        label: t('shifts.terms.returns'),
        value: returnCount > 0 ? leftToRight(`${returnCount} (${formats.amount(totals.refundsMinor)})`) : '0',
        term: returnCount > 0 && 'returns',
      },
    ],
  };
}

function countSection(shift: Shift, formats: Formats): ShiftSection {
  const { firstVarianceMinor, lateCashMinor } = shift;
  const verdictLine = (label: string, varianceMinor: number): ShiftLine => {
    const { label: value, tone } = varianceVerdict(varianceMinor, formats);
    return { label, value, tone, bold: true };
  };
  const lines: ShiftLine[] = [
    ...shift.denominations.map((row) => ({
      label: leftToRight(`${formats.amount(row.valueMinor)} × ${row.count}`),
      value: formats.amount(row.valueMinor * row.count),
    })),
    { label: t('shifts.counted'), value: formats.amount(shift.countedCashMinor ?? 0), bold: true },
    verdictLine(t('shifts.variance'), shift.varianceMinor ?? 0),
  ];
  if (firstVarianceMinor !== null) lines.push(verdictLine(t('shifts.firstCount'), firstVarianceMinor));
  if (lateCashMinor !== 0)
    lines.push(
      { label: t('shifts.lateCash'), value: signed(lateCashMinor, formats.amount), term: 'late' },
      verdictLine(t('shifts.afterLateCash'), settledVariance(shift)),
    );
  return { title: t('shifts.theCount'), lines };
}

export function figureSections(shift: Shift, formats: Formats): ShiftSection[] {
  return [
    drawerSection(shift, formats),
    ...(isCounted(shift) ? [countSection(shift, formats)] : []),
    salesSection(shift, formats),
  ];
}
