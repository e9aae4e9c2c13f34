import type { Sale, TillMethod } from '../models';
import { tenderedBy } from '../sales/pricing';

/** A sale of exactly the variance, by how it was rung up. */
export interface MatchingSale {
  sale: Sale;
  rungAs: TillMethod | 'voided';
}

const MOST_SHOWN = 3;

/**
 * Sales that may have been paid another way than they were rung up. Cash taken by card leaves the drawer short, and
 * so does a card or credit sale that was also rung as cash. A card sale paid in cash, or a void whose cash was kept,
 * leaves it over.
 */
export function salesMatchingVariance(sales: Sale[], varianceMinor: number): MatchingSale[] {
  if (varianceMinor === 0) return [];
  const paidBy = (method: TillMethod, status: Sale['status']): MatchingSale[] =>
    sales
      .filter((sale) => sale.status === status && tenderedBy(sale.tenders, method) === Math.abs(varianceMinor))
      .map((sale) => ({ sale, rungAs: status === 'voided' ? status : method }));
  return [
    ...paidBy('card', 'completed'),
    ...paidBy('transfer', 'completed'),
    ...paidBy('credit', 'completed'),
    ...paidBy('cash', varianceMinor < 0 ? 'completed' : 'voided'),
  ].slice(0, MOST_SHOWN);
}

/** Whether a refused command belongs to this shift. A void names only its sale. */
export function concernsShift(payload: unknown, shiftId: string, sales: Sale[]): boolean {
  const named = (payload ?? {}) as { id?: unknown; shiftId?: unknown };
  return named.shiftId === shiftId || sales.some((sale) => sale.id === named.id);
}
