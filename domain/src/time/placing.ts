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

/**
 * Moves a time to the right side of later counts. They are asked about a day at a time, oldest first, since a count of
 * many products is many records, and a count includes whatever an earlier one did.
 */
export async function timeAmongCounts<Count extends { createdAt: string; day: string }>(
  time: string,
  counts: Count[],
  isIncludedIn: (count: Count) => Promise<boolean>,
): Promise<string> {
  const inOrder = [...counts].sort((a, b) => (a.createdAt < b.createdAt ? -1 : 1));
  for (const day of new Set(inOrder.map((count) => count.day))) {
    const [first, ...others] = inOrder.filter((count) => count.day === day) as [Count, ...Count[]];
    if (await isIncludedIn(first)) return time < first.createdAt ? time : shiftedBy(first.createdAt, -1);
    const { createdAt: lastAt } = others.at(-1) ?? first;
    if (time <= lastAt) time = shiftedBy(lastAt, 1);
  }
  return time;
}
