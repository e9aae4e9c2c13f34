import type { BatchFigures } from '@butcher/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/hooks/core/useShop';
import { Fact } from '../data/Fact';
import { Notice } from '../ui/Notice';

/** How much of the carcass became cuts. */
export function CuttingFacts({ figures }: { figures: BatchFigures }): ReactElement | null {
  const { t } = useTranslation();
  const { formats, settings } = useShop();
  const { cutYieldPct, lowCutYield, unallocatedG } = figures;
  if (cutYieldPct === null) return null;
  const limit = formats.percent(settings.minCutYieldPct ?? 0);
  return (
    <>
      <Fact label={t('batches.cutYield')} value={formats.percent(cutYieldPct)} />
      <Fact label={t('batches.unallocated')} value={formats.weight(unallocatedG)} />
      <Notice tone="warning" message={lowCutYield && t('batches.underCutLimit', { limit })} />
    </>
  );
}
