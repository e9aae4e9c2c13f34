import { setTimeout as pause } from 'node:timers/promises';
import type { Database } from '../db/database';
import type { Queries } from '../db/schema';
import { HttpProblem } from '../http/errors';

/** Less than a phone waits for an answer. */
const LONGEST_WAIT_MS = 10_000;
const LOOK_EVERY_MS = 100;

export const beingRestored = (): HttpProblem =>
  new HttpProblem('UNAVAILABLE', 'The books are being restored; try again');

export async function restoreUnderWay(tx: Queries, businessId: string): Promise<string | null> {
  const head = await tx.selectFrom('heads').select('restoring').where('businessId', '=', businessId).executeTakeFirst();
  return head?.restoring ?? null;
}

/** Holds no connection while it waits, since a restoring shop's tills would otherwise take them all. */
export async function awaitRestore(database: Database, businessId: string): Promise<void> {
  for (let waitedMs = 0; await restoreUnderWay(database.queries, businessId); waitedMs += LOOK_EVERY_MS) {
    if (waitedMs >= LONGEST_WAIT_MS) throw beingRestored();
    await pause(LOOK_EVERY_MS);
  }
}
