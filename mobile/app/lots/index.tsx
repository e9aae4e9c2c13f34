import { stockLevelId, sumBy, type StockLevel } from '@butcher/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { byId, CardList } from '@/components/data/CardList';
import { RecordCard } from '@/components/data/RecordCard';
import { TotalsStrip } from '@/components/data/TotalsStrip';
import { Screen } from '@/components/layout/Screen';
import { reversedPill } from '@/components/records/Reversal';
import { batchTitle } from '@/components/slaughter/BatchCard';
import { pendingPill } from '@/components/ui/Pill';
import { usePendingIds, useTable } from '@/hooks/core/useBooks';
import { useRecords } from '@/hooks/core/useRecords';
import { useShop } from '@/hooks/core/useShop';
import { usePen } from '@/hooks/slaughter/usePen';

export default function Pen(): ReactElement {
  const { t } = useTranslation();
  const { branch, formats } = useShop();
  const pendingIds = usePendingIds();
  const suppliers = useTable('suppliers').rows;
  const levels = useTable('stockLevels').rows;
  const pen = usePen();
  const lots = useRecords('lots', { branchId: branch.id });
  const levelOf = (id: string): StockLevel | undefined => levels.get(stockLevelId(branch.id, id));
  const totals = [
    { label: t('lots.inPen'), value: String(sumBy(pen, ({ leftCount }) => leftCount)) },
    { label: t('inventory.value'), value: formats.money(sumBy(pen, ({ lot }) => levelOf(lot.id)?.valueMinor ?? 0)) },
  ];
  return (
    <Screen fixed title={t('lots.title')}>
      <CardList
        items={lots}
        keyOf={byId}
        header={pen.length > 0 && <TotalsStrip totals={totals} />}
        renderCard={(lot) => (
          <RecordCard
            title={batchTitle(lot)}
            figure={t('lots.left', { leftCount: levelOf(lot.id)?.qty ?? 0 })}
            figureTone={levelOf(lot.id)?.qty ? 'brand' : 'neutral'}
            pills={[pendingIds.has(lot.id) && pendingPill(), reversedPill(lot.voidReason)]}
            facts={[
              { icon: 'calendar', text: formats.day(lot.day) },
              { icon: 'truck-outline', text: suppliers.get(lot.supplierId)?.name ?? '' },
              { icon: 'cash', text: formats.amount(lot.costMinor) },
            ]}
            onPress={() => router.navigate(`/lots/${lot.id}`)}
          />
        )}
        empty={{ icon: 'fence', message: t('lots.empty') }}
        add={{ label: t('lots.add'), onPress: () => router.navigate('/lots/create') }}
      />
    </Screen>
  );
}
