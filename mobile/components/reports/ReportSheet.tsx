import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShop } from '@/hooks/core/useShop';
import { i18n } from '@/locales';
import { color, space } from '@/styles/tokens';
import type { StatementLine, WordedBatch, WordedReport } from '@/utils/reportWording';
import { ActionButton } from '../buttons/ActionButton';
import { ShareBars, type Bar } from '../dashboard/ShareBars';
import { TrendChart } from '../dashboard/TrendChart';
import { Fact } from '../data/Fact';
import { Headline } from '../data/Headline';
import { Section } from '../layout/Section';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';

const FIRST_BARS = 10;
const MORE_BARS = 40;

function Statement({ title, lines }: { title: string; lines: StatementLine[] }): ReactElement {
  return (
    <Section card title={title}>
      {lines.map(({ label, amount, total, negative }) => (
        <Fact key={label} label={label} value={amount} bold={total} tone={negative ? 'danger' : undefined} />
      ))}
    </Section>
  );
}

interface BarCardProps {
  title: string;
  count: number;
  firstBars(shown: number): Bar[];
  whole?: number;
  children?: ReactNode;
}

function BarCard({ title, count, firstBars, whole, children }: BarCardProps): ReactElement | null {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST_BARS);
  if (count === 0) return null;
  return (
    <Section card title={title}>
      <ShareBars bars={firstBars(shown)} whole={whole} />
      {children}
      {count > shown && (
        <ActionButton
          kind="secondary"
          label={t('reports.showMore', { left: count - shown })}
          onPress={() => setShown(shown + MORE_BARS)}
        />
      )}
    </Section>
  );
}

const productBar = ({ id, name, qty, revenue, profit, revenueMinor }: WordedReport['products'][number]): Bar => ({
  key: id,
  label: name,
  value: revenueMinor,
  text: revenue,
  detail: i18n.t('reports.productDetail', { qty, profit }),
});

const batchBar = (batch: WordedBatch): Bar => ({
  key: batch.id,
  label: batch.name,
  value: batch.yieldPct,
  text: batch.yield,
  detail: i18n.t('reports.batchDetail', { live: batch.live, carcass: batch.carcass }),
  tone: batch.low ? 'warning' : 'brand',
  onPress: () => router.navigate(`/batches/${batch.id}`),
});

/** What is shared as an image, so it says by itself whose report it is and of when. */
export function ReportSheet({ report, ref }: { report: WordedReport; ref: Ref<View> }): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const { net, trend } = report;
  return (
    // Android would otherwise flatten the view away, and there would be nothing to capture.
    <View ref={ref} collapsable={false} style={styles.sheet}>
      <View>
        <AppText bold centred>
          {report.place}
        </AppText>
        <AppText size="small" tone="neutral" centred>
          {report.range}
        </AppText>
      </View>
      <Headline
        label={t('reports.netProfit')}
        value={net.amount}
        tone={net.negative ? 'danger' : 'brand'}
        pills={report.volume.map((label) => ({ label, tone: 'brand' }))}
      />
      <Notice tone="info" message={report.empty && t('reports.empty')} />
      <Notice tone="warning" message={report.guess} />
      <Statement title={t('reports.title')} lines={report.statement} />
      <Statement title={t('reports.corrections')} lines={report.corrections} />
      {trend && (
        <Section card title={trend.title}>
          <TrendChart description={trend.description} points={trend.points} formatValue={formats.amount} fromZero />
        </Section>
      )}
      <BarCard
        title={t('reports.perProduct')}
        count={report.products.length}
        firstBars={(shown) => report.products.slice(0, shown).map(productBar)}
      >
        <Fact label={t('reports.rounding')} value={report.rounding} />
      </BarCard>
      <BarCard
        title={t('reports.perBatch')}
        count={report.batchCount}
        firstBars={(shown) => report.batches(shown).map(batchBar)}
        whole={100}
      />
      <AppText size="caption" tone="neutral" centred>
        {t('reports.madeAt', { time: report.madeAt })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // It reaches into the screen's padding, so that the image has a white margin of its own.
  sheet: { gap: space.lg, marginHorizontal: -space.lg, padding: space.lg, backgroundColor: color.surface },
});
