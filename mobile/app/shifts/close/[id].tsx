import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { CloseShiftScreen } from '@/components/shifts/CloseShiftScreen';
import { useRecord } from '@/hooks/core/useHistory';

export default function CloseShiftPage(): ReactElement {
  const { t } = useTranslation();
  const found = useRecord('shifts', useLocalSearchParams<{ id: string }>().id);
  if (!found.record) return <Screen title={t('closing.close')} source={found} />;
  return <CloseShiftScreen shift={found.record} lookedUp={found.lookedUp} />;
}
