// SQLite overwrites a deleted row, but not the stray copies that moving it between pages has left. Only rewriting
// the whole file clears those, and no sale can be booked meanwhile.
import { addDays, DAY_MS } from '@butcher/domain';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import type { Queries } from '../db/schema';

const QUIET_MS = 60 * 60_000;
/** With the days before an erasure, this stays within the 30 that are promised. */
const LONGEST_DELAY_DAYS = 14;

const dayNumber = (time: Date): number => Math.floor(time.getTime() / DAY_MS);

/** The day of the oldest erasure not yet scrubbed is kept in the file's header. */
async function dueSince(tx: Queries): Promise<number> {
  return (await sql<{ user_version: number }>`pragma user_version`.execute(tx)).rows[0]?.user_version ?? 0;
}

const setDueSince = (tx: Queries, day: number): Promise<unknown> => sql.raw(`pragma user_version = ${day}`).execute(tx);

export async function noteScrubDue({ engine }: Database, tx: Queries, now: Date): Promise<void> {
  if (engine === 'sqlite' && !(await dueSince(tx))) await setDueSince(tx, dayNumber(now));
}

async function isAnyoneSelling(tx: Queries, now: Date): Promise<boolean> {
  const since = new Date(now.getTime() - QUIET_MS).toISOString();
  for (const { businessId } of await tx.selectFrom('heads').select('businessId').execute()) {
    const sale = await tx
      .selectFrom('sales')
      .select('id')
      .where('businessId', '=', businessId)
      .where('day', '>=', addDays(since.slice(0, 10), -2))
      .where('createdAt', '>', since)
      .limit(1)
      .executeTakeFirst();
    if (sale) return true;
  }
  return false;
}

/** Waits for an hour in which no shop has sold anything. PostgreSQL vacuums by itself. */
export async function scrubIfDue({ database, now }: ServerContext): Promise<void> {
  const since = database.engine === 'sqlite' && (await dueSince(database.queries));
  if (!since) return;
  if (dayNumber(now()) - since < LONGEST_DELAY_DAYS && (await isAnyoneSelling(database.queries, now()))) return;
  await database.vacuum();
  await database.write((tx) => setDueSince(tx, 0));
}
