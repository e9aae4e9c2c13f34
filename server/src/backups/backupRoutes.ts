import { fields, type Backup, type ListPage } from '@butcher/domain';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { requirePermission } from '../auth/caller';
import type { ServerContext } from '../context';
import { pageSchema } from '../history/listPage';
import type { Api } from '../http/api';
import { HttpProblem } from '../http/errors';
import { describeBackup, findBackup, selectBackups, shownBackup } from './backupList';
import { restoreBackup } from './restoreBackup';
import { takeBackup } from './takeBackup';

const body = z.object({ clientId: fields.id.optional() }).nullish();
const params = z.object({ id: fields.id });
const querystring = pageSchema.extend({ after: z.coerce.number().int().min(1).optional() });

export function backupRoutes(api: Api, context: ServerContext): void {
  const { database, jobs } = context;

  api.post('/backups', { schema: { body } }, async (request, reply) => {
    const { businessId, userId } = await requirePermission(context, request, 'manageBusiness');
    const clientId = request.body?.clientId ?? randomUUID();
    const backup = await takeBackup(context, { businessId, clientId, kind: 'manual', createdBy: userId });
    return reply.status(201).send(shownBackup(backup));
  });

  api.get('/backups', { schema: { querystring } }, async (request): Promise<ListPage<Backup>> => {
    const { businessId } = await requirePermission(context, request, 'manageBusiness');
    const { limit, after = Infinity } = request.query;
    // A business keeps only a few dozen.
    const older = (await selectBackups(database.queries, businessId).execute()).filter(({ seq }) => seq < after);
    const next = older.length > limit ? String(older[limit - 1]?.seq) : null;
    return { data: older.slice(0, limit).map(shownBackup), next };
  });

  api.get('/backups/progress', async (request) => ({
    fraction: jobs.progressOf((await requirePermission(context, request, 'manageBusiness')).businessId),
  }));

  api.get('/backups/:id', { schema: { params } }, async (request) => {
    const { businessId } = await requirePermission(context, request, 'manageBusiness');
    return database.read(async (tx) => {
      const backup = await findBackup(tx, businessId, 'id', request.params.id);
      if (!backup) throw new HttpProblem('NOT_FOUND', 'No such backup');
      return describeBackup(tx, backup);
    });
  });

  api.post('/backups/:id/restore', { schema: { params, body } }, async (request) => {
    const owner = await requirePermission(context, request, 'manageBusiness');
    const order = { backupId: request.params.id, clientId: request.body?.clientId ?? randomUUID() };
    return { safetyBackupId: await restoreBackup(context, owner, order) };
  });
}
