import { dressingFigures, type SupplierYield } from '@butcher/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DayRange } from '@/hooks/core/usePeriod';
import { useRecords } from '@/hooks/core/useRecords';
import { useShop } from '@/hooks/core/useShop';
import { listOf } from '@/utils/format';
import { TrendChart } from '../dashboard/TrendChart';

const MOST_POINTS = 30;
const LABELLED_POINTS = 4;

/** One supplier's yield from one animal, batch by batch. A single batch makes no line. */
export function SupplierYieldChart({
  row: { supplierId, animalType },
  range,
}: {
  row: SupplierYield;
  range: Partial<DayRange>;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formats } = useShop();
  const { rows } = useRecords('batches', { supplierId, animalType, status: 'completed', ...range }, MOST_POINTS);
  const batches = rows.slice(0, MOST_POINTS).reverse();
  if (batches.length < 2) return null;
  const yields = batches.map((batch) => dressingFigures(batch).yieldPct ?? 0);
  const labelStep = Math.ceil(batches.length / LABELLED_POINTS);
  return (
    <TrendChart
      description={t('supplierYields.trend', { yields: listOf(yields.map(formats.percent)) })}
      formatValue={(tenths) => `${tenths / 10}%`}
      points={batches.map(({ day }, index) => ({
        label: index % labelStep === 0 ? `${Number(day.slice(8))}/${Number(day.slice(5, 7))}` : '',
        value: Math.round((yields[index] ?? 0) * 10),
      }))}
    />
  );
}
