import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { PartyList } from '@/components/parties/PartyList';
import { t } from '@/locales';

export default function Suppliers(): ReactElement {
  return (
    <PartyList
      kind="supplier"
      actions={[{ icon: 'basket-outline', label: t('purchases.title'), onPress: () => router.navigate('/purchases') }]}
    />
  );
}
