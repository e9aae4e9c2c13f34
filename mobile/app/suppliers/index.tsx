import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { importAction } from '@/components/firstDay/firstDayActions';
import { PartyList } from '@/components/parties/PartyList';

export default function Suppliers(): ReactElement {
  const { t } = useTranslation();
  return (
    <PartyList
      kind="supplier"
      actions={[
        importAction('suppliers'),
        { icon: 'basket-outline', label: t('purchases.title'), onPress: () => router.navigate('/purchases') },
      ]}
    />
  );
}
