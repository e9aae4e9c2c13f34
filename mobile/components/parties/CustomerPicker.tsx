import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTable } from '@/hooks/core/useBooks';
import { useShop } from '@/hooks/core/useShop';
import { usePartyChoices } from '@/hooks/parties/usePartyChoices';
import { PickDialog } from '../dialogs/PickDialog';
import { customerBalance } from './balanceWords';
import { NewPartyDialog } from './NewPartyDialog';

interface CustomerPickerProps {
  chosenId: string | null | undefined;
  onChoose(id: string | null): void;
  onClose(): void;
}

/** Finds a customer by name or phone, or adds one in place. */
export function CustomerPicker({ chosenId, onChoose, onClose }: CustomerPickerProps): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const choices = usePartyChoices('customer', chosenId);
  const customers = useTable('customers').rows;
  const [newName, setNewName] = useState<string | null>(null);
  // The list closes itself before it hands over a name to add.
  const [listing, setListing] = useState(true);
  const options = useMemo(
    () => (chosenId ? [{ value: '', label: t('till.noCustomer') }, ...choices] : choices),
    [chosenId, choices, t],
  );
  useEffect(() => {
    if (!listing && newName === null) onClose();
  }, [listing, newName, onClose]);

  if (newName !== null) return <NewPartyDialog kind="customer" name={newName} onAdded={onChoose} onClose={onClose} />;
  return (
    <PickDialog
      title={t('till.chooseCustomer')}
      options={options}
      detailOf={(id) => id && customerBalance(customers.get(id)?.balanceMinor ?? 0, formats)}
      emptyMessage={t('payment.noCustomers')}
      onPick={(id) => onChoose(id || null)}
      onAdd={setNewName}
      onClose={() => setListing(false)}
    />
  );
}
