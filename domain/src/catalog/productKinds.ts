import type { Customer, Product } from '../models';

export const isOnSale = ({ archived, deleted }: Product): boolean => !archived && !deleted;

/** Whose stock a sale of the product takes. Null for a service. */
export function stockIdOf({ id, stocked, takesFromId }: Product): string | null {
  return takesFromId ?? (stocked ? id : null);
}

/** Whether goods can be bought, cut or counted into it. */
export const hasOwnStock = (product: Product): boolean => stockIdOf(product) === product.id && !product.isLot;

/** The one answer to what a product costs this customer, or anyone. */
export function priceFor(
  { id, priceMinor }: Pick<Product, 'id' | 'priceMinor'>,
  customer?: Pick<Customer, 'prices'>,
): number {
  return customer?.prices.find(({ productId }) => productId === id)?.priceMinor ?? priceMinor;
}

export const PRODUCT_DEFAULTS = {
  lowStockQty: 0,
  plu: null,
  category: null,
  barcode: null,
  stocked: true,
  takesFromId: null,
  vatPct: null,
  isLot: false,
  archived: false,
  used: false,
  deleted: false,
} satisfies Partial<Product>;
