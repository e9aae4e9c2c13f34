import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useShop } from '@/hooks/core/useShop';
import type { StockedProduct } from '@/hooks/products/useProducts';
import { t } from '@/locales';
import { RecordCard } from '../data/RecordCard';
import { stockPill } from './stockPill';

export function StockCard({ stocked }: { stocked: StockedProduct }): ReactElement {
  const { formats, isOwner } = useShop();
  const { product, level, qty } = stocked;
  const cost = isOwner && level && formats.price(level.avgCostMinor, product.unit);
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
