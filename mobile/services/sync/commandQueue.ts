import type { Command, Problem, Write } from '@butcher/domain';
import type { KeyValueStore } from './surroundings';

const QUEUE_FORMAT = 1;
const PREFIX = 'queue/';

export interface QueuedCommand {
  format: number;
  seq: number;
  clientId: string;
  at: string;
  command: Command;
  /** Rows from the server's history that the command names and the local copy lacks. */
  lookedUp?: Write[];
  /** Set once the server has refused it. `kept`: the server holds it for the owner. */
  rejection?: { error: Problem; kept: boolean };
}

const keyOf = (item: QueuedCommand): string => `${PREFIX}${item.seq}`;

/** Every command that the user saw as saved and the local copy does not yet show, each under its own key. */
export class CommandQueue {
  /** In memory only. After a restart they are sent again, and the server answers "duplicate". */
  private readonly acknowledged = new Set<number>();

  private constructor(
    private readonly store: KeyValueStore,
    /** In order of saving. It is replaced on every change, never changed in place. */
    public items: QueuedCommand[],
    private lastSeq: number,
  ) {}

  /** Commands up to `settledSeq` are in the local copy already, so any that a crash left behind are dropped. */
  static async open(store: KeyValueStore, settledSeq: number): Promise<CommandQueue> {
    const values = await store.getMany((await store.keys()).filter((key) => key.startsWith(PREFIX)));
    const items = values
      .flatMap((value) => (value ? [JSON.parse(value) as QueuedCommand] : []))
      .sort((a, b) => a.seq - b.seq);
    const queue = new CommandQueue(store, items, Math.max(settledSeq, items.at(-1)?.seq ?? 0));
    await queue.drop(items.filter((item) => item.seq <= settledSeq && !item.rejection));
    return queue;
  }

  /** Resolves once the command is on disk. */
  async add(entry: Omit<QueuedCommand, 'format' | 'seq'>): Promise<QueuedCommand> {
    const item = { format: QUEUE_FORMAT, seq: ++this.lastSeq, ...entry };
    await this.store.set(keyOf(item), JSON.stringify(item));
    this.items = [...this.items, item];
    return item;
  }

  isPending(item: QueuedCommand): boolean {
    return !item.rejection && !this.acknowledged.has(item.seq);
  }

  pending(): QueuedCommand[] {
    return this.items.filter((item) => this.isPending(item));
  }

  acknowledge(item: QueuedCommand): void {
    this.acknowledged.add(item.seq);
  }

  async reject(item: QueuedCommand, rejection: QueuedCommand['rejection']): Promise<void> {
    const rejected = { ...item, rejection };
    await this.store.set(keyOf(item), JSON.stringify(rejected));
    this.items = this.items.map((other) => (other === item ? rejected : other));
  }

  /** Disk first: a command still on disk would be sent after a restart, so it cannot be called withdrawn. */
  async withdraw(item: QueuedCommand): Promise<void> {
    await this.store.remove([keyOf(item)]);
    this.items = this.items.filter((other) => other !== item);
  }

  /** Memory first, in the caller's own step. What stays on disk is dropped again at the next start. */
  async drop(settled: QueuedCommand[]): Promise<void> {
    if (settled.length === 0) return;
    const gone = new Set(settled);
    this.items = this.items.filter((item) => !gone.has(item));
    for (const { seq } of settled) this.acknowledged.delete(seq);
    await this.store.remove(settled.map(keyOf)).catch(() => undefined);
  }
}
