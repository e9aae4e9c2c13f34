import type { Collection } from '@butcher/domain';
import { selectBook, untyped } from './bookRows';
import type { Columns } from './rowCodec';
import type { Queries } from './schema';
import { insertRows } from './writeRows';

/** A table whose key is the business's id and one more column. */
export type BusinessTable =
  Collection | 'appliedCommands' | 'refusedAttempts' | 'photos' | 'backups' | 'sentInvitations' | 'joiningCodes';

/** Keys above `after`, up to and including `upTo`. Null is the table's end. */
export interface KeyRange {
  after: string;
  upTo: string | null;
}

export interface Page extends KeyRange {
  rows: Columns[];
}

/** A row that made way, and the one that took its key, if any. */
export type Replaced = [before: Columns, after: Columns | undefined];

export const NO_ROWS: Page = { after: '', upTo: null, rows: [] };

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

  private keyOf(row: Columns): string {
    return String(row[this.key]);
  }

  async count(): Promise<number> {
    const { rows } = await selectBook(this.tx, this.businessId, this.table)
      .clearSelect()
      .select(({ fn }) => fn.countAll<number>().as('rows'))
      .executeTakeFirstOrThrow();
    return rows;
  }

  /** The first rows of a range, with the part of the range that they cover. */
  private async firstPage({ after, upTo }: KeyRange): Promise<Page> {
    const rows: Columns[] = await selectBook(this.tx, this.businessId, this.table)
      .where(this.key, '>', after)
      .$if(upTo !== null, (query) => query.where(this.key, '<=', upTo))
      .orderBy(this.key)
      .limit(PAGE_ROWS)
      .execute();
    const last = rows[PAGE_ROWS - 1];
    return { after, upTo: last ? this.keyOf(last) : upTo, rows };
  }

  /** In key order. The pages' ranges cover all keys without gaps, so there is always at least one. */
  async *pages(): AsyncGenerator<Page> {
    for (let after: string | null = ''; after !== null;) {
      const page: Page = await this.firstPage({ after, upTo: null });
      yield page;
      after = page.upTo;
    }
  }

  /**
   * Makes the start of the page's range hold exactly the page's rows, and says what is left to do. Most of a restore's
   * rows never changed, and those are not written.
   */
  async replaceStart(page: Page): Promise<{ rest: Page | null; replaced: Replaced[] }> {
    const stored = await this.firstPage(page);
    const end = stored.upTo === page.upTo ? null : stored.upTo;
    const isLater = (row: Columns): boolean => end !== null && this.keyOf(row) > end;
    const missing = new Map(page.rows.filter((row) => !isLater(row)).map((row) => [this.keyOf(row), row]));

    const replaced: Replaced[] = [];
    for (const row of stored.rows) {
      const match = missing.get(this.keyOf(row));
      if (match && Object.keys(row).every((column) => row[column] === (match[column] ?? null)))
        missing.delete(this.keyOf(row));
      else replaced.push([row, match]);
    }
    const unwanted = replaced.map(([row]) => this.keyOf(row));
    if (unwanted.length > 0) {
      await untyped(this.tx)
        .deleteFrom(this.table as 'book')
        .where('businessId', '=', this.businessId)
        .where(this.key, 'in', unwanted)
        .execute();
    }
    const added = [...missing.values()].map((row) => ({ ...row, businessId: this.businessId }));
    await insertRows(this.tx, this.table, added);
    return { rest: end === null ? null : { ...page, after: end, rows: page.rows.filter(isLater) }, replaced };
  }

  async replace(page: Page): Promise<void> {
    for (let rest: Page | null = page; rest;) ({ rest } = await this.replaceStart(rest));
  }

  clear(): Promise<void> {
    return this.replace(NO_ROWS);
  }
}
