import { invalidInput, parseCommand, pushItemSchema, type PushResult } from '@butcher/domain';
import type { FastifyBaseLogger } from 'fastify';
import type { Caller } from '../auth/caller';
import type { ServerContext } from '../context';
import { LockedBooks } from '../db/lockedBooks';
import { isOutage } from '../db/outage';
import { problemOf } from '../http/errors';
import { PushRun, type Submission } from './pushRun';

type Incoming = Submission | PushResult;

const isSubmission = (incoming: Incoming): incoming is Submission => 'item' in incoming;

function readItem(raw: unknown): Incoming {
  const envelope = pushItemSchema.safeParse(raw);
  if (envelope.success) return { item: envelope.data, parsed: parseCommand(envelope.data.type, envelope.data.payload) };
  const clientId = raw instanceof Object && 'clientId' in raw && typeof raw.clientId === 'string' ? raw.clientId : '';
  return { clientId, status: 'rejected', error: problemOf(invalidInput(envelope.error)) };
}

function inOneTransaction({ database, now }: ServerContext, caller: Caller, items: Incoming[]): Promise<PushResult[]> {
  return database.write((tx) =>
    LockedBooks.change(tx, caller.businessId, async (books) => {
      const run = await PushRun.begin(books, caller, now().toISOString(), items.filter(isSubmission));
      const results: PushResult[] = [];
      for (const incoming of items) results.push(isSubmission(incoming) ? await run.submit(incoming) : incoming);
      await run.finish();
      return results;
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
  const attempt = (items: Incoming[]): Promise<PushResult[] | null> =>
    inOneTransaction(context, caller, items).catch((error: unknown) => {
      if (isOutage(error)) throw error;
      log.error(error);
      return null;
    });

  const items = rawItems.map(readItem);
  const together = await attempt(items);
  if (together) return together;

  const results: PushResult[] = [];
  for (const incoming of items) {
    const failed: Incoming = { ...incoming, parsed: { ok: false, refusal: { code: 'INTERNAL', details: {} } } };
    results.push(...((await attempt([incoming])) ?? (await inOneTransaction(context, caller, [failed]))));
  }
  return results;
}
