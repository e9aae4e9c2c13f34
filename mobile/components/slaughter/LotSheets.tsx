import { hasOwnStock, isOnSale, type Lot } from '@butcher/domain';
import { useState, type ReactElement } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/hooks/core/useShop';
import { useProducts } from '@/hooks/products/useProducts';
import { useLotCorrection, useSellAliveForm } from '@/hooks/slaughter/useLotForms';
import { FormSheet } from '../dialogs/FormSheet';
import { DayField, NumberField, SelectField, TextField } from '../form/fields';
import { VatField } from '../form/VatField';
import { SideBySide } from '../layout/SideBySide';
import { PartyField } from '../parties/PartyField';
import { NewProductDialog } from '../products/ProductForm';
import { AppText } from '../ui/AppText';
import { announceSaved } from '../ui/Notice';

interface LotSheetProps {
  lot: Lot;
  onClose(): void;
}

const closeSaved = (onClose: () => void) => (): void => {
  announceSaved();
  onClose();
};

export function HeadAndWeight<Typed extends { headCount: string; liveWeightG: string }>({
  control,
}: {
  control: Control<Typed>;
}): ReactElement {
  const { t } = useTranslation();
  const [headCount, liveWeightG] = ['headCount', 'liveWeightG'] as [FieldPath<Typed>, FieldPath<Typed>];
  return (
    <SideBySide>
      <NumberField
        grow
        required
        control={control}
        name={headCount}
        label={t('batches.headCount')}
        inputMode="numeric"
      />
      <NumberField
        grow
        required
        control={control}
        name={liveWeightG}
        label={t('batches.liveWeight')}
        suffix={t('units.short.kg')}
      />
    </SideBySide>
  );
}

export function LotCorrectionSheet({ lot, onClose }: LotSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const form = useLotCorrection(lot, closeSaved(onClose));
  const { control } = form;
  return (
    <FormSheet form={form} title={t('lots.correct')} onClose={onClose}>
      <AppText tone="neutral">{t('lots.correctHint')}</AppText>
      <PartyField kind="supplier" control={control} name="supplierId" />
      <DayField control={control} name="day" label={t('common.date')} required />
      <HeadAndWeight control={control} />
      <NumberField required control={control} name="costMinor" label={t('batches.cost')} suffix={formats.currency} />
      <VatField control={control} name="vatMinor" />
      <TextField required control={control} name="reason" label={t('batches.correctReason')} />
    </FormSheet>
  );
}

export function SellAliveSheet({ lot, onClose }: LotSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formats, can } = useShop();
  const form = useSellAliveForm(lot, closeSaved(onClose));
  const { control } = form;
  const [newName, setNewName] = useState<string | null>(null);
  const options = useProducts()
    .filter((product) => product.unit === 'piece' && isOnSale(product) && hasOwnStock(product))
    .map(({ id, name, priceMinor }) => ({ value: id, label: name, detail: formats.price(priceMinor, 'piece') }));
  return (
    <FormSheet form={form} title={t('lots.sellAlive')} onClose={onClose}>
      <AppText tone="neutral">{t('lots.sellAliveHint')}</AppText>
      <NumberField required control={control} name="headCount" label={t('batches.headCount')} inputMode="numeric" />
      <SelectField
        required
        control={control}
        name="productId"
        label={t('inventory.product')}
        options={options}
        emptyMessage={t(can('manageProducts') ? 'products.noneToChoose' : 'common.askOwnerToAdd')}
        onAdd={can('manageProducts') ? setNewName : undefined}
      />
      {can('backdate') && <DayField control={control} name="day" label={t('common.date')} required />}
      {newName !== null && (
        <NewProductDialog
          name={newName}
          unit="piece"
          onAdded={(id) => form.setValue('productId', id)}
          onClose={() => setNewName(null)}
        />
      )}
    </FormSheet>
  );
}
