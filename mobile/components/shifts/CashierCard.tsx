import type { CashierFigures } from '@butcher/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePersonName, useShop } from '@/hooks/core/useShop';
import { dayLabels } from '@/utils/chartLabels';
import { varianceVerdict } from '@/utils/shiftWording';
import { TrendChart } from '../dashboard/TrendChart';
import { Fact } from '../data/Fact';
import { Section } from '../layout/Section';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';

export function CashierCard({ figures }: { figures: CashierFigures }): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const name = usePersonName()(figures.cashierId);
  const verdict = varianceVerdict(figures.varianceMinor, formats);
  const labels = dayLabels(figures.trend.map(({ day }) => day));
  const points = figures.trend.map(({ runningVarianceMinor }, index) => ({
    label: labels[index] ?? '',
    value: runningVarianceMinor,
  }));
  return (
    <Section card title={name}>
      <Notice tone="warning" message={figures.steadilyShort && t('cashiers.steadilyShort')} />
      <Fact bold label={t('shifts.variance')} value={verdict.label} tone={verdict.tone} />
      <Fact
        label={t('cashiers.shortShifts')}
        value={t('cashiers.outOf', { part: figures.shortCount, whole: figures.countedCount })}
      />
      <Fact label={t('menu.sales')} value={formats.amount(figures.takingsMinor)} />
      {points.length > 0 && (
        <>
          <AppText size="small" bold>
            {t('cashiers.chart')}
          </AppText>
          <TrendChart
            description={`${t('cashiers.chart')}: ${verdict.label}`}
            points={[{ label: '', value: 0 }, ...points]}
            formatValue={formats.amount}
          />
        </>
      )}
    </Section>
  );
}
