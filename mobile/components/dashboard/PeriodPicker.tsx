import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Period, Preset } from '@/hooks/core/usePeriod';
import { i18n } from '@/locales';
import { DayBox } from '../form/DayBox';
import { Row } from '../layout/Row';
import { Section } from '../layout/Section';
import { Chips } from '../ui/Chips';
import { Notice } from '../ui/Notice';

/** As many as fit on one line above a list. */
const USUAL_PRESETS: readonly Preset[] = ['today', 'thisWeek', 'thisMonth'];

export function presetName(preset: Preset): string {
  return preset === 'yesterday' || preset === 'lastMonth' ? i18n.t(`reports.${preset}`) : i18n.t(`common.${preset}`);
}

interface PeriodPickerProps {
  period: Period;
  presets?: readonly Preset[];
}

export function PeriodPicker({ period, presets = USUAL_PRESETS }: PeriodPickerProps): ReactElement {
  const { preset, typed, error, choose } = period;
  const { t } = useTranslation();
  return (
    <Section>
      <Chips
        choices={presets.map((value) => ({ value, label: presetName(value) }))}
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
