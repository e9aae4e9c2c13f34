import { z } from 'zod';
import { LIMITS } from './limits';

const text = (maxLength: number): z.ZodString =>
  // PostgreSQL cannot store NUL, and half a surrogate pair would not read back as it was sent.
  z
    .string()
    .trim()
    .max(maxLength)
    .regex(/^[^\0\p{Cs}]*$/u, 'Contains a character that is not text');

/** Each input's rule, stated once for the forms and the server. */
export const fields = {
  id: z.guid().toLowerCase(),
  email: z.string().trim().toLowerCase().max(254).pipe(z.email()),
  name: text(LIMITS.name).min(1),
  phone: text(40),
  note: text(LIMITS.note),
  reason: text(LIMITS.note).min(1),
  day: z.iso.date(),
  // One spelling for every time, so that times compare as text.
  time: z.iso
    .datetime({ offset: true })
    .refine((at) => at >= '1970' && at < '9999', 'Out of range')
    .transform((at) => new Date(at).toISOString()),
  money: z.int().min(0).max(LIMITS.moneyMinor),
  positiveMoney: z.int().min(1).max(LIMITS.moneyMinor),
  signedMoney: z.int().min(-LIMITS.moneyMinor).max(LIMITS.moneyMinor),
  qty: z.int().min(1).max(LIMITS.qty),
  qtyOrZero: z.int().min(0).max(LIMITS.qty),
  signedQty: z.int().min(-LIMITS.qty).max(LIMITS.qty),
  percent: z.number().min(0).max(100).multipleOf(0.01),
};

export function linesOf<Line extends z.ZodType>(line: Line): z.ZodArray<Line> {
  return z.array(line).min(1).max(LIMITS.lines);
}

/** For a field that an edit may leave out, or clear with null. */
export function keptUnlessGiven<Value>(
  given: Value | null | undefined,
  before: Value | null | undefined,
): Value | null {
  return given === undefined ? (before ?? null) : given;
}
