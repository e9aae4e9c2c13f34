import { LIMITS } from '../books/limits';
import { priceFor } from '../catalog/productKinds';
import type { Customer, PricedLine, Product, Unit } from '../models';
import { mulDiv } from '../money/arithmetic';
import { amountFor, QTY_DECIMALS, SCALE } from '../money/quantity';
import { decimalText, readTypedNumber } from '../money/typedNumber';

/** A line as the cashier typed it, with the product as it was quoted to the customer. */
export interface BasketLine {
  id: string;
  productId: string;
  name: string;
  unit: Unit;
  listPriceMinor: number;
  /** Whether `typed` is a quantity, or money as in "100 worth". */
  by: 'qty' | 'amount';
  typed: string;
  /** Blank for the list price. */
  typedPrice: string;
  /** The unusually large quantity that the cashier vouched for. */
  confirmedQty?: number;
  /** What an order asked for, roughly. */
  orderedQty?: number;
}

export type LineFault = 'zero' | 'tooManyDecimals' | 'tooMuch' | 'unconfirmed' | 'badPrice' | 'noPrice';

/** A faulty line counts as nothing, unless it only waits to be confirmed. */
export type ReadLine = BasketLine & PricedLine & { fault: LineFault | null };

/** 250 typed for 0.250 is the usual slip, and offline no stock check would catch it. */
const UNUSUAL_QTY: Record<Unit, number> = { kg: 100_000, piece: 500 };
export const MAX_LINE_QTY: Record<Unit, number> = { kg: 1_000_000, piece: 10_000 };

export function startLine(id: string, { id: productId, name, unit, priceMinor }: Product): BasketLine {
  const typed = unit === 'piece' ? '1' : '';
  return { id, productId, name, unit, listPriceMinor: priceMinor, by: 'qty', typed, typedPrice: '' };
}

/** `decimals` are the currency's. */
export function readLine(line: BasketLine, decimals: number): ReadLine {
  const { unit, by } = line;
  const price = readTypedNumber(line.typedPrice, decimals);
  const priceFits = price.ok && price.value <= LIMITS.moneyMinor;
  const unitPriceMinor = priceFits ? price.value : line.listPriceMinor;
  const faulty = (fault: LineFault): ReadLine => ({ ...line, unitPriceMinor, qty: 0, amountMinor: 0, fault });
  if (line.typedPrice && !priceFits) return faulty('badPrice');

  const figure = readTypedNumber(line.typed || '0', by === 'qty' ? QTY_DECIMALS[unit] : decimals);
  if (!figure.ok) return faulty(figure.fault === 'tooLarge' ? 'tooMuch' : 'tooManyDecimals');
  if (by === 'amount' && unitPriceMinor === 0) return faulty('noPrice');

  const qty = by === 'qty' ? figure.value : mulDiv(figure.value, SCALE[unit], unitPriceMinor);
  if (qty === 0) return faulty('zero');
  const amountMinor = by === 'qty' ? amountFor(qty, unitPriceMinor, unit) : figure.value;
  if (qty > MAX_LINE_QTY[unit] || amountMinor > LIMITS.moneyMinor) return faulty('tooMuch');
  const fault = qty >= UNUSUAL_QTY[unit] && qty !== line.confirmedQty ? 'unconfirmed' : null;
  return { ...line, unitPriceMinor, qty, amountMinor, fault };
}

export function isOutdated(line: BasketLine, product: Product): boolean {
  return line.listPriceMinor !== product.priceMinor || line.unit !== product.unit;
}

/** The line at the product's present price. A discount was on the old price, so it goes. */
export function requote(line: BasketLine, product: Product): BasketLine {
  const fresh = startLine(line.id, product);
  return line.unit === product.unit ? { ...fresh, by: line.by, typed: line.typed, orderedQty: line.orderedQty } : fresh;
}

/** The meat is already on the scale when its price changes, so its weight stays and its amount follows. */
export function withFixedQty(line: BasketLine, decimals: number): BasketLine {
  const { qty } = readLine(line, decimals);
  return line.by === 'amount' && qty > 0
    ? { ...line, by: 'qty', typed: decimalText(qty, QTY_DECIMALS[line.unit]) }
    : line;
}

export const pricedFor = (product: Product, customer: Customer | undefined): Product => ({
  ...product,
  priceMinor: priceFor(product, customer),
});

/** The line as this customer pays for it. It is the same line if their price is the one that it has. */
export function quotedTo(
  customer: Customer | undefined,
  line: BasketLine,
  product: Product,
  decimals: number,
): BasketLine {
  const theirs = pricedFor(product, customer);
  return isOutdated(line, theirs) ? requote(withFixedQty(line, decimals), theirs) : line;
}
