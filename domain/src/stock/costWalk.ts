import type { UnitOf } from '../ledger/postings';
import type { Move, StockMovement } from '../models';
import { sumBy } from '../money/arithmetic';
import {
  NOTHING_HELD,
  passesCostOn,
  returnedShare,
  sharesOfCost,
  startsGroup,
  unitCost,
  type Holding,
} from './holding';
import { stockLevelId } from './levels';
import { momentOf } from './position';
import { Timeline, type Origin } from './timeline';

export type PlacedMove = Move & { position: string };

export interface WalkStart {
  unitOf: UnitOf;
  /** By the level's id. A timeline that is not named starts with nothing. */
  holdings: ReadonlyMap<string, Holding>;
  /** The cost of each sale's movement that a return names, as far as it is known. */
  soldCosts: ReadonlyMap<string, number>;
}

/**
 * One walk along any number of timelines together, in the order in which things happened. Some costs are needed
 * before the walk reaches the goods that give them, as when a shortfall is transferred on. Those are assumed, and
 * the walk is repeated with the answers until it has assumed nothing wrong. No cost may rest on itself, so that ends.
 */
export class CostWalk {
  private readonly timelines = new Map<string, Timeline>();
  /** By the id of a movement that others follow from, or of a level for its first average. */
  private readonly answers = new Map<string, number>();
  private readonly assumed = new Map<string, number | null>();
  private readonly soldOrigins = new Map<string, Origin>();
  private record: PlacedMove[] = [];

  constructor(
    private readonly start: WalkStart,
    private readonly onCosted: (movement: StockMovement) => void,
    private readonly earlierAnswers: ReadonlyMap<string, number> = start.soldCosts,
  ) {}

  /** The next standing movement. A transfer or conversion must be given whole. */
  take(move: PlacedMove): void {
    const last = this.record.at(-1);
    if (last && (momentOf(last.position) !== momentOf(move.position) || startsGroup(move, last))) this.walkRecord();
    this.record.push(move);
  }

  /** Returns null if the costs are final, and otherwise the answers to walk again with. */
  finish(): Map<string, number> | null {
    this.walkRecord();
    for (const timeline of this.timelines.values()) timeline.finish();
    const wrong = [...this.assumed].some(([id, assumed]) => this.answers.has(id) && this.answers.get(id) !== assumed);
    return wrong ? new Map([...this.earlierAnswers, ...this.answers]) : null;
  }

  private walkRecord(): void {
    const moves = this.record;
    this.record = [];
    const sent: Origin = { sources: [] };
    let shares: Map<string, number> | undefined;
    for (const move of moves) {
      const { id, qty, basis, position } = move;
      const timeline = this.timelineOf(move);
      if (basis?.by === 'sale') this.walkReturn(timeline, move, basis);
      else if (basis?.by === 'count' || qty < 0) {
        const origin = timeline.step(move, position);
        if (this.start.soldCosts.has(id)) this.soldOrigins.set(id, origin);
        sent.sources.push(origin);
      } else if (basis) {
        shares ??= sharesOfCost(
          sumBy(moves, (out) => (out.qty < 0 ? (this.answer(out.id, out.costMinor) ?? 0) : 0)),
          moves,
        );
        timeline.receive({ ...move, costMinor: shares.get(id) ?? 0 }, position, sent);
      } else timeline.receive(move, position, { sources: [] });
    }
  }

  private walkReturn(timeline: Timeline, move: PlacedMove, basis: Move['basis'] & { by: 'sale' }): void {
    const { movementId, sold, restock } = basis;
    const qty = Math.abs(move.qty);
    const back = restock ? timeline.takeBack(movementId, qty) : { qty: 0, costMinor: 0 };
    const rest = { qty: sold.qty, returnedQty: sold.returnedQty + back.qty };
    const soldMinor = qty > back.qty ? (this.answer(movementId) ?? 0) : 0;
    const restMinor = returnedShare(soldMinor, rest, qty - back.qty);
    const soldAtMinor = back.qty > 0 ? unitCost(soldMinor, sold.qty, this.start.unitOf(move.productId)) : undefined;
    const costed = { ...move, costMinor: back.costMinor + restMinor };
    if (restock)
      timeline.receive(costed, move.position, this.soldOrigins.get(movementId) ?? { sources: [] }, {
        ...back,
        soldAtMinor,
      });
    else timeline.step(costed, move.position);
  }

  private answer(id: string, firstGuess: number | null = null): number | null {
    const known = this.answers.get(id);
    if (known !== undefined) return known;
    const assumed = this.earlierAnswers.get(id) ?? firstGuess;
    this.assumed.set(id, assumed);
    return assumed;
  }

  private timelineOf({ branchId, productId }: Move): Timeline {
    const levelId = stockLevelId(branchId, productId);
    const known = this.timelines.get(levelId);
    if (known) return known;
    const timeline = new Timeline(this.start.holdings.get(levelId) ?? NOTHING_HELD, this.start.unitOf(productId), {
      onCosted: (movement) => {
        const { id, costMinor } = movement;
        if (passesCostOn(movement) || this.start.soldCosts.has(id)) this.answers.set(id, costMinor);
        this.onCosted(movement);
      },
      onFirstAverage: (avgCostMinor) => this.answers.set(levelId, avgCostMinor),
      firstAverage: () => this.answer(levelId),
    });
    this.timelines.set(levelId, timeline);
    return timeline;
  }
}

/** The final costs of standing movements that are given in order of position. */
export function costTimelines(start: WalkStart, moves: PlacedMove[]): StockMovement[] {
  for (let answers: ReadonlyMap<string, number> | null = start.soldCosts; ;) {
    const costed: StockMovement[] = [];
    const walk: CostWalk = new CostWalk(start, (movement) => costed.push(movement), answers);
    for (const move of moves) walk.take(move);
    answers = walk.finish();
    if (!answers) return costed;
  }
}
