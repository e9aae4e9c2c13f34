import type { Business, Member } from '@butcher/domain';
import type { ServerContext } from '../context';
import { findRows } from '../db/bookRows';
import type { Queries } from '../db/schema';
import { worksElsewhere } from '../db/worksElsewhere';
import { OperatorError } from '../operatorError';
import { withBackupFile } from './backupFile';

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
  { database, backupKey, now }: Pick<ServerContext, 'database' | 'backupKey' | 'now'>,
  path: string,
): Promise<{ business: Business | undefined; asOf: string }> {
  return withBackupFile({ path, key: backupKey }, ({ header, copyInto }) =>
    database.longWrite(async (tx) => {
      const { businessId, version, createdAt } = header;
      // The time makes an epoch that no phone can have seen, whatever the old server did after this backup.
      const added = await tx
        .insertInto('heads')
        .values({ businessId, version, epoch: now().getTime(), stale: 0, format: header.schema })
        .onConflict((conflict) => conflict.doNothing())
        .returning('businessId')
        .executeTakeFirst();
      if (!added)
        throw new OperatorError('This server already has that business. Its owner can restore it in the app.');

      await copyInto(tx);
      for (const member of await findRows(tx, businessId, 'members')) {
        if (member.userId && member.status === 'active') await bringBackUser(tx, businessId, member.userId, member);
      }
      return { business: (await findRows(tx, businessId, 'business'))[0], asOf: createdAt };
    }),
  );
}
