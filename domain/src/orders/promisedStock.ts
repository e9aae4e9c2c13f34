import { stockIdOf } from '../catalog/productKinds';
import type { Order, Product } from '../models';

export interface Promised {
  productId: string;
  /** On this day, and on all days up to it. */
  qty: number;
  totalQty: number;
}

export interface OrderDay {
  day: string;
  orders: Order[];
  /** By the product whose stock the goods take. Services are left out. */
  promised: Promised[];
}

/** Open orders by the day on which they are due, soonest first. */
export function orderDays(orders: Order[], productOf: (id: string) => Product | undefined): OrderDay[] {
  const totals = new Map<string, number>();
  return [...new Set(orders.map(({ dueDay }) => dueDay))].sort().map((day) => {
    const due = orders.filter(({ dueDay }) => dueDay === day);
    const own = new Map<string, number>();
    for (const { productId, qty } of due.flatMap(({ lines }) => lines)) {
      const product = productOf(productId);
      const stockId = product && stockIdOf(product);
      if (stockId) for (const sums of [own, totals]) sums.set(stockId, (sums.get(stockId) ?? 0) + qty);
    }
    return {
      day,
      orders: due,
      promised: [...own].map(([productId, qty]) => ({ productId, qty, totalQty: totals.get(productId) ?? 0 })),
    };
  });
}
