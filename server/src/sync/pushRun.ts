import {
  can,
  decide,
  type Outcome,
  type Payload,
  type Problem,
  type PushItem,
  type PushResult,
  type Refusal,
  type Write,
} from '@butcher/domain';
import { v7 as uuidv7 } from 'uuid';
import { debtAgeChanges } from '../accounts/debtAges';
import type { Caller } from '../auth/caller';
import type { LockedBooks } from '../db/lockedBooks';
import { problemOf } from '../http/errors';
import { bringBackNamed } from './bringBack';
import { CommandLog } from './commandLog';
import { followUpsOf } from './followUps';
import { preload } from './preload';
import { discard, RejectionShelf, retryOf, type Submission } from './rejections';

/** The item, and those after it, must wait for a transaction of their own. */
export const LATER = 'later';

/** A full push of ordinary sales changes fewer. More would keep other businesses waiting. */
const ROWS_PER_TRANSACTION = 1000;

/** Stale books only estimate it. */
const goesByPresentStock = ({ type, offline }: PushItem): boolean =>
  offline ? type === 'stock.count' : type !== 'sale.void';

const opensCorrection = (outcome: Outcome): boolean =>
  outcome.ok && outcome.writes.some(({ collection }) => collection === 'corrections');

/** Items of one push, decided in order under the business's lock. */
export class PushRun {
  /** An item has opened a correction of the past. */
  correcting = false;
  private readonly shelf: RejectionShelf;

  private constructor(
    private readonly books: LockedBooks,
    private readonly log: CommandLog,
    private readonly caller: Caller,
    private readonly now: string,
    /** Whether no item names a row that is missing. */
    private allThere: boolean,
  ) {
    this.shelf = new RejectionShelf(books, now);
  }

  static async begin(books: LockedBooks, caller: Caller, now: string, submissions: Submission[]): Promise<PushRun> {
    const log = new CommandLog(books.tx, books.businessId, now);
    await log.load(submissions.map(({ item }) => item));
    const allThere = await preload(
      books,
      caller,
      submissions.filter(({ item }) => !log.wasApplied(item.clientId)),
      now,
    );
    return new PushRun(books, log, caller, now, allThere);
  }

  get isFull(): boolean {
    return this.books.changedCount > ROWS_PER_TRANSACTION;
  }

  async submit(submission: Submission): Promise<PushResult | typeof LATER> {
    const { books } = this;
    const { item, author = this.caller } = submission;
    const { clientId } = item;
    if (this.log.wasApplied(clientId)) return { clientId, status: 'duplicate' };
    if (this.isFull) return LATER;
    if (books.get('rejections', clientId)?.status === 'discarded') {
      return { clientId, status: 'rejected', error: problemOf({ code: 'DISCARDED', details: {} }), kept: true };
    }
    const earlierRefusal = item.once && !item.offline && this.log.earlierRefusal(clientId);
    if (earlierRefusal) return { clientId, status: 'rejected', error: earlierRefusal };

    if (author.removed) return this.reject(item, author, problemOf({ code: 'MEMBER_REMOVED', details: {} }));

    if (this.correcting || (books.stale && goesByPresentStock(item))) return LATER;
    const outcome = await this.decide(submission, author);
    // What the costing changes is put down to the open correction, so nothing else may have called for it.
    if (books.stale && opensCorrection(outcome)) return LATER;
    const refusal = await this.book(submission, author, outcome);
    return refusal ? this.reject(item, author, problemOf(refusal)) : { clientId, status: 'applied' };
  }

  async finish(): Promise<void> {
    const aged = await debtAgeChanges(this.books, this.books.changedRows('customers'));
    if (aged.length > 0) this.books.commit(aged);
    await this.log.save();
  }

  private async decide({ item, parsed }: Submission, author: Caller): Promise<Outcome> {
    if (!parsed.ok) return parsed;
    const { books } = this;
    const { clientId, at, offline } = item;
    if (offline && !this.allThere) await bringBackNamed(books, parsed.command, author, this.now);
    const arrivedAt = books.get('rejections', clientId)?.createdAt ?? this.now;
    const tenure = can(author, 'review') ? undefined : author.tenure;
    const circumstances = {
      clientId,
      at,
      offline,
      arrivedAt,
      tenure,
      retriedBy: author === this.caller ? undefined : this.caller.userId,
      arrival: books.nextVersion,
      newId: () => uuidv7(),
    };
    return books.consult(() => decide(books, author, parsed.command, circumstances));
  }

  private async book({ item, parsed }: Submission, author: Caller, outcome: Outcome): Promise<Refusal | null> {
    if (!outcome.ok) return outcome.refusal;
    const { clientId } = item;
    const command = parsed.ok ? parsed.command : null;
    const rejection = this.books.get('rejections', clientId);

    const retryRefusal = command?.type === 'rejection.resolve' && (await this.resolve(command.payload));
    if (retryRefusal) return retryRefusal;

    const settled: Write[] =
      rejection?.createdBy === author.userId
        ? [{ collection: 'rejections', row: { ...rejection, status: 'retried' } }]
        : [];
    this.books.commit([...outcome.writes, ...settled]);
    const followUps = command ? await followUpsOf(this.books, command, outcome.writes) : [];
    if (followUps.length > 0) this.books.commit(followUps);
    this.log.noteApplied(clientId, author.userId);
    this.correcting ||= opensCorrection(outcome);
    return null;
  }

  /** With a scope, the chosen item waits for its turn among the others. */
  private async resolve({
    rejectedClientId,
    action,
    note,
    scope,
  }: Payload<'rejection.resolve'>): Promise<Refusal | null> {
    const { books, log } = this;
    const chosen = books.get('rejections', rejectedClientId);
    if (!chosen || scope) return null;
    if (action === 'discard') return discard(books, [chosen.id], note).then(() => null);

    const retry = retryOf(chosen, books.businessId, await books.consult(() => books.members()));
    await log.load([retry.item]);
    this.allThere = false;
    const refusal: Refusal | null = log.wasApplied(chosen.id)
      ? { code: 'ALREADY_EXISTS', details: {} }
      : await this.book(retry, retry.author, await this.decide(retry, retry.author));
    if (refusal) await this.shelf.keep(retry.item, chosen.createdBy, problemOf(refusal));
    return refusal;
  }

  private async reject(item: PushItem, author: Caller, error: Problem): Promise<PushResult> {
    const { clientId } = item;
    if (item.offline || author.removed)
      return { clientId, status: 'rejected', error, kept: await this.shelf.keep(item, author.userId, error) };
    if (item.once) await this.log.noteRefused(clientId, error);
    return { clientId, status: 'rejected', error };
  }
}
