import { fields, lastCount } from '@butcher/domain';
import { z } from 'zod';
import { saveCommand } from '@/services/core/openBooks';
import { typedNumber } from '@/utils/formFields';
import { useRecords } from '../core/useRecords';
import { useNewId } from '../core/useSave';
import { useSavingForm, type SavingForm } from '../core/useSavingForm';
import { useShop } from '../core/useShop';

/** The very last may have closed without a count. */
const SHIFTS_SEARCHED = 5;

export function useOpenShiftForm(onOpened?: () => void): {
  form: SavingForm<{ float: string }>;
  lastCountMinor: number | null;
} {
  const { branch, formats } = useShop();
  const id = useNewId();
  const recent = useRecords('shifts', { branchId: branch.id, status: 'closed' }, SHIFTS_SEARCHED);
  const form = useSavingForm({
    schema: z.object({ float: typedNumber(formats.decimals, fields.money) }),
    defaults: { float: '' },
    save: ({ float }) => saveCommand('shift.open', { id, branchId: branch.id, openingFloatMinor: float }),
    onSaved: onOpened,
  });
  return { form, lastCountMinor: lastCount(recent.rows) };
}
