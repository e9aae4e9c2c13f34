import { can, type Member, type SignedIn } from '@butcher/domain';
import { randomBytes, randomUUID } from 'node:crypto';
import type { ServerContext } from '../context';
import { findRows } from '../db/bookRows';
import { LockedBooks } from '../db/lockedBooks';
import { decodeRow } from '../db/rowCodec';
import type { Queries } from '../db/schema';
import { sha256 } from '../sha256';
import { signInAgain, TOKEN_IDLE_MS } from './caller';

export type Membership = Member & { businessId: string };

export interface User {
  id: string;
  email: string;
}

/** The newest first. */
export async function findMemberships(tx: Queries, email: string, status: Member['status']): Promise<Membership[]> {
  const stored = await tx
    .selectFrom('members')
    .selectAll()
    .where('email', '=', email)
    .where('status', '=', status)
    .orderBy('invitedAt', 'desc')
    .orderBy('version', 'desc')
    .execute();
  return stored.map((row) => ({ ...decodeRow('members', row), businessId: row.businessId }));
}

export function acceptInvitation(
  tx: Queries,
  { businessId, id }: Membership,
  user: User,
  now: string,
): Promise<Membership | undefined> {
  return LockedBooks.change(tx, businessId, async (books) => {
    // The owner may have changed it while we waited for the lock.
    const current = await books.consult(() => books.get('members', id));
    if (current?.status !== 'invited' || current.email !== user.email) return undefined;
    // Someone who comes back may bring a queue from their earlier time here.
    const earlier = (await books.consult(() => books.members())).find(({ userId }) => userId === user.id);
    const row: Member = { ...current, userId: user.id, status: 'active', joinedAt: earlier ? earlier.joinedAt : now };
    books.commit([{ collection: 'members', row }]);
    // Removal is how an owner shuts out a lost phone, so sign-ins from before it must not come back to life.
    await tx.deleteFrom('tokens').where('userId', '=', user.id).where('businessId', '=', businessId).execute();
    return { ...row, businessId };
  });
}

async function workplaces(tx: Queries, member: Membership): Promise<string[]> {
  if (!can(member, 'workInAllBranches')) return member.branchIds;
  return (await findRows(tx, member.businessId, 'branches', (query) => query.orderBy('seq'))).map(
    (branch) => branch.id,
  );
}

export async function issueToken(
  tx: Queries,
  userId: string,
  member: Membership | undefined,
  now: string,
): Promise<SignedIn> {
  const businessId = member?.businessId ?? null;
  const token = randomBytes(32).toString('base64url');
  await tx
    .insertInto('tokens')
    .values({ tokenHash: sha256(token), userId, businessId, issuedAt: now, lastUsedAt: now })
    .execute();
  if (member?.status === 'active') await bindTokens(tx, userId, member.businessId);
  return {
    token,
    expiresAt: new Date(Date.parse(now) + TOKEN_IDLE_MS).toISOString(),
    userId,
    role: member?.role ?? null,
    businessId,
    branchIds: member ? await workplaces(tx, member) : [],
  };
}

/** For an address whose code was right: makes its user if new, takes up an only invitation, and issues a token. */
export function signIn({ database, now }: ServerContext, email: string): Promise<SignedIn> {
  const at = now().toISOString();
  return database.write(async (tx) => {
    // Updating the row locks it, so that one address cannot join two businesses at once.
    const user = await tx
      .insertInto('users')
      .values({ id: randomUUID(), email, createdAt: at })
      .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
      .returning(['id', 'email'])
      .executeTakeFirstOrThrow();
    const [active] = await findMemberships(tx, email, 'active');
    const [invitation, another] = active ? [] : await findMemberships(tx, email, 'invited');
    const member = invitation && !another ? await acceptInvitation(tx, invitation, user, at) : active;
    return issueToken(tx, user.id, member, at);
  });
}

/** Updating the user's row locks it, so that a double tap founds or joins one business. */
export async function lockUser(tx: Queries, userId: string): Promise<User> {
  const user = await tx
    .updateTable('users')
    .set({ id: userId })
    .where('id', '=', userId)
    .returning(['id', 'email'])
    .executeTakeFirst();
  if (!user) throw signInAgain();
  return user;
}

/** A token belongs to one business for life, so a phone's queue can never land in another. */
export async function bindTokens(tx: Queries, userId: string, businessId: string): Promise<void> {
  await tx
    .updateTable('tokens')
    .set({ businessId })
    .where('userId', '=', userId)
    .where('businessId', 'is', null)
    .execute();
}
