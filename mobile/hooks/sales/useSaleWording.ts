import type { Sale, SaleLine, Tender, Unit } from '@butcher/domain';
import { useTranslation } from 'react-i18next';
import { i18n } from '@/locales';
import type { Formats } from '@/utils/format';
import { useTable } from '../core/useBooks';

export function tenderWords(tenders: Tender[], formats: Formats): string {
  return tenders
    .map(({ method, amountMinor }) => `${i18n.t(`common.methods.${method}`)} ${formats.amount(amountMinor)}`)
    .join(' + ');
}

export type NamedLine = SaleLine & { name: string; unit: Unit };

export function useNamedLines(sale: Sale): NamedLine[] {
  const { t } = useTranslation();
  const products = useTable('products').rows;
  return sale.lines.map((line) => {
    const { name, unit } = products.get(line.productId) ?? { name: t('sales.unknownProduct'), unit: 'kg' };
    return { ...line, name, unit };
  });
}
