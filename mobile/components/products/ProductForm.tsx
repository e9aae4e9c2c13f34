import { UNITS, type Product } from '@butcher/domain';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/hooks/core/useShop';
import { useProductForm, type TypedProduct } from '@/hooks/products/useProductForm';
import { FormDialog } from '../dialogs/FormDialog';
import { ChoiceField, NumberField, TextField } from '../form/fields';
import { FormScreen, leaveSaved } from '../form/FormScreen';

function MainFields({ control, used }: { control: Control<TypedProduct>; used?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { currency } = useShop().formats;
  const unit = useWatch({ control, name: 'unit' });
  const units = UNITS.map((value) => ({ value, label: t(`products.units.${value}`) }));
  return (
    <>
      <TextField control={control} name="name" label={t('common.name')} required />
      <ChoiceField
        control={control}
        name="unit"
        label={t('products.unit')}
        choices={units}
        disabled={used}
        hint={used ? t('products.unitFixed') : undefined}
      />
      <NumberField control={control} name="priceMinor" label={t(`products.price.${unit}`)} suffix={currency} required />
    </>
  );
}

export function ProductForm({ product }: { product?: Product }): ReactElement {
  const { t } = useTranslation();
  const form = useProductForm(product ?? {}, leaveSaved);
  const { control } = form;
  const unit = useWatch({ control, name: 'unit' });
  return (
    <FormScreen form={form} title={t(product ? 'products.edit' : 'products.add')}>
      <MainFields control={control} used={product?.used} />
      <NumberField
        control={control}
        name="lowStockQty"
        label={t('products.lowStock')}
        hint={t('products.lowStockHint')}
        suffix={t(`units.short.${unit}`)}
      />
      <NumberField
        control={control}
        name="plu"
        label={t('products.plu')}
        hint={t('products.pluHint')}
        inputMode="numeric"
      />
    </FormScreen>
  );
}

/** Adds a product without leaving the form that needs it. */
export function NewProductDialog({
  name,
  onAdded,
  onClose,
}: {
  name: string;
  onAdded(id: string): void;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const form = useProductForm({ name }, (id) => {
    onClose();
    onAdded(id);
  });
  return (
    <FormDialog form={form} title={t('products.add')} onClose={onClose}>
      <MainFields control={form.control} />
    </FormDialog>
  );
}
