import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ProductScreen } from '@/components/products/ProductScreen';

export default function ProductPage(): ReactElement {
  return <ProductScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
