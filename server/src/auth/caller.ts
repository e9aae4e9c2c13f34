import { DAY_MS, type Actor, type Member } from '@butcher/domain';
import type { FastifyRequest } from 'fastify';
import type { ServerContext } from '../context';
import { findRowsBy } from '../db/bookRows';
import { runBuiltOnce } from '../db/builtOnce';
import { HttpProblem } from '../http/errors';
import { sha256 } from '../sha256';

export const TOKEN_IDLE_MS = 30 * DAY_MS;
const HAND_IN_MS = 30 * DAY_MS;
// Noting every use would turn each pull into a write to disk.
const TOUCH_EVERY_MS = 60 * 60_000;

export interface TokenHolder {
  tokenHash: string;
  userId: string;
  businessId: string | null;
}

export interface Caller extends Actor {
  removed: boolean;
}

const signInAgain = (): HttpProblem => new HttpProblem('UNAUTHENTICATED', 'Sign in again');
const memberRemoved = (): HttpProblem => new HttpProblem('MEMBER_REMOVED', 'This user was removed from the business');

/** Anyone signed in, with or without a business. */
export async function requireToken({ database, now }: ServerContext, request: FastifyRequest): Promise<TokenHolder> {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw signInAgain();
  const tokenHash = sha256(token);
  const [found] = await runBuiltOnce(database.queries, 'token', [tokenHash], () =>
    database.queries
      .selectFrom('tokens')
      .leftJoin('business', 'business.businessId', 'tokens.businessId')
      .select([
        'tokens.userId',
        'tokens.businessId',
        'tokens.lastUsedAt',
        'business.id as standingId',
        'business.deletionRequestedAt',
      ])
      .where('tokenHash', '=', tokenHash),
  );
  if (!found) throw signInAgain();
  if (found.businessId && (!found.standingId || found.deletionRequestedAt))
    throw new HttpProblem('BUSINESS_DISABLED', 'This business was deleted');

  const idleMs = now().getTime() - Date.parse(found.lastUsedAt);
  if (idleMs > TOKEN_IDLE_MS) throw signInAgain();
  if (idleMs > TOUCH_EVERY_MS && !database.writesMayWait) {
    await database.write((tx) =>
      tx.updateTable('tokens').set({ lastUsedAt: now().toISOString() }).where('tokenHash', '=', tokenHash).execute(),
    );
  }
  return { tokenHash, userId: found.userId, businessId: found.businessId };
}

/** Someone invited again under a new id has several rows, and the latest invitation is the one in force. */
export function currentMembership(members: Member[], userId: string): Member | undefined {
  return members
    .filter((member) => member.userId === userId)
    .sort(
      (a, b) => Number(b.status === 'active') - Number(a.status === 'active') || b.invitedAt.localeCompare(a.invitedAt),
    )[0];
}

/** A member, or one lately removed, who may still hand in their queue. */
export async function requirePusher(context: ServerContext, request: FastifyRequest): Promise<Caller> {
  const { userId, businessId } = await requireToken(context, request);
  if (!businessId) throw new HttpProblem('FORBIDDEN', 'Set up a business first');
  const members = await findRowsBy(context.database.queries, businessId, 'members', 'userId', [userId]);
  const member = currentMembership(members, userId);
  if (member?.status === 'invited') throw signInAgain();
  if (!member || (member.removedAt && context.now().getTime() - Date.parse(member.removedAt) > HAND_IN_MS))
    throw memberRemoved();
  return { businessId, userId, role: member.role, branchIds: member.branchIds, removed: member.status === 'removed' };
}

export async function requireMember(context: ServerContext, request: FastifyRequest): Promise<Actor> {
  const caller = await requirePusher(context, request);
  if (caller.removed) throw memberRemoved();
  return caller;
}

export async function requireOwner(context: ServerContext, request: FastifyRequest): Promise<Actor> {
  const actor = await requireMember(context, request);
  if (actor.role !== 'owner') throw new HttpProblem('FORBIDDEN', 'Only the owner may do that');
  return actor;
}
