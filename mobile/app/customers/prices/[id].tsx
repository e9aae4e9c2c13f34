import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MissingRecord } from '@/components/layout/MissingRecord';
import { OwnPricesForm } from '@/components/parties/OwnPricesForm';
import { useRow } from '@/hooks/core/useBooks';

export default function CustomerPrices(): ReactElement {
  const customer = useRow('customers', useLocalSearchParams<{ id: string }>().id);
  return customer ? <OwnPricesForm customer={customer} /> : <MissingRecord />;
}
