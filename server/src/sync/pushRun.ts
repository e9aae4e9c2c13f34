import {
  decide,
  type Actor,
  type Outcome,
  type ParsedCommand,
  type Problem,
  type PushItem,
  type PushResult,
  type Refusal,
  type Write,
} from '@butcher/domain';
import { v7 as uuidv7 } from 'uuid';
import type { Caller } from '../auth/caller';
import type { LockedBooks } from '../db/lockedBooks';
import { problemOf } from '../http/errors';
import { CommandLog } from './commandLog';
import { preload } from './preload';
import { keepRejection, resolveRejection } from './rejections';

export interface Submission {
  item: PushItem;
  parsed: ParsedCommand;
}

/** The item, and those after it, must wait for a transaction of their own. */
export const LATER = 'later';

const opensCorrection = (outcome: Outcome): boolean =>
  outcome.ok && outcome.writes.some(({ collection }) => collection === 'corrections');

/** Items of one push, decided in order under the business's lock. */
export class PushRun {
  private correcting = false;

  private constructor(
    readonly books: LockedBooks,
    readonly log: CommandLog,
    readonly caller: Caller,
    readonly now: string,
  ) {}

  static async begin(books: LockedBooks, caller: Caller, now: string, submissions: Submission[]): Promise<PushRun> {
    const log = new CommandLog(books.tx, books.businessId, now);
    await log.load(submissions.map(({ item }) => item));
    await preload(
      books,
      caller,
      submissions.filter(({ item }) => !log.wasApplied(item.clientId)),
      now,
    );
    return new PushRun(books, log, caller, now);
  }

  async submit(submission: Submission): Promise<PushResult | typeof LATER> {
    const { item } = submission;
    const { clientId } = item;
    if (this.log.wasApplied(clientId)) return { clientId, status: 'duplicate' };
    if (this.books.get('rejections', clientId)?.status === 'discarded') {
      return { clientId, status: 'rejected', error: problemOf({ code: 'DISCARDED', details: {} }), kept: true };
    }
    const earlierRefusal = item.once && !item.offline && this.log.earlierRefusal(clientId);
    if (earlierRefusal) return { clientId, status: 'rejected', error: earlierRefusal };

    if (this.caller.removed) return this.reject(item, problemOf({ code: 'MEMBER_REMOVED', details: {} }));

    // An online item and a count go by the stock as it is now, which stale books only estimate.
    if (this.correcting || (this.books.stale && (!item.offline || item.type === 'stock.count'))) return LATER;
    const outcome = await this.decide(submission, this.caller);
    // What the costing changes is put down to the open correction, so nothing else may have called for it.
    if (this.books.stale && opensCorrection(outcome)) return LATER;
    const refusal = await this.book(submission, this.caller, outcome);
    return refusal ? this.reject(item, problemOf(refusal)) : { clientId, status: 'applied' };
  }

  /** Books a command as `author`, or says why not. */
  async apply(submission: Submission, author: Actor): Promise<Refusal | null> {
    return this.book(submission, author, await this.decide(submission, author));
  }

  finish(): Promise<void> {
    return this.log.save();
  }

  private async decide({ item, parsed }: Submission, author: Actor): Promise<Outcome> {
    if (!parsed.ok) return parsed;
    const { books } = this;
    const { clientId, at, offline } = item;
    const arrivedAt = books.get('rejections', clientId)?.createdAt ?? this.now;
    const circumstances = { clientId, at, offline, arrivedAt, arrival: books.nextVersion, newId: () => uuidv7() };
    return books.consult(() => decide(books, author, parsed.command, circumstances));
  }

  private async book({ item, parsed }: Submission, author: Actor, outcome: Outcome): Promise<Refusal | null> {
    if (!outcome.ok) return outcome.refusal;
    const { clientId } = item;
    const command = parsed.ok ? parsed.command : null;
    const rejection = this.books.get('rejections', clientId);

    const retryRefusal = command?.type === 'rejection.resolve' && (await resolveRejection(this, command.payload));
    if (retryRefusal) return retryRefusal;

    const settled: Write[] =
      rejection?.createdBy === author.userId
        ? [{ collection: 'rejections', row: { ...rejection, status: 'retried' } }]
        : [];
    this.books.commit([...outcome.writes, ...settled]);
    this.log.noteApplied(clientId, author.userId);
    this.correcting ||= opensCorrection(outcome);
    return null;
  }

  private async reject(item: PushItem, error: Problem): Promise<PushResult> {
    const { clientId } = item;
    if (item.offline || this.caller.removed)
      return { clientId, status: 'rejected', error, kept: await keepRejection(this, item, error) };
    if (item.once) await this.log.noteRefused(clientId, error);
    return { clientId, status: 'rejected', error };
  }
}
