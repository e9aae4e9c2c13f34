import { confirmsName, fields, type Actor, type Member } from '@butcher/domain';
import { z } from 'zod';
import { requireMember } from '../auth/caller';
import type { ServerContext } from '../context';
import { findRow } from '../db/bookRows';
import { LockedBooks } from '../db/lockedBooks';
import type { Queries } from '../db/schema';
import type { Api } from '../http/api';
import { HttpProblem } from '../http/errors';
import { changeStandingBooks } from './standingBooks';

const removed = (member: Member, now: string): Member => ({
  ...member,
  status: 'removed',
  removedAt: member.removedAt ?? now,
});

/** The team is let go at once, so that their addresses are free to work elsewhere and no invitation stays open. */
function disableBusiness(tx: Queries, { businessId }: Actor, now: string): Promise<void> {
  return changeStandingBooks(tx, businessId, async (books) => {
    for (const business of await books.loadWhere('business', (query) => query))
      books.commit([{ collection: 'business', row: { ...business, deletionRequestedAt: now } }]);
    for (const member of await books.consult(() => books.members()))
      books.commit([{ collection: 'members', row: removed(member, now) }]);
  });
}

/** Their sales stay, under an id that leads to nobody. Their tokens stay too, so that each phone hands in its queue. */
async function forgetCashier(tx: Queries, { userId }: Actor, now: string): Promise<void> {
  const user = await tx.deleteFrom('users').where('id', '=', userId).returning('email').executeTakeFirst();
  if (!user) return;
  await tx.deleteFrom('signInCodes').where('email', '=', user.email).execute();

  // Earlier employers on this server hold the address as well.
  const employers = await tx
    .selectFrom('members')
    .select('businessId')
    .distinct()
    .where('email', '=', user.email)
    .orderBy('businessId')
    .execute();
  for (const { businessId } of employers) {
    await LockedBooks.change(tx, businessId, async (books) => {
      for (const member of await books.loadWhere('members', (query) => query.where('email', '=', user.email)))
        books.commit([{ collection: 'members', row: { ...removed(member, now), email: '' } }]);
    });
  }
}

export function deletionRoutes(api: Api, context: ServerContext): void {
  const { database, now } = context;
  api.post('/account/deletion', { schema: { body: z.object({ confirm: fields.note }) } }, async (request, reply) => {
    const actor = await requireMember(context, request);
    const business = await findRow(database.queries, actor.businessId, 'business', actor.businessId);
    if (!business || !confirmsName(request.body.confirm, business.name))
      throw new HttpProblem('INVALID', "confirm: Type the business's name", { field: 'confirm' });

    const remove = actor.role === 'owner' ? disableBusiness : forgetCashier;
    await database.write((tx) => remove(tx, actor, now().toISOString()));
    return reply.status(202).send({});
  });
}
