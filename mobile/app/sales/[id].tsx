import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { SaleCorrections } from '@/components/sales/SaleCorrections';
import { SaleDetails } from '@/components/sales/SaleDetails';
import { useRecord } from '@/hooks/core/useHistory';
import { saleTitle } from '@/hooks/sales/useSaleWording';
import { t } from '@/locales';

export default function SalePage(): ReactElement {
  const found = useRecord('sales', useLocalSearchParams<{ id: string }>().id);
  const sale = found.record;
  return (
    <Screen title={sale ? saleTitle(sale) : t('menu.sales')} source={found}>
      {sale && <SaleDetails sale={sale} />}
      {sale && <SaleCorrections sale={sale} lookedUp={found.lookedUp} />}
    </Screen>
  );
}
