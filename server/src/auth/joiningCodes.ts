import type { SignedIn } from '@butcher/domain';
import { randomInt, randomUUID } from 'node:crypto';
import type { ServerContext } from '../context';
import { findRow } from '../db/bookRows';
import { HttpProblem } from '../http/errors';
import { sha256 } from '../sha256';
import { acceptInvitation, issueToken } from './signIn';

const CODE_LIFE_MS = 60 * 60_000;

/** At a thousand guesses a second, an hour's guessing finds a given code about once in three billion. */
const newCode = (): string => [0, 1].map(() => String(randomInt(1e8)).padStart(8, '0')).join('');

/** It replaces the member's earlier code. Someone with an address signs in by it alone, so the owner cannot pose as them. */
export function issueJoiningCode(
  { database, now }: ServerContext,
  businessId: string,
  id: string,
): Promise<{ code: string; expiresAt: string }> {
  return database.write(async (tx) => {
    const member = await findRow(tx, businessId, 'members', id);
    if (!member || member.status === 'removed') throw new HttpProblem('NOT_FOUND', 'No such member of the team');
    if (member.email) throw new HttpProblem('INVALID', 'id: This member signs in by e-mail', { field: 'id' });
    const code = newCode();
    const fresh = { codeHash: sha256(code), createdAt: now().toISOString() };
    await tx
      .insertInto('joiningCodes')
      .values({ businessId, id, ...fresh })
      .onConflict((conflict) => conflict.columns(['businessId', 'id']).doUpdateSet(fresh))
      .execute();
    return { code, expiresAt: new Date(now().getTime() + CODE_LIFE_MS).toISOString() };
  });
}

/** The member keeps one user id through every code, so a queue left on a phone is still theirs. Null for a wrong code. */
export function signInWithJoiningCode({ database, now }: ServerContext, code: string): Promise<SignedIn | null> {
  const at = now().toISOString();
  return database.write(async (tx) => {
    const spent = await tx
      .deleteFrom('joiningCodes')
      .where('codeHash', '=', sha256(code))
      .returningAll()
      .executeTakeFirst();
    if (!spent || Date.parse(at) - Date.parse(spent.createdAt) > CODE_LIFE_MS) return null;
    const { businessId, id } = spent;
    const member = await findRow(tx, businessId, 'members', id);
    if (!member || member.email || member.status === 'removed' || spent.createdAt < member.invitedAt) return null;
    const user = { id: member.userId ?? randomUUID(), email: '' };
    const known = { ...member, businessId };
    const joined = member.status === 'active' ? known : await acceptInvitation(tx, known, user, at);
    return joined ? issueToken(tx, user.id, joined, at) : null;
  });
}
