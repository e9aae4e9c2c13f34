import { ANIMAL_TYPES, pooledDressing } from '@butcher/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ActionButton } from '@/components/buttons/ActionButton';
import { PeriodPicker } from '@/components/dashboard/PeriodPicker';
import { byId, CardList } from '@/components/data/CardList';
import { TotalsStrip } from '@/components/data/TotalsStrip';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import { BatchCard } from '@/components/slaughter/BatchCard';
import { DatesFilter, FilterBox } from '@/components/slaughter/FilterBox';
import { usePendingIds } from '@/hooks/core/useBooks';
import { usePeriod } from '@/hooks/core/usePeriod';
import { useShop } from '@/hooks/core/useShop';
import { useBatches, type BatchFilters } from '@/hooks/slaughter/useBatches';
import { useSupplierChoices } from '@/hooks/slaughter/useSupplierChoices';
import { t } from '@/locales';

export default function BatchList(): ReactElement {
  const { branch, formats } = useShop();
  const suppliers = useSupplierChoices();
  const pendingIds = usePendingIds();
  const period = usePeriod('thisMonth');
  const [dated, setDated] = useState(false);
  const [chosen, setChosen] = useState<BatchFilters>({});
  const batches = useBatches({ branchId: branch.id, ...chosen, ...(dated && period.range) });
  const standing = batches.rows.filter(({ status }) => status === 'completed');
  const { carcassWeightG, costMinor } = pooledDressing(standing);
  const filtered = dated || Object.values(chosen).some(Boolean);

  const filterBy = (
    name: 'animalType' | 'supplierId' | 'status',
  ): Omit<Parameters<typeof FilterBox>[0], 'options'> => ({
    label: t(`batches.filters.${name}`),
    allLabel: t(`batches.filters.${name}All`),
    value: chosen[name],
    onChange: (value) => setChosen({ ...chosen, [name]: value }),
  });
  const header = (
    <>
      <Row>
        <ActionButton
          kind="secondary"
          grow={1}
          icon="truck-outline"
          label={t('supplierYields.open')}
          onPress={() => router.push('/batches/suppliers')}
        />
        <ActionButton
          kind="secondary"
          grow={1}
          icon="knife"
          label={t('conversions.title')}
          onPress={() => router.push('/conversions')}
        />
      </Row>
      <Row>
        <FilterBox
          {...filterBy('animalType')}
          options={ANIMAL_TYPES.map((value) => ({ value, label: t(`common.animals.${value}`) }))}
        />
        <FilterBox {...filterBy('supplierId')} options={suppliers} />
      </Row>
      <Row>
        <DatesFilter dated={dated} onChange={setDated} />
        <FilterBox
          {...filterBy('status')}
          options={[
            { value: 'completed', label: t('batches.filters.standing') },
            { value: 'voided', label: t('common.voided') },
          ]}
        />
      </Row>
      {dated && <PeriodPicker period={period} />}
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
      actions={[{ icon: 'tune', label: t('yieldLimits.title'), onPress: () => router.push('/settings/yields') }]}
    >
      <CardList
        items={batches}
        keyOf={byId}
        header={header}
        renderCard={(batch) => <BatchCard batch={batch} pending={pendingIds.has(batch.id)} />}
        empty={{ icon: 'cow', message: t(filtered ? 'batches.noMatches' : 'batches.empty') }}
        add={{ label: t('batches.add'), onPress: () => router.push('/batches/create') }}
      />
    </Screen>
  );
}
