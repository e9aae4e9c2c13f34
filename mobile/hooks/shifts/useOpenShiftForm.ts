import { fields, lastCount } from '@butcher/domain';
import { useState } from 'react';
import { z } from 'zod';
import { saveWithHandOver, waitingHandOver, type HandOver } from '@/services/core/handOver';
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
  handOver: HandOver | null;
} {
  const { branch, formats } = useShop();
  const newId = useNewId();
  const [handOver] = useState(() => waitingHandOver(branch.id));
  const { nextShiftId: id = newId, previousShiftId } = handOver ?? {};
  const recent = useRecords('shifts', { branchId: branch.id, status: 'closed' }, SHIFTS_SEARCHED);
  const form = useSavingForm({
    schema: z.object({ float: typedNumber(formats.decimals, fields.money) }),
    defaults: { float: handOver ? formats.amountText(handOver.leftMinor) : '' },
    save: ({ float }) =>
      saveWithHandOver(branch.id, null, () =>
        saveCommand('shift.open', { id, branchId: branch.id, openingFloatMinor: float, previousShiftId }),
      ),
    onSaved: onOpened,
  });
  return { form, handOver, lastCountMinor: handOver ? null : lastCount(recent.rows) };
}
