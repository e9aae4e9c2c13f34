import { Turns } from '@butcher/domain';
import type { Ending } from '../../stores/syncState';
import type { Exchange } from './exchange';
import { RequestFailure, type Surroundings } from './surroundings';

const POLL_MS = 15_000;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

const ENDINGS = ['UNAUTHENTICATED', 'MEMBER_REMOVED', 'BUSINESS_DISABLED'] satisfies Ending[];

export function endingOf(error: unknown): Ending | undefined {
  return ENDINGS.find((code) => error instanceof RequestFailure && error.code === code);
}

/** Decides when to talk to the server, one request at a time. */
export class SyncLoop {
  private readonly turns = new Turns();
  private waitingRound: Promise<boolean> | null = null;
  private cancelTimer: (() => void) | null = null;
  private failures = 0;
  private inFront = true;
  private stopped = false;

  constructor(
    private readonly surroundings: Surroundings,
    private readonly exchange: Exchange,
    private readonly onEnding: (ending: Ending) => void,
  ) {}

  /** Resolves to whether a round begun after this call got through. Calls made while one waits share it. */
  run(): Promise<boolean> {
    this.waitingRound ??= this.inTurn(() => {
      this.waitingRound = null;
      return this.exchange.synchronise();
    }).then(
      () => true,
      () => false,
    );
    return this.waitingRound;
  }

  inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.turns.take(async () => {
      if (this.stopped) throw new RequestFailure('NO_CONNECTION');
      this.cancelTimer?.();
      try {
        const result = await task();
        this.failures = 0;
        return result;
      } catch (error) {
        this.failures += 1;
        this.exchange.noteFailure(error);
        const ending = endingOf(error);
        if (ending) this.onEnding(ending);
        throw error;
      } finally {
        this.scheduleNext();
      }
    });
  }

  setInFront(inFront: boolean): void {
    this.inFront = inFront;
    if (inFront) void this.run();
  }

  /** Resolves once the round under way, if any, has ended. */
  stop(): Promise<void> {
    this.stopped = true;
    this.cancelTimer?.();
    return this.turns.take(async () => undefined);
  }

  private scheduleNext(): void {
    if (this.stopped || !this.inFront) return;
    // Jitter keeps a shop's phones from returning all at once after an outage.
    const backOffMs =
      Math.min(FIRST_RETRY_MS * 2 ** this.failures, LONGEST_RETRY_MS) * (0.5 + this.surroundings.random() / 2);
    this.cancelTimer = this.surroundings.after(this.failures > 0 ? backOffMs : POLL_MS, () => void this.run());
  }
}
