import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/hooks/core/useShop';
import { usePartyChoices } from '@/hooks/parties/usePartyChoices';
import type { PartyKind } from '@/hooks/parties/usePartyForm';
import type { Bound } from '../form/fields';
import { SelectBox } from '../form/SelectBox';
import { NewPartyDialog } from './NewPartyDialog';

/** Chooses a supplier or customer, or adds one in place. */
export function PartyField<Typed extends FieldValues>({
  kind,
  ...bound
}: Bound<Typed> & { kind: PartyKind }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController(bound);
  const parties = usePartyChoices(kind, field.value);
  const mayAdd = useShop().can(kind === 'supplier' ? 'manageAccounts' : 'sell');
  const [newName, setNewName] = useState<string | null>(null);
  return (
    <>
      <SelectBox
        required
        label={t(kind === 'supplier' ? 'purchases.supplier' : 'sales.customer')}
        options={parties}
        emptyMessage={t(
          !mayAdd ? 'common.askOwnerToAdd' : kind === 'supplier' ? 'purchases.noSuppliers' : 'payment.noCustomers',
        )}
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
        onAdd={mayAdd ? setNewName : undefined}
      />
      {newName !== null && (
        <NewPartyDialog kind={kind} name={newName} onAdded={field.onChange} onClose={() => setNewName(null)} />
      )}
    </>
  );
}
