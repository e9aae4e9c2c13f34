import {
  decide,
  type Actor,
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

/** The items of one push, decided in order under the business's lock. */
export class PushRun {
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
    );
    return new PushRun(books, log, caller, now);
  }

  async submit(submission: Submission): Promise<PushResult> {
    const { item } = submission;
    const { clientId } = item;
    if (this.log.wasApplied(clientId)) return { clientId, status: 'duplicate' };
    if (this.books.get('rejections', clientId)?.status === 'discarded') {
      return { clientId, status: 'rejected', error: problemOf({ code: 'DISCARDED', details: {} }), kept: true };
    }
    const earlierRefusal = item.once && !item.offline && this.log.earlierRefusal(clientId);
    if (earlierRefusal) return { clientId, status: 'rejected', error: earlierRefusal };

    const refusal: Refusal | null = this.caller.removed
      ? { code: 'MEMBER_REMOVED', details: {} }
      : await this.apply(submission, this.caller);
    return refusal ? this.reject(item, problemOf(refusal)) : { clientId, status: 'applied' };
  }

  /** Books a command as `author`, or says why not. */
  async apply({ item, parsed }: Submission, author: Actor): Promise<Refusal | null> {
    if (!parsed.ok) return parsed.refusal;
    const { clientId, at, offline } = item;
    const { command } = parsed;
    const rejection = this.books.get('rejections', clientId);
    const circumstances = { clientId, at, offline, arrivedAt: rejection?.createdAt ?? this.now, newId: () => uuidv7() };
    const outcome = await this.books.consult(() => decide(this.books, author, command, circumstances));
    if (!outcome.ok) return outcome.refusal;

    const retryRefusal = command.type === 'rejection.resolve' && (await resolveRejection(this, command.payload));
    if (retryRefusal) return retryRefusal;

    const settled: Write[] =
      rejection?.createdBy === author.userId
        ? [{ collection: 'rejections', row: { ...rejection, status: 'retried' } }]
        : [];
    this.books.commit([...outcome.writes, ...settled]);
    this.log.noteApplied(clientId, author.userId);
    return null;
  }

  finish(): Promise<void> {
    return this.log.save();
  }

  private async reject(item: PushItem, error: Problem): Promise<PushResult> {
    const { clientId } = item;
    if (item.offline || this.caller.removed)
      return { clientId, status: 'rejected', error, kept: await keepRejection(this, item, error) };
    if (item.once) await this.log.noteRefused(clientId, error);
    return { clientId, status: 'rejected', error };
  }
}
