import { gramsOf, sumBy } from '@butcher/domain';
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
import { isolate } from '@/utils/format';

export default function VanLoadList(): ReactElement {
  const { t } = useTranslation();
  const { branch, formats } = useShop();
  const branches = useTable('branches').rows;
  const products = useTable('products').rows;
  const pendingIds = usePendingIds();
  return (
    <Screen fixed title={t('van.title')}>
      <CardList
        items={useRecords('vanLoads', { branchId: branch.id })}
        keyOf={byId}
        renderCard={({ id, lines, toBranchId, day, voidReason }) => (
          <RecordCard
            title={t('van.to', { branch: isolate(branches.get(toBranchId)?.name ?? '') })}
            figure={formats.weight(
              sumBy(lines, ({ productId, qty }) => gramsOf(qty, products.get(productId)?.unit ?? 'kg')),
            )}
            figureTone={voidReason ? 'neutral' : 'brand'}
            pills={[pendingIds.has(id) && pendingPill(), reversedPill(voidReason)]}
            facts={[
              { icon: 'calendar', text: formats.day(day) },
              { icon: 'format-list-checks', text: t('counts.products', { products: lines.length }) },
            ]}
            onPress={() => router.navigate(`/van-loads/${id}`)}
          />
        )}
        empty={{ icon: 'truck-delivery-outline', message: t('van.empty') }}
        add={{ label: t('van.add'), onPress: () => router.navigate('/van-loads/create') }}
      />
    </Screen>
  );
}
