import { dressingFigures, pooledDressing, type Dressing, type SlaughterBatch } from '@butcher/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '@/hooks/core/useRecords';
import { useShop } from '@/hooks/core/useShop';
import { ShareBars, type Bar } from '../dashboard/ShareBars';
import { Fact } from '../data/Fact';
import { Spinner } from '../layout/Screen';
import { Section } from '../layout/Section';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';

const SHOWN = 5;
const yieldOf = (dressing: Dressing): number => dressingFigures(dressing).yieldPct ?? 0;

/** This batch's yield beside the same animal's batches before it, in any branch. */
export function EarlierYields({ batch }: { batch: SlaughterBatch }): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const { rows, loading, error } = useRecords('batches', {
    animalType: batch.animalType,
    status: 'completed',
    to: batch.day,
  });
  const earlier = rows.filter(({ id, createdAt }) => id !== batch.id && createdAt <= batch.createdAt).slice(0, SHOWN);
  const bar = (of: SlaughterBatch, label: string, tone: Bar['tone']): Bar => ({
    ...{ key: of.id, label, tone },
    value: yieldOf(of),
    text: formats.percent(yieldOf(of)),
  });
  return (
    <Section card title={t('batches.earlier')}>
      {earlier.length > 0 ? (
        <>
          <ShareBars
            whole={100}
            bars={[
              bar(batch, t('batches.thisOne'), 'brand'),
              ...earlier.map((other) => bar(other, formats.day(other.day), 'neutral')),
            ]}
          />
          <Fact bold label={t('batches.earlierAverage')} value={formats.percent(yieldOf(pooledDressing(earlier)))} />
        </>
      ) : loading ? (
        <Spinner />
      ) : (
        <AppText tone="neutral">{t('batches.noEarlier')}</AppText>
      )}
      <Notice tone="warning" message={!!error && t('common.recentOnly')} />
    </Section>
  );
}
