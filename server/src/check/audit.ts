import { gramsOf, type Collection, type Rows, type Unit } from '@butcher/domain';
import { findRows, selectBook, type BookQuery } from '../db/bookRows';
import type { Queries } from '../db/schema';
import { listPage } from '../history/listPage';

const PAGE_ROWS = 500;

/** A kept figure that is not what the ledgers add up to. */
export interface Difference {
  businessId: string;
  collection: Collection;
  id: string;
  figure: string;
  kept: number;
  recomputed: number;
}

type Sums = Record<string, number>;
type Narrow = (query: BookQuery) => BookQuery;

export function addTo(sums: Sums, changes: Sums, sign = 1): Sums {
  for (const [figure, change] of Object.entries(changes)) sums[figure] = (sums[figure] ?? 0) + sign * change;
  return sums;
}

/** Recomputed figures, by the id of the row that should hold them. */
export class Tally extends Map<string, Sums> {
  add(id: string, changes: Sums, sign = 1): void {
    this.set(id, addTo(this.get(id) ?? {}, changes, sign));
  }
}

/** One business's books at one instant, read a page at a time, and the place to report what is wrong with them. */
export class Audit {
  private readonly units = new Map<string, Unit>();

  private constructor(
    readonly tx: Queries,
    readonly businessId: string,
    private readonly report: (difference: Difference) => void,
  ) {}

  static async begin(tx: Queries, businessId: string, report: (difference: Difference) => void): Promise<Audit> {
    const audit = new Audit(tx, businessId, report);
    for await (const { id, unit } of audit.rows('products')) audit.units.set(id, unit);
    return audit;
  }

  unitOf(productId: string): Unit {
    return this.units.get(productId) ?? 'piece';
  }

  gramsIn({ productId, qty }: { productId: string; qty: number }): number {
    return gramsOf(qty, this.unitOf(productId));
  }

  /** In order of id. */
  async *rows<C extends Collection>(collection: C, narrow: Narrow = (query) => query): AsyncGenerator<Rows[C]> {
    for (let after: string | undefined = ''; after !== undefined;) {
      const page: Rows[C][] = await findRows(this.tx, this.businessId, collection, (query) =>
        narrow(after ? query.where('id', '>', after) : query)
          .orderBy('id')
          .limit(PAGE_ROWS),
      );
      yield* page;
      after = page[PAGE_ROWS - 1]?.id;
    }
  }

  /** The records of one day or one shift, through the indexes that the history lists use. */
  async *records<C extends Collection>(collection: C, of: 'day' | 'shiftId', value: string): AsyncGenerator<Rows[C]> {
    const matching = selectBook(this.tx, this.businessId, collection).where(of, '=', value);
    let after: string | undefined;
    do {
      const page = await listPage(collection, matching, { limit: PAGE_ROWS, after });
      yield* page.data;
      after = page.next ?? undefined;
    } while (after);
  }

  compare(collection: Collection, id: string, figures: readonly string[], keptRow: object, sums: Sums = {}): void {
    for (const figure of figures) {
      const [kept, recomputed] = [(keptRow as Sums)[figure] ?? 0, sums[figure] ?? 0];
      if (kept !== recomputed) this.report({ businessId: this.businessId, collection, id, figure, kept, recomputed });
    }
  }

  /** A row that is missing on either side counts as all zeros. Empties the tally. */
  async compareAll<C extends Collection>(
    collection: C,
    figures: readonly (keyof Rows[C] & string)[],
    tally: Tally,
    narrow?: Narrow,
  ): Promise<void> {
    for await (const row of this.rows(collection, narrow)) {
      this.compare(collection, row.id, figures, row, tally.get(row.id));
      tally.delete(row.id);
    }
    for (const [id, sums] of tally) this.compare(collection, id, figures, {}, sums);
    tally.clear();
  }
}
