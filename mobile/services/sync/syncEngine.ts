import {
  parseCommand,
  RULES,
  Turns,
  type Actor,
  type Command,
  type CommandType,
  type Facts,
  type Payload,
  type Write,
} from '@butcher/domain';
import type { Ending, QueuedCommand, SyncState } from '../../stores/syncState';
import { Exchange } from './exchange';
import { PhoneBooks } from './phoneBooks';
import { RequestFailure, type Surroundings } from './surroundings';
import { endingOf, SyncLoop } from './syncLoop';

/** How long a form waits for the server before its command counts as done. */
const WAIT_MS = 1000;
const HAND_IN_RETRY_MS = 5000;

/** A refusal from the rules or the server, or NOT_SAVED or NO_CONNECTION from the phone itself. */
export interface Failure {
  code: string;
  details?: Facts;
}

export type SaveResult = { ok: true } | { ok: false; failure: Failure };

export interface SyncListener {
  onChange(state: SyncState): void;
  /** The engine has stopped, and has wiped whatever the phone may no longer hold. */
  onEnded(ending: Ending): void;
}

const SAVED: SaveResult = { ok: true };
const failed = (failure: Failure): SaveResult => ({ ok: false, failure });

/** One user's books on this phone. Every change goes through `save`. */
export class SyncEngine {
  private readonly exchange: Exchange;
  private readonly loop: SyncLoop;
  private readonly saves = new Turns();
  private ended: Failure | null = null;
  private windingUp: Promise<void> | null = null;
  private closed = false;

  private constructor(
    private readonly surroundings: Surroundings,
    private readonly phone: PhoneBooks,
    private readonly listener: SyncListener,
  ) {
    this.exchange = new Exchange(surroundings, phone, () => this.publish());
    this.loop = new SyncLoop(surroundings, this.exchange, (ending) => {
      if (!this.ended) this.windingUp = this.end(ending);
    });
  }

  static async open(surroundings: Surroundings, actor: Actor, listener: SyncListener): Promise<SyncEngine> {
    const engine = new SyncEngine(surroundings, await PhoneBooks.open(surroundings, actor), listener);
    engine.publish();
    void engine.sync();
    return engine;
  }

  /** The time by the server's clock. */
  now(): string {
    return this.phone.clock.now();
  }

  /** `ok` means that the command is on disk, and will be applied exactly once or shown as rejected. */
  save<Type extends CommandType>(type: Type, payload: Payload<Type>, lookedUp?: Write[]): Promise<SaveResult> {
    const parsed = parseCommand(type, payload);
    if (!parsed.ok) return Promise.resolve(failed(parsed.refusal));
    if (RULES[type].connectedOnly) return this.sendUnqueued(parsed.command);
    return this.saves.take(async () => (this.ended ? failed(this.ended) : this.enqueue(parsed.command, lookedUp)));
  }

  /** Resolves to whether the phone and the server now agree. */
  sync(): Promise<boolean> {
    return this.loop.run();
  }

  /** Resolves once every save under way has its result. */
  savesEnded(): Promise<void> {
    return this.saves.take(async () => undefined);
  }

  setInFront(inFront: boolean): void {
    this.loop.setInFront(inFront);
  }

  noteDisconnected(): void {
    this.exchange.noteNetworkLost();
  }

  /** Resolves once the engine has made its last write, so that another may open the same store. */
  async stop(): Promise<void> {
    this.closed = true;
    this.ended ??= { code: 'UNAUTHENTICATED' };
    await this.saves.take(() => this.loop.stop());
    await this.windingUp;
  }

  /** After `stop`. Leaves on the phone only what the server does not have, and the keys that `isSpared` names. */
  async keepOnlyUnsent(isSpared: (key: string) => boolean = () => false): Promise<void> {
    const { store } = this.surroundings;
    const unsent = new Set(this.phone.queue.keysNotHandedIn());
    await store.remove((await store.keys()).filter((key) => !unsent.has(key) && !isSpared(key)));
  }

  async giveUpDamaged(): Promise<void> {
    await this.phone.queue.giveUpDamaged();
    this.publish();
  }

  private async enqueue(command: Command, lookedUp: Write[] | undefined): Promise<SaveResult> {
    const entry = { clientId: this.surroundings.newId(), at: this.now(), command, lookedUp };
    let outcome = this.phone.view.check(entry, !this.exchange.reachable);
    if (!outcome.ok && outcome.refusal.code === 'NOT_ENOUGH_STOCK') {
      // Stock may have come in since the last pull. A slow answer is no reason to let the sale through.
      await this.syncWithin(WAIT_MS);
      outcome = this.phone.view.check(entry, false);
    }
    if (!outcome.ok) return failed(outcome.refusal);

    const viewBefore = this.phone.view;
    const item = await this.phone.queue.add(entry).catch(() => null);
    if (!item) return failed({ code: 'NOT_SAVED' });
    if (this.phone.view === viewBefore) viewBefore.take(item);
    else this.phone.rebuildView();

    const refusal = this.exchange.reachable ? this.awaitAnswer(item) : null;
    this.publish();
    void this.sync();
    return refusal ?? SAVED;
  }

  private awaitAnswer({ clientId }: QueuedCommand): Promise<SaveResult> {
    return new Promise((resolve) => {
      const cancelTimer = this.surroundings.after(WAIT_MS, () => this.exchange.setReachable(false));
      this.exchange.waiter = {
        clientId,
        finish(refusal) {
          cancelTimer();
          resolve(refusal ? failed(refusal) : SAVED);
        },
      };
    });
  }

  /** Resolves to whether the phone and the server came to agree in that time. */
  syncWithin(limitMs: number): Promise<boolean> {
    return new Promise((resolve) => {
      const cancelTimer = this.surroundings.after(limitMs, () => resolve(false));
      void this.sync().then(resolve).finally(cancelTimer);
    });
  }

  private async sendUnqueued(command: Command): Promise<SaveResult> {
    try {
      const [result] = await this.loop.inTurn(async () => {
        await this.exchange.pushAll();
        return this.exchange.push([
          { clientId: this.surroundings.newId(), at: this.now(), offline: false, once: true, ...command },
        ]);
      });
      await this.sync();
      // A warning keeps the form open too, where saving again repeats the step that failed.
      const problem = result?.status === 'rejected' ? result.error : result?.warning;
      return problem ? failed(problem) : SAVED;
    } catch (error) {
      return failed({ code: error instanceof RequestFailure ? error.code : 'NOT_SAVED' });
    }
  }

  private async end(ending: Ending): Promise<void> {
    this.ended = { code: ending };
    await this.saves.take(() => this.loop.stop());
    if (ending === 'MEMBER_REMOVED') await this.handIn();
    if (ending !== 'UNAUTHENTICATED') await this.wipe(ending).catch(() => undefined);
    if (!this.closed) this.listener.onEnded(ending);
  }

  /** The token is held until the server has the queue or refuses it. */
  private async handIn(): Promise<void> {
    while (!this.closed) {
      try {
        await this.exchange.pushAll();
        return await this.exchange.offerUnkept();
      } catch (error) {
        if (endingOf(error)) return;
        await new Promise<void>((resume) => this.surroundings.after(HAND_IN_RETRY_MS, resume));
      }
    }
  }

  /** What a removed member could not hand in stays, for their next sign-in. */
  private async wipe(ending: Ending): Promise<void> {
    const { store } = this.surroundings;
    await (ending === 'MEMBER_REMOVED' ? this.keepOnlyUnsent() : store.remove(await store.keys()));
  }

  private publish(): void {
    if (this.ended) return;
    const { view, queue, syncedAt } = this.phone;
    const { reachable, storageFailing } = this.exchange;
    this.listener.onChange({
      actor: view.actor,
      tables: view.tables,
      queue: queue.items,
      acknowledged: queue.acknowledged,
      pendingCount: queue.pendingCount,
      rejectedCount: this.phone.rejectedCount,
      reachable,
      storageFailing,
      damagedCount: queue.damagedKeys.length,
      syncedAt,
    });
  }
}
