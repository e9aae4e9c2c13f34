import { isOnSale } from '../catalog/productKinds';
import type { Product, ScaleLabelLayout } from '../models';
import { mulDiv, sumBy } from '../money/arithmetic';
import { QTY_DECIMALS } from '../money/quantity';
import { decimalText, westernDigits } from '../money/typedNumber';
import { startLine, type BasketLine } from './basketLine';

export type LabelFault =
  'length' | 'checkDigit' | 'unknownLayout' | 'unknownItem' | 'notByWeight' | 'notWholePieces' | 'nothing';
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

/** The label's 13 digits, if it was read rightly. */
export function checkedLabel(text: string): { ok: true; code: string } | RefusedLabel {
  const digits = labelDigits(text);
  if (!/^\d{12,13}$/.test(digits)) return { ok: false, fault: 'length' };
  // A scanner reads an EAN-13 that starts with 0 as UPC-A, and leaves that 0 out.
  const code = digits.padStart(EAN_LENGTH, '0');
  const weighted = [...code].map((digit, index) => Number(digit) * (index % 2 ? 3 : 1));
  if (sumBy(weighted, Number) % 10 !== 0) return { ok: false, fault: code === digits ? 'checkDigit' : 'length' };

  return { ok: true, code };
}

function partsOf(code: string, layout: ScaleLabelLayout): { plu: string; printed: number } {
  const item = code.slice(layout.prefix.length, layout.prefix.length + layout.itemDigits);
  return { plu: String(Number(item)), printed: Number(code.slice(-1 - valueDigits(layout), -1)) };
}

/** In grams or minor units. */
function figureOf(printed: number, layout: ScaleLabelLayout, moneyDecimals: number): number {
  const own = layout.value === 'weight' ? QTY_DECIMALS.kg : moneyDecimals;
  return mulDiv(printed, 10 ** own, 10 ** (layout.decimals ?? own));
}

/** The plainest layout by which the label says what its owner reads on it, or null if there is none. */
export function layoutThatReads(
  code: string,
  { plu, value, figure }: Omit<ScaleLabel, 'ok'>,
  moneyDecimals: number,
): ScaleLabelLayout | null {
  for (const skipDigits of [0, 1, 2])
    for (const prefixDigits of [2, 1, 3])
      for (const itemDigits of [5, 4, 6, 3, 2, 1])
        for (const decimals of [3, 2, 0, 1]) {
          const layout = { prefix: code.slice(0, prefixDigits), itemDigits, skipDigits, value, decimals };
          const parts = partsOf(code, layout);
          if (
            valueDigits(layout) >= 4 &&
            parts.plu === plu &&
            figureOf(parts.printed, layout, moneyDecimals) === figure
          )
            return layout;
        }
  return null;
}

export function readScaleLabel(
  text: string,
  layouts: ScaleLabelLayout[],
  moneyDecimals: number,
): ScaleLabel | RefusedLabel {
  const checked = checkedLabel(text);
  if (!checked.ok) return checked;
  const { code } = checked;
  const [layout] = layouts
    .filter(({ prefix }) => code.startsWith(prefix))
    .sort((a, b) => b.prefix.length - a.prefix.length);
  if (!layout) return { ok: false, fault: 'unknownLayout' };
  const { plu, printed } = partsOf(code, layout);
  const figure = figureOf(printed, layout, moneyDecimals);
  return figure > 0 ? { ok: true, plu, value: layout.value, figure } : { ok: false, fault: 'nothing', plu };
}

/** `decimals` are the currency's. */
export function lineFromLabel(
  lineId: string,
  { plu, value, figure }: ScaleLabel,
  products: Product[],
  decimals: number,
): { ok: true; line: BasketLine } | RefusedLabel {
  const product = products.find((candidate) => candidate.plu === plu && isOnSale(candidate));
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
