import { ANIMAL_TYPES, USUAL_YIELD_PCT, type AnimalType } from '@butcher/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberField } from '@/components/form/fields';
import { FormScreen, leaveSaved } from '@/components/form/FormScreen';
import { Section } from '@/components/layout/Section';
import { AppText } from '@/components/ui/AppText';
import { useYieldLimitsForm } from '@/hooks/slaughter/useYieldLimitsForm';
import { i18n } from '@/locales';
import { leftToRight } from '@/utils/format';

function usualYield(animal: AnimalType): string {
  const [from, to] = USUAL_YIELD_PCT[animal];
  return from === to
    ? i18n.t('yieldLimits.about', { percent: leftToRight(`${from}%`) })
    : i18n.t('yieldLimits.usual', { range: leftToRight(`${from}–${to}%`) });
}

export default function YieldLimits(): ReactElement {
  const { t } = useTranslation();
  const form = useYieldLimitsForm(leaveSaved);
  const percent = { control: form.control, suffix: '%' };
  return (
    <FormScreen form={form} title={t('yieldLimits.title')}>
      <NumberField
        {...percent}
        name="minYieldPct"
        label={t('yieldLimits.general')}
        hint={t('yieldLimits.generalHint')}
        required
      />
      <Section title={t('yieldLimits.byAnimal')}>
        <AppText size="small" tone="neutral">
          {t('yieldLimits.byAnimalHint')}
        </AppText>
        {ANIMAL_TYPES.map((animal) => (
          <NumberField
            key={animal}
            {...percent}
            name={`byAnimal.${animal}`}
            label={t(`common.animals.${animal}`)}
            hint={usualYield(animal)}
          />
        ))}
      </Section>
      <NumberField
        {...percent}
        name="minCutYieldPct"
        label={t('yieldLimits.cutting')}
        hint={t('yieldLimits.cuttingHint')}
      />
    </FormScreen>
  );
}
