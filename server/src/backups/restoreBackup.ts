import type { Actor } from '@butcher/domain';
import { changeStandingBooks } from '../account/standingBooks';
import type { ServerContext } from '../context';
import { settleCosts } from '../costing/settledBooks';
import { HttpProblem } from '../http/errors';
import { unreadable, withBackupFile, type OpenedBackup } from './backupFile';
import { backupPath, dropOldest, findBackup, type StoredBackup } from './backupList';
import type { ReportProgress } from './jobQueue';
import { awaitRestore, restoreUnderWay } from './restoreUnderWay';
import { rollBack } from './rollBack';
import { addBackup } from './takeBackup';

/** It is kept in `heads.restoring` from before the safety backup until the last row is back. */
interface RestoreOrder {
  backupId: string;
  /** That of the safety backup. */
  clientId: string;
  createdBy: string;
}

function withFileOf<Result>(
  { files, backupKey }: ServerContext,
  backup: Pick<StoredBackup, 'businessId' | 'id'>,
  work: (file: OpenedBackup) => Promise<Result>,
): Promise<Result> {
  return withBackupFile({ path: backupPath(files, backup), key: backupKey }, (file) => {
    if (file.header.backupId !== backup.id) throw unreadable('file holds some other backup');
    return work(file);
  });
}

/** Damage may show only at a file's end, and must be found before anything is changed. */
async function requireWhole(
  context: ServerContext,
  businessId: string,
  id: string,
  report: ReportProgress,
): Promise<void> {
  if (!(await findBackup(context.database.queries, businessId, 'id', id)))
    throw new HttpProblem('NOT_FOUND', 'No such backup');
  await withFileOf(context, { businessId, id }, async (file) => {
    for (const pages = file.pages(report); !(await pages.next()).done;);
  });
}

async function carryOut(context: ServerContext, businessId: string, report: ReportProgress): Promise<void> {
  const { database, now } = context;
  const order = await restoreUnderWay(database.queries, businessId);
  if (!order) return;
  const { backupId, ...safetyOrder } = JSON.parse(order) as RestoreOrder;

  const safety = await addBackup(context, { businessId, kind: 'beforeRestore', ...safetyOrder }, (done) =>
    report(0.2 + done * 0.3),
  ).catch(async (error: unknown) => {
    // Without its safety backup a restore has changed nothing, and is called off.
    await database.write(async (tx) => {
      if (await findBackup(tx, businessId, 'clientId', safetyOrder.clientId)) return;
      await tx.updateTable('heads').set({ restoring: null }).where('businessId', '=', businessId).execute();
    });
    throw error;
  });

  const goBackTo = (id: string): Promise<void> =>
    withFileOf(context, { businessId, id }, (file) =>
      rollBack(database, file, { order, now: now().toISOString() }, (done) => report(0.5 + done * 0.5)),
    );
  await goBackTo(backupId).catch(async (error: unknown) => {
    if (error instanceof HttpProblem && error.code === 'BACKUP_UNREADABLE') await goBackTo(safety.id);
    throw error;
  });
  await settleCosts(database, businessId);
  await dropOldest(context, businessId, 'beforeRestore');
}

const finish = (context: ServerContext, businessId: string, report: ReportProgress): Promise<void> =>
  context.database.unlessUnderWay(`restore ${businessId}`, () => carryOut(context, businessId, report));

/** Ends a restore that a kill or a failing disk cut short, if there is one. */
export async function resumeRestore(context: ServerContext, businessId: string): Promise<void> {
  if (await restoreUnderWay(context.database.queries, businessId))
    await context.jobs.run(businessId, (report) => finish(context, businessId, report));
}

/**
 * Closes the books to everyone, backs up the present and then rolls the books back, so no sale can fall between the
 * two. Resolves to the id of that safety backup.
 */
export function restoreBackup(
  context: ServerContext,
  { businessId, userId }: Actor,
  { backupId, clientId }: { backupId: string; clientId: string },
): Promise<string> {
  const { database, jobs } = context;
  const order: RestoreOrder = { backupId, clientId: `restore ${clientId}`, createdBy: userId };
  const findSafety = (tx = database.queries): Promise<StoredBackup | undefined> =>
    findBackup(tx, businessId, 'clientId', order.clientId);

  return jobs.run(businessId, async (report) => {
    if (!(await findSafety())) {
      await requireWhole(context, businessId, backupId, (done) => report(done * 0.2));
      await database.write((tx) =>
        changeStandingBooks(tx, businessId, async ({ restoring }) => {
          if (restoring || (await findSafety(tx))) return;
          await tx
            .updateTable('heads')
            .set({ restoring: JSON.stringify(order) })
            .where('businessId', '=', businessId)
            .execute();
        }),
      );
    }
    await finish(context, businessId, report);
    await awaitRestore(database, businessId);
    const safety = await findSafety();
    if (!safety) throw new HttpProblem('UNAVAILABLE', 'Another restore was under way; try again');
    return safety.id;
  });
}
