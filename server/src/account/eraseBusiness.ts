import type { ServerContext } from '../context';
import { NO_ROWS, TableRows, type BusinessTable } from '../db/businessTables';
import { inSlices } from '../db/inSlices';
import { COLLECTIONS } from '../db/rowCodec';
import type { Queries } from '../db/schema';
import { noteScrubDue } from '../upkeep/scrub';

/** What a token of an erased business names instead, so that a phone which wakes up late is still told to wipe itself. */
export const ERASED = 'erased';

/** These go last: `business` is what brings an interrupted erasure back, and `members` says whom to forget. */
const LAST: BusinessTable[] = ['members', 'business'];
const FIRST: BusinessTable[] = [
  ...COLLECTIONS.filter((collection) => !LAST.includes(collection)),
  'appliedCommands',
  'refusedAttempts',
  'photos',
  'backups',
  'sentInvitations',
  'joiningCodes',
];

async function forgetTeam(tx: Queries, businessId: string): Promise<void> {
  const team = tx.selectFrom('members').select('email').where('businessId', '=', businessId);
  const knownElsewhere = tx.selectFrom('members').select('email').where('businessId', '!=', businessId);
  const leavers = tx
    .selectFrom('users')
    .select('id')
    .where('email', 'in', team)
    .where('email', 'not in', knownElsewhere);

  await tx
    .updateTable('tokens')
    .set({ userId: ERASED, businessId: ERASED })
    .where('businessId', '=', businessId)
    .execute();
  await tx.deleteFrom('tokens').where('userId', 'in', leavers).execute();
  await tx.deleteFrom('users').where('id', 'in', leavers).execute();
}

export function eraseBusiness({ database, files, jobs, now }: ServerContext, businessId: string): Promise<void> {
  return jobs.run(businessId, async () => {
    await files.erase(businessId);
    for (const table of FIRST) {
      await inSlices(database, businessId, async ({ tx }) => {
        const { rest } = await new TableRows(tx, businessId, table).replaceStart(NO_ROWS);
        return rest !== null;
      });
    }
    await database.write(async (tx) => {
      await forgetTeam(tx, businessId);
      for (const table of LAST) await new TableRows(tx, businessId, table).clear();
      await tx.deleteFrom('heads').where('businessId', '=', businessId).execute();
      await noteScrubDue(database, tx, now());
    });
  });
}
