import type { AnimalType } from './batch';

export interface ScaleLabelLayout {
  prefix: string;
  itemDigits: number;
  skipDigits: number;
  value: 'weight' | 'price';
}

/** One row, whose id is the business's. */
export interface Settings {
  id: string;
  maxDiscountPct: number;
  cashVarianceMinor: number;
  minYieldPct: number;
  maxVoidsPerShift: number;
  wasteAlertPct: number;
  minYieldPctByAnimal: Partial<Record<AnimalType, number>>;
  minCutYieldPct: number | null;
  cashStepMinor: number;
  dayStartHour: number;
  blindCount: boolean;
  scaleLabels: ScaleLabelLayout[];
}

/** What a price, the discount limit or the cash step used to be, so that offline sales made under it are honoured. */
export interface PastTerms {
  /** A product's id, `maxDiscountPct` or `cashStepMinor`. */
  id: string;
  values: { value: number; until: string }[];
}
