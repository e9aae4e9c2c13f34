import type { BatchSample } from '../models';
import { percentOf, sumBy } from '../money/arithmetic';
import { amountFor } from '../money/quantity';

const LEAST_TO_SHOW = 2;
/** Fewer batches say too little to doubt one. */
const LEAST_TO_JUDGE = 5;
/** A cut is far under its usual share below this much of it, and below every share that the shop has had but its lowest. */
const FAR_UNDER = 0.75;

export interface UsualYields {
  batchCount: number;
  yieldPct: number;
  /** Each cut's share of the carcass, by product. */
  sharePcts: Map<string, number>;
}

const ascending = (values: number[]): number[] => [...values].sort((a, b) => a - b);

/** The middle value, which one odd batch does not move. */
function median(values: number[]): number {
  const sorted = ascending(values);
  const middle = (sorted.length - 1) / 2;
  return Math.round(((sorted[Math.floor(middle)] ?? 0) + (sorted[Math.ceil(middle)] ?? 0)) * 5) / 10;
}

export function sharePctOf(
  { cuts, carcassWeightG }: Omit<BatchSample, 'id' | 'liveWeightG'>,
  productId: string,
): number {
  return percentOf(cuts.find((cut) => cut.productId === productId)?.weightG ?? 0, carcassWeightG);
}

/** What this shop usually gets from the animal, or null while it has too few batches. */
export function usualYields(samples: BatchSample[]): UsualYields | null {
  if (samples.length < LEAST_TO_SHOW) return null;
  const productIds = new Set(samples.flatMap(({ cuts }) => cuts.map(({ productId }) => productId)));
  return {
    batchCount: samples.length,
    yieldPct: median(samples.map(({ carcassWeightG, liveWeightG }) => percentOf(carcassWeightG, liveWeightG))),
    sharePcts: new Map([...productIds].map((id) => [id, median(samples.map((sample) => sharePctOf(sample, id)))])),
  };
}

export interface MissingCut {
  productId: string;
  sharePct: number;
  usualPct: number;
  missingG: number;
  amountMinor: number;
}

/** Prime cuts that are far under their usual share, the largest value first. A prime cut is dearer than the carcass on average. */
export function missingPrimeCuts(
  batch: BatchSample,
  earlier: BatchSample[],
  pricePerKg: (productId: string) => number | null,
): MissingCut[] {
  const usual = earlier.length >= LEAST_TO_JUDGE ? usualYields(earlier) : null;
  const cuts = [...(usual?.sharePcts ?? [])].flatMap(([productId, usualPct]) => {
    const priceMinor = pricePerKg(productId);
    return priceMinor === null ? [] : [{ productId, usualPct, priceMinor }];
  });
  // A carcass that was left whole, or cut another way, has none of the usual cuts to compare.
  const keptPct = sumBy(cuts, ({ productId, usualPct }) => (sharePctOf(batch, productId) > 0 ? usualPct : 0));
  const allPct = sumBy(cuts, ({ usualPct }) => usualPct);
  if (keptPct < allPct / 2) return [];
  const averageMinor = sumBy(cuts, ({ usualPct, priceMinor }) => usualPct * priceMinor) / allPct;
  return cuts
    .flatMap(({ productId, usualPct, priceMinor }): MissingCut[] => {
      const sharePct = sharePctOf(batch, productId);
      const secondLowestPct = ascending(earlier.map((sample) => sharePctOf(sample, productId)))[1] ?? 0;
      if (priceMinor < Math.round(averageMinor) || sharePct >= Math.min(usualPct * FAR_UNDER, secondLowestPct))
        return [];
      const missingG = Math.round(((usualPct - sharePct) * batch.carcassWeightG) / 100);
      return [{ productId, sharePct, usualPct, missingG, amountMinor: amountFor(missingG, priceMinor, 'kg') }];
    })
    .sort((a, b) => b.amountMinor - a.amountMinor);
}
