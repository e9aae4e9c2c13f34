import { open } from 'node:fs/promises';
import { requirePermission } from '../auth/caller';
import type { ReportProgress } from '../backups/jobQueue';
import type { ServerContext } from '../context';
import { readBooks } from '../costing/settledBooks';
import type { Api } from '../http/api';
import type { Language } from '../mail/letters';
import { languageOf } from '../mail/mailer';
import { requireScope, scopeSchema } from '../reports/requireScope';
import { PeriodBooks } from './periodBooks';
import { requireWorkbookFits } from './workbookSize';
import { writeJournal } from './writeJournal';
import { writeWorkbook } from './writeWorkbook';

const schema = { querystring: scopeSchema };

interface Export {
  ending: string;
  mediaType: string;
  /** Throws if the period is too long. */
  requireFit?(books: PeriodBooks): Promise<void>;
  write(books: PeriodBooks, path: string, language: Language): Promise<void>;
}

const EXPORTS: Record<string, Export> = {
  workbook: {
    ending: 'xlsx',
    mediaType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    requireFit: requireWorkbookFits,
    write: writeWorkbook,
  },
  journal: { ending: 'journal', mediaType: 'text/plain; charset=utf-8', write: writeJournal },
};

export function exportRoutes(api: Api, context: ServerContext): void {
  const { database, files, jobs } = context;

  for (const [kind, { ending, mediaType, requireFit, write }] of Object.entries(EXPORTS)) {
    api.get(`/exports/${kind}`, { schema }, async (request, reply) => {
      const businessId = await requireScope(context, request, request.query);
      const { from, to, branchId = null } = request.query;
      const read = (work: (books: PeriodBooks) => Promise<void>, report?: ReportProgress): Promise<void> =>
        readBooks(
          database,
          businessId,
          (tx) => work(new PeriodBooks(tx, database.engine, businessId, { from, to, branchId }, report)),
          'longRead',
        );

      // Before the queue, so that a refusal does not wait for someone's backup.
      if (requireFit) await read(requireFit);
      // Made whole on disk first, so that a slow line holds neither the queue nor a transaction.
      const file = await jobs.run(businessId, (report) =>
        files.withDraft(businessId, async (draft) => {
          await read((books) => write(books, draft, languageOf(request)), report);
          return open(draft);
        }),
      );
      return reply
        .type(mediaType)
        .header('content-length', (await file.stat()).size)
        .header('content-disposition', `attachment; filename="books-${from}-${to}.${ending}"`)
        .send(file.createReadStream());
    });
  }

  api.get('/exports/progress', async (request) => ({
    fraction: jobs.progressOf((await requirePermission(context, request, 'seeReports')).businessId),
  }));
}
