import { fields, isTimeZone, QTY_DECIMALS, readTypedNumber, type Unit } from '@butcher/domain';
import { z } from 'zod';
import { t } from '@/locales';
import { qtyText } from './format';

/** Among a form's drawers, the choice for cash that went through none. */
export const NO_DRAWER = 'none';

/** Puts the domain's rules for a field into the user's language. */
export function describeIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.input === '' || issue.input == null) return t('fieldErrors.empty');
  if (issue.code === 'too_big' && issue.origin === 'string') return t('fieldErrors.tooLong', { limit: issue.maximum });
  if (issue.code === 'too_big' && issue.origin === 'array') return t('fieldErrors.tooMany', { limit: issue.maximum });
  if (issue.code === 'too_small' && issue.origin === 'array') return t('fieldErrors.chooseOne');
  if (issue.code === 'invalid_format' && issue.format === 'email') return t('fieldErrors.email');
  return t('fieldErrors.invalid');
}

/** Typed text as a whole number of the unit's smallest part, within the bounds of the domain's `rule`. */
export function typedNumber(decimals: number, rule: z.ZodNumber): z.ZodType<number, string> {
  return z.string().transform((typed, context) => {
    const fail = (message: string): never => {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    };
    const read = readTypedNumber(typed, decimals);
    if (!read.ok) {
      const fault = read.fault === 'tooManyDecimals' && decimals === 0 ? 'wholeNumber' : read.fault;
      const readings = { whole: typed.replace(/[,،]/, ''), fraction: typed.replace(/[,،]/, '.') };
      return fail(t(`fieldErrors.${fault}`, { decimals, ...readings }));
    }
    const { minValue, maxValue } = rule;
    if (minValue !== null && read.value < minValue)
      return fail(t(minValue > 0 ? 'fieldErrors.aboveZero' : 'fieldErrors.negative'));
    if (maxValue !== null && read.value > maxValue)
      return fail(t('fieldErrors.atMost', { limit: maxValue / 10 ** decimals }));
    return read.value;
  });
}

export function typedQty(unit: Unit, rule: z.ZodNumber = fields.qty): z.ZodType<number, string> {
  return typedNumber(QTY_DECIMALS[unit], rule);
}

export function dayUpTo(today: string): z.ZodType<string, string> {
  return fields.day
    .refine((day) => day <= today, t('fieldErrors.futureDay'))
    .refine((day) => day >= '2000', t('fieldErrors.ancientDay'));
}

export function typedTimeZone(): z.ZodType<string, string> {
  return z.string().trim().refine(isTimeZone, t('auth.timeZoneInvalid'));
}

/** Up to 100, with two decimals. */
export function typedPercent(): z.ZodType<number, string> {
  return typedNumber(2, z.int().min(0).max(10_000)).transform((hundredths) => hundredths / 100);
}

/** A field that may be left blank, which reads as null. */
export function blankOr<Value>(schema: z.ZodType<Value, string>): z.ZodType<Value | null, string> {
  return z
    .string()
    .transform((typed): string | null => typed.trim() || null)
    .pipe(schema.nullable());
}

/** What a quantity field starts with. Zero is left blank, to be typed over. */
export function qtyOrBlank(qty: number | null | undefined, unit: Unit): string {
  return qty ? qtyText(qty, unit) : '';
}

/** The VAT within a bill. Blank means none. */
export function typedVat(moneyDecimals: number): z.ZodType<number, string> {
  return blankOr(typedNumber(moneyDecimals, fields.money)).transform((vatMinor) => vatMinor ?? 0);
}

/** A line whose figures are read as kilograms or as pieces, by its `unit`. */
export function byUnit<Shape extends z.ZodRawShape>(
  shapeFor: (unit: Unit) => Shape,
): z.ZodDiscriminatedUnion<[UnitLine<Shape>, UnitLine<Shape>]> {
  const lineIn = (unit: Unit): UnitLine<Shape> => z.object({ ...shapeFor(unit), unit: z.literal(unit) });
  return z.discriminatedUnion('unit', [lineIn('kg'), lineIn('piece')]);
}

type UnitLine<Shape extends z.ZodRawShape> = z.ZodObject<Shape & { unit: z.ZodLiteral<Unit> }>;
