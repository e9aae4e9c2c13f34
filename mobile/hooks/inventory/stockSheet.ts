import { compareText, hasOwnStock, sumBy } from '@butcher/domain';
import { z } from 'zod';
import { blankOr, typedQty } from '@/utils/formFields';
import type { StockedProduct } from '../products/useProducts';
import { typedLine, type Catalogue, type TypedLine } from '../slaughter/cutLines';

/** A line for every product that can be on a shelf, by category, with what a draft already holds. */
export function sheetLines(stock: StockedProduct[], typed: TypedLine[] = []): TypedLine[] {
  const earlier = new Map(typed.map((line) => [line.productId, line]));
  return stock
    .filter(({ product, qty }) => (hasOwnStock(product) && !product.archived) || qty !== 0)
    .sort((a, b) => compareText(a.product.category ?? '', b.product.category ?? ''))
    .map(({ product }) => earlier.get(product.id) ?? typedLine(product.id));
}

/** The lines that have a figure, in grams or pieces. `rule` says whether zero is one. */
export function sheetSchema(
  catalogue: Catalogue,
  rule: z.ZodNumber,
): z.ZodType<{ productId: string; qty: number }[], TypedLine[]> {
  const byUnit = { kg: blankOr(typedQty('kg', rule)), piece: blankOr(typedQty('piece', rule)) };
  const line = z.custom<TypedLine>().transform((typed, context) => {
    const { productId, weighings } = typed;
    const unit = catalogue.get(productId)?.unit ?? 'kg';
    const field = unit === 'kg' ? 'weightG' : 'pieces';
    const { data = null, error } = byUnit[unit].safeParse(typed[field]);
    if (error) context.addIssue({ code: 'custom', path: [field], message: error.issues[0]?.message });
    const trays = unit === 'kg' ? weighings : [];
    return data === null && trays.length === 0
      ? []
      : [{ productId, qty: sumBy(trays, (grams) => grams) + (data ?? 0) }];
  });
  return z.array(line).transform((lines) => lines.flat());
}
