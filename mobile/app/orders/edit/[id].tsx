import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MissingRecord } from '@/components/layout/MissingRecord';
import { OrderForm } from '@/components/orders/OrderForm';
import { useRow } from '@/hooks/core/useBooks';

export default function EditOrder(): ReactElement {
  const order = useRow('orders', useLocalSearchParams<{ id: string }>().id);
  return order ? <OrderForm order={order} /> : <MissingRecord />;
}
