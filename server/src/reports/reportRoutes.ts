import { ANIMAL_TYPES, cashierFigures, fields } from '@butcher/domain';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { requirePermission } from '../auth/caller';
import type { ServerContext } from '../context';
import { readBooks } from '../costing/settledBooks';
import { findRow, findRows } from '../db/bookRows';
import { requireDayOrder } from '../history/listPage';
import type { Api } from '../http/api';
import { HttpProblem } from '../http/errors';
import { readProfitLoss } from './readProfitLoss';
import { readSupplierYields } from './readSupplierYields';

const scopeSchema = z.object({ from: fields.day, to: fields.day, branchId: fields.id.optional() });
const yieldScopeSchema = scopeSchema.extend({ animalType: z.enum(ANIMAL_TYPES) }).partial();

export function reportRoutes(api: Api, context: ServerContext): void {
  const { database } = context;

  /** Resolves to the business whose report may be read. */
  async function requireScope(request: FastifyRequest, scope: Partial<z.output<typeof scopeSchema>>): Promise<string> {
    const { businessId } = await requirePermission(context, request, 'seeReports');
    requireDayOrder(scope);
    if (scope.branchId && !(await findRow(database.queries, businessId, 'branches', scope.branchId)))
      throw new HttpProblem('NOT_FOUND', 'This business has no such branch');
    return businessId;
  }

  api.get('/reports/profit-loss', { schema: { querystring: scopeSchema } }, async (request) => {
    const businessId = await requireScope(request, request.query);
    const { from, to, branchId = null } = request.query;
    return readBooks(database, businessId, (tx) => readProfitLoss(tx, businessId, { from, to, branchId }));
  });

  api.get('/reports/cashiers', { schema: { querystring: scopeSchema } }, async (request) => {
    const businessId = await requireScope(request, request.query);
    const { from, to, branchId } = request.query;
    const shifts = await findRows(database.queries, businessId, 'shifts', (query) => {
      const inRange = query.where('day', '>=', from).where('day', '<=', to);
      return branchId ? inRange.where('branchId', '=', branchId) : inRange;
    });
    return { cashiers: cashierFigures(shifts) };
  });

  api.get('/reports/supplier-yields', { schema: { querystring: yieldScopeSchema } }, async (request) => {
    const businessId = await requireScope(request, request.query);
    return { data: await readSupplierYields(database.queries, businessId, request.query), next: null };
  });
}
