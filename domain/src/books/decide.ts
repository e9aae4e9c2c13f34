import type { z } from 'zod';
import { reportWrongClock } from '../alerts/wrongClock';
import { listForOwner } from '../confirmations/listForOwner';
import { reportClosedChange } from '../ledger/closedPeriod';
import { addToCorrection } from '../ledger/corrections';
import type { Actor } from '../models';
import { reviewHandOvers } from '../shifts/handOver';
import { reviewVariances } from '../shifts/shiftAlerts';
import type { BooksView, Write } from './collections';
import { RULES, type Command, type CommandType } from './commands';
import { Draft, type Circumstances } from './draft';
import { refuse, Refused, type Refusal } from './refusal';
import type { Rule } from './rule';

export type Outcome = { ok: true; writes: Write[] } | { ok: false; refusal: Refusal };
export type ParsedCommand = { ok: true; command: Command } | { ok: false; refusal: Refusal };

export function invalidInput(error: z.ZodError): Refusal {
  const [issue] = error.issues;
  return { code: 'INVALID', details: { field: issue?.path.join('.') ?? '', reason: issue?.message ?? '' } };
}

export function parseCommand(type: string, payload: unknown): ParsedCommand {
  if (!Object.hasOwn(RULES, type)) {
    return { ok: false, refusal: { code: 'INVALID', details: { field: 'type', reason: 'Unknown command' } } };
  }
  const parsed = RULES[type as CommandType].schema.safeParse(payload);
  return parsed.success
    ? { ok: true, command: { type, payload: parsed.data } as Command }
    : { ok: false, refusal: invalidInput(parsed.error) };
}

/** The one function that says what a command does. Phones run it to show the result, the server to make it true. */
export function decide(books: BooksView, actor: Actor, command: Command, circumstances: Circumstances): Outcome {
  const rule: Rule = RULES[command.type];
  try {
    const draft = new Draft(books, actor, circumstances);
    draft.demand(rule.needs);
    if (rule.creates && 'id' in command.payload && draft.get(rule.creates, command.payload.id))
      refuse('ALREADY_EXISTS');
    rule.apply(draft, command.payload);
    reviewVariances(draft);
    reviewHandOvers(draft);
    listForOwner(draft);
    reportWrongClock(draft);
    if (draft.settings.closedThroughDay)
      reportClosedChange(draft, actor.businessId, { createdAt: circumstances.arrivedAt, day: draft.today });
    for (const correction of draft.changedRows('corrections')) addToCorrection(draft, correction);
    return { ok: true, writes: draft.writes() };
  } catch (error) {
    if (error instanceof Refused) return { ok: false, refusal: error.refusal };
    throw error;
  }
}
