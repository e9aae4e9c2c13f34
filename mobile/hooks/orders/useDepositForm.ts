import { fields, PAYMENT_METHODS, type Order, type PaymentMethod } from '@butcher/domain';
import { z } from 'zod';
import { saveCommand } from '@/services/core/openBooks';
import { typedNumber } from '@/utils/formFields';
import { useNewId } from '../core/useSave';
import { useSavingForm, type SavingForm } from '../core/useSavingForm';
import { useOpenShift, useShop } from '../core/useShop';

export type DepositWay = PaymentMethod | 'account';

/** Takes a deposit, or gives one back. Money goes through the user's own drawer, if they have one open. */
export function useDepositForm(
  order: Order,
  direction: 'take' | 'release',
  onSaved: () => void,
): SavingForm<{ amountMinor: string; way: DepositWay }> {
  const { formats } = useShop();
  const id = useNewId();
  const shift = useOpenShift();
  return useSavingForm({
    schema: z.object({
      amountMinor: typedNumber(formats.decimals, fields.positiveMoney),
      way: z.enum([...PAYMENT_METHODS, 'account']),
    }),
    defaults: {
      amountMinor: direction === 'take' ? '' : formats.amountText(order.heldMinor),
      way: 'cash' as DepositWay,
    },
    save({ amountMinor, way }) {
      const money = {
        id,
        orderId: order.id,
        amountMinor,
        shiftId: shift?.branchId === order.branchId ? shift.id : null,
      };
      if (way === 'account') return saveCommand('order.release', money);
      return saveCommand(direction === 'take' ? 'order.deposit' : 'order.release', { ...money, method: way });
    },
    onSaved,
  });
}
