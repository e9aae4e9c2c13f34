import { z } from 'zod';
import type { Draft } from '../books/draft';
import { fields, linesOf } from '../books/fields';
import { requireDistinct } from '../books/refusal';
import { defineRule } from '../books/rule';
import { ANIMAL_TYPES, type BatchSample, type SlaughterBatch } from '../models';

export const SAMPLES_KEPT = 12;

export function sampleOf({ id, liveWeightG, carcassWeightG, cuts }: SlaughterBatch): BatchSample {
  const ofCarcass = cuts.flatMap(({ productId, weightG, byProduct }) => (byProduct ? [] : [{ productId, weightG }]));
  return { id, liveWeightG, carcassWeightG, cuts: ofCarcass };
}

export function rememberBatch(draft: Draft, batch: SlaughterBatch): void {
  const id = batch.animalType;
  draft.put('cutLists', {
    id,
    cuts: batch.cuts.map(({ productId, byProduct }) => ({ productId, byProduct })),
    recent: [...(draft.get('cutLists', id)?.recent ?? []), sampleOf(batch)].slice(-SAMPLES_KEPT),
  });
}

export function forgetBatch(draft: Draft, batch: SlaughterBatch): void {
  const list = draft.get('cutLists', batch.animalType);
  if (list) draft.put('cutLists', { ...list, recent: list.recent.filter(({ id }) => id !== batch.id) });
}

/** The cuts that the animal's next batch starts with. */
export const saveCutList = defineRule({
  schema: z.object({
    id: z.enum(ANIMAL_TYPES),
    cuts: linesOf(z.object({ productId: fields.id, byProduct: z.boolean() })),
  }),
  needs: 'manageProducts',
  apply(draft, { id, cuts }) {
    requireDistinct(
      'cuts',
      cuts.map(({ productId }) => draft.require('products', productId).id),
    );
    draft.put('cutLists', { id, cuts, recent: draft.get('cutLists', id)?.recent ?? [] });
  },
});
