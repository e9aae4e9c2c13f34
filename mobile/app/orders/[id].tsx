import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { OrderScreen } from '@/components/orders/OrderScreen';
import { useRecord } from '@/hooks/core/useHistory';

export default function OrderPage(): ReactElement {
  const { t } = useTranslation();
  const found = useRecord('orders', useLocalSearchParams<{ id: string }>().id);
  return found.record ? (
    <OrderScreen order={found.record} lookedUp={found.lookedUp} />
  ) : (
    <Screen title={t('orders.one')} source={found} />
  );
}
