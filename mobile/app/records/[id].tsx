import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { useRecordPage } from '@/hooks/inventory/useRecordPage';
import { t } from '@/locales';

/** Leads from a line of a ledger to the record behind it. */
export default function RecordLink(): ReactElement {
  const search = useRecordPage(useLocalSearchParams<{ id: string }>().id);
  return search.answer ? <Redirect href={search.answer} /> : <Screen title={t('common.appName')} source={search} />;
}
