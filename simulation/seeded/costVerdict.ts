import { STOCK_RECORDS, sumBy, type Command } from '@butcher/domain';
import { selectBook } from '../../server/src/db/bookRows';
import { departuresFromModel } from '../../server/src/testing/costModel';
import { deedsOf } from '../../server/src/testing/deedsOf';
import type { World } from '../world/world';

/** The average is rounded to a coin a kilogram, and every line to a coin. */
const ROUNDING_MINOR = 25;
/** A shortfall of kilograms may be guessed at the average of a hundred grams, whose cost was rounded to a coin. */
const ROUNDING_OF_GUESS = 0.005;

export function undoneIds(commands: Command[]): Set<string | null | undefined> {
  return new Set(
    commands.map(({ type, payload }) => {
      if (type === 'sale.void' || type === 'batch.void') return payload.id;
      return type === 'entry.reverse' ? payload.refId : type === 'batch.record' ? payload.replacesId : null;
    }),
  );
}

/** Costs what people did with a separate model. Only when each thing happened is taken from the server. */
export async function costProblems(world: World, applied: Command[]): Promise<string[]> {
  const { queries } = world.standIn.server.context.database;
  const stamps = new Map<unknown, { day: string; createdAt: string; seq: number }>();
  for (const table of STOCK_RECORDS) {
    for (const { id, day, createdAt, seq } of await selectBook(queries, world.businessId, table).execute())
      stamps.set(id, { day: String(day), createdAt: String(createdAt), seq: Number(seq) });
  }

  const opening = world.openingStock.map((payload): Command => ({ type: 'purchase.record', payload }));
  const stamped = [...opening, ...applied].flatMap((command) => {
    const stamp = !command.type.endsWith('.void') && 'id' in command.payload && stamps.get(command.payload.id);
    return stamp ? [{ ...command, ...stamp, id: (command.payload as { id: string }).id }] : [];
  });
  // A corrected batch keeps its place among the records of its instant.
  for (const command of stamped.sort((a, b) => a.seq - b.seq)) {
    const replaced = command.type === 'batch.record' && stamped.find(({ id }) => id === command.payload.replacesId);
    if (replaced && replaced.createdAt === command.createdAt) command.seq = replaced.seq;
  }

  const undone = undoneIds(applied);
  const standing = stamped
    .filter(({ id }) => !undone.has(id))
    .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt) || a.seq - b.seq);
  const kept = { stockLevels: await world.serverRows('stockLevels'), dayTotals: await world.serverRows('dayTotals') };
  const guessedMinor = sumBy(kept.stockLevels, ({ valueMinor }) => Math.max(-valueMinor, 0));
  const toleranceMinor = ROUNDING_MINOR + guessedMinor * ROUNDING_OF_GUESS;
  return departuresFromModel(deedsOf(standing), kept, toleranceMinor).map((departure) => `Miscosted: ${departure}`);
}
