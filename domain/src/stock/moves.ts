import type { Write } from '../books/collections';
import type {
  Adjustment,
  CostBasis,
  CostedQty,
  FromStock,
  Move,
  MovementKind,
  SaleReturn,
  SlaughterBatch,
  Stamp,
  StockMovement,
  StockTake,
  VanLoad,
} from '../models';
import { netCost } from '../money/vat';
import { worthOfCuts } from '../slaughter/costShares';
import { stockedQty } from '../slaughter/weights';

export const STOCK_RECORDS = [
  'sales',
  'returns',
  'batches',
  'purchases',
  'conversions',
  'adjustments',
  'lots',
  'takes',
  'vanLoads',
] as const;
export type StockRecord = Extract<Write, { collection: (typeof STOCK_RECORDS)[number] }>;

export function isStockRecord(write: Write): write is StockRecord {
  return (STOCK_RECORDS as readonly string[]).includes(write.collection);
}

export function movementId(refId: string, kind: MovementKind, line: number): string {
  return `${refId}:${kind}:${line}`;
}

/** Where the record behind a standing movement is kept. */
export function collectionBehind({ kind, basis, ofMany }: Move): StockRecord['collection'] {
  if (basis?.by === 'sale') return 'returns';
  if (kind === 'sale') return 'sales';
  if (ofMany) return kind === 'count' ? 'takes' : 'vanLoads';
  if (kind === 'livestock') return 'lots';
  if (kind === 'batch' || kind === 'slaughter') return 'batches';
  if (kind === 'purchase') return 'purchases';
  return kind === 'convertIn' || kind === 'convertOut' ? 'conversions' : 'adjustments';
}

type MovingRecord = Stamp & { id: string; branchId: string };
type Goods = CostedQty & FromStock;

function move(
  record: MovingRecord,
  kind: MovementKind,
  line: number,
  goods: Goods,
  sign: 1 | -1,
  basis?: CostBasis,
): Move {
  const { id: refId, branchId, createdBy, createdAt, day } = record;
  const { productId, qty, costMinor, stockId } = goods;
  return {
    id: movementId(refId, kind, line),
    branchId,
    productId: stockId ?? productId,
    kind,
    qty: sign * qty,
    costMinor,
    basis: basis ?? null,
    refId,
    ofMany: false,
    soldAsId: stockId ? productId : null,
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
      if (line.stockId === null) return [];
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

/** From a lot, the cuts share whatever its animals cost, as the outputs of a conversion do. */
function movesOfBatch(batch: SlaughterBatch): Move[] {
  const { lotId, headCount, costMinor } = batch;
  const worth = lotId ? worthOfCuts(batch.cuts) : [];
  const cuts = batch.cuts.map((cut, index) => {
    const goods = { productId: cut.productId, qty: stockedQty(cut), costMinor: cut.allocatedCostMinor };
    return move(batch, 'batch', index, goods, 1, lotId ? { by: 'share', worth: Number(worth[index]) } : undefined);
  });
  return lotId ? [move(batch, 'slaughter', 0, { productId: lotId, qty: headCount, costMinor }, -1), ...cuts] : cuts;
}

function movesOfTake(take: StockTake): Move[] {
  return take.lines.map((line, index) => {
    const basis: CostBasis = { by: 'count', countedQty: line.countedQty, unitCostMinor: null };
    return {
      ...move({ ...take, createdAt: line.countedAt, day: line.day }, 'count', index, line, 1, basis),
      ofMany: true,
    };
  });
}

function movesOfVanLoad(load: VanLoad): Move[] {
  const arriving = { ...load, branchId: load.toBranchId };
  return load.lines
    .flatMap((line, index) => [
      move(load, 'transferOut', index, line, -1),
      move(arriving, 'transferIn', index, line, 1, { by: 'share', worth: 1 }),
    ])
    .map((moved) => ({ ...moved, reason: load.reason, ofMany: true }));
}

/** What a record does to the stock, in order, with the costs that the record last had. */
export function movesOf({ collection, row }: StockRecord): Move[] {
  switch (collection) {
    case 'sales':
      return row.lines.flatMap((line, index) => (line.stockId === null ? [] : move(row, 'sale', index, line, -1)));
    case 'returns':
      return movesOfReturn(row);
    case 'purchases':
      return row.lines.map((line, index) => move(row, 'purchase', index, { ...line, costMinor: netCost(line) }, 1));
    case 'batches':
      return movesOfBatch(row);
    case 'lots':
      return [move(row, 'livestock', 0, { productId: row.id, qty: row.headCount, costMinor: netCost(row) }, 1)];
    case 'takes':
      return movesOfTake(row);
    case 'vanLoads':
      return movesOfVanLoad(row);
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
    case 'batches': {
      if (!row.lotId) return record;
      const cuts = row.cuts.map((cut, index) => ({
        ...cut,
        allocatedCostMinor: movementOf('batch', index)?.costMinor ?? cut.allocatedCostMinor,
      }));
      return { collection, row: { ...row, cuts, costMinor: (movementOf('slaughter', 0) ?? row).costMinor } };
    }
    case 'takes': {
      const lines = row.lines.map((line, index) => {
        const { qty, costMinor } = movementOf('count', index) ?? line;
        return { ...line, qty, costMinor };
      });
      return { collection, row: { ...row, lines } };
    }
    case 'vanLoads':
      return { collection, row: { ...row, lines: costed(row.lines, 'transferOut') } };
    default:
      return record;
  }
}
