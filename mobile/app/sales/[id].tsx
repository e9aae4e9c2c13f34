import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack, Screen } from '@/components/layout/Screen';
import { SaleCorrections } from '@/components/sales/SaleCorrections';
import { SaleDetails } from '@/components/sales/SaleDetails';
import { EmptyState } from '@/components/ui/EmptyState';
import { useRecord } from '@/hooks/core/useHistory';
import { saleTitle } from '@/utils/receipt';

export default function SalePage(): ReactElement {
  const { t } = useTranslation();
  const found = useRecord('sales', useLocalSearchParams<{ id: string }>().id);
  const sale = found.record;
  // A cashier's own return leads here, and may be of anyone's sale.
  if (found.forbidden)
    return (
      <Screen title={t('menu.sales')}>
        <EmptyState
          icon="lock-outline"
          message={t('sales.colleagues')}
          action={{ label: t('common.close'), onPress: goBack }}
        />
      </Screen>
    );

  return (
    <Screen title={sale ? saleTitle(sale) : t('menu.sales')} source={found}>
      {sale && <SaleDetails sale={sale} />}
      {sale && <SaleCorrections sale={sale} lookedUp={found.lookedUp} />}
    </Screen>
  );
}
