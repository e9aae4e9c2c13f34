import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MissingRecord } from '@/components/layout/MissingRecord';
import { ProductForm } from '@/components/products/ProductForm';
import { useRow } from '@/hooks/core/useBooks';

export default function EditProduct(): ReactElement {
  const product = useRow('products', useLocalSearchParams<{ id: string }>().id);
  return product ? <ProductForm product={product} /> : <MissingRecord />;
}
