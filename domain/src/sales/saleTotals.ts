import type { Draft } from '../books/draft';
import type { Sale } from '../models';
import { sumBy } from '../money/arithmetic';
import { amountFor, gramsOf } from '../money/quantity';
import { addToDay, addToProductDay, addToSellerDay } from '../reports/dailyTotals';
import { addToShift } from '../shifts/drawer';
import { tenderedBy } from './pricing';

/** Adds a sale to its own day and shift, or with a sign of −1 takes it out as a void. */
export function postSaleTotals(draft: Draft, sale: Sale, sign: 1 | -1): void {
  let soldG = 0;
  let discountMinor = 0;
  for (const { productId, qty, amountMinor, costMinor, listPriceMinor, unitPriceMinor } of sale.lines) {
    const { unit } = draft.require('products', productId);
    soldG += gramsOf(qty, unit);
    if (unitPriceMinor < listPriceMinor) discountMinor += amountFor(qty, listPriceMinor - unitPriceMinor, unit);
    addToProductDay(draft, sale, productId, { qty, revenueMinor: amountMinor, cogsMinor: costMinor }, sign);
  }

  const takings = { revenueMinor: sale.totalMinor, saleCount: 1, soldG };
  addToDay(draft, sale, { cogsMinor: sumBy(sale.lines, (line) => line.costMinor), ...takings }, sign);
  addToSellerDay(draft, sale, sale.createdBy, takings, sign);

  const cashMinor = tenderedBy(sale.tenders, 'cash');
  addToShift(draft, sale.shiftId, {
    cardSalesMinor: sign * tenderedBy(sale.tenders, 'card'),
    creditSalesMinor: sign * tenderedBy(sale.tenders, 'credit'),
    discountMinor: sign * discountMinor,
    soldG: sign * soldG,
    ...(sign === 1 ? { cashSalesMinor: cashMinor, saleCount: 1 } : { voidedCashMinor: cashMinor, voidCount: 1 }),
  });
}
