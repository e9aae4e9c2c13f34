import { type Collection, type Rows, type Unit } from '@butcher/domain';
import { findRows, selectBook } from '../db/bookRows';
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

/** One business's books at one instant, read a page at a time, and the place to report what is wrong with them. */
export class Audit {
  private constructor(
    readonly tx: Queries,
    readonly businessId: string,
    private readonly units: Map<string, Unit>,
    private readonly report: (difference: Difference) => void,
  ) {}

  static async begin(tx: Queries, businessId: string, report: (difference: Difference) => void): Promise<Audit> {
    const audit = new Audit(tx, businessId, new Map(), report);
    for await (const { id, unit } of audit.rows('products')) audit.units.set(id, unit);
    return audit;
  }

  readonly unitOf = (productId: string): Unit => this.units.get(productId) ?? 'piece';

  /** In order of id. */
  async *rows<C extends Collection>(collection: C): AsyncGenerator<Rows[C]> {
    for (let after: string | undefined = ''; after !== undefined;) {
      const page: Rows[C][] = await findRows(this.tx, this.businessId, collection, (query) =>
        query.where('id', '>', after).orderBy('id').limit(PAGE_ROWS),
      );
      yield* page;
      after = page[PAGE_ROWS - 1]?.id;
    }
  }

  /** The records of one day, through the index that the history lists use. */
  async *records<C extends Collection>(collection: C, day: string): AsyncGenerator<Rows[C]> {
    const matching = selectBook(this.tx, this.businessId, collection).where('day', '=', day);
    let after: string | undefined;
    do {
      const page = await listPage(collection, matching, { limit: PAGE_ROWS, after });
      yield* page.data;
      after = page.next ?? undefined;
    } while (after);
  }

  compare(
    collection: Collection,
    id: string,
    figures: readonly string[],
    keptRow: object,
    recomputedRow: object = {},
  ): void {
    for (const figure of figures) {
      const [kept, recomputed] = [(keptRow as Sums)[figure] ?? 0, (recomputedRow as Sums)[figure] ?? 0];
      if (kept !== recomputed) this.report({ businessId: this.businessId, collection, id, figure, kept, recomputed });
    }
  }

  /** A row that is missing on either side counts as all zeros. */
  async compareAll<C extends Collection>(
    collection: C,
    figures: readonly (keyof Rows[C] & string)[],
    recomputed: ReadonlyMap<string, object>,
  ): Promise<void> {
    const unseen = new Map(recomputed);
    for await (const row of this.rows(collection)) {
      this.compare(collection, row.id, figures, row, unseen.get(row.id));
      unseen.delete(row.id);
    }
    for (const [id, sums] of unseen) this.compare(collection, id, figures, {}, sums);
  }

  /** The same books, with differences reported somewhere else. */
  reportingTo(report: (difference: Difference) => void): Audit {
    return new Audit(this.tx, this.businessId, this.units, report);
  }
}
