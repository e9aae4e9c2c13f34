import type { Payload } from '../books/commands';
import type { Product, TenderMethod } from '../models';
import { sumBy } from '../money/arithmetic';
import { amountFor } from '../money/quantity';

let issuedIds = 0;

/** Unique within a test run, and the same on every run. */
export function testId(): string {
  issuedIds += 1;
  return `00000000-0000-4000-8000-${issuedIds.toString(16).padStart(12, '0')}`;
}

export type SoldProduct = Pick<Product, 'id' | 'unit' | 'priceMinor'>;

export type NewProduct = Payload<'product.save'> & Pick<Product, 'name' | 'unit' | 'priceMinor' | 'lowStockQty'>;

export function productPayload(overrides: Partial<NewProduct> = {}): NewProduct {
  return { id: testId(), name: 'Lamb leg', unit: 'kg', priceMinor: 4000, lowStockQty: 0, ...overrides };
}

/** A sale of `[product, qty, unitPrice?]` lines, paid in full by one method. */
export function salePayload(
  shift: { id: string; branchId: string },
  goods: [SoldProduct, number, number?][],
  method: TenderMethod = 'cash',
): Payload<'sale.record'> {
  const lines = goods.map(([product, qty, unitPriceMinor = product.priceMinor]) => ({
    id: testId(),
    productId: product.id,
    qty,
    unitPriceMinor,
    listPriceMinor: product.priceMinor,
    amountMinor: amountFor(qty, unitPriceMinor, product.unit),
  }));
  return {
    id: testId(),
    branchId: shift.branchId,
    shiftId: shift.id,
    lines,
    tenders: [{ method, amountMinor: sumBy(lines, (line) => line.amountMinor) }],
  };
}
