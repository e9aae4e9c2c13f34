import { raiseAlert, type AlertSubject } from '../alerts/raiseAlert';
import type { Draft } from '../books/draft';
import { isOnSale } from '../catalog/productKinds';
import type { SlaughterBatch } from '../models';
import { comparePct } from '../money/arithmetic';
import { batchFigures } from './batchFigures';
import { sampleOf } from './cutLists';
import { missingPrimeCuts } from './usualYields';

const SEVERE_SHORTFALL_POINTS = 10;

export function checkYields(draft: Draft, batch: SlaughterBatch): void {
  const { liveWeightG, carcassWeightG, animalType } = batch;
  const subject: AlertSubject = { branchId: batch.branchId, refType: 'batch', refId: batch.id };
  const { lowYield, yieldPct, minYieldPct, lowCutYield, cutYieldPct } = batchFigures(batch, draft.settings);

  if (lowYield && yieldPct !== null) {
    const severe = comparePct(carcassWeightG, liveWeightG, minYieldPct - SEVERE_SHORTFALL_POINTS) <= 0;
    const stakeMinor = Math.round((batch.costMinor * (minYieldPct - yieldPct)) / minYieldPct);
    raiseAlert(draft, 'lowYield', subject, severe ? 'high' : 'low', {
      animalType,
      yieldPct,
      limitPct: minYieldPct,
      stakeMinor,
    });
  }
  const limitPct = batch.minCutYieldPct;
  if (lowCutYield && cutYieldPct !== null && limitPct !== null) {
    raiseAlert(draft, 'lowCutYield', subject, 'low', { animalType, yieldPct: cutYieldPct, limitPct });
  }

  const [missing] = missingPrimeCuts(sampleOf(batch), draft.get('cutLists', animalType)?.recent ?? [], (productId) => {
    const product = draft.get('products', productId);
    return product?.unit === 'kg' && isOnSale(product) ? product.priceMinor : null;
  });
  if (missing) raiseAlert(draft, 'lowCutShare', subject, 'high', { animalType, ...missing });
}
