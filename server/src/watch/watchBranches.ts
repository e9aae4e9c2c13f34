import { watchBranch, worksIn, type Actor, type Alert, type Command, type CommandType } from '@butcher/domain';
import { setImmediate as letOthersIn } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import type { ServerContext } from '../context';
import { readBooks } from '../costing/settledBooks';
import { findRows } from '../db/bookRows';
import { LockedBooks } from '../db/lockedBooks';
import { readEvidence } from './readEvidence';

/** Patterns are looked for after these commands, and each night. A sale is never among them. */
export const WATCHED_AFTER: ReadonlySet<string> = new Set<CommandType>([
  'shift.close',
  'shift.correct',
  'stock.count',
  'stock.take',
  'entry.reverse',
  'confirmation.answer',
  'confirmation.book',
]);

/** The reading and thinking hold no lock, so tills sell on meanwhile. */
async function watchOne({ database, now }: ServerContext, businessId: string, branchId: string): Promise<void> {
  const evidence = await readBooks(database, businessId, (tx) =>
    readEvidence(tx, businessId, branchId, now().toISOString()),
  );
  const alerts = evidence ? watchBranch(evidence) : [];
  if (!evidence || alerts.length === 0) return;

  await database.write((tx) =>
    LockedBooks.change(tx, businessId, async (books) => {
      if (books.restoring) return;
      await books.load(
        'alerts',
        alerts.map(({ id }) => id),
      );
      // One that the owner has dealt with since it was read is left to the next look.
      const isAsRead = ({ id }: Alert): boolean =>
        isDeepStrictEqual(
          books.get('alerts', id),
          evidence.alerts.find((read) => read.id === id),
        );
      for (const row of alerts.filter(isAsRead)) books.commit([{ collection: 'alerts', row }]);
    }),
  );
}

/** Brings the alerts about patterns up to date. */
export async function watchBranches(
  context: ServerContext,
  businessId: string,
  isWanted: (branchId: string) => boolean = () => true,
): Promise<void> {
  for (const { id } of await findRows(context.database.queries, businessId, 'branches')) {
    if (!isWanted(id)) continue;
    await watchOne(context, businessId, id);
    await letOthersIn();
  }
}

/** A command that names no branch may concern any in which its author works. */
export function watchAfter(context: ServerContext, author: Actor, commands: Command[]): Promise<void> {
  const mayConcern = (id: string): boolean =>
    commands.some(({ payload }) => !('branchId' in payload) || payload.branchId === id);
  return watchBranches(context, author.businessId, (id) => worksIn(author, id) && mayConcern(id));
}
