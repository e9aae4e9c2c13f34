import { pooledDressing } from '@butcher/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/buttons/ActionButton';
import { byId, CardList } from '@/components/data/CardList';
import { TotalsStrip } from '@/components/data/TotalsStrip';
import { Screen } from '@/components/layout/Screen';
import { SideBySide } from '@/components/layout/SideBySide';
import { BatchCard } from '@/components/slaughter/BatchCard';
import { BatchFilterLine, type BatchFilters } from '@/components/slaughter/BatchFilterLine';
import { usePendingIds } from '@/hooks/core/useBooks';
import { useOptionalPeriod } from '@/hooks/core/usePeriod';
import { useRecords } from '@/hooks/core/useRecords';
import { useShop } from '@/hooks/core/useShop';

export default function BatchList(): ReactElement {
  const { t } = useTranslation();
  const { branch, formats, can } = useShop();
  const pendingIds = usePendingIds();
  const period = useOptionalPeriod();
  const [filtering, setFiltering] = useState(false);

  const [chosen, setChosen] = useState<BatchFilters>({});
  const batches = useRecords('batches', { branchId: branch.id, ...chosen, ...period.limits });
  const standing = batches.rows.filter(({ status }) => status === 'completed');
  const { carcassWeightG, costMinor } = pooledDressing(standing);
  const filtered = period.dated || Object.values(chosen).some(Boolean);

  const filter = { icon: 'filter-variant', label: t('common.filter'), onPress: () => setFiltering(true) } as const;
  const header = (
    <>
      <SideBySide>
        {can('seeReports') && (
          <ActionButton
            kind="secondary"
            grow={1}
            icon="truck-outline"
            label={t('supplierYields.open')}
            onPress={() => router.navigate('/batches/suppliers')}
          />
        )}
        <ActionButton
          kind="secondary"
          grow={1}
          icon="knife"
          label={t('conversions.title')}
          onPress={() => router.navigate('/conversions')}
        />
      </SideBySide>
      {filtering && <BatchFilterLine period={period} chosen={chosen} onChange={setChosen} />}
      {standing.length > 0 && (
        <TotalsStrip
          totals={[
            { label: t('batches.listed'), value: String(standing.length) },
            { label: t('batches.carcassWeight'), value: formats.weight(carcassWeightG) },
            { label: t('batches.cost'), value: formats.amount(costMinor) },
          ]}
        />
      )}
    </>
  );

  return (
    <Screen
      fixed
      title={t('menu.batches')}
      actions={[
        ...(filtering ? [] : [filter]),
        ...(can('manageBusiness')
          ? [
              {
                icon: 'bell-cog-outline' as const,
                label: t('yieldLimits.title'),
                onPress: () => router.navigate('/settings/yields'),
              },
            ]
          : []),
      ]}
    >
      <CardList
        items={batches}
        keyOf={byId}
        header={header}
        renderCard={(batch) => <BatchCard batch={batch} pending={pendingIds.has(batch.id)} />}
        empty={{ icon: 'cow', message: t(filtered ? 'batches.noMatches' : 'batches.empty') }}
        add={{ label: t('batches.add'), onPress: () => router.navigate('/batches/create') }}
      />
    </Screen>
  );
}
