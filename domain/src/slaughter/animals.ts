import type { AnimalType } from '../models';
import { mulDiv } from '../money/arithmetic';

type Range = readonly [from: number, to: number];

/** Published dressing percentages, credited in docs/slaughter.md. They are hints and decide nothing. */
export const USUAL_YIELD_PCT: Record<AnimalType, Range> = {
  cattle: [60, 64],
  sheep: [44, 56],
  goat: [45, 55],
  camel: [55, 70],
  poultry: [70, 70],
};

/** Wide on purpose, from a suckling to a prize male: only a slip of the finger should fall outside. */
const PLAUSIBLE_HEAD_G: Record<AnimalType, Range> = {
  cattle: [30_000, 1_500_000],
  sheep: [6_000, 200_000],
  goat: [5_000, 160_000],
  camel: [30_000, 1_200_000],
  poultry: [100, 30_000],
};

/** The live weight of one head if no such animal is likely, as when grams were typed for kilograms. Otherwise null. */
export function implausibleHeadWeightG(batch: {
  animalType: AnimalType;
  headCount: number;
  liveWeightG: number;
}): number | null {
  const { animalType, headCount, liveWeightG } = batch;
  if (headCount === 0 || liveWeightG === 0) return null;
  const headG = mulDiv(liveWeightG, 1, headCount);
  const [lightestG, heaviestG] = PLAUSIBLE_HEAD_G[animalType];
  return headG < lightestG || headG > heaviestG ? headG : null;
}
