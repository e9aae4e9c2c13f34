import { settingsSchema } from '@butcher/domain';
import { z } from 'zod';
import { saveCommand } from '@/services/core/openBooks';
import { blankOr, typedPercent } from '@/utils/formFields';
import { editedOnly, useSavingForm, type SavingForm } from '../core/useSavingForm';
import { useShop } from '../core/useShop';

export function useVatForm(onSaved: () => void): SavingForm<{ vatPct: string; taxNumber: string }> {
  const { settings } = useShop();
  return useSavingForm({
    schema: z.object({
      vatPct: blankOr(typedPercent()),
      taxNumber: blankOr(z.string()).pipe(settingsSchema.shape.taxNumber),
    }),
    defaults: { vatPct: String(settings.vatPct ?? ''), taxNumber: settings.taxNumber ?? '' },
    save: (values, _ask, wasEdited) => saveCommand('settings.update', editedOnly(values, wasEdited)),
    onSaved,
  });
}
