import type { ReactElement } from 'react';
import { t } from '@/locales';
import { SelectBox } from '../form/SelectBox';
import type { Choice } from '../ui/Chips';

export interface FilterBoxProps {
  label: string;
  /** The first option, which lifts the filter. */
  allLabel: string;
  options: Choice<string>[];
  value: string | undefined;
  onChange(value: string | undefined): void;
}

export function FilterBox({ label, allLabel, options, value = '', onChange }: FilterBoxProps): ReactElement {
  return (
    <SelectBox
      grow
      hideLabel
      label={label}
      options={[{ value: '', label: allLabel }, ...options]}
      value={value}
      onChange={(chosen) => onChange(chosen || undefined)}
    />
  );
}

/** Whether a `PeriodPicker` applies. */
export function DatesFilter({ dated, onChange }: { dated: boolean; onChange(dated: boolean): void }): ReactElement {
  return (
    <FilterBox
      label={t('common.date')}
      allLabel={t('batches.filters.anyDate')}
      options={[{ value: 'dated', label: t('batches.filters.chosenDates') }]}
      value={dated ? 'dated' : undefined}
      onChange={(chosen) => onChange(!!chosen)}
    />
  );
}
