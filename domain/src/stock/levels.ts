import type { BooksView } from '../books/collections';
import type { Product, StockLevel } from '../models';
import type { Holding } from './holding';

export function stockLevelId(branchId: string, productId: string): string {
  return `${branchId}:${productId}`;
}

export function stockLevelOf(books: Pick<BooksView, 'get'>, branchId: string, productId: string): StockLevel {
  const id = stockLevelId(branchId, productId);
  return (
    books.get('stockLevels', id) ?? {
      id,
      branchId,
      productId,
      qty: 0,
      valueMinor: 0,
      avgCostMinor: 0,
      hasAverage: false,
      timesSold: 0,
      lastCountAt: null,
      lastPosition: null,
    }
  );
}

export function holdingOf({ qty, valueMinor, avgCostMinor, hasAverage }: StockLevel): Holding {
  return { qty, valueMinor, avgCostMinor: hasAverage ? avgCostMinor : null };
}

export function levelHolding(level: StockLevel, held: Holding, lastPosition: string | null): StockLevel {
  const { qty, valueMinor, avgCostMinor } = held;
  const { id, branchId, productId, timesSold, lastCountAt } = level;
  // Spelt out, since a spread here costs a twentieth of a sale's time.
  return {
    id,
    branchId,
    productId,
    qty,
    valueMinor,
    avgCostMinor: avgCostMinor ?? 0,
    hasAverage: avgCostMinor !== null,
    timesSold,
    lastCountAt,
    lastPosition,
  };
}

export function isLowStock(product: Product, onHandQty: number): boolean {
  return onHandQty <= product.lowStockQty;
}
