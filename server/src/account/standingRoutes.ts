import { fields, type NamedBusiness, type SignedIn, type Standing } from '@butcher/domain';
import { z } from 'zod';
import { requireToken, signInAgain } from '../auth/caller';
import { acceptInvitation, findMemberships, issueToken, lockUser, type Membership } from '../auth/signIn';
import type { ServerContext } from '../context';
import { findRow } from '../db/bookRows';
import { LockedBooks } from '../db/lockedBooks';
import type { Queries } from '../db/schema';
import type { Api } from '../http/api';
import { HttpProblem } from '../http/errors';
import { removed } from './erasure';
import { mayFound } from './signUp';

const params = z.object({ id: fields.id });

async function describe(tx: Queries, { businessId }: Membership): Promise<Standing['former'][number]> {
  const business = await findRow(tx, businessId, 'business', businessId);
  return { businessId, businessName: business?.name ?? '', why: business?.deletionRequestedAt ? 'deleted' : 'removed' };
}

/** One for each business that the person has worked in and is not in, nor invited to, now. */
async function formerMemberships(tx: Queries, email: string): Promise<Membership[]> {
  const present = [...(await findMemberships(tx, email, 'active')), ...(await findMemberships(tx, email, 'invited'))];
  const seen = new Set(present.map(({ businessId }) => businessId));
  const ended = await findMemberships(tx, email, 'removed');
  return ended.filter(({ userId, businessId }) => userId && !seen.has(businessId) && seen.add(businessId));
}

async function standingOf(context: ServerContext, tx: Queries, userId: string): Promise<Standing> {
  const user = await tx.selectFrom('users').select('email').where('id', '=', userId).executeTakeFirst();
  if (!user) throw signInAgain();
  const invitations: NamedBusiness[] = [];
  for (const invitation of await findMemberships(tx, user.email, 'invited')) {
    const { businessId, businessName } = await describe(tx, invitation);
    invitations.push({ businessId, businessName });
  }
  const former: Standing['former'] = [];
  for (const membership of await formerMemberships(tx, user.email)) former.push(await describe(tx, membership));
  return { invitations, former, mayFound: await mayFound(context, tx, user.email) };
}

/** Someone who never opened a shift leaves no trace but the invitation. */
function decline(tx: Queries, { businessId, id }: Membership, now: string): Promise<void> {
  return LockedBooks.change(tx, businessId, async (books) => {
    const member = await books.consult(() => books.get('members', id));
    if (!member) return;
    const [shift] = await books.loadWhere('shifts', (query) =>
      query.where('cashierId', '=', member.userId ?? '').limit(1),
    );
    books.commit([{ collection: 'members', row: { ...removed(member, now), userId: shift ? member.userId : null } }]);
  });
}

export function standingRoutes(api: Api, context: ServerContext): void {
  const { database, now } = context;

  api.get('/account', async (request) => {
    const { userId } = await requireToken(context, request);
    return database.read((tx) => standingOf(context, tx, userId));
  });

  const body = z.object({ accept: z.boolean() });
  api.post('/account/invitations/:id', { schema: { params, body } }, async (request): Promise<SignedIn> => {
    const { userId } = await requireToken(context, request);
    const at = now().toISOString();
    return database.write(async (tx) => {
      const user = await lockUser(tx, userId);
      const [active] = await findMemberships(tx, user.email, 'active');
      const offered = [...(active ? [active] : []), ...(await findMemberships(tx, user.email, 'invited'))];
      const chosen = offered.find(({ businessId, role }) => businessId === request.params.id && role !== 'owner');
      if (!chosen) throw new HttpProblem('NOT_FOUND', 'No such invitation');
      if (!request.body.accept) {
        await decline(tx, chosen, at);
        return issueToken(tx, userId, chosen === active ? undefined : active, at);
      }
      if (active && chosen !== active)
        throw new HttpProblem('ALREADY_EXISTS', 'This user already belongs to a business');
      return issueToken(tx, userId, active ?? (await acceptInvitation(tx, chosen, user, at)), at);
    });
  });

  // The token is a removed member's like any other: it can push, and each item is kept for the owner.
  api.post('/account/hand-in/:id', { schema: { params } }, async (request): Promise<SignedIn> => {
    const { userId } = await requireToken(context, request);
    return database.write(async (tx) => {
      const former = await formerMemberships(tx, (await lockUser(tx, userId)).email);
      const membership = former.find(({ businessId }) => businessId === request.params.id);
      if (!membership) throw new HttpProblem('NOT_FOUND', 'This user did not leave that business');
      return { ...(await issueToken(tx, userId, membership, now().toISOString())), branchIds: [] };
    });
  });
}
