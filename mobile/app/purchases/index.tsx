import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { byId, CardList } from '@/components/data/CardList';
import { RecordCard } from '@/components/data/RecordCard';
import { Screen } from '@/components/layout/Screen';
import { reversedPill } from '@/components/records/Reversal';
import { pendingPill } from '@/components/ui/Pill';
import { usePendingIds, useTable } from '@/hooks/core/useBooks';
import { useRecords } from '@/hooks/core/useRecords';
import { useShop } from '@/hooks/core/useShop';

export default function PurchaseList(): ReactElement {
  const { t } = useTranslation();
  const { branch, formats } = useShop();
  const suppliers = useTable('suppliers');
  const products = useTable('products');
  const pendingIds = usePendingIds();
  const purchases = useRecords('purchases', { branchId: branch.id });

  return (
    <Screen fixed title={t('purchases.title')}>
      <CardList
        items={purchases}
        keyOf={byId}
        renderCard={({ id, supplierId, lines, totalMinor, createdAt, voidReason }) => (
          <RecordCard
            title={suppliers.rows.get(supplierId ?? '')?.name ?? t('purchases.opening')}
            figure={formats.amount(totalMinor)}
            figureTone={voidReason ? 'neutral' : 'brand'}
            facts={[
              { icon: 'calendar', text: formats.dateTime(createdAt) },
              { icon: 'tag-outline', text: lines.map((line) => products.rows.get(line.productId)?.name).join(' · ') },
            ]}
            pills={[pendingIds.has(id) && pendingPill(), reversedPill(voidReason)]}
            onPress={() => router.navigate(`/purchases/${id}`)}
          />
        )}
        empty={{ icon: 'basket-outline', message: t('purchases.empty') }}
        add={{ label: t('purchases.add'), onPress: () => router.navigate('/purchases/create') }}
      />
    </Screen>
  );
}
