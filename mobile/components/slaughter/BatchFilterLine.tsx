import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OptionalPeriod } from '@/hooks/core/usePeriod';
import type { RecordFilters } from '@/hooks/core/useRecords';
import { usePartyChoices } from '@/hooks/parties/usePartyChoices';
import { ChoiceFilter, type Narrowing } from '../filters/ChoiceFilter';
import { FilterLine } from '../filters/FilterLine';
import { PeriodFilter } from '../filters/PeriodFilter';
import { animalChoices } from './animalChoices';

export type BatchFilters = Pick<RecordFilters<'batches'>, 'animalType' | 'status' | 'supplierId'>;

interface BatchFilterLineProps {
  period: OptionalPeriod;
  chosen: BatchFilters;
  onChange(chosen: BatchFilters): void;
}

export function BatchFilterLine({ period, chosen, onChange }: BatchFilterLineProps): ReactElement {
  const { t } = useTranslation();
  const suppliers = usePartyChoices('supplier', 'all');
  const bound = (name: keyof BatchFilters): Narrowing => ({
    value: chosen[name],
    onChange: (value) => onChange({ ...chosen, [name]: value }),
  });
  return (
    <FilterLine>
      <PeriodFilter period={period} />
      <ChoiceFilter label={t('batches.animal')} {...bound('animalType')} options={animalChoices()} />
      <ChoiceFilter label={t('batches.supplier')} {...bound('supplierId')} options={suppliers} />
      <ChoiceFilter
        label={t('common.status')}
        {...bound('status')}
        options={[
          { value: 'completed', label: t('batches.standing') },
          { value: 'voided', label: t('common.voided') },
        ]}
      />
    </FilterLine>
  );
}
