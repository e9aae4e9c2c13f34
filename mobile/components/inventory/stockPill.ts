import type { StockedProduct } from '@/hooks/products/useProducts';
import { t } from '@/locales';
import type { PillProps } from '../ui/Pill';

export function stockPill({ product, qty, low }: StockedProduct): PillProps | null {
  if (qty < 0) return { label: t('inventory.belowZero'), tone: 'danger' };
  if (product.archived) return { label: t('common.archived'), tone: 'neutral' };
  return low ? { label: t(qty === 0 ? 'inventory.none' : 'inventory.low'), tone: 'warning' } : null;
}
