import { compareText } from '@butcher/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRows } from '@/hooks/core/useBooks';
import { Chips } from '../ui/Chips';

interface BranchChipsProps {
  /** Null means all of them. */
  branchId: string | null;
  onChange(branchId: string | null): void;
}

/** Archived branches stay, since their past is still part of the books. */
export function BranchChips({ branchId, onChange }: BranchChipsProps): ReactElement {
  const { t } = useTranslation();
  const branches = [...useRows('branches')].sort((a, b) => compareText(a.name, b.name));
  return (
    <Chips
      choices={[
        { value: '', label: t('common.allBranches') },
        ...branches.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      selected={branchId ?? ''}
      onPress={(chosen) => onChange(chosen || null)}
    />
  );
}
