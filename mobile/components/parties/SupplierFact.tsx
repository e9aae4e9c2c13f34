import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRow } from '@/hooks/core/useBooks';
import { useShop } from '@/hooks/core/useShop';
import { Fact } from '../data/Fact';

/** Names a record's supplier, and leads to the account for someone who may see it. */
export function SupplierFact({ supplierId }: { supplierId: string | null }): ReactElement {
  const { t } = useTranslation();
  const { can } = useShop();
  const supplier = useRow('suppliers', supplierId);
  const open = (): void => router.navigate(`/suppliers/${supplierId}`);
  return (
    <Fact label={t('purchases.supplier')} value={supplier?.name} onPress={can('manageAccounts') ? open : undefined} />
  );
}
