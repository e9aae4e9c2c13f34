import {
  DAY_COLLECTIONS,
  hasLapsed,
  oldestAccountDay,
  oldestHeldDay,
  RECENT_COLLECTIONS,
  RECENT_COMMANDS,
  SHIFT_COLLECTIONS,
  type Confirmation,
  type MemoryBooks,
  type SyncedCollection,
} from '@butcher/domain';

export type RowKey = [SyncedCollection, string];

function beyondTheRecent(rows: { id: string; createdAt: string }[]): string[] {
  if (rows.length <= RECENT_COMMANDS) return [];
  return rows
    .sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1))
    .slice(RECENT_COMMANDS)
    .map((row) => row.id);
}

/** The rows that a copy no longer needs. Dropping them keeps an old shop's copy as small as a new one's. */
export function outdatedRows(books: MemoryBooks, today: string): RowKey[] {
  const outdated: RowKey[] = [];
  const add = (collection: SyncedCollection, ids: string[]): void =>
    ids.forEach((id) => outdated.push([collection, id]));
  const openShiftIds = new Set<string | null>(books.openShifts().map((shift) => shift.id));
  const oldestDay = oldestHeldDay(today);

  const accountDay = oldestAccountDay(today);
  const mayGo = (row: { day: string; shiftId?: string | null; changeMinor?: number }): boolean =>
    !(row.shiftId && openShiftIds.has(row.shiftId)) && !('changeMinor' in row && row.day >= accountDay);
  for (const collection of [...SHIFT_COLLECTIONS, ...RECENT_COLLECTIONS])
    add(collection, beyondTheRecent(books.all(collection).filter(mayGo)));
  add(
    'orders',
    beyondTheRecent(books.all('orders').filter(({ status, heldMinor }) => status !== 'open' && heldMinor === 0)),
  );
  for (const collection of DAY_COLLECTIONS)
    add(
      collection,
      books.all(collection).flatMap((row) => (row.day < oldestDay ? [row.id] : [])),
    );
  for (const collection of ['alerts', 'rejections'] as const)
    add(
      collection,
      books.all(collection).flatMap((row) => (row.status === 'open' ? [] : [row.id])),
    );
  add(
    'shifts',
    beyondTheRecent(
      books
        .all('shifts')
        .flatMap(({ id, status, openedAt }) => (status === 'open' ? [] : [{ id, createdAt: openedAt }])),
    ),
  );
  const confirmations = books.all('confirmations');
  const isSettled = ({ status }: Confirmation): boolean => status === 'confirmed' || status === 'withdrawn';
  add(
    'confirmations',
    beyondTheRecent(
      confirmations
        .filter(isSettled)
        .map(({ id, answeredAt, createdAt }) => ({ id, createdAt: answeredAt ?? createdAt })),
    ),
  );
  add(
    'confirmations',
    confirmations.flatMap((row) => (!isSettled(row) && hasLapsed(row, today) ? [row.id] : [])),
  );
  return outdated;
}
