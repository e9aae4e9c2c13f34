import type { Draft } from '../books/draft';
import { refuse, refuseField } from '../books/refusal';
import type { Lot, Stamp } from '../models';
import { mulDiv } from '../money/arithmetic';
import { stockLevelOf } from '../stock/levels';
import { restateLot } from './restateLot';

/** Checks that the lot has these animals, and that they arrive before the record's time. */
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
  if (stamp.createdAt >= lot.createdAt) return { lot, stamp };
  // Nobody chose this time, so it is a phone's clock that is behind.
  if (stamp.createdAt === draft.stamp.createdAt)
    return { lot, stamp: { ...stamp, createdAt: lot.createdAt, day: lot.day } };
  if (stamp.day < lot.day) refuse('BEFORE_LOT', { lotDay: lot.day });
  // The record's time may say which side of a count it is on. The lot's only says when it was typed.
  restateLot(draft, lot, { ...lot, createdAt: stamp.createdAt });
  return { lot, stamp };
}

/** What the animals of a batch weighed when they were bought, going by the lot's average. */
export function boughtWeightG(lot: Lot, headCount: number): number {
  return mulDiv(lot.liveWeightG, headCount, lot.headCount);
}
