import { fields } from '@butcher/domain';
import { z } from 'zod';
import { saveCommand } from '@/services/core/openBooks';
import { typedTimeZone } from '@/utils/formFields';
import { editedOnly, useSavingForm, type SavingForm } from '../core/useSavingForm';
import { useShop } from '../core/useShop';

export function useBusinessForm(onSaved: () => void): SavingForm<Record<'name' | 'timeZone' | 'reason', string>> {
  const { name, timeZone } = useShop().business;
  return useSavingForm({
    schema: z.object({ name: fields.name, timeZone: typedTimeZone(), reason: fields.reason }),
    defaults: { name, timeZone, reason: '' },
    save: ({ reason, ...values }, _ask, wasEdited) =>
      saveCommand('business.update', { ...editedOnly(values, wasEdited), reason }),
    onSaved,
  });
}
