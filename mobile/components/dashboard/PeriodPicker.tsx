import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Period } from '@/hooks/core/usePeriod';
import { DayBox } from '../form/DayBox';
import { Row } from '../layout/Row';
import { Section } from '../layout/Section';
import { Chips } from '../ui/Chips';
import { Notice } from '../ui/Notice';

const PRESETS = ['today', 'thisWeek', 'thisMonth'] as const;

export function PeriodPicker({ period: { preset, typed, error, choose } }: { period: Period }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section>
      <Chips
        choices={PRESETS.map((value) => ({ value, label: t(`common.${value}`) }))}
        selected={preset}
        onPress={choose}
      />
      <Row>
        <DayBox grow label={t('common.from')} value={typed.from} onChange={(from) => choose({ ...typed, from })} />
        <DayBox grow label={t('common.to')} value={typed.to} onChange={(to) => choose({ ...typed, to })} />
      </Row>
      <Notice message={error} />
    </Section>
  );
}
