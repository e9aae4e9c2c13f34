import type { Write } from '@butcher/domain';
import type { QueuedCommand } from '../../stores/syncState';
import { withNewerFields } from './olderRows';
import { readStored } from './storedJson';
import type { KeyValueStore } from './surroundings';

const QUEUE_FORMAT = 2;
const PREFIX = 'queue/';

const keyOf = (item: QueuedCommand): string => `${PREFIX}${item.seq}`;

function upgrade(item: QueuedCommand): void {
  item.format = QUEUE_FORMAT;
  item.lookedUp = item.lookedUp?.map(
    ({ collection, row }) => ({ collection, row: withNewerFields(collection, row) }) as Write,
  );
}

/** Every command that the user saw as saved and the local copy does not yet show, each under its own key. */
export class CommandQueue {
  /** In memory only. After a restart they are sent again, and the server answers "duplicate". */
  readonly acknowledged = new Set<number>();
  /** Counted as it goes, so that a sale costs the same however long the queue. */
  pendingCount: number;

  private constructor(
    private readonly store: KeyValueStore,
    /** In order of saving. It is replaced on every change, never changed in place. */
    public items: QueuedCommand[],
    private lastSeq: number,
    /** Values that can no longer be read. They stay until the user has been told. */
    public damagedKeys: string[],
  ) {
    this.pendingCount = items.filter((item) => !item.rejection).length;
  }

  /** Commands up to `settledSeq` are in the local copy already, so any that a crash left behind are dropped. */
  static async open(store: KeyValueStore, settledSeq: number): Promise<CommandQueue> {
    const keys = (await store.keys()).filter((key) => key.startsWith(PREFIX));
    const values = (await store.getMany(keys)).map((value) => readStored<QueuedCommand>(value));
    const items = values.filter((item) => item !== null).sort((a, b) => a.seq - b.seq);
    const damagedKeys = keys.filter((_, index) => !values[index]);
    const lastSeq = keys.reduce((last, key) => Math.max(last, Number(key.slice(PREFIX.length))), settledSeq);
    // Sending or dropping what a newer app wrote could lose it.
    if (items.some(({ format }) => format > QUEUE_FORMAT)) throw new Error('The queue has an unknown format');
    for (const item of items) if (item.format < QUEUE_FORMAT) upgrade(item);
    const queue = new CommandQueue(store, items, lastSeq, damagedKeys);
    await queue.drop(items.filter((item) => item.seq <= settledSeq && !item.rejection));
    return queue;
  }

  /** Resolves once the command is on disk. */
  async add(entry: Omit<QueuedCommand, 'format' | 'seq'>): Promise<QueuedCommand> {
    const item = { format: QUEUE_FORMAT, seq: ++this.lastSeq, ...entry };
    await this.store.set(keyOf(item), JSON.stringify(item));
    this.items = this.items.concat(item);
    this.pendingCount += 1;
    return item;
  }

  /** The first commands that have no answer yet. */
  pending(limit: number): QueuedCommand[] {
    const found: QueuedCommand[] = [];
    for (const item of this.items) if (this.isPending(item) && found.push(item) === limit) break;
    return found;
  }

  /** Rejected commands that the server had no room to keep, so that only this phone holds them. */
  unkept(): QueuedCommand[] {
    return this.items.filter(({ rejection }) => rejection && !rejection.kept);
  }

  acknowledge(item: QueuedCommand): void {
    this.pendingCount -= 1;
    this.acknowledged.add(item.seq);
  }

  async reject(item: QueuedCommand, rejection: NonNullable<QueuedCommand['rejection']>): Promise<void> {
    const rejected = { ...item, rejection };
    await this.store.set(keyOf(item), JSON.stringify(rejected)).catch((error: unknown) => {
      // What the server keeps is safe without the mark, and must not hold up the rest on a full disk.
      if (!rejection.kept) throw error;
    });
    if (this.isPending(item)) this.pendingCount -= 1;
    this.items = this.items.map((other) => (other === item ? rejected : other));
  }

  /** Disk first: a command still on disk would be sent after a restart, so it cannot be called withdrawn. */
  async withdraw(item: QueuedCommand): Promise<void> {
    await this.store.remove([keyOf(item)]);
    this.forget([item]);
  }

  /** Memory first, in the caller's own step. What stays on disk is dropped again at the next start. */
  async drop(settled: QueuedCommand[]): Promise<void> {
    if (settled.length === 0) return;
    this.forget(settled);
    await this.store.remove(settled.map(keyOf)).catch(() => undefined);
  }

  /** The keys of the commands that exist nowhere else. */
  keysNotHandedIn(): string[] {
    return [...[...this.pending(Infinity), ...this.unkept()].map(keyOf), ...this.damagedKeys];
  }

  async giveUpDamaged(): Promise<void> {
    await this.store.remove(this.damagedKeys);
    this.damagedKeys = [];
  }

  private isPending(item: QueuedCommand): boolean {
    return !item.rejection && !this.acknowledged.has(item.seq);
  }

  private forget(items: QueuedCommand[]): void {
    const gone = new Set(items);
    this.items = this.items.filter((item) => !gone.has(item));
    this.pendingCount -= items.filter((item) => this.isPending(item)).length;
    for (const { seq } of items) this.acknowledged.delete(seq);
  }
}
