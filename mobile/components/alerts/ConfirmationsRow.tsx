import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmations } from '@/hooks/alerts/useConfirmations';
import { MenuRow } from '../buttons/MenuRow';

/** The way to what the owner has to confirm. A shop that has none of it never sees this. */
export function ConfirmationsRow(): ReactElement | null {
  const { t } = useTranslation();
  const { waiting, answered } = useConfirmations();
  if (waiting.length + answered.length === 0) return null;
  return (
    <MenuRow
      icon="check-decagram-outline"
      label={t('alerts.confirming.title')}
      pill={waiting.length > 0 ? { label: String(waiting.length), tone: 'warning' } : undefined}
      onPress={() => router.navigate('/alerts/confirm')}
    />
  );
}
