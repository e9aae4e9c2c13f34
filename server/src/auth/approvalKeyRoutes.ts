import type { Approver } from '@butcher/domain';
import { randomBytes, randomUUID } from 'node:crypto';
import { changeStandingBooks } from '../account/standingBooks';
import type { ServerContext } from '../context';
import { findRowsBy } from '../db/bookRows';
import type { LockedBooks } from '../db/lockedBooks';
import type { Api } from '../http/api';
import { currentMembership, requirePermission } from './caller';

/** More phones than a shop has. A further key ends the oldest. */
const KEYS_PER_PERSON = 20;

/** Withdraws all but the person's newest `spared` keys. */
async function withdrawKeys(books: LockedBooks, userId: string, spared: number): Promise<void> {
  const keys = await books.loadWhere('approvalKeys', (query) =>
    query.where('userId', '=', userId).where('withdrawn', '=', 0).orderBy('seq', 'desc'),
  );
  for (const key of keys.slice(spared))
    books.commit([{ collection: 'approvalKeys', row: { ...key, secret: '', withdrawn: true } }]);
}

export function approvalKeyRoutes(api: Api, context: ServerContext): void {
  const { database, now } = context;

  api.post('/approval-keys', async (request, reply) => {
    const { businessId, userId, role, branchIds } = await requirePermission(context, request, 'approve');
    const key = { id: randomUUID(), userId, secret: randomBytes(32).toString('base64url') };
    const members = await findRowsBy(database.queries, businessId, 'members', 'userId', [userId]);
    await database.write((tx) =>
      changeStandingBooks(tx, businessId, async (books) => {
        await withdrawKeys(books, userId, KEYS_PER_PERSON - 1);
        books.commit([
          { collection: 'approvalKeys', row: { ...key, createdAt: now().toISOString(), withdrawn: false } },
        ]);
      }),
    );
    const name = currentMembership(members, userId)?.name ?? '';
    return reply.status(201).send({ ...key, businessId, name, role, branchIds } satisfies Approver);
  });

  api.post('/approval-keys/withdrawal', async (request, reply) => {
    const { businessId, userId } = await requirePermission(context, request, 'approve');
    await database.write((tx) => changeStandingBooks(tx, businessId, (books) => withdrawKeys(books, userId, 0)));
    return reply.status(204).send();
  });
}
