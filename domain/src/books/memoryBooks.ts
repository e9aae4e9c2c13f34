import type { Member, Product, Shift } from '../models';
import type { BooksView, Collection, Rows, Write } from './collections';

/** Books held in memory: a phone's view, and the rows that the server has loaded for one push. */
export class MemoryBooks implements BooksView {
  private readonly tables = new Map<Collection, Map<string, unknown>>();

  table<C extends Collection>(collection: C): Map<string, Rows[C]> {
    let rows = this.tables.get(collection);
    if (!rows) this.tables.set(collection, (rows = new Map()));
    return rows as Map<string, Rows[C]>;
  }

  all<C extends Collection>(collection: C): Rows[C][] {
    return [...this.table(collection).values()];
  }

  get<C extends Collection>(collection: C, id: string): Rows[C] | undefined {
    return this.table(collection).get(id);
  }

  willRead(): void {}

  openShifts(): Shift[] {
    return this.all('shifts').filter((shift) => shift.status === 'open');
  }

  members(): Member[] {
    return this.all('members');
  }

  products(): Product[] {
    return this.all('products');
  }

  isEmailInUse(email: string): boolean {
    return this.members().some((member) => member.email === email && member.status === 'active');
  }

  clone(): MemoryBooks {
    const copy = new MemoryBooks();
    for (const [collection, rows] of this.tables) copy.tables.set(collection, new Map(rows));
    return copy;
  }

  apply(writes: Write[]): void {
    for (const { collection, row } of writes) this.table(collection).set(row.id, row);
  }
}
