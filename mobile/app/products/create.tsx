import type { Product } from '@butcher/domain';
import { useState, type ReactElement } from 'react';
import { ProductForm } from '@/components/products/ProductForm';

export default function NewProduct(): ReactElement {
  const [last, setLast] = useState<Product>();
  // The next one is most likely of the same kind.
  return (
    <ProductForm key={last?.id} start={last && { unit: last.unit, category: last.category }} onAnother={setLast} />
  );
}
