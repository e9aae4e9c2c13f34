import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShop } from '@/hooks/core/useShop';
import type { Picture } from '@/hooks/reports/usePicture';
import { color, space } from '@/styles/tokens';
import type { WordedReport } from '@/utils/reportWording';
import { FigureTable } from '../dashboard/FigureTable';
import { ShareBars } from '../dashboard/ShareBars';
import { TrendChart } from '../dashboard/TrendChart';
import { Headline } from '../data/Headline';
import { BelowTheFold } from '../layout/BelowTheFold';
import { Section } from '../layout/Section';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';
import { FigureCard } from './FigureCard';
import { BatchList, ProductList } from './LongLists';

interface ReportSheetProps extends Pick<Picture, 'onPosed'> {
  report: WordedReport;
  ref: Ref<View>;
}

/** What is shared as an image, so it says by itself whose report it is and of when. */
export function ReportSheet({ report, ref, onPosed }: ReportSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const { branches, trend } = report;
  const pictured = onPosed !== null;
  return (
    // Android would otherwise flatten the view away, and there would be nothing to capture.
    <View ref={ref} collapsable={false} style={styles.sheet}>
      {pictured && (
        <AppText bold centred onLayout={onPosed}>
          {report.place}
        </AppText>
      )}
      <Section>
        <AppText size="small" tone="neutral" centred>
          {report.range}
        </AppText>
        {report.headlines.map(({ label, amount, negative, change }) => (
          <Headline
            key={label}
            label={label}
            value={amount}
            tone={negative ? 'danger' : 'brand'}
            pills={[change && { label: t('reports.againstBefore', { change: change.text }), tone: change.tone }]}
          />
        ))}
        <AppText size="small" tone="neutral" centred>
          {report.volume.join(t('reports.between'))}
        </AppText>
      </Section>
      <Notice tone="info" message={report.empty && t('reports.empty')} />
      <Notice tone="warning" message={report.guess} />
      <FigureCard {...report.statement} />
      <BelowTheFold>
        {branches && (
          <Section card title={t('reports.perBranch')}>
            <FigureTable
              headings={branches.names}
              rows={branches.rows.map(({ label, total, figures }) => ({
                key: label,
                label,
                bold: total,
                cells: figures.map(({ amount, negative }) => ({ text: amount, tone: negative ? 'danger' : undefined })),
              }))}
            />
          </Section>
        )}
        {trend && (
          <Section card title={trend.title}>
            <TrendChart description={trend.description} points={trend.points} formatValue={formats.amount} fromZero />
          </Section>
        )}
        {report.standing.map((group) => (
          <FigureCard key={group.title} {...group} />
        ))}
        {report.breakdowns.map(({ title, shares }) => (
          <Section key={title} card title={title}>
            <ShareBars bars={shares} />
          </Section>
        ))}
        <ProductList report={report} pictured={pictured} />
        <BatchList report={report} pictured={pictured} />
        <AppText size="caption" tone="neutral" centred>
          {t('reports.madeAt', { time: report.madeAt })}
        </AppText>
      </BelowTheFold>
    </View>
  );
}

const styles = StyleSheet.create({
  // It reaches into the screen's padding, so that the image has a white margin of its own.
  sheet: {
    gap: space.lg,
    marginHorizontal: -space.lg,
    marginVertical: -space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: color.surface,
  },
});
