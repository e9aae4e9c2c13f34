import type { Draft } from '../books/draft';
import { refuse, refuseField } from '../books/refusal';
import type { Lot, Stamp } from '../models';
import { mulDiv } from '../money/arithmetic';
import { stockLevelOf } from '../stock/levels';

/** Checks that the lot has these animals, and moves the record's time to no earlier than their arrival. */
export function takeFromLot(
  draft: Draft,
  lotId: string,
  { branchId, headCount }: { branchId: string; headCount: number },
  stamp: Stamp,
): { lot: Lot; stamp: Stamp } {
  draft.demand('handleStock');
  const lot = draft.require('lots', lotId);
  if (lot.voidReason) refuse('ALREADY_VOIDED');
  if (lot.branchId !== branchId) refuseField('lotId', 'otherBranch');
  const leftCount = stockLevelOf(draft, branchId, lotId).qty;
  if (headCount > leftCount && !draft.offline) refuse('NOT_ENOUGH_HEAD', { leftCount });
  return { lot, stamp: stamp.createdAt < lot.createdAt ? { ...stamp, createdAt: lot.createdAt, day: lot.day } : stamp };
}

/** What the animals of a batch weighed when they were bought, going by the lot's average. */
export function boughtWeightG(lot: Lot, headCount: number): number {
  return mulDiv(lot.liveWeightG, headCount, lot.headCount);
}
