import { batchFigures, type BatchFigures, type SlaughterBatch } from '@butcher/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useRow } from '@/hooks/core/useBooks';
import { useShop } from '@/hooks/core/useShop';
import { useUsualYields } from '@/hooks/slaughter/useUsualYields';
import { i18n } from '@/locales';
import { RecordCard } from '../data/RecordCard';
import { pendingPill, type PillProps } from '../ui/Pill';

export function batchTitle({ animalType, headCount }: Pick<SlaughterBatch, 'animalType' | 'headCount'>): string {
  return i18n.t('batches.heads', { animal: i18n.t(`common.animals.${animalType}`), count: headCount });
}

export function batchPills(batch: SlaughterBatch, figures: BatchFigures, pending: boolean): (PillProps | false)[] {
  const standing = batch.status === 'completed';
  return [
    !standing && { label: i18n.t(batch.replacedById ? 'batches.corrected' : 'common.voided'), tone: 'neutral' },
    pending && pendingPill(),
    standing && figures.lowYield && { label: i18n.t('batches.lowYield'), tone: 'danger' },
    standing && figures.lowCutYield && { label: i18n.t('batches.lowCutYield'), tone: 'warning' },
  ];
}

export function BatchCard({ batch, pending }: { batch: SlaughterBatch; pending: boolean }): ReactElement {
  const { formats, settings } = useShop();
  const supplier = useRow('suppliers', batch.supplierId);
  const figures = batchFigures(batch, settings);
  const usual = useUsualYields(batch.animalType, batch.id);
  // The card has room for one pill, and the first is the one that matters most.
  const pill = batchPills(batch, figures, pending).find(Boolean);
  return (
    <RecordCard
      title={batchTitle(batch)}
      figure={formats.percent(figures.yieldPct ?? 0)}
      figureTone={batch.status === 'voided' ? 'neutral' : figures.lowYield ? 'danger' : 'brand'}
      figureNote={usual && i18n.t('batches.usually', { percent: formats.percent(usual.yieldPct) })}
      pills={[pill]}
      facts={[
        { icon: 'calendar', text: formats.day(batch.day) },
        supplier && { icon: 'truck-outline', text: supplier.name },
        { icon: 'cash', text: formats.price(figures.costPerCarcassKgMinor ?? 0, 'kg') },
      ]}
      onPress={() => router.navigate(`/batches/${batch.id}`)}
    />
  );
}
