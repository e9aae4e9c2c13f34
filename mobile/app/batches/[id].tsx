import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { BatchCorrection } from '@/components/slaughter/BatchCorrection';
import { BatchDetails } from '@/components/slaughter/BatchDetails';
import { useRecord } from '@/hooks/core/useHistory';

export default function BatchPage(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const found = useRecord('batches', id);
  const { record: batch } = found;
  return (
    // Drawn afresh from the top once corrected or voided, where it says what that changed.
    <Screen key={`${id} ${batch?.status}`} title={t('batches.one')} source={found}>
      {batch && (
        <>
          <BatchDetails batch={batch} />
          <BatchCorrection batch={batch} lookedUp={found.lookedUp} />
        </>
      )}
    </Screen>
  );
}
