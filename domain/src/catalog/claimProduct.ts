import type { Draft } from '../books/draft';
import { refuse } from '../books/refusal';
import type { Product } from '../models';

/** Fetches a product for a record that will name it. Offline, a product deleted meanwhile comes back as archived. */
export function claimProduct(draft: Draft, id: string): Product {
  const product = draft.require('products', id);
  if (product.used) return product;
  if (product.deleted && !draft.offline) refuse('NOT_FOUND', { collection: 'products', id });
  const claimed = { ...product, used: true, deleted: false, archived: product.archived || product.deleted };
  draft.put('products', claimed);
  return claimed;
}
