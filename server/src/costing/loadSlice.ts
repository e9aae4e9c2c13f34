import {
  collectionBehind,
  momentOf,
  movesOf,
  passesCostOn,
  stockLevelId,
  type RowKey,
  type StockMovement,
  type StockRecord,
} from '@butcher/domain';
import type { LockedBooks } from '../db/lockedBooks';
import { movementsAt, staleTimelines, standingMovement, type Place } from './movementQueries';

/** The part of one timeline that is walked again. */
export interface Stretch extends Place {
  /** The settled movement that it starts from, unless it starts at the beginning. */
  base: StockMovement | undefined;
  /** In order. An undone movement is among them only while it is stale. */
  movements: StockMovement[];
}

/** Makes the timeline's stretch start before `position`. Returns the movements that this adds. */
async function reachBack(
  books: LockedBooks,
  stretches: Map<string, Stretch>,
  { branchId, productId, position }: Place & { position: string },
  end: string,
): Promise<StockMovement[]> {
  const place = { branchId, productId };
  const levelId = stockLevelId(branchId, productId);
  const moment = momentOf(position);
  const known = stretches.get(levelId);
  if (known && (known.base?.position ?? '') < moment) return [];

  const base = await standingMovement(books, place, 'last', (query) =>
    query.where('position', '<', moment).where('qtyAfter', '>=', 0).where('avgAfterMinor', 'is not', null),
  );
  const added = await movementsAt(books, place, (query) =>
    query
      .where('position', '>', base?.position ?? '')
      .where('position', '<=', known?.base?.position ?? end)
      .where((row) => row('voidReason', 'is', null).or('stale', '=', 1))
      .orderBy('position'),
  );
  stretches.set(levelId, { ...place, base, movements: [...added, ...(known?.movements ?? [])] });
  return added;
}

/** Both sides of each transfer and conversion among the movements. */
async function linkedTo(books: LockedBooks, movements: StockMovement[]): Promise<(Place & { position: string })[]> {
  const sides = movements.filter(
    (movement) => (passesCostOn(movement) || movement.basis?.by === 'share') && !movement.voidReason,
  );
  const linked = [...new Map(sides.map((movement) => [movement.refId, movement])).values()];
  await books.loadAll(linked.map((movement): RowKey => [collectionBehind(movement), movement.refId]));
  return linked.flatMap((movement) => {
    const collection = collectionBehind(movement);
    const record = { collection, row: books.get(collection, movement.refId) } as StockRecord;
    return movesOf(record).map(({ branchId, productId }) => ({ branchId, productId, position: movement.position }));
  });
}

/** Every stretch up to `end` that is stale, or is tied to one by a transfer or conversion. */
export async function loadSlice(books: LockedBooks, end: string): Promise<Stretch[]> {
  const stretches = new Map<string, Stretch>();
  let wanted = await staleTimelines(books, end);
  while (wanted.length > 0) {
    const added: StockMovement[][] = [];
    for (const start of wanted) added.push(await reachBack(books, stretches, start, end));
    wanted = await linkedTo(books, added.flat());
  }
  return [...stretches.values()];
}
