import { z } from 'zod';
import type { Draft } from '../books/draft';
import { fields } from '../books/fields';
import { refuse, required } from '../books/refusal';
import { defineRule } from '../books/rule';
import { UNITS, type Product } from '../models';
import { onSaleTerm, retireTerm } from './pastTerms';

export const pluSchema = z
  .string()
  .trim()
  .regex(/^\d{1,10}$/, 'An item number has digits only');

const numberOnSale = (product: Product | undefined): string | null =>
  product && !product.archived && !product.deleted ? product.plu : null;

function requireFreeNumber(draft: Draft, product: Product): void {
  const plu = numberOnSale(product);
  const holder = plu && draft.books.products().find((other) => other.id !== product.id && numberOnSale(other) === plu);
  if (holder) refuse('PLU_IN_USE', { productId: holder.id, plu });
}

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
    archived: z.boolean().optional(),
  }),
  needs: 'manageProducts',
  saves: 'products',
  apply(draft, { id, name, unit, priceMinor, lowStockQty, plu, archived }) {
    const before = draft.get('products', id);
    const product: Product = {
      id,
      name: required('name', name ?? before?.name),
      unit: required('unit', unit ?? before?.unit),
      priceMinor: required('priceMinor', priceMinor ?? before?.priceMinor),
      lowStockQty: lowStockQty ?? before?.lowStockQty ?? 0,
      plu: plu === undefined ? (before?.plu ?? null) : plu,
      archived: archived ?? before?.archived ?? false,
      used: before?.used ?? false,
      deleted: false,
    };
    if (before?.used && before.unit !== product.unit) refuse('PRODUCT_IN_USE', { productId: id });
    if (before && before.priceMinor !== product.priceMinor) retireTerm(draft, id, before.priceMinor);
    if (before?.archived === false && product.archived) retireTerm(draft, onSaleTerm(id), 1);
    if (numberOnSale(product) !== numberOnSale(before)) requireFreeNumber(draft, product);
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
    if (!product.archived) retireTerm(draft, onSaleTerm(id), 1);
    draft.put('products', { ...product, deleted: true });
  },
});
