import { addDays } from '../time/businessDay';

/** A phone holds every row of these. */
export const STATE_COLLECTIONS = [
  'business',
  'settings',
  'branches',
  'members',
  'products',
  'suppliers',
  'customers',
  'stockLevels',
  'cutLists',
  'lots',
] as const;

/** Of these, the open rows and the recent ones. */
export const OPEN_COLLECTIONS = ['shifts', 'alerts', 'rejections', 'orders', 'confirmations'] as const;

/** Of these, the rows of open shifts and the recent ones. */
export const SHIFT_COLLECTIONS = [
  'sales',
  'returns',
  'expenses',
  'drawerMoves',
  'customerEntries',
  'deposits',
] as const;

/** Of these, the recent rows alone. */
export const RECENT_COLLECTIONS = [
  'batches',
  'conversions',
  'purchases',
  'adjustments',
  'takes',
  'vanLoads',
  'supplierEntries',
  'corrections',
] as const;

/** Of these, yesterday's rows and later. */
export const DAY_COLLECTIONS = ['dayTotals', 'sellerDays'] as const;

/** Two days back covers yesterday in every time zone. The ids of daily totals start with the day, and compare with it. */
export function oldestHeldDay(now: string): string {
  return addDays(now.slice(0, 10), -2);
}

export const SYNCED_COLLECTIONS = [
  ...STATE_COLLECTIONS,
  ...OPEN_COLLECTIONS,
  ...SHIFT_COLLECTIONS,
  ...RECENT_COLLECTIONS,
  ...DAY_COLLECTIONS,
] as const;
export type SyncedCollection = (typeof SYNCED_COLLECTIONS)[number];

/** How many of a business's latest commands count as recent. It bounds the local copy, however old the shop. */
export const RECENT_COMMANDS = 300;

export function isOneOf<Name extends string>(names: readonly Name[], name: string): name is Name {
  return (names as readonly string[]).includes(name);
}

/** These show costs that can change later. A copy holds the newest of each, and hears of changes to those alone. */
export const COSTED_COLLECTIONS = [
  'sales',
  'returns',
  'batches',
  'conversions',
  'adjustments',
  'takes',
  'vanLoads',
] as const;

/** The owner's phone holds every line of every account from this day on, for a statement without a connection. */
export function oldestAccountDay(now: string): string {
  return addDays(now.slice(0, 10), -33);
}
