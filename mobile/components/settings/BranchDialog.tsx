import type { Branch } from '@butcher/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBranchForm } from '@/hooks/settings/useBranchForm';
import { useOpenShiftWords } from '@/hooks/settings/useOpenShiftWords';
import { FormDialog } from '../dialogs/FormDialog';
import { CheckField, TextField } from '../form/fields';
import { Notice } from '../ui/Notice';

export function BranchDialog({ branch, onClose }: { branch?: Branch; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { form, keptOpenBy } = useBranchForm(branch, onClose);
  const openShifts = useOpenShiftWords(({ branchId }) => keptOpenBy === 'openShift' && branchId === branch?.id);
  return (
    <FormDialog form={form} title={t(branch ? 'branches.edit' : 'branches.add')} onClose={onClose}>
      <TextField control={form.control} name="name" label={t('common.name')} required autoFocus={!branch} />
      <TextField control={form.control} name="address" label={t('branches.address')} hint={t('branches.addressHint')} />
      <TextField control={form.control} name="phone" label={t('parties.phone')} inputMode="tel" />
      {branch &&
        (keptOpenBy ? (
          <Notice tone="info" message={`${t(`branches.${keptOpenBy}`)}\n${openShifts}`.trim()} />
        ) : (
          <CheckField
            control={form.control}
            name="archived"
            label={t('common.archived')}
            hint={t('branches.archiveHint')}
          />
        ))}
    </FormDialog>
  );
}
