import {
  decide,
  isOneOf,
  MemoryBooks,
  SYNCED_COLLECTIONS,
  tenderedBy,
  withHiddenAsBlank,
  type Actor,
  type BooksView,
  type Circumstances,
  type Collection,
  type Outcome,
  type Rows,
  type Write,
} from '@butcher/domain';
import type { QueuedCommand, Tables } from '../../stores/syncState';

type Entry = Pick<QueuedCommand, 'clientId' | 'at' | 'command' | 'lookedUp'>;

/** A phone has no past terms, but a queued sale met those of its time. It must not leave the totals when they change. */
function termsAsSold({ command, at }: Entry): Write[] {
  if (command.type !== 'sale.record') return [];
  const { lines, tenders } = command.payload;
  const terms: [string, number][] = [
    ...lines.map((line): [string, number] => [line.productId, line.listPriceMinor]),
    ['maxDiscountPct', 100],
    // Cash rounded to any step is also rounded to a step of its own size.
    ['cashStepMinor', Math.max(tenderedBy(tenders, 'cash'), 1)],
  ];
  return terms.map(([id, value]) => ({ collection: 'pastTerms', row: { id, values: [{ value, until: at }] } }));
}

function holdSameRows(a: ReadonlyMap<string, object>, b: ReadonlyMap<string, object>): boolean {
  if (a.size !== b.size) return false;
  for (const [id, row] of a) if (b.get(id) !== row) return false;
  return true;
}

/** What the screens show: the local copy with each queued command decided on top. */
export class LiveView {
  tables: Tables;
  private readonly books: MemoryBooks;

  constructor(
    copy: MemoryBooks,
    readonly actor: Actor,
    queued: QueuedCommand[],
    earlier?: Tables,
  ) {
    this.books = copy.clone();
    this.tables = Object.fromEntries(
      SYNCED_COLLECTIONS.map((collection) => [collection, { rows: this.books.table(collection) }]),
    ) as unknown as Tables;
    for (const item of queued) if (!item.rejection) this.take(item);

    // A table that the new view leaves as it was keeps its wrapper, so a pull redraws only what it changed.
    const unchanged = SYNCED_COLLECTIONS.flatMap((collection) =>
      earlier && holdSameRows(earlier[collection].rows, this.tables[collection].rows)
        ? [[collection, earlier[collection]]]
        : [],
    );
    this.tables = { ...this.tables, ...Object.fromEntries(unchanged) };
  }

  /** Applies the online rules, as the server would, and changes nothing. */
  check(entry: Entry, waiveStock: boolean): Outcome {
    return this.decide(entry, { offline: false, waiveStock });
  }

  /** A command that no longer fits is left out, and still sent: the server has the last word. */
  take(entry: Entry): void {
    const outcome = this.decide(
      { ...entry, lookedUp: [...(entry.lookedUp ?? []), ...termsAsSold(entry)] },
      { offline: true },
    );
    if (!outcome.ok) return;
    const writes = outcome.writes.filter(({ collection }) => isOneOf(SYNCED_COLLECTIONS, collection));
    this.books.apply(writes);
    this.tables = {
      ...this.tables,
      ...Object.fromEntries(writes.map(({ collection }) => [collection, { rows: this.books.table(collection) }])),
    };
  }

  private decide(
    { clientId, at, command, lookedUp = [] }: Entry,
    mode: Pick<Circumstances, 'offline' | 'waiveStock'>,
  ): Outcome {
    let issued = 0;
    const newId = (): string => `${clientId}:${++issued}`;
    return decide(this.rulesView(lookedUp), this.actor, command, {
      clientId,
      at,
      arrivedAt: at,
      newId,
      onPhone: true,
      ...mode,
    });
  }

  private rulesView(lookedUp: Write[]): BooksView {
    const { books, actor } = this;
    return {
      get<C extends Collection>(collection: C, id: string): Rows[C] | undefined {
        const row =
          books.get(collection, id) ??
          (lookedUp.find((found) => found.collection === collection && found.row.id === id)?.row as
            Rows[C] | undefined);
        return row && withHiddenAsBlank(actor, collection, row);
      },
      willRead: () => undefined,
      openShifts: () => books.openShifts(),
      members: () => books.members(),
      products: () => books.products(),
      isEmailInUse: (email) => books.isEmailInUse(email),
    };
  }
}
