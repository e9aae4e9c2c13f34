import {
  MemoryBooks,
  sumBy,
  Worksheet,
  type BooksView,
  type Collection,
  type Member,
  type Product,
  type RowKey,
  type Rows,
  type Shift,
  type Write,
} from '@butcher/domain';
import { findRows, findRowsBy, type BookQuery } from './bookRows';
import { runBuiltOnce } from './builtOnce';
import type { Queries, Tables } from './schema';
import { worksElsewhere } from './worksElsewhere';
import { saveRows, type ChangedRow } from './writeRows';

/** Thrown through a rule that asks for something not yet read. It is no `Error`, since a stack trace would be wasted. */
class NotLoaded {
  constructor(readonly load: () => Promise<void>) {}
}

/** Updating the row locks it, even by no steps. */
async function advanceHead(
  tx: Queries,
  businessId: string,
  steps: number,
): Promise<Pick<Tables['heads'], 'version' | 'stale' | 'restoring'>> {
  const [head] = await runBuiltOnce(tx, 'advance head', [steps, businessId], () =>
    tx
      .updateTable('heads')
      .set((row) => ({ version: row('version', '+', steps) }))
      .where('businessId', '=', businessId)
      .returning(['version', 'stale', 'restoring']),
  );
  if (!head) throw new Error(`There is no business ${businessId}`);
  return head;
}

/** One business's books under its write lock: read as needed, changed in memory, then written together. */
export class LockedBooks implements BooksView {
  private readonly loaded = new MemoryBooks();
  private readonly absentIds = new Map<Collection, Set<string>>();
  private readonly searched = new Set<Collection>();
  private readonly emailsInUse = new Map<string, boolean>();
  private readonly changed = new Map<Collection, Map<string, ChangedRow>>();

  private constructor(
    readonly tx: Queries,
    readonly businessId: string,
    private version: number,
    /** Whether any movement waits to be costed again. */
    public stale: boolean,
    /** The order of the restore that is under way. */
    readonly restoring: string | null,
  ) {}

  get nextVersion(): number {
    return this.version + 1;
  }

  /** How many rows wait to be written. */
  get changedCount(): number {
    return sumBy([...this.changed.values()], (rows) => rows.size);
  }

  /** The rows that wait to be written. */
  changedRows<C extends Collection>(collection: C): Rows[C][] {
    return [...(this.changed.get(collection)?.values() ?? [])].map(({ row }) => row as Rows[C]);
  }

  /** Versions are handed out under the lock, so commit order is version order and no pull can skip a row. */
  static async change<Result>(
    tx: Queries,
    businessId: string,
    work: (books: LockedBooks) => Promise<Result>,
  ): Promise<Result> {
    const head = await advanceHead(tx, businessId, 0);
    const books = new LockedBooks(tx, businessId, head.version, head.stale === 1, head.restoring);
    const result = await work(books);

    await books.save();
    if (books.version !== head.version) await advanceHead(tx, businessId, books.version - head.version);
    const stale = Number(books.stale);
    if (stale !== head.stale)
      await tx.updateTable('heads').set({ stale }).where('businessId', '=', businessId).execute();
    return result;
  }

  /** Writes the changes so far, so that queries see them. */
  async save(): Promise<void> {
    for (const [collection, rows] of this.changed)
      await saveRows(this.tx, this.businessId, collection, [...rows.values()]);
    this.changed.clear();
  }

  /** Runs pure code over the books, reading whatever it turns out to need and running it again. */
  async consult<Result>(question: () => Result): Promise<Result> {
    for (;;) {
      try {
        return question();
      } catch (thrown) {
        if (!(thrown instanceof NotLoaded)) throw thrown;
        await thrown.load();
      }
    }
  }

  /** Like `consult`, for pure code that makes changes. They are not committed yet. */
  workOut(change: (sheet: Worksheet) => unknown): Promise<Worksheet> {
    return this.consult(() => {
      const sheet = new Worksheet(this);
      change(sheet);
      return sheet;
    });
  }

  async load(collection: Collection, ids: Iterable<string>): Promise<void> {
    const table = this.loaded.table(collection);
    const absent = this.absentIds.get(collection) ?? new Set<string>();
    const wanted = [...new Set(ids)].filter((id) => !table.has(id) && !absent.has(id));
    for (const row of await findRowsBy(this.tx, this.businessId, collection, 'id', wanted)) table.set(row.id, row);
    for (const id of wanted) if (!table.has(id)) absent.add(id);
    this.absentIds.set(collection, absent);
  }

  get<C extends Collection>(collection: C, id: string): Rows[C] | undefined {
    const row = this.loaded.get(collection, id);
    if (row || this.absentIds.get(collection)?.has(id)) return row;
    throw new NotLoaded(() => this.load(collection, [id]));
  }

  willRead(keys: RowKey[]): void {
    const missing = keys.filter(
      ([collection, id]) => !this.loaded.get(collection, id) && !this.absentIds.get(collection)?.has(id),
    );
    if (missing.length > 0) throw new NotLoaded(() => this.loadAll(missing));
  }

  async loadAll(keys: RowKey[]): Promise<void> {
    for (const collection of new Set(keys.map(([wanted]) => wanted)))
      await this.load(
        collection,
        keys.flatMap(([wanted, id]) => (wanted === collection ? [id] : [])),
      );
  }

  openShifts(): Shift[] {
    this.search('shifts', (query) => query.where('status', '=', 'open'));
    return this.loaded.openShifts();
  }

  members(): Member[] {
    this.search('members', (query) => query);
    return this.loaded.members();
  }

  products(): Product[] {
    this.search('products', (query) => query);
    return this.loaded.products();
  }

  isEmailInUse(email: string): boolean {
    this.search('members', (query) => query);
    if (this.emailsInUse.has(email)) return this.emailsInUse.get(email) || this.loaded.isEmailInUse(email);
    throw new NotLoaded(async () => {
      this.emailsInUse.set(email, await worksElsewhere(this.tx, this.businessId, email));
    });
  }

  /** The writes share one new version, so that a pull never gets half of a command. */
  commit(writes: Write[]): void {
    this.version += 1;
    this.note(writes, false);
  }

  /** For rows that no phone holds. They keep their versions, so no pull sends them. */
  commitUnseen(writes: Write[]): void {
    this.note(writes, true);
  }

  /** The matching stored rows as they stand now, with this transaction's changes. */
  async loadWhere<C extends Collection>(collection: C, narrow: (query: BookQuery) => BookQuery): Promise<Rows[C][]> {
    const table = this.loaded.table(collection);
    return (await findRows(this.tx, this.businessId, collection, narrow)).map((stored) => {
      const row = table.get(stored.id) ?? stored;
      table.set(row.id, row);
      return row;
    });
  }

  private note(writes: Write[], unseen: boolean): void {
    const { version } = this;
    for (const { collection, row } of writes) {
      let rows = this.changed.get(collection);
      if (!rows) this.changed.set(collection, (rows = new Map()));
      const earlier = rows.get(row.id);
      const before = earlier ? earlier.before : this.loaded.get(collection, row.id);
      rows.set(row.id, {
        row,
        before,
        version,
        seq: earlier?.seq ?? version,
        unseen: unseen && earlier?.unseen !== false,
      });
      if (collection === 'movements' ? row.stale : collection === 'corrections' && row.status === 'open')
        this.stale = true;
    }
    this.loaded.apply(writes);
  }

  private search(collection: Collection, narrow: (query: BookQuery) => BookQuery): void {
    if (this.searched.has(collection)) return;
    throw new NotLoaded(async () => {
      await this.loadWhere(collection, narrow);
      this.searched.add(collection);
    });
  }
}
