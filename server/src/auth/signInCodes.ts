import { randomInt } from 'node:crypto';
import { v7 as uuidv7 } from 'uuid';
import type { ServerContext } from '../context';
import { HttpProblem } from '../http/errors';
import { sha256 } from '../sha256';

const MINUTE_MS = 60_000;
const CODE_LIFE_MS = 10 * MINUTE_MS;
const TRIES = 5;
export const LIMIT_WINDOW_MS = 15 * MINUTE_MS;
const CODES_PER_WINDOW = { email: 5, networkAddress: 60 };

export async function issueSignInCode(
  { database, now }: ServerContext,
  asker: { email: string; networkAddress: string },
): Promise<string> {
  const code = String(randomInt(1e8)).padStart(8, '0');
  const id = uuidv7();
  await database.write(async (tx) => {
    // Requests that arrive together must be counted one after another.
    await database.takeTurn(tx, 'signInCodes');
    await tx
      .deleteFrom('signInCodes')
      .where('createdAt', '<=', new Date(now().getTime() - LIMIT_WINDOW_MS).toISOString())
      .execute();
    for (const column of ['email', 'networkAddress'] as const) {
      const recent = await tx.selectFrom('signInCodes').select('id').where(column, '=', asker[column]).execute();
      if (recent.length >= CODES_PER_WINDOW[column])
        throw new HttpProblem('RATE_LIMITED', 'Too many codes were requested; wait 15 minutes');
    }
    await tx.updateTable('signInCodes').set({ triesLeft: 0 }).where('email', '=', asker.email).execute();
    await tx
      .insertInto('signInCodes')
      .values({ id, ...asker, codeHash: sha256(id + code), triesLeft: TRIES, createdAt: now().toISOString() })
      .execute();
  });
  return code;
}

/** Spends a try on the address's newest code, and all of them if it is right. */
export function redeemSignInCode({ database, now }: ServerContext, email: string, code: string): Promise<boolean> {
  return database.write(async (tx) => {
    const issued = await tx
      .updateTable('signInCodes')
      .set((row) => ({ triesLeft: row('triesLeft', '-', 1) }))
      .where('email', '=', email)
      .where('triesLeft', '>', 0)
      .where('createdAt', '>', new Date(now().getTime() - CODE_LIFE_MS).toISOString())
      .returning(['id', 'codeHash'])
      .executeTakeFirst();
    if (!issued || issued.codeHash !== sha256(issued.id + code)) return false;
    await tx.updateTable('signInCodes').set({ triesLeft: 0 }).where('id', '=', issued.id).execute();
    return true;
  });
}
