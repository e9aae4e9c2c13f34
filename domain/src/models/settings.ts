import type { AnimalType } from './batch';

export interface ScaleLabelLayout {
  prefix: string;
  itemDigits: number;
  skipDigits: number;
  value: 'weight' | 'price';
  /** Of kilograms or of the currency. Without it the value is grams, or the currency's minor units. */
  decimals?: number;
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
  shortageAlertPct: number;
  /** Null while the shop charges no VAT. */
  vatPct: number | null;
  taxNumber: string | null;
  closedThroughDay: string | null;
}

/** What a price, the discount limit or the cash step used to be, so that offline sales made under it are honoured. */
export interface PastTerms {
  /** A product's id, a setting's name, or one of the terms in `catalog/pastTerms.ts`. */
  id: string;
  values: { value: number; until: string }[];
}
