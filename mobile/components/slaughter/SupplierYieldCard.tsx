import type { SupplierYield } from '@butcher/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRow } from '@/hooks/core/useBooks';
import type { DayRange } from '@/hooks/core/usePeriod';
import { useShop } from '@/hooks/core/useShop';
import { RecordCard } from '../data/RecordCard';
import { Section } from '../layout/Section';
import { SupplierYieldChart } from './SupplierYieldChart';

/** `rivals` are all the suppliers of the same animal, cheapest first. The first one carries the animal's heading. */
export function SupplierYieldCard({
  row,
  rivals,
  range,
}: {
  row: SupplierYield;
  rivals: SupplierYield[];
  range: Partial<DayRange>;
}): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const supplier = useRow('suppliers', row.supplierId);
  const cheapest = rivals.length > 1 && row.costPerCarcassKgMinor === rivals[0]?.costPerCarcassKgMinor;
  return (
    <Section title={row === rivals[0] ? t(`common.animals.${row.animalType}`) : undefined}>
      <RecordCard
        title={supplier?.name ?? ''}
        figure={formats.price(row.costPerCarcassKgMinor ?? 0, 'kg')}
        pills={[cheapest && { label: t('supplierYields.cheapest'), tone: 'success' }]}
        facts={[
          { icon: 'scale', text: t('supplierYields.yield', { percent: formats.percent(row.yieldPct ?? 0) }) },
          { icon: 'cash', text: t('supplierYields.live', { price: formats.price(row.costPerLiveKgMinor ?? 0, 'kg') }) },
          { icon: 'cow', text: t('supplierYields.basis', { batches: row.batchCount, heads: row.headCount }) },
        ]}
        onPress={() => router.navigate(`/suppliers/${row.supplierId}`)}
      >
        <SupplierYieldChart row={row} range={range} />
      </RecordCard>
    </Section>
  );
}
