import { ANIMAL_TYPES } from '@butcher/domain';
import type { ReactElement } from 'react';
import type { BatchFilters } from '@/hooks/slaughter/useBatches';
import { useSupplierChoices } from '@/hooks/slaughter/useSupplierChoices';
import { t } from '@/locales';
import { Row } from '../layout/Row';
import { DatesFilter, FilterBox, type FilterBoxProps } from './FilterBox';

interface BatchFilterBoxesProps {
  chosen: BatchFilters;
  setChosen(chosen: BatchFilters): void;
  dated: boolean;
  setDated(dated: boolean): void;
}

export function BatchFilterBoxes({ chosen, setChosen, dated, setDated }: BatchFilterBoxesProps): ReactElement {
  const suppliers = useSupplierChoices();
  const filterBy = (name: 'animalType' | 'supplierId' | 'status'): Omit<FilterBoxProps, 'options'> => ({
    label: t(`batches.filters.${name}`),
    allLabel: t(`batches.filters.${name}All`),
    value: chosen[name],
    onChange: (value) => setChosen({ ...chosen, [name]: value }),
  });
  return (
    <>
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
    </>
  );
}
