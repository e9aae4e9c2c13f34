import { ANIMAL_TYPES, fields, weightFaults, type AnimalType, type Payload, type Shift } from '@butcher/domain';
import { z } from 'zod';
import { dayUpTo, describeIssue, typedNumber, typedQty, typedVat } from '@/utils/formFields';
import { billTotal, COST_BASES, paidFromSchema, paidNowOf, type TypedBill } from './animalBill';
import { linesSchema, type Catalogue, type TypedLine, type WeighedLine } from './cutLines';

export type TypedBatch = TypedBill & {
  id: string;
  branchId: string;
  day: string;
  supplierId: string;
  /** Empty unless the animals come from the pen. */
  lotId: string;
  animalType: AnimalType;
  headCount: string;
  liveWeightG: string;
  carcassWeightG: string;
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
  drawers: Shift[],
): z.ZodType<BatchPayload & { day: string }, TypedBatch> {
  const animals = z.object({
    id: fields.id,
    branchId: fields.id,
    day: dayUpTo(today),
    animalType: z.enum(ANIMAL_TYPES),
    headCount: typedQty('piece'),
    liveWeightG: typedQty('kg'),
    carcassWeightG: typedQty('kg'),
    photoFileId: fields.id.nullable(),
    notes: fields.note,
    voidReason: needsReason ? fields.reason : fields.note.optional(),
    cuts: linesSchema(catalogue, true),
    byProducts: linesSchema(catalogue, true),
  });
  const bought = animals
    .extend({
      supplierId: fields.id,
      costBasis: z.enum(COST_BASES),
      costMinor: typedNumber(moneyDecimals, fields.money),
      vatMinor: typedVat(moneyDecimals),
      paidFrom: paidFromSchema(drawers),
    })
    .transform(({ costBasis, costMinor, paidFrom, ...batch }) => ({
      ...batch,
      costMinor: billTotal(costBasis, costMinor, batch),
      paidNow: paidNowOf(paidFrom),
    }));
  const fromPen = animals.extend({ lotId: fields.id });
  return z
    .custom<TypedBatch>()
    .transform((typed, context) => {
      const { data, error } = (typed.lotId ? fromPen : bought).safeParse(typed, { error: describeIssue });
      for (const { path, message } of error?.issues ?? []) context.addIssue({ code: 'custom', path, message });
      return data ?? z.NEVER;
    })
    .transform(({ cuts, byProducts, ...batch }) => ({ ...batch, cuts: cutsOf(cuts, byProducts) }))
    .refine((batch) => batch.cuts.length > 0 && weightFaults(batch).length === 0, WHOLE_FORM);
}
