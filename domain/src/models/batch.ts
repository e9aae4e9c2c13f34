import type { Stamp, Voidable } from './common';
import type { CostedQty } from './purchase';

export const ANIMAL_TYPES = ['cattle', 'sheep', 'goat', 'camel', 'poultry'] as const;
export type AnimalType = (typeof ANIMAL_TYPES)[number];

export interface BatchCut {
  productId: string;
  weightG: number;
  pieces: number | null;
  byProduct: boolean;
  /** The product's price on the day, by which the cost was shared. */
  priceMinor: number;
  allocatedCostMinor: number;
}

export interface SlaughterBatch extends Stamp, Voidable {
  id: string;
  branchId: string;
  supplierId: string;
  animalType: AnimalType;
  headCount: number;
  liveWeightG: number;
  carcassWeightG: number;
  /** The supplier's bill, or the share of the lot's cost that these animals bear. */
  costMinor: number;
  /** Included in the bill. */
  vatMinor: number;
  lotId: string | null;
  /** The thresholds when it was recorded. A later one does not mark it. */
  minYieldPct: number;
  minCutYieldPct: number | null;
  cuts: BatchCut[];
  photoFileId: string | null;
  notes: string;
  status: 'completed' | 'voided';
  /** The batch that was entered in place of this voided one. */
  replacedById: string | null;
}

/** The cuts of an animal's latest batch, from which its next one starts. */
export interface CutList {
  /** The animal type. */
  id: string;
  cuts: Pick<BatchCut, 'productId' | 'byProduct'>[];
  /** The animal's latest standing batches, oldest first, which say what is usual in this shop. */
  recent: BatchSample[];
}

export interface BatchSample extends Pick<SlaughterBatch, 'id' | 'liveWeightG' | 'carcassWeightG'> {
  cuts: Pick<BatchCut, 'productId' | 'weightG'>[];
}

export interface Conversion extends Stamp, Voidable {
  id: string;
  branchId: string;
  inputs: CostedQty[];
  /** `worth` is an output's sales value on the day, in proportion to which the outputs share the cost. */
  outputs: (CostedQty & { worth: number })[];
}
