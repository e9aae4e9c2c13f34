import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '@/components/data/CardList';
import { FilterLine } from '@/components/filters/FilterLine';
import { PeriodFilter } from '@/components/filters/PeriodFilter';
import { Screen } from '@/components/layout/Screen';
import { SupplierYieldCard } from '@/components/slaughter/SupplierYieldCard';
import { AppText } from '@/components/ui/AppText';
import { useOptionalPeriod } from '@/hooks/core/usePeriod';
import { useSupplierYields } from '@/hooks/slaughter/useSupplierYields';

export default function SupplierYields(): ReactElement {
  const { t } = useTranslation();
  const period = useOptionalPeriod();
  const yields = useSupplierYields(period.limits);
  return (
    <Screen fixed title={t('supplierYields.title')}>
      <CardList
        items={yields}
        keyOf={({ animalType, supplierId }) => animalType + supplierId}
        header={
          <>
            <AppText size="small" tone="neutral">
              {t('supplierYields.intro')}
            </AppText>
            <FilterLine>
              <PeriodFilter period={period} />
            </FilterLine>
          </>
        }
        renderCard={(row) => (
          <SupplierYieldCard
            row={row}
            range={period.limits}
            rivals={yields.rows.filter(({ animalType }) => animalType === row.animalType)}
          />
        )}
        empty={{ icon: 'truck-outline', message: t('supplierYields.empty') }}
      />
    </Screen>
  );
}
