import { alertId } from '../alerts/raiseAlert';
import type { RowKey } from '../books/collections';
import type { Worksheet } from '../books/worksheet';
import { post, type RowChange } from '../ledger/post';
import type { StockMovement } from '../models';
import { dayTotalsId, productDayId } from '../reports/dailyTotals';
import { holdingAfter, NOTHING_HELD } from './holding';
import { levelHolding, stockLevelOf } from './levels';
import { collectionBehind, movesOf, withCosts, type StockRecord } from './moves';
import { countedLines, reviewShortage } from './shortage';
import { isShort, reviewStockAlerts, saleBelowCost } from './stockAlerts';

const SHOWN_ON_RECORD = ['qty', 'costMinor', 'unitCostMinor', 'stale'] as const;
const WALKED = ['guessedMinor', 'correctionMinor', 'qtyAfter', 'valueAfterMinor', 'avgAfterMinor'] as const;

interface Change {
  before: StockMovement;
  after: StockMovement;
}

const differs = ({ before, after }: Change, fields: readonly (keyof StockMovement)[]): boolean =>
  fields.some((field) => before[field] !== after[field]);

const wasOrIsShort = ({ before, after }: Change): boolean => isShort(before) || isShort(after);

const isBelowCost = ({ collection, row }: StockRecord): boolean => collection === 'sales' && !!saleBelowCost(row.lines);

interface RecordChange {
  key: RowKey;
  changes: Change[];
}

function byRecord(changes: Change[]): RecordChange[] {
  const records = new Map<string, RecordChange>();
  for (const change of changes) {
    if (!differs(change, SHOWN_ON_RECORD) && !wasOrIsShort(change)) continue;
    const { refId } = change.after;
    const known = records.get(refId);
    if (known) known.changes.push(change);
    else records.set(refId, { key: [collectionBehind(change.after), refId], changes: [change] });
  }
  return [...records.values()];
}

const totalsOf = ({ after }: Change): RowKey[] => [
  ['dayTotals', dayTotalsId(after)],
  ['productDays', productDayId(after, after.soldAsId ?? after.productId)],
];

const alertsAndMovementsOf = (record: StockRecord): RowKey[] => [
  ['alerts', alertId(record.row.id, 'negativeStock')],
  ['alerts', alertId(record.row.id, 'belowCost')],
  ...movesOf(record).map(({ id }): RowKey => ['movements', id]),
];

/**
 * Brings movements, totals, records and alerts in line with what a walk found. It names what it reads before the
 * heavy work, since the server starts it again each time that it finds rows missing.
 */
export function bookCosts(sheet: Worksheet, costed: StockMovement[]): void {
  const changes = costed
    .map((after) => ({ before: sheet.require('movements', after.id), after }))
    .filter((change) => differs(change, SHOWN_ON_RECORD) || differs(change, WALKED));
  const records = byRecord(changes);
  sheet.books.willRead([...records.map(({ key }) => key), ...changes.flatMap(totalsOf)]);

  const recosted: StockRecord[] = [];
  const reviewed: StockRecord[] = [];
  for (const { key, changes: own } of records) {
    const before = { collection: key[0], row: sheet.require(...key) } as StockRecord;
    const after = withCosts(
      before,
      own.map((change) => change.after),
    );
    if (after.row !== before.row && own.some((change) => differs(change, SHOWN_ON_RECORD))) recosted.push(after);
    if (own.some(wasOrIsShort) || isBelowCost(before) || isBelowCost(after)) reviewed.push(after);
  }
  const counts = recosted.filter((record) => countedLines(record).length > 0);
  sheet.books.willRead([
    ...reviewed.flatMap(alertsAndMovementsOf),
    ...counts.map(({ row }): RowKey => ['alerts', alertId(row.id, 'stockShortage')]),
  ]);

  post(
    sheet,
    changes.map(({ before, after }): RowChange => ({ collection: 'movements', row: after, before })),
  );
  for (const record of recosted) {
    sheet.put(record.collection, record.row);
    reviewShortage(sheet, record);
  }
  for (const record of reviewed) {
    const movements = movesOf(record).map(({ id }) => sheet.require('movements', id));
    reviewStockAlerts(sheet, record, movements);
  }
}

export interface TimelineEnd {
  branchId: string;
  productId: string;
  last: StockMovement | undefined;
  /** Left out if no count has joined or left the timeline. */
  lastCountAt?: string | null;
}

/** Replaces a level's estimate with where its timeline really ends. */
export function settleLevel(sheet: Worksheet, { branchId, productId, last, ...count }: TimelineEnd): void {
  const level = stockLevelOf(sheet, branchId, productId);
  const settled = {
    ...levelHolding(level, last ? holdingAfter(last) : NOTHING_HELD, last?.position ?? null),
    ...count,
  };
  if (JSON.stringify(settled) !== JSON.stringify(level)) sheet.put('stockLevels', settled);
}
