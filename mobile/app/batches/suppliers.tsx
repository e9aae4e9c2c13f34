import { useState, type ReactElement } from 'react';
import { PeriodPicker } from '@/components/dashboard/PeriodPicker';
import { CardList } from '@/components/data/CardList';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import { DatesFilter } from '@/components/slaughter/FilterBox';
import { SupplierYieldCard } from '@/components/slaughter/SupplierYieldCard';
import { AppText } from '@/components/ui/AppText';
import { usePeriod } from '@/hooks/core/usePeriod';
import { useSupplierYields } from '@/hooks/slaughter/useSupplierYields';
import { t } from '@/locales';

export default function SupplierYields(): ReactElement {
  const period = usePeriod('thisMonth');
  const [dated, setDated] = useState(false);
  const yields = useSupplierYields(dated ? period.range : {});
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
            <Row>
              <DatesFilter dated={dated} onChange={setDated} />
            </Row>
            {dated && <PeriodPicker period={period} />}
          </>
        }
        renderCard={(row) => (
          <SupplierYieldCard row={row} rivals={yields.rows.filter(({ animalType }) => animalType === row.animalType)} />
        )}
        empty={{ icon: 'truck-outline', message: t('supplierYields.empty') }}
      />
    </Screen>
  );
}
