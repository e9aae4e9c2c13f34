import { useState, type ReactElement } from 'react';
import { useShop } from '@/hooks/core/useShop';
import { useParties } from '@/hooks/parties/useParties';
import { usePurchaseForm } from '@/hooks/purchases/usePurchaseForm';
import { t } from '@/locales';
import { isolate } from '@/utils/format';
import { Fact } from '../data/Fact';
import { SelectField } from '../form/fields';
import { FormScreen, leaveSaved } from '../form/FormScreen';
import { NewPartyDialog } from '../parties/NewPartyDialog';
import { AppText } from '../ui/AppText';
import { PurchaseLines } from './PurchaseLines';

export function PurchaseForm({
  opening = false,
  supplierId,
}: {
  opening?: boolean;
  supplierId?: string;
}): ReactElement {
  const { branch, formats } = useShop();
  const suppliers = useParties('supplier');
  const [newName, setNewName] = useState<string | null>(null);
  const { form, unitCostsMinor, totalMinor } = usePurchaseForm(opening, supplierId ?? null, leaveSaved);

  return (
    <FormScreen form={form} title={t(opening ? 'purchases.opening' : 'purchases.add')}>
      <AppText tone="neutral">
        {t(opening ? 'purchases.openingHint' : 'purchases.purchaseHint', { branch: isolate(branch.name) })}
      </AppText>
      {!opening && (
        <SelectField
          required
          control={form.control}
          name="supplierId"
          label={t('purchases.supplier')}
          options={suppliers.map(({ id, name }) => ({ value: id, label: name }))}
          emptyMessage={t('purchases.noSuppliers')}
          onAdd={setNewName}
        />
      )}
      <PurchaseLines control={form.control} unitCostsMinor={unitCostsMinor} />
      <Fact bold label={t('common.total')} value={formats.money(totalMinor)} />
      {newName !== null && (
        <NewPartyDialog
          kind="supplier"
          name={newName}
          onAdded={(id) => form.setValue('supplierId', id, { shouldDirty: true, shouldValidate: true })}
          onClose={() => setNewName(null)}
        />
      )}
    </FormScreen>
  );
}
