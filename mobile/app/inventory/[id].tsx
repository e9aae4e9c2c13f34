import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ProductStock } from '@/components/inventory/ProductStock';
import { MissingRecord } from '@/components/layout/MissingRecord';
import { useStockedProduct } from '@/hooks/products/useProducts';

export default function StockPage(): ReactElement {
  const stocked = useStockedProduct(useLocalSearchParams<{ id: string }>().id);
  return stocked ? <ProductStock stocked={stocked} /> : <MissingRecord />;
}
