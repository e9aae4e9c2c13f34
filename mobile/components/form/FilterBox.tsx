import { worksIn } from '@butcher/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRows } from '@/hooks/core/useBooks';
import { useShop } from '@/hooks/core/useShop';
import type { Choice } from '../ui/Chips';
import { SelectBox } from './SelectBox';

interface Narrowing {
  /** Undefined means all. */
  value: string | undefined;
  onChange(value: string | undefined): void;
  grow?: boolean;
}

/** Narrows a list to one of several. With nothing to choose between, it is left out. */
export function FilterBox({
  options,
  value,
  onChange,
  ...labelled
}: Narrowing & { label: string; options: Choice<string>[] }): ReactElement | null {
  const { t } = useTranslation();
  if (options.length < 2) return null;
  return (
    <SelectBox
      {...labelled}
      options={[{ value: '', label: t('common.all') }, ...options]}
      value={value ?? ''}
      onChange={(picked) => onChange(picked || undefined)}
    />
  );
}

export function BranchFilter(props: Narrowing): ReactElement {
  const { t } = useTranslation();
  const { actor } = useShop();
  const options = useRows('branches')
    .filter(({ id }) => worksIn(actor, id))
    .map(({ id, name }) => ({ value: id, label: name }));
  return <FilterBox label={t('common.branch')} options={options} {...props} />;
}
