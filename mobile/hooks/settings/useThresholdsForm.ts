import { billSwampedBy, roundToCashStep, settingsSchema } from '@butcher/domain';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { saveCommand } from '@/services/core/openBooks';
import { leftToRight } from '@/utils/format';
import { typedNumber, typedPercent } from '@/utils/formFields';
import { doubt } from '../core/useQuestion';
import { editedOnly, useSavingForm, type SavingForm } from '../core/useSavingForm';
import { useShop } from '../core/useShop';
import { useProducts } from '../products/useProducts';

export type NumericSetting =
  | 'maxDiscountPct'
  | 'cashStepMinor'
  | 'cashVarianceMinor'
  | 'maxVoidsPerShift'
  | 'dayStartHour'
  | 'minYieldPct'
  | 'wasteAlertPct'
  | 'shortageAlertPct';

export function useThresholdsForm(
  onSaved: () => void,
): SavingForm<Record<NumericSetting, string> & { blindCount: boolean }> {
  const { t } = useTranslation();
  const { settings, formats } = useShop();
  const products = useProducts();
  const rules = settingsSchema.shape;
  return useSavingForm({
    schema: z.object({
      maxDiscountPct: typedPercent(),
      cashStepMinor: typedNumber(formats.decimals, rules.cashStepMinor),
      cashVarianceMinor: typedNumber(formats.decimals, rules.cashVarianceMinor),
      maxVoidsPerShift: typedNumber(0, rules.maxVoidsPerShift),
      dayStartHour: typedNumber(0, rules.dayStartHour),
      minYieldPct: typedPercent(),
      wasteAlertPct: typedPercent(),
      shortageAlertPct: typedPercent(),
      blindCount: rules.blindCount,
    }),
    defaults: {
      maxDiscountPct: String(settings.maxDiscountPct),
      cashStepMinor: formats.amountText(settings.cashStepMinor),
      cashVarianceMinor: formats.amountText(settings.cashVarianceMinor),
      maxVoidsPerShift: String(settings.maxVoidsPerShift),
      dayStartHour: String(settings.dayStartHour),
      minYieldPct: String(settings.minYieldPct),
      wasteAlertPct: String(settings.wasteAlertPct),
      shortageAlertPct: String(settings.shortageAlertPct),
      blindCount: settings.blindCount,
    },
    async save(values, ask, wasEdited) {
      const changes = editedOnly(values, wasEdited);
      const { cashStepMinor: stepMinor, dayStartHour } = changes;
      const pricesMinor = products.map(({ priceMinor }) => priceMinor);
      const billMinor = stepMinor && billSwampedBy(stepMinor, pricesMinor, 10 ** formats.decimals);
      if (stepMinor && billMinor) {
        const figures = {
          step: formats.amount(stepMinor),
          bill: formats.amount(billMinor),
          paid: formats.amount(roundToCashStep(billMinor, stepMinor)),
        };
        await ask(doubt(t('thresholds.doubtfulStep', figures), t('common.saveAnyway')));
      }
      if (dayStartHour !== undefined) {
        const time = leftToRight(`${String(dayStartHour).padStart(2, '0')}:00`);
        await ask(doubt(t('thresholds.newDayStart', { time }), t('thresholds.fromTomorrow')));
      }
      return saveCommand('settings.update', changes);
    },
    onSaved,
  });
}
