import type { Sale, SaleLine, Unit } from '@butcher/domain';
import { t } from '@/locales';
import { leftToRight } from '@/utils/format';
import { useTable } from '../core/useBooks';

/** The server numbers a sale, so until it has arrived there its code names it. */
export function saleTitle({ number, code }: Sale): string {
  return t('sales.named', { name: leftToRight(number > 0 ? `#${number}` : code.toUpperCase()) });
}

export type NamedLine = SaleLine & { name: string; unit: Unit };

export function useNamedLines(sale: Sale): NamedLine[] {
  const products = useTable('products').rows;
  return sale.lines.map((line) => {
    const { name, unit } = products.get(line.productId) ?? { name: t('sales.unknownProduct'), unit: 'kg' };
    return { ...line, name, unit };
  });
}
