import { countedMinor, sumBy } from '@butcher/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { byId, CardList } from '@/components/data/CardList';
import { RecordCard } from '@/components/data/RecordCard';
import { Screen } from '@/components/layout/Screen';
import { reversedPill } from '@/components/records/Reversal';
import { pendingPill } from '@/components/ui/Pill';
import { usePendingIds } from '@/hooks/core/useBooks';
import { useRecords } from '@/hooks/core/useRecords';
import { usePersonName, useShop } from '@/hooks/core/useShop';
import { signed } from '@/utils/format';

export default function CountList(): ReactElement {
  const { t } = useTranslation();
  const { branch, formats } = useShop();
  const personName = usePersonName();
  const pendingIds = usePendingIds();
  return (
    <Screen fixed title={t('counts.title')}>
      <CardList
        items={useRecords('takes', { branchId: branch.id })}
        keyOf={byId}
        renderCard={({ id, lines, createdAt, createdBy, voidReason }) => (
          <RecordCard
            title={formats.dateTime(createdAt)}
            figure={signed(sumBy(lines, countedMinor), formats.amount)}
            figureTone={voidReason ? 'neutral' : sumBy(lines, countedMinor) < 0 ? 'danger' : 'brand'}
            pills={[pendingIds.has(id) && pendingPill(), reversedPill(voidReason)]}
            facts={[
              { icon: 'format-list-checks', text: t('counts.products', { products: lines.length }) },
              { icon: 'account-outline', text: personName(createdBy) },
            ]}
            onPress={() => router.navigate(`/counts/${id}`)}
          />
        )}
        empty={{ icon: 'clipboard-list-outline', message: t('counts.empty') }}
        add={{ label: t('counts.add'), onPress: () => router.navigate('/counts/create') }}
      />
    </Screen>
  );
}
