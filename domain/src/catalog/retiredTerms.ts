// What an offline till may still be selling on, once a row has changed. A save and a restore both ask this.
import type { BooksView, RowKey } from '../books/collections';
import type { Worksheet } from '../books/worksheet';
import type { Customer, Product, Settings } from '../models';
import { onSaleTerm, ownPriceTerm, vatTerm, withRetiredValue } from './pastTerms';
import { isOnSale } from './productKinds';

export type Term = [id: string, value: number];

/** No price is this. */
const NOT_SOLD = -1;

/** The two lists name the same terms in the same order. */
function lapsed(before: Term[], after: Term[]): Term[] {
  return before.filter(([, value], index) => value !== after[index]?.[1]);
}

export function retiredOfSettings(before: Settings, after: Settings): Term[] {
  const names = ['maxDiscountPct', 'cashStepMinor', 'vatPct'] as const;
  const termsOf = (settings: Settings): Term[] => names.map((name) => [name, settings[name] ?? 0]);
  return lapsed(termsOf(before), termsOf(after));
}

export function retiredOfProduct(before: Product, after: Product): Term[] {
  const termsOf = ({ id, priceMinor, vatPct }: Product): Term[] => [
    [id, priceMinor],
    [vatTerm(id), vatPct ?? -1],
  ];
  const offSale: Term[] = isOnSale(before) && !isOnSale(after) ? [[onSaleTerm(before.id), 1]] : [];
  return [...lapsed(termsOf(before), termsOf(after)), ...offSale];
}

export function retiredOfCustomer(books: BooksView, before: Customer, after: Pick<Customer, 'prices'>): Term[] {
  const productIds = [...new Set([...before.prices, ...after.prices].map(({ productId }) => productId))];
  books.willRead(productIds.map((id): RowKey => ['products', id]));
  const termsOf = ({ prices }: Pick<Customer, 'prices'>): Term[] =>
    productIds.map((id) => {
      // A restore may have removed the product, which a queued sale brings back.
      const listed = prices.find(({ productId }) => productId === id) ?? books.get('products', id);
      return [ownPriceTerm(before.id, id), listed?.priceMinor ?? NOT_SOLD];
    });
  return lapsed(termsOf(before), termsOf(after));
}

export function retireTerms(sheet: Worksheet, terms: Term[], now: string): void {
  sheet.books.willRead(terms.map(([id]): RowKey => ['pastTerms', id]));
  for (const [id, value] of terms) sheet.put('pastTerms', withRetiredValue(sheet.get('pastTerms', id), id, value, now));
}
