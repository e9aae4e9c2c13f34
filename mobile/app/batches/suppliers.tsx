import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '@/components/data/CardList';
import { Screen } from '@/components/layout/Screen';
import { DatesFilter } from '@/components/slaughter/BatchFilterBoxes';
import { SupplierYieldCard } from '@/components/slaughter/SupplierYieldCard';
import { AppText } from '@/components/ui/AppText';
import { useOptionalPeriod } from '@/hooks/slaughter/useOptionalPeriod';
import { useSupplierYields } from '@/hooks/slaughter/useSupplierYields';

export default function SupplierYields(): ReactElement {
  const { t } = useTranslation();
  const dates = useOptionalPeriod();
  const yields = useSupplierYields(dates.range);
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
            <DatesFilter {...dates} />
          </>
        }
        renderCard={(row) => (
          <SupplierYieldCard
            row={row}
            range={dates.range}
            rivals={yields.rows.filter(({ animalType }) => animalType === row.animalType)}
          />
        )}
        empty={{ icon: 'truck-outline', message: t('supplierYields.empty') }}
      />
    </Screen>
  );
}
