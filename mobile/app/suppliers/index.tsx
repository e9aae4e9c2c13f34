import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PartyList } from '@/components/parties/PartyList';

export default function Suppliers(): ReactElement {
  const { t } = useTranslation();
  return (
    <PartyList
      kind="supplier"
      actions={[{ icon: 'basket-outline', label: t('purchases.title'), onPress: () => router.navigate('/purchases') }]}
    />
  );
}
