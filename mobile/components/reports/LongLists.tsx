import { largestProfitFirst } from '@butcher/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { WordedReport } from '@/utils/reportWording';
import { ActionButton } from '../buttons/ActionButton';
import { ShareBars, type Bar } from '../dashboard/ShareBars';
import { Fact } from '../data/Fact';
import { Section } from '../layout/Section';
import { AppText } from '../ui/AppText';
import { Chips } from '../ui/Chips';

const FIRST_BARS = 10;
const MORE_BARS = 40;

interface LongListProps {
  report: WordedReport;
  /** Drawn for a picture, in which nothing can be tapped. */
  pictured: boolean;
}

function ShowMore({ left, onPress }: { left: number; onPress(): void }): ReactElement | null {
  const { t } = useTranslation();
  return left > 0 ? <ActionButton kind="secondary" label={t('reports.showMore', { left })} onPress={onPress} /> : null;
}

export function ProductList({ report: { products, rounding }, pictured }: LongListProps): ReactElement | null {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST_BARS);
  const [order, setOrder] = useState<'revenue' | 'profit'>('revenue');
  if (products.length === 0) return null;

  const byProfit = order === 'profit';
  const bars = (byProfit ? [...products].sort(largestProfitFirst) : products)
    .slice(0, pictured ? undefined : shown)
    .map(({ productId, name, quantity: qty, revenue, profit, revenueMinor, grossProfitMinor }): Bar => ({
      key: productId,
      label: name,
      ...(byProfit
        ? { value: grossProfitMinor, text: profit, detail: t('reports.profitDetail', { qty, revenue }) }
        : { value: revenueMinor, text: revenue, detail: t('reports.productDetail', { qty, profit }) }),
    }));
  return (
    <Section card title={t(byProfit ? 'reports.profitPerProduct' : 'reports.perProduct')}>
      {!pictured && products.length > 1 && (
        <Chips
          choices={(['revenue', 'profit'] as const).map((value) => ({ value, label: t(`reports.sortBy.${value}`) }))}
          selected={order}
          onPress={setOrder}
        />
      )}
      <ShareBars bars={bars} />
      <Fact label={t('reports.rounding')} value={rounding} />
      <ShowMore left={products.length - bars.length} onPress={() => setShown(shown + MORE_BARS)} />
    </Section>
  );
}

/** A picture of a month's batches would be too tall to read, so it says that the PDF has the rest. */
export function BatchList({ report: { batches, batchCount }, pictured }: LongListProps): ReactElement | null {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST_BARS);
  if (batchCount === 0) return null;

  const bars = batches(shown).map(({ id, name, branch, live, carcass, low, ...batch }): Bar => ({
    key: id,
    label: name,
    value: batch.yieldPct,
    text: batch.yield,
    detail: t('reports.batchDetail', { branch, live, carcass }),
    tone: low ? 'warning' : 'brand',
    onPress: pictured ? undefined : () => router.navigate(`/batches/${id}`),
  }));
  const left = batchCount - bars.length;
  return (
    <Section card title={t('reports.perBatch')}>
      <ShareBars bars={bars} whole={100} />
      {!pictured && <ShowMore left={left} onPress={() => setShown(shown + MORE_BARS)} />}
      {pictured && left > 0 && (
        <AppText size="caption" tone="neutral">
          {t('reports.restInPdf', { left })}
        </AppText>
      )}
    </Section>
  );
}
