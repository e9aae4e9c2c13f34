import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { LotDetails } from '@/components/slaughter/LotDetails';
import { useRow } from '@/hooks/core/useBooks';
import { useRecord } from '@/hooks/core/useHistory';

export default function LotPage(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const found = useRecord('lots', id);
  const product = useRow('products', id);
  return found.record && product ? (
    <LotDetails lot={found.record} product={product} lookedUp={found.lookedUp} />
  ) : (
    <Screen title={t('lots.title')} source={found} />
  );
}
