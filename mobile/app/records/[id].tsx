import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { useRecordPage } from '@/hooks/inventory/useRecordPage';

/** Leads from a line of a ledger to the record behind it. */
export default function RecordLink(): ReactElement {
  const { t } = useTranslation();
  const search = useRecordPage(useLocalSearchParams<{ id: string }>().id);
  return search.answer ? <Redirect href={search.answer} /> : <Screen title={t('common.appName')} source={search} />;
}
