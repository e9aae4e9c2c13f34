import {
  MemoryBooks,
  SYNCED_COLLECTIONS,
  type Changes,
  type PullPage,
  type Role,
  type SyncedCollection,
} from '@butcher/domain';
import { withNewerFields } from './olderRows';
import { outdatedRows, type RowKey } from './pruning';
import { readStored } from './storedJson';
import type { KeyValueStore } from './surroundings';

const COPY_FORMAT = 2;
const POINTER_KEY = 'copy';
const PART_PREFIX = 'copy/';
/** Rows are spread over this many values, so that a pull rewrites little and none nears Android's 2 MB. */
const PART_COUNT = 64;

/** The one value whose write switches from the old copy to the new. */
export interface CopyPointer {
  format: number;
  generation: number;
  /** The generation in which each part was last written. */
  parts: Record<string, number>;
  cursor: string | null;
  /** Queued commands up to this one are in the copy, unless rejected. */
  settledSeq: number;
  role?: Role;
  branchIds: string[] | null;
  clockOffsetMs: number;
  syncedAt: string | null;
}

const NO_COPY: CopyPointer = {
  format: COPY_FORMAT,
  generation: 0,
  parts: {},
  cursor: null,
  settledSeq: 0,
  branchIds: null,
  clockOffsetMs: 0,
  syncedAt: null,
};

/** Goes by the whole id, since many share a beginning or an end. Changing it changes the format. */
function partOf(id: string): number {
  let sum = 0;
  for (let index = 0; index < id.length; index++) sum = (sum * 31 + id.charCodeAt(index)) % 65_521;
  return sum % PART_COUNT;
}

const partKeys = (parts: CopyPointer['parts']): string[] =>
  Object.entries(parts).map(([part, generation]) => `${PART_PREFIX}${part}.${generation}`);

function putChanges(books: MemoryBooks, changes: Changes, touched?: Set<number>): void {
  for (const collection of SYNCED_COLLECTIONS) {
    const table = books.table(collection);
    for (const row of changes[collection] ?? []) {
      table.set(row.id, row);
      touched?.add(partOf(row.id));
    }
  }
}

function fillOlderRows(books: MemoryBooks): void {
  for (const collection of SYNCED_COLLECTIONS)
    for (const row of books.all(collection)) books.table(collection).set(row.id, withNewerFields(collection, row));
}

function removeRows(books: MemoryBooks, keys: RowKey[], touched: Set<number>): void {
  for (const [collection, id] of keys) if (books.table(collection).delete(id)) touched.add(partOf(id));
}

function splitIntoParts(books: MemoryBooks, wanted: Set<number>): Map<number, Record<string, object[]>> {
  const parts = new Map([...wanted].map((part): [number, Record<string, object[]>] => [part, {}]));
  for (const collection of SYNCED_COLLECTIONS) {
    for (const row of books.table(collection).values()) {
      const part = parts.get(partOf(row.id));
      if (part) (part[collection] ??= []).push(row);
    }
  }
  return parts;
}

/** The server's books as last pulled. A copy never changes: a pull makes the next one. */
export class LocalCopy {
  private constructor(
    private readonly store: KeyValueStore,
    readonly pointer: CopyPointer,
    readonly books: MemoryBooks,
  ) {}

  static async open(store: KeyValueStore): Promise<LocalCopy> {
    const [stored] = await store.getMany([POINTER_KEY]);
    const found = readStored<CopyPointer>(stored) ?? NO_COPY;
    const texts = found.format <= COPY_FORMAT ? await store.getMany(partKeys(found.parts)) : null;
    const parts = texts?.map((text) => readStored<Changes>(text));
    // Damage, or a wipe that was cut short, leaves a pointer without all its parts. The server has it all, so it is pulled afresh.
    const whole = parts?.every((part) => part !== null) ? parts : null;
    const pointer = whole ? found : { ...NO_COPY, generation: found.generation };
    const books = new MemoryBooks();
    for (const part of whole ?? []) putChanges(books, part);
    const older = pointer.format < COPY_FORMAT;
    if (older) fillOlderRows(books);

    // Without a cursor the next pull brings a whole copy, in today's format.
    const copy = new LocalCopy(store, older ? { ...pointer, cursor: null } : pointer, books);
    await copy.removeUnusedParts(await store.keys());
    return copy;
  }

  /** Writes the changed parts beside the old ones, then the pointer. A crash in between leaves the old copy whole. */
  async withPages(
    pages: PullPage[],
    update: Omit<CopyPointer, 'format' | 'generation' | 'parts'>,
    today: string,
  ): Promise<LocalCopy> {
    const reset = pages.some((page) => page.resetBegins);
    const books = reset ? new MemoryBooks() : this.books.clone();
    const touched = new Set<number>();
    for (const { changes, removed } of pages) {
      putChanges(books, changes, touched);
      removeRows(
        books,
        Object.entries(removed).flatMap(([collection, ids]) =>
          ids.map((id): RowKey => [collection as SyncedCollection, id]),
        ),
        touched,
      );
    }
    removeRows(books, outdatedRows(books, today), touched);

    const generation = this.pointer.generation + 1;
    const parts = reset ? {} : { ...this.pointer.parts };
    const pointer = { format: COPY_FORMAT, generation, parts, ...update };
    try {
      for (const [part, rows] of splitIntoParts(books, touched)) {
        parts[part] = generation;
        await this.store.set(`${PART_PREFIX}${part}.${generation}`, JSON.stringify(rows));
      }
      await this.store.set(POINTER_KEY, JSON.stringify(pointer));
    } catch (error) {
      // On a full disk, half a copy would take the room that the next sale needs.
      await this.removeUnusedParts(partKeys(parts));
      throw error;
    }

    const next = new LocalCopy(this.store, pointer, reset || touched.size > 0 ? books : this.books);
    await next.removeUnusedParts(partKeys(this.pointer.parts));
    return next;
  }

  private async removeUnusedParts(candidates: string[]): Promise<void> {
    const used = new Set(partKeys(this.pointer.parts));
    const unused = candidates.filter((key) => key.startsWith(PART_PREFIX) && !used.has(key));
    // A part left behind only wastes space until the next start.
    if (unused.length > 0) await this.store.remove(unused).catch(() => undefined);
  }
}
