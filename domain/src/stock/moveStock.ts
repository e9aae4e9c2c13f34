// A movement that joins the end of a settled timeline is costed here for good. Any other gets an estimate, which is
// what a phone shows, and is marked stale: the server walks the timeline again before anyone can read it.
import type { RowKey } from '../books/collections';
import type { Draft } from '../books/draft';
import { LIMITS } from '../books/limits';
import { refuse, refuseField } from '../books/refusal';
import type { RowChange } from '../ledger/post';
import type { Move, Stamp, StockLevel, StockMovement } from '../models';
import { mulDiv, sumBy } from '../money/arithmetic';
import {
  atAverage,
  costMove,
  holdingAfter,
  isSettled,
  passesCostOn,
  sharesOfCost,
  startsGroup,
  takesStock,
  unitCost,
  unwalked,
} from './holding';
import { holdingOf, levelHolding, stockLevelId, stockLevelOf } from './levels';
import { AFTER_ALL, momentAt, momentOf, positionIn } from './position';

function willMove(draft: Draft, moves: Move[], ...more: RowKey[]): void {
  const keys = moves.flatMap(({ branchId, productId }): RowKey[] => [
    ['products', productId],
    ['stockLevels', stockLevelId(branchId, productId)],
  ]);
  draft.books.willRead([...keys, ...more]);
}

/** What happened before the last count changes that count's gain or loss, and not the stock now. */
const isCountedSince = ({ createdAt }: Move, { lastCountAt }: StockLevel): boolean =>
  lastCountAt !== null && createdAt < lastCountAt;

function requireStock(draft: Draft, { branchId, productId }: Move): void {
  if (draft.offline || draft.circumstances.waiveStock) return;
  // From the books, not the draft: earlier lines of this record have not happened.
  refuse('NOT_ENOUGH_STOCK', { productId, availableQty: stockLevelOf(draft.books, branchId, productId).qty });
}

function addMovement(draft: Draft, move: Move, position: string): StockMovement {
  const level = stockLevelOf(draft, move.branchId, move.productId);
  const held = holdingOf(level);
  const movement = costMove(held, move, position, draft.unitOf(move.productId));
  const counted = isCountedSince(move, level);
  if (takesStock(move) && !counted && movement.qtyAfter < 0) requireStock(draft, move);
  if (Math.abs(movement.qtyAfter) > LIMITS.qty) refuseField('qty', 'overLimit');

  const { lastPosition } = level;
  movement.stale = !!lastPosition && (position < lastPosition || (!isSettled(held) && !takesStock(move)));
  // Once the level holds an estimate, so does every movement that builds on it.
  const next = levelHolding(level, counted ? held : holdingAfter(movement), movement.stale ? AFTER_ALL : position);
  if (move.kind === 'sale' && !move.soldAsId) next.timesSold += 1;
  if (move.kind === 'count' && !counted) next.lastCountAt = move.createdAt;
  draft.put('stockLevels', next);
  return movement;
}

/** Animals come before all else of their instant, since whatever takes them may have been typed first. */
const momentFor = (draft: Draft, { kind, createdAt }: Move): string =>
  momentAt(createdAt, kind === 'livestock' ? 0 : draft.circumstances.arrival);

/** Puts one record's moves on their timelines, and returns them with their costs. */
export function addMovements(draft: Draft, moves: Move[], inPlaceOf?: StockMovement): StockMovement[] {
  // The server has already read the products that a sale names.
  if (moves[0]?.kind !== 'sale') willMove(draft, moves);
  const movements: StockMovement[] = [];
  let groupStart = 0;
  let shares: Map<string, number> | undefined;
  for (const [line, move] of moves.entries()) {
    if (startsGroup(move, moves[line - 1])) [groupStart, shares] = [line, undefined];
    if (move.basis?.by === 'share') {
      const end = moves.findIndex((later, index) => index > line && passesCostOn(later));
      const sentMinor = sumBy(movements.slice(groupStart), (out) => out.costMinor);
      shares ??= sharesOfCost(sentMinor, moves.slice(line, end < 0 ? undefined : end));
    }
    const costMinor = shares?.get(move.id);
    const moment = inPlaceOf?.createdAt === move.createdAt ? momentOf(inPlaceOf.position) : momentFor(draft, move);
    movements.push(
      addMovement(draft, costMinor === undefined ? move : { ...move, costMinor }, positionIn(moment, line)),
    );
  }
  return movements;
}

/** Changes the head, cost or time of a lot's arrival. Returns the row to post. */
export function restateArrival(draft: Draft, was: Move, is: Move): RowChange {
  const { qty, costMinor, createdAt, day } = is;
  const position = positionIn(momentFor(draft, is), 0);
  const before = draft.get('movements', was.id) ?? unwalked(was, '');
  const level = stockLevelOf(draft, was.branchId, was.productId);
  const leftQty = level.qty + qty - before.qty;
  const estimate = {
    qty: leftQty,
    valueMinor: mulDiv(costMinor, leftQty, qty),
    avgCostMinor: unitCost(costMinor, qty, draft.unitOf(was.productId)),
  };
  draft.put('stockLevels', levelHolding(level, estimate, AFTER_ALL));
  return { collection: 'movements', row: { ...before, qty, costMinor, createdAt, day, position, stale: true }, before };
}

function takeFromLevel(draft: Draft, move: Move): void {
  const level = stockLevelOf(draft, move.branchId, move.productId);
  const held = holdingOf(level);
  const qty = held.qty - move.qty;
  const leftMinor = held.valueMinor - Math.sign(move.qty) * move.costMinor;
  const valueMinor =
    qty > 0 && leftMinor >= 0 ? leftMinor : atAverage(qty, level.avgCostMinor, draft.unitOf(move.productId));
  const estimate = isCountedSince(move, level) ? held : { ...held, qty, valueMinor };
  draft.put('stockLevels', levelHolding(level, estimate, AFTER_ALL));
}

/** The row that shows, in a product's history, when and why a movement was undone. */
export function undoingOf(undone: StockMovement, stamp: Stamp, position: string): StockMovement {
  return {
    ...undone,
    ...stamp,
    id: `${undone.id}:undone`,
    kind: undone.kind === 'sale' ? 'void' : 'reversal',
    qty: 0 - undone.qty,
    basis: null,
    reason: undone.voidReason,
    photoFileId: null,
    position,
    stale: false,
  };
}

/** Takes one record's moves off their timelines. Returns the rows to post. */
export function withdrawMovements(draft: Draft, moves: Move[], voidReason: string): RowChange[] {
  willMove(draft, moves, ...moves.map(({ id }): RowKey => ['movements', id]));
  const moment = momentAt(draft.stamp.createdAt, draft.circumstances.arrival);
  return moves.flatMap((move, line): RowChange[] => {
    // A phone holds no movements, and goes by what the record says.
    const before = draft.get('movements', move.id) ?? unwalked(move, '');
    takeFromLevel(draft, before);
    const undone = { ...before, voidReason, stale: true };
    return [
      { collection: 'movements', row: undone, before },
      { collection: 'movements', row: undoingOf(undone, draft.stamp, positionIn(moment, line)), before: null },
    ];
  });
}
