import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRows } from '@/hooks/core/useBooks';
import { useShop, useToday } from '@/hooks/core/useShop';
import { MenuRow } from '../buttons/MenuRow';

/** On Home, while any order of the branch is due or overdue. */
export function OrdersDue(): ReactElement | null {
  const { t } = useTranslation();
  const branchId = useShop().branch.id;
  const today = useToday();
  const due = useRows('orders').filter(
    (order) => order.branchId === branchId && order.status === 'open' && order.dueDay <= today,
  );
  if (due.length === 0) return null;
  const pill = { label: String(due.length), tone: 'warning' } as const;
  return (
    <MenuRow
      icon="clipboard-text-clock-outline"
      label={t('orders.dueToday')}
      pill={pill}
      onPress={() => router.navigate('/orders')}
    />
  );
}
