import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PurchaseForm } from '@/components/purchases/PurchaseForm';

export default function NewPurchase(): ReactElement {
  return <PurchaseForm supplierId={useLocalSearchParams<{ supplierId?: string }>().supplierId} />;
}
