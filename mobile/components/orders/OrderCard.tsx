import type { Order } from '@butcher/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePendingIds, useRow, useTable } from '@/hooks/core/useBooks';
import { useShop, useToday } from '@/hooks/core/useShop';
import { i18n } from '@/locales';
import { isolate } from '@/utils/format';
import { RecordCard } from '../data/RecordCard';
import { pendingPill, type PillProps } from '../ui/Pill';

export function orderPill({ status, dueDay }: Order, today: string): PillProps {
  if (status !== 'open')
    return { label: i18n.t(`orders.statuses.${status}`), tone: status === 'collected' ? 'success' : 'neutral' };
  return dueDay < today
    ? { label: i18n.t('orders.overdue'), tone: 'danger' }
    : { label: i18n.t('orders.statuses.open'), tone: 'info' };
}

export function OrderCard({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const today = useToday();
  const products = useTable('products').rows;
  const { id, heldMinor, note, status, dueDay } = order;
  const goods = order.lines.flatMap(({ productId, qty }) => {
    const product = products.get(productId);
    return product ? [`${isolate(product.name)} ${formats.qty(qty, product.unit)}`] : [];
  });
  return (
    <RecordCard
      title={useRow('customers', order.customerId)?.name ?? ''}
      figure={heldMinor > 0 ? t('orders.held', { amount: formats.amount(heldMinor) }) : undefined}
      pills={[
        (status !== 'open' || dueDay < today) && orderPill(order, today),
        usePendingIds().has(id) && pendingPill(),
      ]}
      facts={[
        status !== 'open' && { icon: 'calendar', text: formats.day(dueDay) },
        { icon: 'scale', text: goods.join(t('sales.separator')) },
        !!note && { icon: 'knife', text: note },
      ]}
      onPress={() => router.navigate(`/orders/${id}`)}
    />
  );
}
