import type { CostedQty, Product, StockLevel } from '../models';
import { amountFor } from '../money/quantity';

/** Opening stock is the first to come in, so that entering it twice cannot double it. */
export function takesOpeningStock(level: StockLevel | undefined): boolean {
  return !level || (!level.hasAverage && level.qty <= 0 && level.lastCountAt === null);
}

export function openingLine(product: Pick<Product, 'id' | 'unit'>, qty: number, unitCostMinor: number): CostedQty {
  return { productId: product.id, qty, costMinor: amountFor(qty, unitCostMinor, product.unit) };
}
