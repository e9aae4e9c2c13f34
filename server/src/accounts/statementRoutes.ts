import { ACCOUNT_RECORDS, detailOf, fields, statementOf, type EntryDetail, type Statement } from '@butcher/domain';
import { sql } from 'kysely';
import { z } from 'zod';
import { requirePermission } from '../auth/caller';
import type { ServerContext } from '../context';
import { readBooks } from '../costing/settledBooks';
import { ACCOUNTS } from '../db/accountTables';
import { findRow, findRows, findRowsBy, selectBook } from '../db/bookRows';
import { requireDayOrder } from '../history/listPage';
import type { Api } from '../http/api';
import { HttpProblem } from '../http/errors';

/** Some hundred printed pages. */
const MOST_LINES = 5000;

const schema = { params: z.object({ id: fields.id }), querystring: z.object({ from: fields.day, to: fields.day }) };

export function statementRoutes(api: Api, context: ServerContext): void {
  for (const [parties, collection, column] of ACCOUNTS) {
    api.get(`/${parties}/:id/statement`, { schema }, async (request): Promise<Statement> => {
      const { businessId } = await requirePermission(context, request, 'manageAccounts');
      const { from, to } = request.query;
      requireDayOrder(request.query);
      return readBooks(context.database, businessId, async (tx) => {
        const party = await findRow(tx, businessId, parties, request.params.id);
        if (!party) throw new HttpProblem('NOT_FOUND', 'This business has no such record');
        const entries = await findRows(tx, businessId, collection, (query) =>
          query
            .where(column, '=', party.id)
            .where('day', '>=', from)
            .where('day', '<=', to)
            .orderBy('day')
            .orderBy('createdAt')
            .orderBy('seq')
            .limit(MOST_LINES + 1),
        );
        if (entries.length > MOST_LINES)
          throw new HttpProblem('TOO_LARGE', `A statement has at most ${MOST_LINES} lines; choose a shorter period`);
        const { laterMinor } = await selectBook(tx, businessId, collection)
          .clearSelect()
          .select(sql<number>`coalesce(sum("changeMinor"), 0)`.as('laterMinor'))
          .where(column, '=', party.id)
          .where('day', '>', to)
          .executeTakeFirstOrThrow();

        const refIds = [...new Set(entries.flatMap(({ refId }) => refId ?? []))];
        const details = new Map<string, EntryDetail>();
        for (const source of ACCOUNT_RECORDS)
          for (const record of await findRowsBy(tx, businessId, source, 'id', refIds))
            details.set(record.id, detailOf(record));
        return statementOf({ from, to }, party.balanceMinor - laterMinor, entries, (refId) => details.get(refId) ?? {});
      });
    });
  }
}
