import { raiseAlert, type AlertSubject } from '../alerts/raiseAlert';
import type { Draft } from '../books/draft';
import type { SlaughterBatch } from '../models';
import { comparePct, percentOf } from '../money/arithmetic';
import { isLowYield, minYieldPctFor, yieldedWeights } from './weights';

const SEVERE_SHORTFALL_POINTS = 10;

export function checkYields(draft: Draft, batch: SlaughterBatch): void {
  const { liveWeightG, carcassWeightG, animalType } = batch;
  const subject: AlertSubject = { branchId: batch.branchId, refType: 'batch', refId: batch.id };

  const limitPct = minYieldPctFor(draft.settings, animalType);
  if (isLowYield(batch, draft.settings)) {
    const severe = comparePct(carcassWeightG, liveWeightG, limitPct - SEVERE_SHORTFALL_POINTS) <= 0;
    const yieldPct = percentOf(carcassWeightG, liveWeightG);
    raiseAlert(draft, 'lowYield', subject, severe ? 'high' : 'low', { animalType, yieldPct, limitPct });
  }

  const { minCutYieldPct } = draft.settings;
  const { cutsG } = yieldedWeights(batch);
  if (minCutYieldPct !== null && comparePct(cutsG, carcassWeightG, minCutYieldPct) < 0) {
    raiseAlert(draft, 'lowCutYield', subject, 'low', {
      animalType,
      yieldPct: percentOf(cutsG, carcassWeightG),
      limitPct: minCutYieldPct,
    });
  }
}
