import type { Draft } from '../books/draft';
import type { PastTerms } from '../models';
import { DAY_MS } from '../time/businessDay';

const HONOURED_FOR_MS = 30 * DAY_MS;

function stillHonoured(terms: PastTerms | undefined, now: string): PastTerms['values'] {
  return (terms?.values ?? []).filter(({ until }) => Date.parse(now) - Date.parse(until) <= HONOURED_FOR_MS);
}

/** The terms once `value` has stopped being in force at `now`. */
export function withRetiredValue(terms: PastTerms | undefined, id: string, value: number, now: string): PastTerms {
  return { id, values: [...stillHonoured(terms, now).filter((past) => past.value !== value), { value, until: now }] };
}

/** The earlier values on which this command may still rest: none, unless it happened offline. */
export function earlierTerms(draft: Draft, id: string): number[] {
  if (!draft.offline) return [];
  return stillHonoured(draft.get('pastTerms', id), draft.circumstances.arrivedAt).map((past) => past.value);
}

/** Those of them that had not yet been replaced when the command was given. */
export function termsOfItsTime(draft: Draft, id: string): number[] {
  const values = draft.offline ? (draft.get('pastTerms', id)?.values ?? []) : [];
  return values.filter(({ until }) => until >= draft.stamp.createdAt).map((past) => past.value);
}

/** The term under which a product's time on sale is kept. */
export const onSaleTerm = (productId: string): string => `${productId}:onSale`;

export const ownPriceTerm = (customerId: string, productId: string): string => `${productId}:${customerId}`;

/** A product's own VAT rate. It is kept as −1 while the product follows the shop's. */
export const vatTerm = (productId: string): string => `${productId}:vatPct`;
