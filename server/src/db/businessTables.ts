import type { Collection } from '@butcher/domain';
import type { Kysely } from 'kysely';
import { setImmediate } from 'node:timers/promises';
import type { Columns } from './rowCodec';
import type { Queries } from './schema';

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
  private readonly db: Kysely<Record<string, Columns>>;
  private readonly key: string;

  constructor(
    tx: Queries,
    private readonly businessId: string,
    readonly table: BusinessTable,
  ) {
    this.db = tx as unknown as Kysely<Record<string, Columns>>;
    this.key = table === 'appliedCommands' || table === 'refusedAttempts' ? 'clientId' : 'id';
  }

  keyOf(row: Columns): string {
    return String(row[this.key]);
  }

  async count(): Promise<number> {
    await setImmediate();
    const { rows } = await this.db
      .selectFrom(this.table as string)
      .select(({ fn }) => fn.countAll<number>().as('rows'))
      .where('businessId', '=', this.businessId)
      .executeTakeFirstOrThrow();
    return rows;
  }

  /** In key order. The pages' ranges cover the whole range without gaps, so there is always at least one. */
  async *pages({ after, upTo }: KeyRange = { after: '', upTo: null }): AsyncGenerator<KeyRange & { rows: Columns[] }> {
    for (;;) {
      // SQLite answers without ever leaving the event loop's turn, which would starve every other request.
      await setImmediate();
      const rows: Columns[] = await this.db
        .selectFrom(this.table as string)
        .selectAll()
        .where('businessId', '=', this.businessId)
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
      await this.db
        .deleteFrom(this.table as string)
        .where('businessId', '=', this.businessId)
        .where(this.key, 'in', unwanted)
        .execute();
    }
    const added = [...missing.values()].map((row) => ({ ...row, businessId: this.businessId }));
    if (added.length > 0)
      await this.db
        .insertInto(this.table as string)
        .values(added)
        .execute();
  }

  clear(): Promise<void> {
    return this.replace({ after: '', upTo: null }, []);
  }
}
