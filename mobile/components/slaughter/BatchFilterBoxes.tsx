import { ANIMAL_TYPES } from '@butcher/domain';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecordFilters } from '@/hooks/core/useRecords';
import { usePartyChoices } from '@/hooks/parties/usePartyChoices';
import type { OptionalPeriod } from '@/hooks/slaughter/useOptionalPeriod';
import { PeriodPicker } from '../dashboard/PeriodPicker';
import { FilterBox } from '../form/FilterBox';
import { SideBySide } from '../layout/SideBySide';
import { Chips } from '../ui/Chips';

export function DatesFilter({ dated, setDated, period }: OptionalPeriod): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Chips
        choices={(['anyDate', 'chosenDates'] as const).map((value) => ({
          value,
          label: t(`batches.filters.${value}`),
        }))}
        selected={dated ? 'chosenDates' : 'anyDate'}
        onPress={(choice) => setDated(choice === 'chosenDates')}
      />
      {dated && <PeriodPicker period={period} />}
    </>
  );
}

export type BatchFilters = Pick<RecordFilters<'batches'>, 'animalType' | 'status' | 'supplierId'>;

interface BatchFilterBoxesProps {
  chosen: BatchFilters;
  onChange(chosen: BatchFilters): void;
}

export function BatchFilterBoxes({ chosen, onChange }: BatchFilterBoxesProps): ReactElement {
  const { t } = useTranslation();
  const suppliers = usePartyChoices('supplier', 'all');
  const bound = (name: keyof BatchFilters): Pick<ComponentProps<typeof FilterBox>, 'value' | 'onChange'> => ({
    value: chosen[name],
    onChange: (value) => onChange({ ...chosen, [name]: value }),
  });
  return (
    <>
      <SideBySide>
        <FilterBox
          grow
          label={t('batches.animal')}
          {...bound('animalType')}
          options={ANIMAL_TYPES.map((value) => ({ value, label: t(`common.animals.${value}`) }))}
        />
        <FilterBox
          grow
          label={t('batches.filters.status')}
          {...bound('status')}
          options={[
            { value: 'completed', label: t('batches.filters.standing') },
            { value: 'voided', label: t('common.voided') },
          ]}
        />
      </SideBySide>
      <FilterBox label={t('batches.supplier')} {...bound('supplierId')} options={suppliers} />
    </>
  );
}
