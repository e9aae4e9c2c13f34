import type { Unit } from '../models';
import { mulDiv } from './arithmetic';

/** A quantity is grams or pieces, and a price is per kilogram or per piece. */
export const SCALE: Record<Unit, number> = { kg: 1000, piece: 1 };
export const QTY_DECIMALS: Record<Unit, number> = { kg: 3, piece: 0 };

export function amountFor(qty: number, perUnitMinor: number, unit: Unit): number {
  return mulDiv(qty, perUnitMinor, SCALE[unit]);
}

export function perUnit(amountMinor: number, qty: number, unit: Unit): number {
  return mulDiv(amountMinor, SCALE[unit], qty);
}

export function gramsOf(qty: number, unit: Unit): number {
  return unit === 'kg' ? qty : 0;
}
