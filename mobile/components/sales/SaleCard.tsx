import type { Sale } from '@butcher/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePendingIds } from '@/hooks/core/useBooks';
import { useShop, useToday } from '@/hooks/core/useShop';
import { useNamedLines } from '@/hooks/sales/useSaleWording';
import { listOf } from '@/utils/format';
import { saleTitle } from '@/utils/receipt';
import { RecordCard } from '../data/RecordCard';
import { pendingPill, type PillProps } from '../ui/Pill';

export function useSalePills(sale: Sale): (PillProps | false)[] {
  const { t } = useTranslation();
  return [
    usePendingIds().has(sale.id) && pendingPill(),
    sale.status === 'voided' && { label: t('common.voided'), tone: 'danger' },
    sale.lines.some((line) => line.returnedQty > 0) && { label: t('sales.hasReturn'), tone: 'info' },
    sale.earlierPayments.length > 0 && { label: t('retender.changed'), tone: 'warning' },
    sale.late && { label: t('sales.late'), tone: 'warning' },
  ];
}

/** It opens the sale's page, unless given something else to do. */
export function SaleCard({ sale, onPress }: { sale: Sale; onPress?(): void }): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const names = new Set(useNamedLines(sale).map((line) => line.name));
  const when = sale.day === useToday() ? formats.time(sale.createdAt) : formats.dateTime(sale.createdAt);
  return (
    <RecordCard
      title={listOf([...names])}
      figure={formats.amount(sale.totalMinor)}
      figureTone={sale.status === 'voided' ? 'neutral' : 'brand'}
      pills={useSalePills(sale)}
      facts={[
        { icon: 'receipt-text-outline', text: saleTitle(sale) },
        { icon: 'clock-outline', text: when },
        { icon: 'wallet-outline', text: sale.tenders.map(({ method }) => t(`common.methods.${method}`)).join(' + ') },
      ]}
      onPress={onPress ?? (() => router.navigate(`/sales/${sale.id}`))}
    />
  );
}
