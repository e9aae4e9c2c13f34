import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/hooks/core/useShop';
import type { StockedProduct } from '@/hooks/products/useProducts';
import { RecordCard } from '../data/RecordCard';
import { stockPill } from './stockPill';

export function StockCard({ stocked }: { stocked: StockedProduct }): ReactElement {
  const { t } = useTranslation();
  const { formats, can } = useShop();
  const { product, level, qty } = stocked;
  const cost = can('seeCosts') && level && formats.price(level.avgCostMinor, product.unit);
  return (
    <RecordCard
      title={product.name}
      figure={formats.qty(qty, product.unit)}
      figureTone={qty < 0 ? 'danger' : 'brand'}
      facts={[!!cost && { icon: 'cash', text: t('inventory.costs', { cost }) }]}
      pills={[stockPill(stocked)]}
      onPress={() => router.navigate(`/inventory/${product.id}`)}
    />
  );
}
