import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { CloseShiftScreen } from '@/components/shifts/CloseShiftScreen';
import { useRecord } from '@/hooks/core/useHistory';
import { t } from '@/locales';

export default function CloseShiftPage(): ReactElement {
  const found = useRecord('shifts', useLocalSearchParams<{ id: string }>().id);
  if (!found.record) return <Screen title={t('closing.close')} source={found} />;
  return <CloseShiftScreen shift={found.record} lookedUp={found.lookedUp} />;
}
