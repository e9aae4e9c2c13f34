import { DAY_MS } from '@butcher/domain';
import { ERASED } from '../account/eraseBusiness';
import { TOKEN_IDLE_MS } from '../auth/caller';
import { LIMIT_WINDOW_MS } from '../auth/signInCodes';
import type { ServerContext } from '../context';
import { DISCARDED_KEPT_MS } from '../sync/rejections';

/** A phone that was off for a season must still hear that its business was deleted. */
const LAPSED_TOKEN_KEPT_MS = 365 * DAY_MS;
/** Far longer than a network can hold back a copy of a request. */
const REFUSAL_KEPT_MS = 7 * DAY_MS;

/** Deletes the short-lived rows whose time is up. */
export function sweep({ database, now }: ServerContext): Promise<void> {
  const ago = (ms: number): string => new Date(now().getTime() - ms).toISOString();
  return database.write(async (tx) => {
    await tx.deleteFrom('signInCodes').where('createdAt', '<=', ago(LIMIT_WINDOW_MS)).execute();
    await tx.deleteFrom('refusedAttempts').where('refusedAt', '<', ago(REFUSAL_KEPT_MS)).execute();
    await tx
      .updateTable('rejections')
      .set({ payload: 'null' })
      .where('status', '=', 'discarded')
      .where('createdAt', '<', ago(DISCARDED_KEPT_MS))
      .where('payload', '!=', 'null')
      .execute();
    await tx.deleteFrom('joiningCodes').where('createdAt', '<', ago(DAY_MS)).execute();
    await tx.deleteFrom('sentInvitations').where('sentAt', '<', ago(DAY_MS)).execute();
    await tx
      .deleteFrom('tokens')
      .where('businessId', 'is', null)
      .where('lastUsedAt', '<', ago(TOKEN_IDLE_MS))
      .execute();
    await tx
      .deleteFrom('tokens')
      .where('businessId', '!=', ERASED)
      .where('lastUsedAt', '<', ago(LAPSED_TOKEN_KEPT_MS))
      .execute();
    // Someone who signed in, but never founded or joined a business.
    await tx
      .deleteFrom('users')
      .where('email', 'not in', tx.selectFrom('members').select('email'))
      .where('id', 'not in', tx.selectFrom('tokens').select('userId'))
      .execute();
  });
}
