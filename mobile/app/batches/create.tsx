import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { BatchEntry } from '@/components/slaughter/BatchEntry';
import { useRecord } from '@/hooks/core/useHistory';

function Reentry({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const found = useRecord('batches', id);
  return found.record ? <BatchEntry replacing={found.record} /> : <Screen title={t('batches.one')} source={found} />;
}

export default function NewBatch(): ReactElement {
  const { from, lot } = useLocalSearchParams<{ from?: string; lot?: string }>();
  return from ? <Reentry id={from} /> : <BatchEntry lotId={lot} />;
}
