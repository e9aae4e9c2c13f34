import { sumBy, type CostedQty } from '@butcher/domain';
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
import { productName } from '@/utils/productName';

export default function ConversionList(): ReactElement {
  const { t } = useTranslation();
  const { branch, formats } = useShop();
  const products = useTable('products');
  const pendingIds = usePendingIds();
  const conversions = useRecords('conversions', { branchId: branch.id });
  const names = (lines: CostedQty[]): string =>
    lines.map(({ productId }) => productName(products.rows.get(productId))).join(' · ');
  return (
    <Screen fixed title={t('conversions.title')}>
      <CardList
        items={conversions}
        keyOf={byId}
        renderCard={({ id, inputs, outputs, day, voidReason }) => (
          <RecordCard
            title={names(inputs)}
            figure={formats.amount(sumBy(inputs, ({ costMinor }) => costMinor))}
            figureTone={voidReason ? 'neutral' : 'brand'}
            pills={[pendingIds.has(id) && pendingPill(), reversedPill(voidReason)]}
            facts={[
              { icon: 'calendar', text: formats.day(day) },
              { icon: 'arrow-right', text: names(outputs) },
            ]}
            onPress={() => router.navigate(`/conversions/${id}`)}
          />
        )}
        empty={{ icon: 'knife', message: t('conversions.empty') }}
        add={{ label: t('conversions.add'), onPress: () => router.navigate('/conversions/create') }}
      />
    </Screen>
  );
}
