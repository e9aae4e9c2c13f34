import type { ReactElement } from 'react';
import { PurchaseForm } from '@/components/purchases/PurchaseForm';

export default function OpeningStock(): ReactElement {
  return <PurchaseForm opening />;
}
