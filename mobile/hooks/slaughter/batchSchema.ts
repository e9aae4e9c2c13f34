import { ANIMAL_TYPES, fields, weightFaults, type AnimalType, type Payload } from '@butcher/domain';
import { z } from 'zod';
import { dayUpTo, typedNumber, typedQty } from '@/utils/formFields';
import { linesSchema, type Catalogue, type TypedLine, type WeighedLine } from './cutLines';

export type TypedBatch = {
  id: string;
  branchId: string;
  day: string;
  supplierId: string;
  animalType: AnimalType;
  headCount: string;
  liveWeightG: string;
  carcassWeightG: string;
  costMinor: string;
  photoFileId: string | null;
  notes: string;
  /** Only in a correction. */
  voidReason?: string;
  cuts: TypedLine[];
  byProducts: TypedLine[];
};

type BatchPayload = Payload<'batch.record'>;

/** Stops a save over a fault of the form as a whole, which the live figures are already explaining. */
export const WHOLE_FORM = { path: ['whole'] };

export function cutsOf(cuts: WeighedLine[], byProducts: WeighedLine[]): BatchPayload['cuts'] {
  return [...cuts, ...byProducts].map(({ product, weightG, qty }, index) => ({
    productId: product.id,
    weightG,
    pieces: product.unit === 'piece' ? qty : null,
    byProduct: index >= cuts.length,
  }));
}

export function batchSchema(
  catalogue: Catalogue,
  moneyDecimals: number,
  needsReason: boolean,
  today: string,
): z.ZodType<BatchPayload & { day: string }, TypedBatch> {
  return z
    .object({
      id: fields.id,
      branchId: fields.id,
      day: dayUpTo(today),
      supplierId: fields.id,
      animalType: z.enum(ANIMAL_TYPES),
      headCount: typedQty('piece'),
      liveWeightG: typedQty('kg'),
      carcassWeightG: typedQty('kg'),
      costMinor: typedNumber(moneyDecimals, fields.money),
      photoFileId: fields.id.nullable(),
      notes: fields.note,
      voidReason: needsReason ? fields.reason : fields.note.optional(),
      cuts: linesSchema(catalogue, true),
      byProducts: linesSchema(catalogue, true),
    })
    .transform(({ cuts, byProducts, ...batch }) => ({ ...batch, cuts: cutsOf(cuts, byProducts) }))
    .refine((batch) => batch.cuts.length > 0 && weightFaults(batch).length === 0, WHOLE_FORM);
}
