import { compareText, worksIn } from '@butcher/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRows } from '@/hooks/core/useBooks';
import { useShop } from '@/hooks/core/useShop';
import { PickDialog } from '../dialogs/PickDialog';
import type { Choice } from '../ui/Chips';
import { FilterChip } from './FilterLine';

export interface Narrowing {
  /** Undefined means all. */
  value: string | undefined;
  onChange(value: string | undefined): void;
}

interface ChoiceFilterProps extends Narrowing {
  label: string;
  /** Words for "all" that also name the filter. */
  allLabel?: string;
  options: Choice<string>[];
}

/** Narrows a list to one of several. With nothing to choose between, it is left out. */
export function ChoiceFilter({ label, allLabel, options, value, onChange }: ChoiceFilterProps): ReactElement | null {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  if (options.length < 2) return null;
  const all = allLabel ?? t('common.all');
  const chosen = options.find((option) => option.value === value)?.label;
  return (
    <>
      <FilterChip
        label={label}
        chosen={chosen ?? all}
        shown={chosen ?? allLabel ?? label}
        narrowing={!!chosen}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <PickDialog
          title={label}
          options={[{ value: '', label: all }, ...options]}
          onPick={(picked) => onChange(picked || undefined)}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

/** Archived branches stay, since their past is still part of the books. */
export function BranchFilter(narrowing: Narrowing): ReactElement {
  const { t } = useTranslation();
  const { actor } = useShop();
  const options = useRows('branches')
    .filter(({ id }) => worksIn(actor, id))
    .map(({ id, name }) => ({ value: id, label: name }))
    .sort((a, b) => compareText(a.label, b.label));
  return (
    <ChoiceFilter label={t('common.branch')} allLabel={t('common.allBranches')} options={options} {...narrowing} />
  );
}
