import { fields, searchKey, westernDigits, type Branch } from '@butcher/domain';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { saveCommand } from '@/services/core/openBooks';
import { useRows } from '../core/useBooks';
import { useNewId } from '../core/useSave';
import { editedOnly, useSavingForm, type SavingForm } from '../core/useSavingForm';

interface BranchEntry {
  form: SavingForm<{ name: string; address: string; phone: string; archived: boolean }>;
  /** Why the branch has to stay in use, if it does. */
  keptOpenBy: 'lastBranch' | 'openShift' | null;
}

export function useBranchForm(branch: Branch | undefined, onSaved: () => void): BranchEntry {
  const { t } = useTranslation();
  const newId = useNewId();
  const { id = newId, name = '', archived = false } = branch ?? {};
  const others = useRows('branches').filter((other) => other.id !== id);
  const hasOpenShift = useRows('shifts').some((shift) => shift.branchId === id && shift.status === 'open');

  const form = useSavingForm({
    schema: z.object({
      name: fields.name.refine(
        (typed) => !others.some((other) => searchKey(other.name) === searchKey(typed)),
        t('branches.nameTaken'),
      ),
      address: fields.note,
      phone: fields.phone.transform(westernDigits),
      archived: z.boolean(),
    }),
    defaults: { name, address: branch?.address ?? '', phone: branch?.phone ?? '', archived },
    save: (values, _ask, wasEdited) =>
      saveCommand('branch.save', { id, ...(branch ? editedOnly(values, wasEdited) : values) }),
    onSaved,
  });

  const isLast = others.every((other) => other.archived);
  return { form, keptOpenBy: archived ? null : isLast ? 'lastBranch' : hasOpenShift ? 'openShift' : null };
}
