import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';

export default function Orders(): ReactElement {
  const { t } = useTranslation();
  return <Screen title={t('menu.orders')} />;
}
