import { settingsSchema } from '@butcher/domain';
import { z } from 'zod';
import { saveCommand } from '@/services/core/openBooks';
import { typedNumber, typedPercent } from '@/utils/formFields';
import { useSavingForm, type SavingForm } from '../core/useSavingForm';
import { useShop } from '../core/useShop';

export type NumericSetting =
  | 'maxDiscountPct'
  | 'cashStepMinor'
  | 'cashVarianceMinor'
  | 'maxVoidsPerShift'
  | 'dayStartHour'
  | 'minYieldPct'
  | 'wasteAlertPct';

export function useThresholdsForm(
  onSaved: () => void,
): SavingForm<Record<NumericSetting, string> & { blindCount: boolean }> {
  const { settings, formats } = useShop();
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
      blindCount: settings.blindCount,
    },
    save: (changes) => saveCommand('settings.update', changes),
    onSaved,
  });
}
