import { businessDay, DAY_MS, ERASED_AFTER_DAYS, type Business } from '@butcher/domain';
import { Cron } from 'croner';
import type { FastifyBaseLogger } from 'fastify';
import { eraseBusiness } from '../account/eraseBusiness';
import { findBackup } from '../backups/backupList';
import { resumeRestore } from '../backups/restoreBackup';
import { takeBackup } from '../backups/takeBackup';
import type { ServerContext } from '../context';
import { watchBranches } from '../watch/watchBranches';
import { scrubIfDue } from './scrub';
import { sweep } from './sweep';

type KeptBusiness = Omit<Business, 'amendments'>;

/** By the shop's own clock. */
const BACKUP_HOUR = 3;
/** After a start, the phones that were waiting get to hand in their queues before the books are backed up. */
const SETTLING_MS = 5 * 60_000;
/** Longer than an upload may stall. A newer draft may be some process's work in hand. */
const DRAFT_IDLE_MS = 5 * 60_000;

async function doTheNightsWork(
  context: ServerContext,
  { id: businessId, timeZone, createdAt }: KeptBusiness,
): Promise<void> {
  const { database, now } = context;
  const night = businessDay(now().toISOString(), timeZone, BACKUP_HOUR);
  const clientId = `night ${night}`;
  if (businessDay(createdAt, timeZone, BACKUP_HOUR) >= night) return;
  if (await findBackup(database.queries, businessId, 'clientId', clientId)) return;

  await takeBackup(context, { businessId, clientId, kind: 'nightly', createdBy: null });
  // Also once a night, since a shift may never be closed and a pay-out becomes overdue by itself.
  await watchBranches(context, businessId);
}

/**
 * Does whatever has come due. What is due is read from the database and not from the time of the last run, so a server
 * that was off at night catches up, and running twice does nothing twice.
 */
export function runUpkeep(
  context: ServerContext,
  log: FastifyBaseLogger,
  { backups = true, signal }: { backups?: boolean; signal?: AbortSignal } = {},
): Promise<void> {
  const { database, files, now } = context;
  async function lookAfter(business: KeptBusiness): Promise<void> {
    const { id, deletionRequestedAt } = business;
    await files.dropDrafts(id, DRAFT_IDLE_MS);
    if (!deletionRequestedAt) {
      await resumeRestore(context, id);
      return backups ? doTheNightsWork(context, business) : undefined;
    }
    if (now().getTime() - Date.parse(deletionRequestedAt) >= ERASED_AFTER_DAYS * DAY_MS)
      await eraseBusiness(context, id);
  }

  return database
    .unlessUnderWay('upkeep', async () => {
      await sweep(context);
      for (const business of await database.queries.selectFrom('business').selectAll().execute()) {
        if (signal?.aborted) return;
        // One business's trouble must not cost the others their backup.
        await lookAfter(business).catch((error: unknown) =>
          log.error(error, `Upkeep failed for business ${business.id}`),
        );
      }
      await scrubIfDue(context);
    })
    .catch((error: unknown) => log.error(error, 'Upkeep failed'));
}

/** Returns a function that ends the schedule once the business in hand is done. */
export function scheduleUpkeep(context: ServerContext, log: FastifyBaseLogger): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;
  let running = runUpkeep(context, log, { backups: false, signal });
  const schedule = new Cron(
    '*/10 * * * *',
    { protect: true, startAt: new Date(Date.now() + SETTLING_MS) },
    () => (running = running.then(() => runUpkeep(context, log, { signal }))),
  );
  return () => {
    schedule.stop();
    stopping.abort();
    return running;
  };
}
