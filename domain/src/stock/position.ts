/** A position is the time, then the order of arrival, then the place within the record, each of fixed width. */
const TIME_WIDTH = 24;
const ARRIVAL_WIDTH = 8;
const LINE_WIDTH = 2;
const LATEST_ARRIVAL = 36 ** ARRIVAL_WIDTH - 1;

/** Sorts after every position. Added to a moment, it sorts after every position of that moment. */
export const AFTER_ALL = '~';

/** What all the movements of one record share. */
export function momentAt(time: string, arrival = LATEST_ARRIVAL): string {
  return time + arrival.toString(36).padStart(ARRIVAL_WIDTH, '0');
}

export function positionIn(moment: string, line: number): string {
  return moment + line.toString(36).padStart(LINE_WIDTH, '0');
}

export function byPosition(a: { position: string }, b: { position: string }): number {
  return a.position < b.position ? -1 : 1;
}

export function momentOf(position: string): string {
  return position.slice(0, TIME_WIDTH + ARRIVAL_WIDTH);
}
