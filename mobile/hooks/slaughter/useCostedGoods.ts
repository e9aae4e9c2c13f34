import {
  cutMargin,
  totalMargin,
  withoutVat,
  type CostedQty,
  type CutMargin,
  type Margin,
  type Product,
} from '@butcher/domain';
import { useTable } from '../core/useBooks';
import { useShop } from '../core/useShop';

export type CostedGoods = CostedQty & { product: Product; margin: CutMargin };

/** A saved record's lines, at the cost that they were given then and the price that they have today. */
export function useCostedGoods<Line extends CostedQty>(
  lines: Line[],
): { goods: (Line & CostedGoods)[]; total: Margin } {
  const { settings } = useShop();
  const products = useTable('products');
  const goods = lines.flatMap((line) => {
    const product = products.rows.get(line.productId);
    return product
      ? [{ ...line, product, margin: cutMargin(withoutVat(product, settings), line.qty, line.costMinor) }]
      : [];
  });
  return { goods, total: totalMargin(goods.map(({ margin }) => margin)) };
}
