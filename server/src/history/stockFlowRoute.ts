import { addDays, fields, stockFlows, worksIn, type ListPage, type MovedSum, type StockFlow } from '@butcher/domain';
import { setImmediate as letOthersIn } from 'node:timers/promises';
import { z } from 'zod';
import { requirePermission } from '../auth/caller';
import type { ServerContext } from '../context';
import { readBooks } from '../costing/settledBooks';
import { findRow, findRowsBy } from '../db/bookRows';
import type { Api } from '../http/api';
import { HttpProblem } from '../http/errors';
import { requireDayOrder } from './listPage';

const querystring = z.object({ from: fields.day, to: fields.day, branchId: fields.id });

export function stockFlowRoute(api: Api, context: ServerContext): void {
  api.get('/stock-flow', { schema: { querystring } }, async (request): Promise<ListPage<StockFlow>> => {
    const actor = await requirePermission(context, request, 'handleStock');
    const { businessId } = actor;
    const { from, to, branchId } = request.query;
    requireDayOrder(request.query);
    if (!worksIn(actor, branchId)) throw new HttpProblem('FORBIDDEN', 'This user may not see that');
    return readBooks(
      context.database,
      businessId,
      async (tx) => {
        if (!(await findRow(tx, businessId, 'branches', branchId)))
          throw new HttpProblem('NOT_FOUND', 'This business has no such branch');
        const levels = await findRowsBy(tx, businessId, 'stockLevels', 'branchId', [branchId]);
        const sums: MovedSum[] = [];
        // A product at a time, so that each is one stretch of the index and other shops get their turn in between.
        for (const { productId } of levels.filter(({ lastPosition }) => lastPosition)) {
          const moved = await tx
            .selectFrom('movements')
            .select(({ fn }) => ['kind', 'day', fn.sum<number>('qty').as('qty')])
            .where('businessId', '=', businessId)
            .where('branchId', '=', branchId)
            .where('productId', '=', productId)
            // A position starts with the time, which is within two days of the business day.
            .where('position', '>=', addDays(from, -2))
            .where('day', '>=', from)
            .where('voidReason', 'is', null)
            .groupBy(['kind', 'day'])
            .execute();
          sums.push(...moved.map(({ kind, day, qty }) => ({ productId, kind, qty, isLater: day > to })));
          await letOthersIn();
        }
        return { data: stockFlows(levels, sums), next: null };
      },
      'longRead',
    );
  });
}
