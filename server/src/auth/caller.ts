import { can, DAY_MS, type Actor, type Member, type Permission, type Tenure } from '@butcher/domain';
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
  issuedAt: string | null;
  syncedAt: string | null;
}

export interface Caller extends Actor {
  removed: boolean;
  tenure: Tenure;
}

export const signInAgain = (): HttpProblem => new HttpProblem('UNAUTHENTICATED', 'Sign in again');
const memberRemoved = (): HttpProblem => new HttpProblem('MEMBER_REMOVED', 'This user was removed from the business');

function tokenHashOf(request: FastifyRequest): string {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw signInAgain();
  return sha256(token);
}

async function findHolder({ database, now }: ServerContext, request: FastifyRequest): Promise<TokenHolder> {
  const tokenHash = tokenHashOf(request);
  const [found] = await runBuiltOnce(database.queries, 'token', [tokenHash], () =>
    database.queries
      .selectFrom('tokens')
      .leftJoin('business', 'business.businessId', 'tokens.businessId')
      .select([
        'tokens.userId',
        'tokens.businessId',
        'tokens.lastUsedAt',
        'tokens.issuedAt',
        'tokens.syncedAt',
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
  const { userId, businessId, issuedAt, syncedAt } = found;
  return { tokenHash, userId, businessId, issuedAt, syncedAt };
}

const holders = new WeakMap<FastifyRequest, TokenHolder>();

/** Anyone signed in, with or without a business. It is looked up once for a request. */
export async function requireToken(context: ServerContext, request: FastifyRequest): Promise<TokenHolder> {
  const holder = holders.get(request) ?? (await findHolder(context, request));
  holders.set(request, holder);
  return holder;
}

/** A phone sends its whole queue before it pulls, so nothing that it sends later can be much older than this. */
export async function noteSynced(
  { database, now }: ServerContext,
  request: FastifyRequest,
  caller: Caller,
): Promise<void> {
  const { syncedAt } = caller.tenure;
  const isDue = !syncedAt || now().getTime() - Date.parse(syncedAt) > TOUCH_EVERY_MS;
  if (can(caller, 'review') || !isDue || database.writesMayWait) return;
  const noting = database.write((tx) =>
    tx
      .updateTable('tokens')
      .set({ syncedAt: now().toISOString() })
      .where('tokenHash', '=', tokenHashOf(request))
      .execute(),
  );
  // A full disk must not stop a pull.
  await noting.catch((error: unknown) => request.log.warn(error));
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
  const { userId, businessId, issuedAt, syncedAt } = await requireToken(context, request);
  if (!businessId) throw new HttpProblem('FORBIDDEN', 'Set up a business first');
  const members = await findRowsBy(context.database.queries, businessId, 'members', 'userId', [userId]);
  const member = currentMembership(members, userId);
  if (member?.status === 'invited') throw signInAgain();
  if (!member) throw memberRemoved();
  const { role, branchIds, status, removedAt, joinedAt, formerBranches, managerUntil } = member;
  // A phone that was lost is shut out in time. Its owner can always sign in again to hand in.
  const isLongAgo = (time: string | null): boolean => !time || context.now().getTime() - Date.parse(time) > HAND_IN_MS;
  if (removedAt && isLongAgo(removedAt) && isLongAgo(issuedAt)) throw memberRemoved();
  const tenure = { joinedAt, formerBranches, managerUntil, syncedAt };
  return { businessId, userId, role, branchIds, tenure, removed: status === 'removed' };
}

export async function requireMember(context: ServerContext, request: FastifyRequest): Promise<Caller> {
  const caller = await requirePusher(context, request);
  if (caller.removed) throw memberRemoved();
  return caller;
}

export async function requirePermission(
  context: ServerContext,
  request: FastifyRequest,
  permission: Permission,
): Promise<Actor> {
  const actor = await requireMember(context, request);
  if (!can(actor, permission)) throw new HttpProblem('FORBIDDEN', `A ${actor.role} may not do that`);
  return actor;
}
