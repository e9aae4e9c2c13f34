import { alertId, closedAsPutRight, closedByItself } from '../alerts/raiseAlert';
import { compareText } from '../catalog/textOrder';
import { PATTERN_RULES, type Alert, type AlertRecord, type Facts, type PatternRule } from '../models';
import { addDays } from '../time/businessDay';
import { EVIDENCE_DAYS, type Evidence } from './evidence';
import { judgeOf, strongestFinding, type Finding, type Judge } from './findings';
import { PATTERNS } from './patterns';
import { amountOf, marksOf, type Mark, type Spell } from './spells';

/** A pattern is looked for in these last days. Earlier ones give the norm. */
const WATCHED_DAYS = 14;

const keyOf = ({ refType, refId }: AlertRecord): string => refType + refId;
const keysOf = (alerts: Alert[]): Set<string> => new Set(alerts.flatMap(({ records }) => records.map(keyOf)));
const keeping = (spells: Spell[], keep: (mark: Mark) => boolean): Spell[] =>
  spells.map((spell) => ({ ...spell, marks: spell.marks.filter(keep) }));
const between = (spells: Spell[], days: Facts[string][]): Spell[] =>
  spells.filter(({ day }) => days.some((from) => String(from) <= day) && days.some((to) => day <= String(to)));

/** It leads to its largest record. */
function showing({ records, facts }: Finding): Pick<Alert, 'refType' | 'refId' | 'records' | 'facts'> {
  const { refType, refId } = records.reduce((largest, other) =>
    other.amountMinor > largest.amountMinor ? other : largest,
  );
  return { refType, refId, records, facts };
}

function newAlert(evidence: Evidence, rule: PatternRule, finding: Finding): Alert {
  const { branchId, now: createdAt, today: day } = evidence;
  const shown = showing(finding);
  const stem = `${alertId(shown.refId, rule)}:${shown.refType}`;
  const id = `${stem}:${evidence.alerts.filter((earlier) => earlier.id.startsWith(stem)).length}`;
  const severity = rule === 'moneyUnconfirmed' || rule === 'cashlessShare' ? 'low' : 'high';
  return { id, branchId, rule, severity, ...shown, status: 'open', note: null, earlier: [], createdAt, day };
}

/** An open alert follows its records: it shrinks, or closes, when some are undone or vouched for. */
function rechecked(alert: Alert, spells: Spell[], judge: Judge): Alert {
  const keys = keysOf([alert]);
  const left = keeping(spells, (mark) => keys.has(keyOf(mark)));
  if (amountOf(marksOf(left)) === amountOf(alert.records)) return alert;
  const finding = strongestFinding(left, judge);
  return finding ? { ...alert, ...showing(finding) } : closedAsPutRight(alert);
}

/** Days under an alert do not become the norm, unless the owner dismissed it as a false alarm. */
function usualSpells(all: Spell[], alerts: Alert[], userId: string, watchedFrom: string): Spell[] {
  const doubted = keysOf(alerts.filter(({ status }) => status !== 'dismissed'));
  const excused = keysOf(alerts.filter((alert) => alert.status === 'dismissed' && !closedByItself(alert)));
  const has = ({ marks }: Spell, keys: Set<string>): boolean =>
    marks.some((mark) => !mark.cleared && keys.has(keyOf(mark)));
  const isVouchedFor = (spell: Spell): boolean =>
    has(spell, excused) || (spell.marks.length > 0 && spell.marks.every(({ cleared }) => cleared));
  return all.filter(
    (spell) => !has(spell, doubted) && (spell.userId !== userId || spell.day < watchedFrom || isVouchedFor(spell)),
  );
}

function watchPerson(evidence: Evidence, rule: PatternRule, all: Spell[], userId: string): Alert[] {
  const pattern = PATTERNS[rule];
  const ofRule = evidence.alerts.filter((alert) => alert.rule === rule);
  const watchedFrom = addDays(evidence.today, 1 - WATCHED_DAYS);
  const judge = judgeOf(pattern, evidence, usualSpells(all, ofRule, userId, watchedFrom), userId);
  const own = keeping(
    all.filter((spell) => spell.userId === userId),
    ({ cleared }) => !cleared,
  );

  // One that reaches further back than the evidence stays as it is.
  const oldestDay = addDays(evidence.today, -EVIDENCE_DAYS);
  const living = ofRule.filter(
    ({ status, facts }) => status === 'open' && (facts.userId ?? '') === userId && String(facts.fromDay) > oldestDay,
  );
  const alerts = living.map((alert) => rechecked(alert, own, judge));
  const growing = alerts.findLast(({ status }) => status === 'open');

  // What one alert has shown is not shown again by another.
  const others = [...ofRule.filter((alert) => !living.includes(alert)), ...alerts.filter((alert) => alert !== growing)];
  const shown = keysOf(others.filter((alert) => !closedByItself(alert)));
  const unshown = keeping(own, (mark) => !shown.has(keyOf(mark)));
  const recent = unshown.filter(({ day }) => pattern.whateverItsAge || day >= watchedFrom);
  const finding = strongestFinding(recent, judge);
  if (!finding) return alerts;
  if (!growing) return [...alerts, newAlert(evidence, rule, finding)];

  const days = [growing.facts, finding.facts].flatMap(({ fromDay = '', toDay = '' }) => [fromDay, toDay]);
  const joined = judge(between(unshown, days));
  const held = keysOf([growing]);
  const isNew = (record: AlertRecord): boolean => !held.has(keyOf(record));
  if (joined?.records.some(isNew))
    return alerts.map((alert) => (alert === growing ? { ...alert, ...showing(joined), day: evidence.today } : alert));
  const apart = strongestFinding(keeping(recent, isNew), judge);
  return apart ? [...alerts, newAlert(evidence, rule, apart)] : alerts;
}

/** The alerts that a branch's patterns raise, change or close. Asked again, it gives none. */
export function watchBranch(evidence: Evidence): Alert[] {
  return PATTERN_RULES.flatMap((rule) => {
    const spells = PATTERNS[rule].spells(evidence).sort((a, b) => compareText(a.day, b.day));
    const people = new Set([
      ...spells.flatMap(({ userId, marks }) => (marks.length > 0 ? [userId] : [])),
      ...evidence.alerts.flatMap((alert) => (alert.rule === rule ? [String(alert.facts.userId ?? '')] : [])),
    ]);
    return [...people].flatMap((userId) => watchPerson(evidence, rule, spells, userId));
  }).filter((alert) => !evidence.alerts.includes(alert));
}
