import type { Shift } from '../models';
import { sumBy } from '../money/arithmetic';
import { tenderedBy } from '../sales/pricing';
import { cashlessChecks, cashlessVariance } from '../shifts/cashless';
import { exceedsVarianceLimit } from '../shifts/expectedCash';
import { isCounted, settledTotals, settledVariance } from '../shifts/shiftFigures';
import type { Evidence } from './evidence';
import { recordBehind } from './ownersMarks';
import { takingsIn, type Mark } from './spells';

// What each pattern counts in one shift.

const ofShift = (shift: Shift, amountMinor: number, more?: Partial<Mark>): Mark[] =>
  amountMinor === 0
    ? []
    : [{ refType: 'shift', refId: shift.id, createdAt: shift.closedAt ?? shift.openedAt, amountMinor, ...more }];

const isOwnIn = (shift: Shift, row: { shiftId: string | null; createdBy: string }): boolean =>
  row.shiftId === shift.id && row.createdBy === shift.cashierId;

export function expensesIn(shift: Shift, { expenses }: Evidence): Mark[] {
  return expenses
    .filter((expense) => isOwnIn(shift, expense))
    .map(({ id, createdAt, amountMinor }) => ({ refType: 'expense', refId: id, createdAt, amountMinor }));
}

/** A change of payment away from cash frees the cash as a void does. */
export function voidsIn(shift: Shift, { amendedSales }: Evidence): Mark[] {
  return amendedSales
    .filter(({ shiftId }) => shiftId === shift.id)
    .flatMap(({ id, createdAt, voidedBy, totalMinor, tenders, earlierPayments }): Mark[] => {
      const inCash = earlierPayments.filter(({ tookCash, changedBy }) => tookCash && changedBy === shift.cashierId);
      const freedMinor = Math.max(
        0,
        ...inCash.map((was) => tenderedBy(was.tenders, 'cash') - tenderedBy(tenders, 'cash')),
      );
      const amountMinor = voidedBy === shift.cashierId ? totalMinor : freedMinor;
      return amountMinor > 0 ? [{ refType: 'sale', refId: id, createdAt, amountMinor }] : [];
    });
}

export const discountsIn = (shift: Shift): Mark[] => ofShift(shift, settledTotals(shift).discountMinor);

/** A weight typed as 25 for 2.5 is taken off again, and must not count as ten sales. */
const MOST_SALES = { emptied: 3, removed: 1 };

export function takenOffIn(shift: Shift, kind: 'emptied' | 'removed'): Mark[] {
  const [count, minor] = [shift.baskets[`${kind}Count`], shift.baskets[`${kind}Minor`]];
  const { saleCount } = settledTotals(shift);
  const mostMinor = saleCount > 0 ? Math.round((count * MOST_SALES[kind] * takingsIn(shift)) / saleCount) : minor;
  return ofShift(shift, Math.min(minor, mostMinor), { count });
}

/** Rung up as card or transfer and found nowhere. If the drawer is over by as much, a wrong button was pressed. */
export function cashlessGapIn(shift: Shift): Mark[] {
  return ofShift(shift, Math.max(-cashlessVariance(shift) - Math.max(settledVariance(shift), 0), 0));
}

/** The shift's sales by card and transfer, cleared once their totals were entered. */
export function cashlessSalesIn(shift: Shift): Mark[] {
  const totals = settledTotals(shift);
  const checks = cashlessChecks(shift);
  const checkedMinor = sumBy(checks, ({ method, foundMinor }) =>
    foundMinor === null ? 0 : totals[`${method}SalesMinor`],
  );
  const allMinor = sumBy(checks, ({ method }) => totals[`${method}SalesMinor`]);
  return [...ofShift(shift, allMinor - checkedMinor), ...ofShift(shift, checkedMinor, { cleared: true })];
}

/** A variance past the limit has its own alert. One that is over counts against the shortages. */
export function smallShortageIn(shift: Shift, { settings }: Evidence): Mark[] {
  const varianceMinor = isCounted(shift) ? settledVariance(shift) : 0;
  return exceedsVarianceLimit(varianceMinor, settings.cashVarianceMinor) ? [] : ofShift(shift, -varianceMinor);
}

/** What a customer has paid covers their oldest credit first. */
export function strangersCreditIn(shift: Shift, { strangersCredit, strangers }: Evidence): Mark[] {
  return strangersCredit.flatMap((entry, index): Mark[] => {
    if (!isOwnIn(shift, entry)) return [];
    const { id, refId, createdAt, amountMinor, customerId } = entry;
    const newer = strangersCredit.slice(0, index).filter((other) => other.customerId === customerId);
    const balanceMinor = strangers.find((customer) => customer.id === customerId)?.balanceMinor ?? 0;
    const owedMinor = Math.min(balanceMinor - sumBy(newer, (other) => other.amountMinor), amountMinor);
    const sale = { refType: 'sale', refId: refId ?? id, createdAt, customerId } as const;
    return [owedMinor > 0 ? { ...sale, amountMinor: owedMinor } : { ...sale, amountMinor, cleared: true }];
  });
}

export function transferRepaymentsIn(shift: Shift, evidence: Evidence): Mark[] {
  return evidence.confirmations
    .filter((money) => money.refType === 'repayment' && isOwnIn(shift, money))
    .map((money) => ({ ...recordBehind(money), cleared: money.status !== 'open' }));
}
