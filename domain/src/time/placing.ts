import { endOfDay, shiftedBy, startOfDay, type ShopClock } from './shopClock';

export type Happening = 'delivery' | 'move' | 'waste' | 'payment';

/** So that a delivery which is typed in later still comes first. */
const AFTER_OPENING_MS = 60_000;

/**
 * When something happened, if only its day is known: deliveries start the day, conversions and transfers follow its
 * last delivery, and the rest end it.
 */
export function timeOnDay(happening: Happening, day: string, clock: ShopClock, deliveryTimes: string[] = []): string {
  const start = startOfDay(day, clock);
  if (happening === 'delivery') return start;
  if (happening !== 'move') return endOfDay(day, clock);
  return deliveryTimes.reduce((latest, time) => (time > latest ? time : latest), shiftedBy(start, AFTER_OPENING_MS));
}

export interface PastCount {
  branchId: string;
  productId: string;
  createdAt: string;
}

/** After a longer pause, goods may have come or gone between two products' counts. */
const LONGEST_PAUSE_MS = 30 * 60_000;

/** Counts that were made in one go, oldest first. A round counts each product of one branch once. */
function inRounds(counts: PastCount[]): [PastCount, ...PastCount[]][] {
  const rounds: [PastCount, ...PastCount[]][] = [];
  for (const count of [...counts].sort((a, b) => (a.createdAt < b.createdAt ? -1 : 1))) {
    const { branchId, productId, createdAt } = count;
    const round = rounds.findLast(([first]) => first.branchId === branchId);
    const joins =
      round?.some((other) => shiftedBy(other.createdAt, LONGEST_PAUSE_MS) >= createdAt) &&
      !round.some((other) => other.productId === productId && other.createdAt !== createdAt);
    if (joins) round?.push(count);
    else rounds.push([count]);
  }
  return rounds;
}

/** Moves a time to the right side of later counts. They are asked about oldest first, since a count includes whatever an earlier one did. */
export async function timeAmongCounts(
  time: string,
  counts: PastCount[],
  isIncludedIn: (count: PastCount) => Promise<boolean>,
): Promise<string> {
  for (const [first, ...others] of inRounds(counts)) {
    if (await isIncludedIn(first)) return time < first.createdAt ? time : shiftedBy(first.createdAt, -1);
    const { createdAt: lastAt } = others.at(-1) ?? first;
    if (time <= lastAt) time = shiftedBy(lastAt, 1);
  }
  return time;
}
