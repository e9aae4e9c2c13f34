import type { Refusal } from '../books/refusal';
import type { AnimalType, Settings, SlaughterBatch } from '../models';
import { comparePct, sumBy } from '../money/arithmetic';

export interface BatchWeights {
  liveWeightG: number;
  carcassWeightG: number;
  cuts: { weightG: number; byProduct?: boolean }[];
}

/** By-products (offal, head, hide) are not part of the carcass, so the two are summed apart. */
export function yieldedWeights({ cuts }: Pick<BatchWeights, 'cuts'>): { cutsG: number; byProductsG: number } {
  return {
    cutsG: sumBy(cuts, (cut) => (cut.byProduct ? 0 : cut.weightG)),
    byProductsG: sumBy(cuts, (cut) => (cut.byProduct ? cut.weightG : 0)),
  };
}

/** Every way in which the weights cannot be true, so that a form can show them all at once. */
export function weightFaults(batch: BatchWeights): Refusal[] {
  const { liveWeightG, carcassWeightG } = batch;
  const { cutsG, byProductsG } = yieldedWeights(batch);
  const roomG = Math.max(liveWeightG - carcassWeightG, 0);
  const faults: Refusal[] = [];
  if (carcassWeightG > liveWeightG)
    faults.push({ code: 'CARCASS_EXCEEDS_LIVE', details: { carcassWeightG, liveWeightG } });
  if (cutsG > carcassWeightG) faults.push({ code: 'CUTS_EXCEED_CARCASS', details: { cutsG, carcassWeightG } });
  if (byProductsG > roomG) faults.push({ code: 'BY_PRODUCTS_EXCEED_LIVE', details: { byProductsG, roomG } });
  return faults;
}

type YieldLimits = Pick<SlaughterBatch, 'minYieldPct' | 'minCutYieldPct'>;
export type Judged = { animalType: AnimalType } & Partial<YieldLimits>;

/** A saved batch keeps the thresholds of its day. One that is being typed has today's. */
export function yieldLimitsOf(
  { animalType, minYieldPct, minCutYieldPct = null }: Judged,
  settings: Settings,
): YieldLimits {
  if (minYieldPct !== undefined) return { minYieldPct, minCutYieldPct };
  return {
    minYieldPct: settings.minYieldPctByAnimal[animalType] ?? settings.minYieldPct,
    minCutYieldPct: settings.minCutYieldPct,
  };
}

export function isLowYield(batch: Omit<BatchWeights, 'cuts'> & Judged, settings: Settings): boolean {
  return comparePct(batch.carcassWeightG, batch.liveWeightG, yieldLimitsOf(batch, settings).minYieldPct) < 0;
}

export function stockedQty(cut: { weightG: number; pieces?: number | null }): number {
  return cut.pieces ?? cut.weightG;
}
