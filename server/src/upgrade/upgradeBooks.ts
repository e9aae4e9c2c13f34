import { settleCosts } from '../costing/settledBooks';
import type { Database } from '../db/database';
import { SCHEMA } from '../db/migrate';
import { DROPPED_BY_TIMELINES } from '../db/migrations/003-timelines';
import type { Columns } from '../db/rowCodec';
import type { Queries } from '../db/schema';
import { addTakings } from './addTakings';
import { nameMembers } from './nameMembers';
import { toTimelines } from './toTimelines';
import { toTrade } from './toTrade';

/** What a migration does to one business's rows. It runs on today's tables, for a database and a backup alike. */
interface Upgrade {
  to: string;
  dropped?: { tables: string[]; columns: Record<string, string[]> };
  rebuild(tx: Queries, businessId: string): Promise<void>;
}

const UPGRADES: Upgrade[] = [
  { to: '003-timelines', dropped: DROPPED_BY_TIMELINES, rebuild: toTimelines },
  { to: '005-team', rebuild: nameMembers },
  { to: '006-trade', rebuild: toTrade },
  { to: '008-takings', rebuild: addTakings },
];

const upgradesAfter = (format: string): Upgrade[] => UPGRADES.filter(({ to }) => to > format);

/** An older backup's rows as today's table takes them, or null if it is gone. New columns fill themselves. */
export function fitRows(format: string, table: string, rows: Columns[]): Columns[] | null {
  for (const { dropped } of upgradesAfter(format)) {
    if (dropped?.tables.includes(table)) return null;
    for (const column of dropped?.columns[table] ?? []) for (const row of rows) delete row[column];
  }
  return rows;
}

/** Brings rows of `format` up to date. They count as stale, since a backup may have been taken half-way through costing. */
export async function upgradeBooks(tx: Queries, businessId: string, format: string): Promise<void> {
  for (const { rebuild } of upgradesAfter(format)) await rebuild(tx, businessId);
  await tx
    .updateTable('heads')
    .set((head) => ({ format: SCHEMA, stale: 1, epoch: head('epoch', '+', 1) }))
    .where('businessId', '=', businessId)
    .execute();
}

/** After the tables have been migrated. Each business is upgraded whole or not at all, so a kill loses nothing. */
export async function upgradeDatabase(database: Database, onUpgrade: (businessId: string) => void): Promise<void> {
  const older = await database.queries.selectFrom('heads').select('businessId').where('format', '!=', SCHEMA).execute();
  for (const { businessId } of older) {
    onUpgrade(businessId);
    await database.write(async (tx) => {
      // Updating the row locks it, against another process that is starting too.
      const { format } = await tx
        .updateTable('heads')
        .set({ businessId })
        .where('businessId', '=', businessId)
        .returning('format')
        .executeTakeFirstOrThrow();
      if (format !== SCHEMA) await upgradeBooks(tx, businessId, format);
    });
    await settleCosts(database, businessId);
  }
}
