import {
  amendedFigure,
  fields,
  sentToSafe,
  type CashlessCheck,
  type Shift,
  type ShiftAmendment,
} from '@butcher/domain';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { saveCommand } from '@/services/core/openBooks';
import { blankOr, typedNumber } from '@/utils/formFields';
import { useNewId } from '../core/useSave';
import { editedOnly, useSavingForm, type SavingForm } from '../core/useSavingForm';
import { useShop } from '../core/useShop';

export function useShiftCorrection(
  shift: Shift,
  onSaved: () => void,
): SavingForm<Record<ShiftAmendment['field'] | 'reason', string>> {
  const { t } = useTranslation();
  const { formats } = useShop();
  const id = useNewId();
  const money = typedNumber(formats.decimals, fields.money);
  const total = blankOr(money).transform((minor) => minor ?? undefined);
  const typedTotal = (field: CashlessCheck['field']): string => {
    const minor = amendedFigure(shift, field);
    return minor === null ? '' : formats.amountText(minor);
  };
  return useSavingForm({
    schema: z
      .object({
        openingFloatMinor: money,
        countedCashMinor: money,
        toSafeMinor: money,
        terminalMinor: total,
        transfersMinor: total,
        reason: fields.reason,
      })
      .refine(({ toSafeMinor, countedCashMinor }) => toSafeMinor <= countedCashMinor, {
        path: ['toSafeMinor'],
        message: t('handOver.moreThanCounted'),
      }),
    defaults: {
      openingFloatMinor: formats.amountText(amendedFigure(shift, 'openingFloatMinor') ?? 0),
      countedCashMinor: formats.amountText(amendedFigure(shift, 'countedCashMinor') ?? 0),
      toSafeMinor: formats.amountText(sentToSafe(shift)),
      terminalMinor: typedTotal('terminalMinor'),
      transfersMinor: typedTotal('transfersMinor'),
      reason: '',
    },
    save: ({ reason, ...figures }, _ask, wasEdited) =>
      saveCommand('shift.correct', { id, shiftId: shift.id, reason, ...editedOnly(figures, wasEdited) }, [
        { collection: 'shifts', row: shift },
      ]),
    onSaved,
  });
}
