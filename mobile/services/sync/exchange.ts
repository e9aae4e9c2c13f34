import { LIMITS, type Problem, type PullPage, type PushItem, type PushResult } from '@butcher/domain';
import type { QueuedCommand } from '../../stores/syncState';
import type { PhoneBooks } from './phoneBooks';
import { RequestFailure, type Surroundings } from './surroundings';

/** After this long without an answer the server counts as unreachable, though the request goes on. */
const SLOW_AFTER_MS = 3000;
const CLOCK_TOLERANCE_MS = 500;
/** What gets through in 15 s on the worst connection. Batches shrink towards it while pushes fail. */
const SMALL_BATCH = 10;
/** Commands that the server had no room to keep are offered again at this interval: about five minutes. */
const ROUNDS_PER_OFFER = 20;

/** A form that is still waiting to hear whether the server takes its command. */
export interface Waiter {
  clientId: string;
  finish(refusal: Problem | null): void;
}

const pushItemOf = ({ clientId, at, command }: QueuedCommand): PushItem => ({
  clientId,
  at,
  offline: true,
  ...command,
});

/** The requests themselves. The loop makes sure that only one runs at a time. */
export class Exchange {
  reachable = true;
  /** The last round failed on the phone's own storage. */
  storageFailing = false;
  waiter: Waiter | null = null;
  private networkLosses = 0;
  private batchSize: number = LIMITS.pushItems;
  private roundsDone = 0;

  constructor(
    private readonly surroundings: Surroundings,
    private readonly phone: PhoneBooks,
    private readonly onChange: () => void,
  ) {}

  setReachable(reachable: boolean): void {
    this.reachable = reachable;
    if (!reachable) this.releaseWaiter();
    this.onChange();
  }

  noteNetworkLost(): void {
    this.networkLosses += 1;
    this.setReachable(false);
  }

  noteFailure(error: unknown): void {
    if (error instanceof RequestFailure) return this.setReachable(false);
    this.storageFailing = true;
    this.onChange();
  }

  /** From here on the command counts as done, whatever the server says. */
  releaseWaiter(): void {
    this.waiter?.finish(null);
    this.waiter = null;
  }

  /** Pushes until every command is answered, then pulls to the end. */
  async synchronise(): Promise<void> {
    await this.pushAll();
    if (this.roundsDone % ROUNDS_PER_OFFER === 0) await this.offerUnkept();
    // A command saved since the last push stays out of this pull, with all that follow it.
    const { queue } = this.phone;
    const firstPendingSeq = queue.pending(1)[0]?.seq ?? Infinity;
    const answeredSeq = queue.items.findLast((item) => item.seq < firstPendingSeq)?.seq ?? 0;

    let pages: PullPage[] = [];
    let page: PullPage | undefined;
    do {
      page = await this.pullPage(page?.cursor ?? this.phone.copy.pointer.cursor);
      pages = page.resetBegins ? [page] : [...pages, page];
    } while (page.hasMore);
    await this.phone.adopt(pages, page, answeredSeq);
    this.roundsDone += 1;
    this.storageFailing = false;
    this.onChange();
  }

  async pushAll(): Promise<void> {
    const { queue } = this.phone;
    let largestBatch: number = LIMITS.pushItems;
    while (queue.pendingCount > 0) {
      const batch = queue.pending(Math.min(this.batchSize, largestBatch));
      try {
        await this.pushBatch(batch);
        this.batchSize = Math.min(this.batchSize * 2, LIMITS.pushItems);
      } catch (error) {
        this.batchSize = Math.max(Math.ceil(this.batchSize / 2), SMALL_BATCH);
        if (!(error instanceof RequestFailure && error.code === 'TOO_LARGE' && batch.length > 1)) throw error;
        largestBatch = Math.ceil(batch.length / 2);
      }
    }
  }

  /** Once the server has such a command, kept or booked, the next pull says which. Stops while it still has no room. */
  async offerUnkept(): Promise<void> {
    const { queue } = this.phone;
    for (const item of queue.unkept()) {
      const [result] = await this.push([pushItemOf(item)]);
      const refusal = result?.status === 'rejected' ? result : null;
      if (refusal && !refusal.kept) return;
      if (item.rejection) await queue.reject(item, { error: refusal?.error ?? item.rejection.error, kept: true });
    }
  }

  async push(items: PushItem[]): Promise<PushResult[]> {
    const results = await this.request(() => this.surroundings.api.push(items));
    // A Wi-Fi sign-in page can answer 200 with anything.
    if (!items.every((item, index) => results?.[index]?.clientId === item.clientId))
      throw new RequestFailure('NO_CONNECTION');
    return results;
  }

  private async pushBatch(batch: QueuedCommand[]): Promise<void> {
    const awaitedId = this.waiter?.clientId;
    const results = await this.push(
      batch.map((item) => ({
        ...pushItemOf(item),
        ...(item.clientId === awaitedId && { offline: false, once: true }),
      })),
    );

    const { queue } = this.phone;
    let anyRejected = false;
    for (const [index, item] of batch.entries()) {
      const result = results[index];
      if (result?.status !== 'rejected') queue.acknowledge(item);
      else if (item.clientId === awaitedId && !result.kept) await this.refuseIfAwaited(item, result.error);
      else {
        await queue.reject(item, { error: result.error, kept: result.kept ?? false });
        anyRejected = true;
      }
      if (this.waiter?.clientId === item.clientId) this.releaseWaiter();
    }
    if (anyRejected) this.phone.rebuildView();
    this.onChange();
  }

  /** A refusal that comes after the form stopped waiting is ignored, and the command goes again as offline. */
  private async refuseIfAwaited(item: QueuedCommand, error: Problem): Promise<void> {
    const { waiter } = this;
    if (waiter?.clientId !== item.clientId) return;
    this.waiter = null;
    const withdrawn = await this.phone.queue.withdraw(item).then(
      () => true,
      () => false,
    );
    this.phone.rebuildView();
    this.onChange();
    waiter.finish(withdrawn ? error : null);
  }

  private async pullPage(since: string | null): Promise<PullPage> {
    const askedAt = this.surroundings.now();
    const page = await this.request(() => this.surroundings.api.pull(since));
    if (!page?.cursor) throw new RequestFailure('NO_CONNECTION');

    // The server read its clock somewhere within the round trip, so only a larger difference is ours.
    const halfTripMs = (this.surroundings.now() - askedAt) / 2;
    const offsetMs = Math.round(Date.parse(page.serverTime) - askedAt - halfTripMs);
    const { clock } = this.phone;
    if (Math.abs(offsetMs - clock.offsetMs) > halfTripMs + CLOCK_TOLERANCE_MS) clock.offsetMs = offsetMs;
    clock.startFrom(page.serverTime);
    return page;
  }

  private async request<Answer>(send: () => Promise<Answer>): Promise<Answer> {
    const cancelSlowTimer = this.surroundings.after(SLOW_AFTER_MS, () => this.setReachable(false));
    const { networkLosses } = this;
    const answer = await send().finally(cancelSlowTimer);
    // An answer that was on its way when the network went says nothing of now.
    if (!this.reachable && networkLosses === this.networkLosses) this.setReachable(true);
    return answer;
  }
}
