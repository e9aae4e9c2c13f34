import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { OrderForm } from '@/components/orders/OrderForm';

export default function NewOrder(): ReactElement {
  return <OrderForm customerId={useLocalSearchParams<{ customerId?: string }>().customerId} />;
}
