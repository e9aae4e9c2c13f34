import type { Actor, ImportChoices, ImportPreview } from '@butcher/domain';
import type { FastifyRequest } from 'fastify';
import { requirePermission } from '../auth/caller';
import { JobQueue } from '../backups/jobQueue';
import type { ServerContext } from '../context';
import type { Api } from '../http/api';
import { HttpProblem } from '../http/errors';
import { bookImport } from './bookImport';
import { previewImport } from './previewImport';
import { readSheets } from './readSheets';
import { receiveImport } from './receiveImport';

export function importRoutes(api: Api, context: ServerContext): void {
  const { database, files } = context;
  // One file is read at a time, so that memory does not grow with their number.
  const reading = new JobQueue();
  /** Each business has one place in that queue, so that its files cannot crowd out another's. */
  const lastOfBusiness = new Map<string, Promise<unknown>>();

  function inTurn<Result>(businessId: string, work: () => Promise<Result>): Promise<Result> {
    const result = (lastOfBusiness.get(businessId) ?? Promise.resolve()).then(work);
    const ended: Promise<unknown> = result
      .catch(() => undefined)
      .finally(() => lastOfBusiness.get(businessId) === ended && lastOfBusiness.delete(businessId));
    lastOfBusiness.set(businessId, ended);
    return result;
  }

  async function withPreview<Answer>(
    request: FastifyRequest,
    answer: (preview: ImportPreview, choices: ImportChoices, actor: Actor) => Promise<Answer>,
  ): Promise<Answer> {
    const actor = await requirePermission(context, request, 'manageBusiness');
    const { businessId } = actor;
    return files.withDraft(businessId, async (draft) => {
      const choices = await receiveImport(request, draft);
      return inTurn(businessId, async () => {
        const sheets = await reading.run(businessId, () => readSheets(draft));
        return answer(await previewImport(database, businessId, sheets, choices), choices, actor);
      });
    });
  }

  const options = { schema: { consumes: ['multipart/form-data'] } };
  api.post('/imports/preview', options, (request) => withPreview(request, async (preview) => preview));
  api.post('/imports', options, (request) =>
    withPreview(request, (preview, { kind, branchId }, actor) => {
      if (!branchId) throw new HttpProblem('INVALID', 'branchId: Name the branch', { field: 'branchId' });
      return bookImport(context, { actor, kind, branchId }, preview);
    }),
  );
}
