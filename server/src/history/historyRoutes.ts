import {
  fields,
  maySeeCollection,
  seesOthers,
  visibleRow,
  worksIn,
  type Actor,
  type Collection,
  type Rows,
} from '@butcher/domain';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { statementRoutes } from '../accounts/statementRoutes';
import { requireMember } from '../auth/caller';
import type { ServerContext } from '../context';
import { readBooks } from '../costing/settledBooks';
import { findRow, selectBook } from '../db/bookRows';
import type { Queries } from '../db/schema';
import type { Api } from '../http/api';
import { HttpProblem } from '../http/errors';
import { HISTORIES } from './histories';
import { listHistory, visiblePage } from './listHistory';
import { listPage, pagingSchema } from './listPage';
import { stockFlowRoute } from './stockFlowRoute';

const LEDGERS = [
  { parties: 'suppliers', collection: 'supplierEntries', column: 'supplierId' },
  { parties: 'customers', collection: 'customerEntries', column: 'customerId' },
] as const;

// An alert's id is not a UUID.
const paramsSchema = z.object({ id: z.union([fields.id, fields.name]) });
const forbidden = (): HttpProblem => new HttpProblem('FORBIDDEN', 'This user may not see that');

async function requireRow<C extends Collection>(
  tx: Queries,
  actor: Actor,
  collection: C,
  rowId: string,
): Promise<Rows[C]> {
  const row = await findRow(tx, actor.businessId, collection, rowId);
  if (!row) throw new HttpProblem('NOT_FOUND', 'This business has no such record');
  return row;
}

export function historyRoutes(api: Api, context: ServerContext): void {
  statementRoutes(api, context);
  stockFlowRoute(api, context);

  async function requireReader(request: FastifyRequest, collection: Collection): Promise<Actor> {
    const actor = await requireMember(context, request);
    if (!maySeeCollection(actor, collection)) throw forbidden();
    return actor;
  }

  for (const [path, history] of Object.entries(HISTORIES)) {
    const { collection, filters } = history;
    const querystring = pagingSchema.extend(z.object({ branchId: fields.id, ...filters }).partial().shape);

    api.get(path, { schema: { querystring } }, async (request) => {
      const actor = await requireReader(request, collection);
      const { limit, after, from, to, ...asked } = request.query;
      if (asked.branchId && !worksIn(actor, asked.branchId)) throw forbidden();
      return readBooks(context.database, actor.businessId, (tx) =>
        listHistory(tx, actor, history, asked, { limit, after, from, to }),
      );
    });
  }

  for (const [path, { collection }] of Object.entries({
    ...HISTORIES,
    '/corrections': { collection: 'corrections' } as const,
  })) {
    api.get(`${path}/:id`, { schema: { params: paramsSchema } }, async (request) => {
      const actor = await requireReader(request, collection);
      const found = await readBooks(context.database, actor.businessId, (tx) =>
        requireRow(tx, actor, collection, request.params.id),
      );
      const row = visibleRow(actor, collection, found);
      if (!row) throw forbidden();
      return row;
    });
  }

  for (const { parties, collection, column } of LEDGERS) {
    api.get(
      `/${parties}/:id/entries`,
      { schema: { params: paramsSchema, querystring: pagingSchema } },
      async (request) => {
        const actor = await requireReader(request, collection);
        const { queries } = context.database;
        const party = await requireRow(queries, actor, parties, request.params.id);
        const entries = selectBook(queries, actor.businessId, collection).where(column, '=', party.id);
        const readable = seesOthers(actor, collection) ? entries : entries.where('createdBy', '=', actor.userId);
        return visiblePage(actor, collection, await listPage(collection, readable, request.query));
      },
    );
  }
}
