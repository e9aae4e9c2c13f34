import type { Alert, AnimalType, Product, TenderMethod } from '@butcher/domain';
import type { Href } from 'expo-router';
import { t, tKey } from '@/locales';
import { isolate, type Formats } from './format';
import { wordFacts } from './wording';

/** Which of a rule's sentences fits. */
function sentenceName({ rule, refType, facts }: Alert): string {
  if (rule === 'cashVariance') return Number(facts.varianceMinor) < 0 ? 'short' : 'over';
  if (rule === 'outsideShift') return facts.event === 'late' ? refType : String(facts.event);
  if (rule === 'manyVoids' && facts.cashChangeCount) return 'withChanges';
  if (rule === 'cashierPayOut' && refType === 'payback') return 'payback';
  if (rule === 'depositUsedTwice' && !facts.amountMinor) return 'noDeposit';
  if (rule === 'stockShortage' && Number(facts.productCount) > 1) return 'several';
  if (rule === 'wrongClock') return String(facts.event);
  if (rule === 'staleTerms') return String(facts.term);
  if (rule === 'highWaste' && facts.receivedG === 0) return 'nothingIn';
  return 'text';
}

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
    Number(facts.recordCount) > 1 && t('alerts.andMore', { sales: facts.recordCount }),
    facts.restocked === false && t('alerts.notRestocked'),
    facts.sameMethod === false && t('alerts.otherMethod'),
  ]
    .filter(Boolean)
    .join(' ');
}

export function alertLink({ rule, refType, refId, facts }: Alert): Href {
  const links: Record<Alert['refType'], Href> = {
    batch: `/batches/${refId}`,
    shift: `/shifts/${refId}`,
    sale: `/sales/${refId}`,
    return: `/sales/${facts.saleId}`,
    adjustment: `/adjustments/${refId}`,
    conversion: `/conversions/${refId}`,
    expense: `/expenses/${refId}`,
    repayment: `/customers/${facts.customerId}`,
    payback: `/customers/${facts.customerId}`,
    take: `/records/${refId}`,
    vanLoad: `/records/${refId}`,
    order: `/records/${refId}`,
    deposit: `/records/${facts.orderId}`,
    period: '/reports',
    user: '/settings/team',
    drawerMove: `/shifts/entries/${facts.shiftId}?term=${rule === 'cashierPayOut' ? 'paidOutMinor' : 'late'}`,
  };
  return links[refType];
}
