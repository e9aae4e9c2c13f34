import type { Actor, PullPage } from '@butcher/domain';
import { CommandQueue } from './commandQueue';
import { LiveView } from './liveView';
import { LocalCopy } from './localCopy';
import type { Surroundings } from './surroundings';

/** The copy, the queue and the view made of the two, kept in step. */
export class PhoneBooks {
  view: LiveView;
  clockOffsetMs: number;
  syncedAt: string | null;

  private constructor(
    private readonly surroundings: Surroundings,
    private actor: Actor,
    public copy: LocalCopy,
    readonly queue: CommandQueue,
  ) {
    this.clockOffsetMs = copy.pointer.clockOffsetMs;
    this.syncedAt = copy.pointer.syncedAt;
    this.view = this.freshView();
  }

  static async open(surroundings: Surroundings, actor: Actor): Promise<PhoneBooks> {
    const copy = await LocalCopy.open(surroundings.store);
    return new PhoneBooks(
      surroundings,
      actor,
      copy,
      await CommandQueue.open(surroundings.store, copy.pointer.settledSeq),
    );
  }

  /** The time by the server's clock. */
  now(): string {
    return new Date(this.surroundings.now() + this.clockOffsetMs).toISOString();
  }

  rebuildView(): void {
    this.view = this.freshView();
  }

  /** Takes a finished pull, begun when every command up to `answeredSeq` had its answer. */
  async adopt(pages: PullPage[], { cursor, branchIds }: PullPage, answeredSeq: number): Promise<void> {
    const before = this.copy;
    const { pointer } = before;
    const { clockOffsetMs } = this;
    const syncedAt = this.now();
    const settledSeq = Math.max(answeredSeq, pointer.settledSeq);
    if (cursor !== pointer.cursor || settledSeq !== pointer.settledSeq || clockOffsetMs !== pointer.clockOffsetMs) {
      this.copy = await before.withPages(
        pages,
        { cursor, settledSeq, branchIds, clockOffsetMs, syncedAt },
        syncedAt.slice(0, 10),
      );
    }
    this.syncedAt = syncedAt;

    // The copy, the queue and the view change in one step, so that nothing is counted twice or flickers.
    const { books } = this.copy;
    const settled = this.queue.items.filter(({ seq, rejection, clientId }) =>
      rejection ? rejection.kept && !books.get('rejections', clientId) : seq <= settledSeq,
    );
    const dropping = this.queue.drop(settled);
    if (books !== before.books || settled.length > 0) this.rebuildView();
    await dropping;
  }

  private freshView(): LiveView {
    const { branchIds } = this.copy.pointer;
    // The same object while nothing about the user changes, or every screen would draw again after each pull.
    if (branchIds && branchIds.join() !== this.actor.branchIds.join()) this.actor = { ...this.actor, branchIds };
    return new LiveView(this.copy.books, this.actor, this.queue.items);
  }
}
