import { can, confirmsName, fields, type Actor } from '@butcher/domain';
import { z } from 'zod';
import { requireMember } from '../auth/caller';
import type { ServerContext } from '../context';
import { findRow } from '../db/bookRows';
import { LockedBooks } from '../db/lockedBooks';
import type { Queries } from '../db/schema';
import type { Api } from '../http/api';
import { HttpProblem } from '../http/errors';
import { disableBusiness, forgetMembers } from './erasure';
import { changeStandingBooks } from './standingBooks';

function deleteBusiness({ files, now }: ServerContext, tx: Queries, { businessId }: Actor): Promise<void> {
  return changeStandingBooks(tx, businessId, async (books) => {
    await disableBusiness(books, now().toISOString());
    await files.noteErasure(businessId);
  });
}

async function forgetEmployee(
  { files, now }: ServerContext,
  tx: Queries,
  { businessId, userId }: Actor,
): Promise<void> {
  const user = await tx.deleteFrom('users').where('id', '=', userId).returning('email').executeTakeFirst();
  if (user) await tx.deleteFrom('signInCodes').where('email', '=', user.email).execute();
  // Earlier employers on this server hold the address as well. Someone without one is known to this business alone.
  const [column, value] = user ? (['email', user.email] as const) : (['userId', userId] as const);
  const employers = user
    ? await tx
        .selectFrom('members')
        .select('businessId')
        .distinct()
        .where(column, '=', value)
        .orderBy('businessId')
        .execute()
    : [{ businessId }];
  for (const employer of employers) {
    await LockedBooks.change(tx, employer.businessId, async (books) => {
      const members = await books.loadWhere('members', (query) => query.where(column, '=', value));
      await forgetMembers(books, members, now().toISOString());
      for (const { id } of members) await files.noteErasure(`${employer.businessId}.${id}`);
    });
  }
}

export function deletionRoutes(api: Api, context: ServerContext): void {
  const { database } = context;
  api.post('/account/deletion', { schema: { body: z.object({ confirm: fields.note }) } }, async (request, reply) => {
    const actor = await requireMember(context, request);
    const business = await findRow(database.queries, actor.businessId, 'business', actor.businessId);
    if (!business || !confirmsName(request.body.confirm, business.name))
      throw new HttpProblem('INVALID', "confirm: Type the business's name", { field: 'confirm' });

    const remove = can(actor, 'manageBusiness') ? deleteBusiness : forgetEmployee;
    await database.write((tx) => remove(context, tx, actor));
    return reply.status(202).send({});
  });
}
