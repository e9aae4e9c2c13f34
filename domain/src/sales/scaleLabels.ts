import type { Product, ScaleLabelLayout } from '../models';
import { sumBy } from '../money/arithmetic';
import { QTY_DECIMALS } from '../money/quantity';
import { decimalText, westernDigits } from '../money/typedNumber';
import { startLine, type BasketLine } from './basketLine';

export type LabelFault = 'length' | 'checkDigit' | 'unknownLayout' | 'unknownItem' | 'notByWeight' | 'notWholePieces';
export type RefusedLabel = { ok: false; fault: LabelFault; plu?: string };
/** `figure` is grams or minor units, as `value` says. */
export type ScaleLabel = { ok: true; plu: string; value: ScaleLabelLayout['value']; figure: number };

const EAN_LENGTH = 13;
const labelDigits = (text: string): string => westernDigits(text).replace(/[\s\p{Cf}-]/gu, '');

/** Longer than any item number, so it is meant as a label and not as a search. */
export function looksLikeLabel(text: string): boolean {
  return /^\d{11,}$/.test(labelDigits(text));
}

export function valueDigits({ prefix, itemDigits, skipDigits }: ScaleLabelLayout): number {
  return EAN_LENGTH - 1 - prefix.length - itemDigits - skipDigits;
}

export function readScaleLabel(text: string, layouts: ScaleLabelLayout[]): ScaleLabel | RefusedLabel {
  const digits = labelDigits(text);
  if (!/^\d{12,13}$/.test(digits)) return { ok: false, fault: 'length' };
  // A scanner reads an EAN-13 that starts with 0 as UPC-A, and leaves that 0 out.
  const code = digits.padStart(EAN_LENGTH, '0');
  const weighted = [...code].map((digit, index) => Number(digit) * (index % 2 ? 3 : 1));
  if (sumBy(weighted, Number) % 10 !== 0) return { ok: false, fault: code === digits ? 'checkDigit' : 'length' };

  const [layout] = layouts
    .filter(({ prefix }) => code.startsWith(prefix))
    .sort((a, b) => b.prefix.length - a.prefix.length);
  if (!layout) return { ok: false, fault: 'unknownLayout' };
  const item = code.slice(layout.prefix.length, layout.prefix.length + layout.itemDigits);
  const figure = Number(code.slice(-1 - valueDigits(layout), -1));
  return { ok: true, plu: String(Number(item)), value: layout.value, figure };
}

/** `decimals` are the currency's. */
export function lineFromLabel(
  lineId: string,
  { plu, value, figure }: ScaleLabel,
  products: Product[],
  decimals: number,
): { ok: true; line: BasketLine } | RefusedLabel {
  const product = products.find((candidate) => candidate.plu === plu && !candidate.archived && !candidate.deleted);
  if (!product) return { ok: false, fault: 'unknownItem', plu };
  const line = startLine(lineId, product);
  if (product.unit === 'kg') {
    const by = value === 'weight' ? 'qty' : 'amount';
    return { ok: true, line: { ...line, by, typed: decimalText(figure, by === 'qty' ? QTY_DECIMALS.kg : decimals) } };
  }
  if (value === 'weight') return { ok: false, fault: 'notByWeight', plu };
  const pieces = figure / product.priceMinor;
  return Number.isInteger(pieces)
    ? { ok: true, line: { ...line, typed: String(pieces) } }
    : { ok: false, fault: 'notWholePieces', plu };
}
