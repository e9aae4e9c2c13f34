import {
  addDays,
  byPosition,
  CostWalk,
  holdingAfter,
  momentAt,
  movesOf,
  positionIn,
  postingsOf,
  STOCK_RECORDS,
  stockLevelId,
  Totals,
  type Holding,
  type Move,
  type PlacedMove,
  type StockMovement,
  type StockRecord,
  type Write,
} from '@butcher/domain';
import { findRowsBy, selectBook } from '../db/bookRows';
import type { Audit, Difference } from './audit';

const COSTS = ['qty', 'costMinor', 'unitCostMinor', 'correctionMinor', 'qtyAfter', 'valueAfterMinor', 'avgAfterMinor'];

/** What the records that move stock add up to. */
export interface Walked {
  totals: Totals;
  holdings: Map<string, Holding & { position: string }>;
  differences: Difference[];
}

async function daysWithRecords({ tx, businessId }: Audit): Promise<string[]> {
  const days = new Set<string>();
  for (const collection of STOCK_RECORDS) {
    const found = await selectBook(tx, businessId, collection).clearSelect().select('day').distinct().execute();
    for (const { day } of found) days.add(String(day));
  }
  return [...days].sort();
}

/** One walk over a business's whole history, a day at a time, so that little of it is in memory. */
class RecordWalk implements Walked {
  readonly totals = new Totals();
  readonly holdings: Walked['holdings'] = new Map();
  readonly differences: Difference[] = [];
  private readonly audit: Audit;
  private readonly walk: CostWalk;
  /** For each movement on its way: what its record shows, and the row that is kept for it. */
  private readonly kept = new Map<string, { record: StockRecord; shown: Move; stored: StockMovement | undefined }>();
  private waiting: PlacedMove[] = [];

  constructor(audit: Audit, soldCosts: Map<string, number>, answers: Map<string, number>) {
    this.audit = audit.reportingTo((difference) => this.differences.push(difference));
    const start = { unitOf: audit.unitOf, holdings: new Map(), soldCosts };
    this.walk = new CostWalk(start, (movement) => this.compare(movement), answers);
  }

  /** Returns what `CostWalk.finish` does. */
  async run(days: string[]): Promise<Map<string, number> | null> {
    for (const day of days) {
      // A record's day is within two days of its time, so nothing still to be read comes before this.
      this.walkUpTo(addDays(day, -2));
      for (const collection of STOCK_RECORDS) await this.read(collection, day);
    }
    this.walkUpTo('~');
    return this.walk.finish();
  }

  private async read(collection: StockRecord['collection'], day: string): Promise<void> {
    const { tx, businessId } = this.audit;
    const moves: { record: StockRecord; shown: Move; line: number }[] = [];
    for await (const row of this.audit.records(collection, day)) {
      const record = { collection, row } as StockRecord;
      this.post(record);
      if (!row.voidReason) moves.push(...movesOf(record).map((shown, line) => ({ record, shown, line })));
    }

    const ids = moves.map(({ shown }) => shown.id);
    const rows = new Map((await findRowsBy(tx, businessId, 'movements', 'id', ids)).map((row) => [row.id, row]));
    for (const { record, shown, line } of moves) {
      const stored = rows.get(shown.id);
      this.kept.set(shown.id, { record, shown, stored: stored?.voidReason ? undefined : stored });
      // Only the order of records of the same instant is taken from the kept row.
      const position = stored?.position.startsWith(shown.createdAt)
        ? stored.position
        : positionIn(momentAt(shown.createdAt), line);
      this.waiting.push({ ...shown, position });
    }
  }

  private walkUpTo(end: string): void {
    const ready = this.waiting.filter(({ position }) => position < end);
    this.waiting = this.waiting.filter(({ position }) => position >= end);
    for (const move of ready.sort(byPosition)) this.walk.take(move);
  }

  private compare(movement: StockMovement): void {
    const { id, position } = movement;
    const kept = this.kept.get(id);
    this.kept.delete(id);
    this.post({ collection: 'movements', row: movement });
    this.audit.compare('movements', id, COSTS, kept?.stored ?? {}, movement);
    if (kept) this.audit.compare(kept.record.collection, movement.refId, ['costMinor'], kept.shown, movement);

    const levelId = stockLevelId(movement.branchId, movement.productId);
    if (position > (this.holdings.get(levelId)?.position ?? ''))
      this.holdings.set(levelId, { ...holdingAfter(movement), position });
  }

  private post(write: Write): void {
    this.totals.add(postingsOf(write, this.audit.unitOf));
  }
}

/** Walks every timeline from the records themselves. No kept cost, quantity or total goes into the result. */
export async function walkRecords(audit: Audit): Promise<Walked> {
  const days = await daysWithRecords(audit);
  const soldCosts = new Map<string, number>();
  for await (const row of audit.rows('returns'))
    for (const { basis } of movesOf({ collection: 'returns', row }))
      if (basis?.by === 'sale') soldCosts.set(basis.movementId, 0);

  for (let answers: Map<string, number> | null = soldCosts; ;) {
    const walk: RecordWalk = new RecordWalk(audit, soldCosts, answers);
    answers = await walk.run(days);
    if (!answers) return walk;
  }
}
