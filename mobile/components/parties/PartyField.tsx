import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { usePartyChoices } from '@/hooks/parties/usePartyChoices';
import type { PartyKind } from '@/hooks/parties/usePartyForm';
import { t } from '@/locales';
import type { Bound } from '../form/fields';
import { SelectBox } from '../form/SelectBox';
import { NewPartyDialog } from './NewPartyDialog';

/** Chooses a supplier or customer, or adds one in place. */
export function PartyField<Typed extends FieldValues>({
  kind,
  ...bound
}: Bound<Typed> & { kind: PartyKind }): ReactElement {
  const { field, fieldState } = useController(bound);
  const parties = usePartyChoices(kind, ({ id }) => id === field.value);
  const [newName, setNewName] = useState<string | null>(null);
  return (
    <>
      <SelectBox
        required
        label={t(kind === 'supplier' ? 'purchases.supplier' : 'sales.customer')}
        options={parties}
        emptyMessage={t(kind === 'supplier' ? 'purchases.noSuppliers' : 'payment.noCustomers')}
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
        onAdd={setNewName}
      />
      {newName !== null && (
        <NewPartyDialog kind={kind} name={newName} onAdded={field.onChange} onClose={() => setNewName(null)} />
      )}
    </>
  );
}
