import {
  amendedFigure,
  CASH_TERMS,
  cashlessChecks,
  cashlessVariance,
  cashTakings,
  expectedCash,
  isCounted,
  leftInDrawer,
  PAYMENT_METHODS,
  sentToSafe,
  settledTotals,
  settledVariance,
  shiftTakings,
  type Shift,
  type ShiftTerm,
  type TenderMethod,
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
  if (shift.varianceMinor !== null) return varianceVerdict(settledVariance(shift), formats);
  return shift.status === 'open'
    ? { label: t('shifts.isOpen'), tone: 'info' }
    : { label: t('shifts.uncounted'), tone: 'warning' };
}

/** A balanced drawer must not hide a terminal that is short. */
export function cashlessPill(shift: Shift, formats: Formats): Verdict | false {
  const { label, tone } = varianceVerdict(cashlessVariance(shift), formats);
  return cashlessVariance(shift) !== 0 && { label: t('shifts.cashlessVerdict', { verdict: label }), tone };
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

function takenOffLines({ baskets }: Shift, formats: Formats): ShiftLine[] {
  return (['emptied', 'removed'] as const).flatMap((kind) => {
    const [count, minor] = [baskets[`${kind}Count`], baskets[`${kind}Minor`]];
    return count > 0
      ? [{ label: t(`shifts.takenOff.${kind}`), value: leftToRight(`${count} (${formats.amount(minor)})`) }]
      : [];
  });
}

/** With the late ones, since a sale belongs to its shift whenever it arrived. */
function salesSection(shift: Shift, formats: Formats): ShiftSection {
  const totals = settledTotals(shift);
  const { voidCount, cashChangeCount, returnCount } = totals;
  const byMethod = (method: Exclude<TenderMethod, 'cash'>): ShiftLine => {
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
      ...(totals.transferSalesMinor ? [byMethod('transfer')] : []),
      byMethod('credit'),
      ...(totals.depositSalesMinor ? [byMethod('deposit')] : []),
      { label: t('common.total'), value: formats.amount(shiftTakings(totals)), bold: true },
      { label: t('shifts.salesRung'), value: String(totals.saleCount) },
      { label: t('home.weightSold'), value: formats.weight(totals.soldG) },
      {
        label: t('shifts.discounts'),
        value: formats.amount(totals.discountMinor),
        term: totals.discountMinor > 0 && 'discounts',
      },
      ...takenOffLines(shift, formats),
      { label: t('shifts.terms.voids'), value: String(voidCount), term: voidCount > 0 && 'voids' },
      ...(cashChangeCount > 0
        ? [{ label: t('shifts.terms.paymentChanges'), value: String(cashChangeCount), term: 'paymentChanges' as const }]
        : []),
      {
        label: t('shifts.terms.returns'),
        value: returnCount > 0 ? leftToRight(`${returnCount} (${formats.amount(totals.refundsMinor)})`) : '0',
        term: returnCount > 0 && 'returns',
      },
    ],
  };
}

function verdictLine(label: string, varianceMinor: number, formats: Formats): ShiftLine {
  const { label: value, tone } = varianceVerdict(varianceMinor, formats);
  return { label, value, tone, bold: true };
}

function countSection(shift: Shift, formats: Formats): ShiftSection {
  const { firstVarianceMinor } = shift;
  const lines: ShiftLine[] = [
    ...shift.denominations.map((row) => ({
      label: leftToRight(`${formats.amount(row.valueMinor)} × ${row.count}`),
      value: formats.amount(row.valueMinor * row.count),
    })),
    { label: t('shifts.counted'), value: formats.amount(shift.countedCashMinor ?? 0), bold: true },
    verdictLine(t('shifts.variance'), shift.varianceMinor ?? 0, formats),
  ];
  const toSafeMinor = sentToSafe(shift);
  if (toSafeMinor > 0)
    lines.push(
      { label: t('handOver.toSafe'), value: formats.amount(toSafeMinor) },
      { label: t('handOver.leftInDrawer'), value: formats.amount(leftInDrawer(shift) ?? 0) },
    );
  if (firstVarianceMinor !== null) lines.push(verdictLine(t('shifts.firstCount'), firstVarianceMinor, formats));
  return { title: t('shifts.theCount'), lines };
}

function takenSection(shift: Shift, formats: Formats, kind: 'Repayments' | 'Deposits'): ShiftSection {
  const totals = settledTotals(shift);
  const lines = PAYMENT_METHODS.map((method) => ({
    label: t(`common.methods.${method}`),
    value: formats.amount(totals[`${method}${kind}Minor`]),
  }));
  // Cash alone already has its line in the drawer.
  return {
    title: t(kind === 'Deposits' ? 'shifts.deposits' : 'shifts.repayments'),
    lines: totals[`card${kind}Minor`] || totals[`transfer${kind}Minor`] ? lines : [],
  };
}

function cashlessSections(shift: Shift, formats: Formats): ShiftSection[] {
  return cashlessChecks(shift).map(({ method, field, rungMinor, foundMinor }) => ({
    title: t(`common.methods.${method}`),
    lines:
      foundMinor === null
        ? []
        : [
            { label: t('shifts.rungUp'), value: formats.amount(rungMinor) },
            { label: t(`shifts.figures.${field}`), value: formats.amount(foundMinor) },
            verdictLine(t('shifts.difference'), foundMinor - rungMinor, formats),
          ],
  }));
}

const LATE_WITHOUT_CASH = [
  'cardSalesMinor',
  'transferSalesMinor',
  'creditSalesMinor',
  'cardRepaymentsMinor',
  'transferRepaymentsMinor',
] as const;

/** Everything that was recorded, undone or corrected after the count, and where that leaves the drawer. */
function lateSection(shift: Shift, formats: Formats): ShiftSection {
  const { lateTotals } = shift;
  const line = (label: string, minor: number): ShiftLine[] =>
    minor === 0 ? [] : [{ label, value: signed(minor, formats.amount), term: 'late' }];
  const corrected = (field: 'openingFloatMinor' | 'countedCashMinor'): ShiftLine[] => {
    const minor = amendedFigure(shift, field) ?? 0;
    return minor === shift[field] ? [] : [{ label: t(`shifts.corrected.${field}`), value: formats.amount(minor) }];
  };
  const lines = [
    ...CASH_TERMS.flatMap(({ total, sign }) => line(t(`shifts.terms.${total}`), sign * lateTotals[total])),
    ...LATE_WITHOUT_CASH.flatMap((total) => line(t(`shifts.terms.${total}`), lateTotals[total])),
    ...line(t('shifts.otherRefunds'), lateTotals.cashRefundsMinor - lateTotals.refundsMinor),
    ...corrected('openingFloatMinor'),
    ...corrected('countedCashMinor'),
  ];
  if (lines.length > 0) lines.push(verdictLine(t('shifts.varianceNow'), settledVariance(shift), formats));
  return { title: t('shifts.afterTheCount'), lines };
}

export function figureSections(shift: Shift, formats: Formats): ShiftSection[] {
  const counted = isCounted(shift) ? [countSection(shift, formats), lateSection(shift, formats)] : [];
  return [
    drawerSection(shift, formats),
    ...counted,
    ...cashlessSections(shift, formats),
    salesSection(shift, formats),
    takenSection(shift, formats, 'Repayments'),
    takenSection(shift, formats, 'Deposits'),
  ].filter(({ lines }) => lines.length > 0);
}
