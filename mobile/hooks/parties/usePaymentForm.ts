import { balanceAfterPaying, fields, PAYMENT_METHODS, type Party, type PaymentMethod } from '@butcher/domain';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { saveCommand } from '@/services/core/openBooks';
import { NO_DRAWER, typedNumber } from '@/utils/formFields';
import { useDating } from '../core/useDating';
import { useNewId } from '../core/useSave';
import { useSavingForm, type SavingForm } from '../core/useSavingForm';
import { useOpenShift, useShop } from '../core/useShop';
import type { PartyKind } from './usePartyForm';

type TypedPayment = { amountMinor: string; date: string; method: PaymentMethod; drawer: string };

interface PaymentEntry {
  form: SavingForm<TypedPayment>;
  /** Null until an amount can be read. */
  balanceAfterMinor: number | null;
  choosesDrawer: boolean;
  needsShift: boolean;
}

/** A payment to a supplier, or a customer's repayment. */
export function usePaymentForm(
  kind: PartyKind,
  party: Party,
  shiftId: string | undefined,
  onSaved: () => void,
): PaymentEntry {
  const { formats, isOwner } = useShop();
  const id = useNewId();
  const { today, daySchema, timeOf } = useDating();
  const ownShift = useOpenShift();
  const amount = typedNumber(formats.decimals, fields.positiveMoney);

  const form = useSavingForm({
    schema: z.object({
      amountMinor: amount,
      date: daySchema,
      method: z.enum(PAYMENT_METHODS),
      drawer: z.string(),
    }),
    defaults: {
      amountMinor: '',
      date: today,
      method: 'cash' as PaymentMethod,
      drawer: shiftId || (kind === 'customer' && ownShift?.id) || NO_DRAWER,
    },
    async save({ amountMinor, date, method, drawer }, ask) {
      const chosenShiftId = method === 'cash' && drawer !== NO_DRAWER ? drawer : null;
      const payment = { id, amountMinor, method, shiftId: isOwner ? chosenShiftId : ownShift?.id };
      return kind === 'supplier'
        ? saveCommand('supplier.pay', { ...payment, supplierId: party.id, date })
        : saveCommand('customer.repay', {
            ...payment,
            customerId: party.id,
            happenedAt: await timeOf({ happening: 'payment', day: date }, ask),
          });
    },
    onSaved,
  });

  const [typedAmount, method] = useWatch({ control: form.control, name: ['amountMinor', 'method'] });
  const paidMinor = amount.safeParse(typedAmount).data;
  return {
    form,
    // While saving, the balance already holds this payment.
    balanceAfterMinor: paidMinor && !form.busy ? balanceAfterPaying(party, paidMinor) : null,
    choosesDrawer: isOwner && method === 'cash',
    needsShift: !isOwner && !ownShift,
  };
}
