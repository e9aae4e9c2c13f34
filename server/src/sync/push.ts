import { invalidInput, parseCommand, pushItemSchema, type PushResult } from '@butcher/domain';
import type { FastifyBaseLogger } from 'fastify';
import type { Caller } from '../auth/caller';
import type { ServerContext } from '../context';
import { costNextSlice } from '../costing/costNextSlice';
import { settleCosts } from '../costing/settledBooks';
import { LockedBooks } from '../db/lockedBooks';
import { isOutage } from '../db/outage';
import { problemOf } from '../http/errors';
import { LATER, PushRun, type Submission } from './pushRun';

type Incoming = Submission | PushResult;

interface Progress {
  /** For the first items. */
  results: PushResult[];
  stale: boolean;
}

const isSubmission = (incoming: Incoming): incoming is Submission => 'item' in incoming;

const asBroken = (incoming: Incoming): Incoming => ({
  ...incoming,
  parsed: { ok: false, refusal: { code: 'INTERNAL', details: {} } },
});

function readItem(raw: unknown): Incoming {
  const envelope = pushItemSchema.safeParse(raw);
  if (envelope.success) return { item: envelope.data, parsed: parseCommand(envelope.data.type, envelope.data.payload) };
  const clientId = raw instanceof Object && 'clientId' in raw && typeof raw.clientId === 'string' ? raw.clientId : '';
  return { clientId, status: 'rejected', error: problemOf(invalidInput(envelope.error)) };
}

/** Books as many of the items as can go together, and starts the costing that they call for. */
function inOneTransaction({ database, now }: ServerContext, caller: Caller, items: Incoming[]): Promise<Progress> {
  return database.write((tx) =>
    LockedBooks.change(tx, caller.businessId, async (books) => {
      const results: PushResult[] = [];
      if (books.stale) return { results, stale: true };

      const run = await PushRun.begin(books, caller, now().toISOString(), items.filter(isSubmission));
      for (const incoming of items) {
        const result = isSubmission(incoming) ? await run.submit(incoming) : incoming;
        if (result === LATER) break;
        results.push(result);
      }
      await run.finish();
      if (books.stale) await costNextSlice(books);
      return { results, stale: books.stale };
    }),
  );
}

/** Answers once everything is on disk. An item that breaks the server by its own content must not block the queue behind it. */
export async function push(
  context: ServerContext,
  caller: Caller,
  rawItems: unknown[],
  log: FastifyBaseLogger,
): Promise<PushResult[]> {
  const items = rawItems.map(readItem);
  const results: PushResult[] = [];
  let together = items.length;
  while (results.length < items.length) {
    const next = items.slice(results.length, results.length + together);
    const progress = await inOneTransaction(context, caller, next).catch((error: unknown) => {
      if (isOutage(error)) throw error;
      log.error(error);
      if (next.length === 1) return inOneTransaction(context, caller, next.map(asBroken));
      together = 1;
      return { results: [], stale: false };
    });
    results.push(...progress.results);
    if (progress.stale) await settleCosts(context.database, caller.businessId);
  }
  return results;
}
