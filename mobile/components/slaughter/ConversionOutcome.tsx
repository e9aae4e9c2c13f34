import type { Margin } from '@butcher/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/hooks/core/useShop';
import { Fact } from '../data/Fact';
import { Section } from '../layout/Section';
import { Notice } from '../ui/Notice';
import { ProfitFacts } from './Margins';

export function ConversionOutcome({ total, lossG }: { total: Margin; lossG: number | null }): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const weight = formats.weight(Math.abs(lossG ?? 0));
  return (
    <Section card title={t('batches.outcome')}>
      {lossG !== null &&
        (lossG < 0 ? (
          <Notice tone="warning" message={t('conversions.gained', { weight })} />
        ) : (
          <Fact label={t('conversions.lost')} value={weight} />
        ))}
      <ProfitFacts total={total} />
    </Section>
  );
}
