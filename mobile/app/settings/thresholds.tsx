import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckField, NumberField } from '@/components/form/fields';
import { FormScreen, leaveSaved } from '@/components/form/FormScreen';
import { Section } from '@/components/layout/Section';
import { useShop } from '@/hooks/core/useShop';
import { useThresholdsForm, type NumericSetting } from '@/hooks/settings/useThresholdsForm';

export default function Thresholds(): ReactElement {
  const { t } = useTranslation();
  const { currency } = useShop().formats;
  const form = useThresholdsForm(leaveSaved);
  const field = (name: NumericSetting, suffix?: string): ReactElement => (
    <NumberField
      required
      control={form.control}
      name={name}
      label={t(`thresholds.${name}.label`)}
      hint={t(`thresholds.${name}.hint`)}
      suffix={suffix}
    />
  );

  return (
    <FormScreen form={form} title={t('thresholds.title')}>
      <Section title={t('menu.selling')}>
        {field('maxDiscountPct', '%')}
        {field('cashStepMinor', currency)}
        {field('dayStartHour')}
      </Section>
      <Section title={t('menu.shifts')}>
        {field('cashVarianceMinor', currency)}
        {field('maxVoidsPerShift')}
        <CheckField
          control={form.control}
          name="blindCount"
          label={t('thresholds.blindCount.label')}
          hint={t('thresholds.blindCount.hint')}
        />
      </Section>
      <Section title={t('menu.stock')}>
        {field('minYieldPct', '%')}
        {field('wasteAlertPct', '%')}
        {field('shortageAlertPct', '%')}
      </Section>
    </FormScreen>
  );
}
