import { closedByItself } from '../alerts/raiseAlert';
import type { AlertRecord, Confirmation } from '../models';
import { addDays, DAY_MS } from '../time/businessDay';
import type { Evidence } from './evidence';
import { spellsInTheBranch, type Spell } from './spells';

// What the owner's ticks say about money that should have reached them.

const DAYS_TO_CONFIRM_CASH = 5;

export function recordBehind({
  refType,
  refId,
  createdAt,
  amountMinor,
  shiftId,
  customerId,
}: Confirmation): AlertRecord {
  return { refType, refId, createdAt, amountMinor, ...(shiftId && { shiftId }), ...(customerId && { customerId }) };
}

const asSpells = (evidence: Evidence, found: Confirmation[]): Spell[] =>
  spellsInTheBranch(
    evidence,
    found.map((money) => ({ userId: money.createdBy, day: money.day, mark: recordBehind(money) })),
  );

export function missingMoney(evidence: Evidence): Spell[] {
  return asSpells(
    evidence,
    evidence.confirmations.filter(({ status }) => status === 'missing'),
  );
}

/** Transfers that the owner passed over while ticking later ones, and pay-outs that nobody has answered for. */
export function overdueMoney(evidence: Evidence): Spell[] {
  const { confirmations, alerts, today } = evidence;
  const ticked = confirmations.filter(({ status }) => status === 'confirmed');
  const transfers = ticked.filter(({ kind }) => kind === 'transfer');
  const reminders = alerts.filter(({ rule }) => rule === 'moneyUnconfirmed');
  // An owner who was reminded, and still confirms no cash, is not reminded again for some weeks.
  const wantsReminding =
    ticked.some(({ refType }) => refType === 'drawerMove') ||
    reminders.some(({ status }) => status === 'open') ||
    reminders.every(closedByItself);

  function isOverdue({ kind, refType, day, createdAt }: Confirmation): boolean {
    if (refType === 'drawerMove') return wantsReminding && addDays(day, DAYS_TO_CONFIRM_CASH) <= today;
    // A bank may take a day.
    const dueAt = new Date(Date.parse(createdAt) + DAY_MS).toISOString();
    return (
      kind === 'transfer' && transfers.some((later) => later.createdAt > createdAt && (later.answeredAt ?? '') > dueAt)
    );
  }
  return asSpells(
    evidence,
    confirmations.filter((money) => money.status === 'open' && isOverdue(money)),
  );
}
