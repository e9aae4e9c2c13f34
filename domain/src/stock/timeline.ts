import type { Move, StockMovement, Unit } from '../models';
import { mulDiv, sumBy } from '../money/arithmetic';
import { atAverage, costMove, holdingAfter, takesStock, unitCost, type Holding } from './holding';

/** What a cost rests on. It is kept only to notice goods whose cost rests on the shortfall that they would cover. */
export interface Origin {
  sources: Origin[];
}

function ancestorsOf(origin: Origin): Set<Origin> {
  const found = new Set([origin]);
  for (const { sources } of found) for (const source of sources) found.add(source);
  return found;
}

/** Goods that went out beyond the stock. */
interface Shortfall {
  movement: StockMovement;
  origin: Origin;
  openQty: number;
  /** The cost of all but the open part. */
  coveredMinor: number;
}

interface TakenBack {
  qty: number;
  costMinor: number;
  /** The sale's unit cost. The rest of the return may be a few grams, whose rounded cost would make a poor average. */
  soldAtMinor?: number;
}

export interface TimelineListener {
  /** The movement's cost is final. That is later than its own step if it was a shortfall. */
  onCosted(movement: StockMovement): void;
  onFirstAverage(avgCostMinor: number): void;
  /** What that first average will be, if an earlier walk found out. */
  firstAverage(): number | null;
}

/** One product in one branch, while it is being walked. */
export class Timeline {
  private shortfalls: Shortfall[] = [];
  private readonly firstAverageOrigin: Origin = { sources: [] };
  private origin = this.firstAverageOrigin;

  constructor(
    private held: Holding,
    private readonly unit: Unit,
    private readonly listener: TimelineListener,
  ) {}

  /** For goods out, a count, or returned goods that are thrown away. Returns what the cost rests on. */
  step(move: Move, position: string): Origin {
    const before = this.held;
    const movement = this.cost(move, position);
    this.held = holdingAfter(movement);
    if (takesStock(move) && this.held.qty < 0) {
      const openQty = Math.min(-move.qty, -this.held.qty);
      const origin = { sources: [this.origin] };
      this.shortfalls.push({ movement, origin, openQty, coveredMinor: before.qty > 0 ? before.valueMinor : 0 });
      return origin;
    }

    if (move.basis?.by === 'count') {
      if (before.avgCostMinor === null && this.held.avgCostMinor !== null)
        this.listener.onFirstAverage(this.held.avgCostMinor);
      for (const shortfall of this.shortfalls) this.cover(shortfall, shortfall.openQty, this.guess(shortfall.openQty));
      this.shortfalls = [];
    }
    this.listener.onCosted(movement);
    return this.origin;
  }

  /** A return of goods that were never in stock undoes that much of their own sale's shortfall, at the last average. */
  takeBack(saleMovementId: string, wantedQty: number): { qty: number; costMinor: number } {
    const shortfall = this.shortfalls.find(({ movement }) => movement.id === saleMovementId);
    if (!shortfall) return { qty: 0, costMinor: 0 };
    const qty = Math.min(wantedQty, shortfall.openQty);
    const costMinor = this.guess(shortfall.openQty) - this.guess(shortfall.openQty - qty);
    this.cover(shortfall, qty, costMinor);
    this.shortfalls = this.shortfalls.filter(({ openQty }) => openQty > 0);
    this.held = { ...this.held, qty: this.held.qty + qty, valueMinor: this.held.valueMinor + costMinor };
    return { qty, costMinor };
  }

  /** Goods in. `takenBack` is the part of them that `takeBack` has dealt with. */
  receive(move: Move, position: string, origin: Origin, takenBack: TakenBack = { qty: 0, costMinor: 0 }): void {
    const { qty, costMinor } = move;
    const fresh = { ...move, qty: qty - takenBack.qty, costMinor: costMinor - takenBack.costMinor };
    const correctionMinor = fresh.qty > 0 ? this.bringIn(fresh, position, origin, takenBack.soldAtMinor) : 0;
    const { qty: qtyAfter, valueMinor: valueAfterMinor, avgCostMinor: avgAfterMinor } = this.held;
    const after = { qtyAfter, valueAfterMinor, avgAfterMinor };
    this.listener.onCosted({ ...costMove(this.held, move, position, this.unit), correctionMinor, ...after });
  }

  /** What is still uncovered keeps the last average, as a guess. */
  finish(): void {
    for (const shortfall of this.shortfalls) this.report(shortfall, this.guess(shortfall.openQty));
  }

  /** Returns the cost correction, which only goods that descend from a shortfall can leave. */
  private bringIn(goods: Move, position: string, origin: Origin, avgMinor?: number): number {
    const before = this.held;
    const waiting = this.shortfalls.length > 0 || before.avgCostMinor === null;
    const ancestors = waiting ? ancestorsOf(origin) : new Set<Origin>();
    const { leftMinor, correctionMinor } = this.coverOldestFirst(goods, origin, ancestors);

    const restsOnItself =
      this.shortfalls.some((shortfall) => ancestors.has(shortfall.origin)) ||
      (before.avgCostMinor === null && ancestors.has(this.firstAverageOrigin));
    const after = holdingAfter(costMove(before, goods, position, this.unit));
    this.held = { ...after, avgCostMinor: restsOnItself ? before.avgCostMinor : (avgMinor ?? after.avgCostMinor) };
    if (before.qty < 0) this.held.valueMinor = leftMinor - sumBy(this.shortfalls, ({ openQty }) => this.guess(openQty));
    this.origin = before.qty > 0 || restsOnItself ? { sources: [this.origin, origin] } : origin;
    if (restsOnItself) return correctionMinor;

    for (const shortfall of this.shortfalls) shortfall.origin.sources.push(origin);
    if (before.avgCostMinor === null) {
      this.firstAverageOrigin.sources.push(origin);
      this.listener.onFirstAverage(avgMinor ?? unitCost(goods.costMinor, goods.qty, this.unit));
    }
    return correctionMinor;
  }

  private coverOldestFirst(
    goods: Move,
    origin: Origin,
    ancestors: Set<Origin>,
  ): { leftMinor: number; correctionMinor: number } {
    let { qty: leftQty, costMinor: leftMinor } = goods;
    let correctionMinor = 0;
    for (const shortfall of this.shortfalls) {
      if (leftQty === 0) break;
      const qty = Math.min(leftQty, shortfall.openQty);
      const shareMinor = mulDiv(leftMinor, qty, leftQty);
      const descends = ancestors.has(shortfall.origin);
      const costMinor = descends ? this.guess(qty) : shareMinor;
      if (!descends) shortfall.origin.sources.push(origin);
      this.cover(shortfall, qty, costMinor);
      correctionMinor += costMinor - shareMinor;
      leftQty -= qty;
      leftMinor -= shareMinor;
    }
    this.shortfalls = this.shortfalls.filter(({ openQty }) => openQty > 0);
    return { leftMinor, correctionMinor };
  }

  private cover(shortfall: Shortfall, qty: number, costMinor: number): void {
    shortfall.openQty -= qty;
    shortfall.coveredMinor += costMinor;
    if (shortfall.openQty === 0) this.report(shortfall, this.average() === null ? 0 : null);
  }

  private report({ movement, coveredMinor }: Shortfall, guessedMinor: number | null): void {
    const costMinor = coveredMinor + (guessedMinor ?? 0);
    const unitCostMinor = unitCost(costMinor, -movement.qty, this.unit);
    this.listener.onCosted({ ...movement, costMinor, unitCostMinor, guessedMinor });
  }

  private cost(move: Move, position: string): StockMovement {
    return costMove(this.held, move, position, this.unit, this.average());
  }

  private average(): number | null {
    return this.held.avgCostMinor ?? this.listener.firstAverage();
  }

  private guess(qty: number): number {
    return atAverage(qty, this.average() ?? 0, this.unit);
  }
}
