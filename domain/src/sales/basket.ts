import type { Product } from '../models';
import { QTY_DECIMALS } from '../money/quantity';
import { decimalText } from '../money/typedNumber';
import type { Approval } from './approval';
import { readLine, startLine, type BasketLine } from './basketLine';

export type EntryField = BasketLine['by'] | 'price';

export interface Basket {
  /** Becomes the sale's id, so one basket can only ever make one sale. */
  id: string;
  lines: BasketLine[];
  /** The line that the keypad types into. */
  selectedId: string | null;
  editingPrice: boolean;
  /** The next digit starts the figure afresh, as on a calculator. */
  overwrite: boolean;
  /** It holds for as long as the basket still has these `terms`. */
  approved?: { terms: string; approval: Approval };
}

/** Longer than any figure that the books can hold, so no acceptable figure is ever cut short. */
const MAX_TYPED_LENGTH = 17;

export function emptyBasket(id: string): Basket {
  return { id, lines: [], selectedId: null, editingPrice: false, overwrite: true };
}

export function selectLine(basket: Basket, selectedId: string | null): Basket {
  return { ...basket, selectedId, editingPrice: false, overwrite: true };
}

export function changeLine(basket: Basket, id: string | null, change: (line: BasketLine) => BasketLine): Basket {
  return { ...basket, lines: basket.lines.map((line) => (line.id === id ? change(line) : line)) };
}

export function removeLine(basket: Basket, id: string): Basket {
  const lines = basket.lines.filter((line) => line.id !== id);
  return selectLine({ ...basket, lines }, id === basket.selectedId ? (lines.at(-1)?.id ?? null) : basket.selectedId);
}

/** A line left without a figure was a touch on the wrong tile, and makes way for the new one. */
export function addLine(basket: Basket, line: BasketLine): Basket {
  return selectLine({ ...basket, lines: [...basket.lines.filter(({ typed }) => typed), line] }, line.id);
}

/** Each weighing is its own line, while another piece joins the pieces already there. */
export function addProduct(basket: Basket, product: Product, lineId: string): Basket {
  const same = basket.lines.find(({ productId, unit }) => productId === product.id && unit === 'piece');
  if (!same) return addLine(basket, startLine(lineId, product));
  const lines = basket.lines.flatMap((line) =>
    line === same ? { ...line, typed: String(Number(line.typed) + 1) } : line.typed ? line : [],
  );
  return selectLine({ ...basket, lines }, same.id);
}

/** Going between weight and amount keeps typed digits, so "100" then Amount works as Amount then "100" does. */
export function chooseField(basket: Basket, field: EntryField): Basket {
  if (field === 'price') return { ...basket, editingPrice: true, overwrite: true };
  const next = changeLine(basket, basket.selectedId, (line) =>
    line.by === field ? line : { ...line, by: field, typed: basket.overwrite || basket.editingPrice ? '' : line.typed },
  );
  return { ...next, editingPrice: false, overwrite: basket.overwrite || basket.editingPrice };
}

function withKey(text: string, key: string, overwrite: boolean): string {
  if (key === 'erase') return text.slice(0, -1);
  const kept = overwrite ? '' : text;
  if (kept.length >= MAX_TYPED_LENGTH) return kept;
  if (key === '.') return kept.includes('.') ? kept : `${kept || '0'}.`;
  return kept === '0' ? key : kept + key;
}

/** The meat is already on the scale when a price is haggled, so its weight stays and its amount follows. */
function withFixedQty(line: BasketLine, decimals: number): BasketLine {
  const { qty } = readLine(line, decimals);
  return line.by === 'amount' && qty > 0
    ? { ...line, by: 'qty', typed: decimalText(qty, QTY_DECIMALS[line.unit]) }
    : line;
}

/** `key` is a digit, `.` or `erase`. `decimals` are the currency's. */
export function pressKey(basket: Basket, key: string, decimals: number): Basket {
  const next = changeLine(basket, basket.selectedId, (line) =>
    basket.editingPrice
      ? { ...withFixedQty(line, decimals), typedPrice: withKey(line.typedPrice, key, basket.overwrite) }
      : { ...line, typed: withKey(line.typed, key, basket.overwrite) },
  );
  return { ...next, overwrite: false };
}

/** The ¼, ½ and 1 kg keys add to the weight, so 1 kg then ½ is a kilo and a half. */
export function addWeight(basket: Basket, grams: number, decimals: number): Basket {
  const next = changeLine(basket, basket.selectedId, (line) => {
    const qty = (line.by === 'qty' ? readLine(line, decimals).qty : 0) + grams;
    return { ...line, by: 'qty', typed: decimalText(qty, QTY_DECIMALS.kg).replace(/\.?0+$/, '') };
  });
  return selectLine(next, basket.selectedId);
}
