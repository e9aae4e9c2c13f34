import type { Write } from '../books/collections';
import type { Adjustment, CostBasis, Move, MovementKind, SaleReturn, Stamp, StockMovement } from '../models';
import { stockedQty } from '../slaughter/weights';

export const STOCK_RECORDS = ['sales', 'returns', 'batches', 'purchases', 'conversions', 'adjustments'] as const;
export type StockRecord = Extract<Write, { collection: (typeof STOCK_RECORDS)[number] }>;

export function isStockRecord(write: Write): write is StockRecord {
  return (STOCK_RECORDS as readonly string[]).includes(write.collection);
}

export function movementId(refId: string, kind: MovementKind, line: number): string {
  return `${refId}:${kind}:${line}`;
}

/** Where the record behind a standing movement is kept. */
export function collectionBehind({ kind, basis }: Move): StockRecord['collection'] {
  if (basis?.by === 'sale') return 'returns';
  if (kind === 'sale') return 'sales';
  if (kind === 'batch') return 'batches';
  if (kind === 'purchase') return 'purchases';
  return kind === 'convertIn' || kind === 'convertOut' ? 'conversions' : 'adjustments';
}

type MovingRecord = Stamp & { id: string; branchId: string };
type Goods = { productId: string; qty: number; costMinor: number };

function move(
  record: MovingRecord,
  kind: MovementKind,
  line: number,
  goods: Goods,
  sign: 1 | -1,
  basis?: CostBasis,
): Move {
  const { id: refId, branchId, createdBy, createdAt, day } = record;
  const { productId, qty, costMinor } = goods;
  return {
    id: movementId(refId, kind, line),
    branchId,
    productId,
    kind,
    qty: sign * qty,
    costMinor,
    basis: basis ?? null,
    refId,
    reason: null,
    photoFileId: null,
    createdBy,
    createdAt,
    day,
  };
}

function movesOfReturn(saleReturn: SaleReturn): Move[] {
  const { saleId, lines, reason } = saleReturn;
  return lines
    .flatMap((line, index) => {
      const { sold, restock } = line;
      const basis: CostBasis = { by: 'sale', movementId: movementId(saleId, 'sale', sold.index), sold, restock };
      const back = move(saleReturn, 'return', index, line, 1, basis);
      return restock ? [back] : [back, move(saleReturn, 'waste', index, line, -1, basis)];
    })
    .map((moved) => ({ ...moved, reason }));
}

function movesOfAdjustment(adjustment: Adjustment): Move[] {
  const { kind, toBranchId, countedQty, unitCostMinor, reason, photoFileId } = adjustment;
  const moves =
    kind === 'count'
      ? [move(adjustment, 'count', 0, adjustment, 1, { by: 'count', countedQty: countedQty ?? 0, unitCostMinor })]
      : [move(adjustment, kind === 'waste' ? 'waste' : 'transferOut', 0, adjustment, -1)];
  if (toBranchId)
    moves.push(
      move({ ...adjustment, branchId: toBranchId }, 'transferIn', 0, adjustment, 1, { by: 'share', worth: 1 }),
    );
  return moves.map((moved) => ({ ...moved, reason, photoFileId }));
}

/** What a record does to the stock, in order, with the costs that the record last had. */
export function movesOf({ collection, row }: StockRecord): Move[] {
  switch (collection) {
    case 'sales':
      return row.lines.map((line, index) => move(row, 'sale', index, line, -1));
    case 'returns':
      return movesOfReturn(row);
    case 'purchases':
      return row.lines.map((line, index) => move(row, 'purchase', index, line, 1));
    case 'batches':
      return row.cuts.map((cut, index) => {
        const goods = { productId: cut.productId, qty: stockedQty(cut), costMinor: cut.allocatedCostMinor };
        return move(row, 'batch', index, goods, 1);
      });
    case 'conversions':
      return [
        ...row.inputs.map((input, index) => move(row, 'convertOut', index, input, -1)),
        ...row.outputs.map((output, index) =>
          move(row, 'convertIn', index, output, 1, { by: 'share', worth: output.worth }),
        ),
      ];
    case 'adjustments':
      return movesOfAdjustment(row);
  }
}

/** The record, showing what some or all of its movements cost. */
export function withCosts(record: StockRecord, movements: StockMovement[]): StockRecord {
  const { collection, row } = record;
  const byId = new Map(movements.map((movement) => [movement.id, movement]));
  const movementOf = (kind: MovementKind, line: number): StockMovement | undefined =>
    byId.get(movementId(row.id, kind, line));
  const costed = <Line extends Goods>(lines: Line[], kind: MovementKind): Line[] =>
    lines.map((line, index) => ({ ...line, costMinor: (movementOf(kind, index) ?? line).costMinor }));

  switch (collection) {
    case 'sales': {
      const lines = row.lines.map((line, index) => {
        const { costMinor, unitCostMinor } = movementOf('sale', index) ?? line;
        return { ...line, costMinor, unitCostMinor };
      });
      return { collection, row: { ...row, lines } };
    }
    case 'returns':
      return { collection, row: { ...row, lines: costed(row.lines, 'return') } };
    case 'conversions': {
      const sides = { inputs: costed(row.inputs, 'convertOut'), outputs: costed(row.outputs, 'convertIn') };
      return { collection, row: { ...row, ...sides } };
    }
    case 'adjustments': {
      const { qty, costMinor } = movements[0] ?? row;
      return { collection, row: { ...row, costMinor, qty: row.kind === 'count' ? qty : row.qty } };
    }
    default:
      return record;
  }
}
