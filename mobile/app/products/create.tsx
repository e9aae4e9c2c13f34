import type { ReactElement } from 'react';
import { ProductForm } from '@/components/products/ProductForm';

export default function NewProduct(): ReactElement {
  return <ProductForm />;
}
