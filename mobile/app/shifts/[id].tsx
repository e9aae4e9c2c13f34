import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { ShiftScreen } from '@/components/shifts/ShiftScreen';
import { useRecord } from '@/hooks/core/useHistory';

export default function ShiftPage(): ReactElement {
  const { t } = useTranslation();
  const found = useRecord('shifts', useLocalSearchParams<{ id: string }>().id);
  if (!found.record) return <Screen title={t('menu.shift')} source={found} />;
  return <ShiftScreen shift={found.record} lookedUp={found.lookedUp} />;
}
