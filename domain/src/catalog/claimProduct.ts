import type { Draft } from '../books/draft';
import { refuse } from '../books/refusal';
import type { Product } from '../models';
import { hasOwnStock } from './productKinds';

/** Fetches a product for a record that will name it. Offline, a product deleted meanwhile comes back as archived. */
export function claimProduct(draft: Draft, id: string): Product {
  const product = draft.require('products', id);
  if (product.used) return product;
  if (product.deleted && !draft.offline) refuse('NOT_FOUND', { collection: 'products', id });
  const claimed = { ...product, used: true, deleted: false, archived: product.archived || product.deleted };
  draft.put('products', claimed);
  return claimed;
}

/** For goods that come in. Offline they have come, and are booked even if the product has become a service since. */
export function claimForStock(draft: Draft, id: string): Product {
  const product = claimProduct(draft, id);
  if (product.isLot || (!hasOwnStock(product) && !draft.offline)) refuse('NOT_STOCKED', { productId: id });
  return product;
}
