import type { AnimalType } from './batch';

export interface ScaleLabelLayout {
  prefix: string;
  itemDigits: number;
  skipDigits: number;
  value: 'weight' | 'price';
}

/** How days were told apart before the time zone or the day's starting hour last changed. */
export interface EarlierClock {
  timeZone: string;
  dayStartHour: number;
  /** The day of the change, which lasts `until` the next one begins. */
  lastDay: string;
  until: string;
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
  earlierClock: EarlierClock | null;
  blindCount: boolean;
  scaleLabels: ScaleLabelLayout[];
}

/** What a price, the discount limit or the cash step used to be, so that offline sales made under it are honoured. */
export interface PastTerms {
  /** A product's id, `maxDiscountPct` or `cashStepMinor`. */
  id: string;
  values: { value: number; until: string }[];
}
