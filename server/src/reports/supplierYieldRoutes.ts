import { ANIMAL_TYPES, dressingFigures, fields, type ListPage, type SupplierYield } from '@butcher/domain';
import { z } from 'zod';
import { requireOwner } from '../auth/caller';
import type { ServerContext } from '../context';
import { dayRangeSchema, requireDayOrder } from '../history/listPage';
import type { Api } from '../http/api';

const querystring = dayRangeSchema.extend({
  branchId: fields.id.optional(),
  animalType: z.enum(ANIMAL_TYPES).optional(),
});

function byAnimalThenCost(a: SupplierYield, b: SupplierYield): number {
  return (
    ANIMAL_TYPES.indexOf(a.animalType) - ANIMAL_TYPES.indexOf(b.animalType) ||
    (a.costPerCarcassKgMinor ?? 0) - (b.costPerCarcassKgMinor ?? 0) ||
    a.supplierId.localeCompare(b.supplierId)
  );
}

/** Whom to buy from: each supplier's standing batches, pooled by animal, with the cheapest dressed kilogram first. */
export function supplierYieldRoutes(api: Api, context: ServerContext): void {
  api.get(
    '/reports/supplier-yields',
    { schema: { querystring } },
    async (request): Promise<ListPage<SupplierYield>> => {
      const { businessId } = await requireOwner(context, request);
      const { from, to, branchId, animalType } = request.query;
      requireDayOrder(request.query);

      let query = context.database.queries
        .selectFrom('batches')
        .select(({ fn }) => [
          'supplierId',
          'animalType',
          fn.countAll<number>().as('batchCount'),
          fn.sum<number>('headCount').as('headCount'),
          fn.sum<number>('liveWeightG').as('liveWeightG'),
          fn.sum<number>('carcassWeightG').as('carcassWeightG'),
          fn.sum<number>('costMinor').as('costMinor'),
        ])
        .where('businessId', '=', businessId)
        .where('status', '=', 'completed')
        .groupBy(['supplierId', 'animalType']);
      if (from) query = query.where('day', '>=', from);
      if (to) query = query.where('day', '<=', to);
      if (branchId) query = query.where('branchId', '=', branchId);
      if (animalType) query = query.where('animalType', '=', animalType);

      const pooled = await query.execute();
      return { data: pooled.map((row) => ({ ...row, ...dressingFigures(row) })).sort(byAnimalThenCost), next: null };
    },
  );
}
