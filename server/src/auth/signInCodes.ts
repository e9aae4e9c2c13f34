// Limits are kept for each network, so that nobody elsewhere can use up an owner's. Many networks together then get
// more guesses, so every code after an e-mail address's first few is a million times harder.
import ipaddr from 'ipaddr.js';
import { sql } from 'kysely';
import { randomInt } from 'node:crypto';
import { v7 as uuidv7 } from 'uuid';
import type { ServerContext } from '../context';
import { HttpProblem } from '../http/errors';
import { sha256 } from '../sha256';

const MINUTE_MS = 60_000;
const CODE_LIFE_MS = 10 * MINUTE_MS;
const TRIES = 5;
/** Of those, these are for the network that asked. The rest are for any, since a phone may change its own. */
const RESERVED_TRIES = 2;
export const LIMIT_WINDOW_MS = 15 * MINUTE_MS;
const CODES_PER_EMAIL = 5;
const CODES_PER_NETWORK = 60;
const DIGITS = { usual: 8, hard: 14 };

interface Asker {
  email: string;
  ip: string;
}

/** One IPv6 customer has a whole /64. */
function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return 'parts' in address ? address.parts.slice(0, 4).join(':') : address.toString();
}

/** It takes no try until it has been sent. */
function reserveCode(
  { database, now }: ServerContext,
  email: string,
  networkAddress: string,
): Promise<{ id: string; code: string }> {
  return database.write(async (tx) => {
    // Requests that arrive together must be counted one after another.
    await database.takeTurn(tx, 'signInCodes');
    await tx
      .deleteFrom('signInCodes')
      .where('createdAt', '<=', new Date(now().getTime() - LIMIT_WINDOW_MS).toISOString())
      .execute();
    const codes = tx.selectFrom('signInCodes').select('email');
    const ofNetwork = await codes.where('networkAddress', '=', networkAddress).execute();
    if (
      ofNetwork.length >= CODES_PER_NETWORK ||
      ofNetwork.filter((row) => row.email === email).length >= CODES_PER_EMAIL
    )
      throw new HttpProblem('RATE_LIMITED', 'Too many codes were requested; wait 15 minutes');

    const ofEmail = await codes.where('email', '=', email).limit(CODES_PER_EMAIL).execute();
    const digits = ofEmail.length < CODES_PER_EMAIL ? DIGITS.usual : DIGITS.hard;
    const [id, code] = [uuidv7(), String(randomInt(10 ** digits)).padStart(digits, '0')];
    const row = {
      id,
      email,
      networkAddress,
      codeHash: sha256(id + code),
      triesLeft: 0,
      createdAt: now().toISOString(),
    };
    await tx.insertInto('signInCodes').values(row).execute();
    return { id, code };
  });
}

/** A code that cannot be sent uses up nothing. One that is sent ends the earlier ones of the same network. */
export async function issueSignInCode(
  context: ServerContext,
  { email, ip }: Asker,
  send: (code: string) => Promise<void>,
): Promise<void> {
  const { database } = context;
  const networkAddress = networkOf(ip);
  const { id, code } = await reserveCode(context, email, networkAddress);
  await send(code).catch(async (error: unknown) => {
    await database.write((tx) => tx.deleteFrom('signInCodes').where('id', '=', id).execute());
    throw error;
  });
  await database.write((tx) =>
    tx
      .updateTable('signInCodes')
      .set((row) => ({ triesLeft: row.case().when('id', '=', id).then(sql.lit(TRIES)).else(sql.lit(0)).end() }))
      .where('email', '=', email)
      .where('networkAddress', '=', networkAddress)
      .execute(),
  );
}

/** Spends a try on each of the address's codes that this network may try, and all of them if one is right. */
export function redeemSignInCode(
  { database, now }: ServerContext,
  { email, ip }: Asker,
  code: string,
): Promise<boolean> {
  return database.write(async (tx) => {
    const tried = await tx
      .updateTable('signInCodes')
      .set((row) => ({ triesLeft: row('triesLeft', '-', 1) }))
      .where('email', '=', email)
      .where('triesLeft', '>', 0)
      .where((row) => row('networkAddress', '=', networkOf(ip)).or('triesLeft', '>', RESERVED_TRIES))
      .where('createdAt', '>', new Date(now().getTime() - CODE_LIFE_MS).toISOString())
      .returning(['id', 'codeHash'])
      .execute();
    if (!tried.some(({ id, codeHash }) => codeHash === sha256(id + code))) return false;
    await tx.updateTable('signInCodes').set({ triesLeft: 0 }).where('email', '=', email).execute();
    return true;
  });
}
