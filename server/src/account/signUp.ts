import type { ServerContext } from '../context';
import type { Queries } from '../db/schema';

/** A server with no standing business takes anyone's, so that a new host needs no setting. */
export async function mayFound({ signUp }: ServerContext, tx: Queries, email: string): Promise<boolean> {
  if (signUp === 'open' || signUp.includes(email)) return true;
  return !(await tx
    .selectFrom('business')
    .select('id')
    .where('deletionRequestedAt', 'is', null)
    .limit(1)
    .executeTakeFirst());
}

/** Whether a sign-in could lead anywhere. No mail goes to any other address. */
export async function isWelcome(context: ServerContext, email: string): Promise<boolean> {
  const { queries } = context.database;
  if (await mayFound(context, queries, email)) return true;
  return !!(await queries.selectFrom('members').select('id').where('email', '=', email).limit(1).executeTakeFirst());
}
