import { LIMITS } from '../books/limits';
import type { Move, SoldLine, StockMovement, Unit } from '../models';
import { mulDiv, shareOut } from '../money/arithmetic';
import { amountFor, perUnit } from '../money/quantity';

/** What a branch has of a product at one point of its timeline. */
export interface Holding {
  qty: number;
  valueMinor: number;
  /** Null until something gives the product a cost. */
  avgCostMinor: number | null;
}

export const NOTHING_HELD: Holding = { qty: 0, valueMinor: 0, avgCostMinor: null };

export function holdingAfter({ qtyAfter, valueAfterMinor, avgAfterMinor }: StockMovement): Holding {
  return { qty: qtyAfter, valueMinor: valueAfterMinor, avgCostMinor: avgAfterMinor };
}

/** Whether no earlier movement is waiting for goods to come in and give it a cost. */
export function isSettled({ qty, avgCostMinor }: Holding): boolean {
  return qty >= 0 && avgCostMinor !== null;
}

/** Whether it takes goods from the shelf. A count only finds them missing, and returned goods never got there. */
export function takesStock({ qty, basis }: Move): boolean {
  return qty < 0 && !basis;
}

/** Whether its cost passes to goods that arrive elsewhere, or as something else. */
export function passesCostOn({ kind }: Move): boolean {
  return kind === 'transferOut' || kind === 'convertOut' || kind === 'slaughter';
}

/** Goods that arrive share the cost of those that left just before them. In a van, each product is such a group of its own. */
export function startsGroup(move: Move, previous: Move | undefined): boolean {
  return passesCostOn(move) && previous?.basis?.by === 'share';
}

// Costing again cannot refuse anything, so an absurd average must not make a figure that no column holds.
const capped = (minor: number): number => Math.min(minor, LIMITS.moneyMinor);

export const atAverage = (qty: number, avgCostMinor: number, unit: Unit): number =>
  capped(amountFor(qty, avgCostMinor, unit));

export const unitCost = (costMinor: number, qty: number, unit: Unit): number => capped(perUnit(costMinor, qty, unit));

/** A share of the value rather than of the rounded average, so that selling it all costs exactly what it cost. */
export function costOfTaking(held: Holding, qty: number, unit: Unit, avgCostMinor = held.avgCostMinor ?? 0): number {
  if (qty <= held.qty) return mulDiv(held.valueMinor, qty, held.qty);
  return (held.qty > 0 ? held.valueMinor : 0) + atAverage(qty - Math.max(held.qty, 0), avgCostMinor, unit);
}

/** Worked out on all that has come back so far, so that part returns add up to the whole line. */
export function returnedShare(wholeMinor: number, sold: Omit<SoldLine, 'index'>, qty: number): number {
  return mulDiv(wholeMinor, sold.returnedQty + qty, sold.qty) - mulDiv(wholeMinor, sold.returnedQty, sold.qty);
}

/** What each of the goods that a transfer or conversion brings in takes of the cost of those that went out, by id. */
export function sharesOfCost(costMinor: number, moves: Move[]): Map<string, number> {
  const arriving = moves.flatMap(({ id, basis }) =>
    basis?.by === 'share' ? [{ id, worth: BigInt(basis.worth) }] : [],
  );
  const shares = shareOut(
    costMinor,
    arriving.map(({ worth }) => worth),
  );
  return new Map(arriving.map(({ id }, index) => [id, shares[index] ?? 0]));
}

type Step = Pick<StockMovement, 'qty' | 'costMinor' | 'unitCostMinor' | 'guessedMinor'> & { after: Holding };

function takeOut(held: Holding, qty: number, unit: Unit, knownAvgMinor: number | null): Step {
  const avgMinor = knownAvgMinor ?? 0;
  const costMinor = costOfTaking(held, qty, unit, avgMinor);
  const shortQty = qty - Math.max(held.qty, 0);
  return {
    qty: -qty,
    costMinor,
    unitCostMinor: shortQty > 0 ? unitCost(costMinor, qty, unit) : avgMinor,
    guessedMinor: shortQty > 0 ? atAverage(shortQty, avgMinor, unit) : knownAvgMinor === null ? costMinor : null,
    after: { qty: held.qty - qty, valueMinor: held.valueMinor - costMinor, avgCostMinor: held.avgCostMinor },
  };
}

function bringIn(held: Holding, qty: number, costMinor: number, unit: Unit): Step {
  const unitCostMinor = unitCost(costMinor, qty, unit);
  const qtyAfter = held.qty + qty;
  // Below zero the old average means nothing, so the new goods set it.
  const valueMinor = held.qty < 0 ? mulDiv(costMinor, qtyAfter, qty) : held.valueMinor + costMinor;
  const avgCostMinor = held.qty < 0 ? unitCostMinor : unitCost(valueMinor, qtyAfter, unit);
  return { qty, costMinor, unitCostMinor, guessedMinor: null, after: { qty: qtyAfter, valueMinor, avgCostMinor } };
}

function count(held: Holding, countedQty: number, unit: Unit, avgMinor: number): Step {
  const qty = countedQty - held.qty;
  const changeMinor =
    qty < 0
      ? 0 - costOfTaking(held, -qty, unit)
      : held.qty < 0
        ? atAverage(countedQty, avgMinor, unit) - held.valueMinor
        : atAverage(qty, avgMinor, unit);
  const after = { qty: countedQty, valueMinor: held.valueMinor + changeMinor, avgCostMinor: held.avgCostMinor };
  return { qty, costMinor: Math.abs(changeMinor), unitCostMinor: avgMinor, guessedMinor: null, after };
}

function step(held: Holding, move: Move, unit: Unit, firstAvgMinor: number | null): Step {
  const { qty, costMinor, basis } = move;
  if (basis?.by === 'count') {
    const avgCostMinor = held.avgCostMinor ?? basis.unitCostMinor;
    return count({ ...held, avgCostMinor }, basis.countedQty, unit, avgCostMinor ?? firstAvgMinor ?? 0);
  }
  if (basis?.by === 'sale' && !basis.restock)
    return { qty, costMinor, unitCostMinor: unitCost(costMinor, Math.abs(qty), unit), guessedMinor: null, after: held };
  return qty < 0 ? takeOut(held, -qty, unit, held.avgCostMinor ?? firstAvgMinor) : bringIn(held, qty, costMinor, unit);
}

// Field by field, since every sale comes through here and V8 is many times slower to add fields to a spread.
function movementOf(
  move: Move,
  position: string,
  { qty, costMinor, unitCostMinor, guessedMinor, after }: Step,
): StockMovement {
  return {
    id: move.id,
    branchId: move.branchId,
    productId: move.productId,
    kind: move.kind,
    basis: move.basis,
    refId: move.refId,
    ofMany: move.ofMany,
    soldAsId: move.soldAsId,
    reason: move.reason,
    photoFileId: move.photoFileId,
    createdBy: move.createdBy,
    createdAt: move.createdAt,
    day: move.day,
    position,
    qty,
    costMinor,
    unitCostMinor,
    guessedMinor,
    correctionMinor: 0,
    qtyAfter: after.qty,
    valueAfterMinor: after.valueMinor,
    avgAfterMinor: after.avgCostMinor,
    voidReason: null,
    stale: false,
  };
}

/**
 * One step along a timeline. It knows nothing of what went out before, so covering a shortfall is left to `Timeline`.
 * `firstAvgMinor` is the first average that the timeline will have, if that is known.
 */
export function costMove(
  held: Holding,
  move: Move,
  position: string,
  unit: Unit,
  firstAvgMinor: number | null = null,
): StockMovement {
  return movementOf(move, position, step(held, move, unit, firstAvgMinor));
}

/** A movement as its record shows it, before any walk. */
export function unwalked(move: Move, position: string): StockMovement {
  const { qty, costMinor } = move;
  const asShown = { qty, costMinor, unitCostMinor: 0, guessedMinor: null, after: NOTHING_HELD };
  return { ...movementOf(move, position, asShown), stale: true };
}
