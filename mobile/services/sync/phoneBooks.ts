import type { Actor, PullPage } from '@butcher/domain';
import type { Tables } from '../../stores/syncState';
import { CommandQueue } from './commandQueue';
import { LiveView } from './liveView';
import { LocalCopy } from './localCopy';
import { SteadyClock } from './steadyClock';
import type { Surroundings } from './surroundings';

const minuteOf = (time: string | null): string | undefined => time?.slice(0, 16);

/** The copy, the queue and the view made of the two, kept in step. */
export class PhoneBooks {
  view: LiveView;
  rejectedCount: number;
  readonly clock: SteadyClock;
  syncedAt: string | null;

  private constructor(
    surroundings: Surroundings,
    private actor: Actor,
    public copy: LocalCopy,
    readonly queue: CommandQueue,
  ) {
    const { clockOffsetMs, syncedAt, settledSeq } = copy.pointer;
    const lastSavedAt = queue.items.findLast(({ seq }) => seq > settledSeq)?.at;
    const passedMs = Math.max(...[syncedAt, lastSavedAt].map((time) => (time ? Date.parse(time) : 0)));
    this.clock = new SteadyClock(surroundings.now, clockOffsetMs, passedMs);
    this.syncedAt = syncedAt;
    this.view = this.freshView();
    this.rejectedCount = this.countRejected();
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

  rebuildView(): void {
    this.view = this.freshView(this.view.tables);
    this.rejectedCount = this.countRejected();
  }

  /** Takes a finished pull, begun when every command up to `answeredSeq` had its answer. */
  async adopt(
    pages: PullPage[],
    { cursor, role, branchIds, serverTime: syncedAt }: PullPage,
    answeredSeq: number,
  ): Promise<void> {
    const before = this.copy;
    const { pointer } = before;
    const clockOffsetMs = this.clock.offsetMs;
    const settledSeq = Math.max(answeredSeq, pointer.settledSeq);
    const changed =
      cursor !== pointer.cursor || settledSeq !== pointer.settledSeq || clockOffsetMs !== pointer.clockOffsetMs;
    // The time of the last sync is shown to the minute, also after a restart.
    if (changed || minuteOf(syncedAt) !== minuteOf(pointer.syncedAt)) {
      this.copy = await before.withPages(
        pages,
        { cursor, settledSeq, role, branchIds, clockOffsetMs, syncedAt },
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

  private countRejected(): number {
    const onServer = this.copy.books.table('rejections');
    return (
      onServer.size + this.queue.items.filter(({ rejection, clientId }) => rejection && !onServer.has(clientId)).length
    );
  }

  private freshView(earlier?: Tables): LiveView {
    const { role = this.actor.role, branchIds } = this.copy.pointer;
    // The same object while nothing about the user changes, or every screen would draw again after each pull.
    if (branchIds && (role !== this.actor.role || branchIds.join() !== this.actor.branchIds.join()))
      this.actor = { ...this.actor, role, branchIds };
    return new LiveView(this.copy.books, this.actor, this.queue.items, earlier);
  }
}
