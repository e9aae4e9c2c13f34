import type { StockedProduct } from '@/hooks/products/useProducts';
import { i18n } from '@/locales';
import type { PillProps } from '../ui/Pill';

export function stockPill({ product, qty, low }: StockedProduct): PillProps | null {
  if (qty < 0) return { label: i18n.t('inventory.belowZero'), tone: 'danger' };
  if (product.archived) return { label: i18n.t('common.archived'), tone: 'neutral' };
  return low ? { label: i18n.t(qty === 0 ? 'inventory.none' : 'inventory.low'), tone: 'warning' } : null;
}
