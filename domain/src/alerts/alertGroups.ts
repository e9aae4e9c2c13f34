import { compareText } from '../catalog/textOrder';
import type { Alert } from '../models';
import { sumBy } from '../money/arithmetic';

/** One person's alerts of one rule in one branch, the largest first. */
export interface AlertGroup {
  id: string;
  alerts: [Alert, ...Alert[]];
  stakeMinor: number;
  severity: Alert['severity'];
}

/** The first of these that an alert has is its sum of money. */
const MONEY_FACTS = ['stakeMinor', 'amountMinor', 'refundMinor', 'varianceMinor', 'resultMinor'];
/** Failing that, the gap between two of its figures. */
const GAP_FACTS = [
  ['paidOutMinor', 'dueMinor'],
  ['leftMinor', 'floatMinor'],
] as const;

/** What the shop may have lost. Zero where no sum can be put on it. */
export function stakeOf({ facts }: Alert): number {
  const name = MONEY_FACTS.find((candidate) => candidate in facts);
  if (name) return Math.abs(Number(facts[name]));
  const gap = GAP_FACTS.find(([first, second]) => first in facts && second in facts);
  return gap ? Math.abs(Number(facts[gap[0]]) - Number(facts[gap[1]])) : 0;
}

export function groupOf(id: string, alerts: AlertGroup['alerts']): AlertGroup {
  alerts.sort((a, b) => stakeOf(b) - stakeOf(a) || compareText(b.createdAt, a.createdAt));
  const severity = alerts.some((alert) => alert.severity === 'high') ? 'high' : 'low';
  return { id, alerts, stakeMinor: sumBy(alerts, stakeOf), severity };
}

/** The most money first. */
export function groupAlerts(alerts: Alert[]): AlertGroup[] {
  const groups = new Map<string, AlertGroup['alerts']>();
  for (const alert of alerts) {
    const id = `${alert.branchId}:${alert.facts.userId ?? ''}:${alert.rule}`;
    if (!groups.get(id)?.push(alert)) groups.set(id, [alert]);
  }
  return [...groups]
    .map(([id, grouped]) => groupOf(id, grouped))
    .sort(
      (a, b) =>
        b.stakeMinor - a.stakeMinor ||
        Number(b.severity === 'high') - Number(a.severity === 'high') ||
        compareText(b.alerts[0].createdAt, a.alerts[0].createdAt),
    );
}
