import { z } from 'zod';
import { fields } from '../books/fields';
import { refuse } from '../books/refusal';
import { defineRule } from '../books/rule';
import { UNITS } from '../models';
import { retireTerm } from './pastTerms';

export const pluSchema = z
  .string()
  .trim()
  .regex(/^\d{1,10}$/, 'An item number has digits only');

export const saveProduct = defineRule({
  schema: z.object({
    id: fields.id,
    name: fields.name,
    unit: z.enum(UNITS),
    priceMinor: fields.money,
    lowStockQty: fields.qtyOrZero,
    // A label pads the number with zeros, so they carry no meaning.
    plu: z
      .union([pluSchema, fields.qtyOrZero])
      .transform((plu) => String(Number(plu)))
      .nullish(),
    archived: z.boolean().optional(),
  }),
  apply(draft, { plu, archived, ...product }) {
    const before = draft.get('products', product.id);
    if (before?.used && before.unit !== product.unit) refuse('PRODUCT_IN_USE', { productId: product.id });
    if (before && before.priceMinor !== product.priceMinor) retireTerm(draft, product.id, before.priceMinor);
    draft.put('products', {
      ...product,
      plu: plu === undefined ? (before?.plu ?? null) : plu,
      archived: archived ?? before?.archived ?? false,
      used: before?.used ?? false,
      deleted: false,
    });
  },
});

export const deleteProduct = defineRule({
  schema: z.object({ id: fields.id }),
  apply(draft, { id }) {
    const product = draft.require('products', id);
    if (product.deleted) refuse('NOT_FOUND', { collection: 'products', id });
    if (product.used) refuse('PRODUCT_IN_USE', { productId: id });
    draft.put('products', { ...product, deleted: true });
  },
});
