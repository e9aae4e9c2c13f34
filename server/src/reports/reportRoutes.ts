import { fields } from '@butcher/domain';
import { z } from 'zod';
import { requireOwner } from '../auth/caller';
import type { ServerContext } from '../context';
import { findRow } from '../db/bookRows';
import { requireDayOrder } from '../history/listPage';
import type { Api } from '../http/api';
import { HttpProblem } from '../http/errors';
import { readProfitLoss } from './readProfitLoss';

const scopeSchema = z.object({ from: fields.day, to: fields.day, branchId: fields.id.optional() });

export function reportRoutes(api: Api, context: ServerContext): void {
  api.get('/reports/profit-loss', { schema: { querystring: scopeSchema } }, async (request) => {
    const { businessId } = await requireOwner(context, request);
    const { from, to, branchId = null } = request.query;
    requireDayOrder({ from, to });
    return context.database.read(async (tx) => {
      if (branchId && !(await findRow(tx, businessId, 'branches', branchId)))
        throw new HttpProblem('NOT_FOUND', 'This business has no such branch');
      return readProfitLoss(tx, businessId, { from, to, branchId });
    });
  });
}
