import { amendedFigure, fields, type Shift } from '@butcher/domain';
import { z } from 'zod';
import { saveCommand } from '@/services/core/openBooks';
import { typedNumber } from '@/utils/formFields';
import { useNewId } from '../core/useSave';
import { editedOnly, useSavingForm, type SavingForm } from '../core/useSavingForm';
import { useShop } from '../core/useShop';

export function useShiftCorrection(
  shift: Shift,
  onSaved: () => void,
): SavingForm<Record<'openingFloatMinor' | 'countedCashMinor' | 'reason', string>> {
  const { formats } = useShop();
  const id = useNewId();
  const money = typedNumber(formats.decimals, fields.money);
  return useSavingForm({
    schema: z.object({ openingFloatMinor: money, countedCashMinor: money, reason: fields.reason }),
    defaults: {
      openingFloatMinor: formats.amountText(amendedFigure(shift, 'openingFloatMinor') ?? 0),
      countedCashMinor: formats.amountText(amendedFigure(shift, 'countedCashMinor') ?? 0),
      reason: '',
    },
    save: ({ reason, ...figures }, _ask, wasEdited) =>
      saveCommand('shift.correct', { id, shiftId: shift.id, reason, ...editedOnly(figures, wasEdited) }, [
        { collection: 'shifts', row: shift },
      ]),
    onSaved,
  });
}
