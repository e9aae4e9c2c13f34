import type { Collection } from '@butcher/domain';
import { selectBook, untyped } from './bookRows';
import type { Columns } from './rowCodec';
import type { Queries } from './schema';
import { insertRows } from './writeRows';

/** A table whose key is the business's id and one more column. */
export type BusinessTable =
  Collection | 'appliedCommands' | 'refusedAttempts' | 'photos' | 'backups' | 'sentInvitations';

/** Keys above `after`, up to and including `upTo`. Null is the table's end. */
export interface KeyRange {
  after: string;
  upTo: string | null;
}

const PAGE_ROWS = 250;

/** One business's rows of one table, as stored, a page at a time so that memory stays flat. */
export class TableRows {
  private readonly key: string;

  constructor(
    private readonly tx: Queries,
    private readonly businessId: string,
    readonly table: BusinessTable,
  ) {
    this.key = table === 'appliedCommands' || table === 'refusedAttempts' ? 'clientId' : 'id';
  }

  keyOf(row: Columns): string {
    return String(row[this.key]);
  }

  async count(): Promise<number> {
    const { rows } = await selectBook(this.tx, this.businessId, this.table)
      .clearSelect()
      .select(({ fn }) => fn.countAll<number>().as('rows'))
      .executeTakeFirstOrThrow();
    return rows;
  }

  /** In key order. The pages' ranges cover the whole range without gaps, so there is always at least one. */
  async *pages({ after, upTo }: KeyRange = { after: '', upTo: null }): AsyncGenerator<KeyRange & { rows: Columns[] }> {
    for (;;) {
      const rows: Columns[] = await selectBook(this.tx, this.businessId, this.table)
        .where(this.key, '>', after)
        .$if(upTo !== null, (query) => query.where(this.key, '<=', upTo))
        .orderBy(this.key)
        .limit(PAGE_ROWS)
        .execute();
      const last = rows[PAGE_ROWS - 1];
      const end = last ? this.keyOf(last) : upTo;
      yield { after, upTo: end, rows };
      if (end === null || end === upTo) return;
      after = end;
    }
  }

  /** Makes a range hold exactly these rows. Most of a restore's rows never changed, and those are not written. */
  async replace(range: KeyRange, wanted: Columns[]): Promise<void> {
    const missing = new Map(wanted.map((row) => [this.keyOf(row), row]));
    const isWanted = (row: Columns): boolean => {
      const match = missing.get(this.keyOf(row));
      return (
        !!match &&
        Object.keys(row).every((column) => row[column] === (match[column] ?? null)) &&
        missing.delete(this.keyOf(row))
      );
    };

    for await (const { rows } of this.pages(range)) {
      const unwanted = rows.filter((row) => !isWanted(row)).map((row) => this.keyOf(row));
      if (unwanted.length === 0) continue;
      await untyped(this.tx)
        .deleteFrom(this.table as 'book')
        .where('businessId', '=', this.businessId)
        .where(this.key, 'in', unwanted)
        .execute();
    }
    const added = [...missing.values()].map((row) => ({ ...row, businessId: this.businessId }));
    await insertRows(this.tx, this.table, added);
  }

  clear(): Promise<void> {
    return this.replace({ after: '', upTo: null }, []);
  }
}
