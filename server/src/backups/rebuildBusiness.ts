import type { Business, Member } from '@butcher/domain';
import type { ServerContext } from '../context';
import { findRows } from '../db/bookRows';
import { TableRows } from '../db/businessTables';
import type { Queries } from '../db/schema';
import { worksElsewhere } from '../db/worksElsewhere';
import { OperatorError } from '../operatorError';
import { upgradeBooks } from '../upgrade/upgradeBooks';
import { withBackupFile } from './backupFile';
import { carryOnFromCopy } from './recovery';

/** The books name people by their user id, so each must get the same one back. */
async function bringBackUser(tx: Queries, businessId: string, id: string, member: Member): Promise<void> {
  const { email, invitedAt: createdAt } = member;
  if (await worksElsewhere(tx, businessId, email))
    throw new OperatorError(`${email} already belongs to another business on this server.`);

  // They may have signed in to the empty server while waiting, and been given a new id.
  const newcomer = tx.selectFrom('users').select('id').where('email', '=', email).where('id', '!=', id);
  await tx.deleteFrom('tokens').where('userId', 'in', newcomer).where('businessId', 'is', null).execute();
  await tx
    .insertInto('users')
    .values({ id, email, createdAt })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ id }))
    .execute();
}

/** Brings a whole business, team included, into a server that does not have it. All or nothing. */
export function rebuildBusiness(
  storage: Pick<ServerContext, 'database' | 'files' | 'backupKey' | 'now'>,
  path: string,
): Promise<{ business: Business | undefined; asOf: string }> {
  return withBackupFile({ path, key: storage.backupKey }, ({ header, pages }) =>
    storage.database.write(async (tx) => {
      const { businessId, version, createdAt, schema } = header;
      if ((await storage.files.erasures()).has(businessId))
        throw new OperatorError('That business was deleted by its owner, and cannot be brought back on this server.');
      const added = await tx
        .insertInto('heads')
        .values({ businessId, version, epoch: 0, stale: 0, format: schema })
        .onConflict((conflict) => conflict.doNothing())
        .returning('businessId')
        .executeTakeFirst();
      if (!added)
        throw new OperatorError('This server already has that business. Its owner can restore it in the app.');

      for await (const page of pages()) await new TableRows(tx, businessId, page.table).replace(page);
      await upgradeBooks(tx, businessId, schema);
      await carryOnFromCopy(storage, tx, businessId, createdAt);
      for (const member of await findRows(tx, businessId, 'members')) {
        if (member.userId && member.email && member.status === 'active')
          await bringBackUser(tx, businessId, member.userId, member);
      }
      return { business: (await findRows(tx, businessId, 'business'))[0], asOf: createdAt };
    }),
  );
}
