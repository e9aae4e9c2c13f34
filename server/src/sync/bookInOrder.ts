import type { PushResult } from '@butcher/domain';
import type { FastifyBaseLogger } from 'fastify';
import { setImmediate as letOthersIn } from 'node:timers/promises';
import type { Caller } from '../auth/caller';
import { awaitRestore } from '../backups/restoreUnderWay';
import type { ServerContext } from '../context';
import { costNextSlice, openCorrections } from '../costing/costNextSlice';
import { settleCosts } from '../costing/settledBooks';
import { LockedBooks } from '../db/lockedBooks';
import { isOutage } from '../db/outage';
import { LATER, PushRun } from './pushRun';
import type { Submission } from './rejections';

/** An item to decide on, or the answer to one that could not be read. */
export type Incoming = Submission | PushResult;

interface Progress {
  /** For the first items. */
  results: PushResult[];
  waitFor?: 'costing' | 'restore';
}

const isSubmission = (incoming: Incoming): incoming is Submission => 'item' in incoming;

const asBroken = (incoming: Incoming): Incoming => ({
  ...incoming,
  parsed: { ok: false, refusal: { code: 'INTERNAL', details: {} } },
});

/** Books as many of the items as can go together, and starts the costing that they call for. */
function inOneTransaction(
  { database, now }: ServerContext,
  caller: Caller,
  items: Incoming[],
  isFirst: boolean,
): Promise<Progress> {
  return database.write((tx) =>
    LockedBooks.change(tx, caller.businessId, async (books): Promise<Progress> => {
      const results: PushResult[] = [];
      if (books.restoring) return { results, waitFor: 'restore' };
      // A push goes on over what it has itself left to cost, so that it is costed once and not in every transaction.
      if (books.stale && (isFirst || (await openCorrections(books)).length > 0)) return { results, waitFor: 'costing' };

      const run = await PushRun.begin(books, caller, now().toISOString(), items.filter(isSubmission));
      for (const incoming of items) {
        const result = isSubmission(incoming) ? await run.submit(incoming) : incoming;
        if (result === LATER) break;
        results.push(result);
      }
      await run.finish();
      if (run.isFull && !run.correcting && results.length < items.length) return { results };
      // A late sale's costing is often short enough to share its commit.
      if (books.stale && !run.correcting && !run.isFull) await costNextSlice(books);
      return books.stale ? { results, waitFor: 'costing' } : { results };
    }),
  );
}

/** An item that breaks the server by its own content must not block the queue behind it. */
export async function bookInOrder(
  context: ServerContext,
  caller: Caller,
  items: Incoming[],
  log: FastifyBaseLogger,
): Promise<PushResult[]> {
  const results: PushResult[] = [];
  let together = items.length;
  while (results.length < items.length) {
    if (results.length > 0) await letOthersIn();
    const next = items.slice(results.length, results.length + together);
    const progress = await inOneTransaction(context, caller, next, results.length === 0).catch(
      (error: unknown): Progress | Promise<Progress> => {
        if (isOutage(error)) throw error;
        log.error(error);
        if (next.length === 1) return inOneTransaction(context, caller, next.map(asBroken), true);
        together = 1;
        return { results: [] };
      },
    );
    results.push(...progress.results);
    if (progress.waitFor === 'restore') await awaitRestore(context.database, caller.businessId);
    if (progress.waitFor === 'costing') await settleCosts(context.database, caller.businessId);
  }
  return results;
}
