import type { Denomination } from '../models';
import { sumBy } from '../money/arithmetic';
import { currencyDecimals } from '../money/currency';

/** Notes and coins in everyday use, in whole units, largest first. */
const FACE_VALUES: Record<string, number[]> = {
  AED: [1000, 500, 200, 100, 50, 20, 10, 5, 1, 0.5, 0.25],
  BHD: [20, 10, 5, 1, 0.5, 0.1, 0.05, 0.025, 0.01, 0.005],
  DJF: [10000, 5000, 2000, 1000, 500, 250, 100, 50, 20, 10, 5],
  DZD: [2000, 1000, 500, 200, 100, 50, 20, 10, 5],
  EGP: [200, 100, 50, 20, 10, 5, 1, 0.5, 0.25],
  EUR: [500, 200, 100, 50, 20, 10, 5, 2, 1, 0.5, 0.2, 0.1, 0.05, 0.02, 0.01],
  GBP: [50, 20, 10, 5, 2, 1, 0.5, 0.2, 0.1, 0.05, 0.02, 0.01],
  ILS: [200, 100, 50, 20, 10, 5, 2, 1, 0.5, 0.1],
  IQD: [50000, 25000, 10000, 5000, 1000, 500, 250],
  JOD: [50, 20, 10, 5, 1, 0.5, 0.25, 0.1, 0.05, 0.01],
  KMF: [10000, 5000, 2000, 1000, 500, 250, 100, 50, 25],
  KWD: [20, 10, 5, 1, 0.5, 0.25, 0.1, 0.05, 0.02, 0.01, 0.005],
  LBP: [100000, 50000, 20000, 10000, 5000, 1000],
  LYD: [20, 10, 5, 1, 0.5, 0.25, 0.1, 0.05],
  MAD: [200, 100, 50, 20, 10, 5, 2, 1, 0.5, 0.2, 0.1],
  MRU: [1000, 500, 200, 100, 50, 20, 10, 5, 2, 1, 0.2],
  OMR: [50, 20, 10, 5, 1, 0.5, 0.1, 0.05, 0.025, 0.01, 0.005],
  QAR: [500, 200, 100, 50, 10, 5, 1, 0.5, 0.25],
  SAR: [500, 200, 100, 50, 20, 10, 5, 2, 1, 0.5, 0.25, 0.1, 0.05, 0.01],
  SDG: [2000, 1000, 500, 200, 100, 50],
  SOS: [1000, 500],
  SYP: [500, 200, 100, 50, 25, 10],
  TND: [50, 20, 10, 5, 2, 1, 0.5, 0.2, 0.1, 0.05, 0.02, 0.01],
  USD: [100, 50, 20, 10, 5, 2, 1, 0.25, 0.1, 0.05, 0.01],
  YER: [1000, 500, 250, 200, 100, 50, 20, 10],
};

/** The values to count, in minor units and largest first: the currency's own, if known, and any that were added. */
export function denominationValues(currency: string, addedMinor: number[] = []): number[] {
  const minorPerUnit = 10 ** currencyDecimals(currency);
  const known = (FACE_VALUES[currency] ?? []).map((face) => Math.round(face * minorPerUnit));
  return [...new Set([...known, ...addedMinor])].sort((a, b) => b - a);
}

export function denominationsTotal(denominations: Denomination[]): number {
  return sumBy(denominations, ({ valueMinor, count }) => valueMinor * count);
}
