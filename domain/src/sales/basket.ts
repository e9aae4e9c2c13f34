import { stockIdOf } from '../catalog/productKinds';
import type { Customer, Order, PricedLine, Product } from '../models';
import { QTY_DECIMALS } from '../money/quantity';
import { decimalText } from '../money/typedNumber';
import type { Approval } from './approval';
import { pricedFor, quotedTo, readLine, startLine, withFixedQty, type BasketLine } from './basketLine';

export type EntryField = BasketLine['by'] | 'price';

export interface Basket {
  /** Becomes the sale's id, so one basket can only ever make one sale. */
  id: string;
  lines: BasketLine[];
  /** The line that the keypad types into. */
  selectedId: string | null;
  editingPrice: boolean;
  /** The line's other figure is on show, and the next key types into that. */
  nextBy?: BasketLine['by'];
  customerId?: string | null;
  orderId?: string;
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
  return { ...basket, selectedId, editingPrice: false, nextBy: undefined, overwrite: true };
}

export function changeLine(basket: Basket, id: string | null, change: (line: BasketLine) => BasketLine): Basket {
  return { ...basket, lines: basket.lines.map((line) => (line.id === id ? change(line) : line)) };
}

export function removeLine(basket: Basket, id: string): Basket {
  const lines = basket.lines.filter((line) => line.id !== id);
  return selectLine({ ...basket, lines }, id === basket.selectedId ? (lines.at(-1)?.id ?? null) : basket.selectedId);
}

/** A line left without a figure was a touch on the wrong tile, unless an order put it there. */
const isMeant = ({ typed, orderedQty }: BasketLine): boolean => !!typed || !!orderedQty;

const awaitedLine = ({ lines }: Basket, id: string): BasketLine | undefined =>
  lines.find(({ productId, typed, orderedQty }) => productId === id && orderedQty && !typed);

/** It takes the place of an order's line that still waits for this product. */
export function addLine(basket: Basket, line: BasketLine): Basket {
  const awaited = awaitedLine(basket, line.productId);
  const kept = basket.lines.filter((other) => other !== awaited && isMeant(other));
  return selectLine(
    { ...basket, lines: [...kept, awaited ? { ...line, orderedQty: awaited.orderedQty } : line] },
    line.id,
  );
}

/** Each weighing is its own line, while another piece joins the pieces already there. */
export function addProduct(basket: Basket, product: Product, lineId: string): Basket {
  const same = basket.lines.find(({ productId, unit }) => productId === product.id && unit === 'piece');
  if (!same) return addLine(basket, startLine(lineId, product));
  const lines = basket.lines.flatMap((line) =>
    line === same ? { ...line, typed: String(Number(line.typed) + 1) } : isMeant(line) ? line : [],
  );
  return selectLine({ ...basket, lines }, same.id);
}

/** Going between weight and amount keeps typed digits, so "100" then Amount works as Amount then "100" does. */
export function chooseField(basket: Basket, field: EntryField): Basket {
  if (field === 'price') return { ...basket, editingPrice: true, nextBy: undefined, overwrite: true };
  if (!basket.overwrite && !basket.editingPrice)
    return changeLine(basket, basket.selectedId, (line) => ({ ...line, by: field }));
  const by = basket.lines.find(({ id }) => id === basket.selectedId)?.by;
  return { ...selectLine(basket, basket.selectedId), nextBy: by === field ? undefined : field };
}

function withKey(text: string, key: string, overwrite: boolean): string {
  if (key === 'erase') return text.slice(0, -1);
  const kept = overwrite ? '' : text;
  if (kept.length >= MAX_TYPED_LENGTH) return kept;
  if (key === '.') return kept.includes('.') ? kept : `${kept || '0'}.`;
  return kept === '0' ? key : kept + key;
}

/** The selected line as the keypad shows it. Its own figure, such as a label's price, stands until a key is pressed. */
export function asEntered({ nextBy }: Basket, line: BasketLine, decimals: number): BasketLine {
  if (!nextBy) return line;
  const { qty, amountMinor } = readLine(line, decimals);
  const typed = nextBy === 'qty' ? decimalText(qty, QTY_DECIMALS[line.unit]) : decimalText(amountMinor, decimals);
  return { ...line, by: nextBy, typed: qty > 0 ? typed : '' };
}

/** `key` is a digit, `.` or `erase`. `decimals` are the currency's. */
export function pressKey(basket: Basket, key: string, decimals: number): Basket {
  const next = changeLine(basket, basket.selectedId, (line) => {
    if (basket.editingPrice)
      return { ...withFixedQty(line, decimals), typedPrice: withKey(line.typedPrice, key, basket.overwrite) };
    const shown = asEntered(basket, line, decimals);
    return { ...shown, typed: withKey(shown.typed, key, basket.overwrite) };
  });
  return { ...next, nextBy: undefined, overwrite: false };
}

/** The ¼, ½ and 1 kg keys add to the weight, so 1 kg then ½ is a kilo and a half. */
export function addWeight(basket: Basket, grams: number, decimals: number): Basket {
  const next = changeLine(basket, basket.selectedId, (line) => {
    const qty = ((basket.nextBy ?? line.by) === 'qty' ? readLine(line, decimals).qty : 0) + grams;
    return { ...line, by: 'qty', typed: decimalText(qty, QTY_DECIMALS.kg).replace(/\.?0+$/, '') };
  });
  return selectLine(next, basket.selectedId);
}

/** Prices every line again for the customer. An order is its own customer's, so another one lets go of it. */
export function withCustomer(
  basket: Basket,
  customer: Customer | undefined,
  productOf: (id: string) => Product | undefined,
  decimals: number,
): Basket {
  const lines = basket.lines.map((line) => {
    const product = productOf(line.productId);
    return product ? quotedTo(customer, line, product, decimals) : line;
  });
  const orderId = customer?.id === basket.customerId ? basket.orderId : undefined;
  return selectLine({ ...basket, lines, customerId: customer?.id ?? null, orderId }, basket.selectedId);
}

/** An order's goods, waiting to be weighed. Pieces are already counted. */
export function basketOfOrder(
  order: Order,
  customer: Customer | undefined,
  productOf: (id: string) => Product | undefined,
  newId: () => string,
): Basket {
  const lines = order.lines.flatMap(({ productId, qty }) => {
    const product = productOf(productId);
    if (!product) return [];
    return {
      ...startLine(newId(), pricedFor(product, customer)),
      typed: product.unit === 'piece' ? String(qty) : '',
      orderedQty: qty,
    };
  });
  const basket = { ...emptyBasket(newId()), lines, customerId: order.customerId, orderId: order.id };
  return selectLine(basket, (lines.find(({ typed }) => !typed) ?? lines[0])?.id ?? null);
}

/** The products of which the lines take more than the branch has. */
export function beyondStock(
  lines: PricedLine[],
  productOf: (id: string) => Product | undefined,
  qtyOf: (id: string) => number,
): { productId: string; availableQty: number }[] {
  const wanted = new Map<string, number>();
  for (const { productId, qty } of lines) {
    const product = productOf(productId);
    const stockId = product && stockIdOf(product);
    if (stockId) wanted.set(stockId, (wanted.get(stockId) ?? 0) + qty);
  }
  return [...wanted].flatMap(([productId, qty]) =>
    qty > qtyOf(productId) ? [{ productId, availableQty: qtyOf(productId) }] : [],
  );
}
