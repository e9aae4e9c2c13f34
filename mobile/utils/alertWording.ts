import {
  CLOSED_FIGURES,
  type Alert,
  type AlertRecord,
  type AlertRule,
  type AnimalType,
  type Facts,
  type Product,
  type ShiftTerm,
  type TenderMethod,
} from '@butcher/domain';
import type { Href } from 'expo-router';
import { t, tKey } from '@/locales';
import { isolate, signed, type Formats } from './format';
import { wordFacts } from './wording';

/** Which of a rule's sentences fits. */
function sentenceName({ rule, refType, facts }: Alert): string {
  if (rule === 'cashVariance') return Number(facts.varianceMinor) < 0 ? 'short' : 'over';
  if (rule === 'outsideShift') return facts.event === 'late' ? refType : String(facts.event);
  if (rule === 'manyVoids' && facts.cashChangeCount) return 'withChanges';
  if (rule === 'cashierPayOut' && (refType === 'payback' || refType === 'deposit')) return refType;
  if (rule === 'depositUsedTwice' && !facts.amountMinor) return 'noDeposit';
  if (rule === 'stockShortage' && Number(facts.productCount) > 1) return 'several';
  if (rule === 'stockLoss' && !facts.userId) return 'anyone';
  if (rule === 'wrongClock') return String(facts.event);
  if (rule === 'staleTerms') return String(facts.term);
  if (rule === 'highWaste' && facts.receivedG === 0) return 'nothingIn';
  return 'text';
}

/** These are held against the branch's takings, and the other patterns against the person's own. */
const OF_THE_BRANCH: AlertRule[] = ['personalWaste', 'stockLoss'];

/** What happened, with the figure and the threshold. */
export function alertSentence(
  alert: Alert,
  formats: Formats,
  product: Product | undefined,
  nameOf: (userId: string) => string,
): string {
  const { rule, facts } = alert;
  const values = wordFacts({ ...facts, gapMinor: Math.abs(Number(facts.varianceMinor ?? 0)) }, formats, product);
  values.person = isolate(nameOf(String(facts.userId)));
  if (facts.fromUserId) values.fromPerson = isolate(nameOf(String(facts.fromUserId)));
  if (facts.animalType) values.animalType = t(`common.animals.${facts.animalType as AnimalType}`);
  if (facts.stampedAt) values.stampedAt = formats.dateTime(String(facts.stampedAt));
  if (facts.method) values.method = t(`common.methods.${facts.method as TenderMethod}`);
  return [
    tKey(`alerts.rules.${rule}.${sentenceName(alert)}`, values),
    !!facts.usualPct &&
      !!facts.takingsMinor &&
      tKey(OF_THE_BRANCH.includes(rule) ? 'alerts.againstBranch' : 'alerts.againstTakings', values),
    ...(rule === 'closedPeriodChanged' ? CLOSED_FIGURES : []).map(
      (name) => !!facts[name] && t(`alerts.changedBy.${name}`, { amount: signed(Number(facts[name]), formats.amount) }),
    ),
    !!facts.otherCount && t('alerts.otherProducts', { products: facts.otherCount }),
    rule === 'staleTerms' && Number(facts.recordCount) > 1 && t('alerts.andMore', { sales: facts.recordCount }),
    facts.restocked === false && t('alerts.notRestocked'),
    facts.sameMethod === false && t('alerts.otherMethod'),
  ]
    .filter(Boolean)
    .join(' ');
}

/** When it was, or the days that a pattern or several alerts cover. */
export function alertPeriod(alerts: Alert[], formats: Formats): string {
  const days = alerts.flatMap(({ facts, day }) => [String(facts.fromDay ?? day), String(facts.toDay ?? day)]).sort();
  const [first = '', last = ''] = [days[0], days.at(-1)];
  if (first !== last) return `${formats.day(first)} – ${formats.day(last)}`;
  const [only, another] = alerts;
  return only && !another && only.records.length === 0 ? formats.dateTime(only.createdAt) : formats.day(first);
}

/** Which of a shift's rows a rule is about. */
const SHIFT_TERMS: Partial<Record<AlertRule, ShiftTerm>> = {
  highDiscounts: 'discounts',
  cashlessShare: 'cardSalesMinor',
};

/** The screen of the alert's record, or of one of a pattern's. */
export function alertLink(alert: Alert, record?: AlertRecord): Href {
  const { rule } = alert;
  const { refType, refId } = record ?? alert;
  const facts: Partial<Facts> = { ...alert.facts, ...record };
  const term = SHIFT_TERMS[rule];
  const links: Record<Alert['refType'], Href> = {
    batch: `/batches/${refId}`,
    shift: term ? `/shifts/entries/${refId}?term=${term}` : `/shifts/${refId}`,
    customer: `/customers/${refId}`,
    sale: `/sales/${refId}`,
    return: `/sales/${facts.saleId}`,
    adjustment: `/adjustments/${refId}`,
    purchase: `/purchases/${refId}`,
    conversion: `/conversions/${refId}`,
    expense: `/expenses/${refId}`,
    repayment: `/customers/${facts.customerId}`,
    payback: `/customers/${facts.customerId}`,
    take: `/records/${refId}`,
    vanLoad: `/records/${refId}`,
    order: `/records/${refId}`,
    deposit: record ? `/shifts/${facts.shiftId}` : `/records/${facts.orderId}`,
    period: '/reports',
    user: '/settings/team',
    drawerMove: `/shifts/entries/${facts.shiftId}?term=${rule === 'outsideShift' ? 'late' : 'paidOutMinor'}`,
  };
  return links[refType];
}
