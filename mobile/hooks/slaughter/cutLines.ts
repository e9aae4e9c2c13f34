import { fields, QTY_DECIMALS, readTypedNumber, sumBy, type Product } from '@butcher/domain';
import { z } from 'zod';
import { i18n } from '@/locales';
import { blankOr, qtyOrBlank, typedQty } from '@/utils/formFields';

export type Catalogue = ReadonlyMap<string, Product>;

/** One row of the cut editor. `weighings` are the grams already added, and `weightG` is what is on the scale now. */
export type TypedLine = { productId: string; weighings: number[]; weightG: string; pieces: string };

export type ListName = 'cuts' | 'byProducts' | 'inputs' | 'outputs' | 'lines';
export type LineLists = Record<ListName, TypedLine[]>;

/** A line in numbers. `qty` is what goes into stock: grams, or pieces for a piece product. */
export interface WeighedLine {
  product: Product;
  weightG: number;
  qty: number;
}

export function typedLine(productId: string, weightG?: number, pieces?: number | null): TypedLine {
  return { productId, weighings: [], weightG: qtyOrBlank(weightG, 'kg'), pieces: qtyOrBlank(pieces, 'piece') };
}

export function isBlankLine({ weighings, weightG, pieces }: TypedLine): boolean {
  return weighings.length === 0 && !weightG.trim() && !pieces.trim();
}

/** For the figures that follow typing: null for what is not a usable number yet. */
export function numberSoFar(typed: string, decimals: number): number | null {
  const read = readTypedNumber(typed, decimals);
  return read.ok && read.value >= 0 ? read.value : null;
}

export const gramsSoFar = (typed: string): number => numberSoFar(typed, QTY_DECIMALS.kg) ?? 0;

export function lineWeightG({ weighings, weightG }: Pick<TypedLine, 'weighings' | 'weightG'>): number {
  return sumBy(weighings, (grams) => grams) + gramsSoFar(weightG);
}

/** The lines that have something typed, of products that still exist. */
export function weighedLines(lines: TypedLine[], catalogue: Catalogue): WeighedLine[] {
  return lines.flatMap((line) => {
    const product = catalogue.get(line.productId);
    if (!product || isBlankLine(line)) return [];
    const weightG = lineWeightG(line);
    return { product, weightG, qty: product.unit === 'kg' ? weightG : (numberSoFar(line.pieces, 0) ?? 0) };
  });
}

const weighing = blankOr(typedQty('kg'));
const lineSchema = z.object({
  productId: fields.id,
  weighings: z.array(z.number()),
  weightG: z.string(),
  pieces: z.string(),
});

/** A blank line is left out, so a list carried over from the last batch needs no tidying. */
export function linesSchema(catalogue: Catalogue, weighPieces: boolean): z.ZodType<WeighedLine[], TypedLine[]> {
  const checked = lineSchema.superRefine((line, context) => {
    const unit = catalogue.get(line.productId)?.unit;
    if (!unit || isBlankLine(line)) return;
    const report = (field: keyof TypedLine, message: string | undefined): void => {
      if (message) context.addIssue({ code: 'custom', path: [field], message });
    };
    if (unit === 'piece') report('pieces', typedQty(unit).safeParse(line.pieces).error?.issues[0]?.message);
    if (unit === 'kg' || weighPieces) {
      const missing = lineWeightG(line) === 0 ? i18n.t('fieldErrors.empty') : undefined;
      report('weightG', weighingFault(line.weightG) ?? missing);
    }
  });
  return z.array(checked).transform((lines) => weighedLines(lines, catalogue));
}

export function weighingFault(typed: string): string | undefined {
  return weighing.safeParse(typed).error?.issues[0]?.message;
}
