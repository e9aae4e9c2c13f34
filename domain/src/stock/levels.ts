import type { BooksView } from '../books/collections';
import type { Product, StockLevel } from '../models';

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
      timesSold: 0,
      lastCountAt: null,
      lastReceiptId: null,
      undoneSinceReceipt: false,
    }
  );
}

export function isLowStock(product: Product, onHandQty: number): boolean {
  return onHandQty <= product.lowStockQty;
}
