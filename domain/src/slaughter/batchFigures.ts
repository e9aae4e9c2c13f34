import type { AnimalType, Settings, SlaughterBatch } from '../models';
import { comparePct, percentBeside, percentOf, sumBy } from '../money/arithmetic';
import { perUnit } from '../money/quantity';
import { netCost } from '../money/vat';
import { isLowYield, yieldedWeights, yieldLimitsOf, type BatchWeights, type Judged } from './weights';

export type Dressing = Pick<SlaughterBatch, 'liveWeightG' | 'carcassWeightG' | 'costMinor'> & { vatMinor?: number };

/** A figure is null until the weights that it needs are known. */
export interface DressingFigures {
  yieldPct: number | null;
  costPerLiveKgMinor: number | null;
  costPerCarcassKgMinor: number | null;
}

export function dressingFigures(dressing: Dressing): DressingFigures {
  const { liveWeightG, carcassWeightG } = dressing;
  const perKg = (weightG: number): number | null => (weightG > 0 ? perUnit(netCost(dressing), weightG, 'kg') : null);
  return {
    yieldPct: liveWeightG > 0 && carcassWeightG > 0 ? percentOf(carcassWeightG, liveWeightG) : null,
    costPerLiveKgMinor: perKg(liveWeightG),
    costPerCarcassKgMinor: perKg(carcassWeightG),
  };
}

/** Several batches as one, so that a large batch counts for more than a small one. */
export function pooledDressing(batches: Dressing[]): Dressing {
  return {
    liveWeightG: sumBy(batches, (batch) => batch.liveWeightG),
    carcassWeightG: sumBy(batches, (batch) => batch.carcassWeightG),
    costMinor: sumBy(batches, netCost),
  };
}

export interface BatchFigures extends DressingFigures {
  cutsG: number;
  byProductsG: number;
  /** What is left of the carcass: bone, fat, drip, or meat that went missing. */
  unallocatedG: number;
  cutYieldPct: number | null;
  minYieldPct: number;
  lowYield: boolean;
  lowCutYield: boolean;
}

/** What a batch's weights say, for a saved batch or a half-typed one. */
export function batchFigures(batch: BatchWeights & Dressing & Judged, settings: Settings): BatchFigures {
  const { carcassWeightG } = batch;
  const { cutsG, byProductsG } = yieldedWeights(batch);
  const { minYieldPct, minCutYieldPct } = yieldLimitsOf(batch, settings);
  const weighed = carcassWeightG > 0;
  return {
    ...dressingFigures(batch),
    yieldPct: weighed && batch.liveWeightG > 0 ? percentBeside(carcassWeightG, batch.liveWeightG, minYieldPct) : null,
    cutsG,
    byProductsG,
    unallocatedG: carcassWeightG - cutsG,
    cutYieldPct: weighed ? percentBeside(cutsG, carcassWeightG, minCutYieldPct) : null,
    minYieldPct,
    lowYield: weighed && isLowYield(batch, settings),
    lowCutYield: minCutYieldPct !== null && comparePct(cutsG, carcassWeightG, minCutYieldPct) < 0,
  };
}

/** One supplier's batches of one animal, pooled. */
export interface SupplierYield extends Dressing, DressingFigures {
  supplierId: string;
  animalType: AnimalType;
  batchCount: number;
  headCount: number;
}
