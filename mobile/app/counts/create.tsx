import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftScreen, SaveFault } from '@/components/form/DraftScreen';
import { StockSheet } from '@/components/inventory/StockSheet';
import { AppText } from '@/components/ui/AppText';
import { useCountSheet } from '@/hooks/inventory/useCountSheet';

export default function CountSheet(): ReactElement {
  const { t } = useTranslation();
  const form = useCountSheet((id) => router.replace(`/counts/${id}`));
  return (
    <DraftScreen
      title={t('counts.add')}
      form={form}
      status={<SaveFault control={form.control} missing={!form.isDirty && t('counts.needsLine')} />}
    >
      <AppText size="small" tone="neutral">
        {t('counts.hint')}
      </AppText>
      <StockSheet form={form} />
    </DraftScreen>
  );
}
