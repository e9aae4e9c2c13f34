import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useSupplierChoices } from '@/hooks/parties/useSupplierChoices';
import { t } from '@/locales';
import type { Bound } from '../form/fields';
import { SelectBox } from '../form/SelectBox';
import { NewPartyDialog } from './NewPartyDialog';

/** Chooses a supplier, or adds one in place. */
export function SupplierField<Typed extends FieldValues>(bound: Bound<Typed>): ReactElement {
  const { field, fieldState } = useController(bound);
  const suppliers = useSupplierChoices();
  const [newName, setNewName] = useState<string | null>(null);
  return (
    <>
      <SelectBox
        required
        label={t('purchases.supplier')}
        options={suppliers}
        emptyMessage={t('purchases.noSuppliers')}
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
        onAdd={setNewName}
      />
      {newName !== null && (
        <NewPartyDialog kind="supplier" name={newName} onAdded={field.onChange} onClose={() => setNewName(null)} />
      )}
    </>
  );
}
