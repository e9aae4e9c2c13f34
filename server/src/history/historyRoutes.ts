import {
  ALERT_RULES,
  ANIMAL_TYPES,
  fields,
  maySeeCollection,
  saleAsOnReceipt,
  visibleRow,
  type Actor,
  type Collection,
  type ListPage,
  type Rows,
} from '@butcher/domain';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { requireMember } from '../auth/caller';
import type { ServerContext } from '../context';
import { findRow, selectBook, unindexed, type BookQuery } from '../db/bookRows';
import type { Api } from '../http/api';
import { HttpProblem } from '../http/errors';
import { dayRangeSchema, listPage, pageSchema } from './listPage';

interface History {
  collection: Collection;
  /** Query parameters, each of which must equal the column of its name. */
  filters?: Record<string, z.ZodType<string>>;
  /** The column that makes a row a cashier's own. */
  ownBy?: 'createdBy' | 'cashierId';
}

const { id } = fields;
const saleCodeSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[0-9a-f]{8}$/, 'A sale code has 8 characters, 0-9 and A-F');

/** Each is a list at its path, and a single row at `<path>/{id}`. */
const HISTORIES: Record<string, History> = {
  '/sales': { collection: 'sales', filters: { shiftId: id, code: saleCodeSchema } },
  '/returns': { collection: 'returns', filters: { shiftId: id, saleId: id } },
  '/shifts': {
    collection: 'shifts',
    filters: { cashierId: id, status: z.enum(['open', 'closed']) },
    ownBy: 'cashierId',
  },
  '/drawer-moves': { collection: 'drawerMoves', filters: { shiftId: id }, ownBy: 'cashierId' },
  '/expenses': { collection: 'expenses', filters: { shiftId: id } },
  '/batches': {
    collection: 'batches',
    filters: { supplierId: id, animalType: z.enum(ANIMAL_TYPES), status: z.enum(['completed', 'voided']) },
  },
  '/conversions': { collection: 'conversions' },
  '/purchases': { collection: 'purchases', filters: { supplierId: id } },
  '/adjustments': { collection: 'adjustments', filters: { productId: id } },
  '/movements': { collection: 'movements', filters: { productId: id } },
  '/alerts': {
    collection: 'alerts',
    filters: { status: z.enum(['open', 'reviewed', 'dismissed']), rule: z.enum(ALERT_RULES) },
  },
};

const LEDGERS = [
  { parties: 'suppliers', collection: 'supplierEntries', column: 'supplierId' },
  { parties: 'customers', collection: 'customerEntries', column: 'customerId' },
] as const;

const listSchema = pageSchema.extend(dayRangeSchema.shape);
const paramsSchema = z.object({ id: fields.name });
const forbidden = (): HttpProblem => new HttpProblem('FORBIDDEN', 'This user may not see that');

function visiblePage<C extends Collection>(actor: Actor, collection: C, page: ListPage<Rows[C]>): ListPage<object> {
  return { ...page, data: page.data.flatMap((row) => visibleRow(actor, collection, row) ?? []) };
}

/** Filters that leave a few rows, however old the shop. */
const narrowestOf = (filters: Record<string, unknown>): string | undefined =>
  filters.status === 'open' ? 'status' : ['code', 'saleId', 'shiftId'].find((column) => column in filters);

function whereEqual(query: BookQuery, values: Record<string, unknown>): BookQuery {
  const narrowest = narrowestOf(values);
  return Object.entries(values).reduce(
    (narrowed, [column, value]) =>
      narrowed.where(narrowest && column !== narrowest ? unindexed(column) : column, '=', value),
    query,
  );
}

function inOwnBranches(query: BookQuery, actor: Actor): BookQuery {
  return actor.branchIds.length > 0
    ? query.where(unindexed('branchId'), 'in', actor.branchIds)
    : query.where('branchId', 'is', null);
}

export function historyRoutes(api: Api, context: ServerContext): void {
  const { queries } = context.database;

  async function requireReader(request: FastifyRequest, collection: Collection): Promise<Actor> {
    const actor = await requireMember(context, request);
    if (!maySeeCollection(actor, collection)) throw forbidden();
    return actor;
  }

  async function requireRow<C extends Collection>(actor: Actor, collection: C, rowId: string): Promise<Rows[C]> {
    const row = await findRow(queries, actor.businessId, collection, rowId);
    if (!row) throw new HttpProblem('NOT_FOUND', 'This business has no such record');
    return row;
  }

  for (const [path, { collection, filters = {}, ownBy = 'createdBy' }] of Object.entries(HISTORIES)) {
    const querystring = listSchema.extend(z.object({ branchId: id, ...filters }).partial().shape);

    api.get(path, { schema: { querystring } }, async (request) => {
      const actor = await requireReader(request, collection);
      const { limit, after, from, to, ...equal } = request.query;
      const paging = { limit, after, from, to };
      const all = selectBook(queries, actor.businessId, collection);
      if (actor.role === 'owner') return listPage(collection, whereEqual(all, equal), paging);

      if (equal.branchId && !actor.branchIds.includes(equal.branchId)) throw forbidden();
      const inBranches = inOwnBranches(all, actor);
      if (!('code' in equal)) {
        const own = whereEqual(inBranches, equal).where(
          narrowestOf(equal) ? unindexed(ownBy) : ownBy,
          '=',
          actor.userId,
        );
        return visiblePage(actor, collection, await listPage(collection, own, paging));
      }
      const page = await listPage('sales', whereEqual(inBranches, equal), paging);
      return { ...page, data: page.data.map((sale) => visibleRow(actor, 'sales', sale) ?? saleAsOnReceipt(sale)) };
    });

    api.get(`${path}/:id`, { schema: { params: paramsSchema } }, async (request) => {
      const actor = await requireReader(request, collection);
      const row = visibleRow(actor, collection, await requireRow(actor, collection, request.params.id));
      if (!row) throw forbidden();
      return row;
    });
  }

  for (const { parties, collection, column } of LEDGERS) {
    api.get(
      `/${parties}/:id/entries`,
      { schema: { params: paramsSchema, querystring: listSchema } },
      async (request) => {
        const actor = await requireReader(request, collection);
        const party = await requireRow(actor, parties, request.params.id);
        const entries = selectBook(queries, actor.businessId, collection).where(column, '=', party.id);
        const readable = actor.role === 'owner' ? entries : entries.where('createdBy', '=', actor.userId);
        return visiblePage(actor, collection, await listPage(collection, readable, request.query));
      },
    );
  }
}
