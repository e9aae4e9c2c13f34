import {
  barcodeSchema,
  fields,
  pluSchema,
  productWithBarcode,
  searchKey,
  westernDigits,
  type Product,
  type Unit,
} from '@butcher/domain';
import { z } from 'zod';
import { i18n } from '@/locales';
import { saveCommand } from '@/services/core/openBooks';
import type { Formats } from '@/utils/format';
import { blankOr, byUnit, qtyOrBlank, typedNumber, typedPercent, typedQty } from '@/utils/formFields';
import { useRows } from '../core/useBooks';
import { useNewId } from '../core/useSave';
import { editedOnly, useSavingForm, type SavingForm } from '../core/useSavingForm';
import { useShop } from '../core/useShop';

export const STOCK_KINDS = ['own', 'takesFrom', 'service'] as const;
export const OWN_CATEGORY = '+';

export type TypedProduct = { unit: Unit; stock: (typeof STOCK_KINDS)[number] } & Record<
  'name' | 'priceMinor' | 'lowStockQty' | 'plu' | 'barcode' | 'category' | 'ownCategory' | 'takesFromId' | 'vatPct',
  string
>;

type ProductValues = Pick<Product, Exclude<keyof TypedProduct, 'stock' | 'ownCategory'> | 'stocked'>;

/** The fields of the form that decide each of a product's, beside the one of its own name. */
const ALSO_FROM: Partial<Record<keyof ProductValues, keyof TypedProduct>> = {
  lowStockQty: 'unit',
  category: 'ownCategory',
  stocked: 'stock',
  takesFromId: 'stock',
};

function productSchema(decimals: number, others: Product[]): z.ZodType<ProductValues, TypedProduct> {
  const plu = z
    .string()
    .transform(westernDigits)
    .superRefine((typed, context) => {
      const holder = others.find((other) => other.plu === String(Number(typed)));
      if (!pluSchema.safeParse(typed).success) context.addIssue(i18n.t('products.pluInvalid'));
      else if (holder) context.addIssue(i18n.t('products.pluTaken', { name: holder.name }));
    });
  const barcode = z.string().superRefine((typed, context) => {
    const holder = productWithBarcode(others, typed);
    if (!barcodeSchema.safeParse(typed).success) context.addIssue(i18n.t('products.barcodeInvalid'));
    else if (holder) context.addIssue(i18n.t('products.barcodeTaken', { name: holder.name }));
  });
  const product = byUnit((unit) => ({
    name: fields.name.refine(
      (name) => !others.some((other) => searchKey(other.name) === searchKey(name)),
      i18n.t('products.nameTaken'),
    ),
    priceMinor: typedNumber(decimals, fields.money),
    lowStockQty: blankOr(typedQty(unit, fields.qtyOrZero)).transform((qty) => qty ?? 0),
    plu: blankOr(plu),
    barcode: blankOr(barcode),
    category: z.string(),
    ownCategory: blankOr(fields.name),
    stock: z.enum(STOCK_KINDS),
    takesFromId: z.string(),
    vatPct: blankOr(typedPercent()),
  }));
  return product
    .refine(
      ({ stock, takesFromId, unit }) =>
        stock !== 'takesFrom' || others.some((other) => other.id === takesFromId && other.unit === unit),
      { path: ['takesFromId'], message: i18n.t('failures.invalid.badSource') },
    )
    .transform(({ stock, takesFromId, category, ownCategory, ...product }) => ({
      ...product,
      category: category === OWN_CATEGORY ? ownCategory : category || null,
      stocked: stock !== 'service',
      takesFromId: stock === 'takesFrom' ? takesFromId : null,
    }));
}

/** A name and an item number are each held by one product on sale. */
function useProductSchema(id: string): z.ZodType<ProductValues, TypedProduct> {
  const others = useRows('products').filter((other) => other.id !== id && !other.deleted && !other.archived);
  return productSchema(useShop().formats.decimals, others);
}

function asTyped(
  {
    name = '',
    unit = 'kg',
    priceMinor,
    lowStockQty,
    plu,
    barcode,
    category,
    stocked = true,
    takesFromId,
    vatPct,
  }: Partial<Product>,
  formats: Formats,
): TypedProduct {
  return {
    name,
    unit,
    priceMinor: priceMinor === undefined ? '' : formats.amountText(priceMinor),
    lowStockQty: qtyOrBlank(lowStockQty, unit),
    plu: plu ?? '',
    barcode: barcode ?? '',
    category: category ?? '',
    ownCategory: '',
    stock: takesFromId ? 'takesFrom' : stocked ? 'own' : 'service',
    takesFromId: takesFromId ?? '',
    vatPct: String(vatPct ?? ''),
  };
}

/** Why an archived product cannot go back on sale as it is, such as another having taken its item number. */
export function useClashOnSale(product: Product): string | undefined {
  const { formats } = useShop();
  const schema = useProductSchema(product.id);
  return product.archived ? schema.safeParse(asTyped(product, formats)).error?.issues[0]?.message : undefined;
}

/** Edits `start` if it has an id, and otherwise adds a product that begins with its name. */
export function useProductForm(start: Partial<Product>, onSaved: (id: string) => void): SavingForm<TypedProduct> {
  const { formats } = useShop();
  const newId = useNewId();
  const { id = newId } = start;

  return useSavingForm({
    schema: useProductSchema(id),
    defaults: asTyped(start, formats),
    save(values, _ask, wasEdited) {
      const sent = (field: keyof ProductValues): boolean =>
        [field, ALSO_FROM[field]].some((typed) => typed && typed !== 'stocked' && wasEdited(typed));
      return saveCommand('product.save', { id, ...(start.id ? editedOnly(values, sent) : values) });
    },
    onSaved: () => onSaved(id),
  });
}
