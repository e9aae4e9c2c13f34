import { ANIMAL_TYPES, cashierFigures } from '@butcher/domain';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { readBooks } from '../costing/settledBooks';
import { findRows } from '../db/bookRows';
import { exportRoutes } from '../exports/exportRoutes';
import type { Api } from '../http/api';
import { readProfitLoss } from './readProfitLoss';
import { readSupplierYields } from './readSupplierYields';
import { requireScope, scopeSchema } from './requireScope';

const yieldScopeSchema = scopeSchema.extend({ animalType: z.enum(ANIMAL_TYPES) }).partial();

export function reportRoutes(api: Api, context: ServerContext): void {
  const { database } = context;

  api.get('/reports/profit-loss', { schema: { querystring: scopeSchema } }, async (request) => {
    const businessId = await requireScope(context, request, request.query);
    const { from, to, branchId = null } = request.query;
    return readBooks(database, businessId, (tx) => readProfitLoss(tx, businessId, { from, to, branchId }));
  });

  api.get('/reports/cashiers', { schema: { querystring: scopeSchema } }, async (request) => {
    const businessId = await requireScope(context, request, request.query);
    const { from, to, branchId } = request.query;
    const shifts = await findRows(database.queries, businessId, 'shifts', (query) => {
      const inRange = query.where('day', '>=', from).where('day', '<=', to);
      return branchId ? inRange.where('branchId', '=', branchId) : inRange;
    });
    return { cashiers: cashierFigures(shifts) };
  });

  api.get('/reports/supplier-yields', { schema: { querystring: yieldScopeSchema } }, async (request) => {
    const businessId = await requireScope(context, request, request.query);
    return { data: await readSupplierYields(database.queries, businessId, request.query), next: null };
  });

  exportRoutes(api, context);
}
