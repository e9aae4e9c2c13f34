import { businessSetupSchema, openingBooks } from '@butcher/domain';
import { randomUUID } from 'node:crypto';
import { requireMember, requireToken } from '../auth/caller';
import { bindTokens, findMemberships, lockUser } from '../auth/signIn';
import type { ServerContext } from '../context';
import { LockedBooks } from '../db/lockedBooks';
import { SCHEMA } from '../db/migrate';
import type { Api } from '../http/api';
import { HttpProblem } from '../http/errors';
import { mayFound } from './signUp';

export function businessRoutes(api: Api, context: ServerContext): void {
  api.post('/business', { schema: { body: businessSetupSchema } }, async (request, reply) => {
    const holder = await requireToken(context, request);
    // A removed member hears that they were removed, here as everywhere.
    if (holder.businessId) await requireMember(context, request);

    const { userId } = holder;
    const businessId = randomUUID();
    const branchId = randomUUID();
    await context.database.write(async (tx) => {
      const { email } = await lockUser(tx, userId);
      const [member] = await findMemberships(tx, email, 'active');
      if (member) {
        const details = { businessId: member.businessId, role: member.role };
        throw new HttpProblem('ALREADY_EXISTS', 'This user already belongs to a business', details);
      }

      // Two strangers must not both be the first.
      await context.database.takeTurn(tx, 'founding');
      if (!(await mayFound(context, tx, email)))
        throw new HttpProblem(
          'SIGN_UP_CLOSED',
          "This server takes no new business unless its host lists the owner's address",
        );

      await tx.insertInto('heads').values({ businessId, version: 0, epoch: 0, stale: 0, format: SCHEMA }).execute();
      const founding = { businessId, branchId, userId, email, now: context.now().toISOString() };
      await LockedBooks.change(tx, businessId, async (books) => books.commit(openingBooks(request.body, founding)));
      await bindTokens(tx, userId, businessId);
    });
    return reply.status(201).send({ businessId, branchId });
  });
}
