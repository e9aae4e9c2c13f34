import { fields, PAYMENT_METHODS, type Deposit, type Order, type PaymentMethod, type Write } from '@butcher/domain';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { saveCommand } from '@/services/core/openBooks';
import { typedNumber } from '@/utils/formFields';
import { useNewId } from '../core/useSave';
import { useSavingForm, type SavingForm } from '../core/useSavingForm';
import { useShop } from '../core/useShop';
import { useDrawerRecords } from '../shifts/useDrawerRecords';

export function useDepositCorrection(
  order: Order,
  deposit: Deposit,
  onSaved: () => void,
): SavingForm<{ amountMinor: string; method: PaymentMethod; voidReason: string }> {
  const { t } = useTranslation();
  const { formats } = useShop();
  const id = useNewId();
  const { id: replacesId, shiftId } = deposit;
  const lookedUp: Write[] = [
    { collection: 'orders', row: order },
    { collection: 'deposits', row: deposit },
    ...useDrawerRecords(deposit),
  ];
  return useSavingForm({
    schema: z
      .object({
        amountMinor: typedNumber(formats.decimals, fields.positiveMoney),
        method: z.enum(PAYMENT_METHODS),
        voidReason: fields.reason,
      })
      .refine(({ amountMinor, method }) => amountMinor !== deposit.amountMinor || method !== deposit.method, {
        path: ['amountMinor'],
        message: t('orders.sameDeposit'),
      }),
    defaults: {
      amountMinor: formats.amountText(deposit.amountMinor),
      method: deposit.method ?? 'cash',
      voidReason: '',
    },
    save: (values) => saveCommand('order.deposit', { id, orderId: order.id, replacesId, shiftId, ...values }, lookedUp),
    onSaved,
  });
}
