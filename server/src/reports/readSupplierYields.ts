import { ANIMAL_TYPES, dressingFigures, type AnimalType, type SupplierYield } from '@butcher/domain';
import { sql } from 'kysely';
import type { Queries } from '../db/schema';

function byAnimalThenCost(a: SupplierYield, b: SupplierYield): number {
  return (
    ANIMAL_TYPES.indexOf(a.animalType) - ANIMAL_TYPES.indexOf(b.animalType) ||
    (a.costPerCarcassKgMinor ?? 0) - (b.costPerCarcassKgMinor ?? 0) ||
    a.supplierId.localeCompare(b.supplierId)
  );
}

/** Whom to buy from: each supplier's standing batches, pooled by animal, with the cheapest dressed kilogram first. */
export async function readSupplierYields(
  tx: Queries,
  businessId: string,
  { from, to, branchId, animalType }: { from?: string; to?: string; branchId?: string; animalType?: AnimalType },
): Promise<SupplierYield[]> {
  let query = tx
    .selectFrom('batches')
    .select(({ fn }) => [
      'supplierId',
      'animalType',
      fn.countAll<number>().as('batchCount'),
      fn.sum<number>('headCount').as('headCount'),
      fn.sum<number>('liveWeightG').as('liveWeightG'),
      fn.sum<number>('carcassWeightG').as('carcassWeightG'),
      sql<number>`sum("costMinor" - "vatMinor")`.as('costMinor'),
    ])
    .where('businessId', '=', businessId)
    .where('status', '=', 'completed')
    .groupBy(['supplierId', 'animalType']);
  if (from) query = query.where('day', '>=', from);
  if (to) query = query.where('day', '<=', to);
  if (branchId) query = query.where('branchId', '=', branchId);
  if (animalType) query = query.where('animalType', '=', animalType);

  const pooled = await query.execute();
  return pooled.map((row) => ({ ...row, ...dressingFigures(row) })).sort(byAnimalThenCost);
}
