import { invalidInput, parseCommand, pushItemSchema, type Command, type PushResult } from '@butcher/domain';
import type { FastifyBaseLogger } from 'fastify';
import { setImmediate as letOthersIn } from 'node:timers/promises';
import type { Caller } from '../auth/caller';
import type { ServerContext } from '../context';
import { problemOf } from '../http/errors';
import { watchAfter, WATCHED_AFTER } from '../watch/watchBranches';
import { bookInOrder, type Incoming } from './bookInOrder';
import { decideAlike, decisionIn } from './ownersDecision';

/** Reading a full push of long sales in one go would hold up other businesses. */
const READ_TOGETHER = 50;

function readItem(raw: unknown): Incoming {
  const envelope = pushItemSchema.safeParse(raw);
  if (envelope.success) return { item: envelope.data, parsed: parseCommand(envelope.data.type, envelope.data.payload) };
  const clientId = raw instanceof Object && 'clientId' in raw && typeof raw.clientId === 'string' ? raw.clientId : '';
  return { clientId, status: 'rejected', error: problemOf(invalidInput(envelope.error)) };
}

/** Answers once everything is on disk. */
export async function push(
  context: ServerContext,
  caller: Caller,
  rawItems: unknown[],
  log: FastifyBaseLogger,
): Promise<PushResult[]> {
  const watched: Command[] = [];
  async function book(items: Incoming[]): Promise<PushResult[]> {
    const booked = await bookInOrder(context, caller, items, log);
    for (const [index, incoming] of items.entries()) {
      if (!('item' in incoming) || !incoming.parsed.ok || booked[index]?.status === 'rejected') continue;
      if (WATCHED_AFTER.has(incoming.item.type)) watched.push(incoming.parsed.command);
    }
    return booked;
  }
  const results: PushResult[] = [];
  const waiting: Incoming[] = [];
  for (const [index, raw] of rawItems.entries()) {
    if ((index + 1) % READ_TOGETHER === 0) await letOthersIn();
    const incoming = readItem(raw);
    const decision = decisionIn(incoming);
    if (!decision) waiting.push(incoming);
    else {
      results.push(...(await book(waiting.splice(0))));
      results.push(...(await decideAlike(context, caller, { incoming, decision }, book)));
    }
  }
  results.push(...(await book(waiting)));
  // The items are booked whatever comes of this, and the next look finds all that this one would have.
  if (watched.length > 0) await watchAfter(context, caller, watched).catch((error: unknown) => log.error(error));
  return results;
}
