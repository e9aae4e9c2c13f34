import type { MemoryBooks } from '../books/memoryBooks';
import { Worksheet } from '../books/worksheet';
import { bookCosts, settleLevel } from '../stock/bookCosts';
import { costTimelines } from '../stock/costWalk';
import { byPosition } from '../stock/position';

/** Does in one walk from the beginning what the server does a slice at a time. */
export function costWholeHistory(books: MemoryBooks): void {
  const sheet = new Worksheet(books);
  const standing = books
    .all('movements')
    .filter(({ voidReason }) => !voidReason)
    .sort(byPosition);
  const soldCosts = new Map(standing.flatMap(({ basis }) => (basis?.by === 'sale' ? [[basis.movementId, 0]] : [])));
  bookCosts(sheet, costTimelines({ unitOf: sheet.unitOf, holdings: new Map(), soldCosts }, standing));

  for (const { branchId, productId } of books.all('stockLevels')) {
    const own = standing.filter((movement) => movement.branchId === branchId && movement.productId === productId);
    const lastCountAt = own.findLast(({ kind }) => kind === 'count')?.createdAt ?? null;
    settleLevel(sheet, { branchId, productId, last: sheet.get('movements', own.at(-1)?.id ?? ''), lastCountAt });
  }
  books.apply(sheet.writes());
}
