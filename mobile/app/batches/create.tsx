import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { BatchEntry } from '@/components/slaughter/BatchEntry';
import { useRecord } from '@/hooks/core/useHistory';
import { t } from '@/locales';

function Reentry({ id }: { id: string }): ReactElement {
  const found = useRecord('batches', id);
  return found.record ? <BatchEntry replacing={found.record} /> : <Screen title={t('batches.one')} source={found} />;
}

export default function NewBatch(): ReactElement {
  const { from } = useLocalSearchParams<{ from?: string }>();
  return from ? <Reentry id={from} /> : <BatchEntry />;
}
