import { z } from 'zod';
import type { Draft } from '../books/draft';
import { fields } from '../books/fields';
import { refuse, refuseField, required } from '../books/refusal';
import { defineRule } from '../books/rule';
import { CATEGORIES, UNITS, type Product } from '../models';
import { barcodeSchema, productWithBarcode } from './barcodes';
import { claimProduct } from './claimProduct';
import { hasOwnStock, isOnSale, PRODUCT_DEFAULTS } from './productKinds';
import { retiredOfProduct, retireTerms } from './retiredTerms';

export const pluSchema = z
  .string()
  .trim()
  .regex(/^\d{1,10}$/, 'An item number has digits only');

const codeOnSale = (product: Product | undefined, field: 'plu' | 'barcode'): string | null =>
  product && isOnSale(product) ? product[field] : null;

function requireFreeCodes(draft: Draft, product: Product, before: Product | undefined): void {
  const others = (): Product[] => draft.books.products().filter(({ id }) => id !== product.id);
  const [plu, barcode] = (['plu', 'barcode'] as const).map(
    (field) => codeOnSale(product, field) !== codeOnSale(before, field) && codeOnSale(product, field),
  );
  const numberHolder = plu && others().find((other) => codeOnSale(other, 'plu') === plu);
  if (numberHolder) refuse('PLU_IN_USE', { productId: numberHolder.id, plu });
  const codeHolder = barcode && productWithBarcode(others(), barcode);
  if (codeHolder) refuse('BARCODE_IN_USE', { productId: codeHolder.id, barcode });
}

/** A source has stock of its own in the same unit, so that no chain or circle can form. */
function requireSoundSource(draft: Draft, product: Product, before: Product | undefined): void {
  const { id, unit, takesFromId } = product;
  const source = takesFromId && claimProduct(draft, takesFromId);
  if (source && (source.id === id || !hasOwnStock(source) || source.unit !== unit))
    refuseField('takesFromId', 'badSource');
  const losesStock = before && hasOwnStock(before) && !hasOwnStock(product);
  if (losesStock && draft.books.products().some((other) => other.takesFromId === id && !other.deleted))
    refuseField('stocked', 'isSource');
}

/** A listed category is the same one in any letter case. */
const categorySchema = fields.name.transform((typed) => CATEGORIES.find((key) => key === typed.toLowerCase()) ?? typed);

export const saveProduct = defineRule({
  schema: z.object({
    id: fields.id,
    name: fields.name.optional(),
    unit: z.enum(UNITS).optional(),
    priceMinor: fields.money.optional(),
    lowStockQty: fields.qtyOrZero.optional(),
    // A label pads the number with zeros, so they carry no meaning.
    plu: z
      .union([pluSchema, fields.qtyOrZero])
      .transform((plu) => String(Number(plu)))
      .nullish(),
    category: categorySchema.nullish(),
    barcode: barcodeSchema.nullish(),
    stocked: z.boolean().optional(),
    takesFromId: fields.id.nullish(),
    vatPct: fields.percent.nullish(),
    archived: z.boolean().optional(),
  }),
  needs: 'manageProducts',
  saves: 'products',
  apply(draft, { id, name, unit, priceMinor, ...optional }) {
    const before = draft.get('products', id);
    if (before?.isLot) refuse('NOT_FOUND', { collection: 'products', id });
    const product: Product = {
      ...PRODUCT_DEFAULTS,
      ...before,
      ...Object.fromEntries(Object.entries(optional).filter(([, value]) => value !== undefined)),
      id,
      name: required('name', name ?? before?.name),
      unit: required('unit', unit ?? before?.unit),
      priceMinor: required('priceMinor', priceMinor ?? before?.priceMinor),
      deleted: false,
    };
    if (before?.used && before.unit !== product.unit) refuse('PRODUCT_IN_USE', { productId: id });
    if (before) retireTerms(draft, retiredOfProduct(before, product), draft.circumstances.arrivedAt);
    requireFreeCodes(draft, product, before);
    requireSoundSource(draft, product, before);
    draft.put('products', product);
  },
});

export const deleteProduct = defineRule({
  schema: z.object({ id: fields.id }),
  needs: 'manageProducts',
  changes: 'products',
  apply(draft, { id }) {
    const product = draft.require('products', id);
    if (product.deleted) refuse('NOT_FOUND', { collection: 'products', id });
    if (product.used) refuse('PRODUCT_IN_USE', { productId: id });
    const deleted = { ...product, deleted: true };
    retireTerms(draft, retiredOfProduct(product, deleted), draft.circumstances.arrivedAt);
    draft.put('products', deleted);
  },
});
