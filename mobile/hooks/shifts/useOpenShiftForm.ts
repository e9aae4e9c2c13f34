import { fields, lastCount } from '@butcher/domain';
import { z } from 'zod';
import { saveCommand } from '@/services/core/openBooks';
import { HISTORY_PATHS } from '@/services/entities/history';
import { typedNumber } from '@/utils/formFields';
import { useRows } from '../core/useBooks';
import { useHistory } from '../core/useHistory';
import { useNewId } from '../core/useSave';
import { useSavingForm, type SavingForm } from '../core/useSavingForm';
import { useShop } from '../core/useShop';

export function useOpenShiftForm(): { form: SavingForm<{ float: string }>; lastCountMinor: number | null } {
  const { branch, formats } = useShop();
  const id = useNewId();
  const local = useRows('shifts').filter((shift) => shift.branchId === branch.id);
  const recent = useHistory(HISTORY_PATHS.shifts, { branchId: branch.id, status: 'closed', limit: 5 }, local);
  const form = useSavingForm({
    schema: z.object({ float: typedNumber(formats.decimals, fields.money) }),
    defaults: { float: '' },
    save: ({ float }) => saveCommand('shift.open', { id, branchId: branch.id, openingFloatMinor: float }),
  });
  return { form, lastCountMinor: lastCount(recent.rows) };
}
