import { CATEGORIES, hasOwnStock, isOnSale, UNITS, type Product, type Unit } from '@butcher/domain';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/hooks/core/useShop';
import { OWN_CATEGORY, STOCK_KINDS, useProductForm, type TypedProduct } from '@/hooks/products/useProductForm';
import { useProducts } from '@/hooks/products/useProducts';
import { useBooksStore } from '@/stores/booksStore';
import { leftToRight } from '@/utils/format';
import { categoriesOf, categoryLook } from '@/utils/productCategories';
import { FormDialog } from '../dialogs/FormDialog';
import { ChoiceField, NumberField, SelectField, TextField } from '../form/fields';
import { FormScreen } from '../form/FormScreen';
import { useAnother } from '../form/useAnother';

function MainFields({
  control,
  used,
  autoFocus,
}: {
  control: Control<TypedProduct>;
  used?: boolean;
  autoFocus?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { currency } = useShop().formats;
  const unit = useWatch({ control, name: 'unit' });
  const units = UNITS.map((value) => ({ value, label: t(`products.units.${value}`) }));
  return (
    <>
      <TextField control={control} name="name" label={t('common.name')} required autoFocus={autoFocus} />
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

function CategoryFields({ control }: { control: Control<TypedProduct> }): ReactElement {
  const { t } = useTranslation();
  const categories = new Set([...CATEGORIES, ...categoriesOf(useProducts())]);
  const category = useWatch({ control, name: 'category' });
  const options = [
    { value: '', label: t('products.noCategory') },
    ...[...categories].map((value) => ({ value, label: categoryLook(value).label })),
    { value: OWN_CATEGORY, label: t('products.newCategory') },
  ];
  return (
    <>
      <SelectField control={control} name="category" label={t('products.category')} options={options} />
      {category === OWN_CATEGORY && (
        <TextField autoFocus control={control} name="ownCategory" label={t('products.newCategory')} />
      )}
    </>
  );
}

function StockFields({ control, id }: { control: Control<TypedProduct>; id: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const [unit, stock] = useWatch({ control, name: ['unit', 'stock'] });
  const sources = useProducts().filter(
    (other) => other.id !== id && isOnSale(other) && hasOwnStock(other) && other.unit === unit,
  );
  return (
    <>
      <ChoiceField
        control={control}
        name="stock"
        label={t('products.stock')}
        hint={t(`products.stockHints.${stock}`)}
        choices={STOCK_KINDS.map((value) => ({ value, label: t(`products.stockKinds.${value}`) }))}
      />
      {stock === 'takesFrom' && (
        <SelectField
          required
          control={control}
          name="takesFromId"
          label={t('products.takesFrom')}
          options={sources.map(({ id: value, name }) => ({ value, label: name }))}
        />
      )}
      {stock === 'own' && (
        <NumberField
          control={control}
          name="lowStockQty"
          label={t('products.lowStock')}
          hint={t('products.lowStockHint')}
          suffix={t(`units.short.${unit}`)}
        />
      )}
    </>
  );
}

interface ProductFormProps {
  product?: Product;
  /** For a new one: what it starts with, and how to go on to the next. */
  start?: Partial<Product>;
  onAnother?(saved: Product | undefined): void;
}

export function ProductForm({ product, start = {}, onAnother }: ProductFormProps): ReactElement {
  const { t } = useTranslation();
  const { vatPct } = useShop().settings;
  const another = useAnother((id) => onAnother?.(useBooksStore.getState().books?.tables.products.rows.get(id)));
  const form = useProductForm(product ?? start, another.onSaved);
  const { control } = form;
  return (
    <FormScreen
      form={form}
      title={t(product ? 'products.edit' : 'products.add')}
      onSaveAndAdd={onAnother && another.saveWith(form)}
    >
      <MainFields control={control} used={product?.used} autoFocus={!!start.unit} />
      <CategoryFields control={control} />
      <StockFields control={control} id={product?.id} />
      <NumberField
        control={control}
        name="plu"
        label={t('products.plu')}
        hint={t('products.pluHint')}
        inputMode="numeric"
      />
      <TextField
        control={control}
        name="barcode"
        label={t('products.barcode')}
        hint={t('products.barcodeHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {vatPct !== null && (
        <NumberField
          control={control}
          name="vatPct"
          label={t('tax.ownRate')}
          hint={t('tax.ownRateHint', { rate: leftToRight(`${vatPct}%`) })}
          suffix="%"
        />
      )}
    </FormScreen>
  );
}

/** Adds a product without leaving the form that needs it. */
export function NewProductDialog({
  name,
  unit,
  onAdded,
  onClose,
}: {
  name: string;
  unit?: Unit;
  onAdded(id: string): void;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const form = useProductForm({ name, unit }, (id) => {
    onClose();
    onAdded(id);
  });
  return (
    <FormDialog form={form} title={t('products.add')} onClose={onClose}>
      <MainFields control={form.control} />
    </FormDialog>
  );
}
