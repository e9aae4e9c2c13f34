import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { ShiftScreen } from '@/components/shifts/ShiftScreen';
import { useRecord } from '@/hooks/core/useHistory';
import { t } from '@/locales';

export default function ShiftPage(): ReactElement {
  const found = useRecord('shifts', useLocalSearchParams<{ id: string }>().id);
  if (!found.record) return <Screen title={t('menu.shift')} source={found} />;
  return <ShiftScreen shift={found.record} lookedUp={found.lookedUp} />;
}
