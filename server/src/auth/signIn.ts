import type { Member, SignedIn } from '@butcher/domain';
import { randomBytes, randomUUID } from 'node:crypto';
import type { ServerContext } from '../context';
import { findRows } from '../db/bookRows';
import { LockedBooks } from '../db/lockedBooks';
import { decodeRow } from '../db/rowCodec';
import type { Queries } from '../db/schema';
import { sha256 } from '../sha256';
import { TOKEN_IDLE_MS } from './caller';

type Membership = Member & { businessId: string };

export async function findMembership(
  tx: Queries,
  email: string,
  status: Member['status'],
): Promise<Membership | undefined> {
  const stored = await tx
    .selectFrom('members')
    .selectAll()
    .where('email', '=', email)
    .where('status', '=', status)
    .orderBy('invitedAt', 'desc')
    .orderBy('version', 'desc')
    .executeTakeFirst();
  return stored && { ...decodeRow('members', stored), businessId: stored.businessId };
}

async function acceptNewestInvitation(tx: Queries, email: string, userId: string): Promise<Membership | undefined> {
  const invitation = await findMembership(tx, email, 'invited');
  if (!invitation) return undefined;
  const { businessId, id } = invitation;
  return LockedBooks.change(tx, businessId, async (books) => {
    // The owner may have changed it while we waited for the lock.
    const current = await books.consult(() => books.get('members', id));
    if (current?.status !== 'invited' || current.email !== email) return undefined;
    const row: Member = { ...current, userId, status: 'active' };
    books.commit([{ collection: 'members', row }]);
    // Removal is how an owner shuts out a lost phone, so sign-ins from before it must not come back to life.
    await tx.deleteFrom('tokens').where('userId', '=', userId).where('businessId', '=', businessId).execute();
    return { ...row, businessId };
  });
}

async function workplaces(tx: Queries, member: Membership): Promise<string[]> {
  if (member.role === 'cashier') return member.branchIds;
  return (await findRows(tx, member.businessId, 'branches', (query) => query.orderBy('seq'))).map(
    (branch) => branch.id,
  );
}

/** For an address whose code was right: makes its user if new, takes up an invitation, and issues a token. */
export function signIn({ database, now }: ServerContext, email: string): Promise<SignedIn> {
  const at = now().toISOString();
  return database.write(async (tx) => {
    // Updating the row locks it, so that one address cannot join two businesses at once.
    const { id: userId } = await tx
      .insertInto('users')
      .values({ id: randomUUID(), email, createdAt: at })
      .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
      .returning('id')
      .executeTakeFirstOrThrow();
    const member = (await findMembership(tx, email, 'active')) ?? (await acceptNewestInvitation(tx, email, userId));
    const businessId = member?.businessId ?? null;

    const token = randomBytes(32).toString('base64url');
    await tx
      .insertInto('tokens')
      .values({ tokenHash: sha256(token), userId, businessId, lastUsedAt: at })
      .execute();
    if (member) await bindTokens(tx, userId, member.businessId);
    const expiresAt = new Date(Date.parse(at) + TOKEN_IDLE_MS).toISOString();
    return {
      token,
      expiresAt,
      userId,
      role: member?.role ?? null,
      businessId,
      branchIds: member ? await workplaces(tx, member) : [],
    };
  });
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
