import type { Unit } from '../models';
import type { BooksView, Collection, Rows, Write } from './collections';
import { refuse } from './refusal';

/** Changes to the books that are not written yet. Reading sees them. */
export class Worksheet {
  private readonly changed = new Map<Collection, Map<string, Write>>();

  constructor(readonly books: BooksView) {}

  get<C extends Collection>(collection: C, id: string): Rows[C] | undefined {
    return (this.changed.get(collection)?.get(id)?.row as Rows[C] | undefined) ?? this.books.get(collection, id);
  }

  require<C extends Collection>(collection: C, id: string): Rows[C] {
    return this.get(collection, id) ?? refuse('NOT_FOUND', { collection, id });
  }

  readonly unitOf = (productId: string): Unit => this.require('products', productId).unit;

  put<C extends Collection>(collection: C, row: Rows[C]): void {
    let rows = this.changed.get(collection);
    if (!rows) this.changed.set(collection, (rows = new Map()));
    rows.set(row.id, { collection, row } as Write);
  }

  changedRows<C extends Collection>(collection: C): Rows[C][] {
    return [...(this.changed.get(collection)?.values() ?? [])].map(({ row }) => row as Rows[C]);
  }

  writes(): Write[] {
    const writes: Write[] = [];
    for (const rows of this.changed.values()) for (const write of rows.values()) writes.push(write);
    return writes;
  }
}
