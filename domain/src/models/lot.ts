import type { AnimalType } from './batch';
import type { Amendment, Stamp, Voidable } from './common';

/** Live animals that were bought together. How many are left, and their value, is the stock level of the same id. */
export interface Lot extends Stamp, Voidable {
  id: string;
  branchId: string;
  supplierId: string;
  animalType: AnimalType;
  headCount: number;
  liveWeightG: number;
  costMinor: number;
  vatMinor: number;
  amendments: LotAmendment[];
}

export const LOT_FIGURES = ['headCount', 'liveWeightG', 'costMinor', 'vatMinor'] as const;
export type LotFigure = (typeof LOT_FIGURES)[number];

export type LotAmendment = { id: string } & (Amendment<LotFigure, number> | Amendment<'supplierId' | 'day', string>);
