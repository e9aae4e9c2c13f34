import {
  balanceAfterPaying,
  fields,
  PAYMENT_METHODS,
  type Party,
  type PaymentMethod,
  type Shift,
  type Write,
} from '@butcher/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { saveCommand } from '@/services/core/openBooks';
import { NO_DRAWER, typedNumber } from '@/utils/formFields';
import { useRows } from '../core/useBooks';
import { useDating } from '../core/useDating';
import { useNewId } from '../core/useSave';
import { useSavingForm, type SavingForm } from '../core/useSavingForm';
import { useOpenShift, useShop } from '../core/useShop';
import type { PartyKind } from './usePartyForm';

/** A payment to a supplier, a customer's repayment, or a customer's advance paid back. */
export type PaymentKind = PartyKind | 'payback';

type TypedPayment = { amountMinor: string; date: string; method: PaymentMethod; drawer: string };

interface PaymentEntry {
  form: SavingForm<TypedPayment>;
  /** Null until an amount can be read. */
  balanceAfterMinor: number | null;
  /** The drawers to choose from. Empty when there is no choice to make. */
  drawers: Shift[];
  needsShift: boolean;
}

/** `from` is the shift on whose page it was begun. It may be closed. */
export function usePaymentForm(
  kind: PaymentKind,
  party: Party,
  from: Shift | undefined,
  onSaved: () => void,
): PaymentEntry {
  const { t } = useTranslation();
  const { formats, can } = useShop();
  const id = useNewId();
  const { today, daySchema, timeOf } = useDating();
  const ownShift = useOpenShift();
  const open = useRows('shifts').filter(({ status }) => status === 'open');
  const drawers = !can('useAnyDrawer') ? [] : from?.status === 'closed' ? [from] : open;
  const amount = typedNumber(formats.decimals, fields.positiveMoney);
  // A customer stands at the owner's own till. Otherwise a wrong guess would show as a variance, so the owner must say.
  const likely = from ?? (kind === 'supplier' ? undefined : ownShift);

  const form = useSavingForm({
    schema: z
      .object({ amountMinor: amount, date: daySchema, method: z.enum(PAYMENT_METHODS), drawer: z.string() })
      .refine(({ method, drawer }) => method !== 'cash' || drawer || drawers.length === 0, {
        path: ['drawer'],
        message: t(kind === 'customer' ? 'parties.chooseDrawer' : 'expenses.chooseSource'),
      }),
    defaults: {
      amountMinor: kind === 'payback' ? formats.amountText(-party.balanceMinor) : '',
      date: from?.status === 'closed' ? from.day : today,
      method: 'cash' as PaymentMethod,
      drawer: likely?.id ?? '',
    },
    async save({ amountMinor, date, method, drawer }, ask) {
      const chosen = drawer === NO_DRAWER ? undefined : drawers.find((shift) => shift.id === drawer);
      // A repayment by card or transfer moves no cash, but still shows on the shift that took it.
      const taking = kind === 'customer' && date === today ? ownShift : undefined;
      const shift = !can('useAnyDrawer') ? ownShift : method === 'cash' ? chosen : taking;
      const lookedUp: Write[] | undefined = shift && [{ collection: 'shifts', row: shift }];
      const payment = { id, amountMinor, method, shiftId: shift?.id };
      if (kind === 'supplier') return saveCommand('supplier.pay', { ...payment, supplierId: party.id, date }, lookedUp);
      const happenedAt = await timeOf({ happening: 'payment', day: date }, ask);
      return saveCommand(
        kind === 'payback' ? 'customer.refund' : 'customer.repay',
        { ...payment, customerId: party.id, happenedAt },
        lookedUp,
      );
    },
    onSaved,
  });

  const [typedAmount, method] = useWatch({ control: form.control, name: ['amountMinor', 'method'] });
  const paidMinor = amount.safeParse(typedAmount).data;
  return {
    form,
    // While saving, the balance already holds this payment.
    balanceAfterMinor:
      paidMinor && !form.busy ? balanceAfterPaying(party, kind === 'payback' ? -paidMinor : paidMinor) : null,
    drawers: method === 'cash' ? drawers : [],
    needsShift: !can('useAnyDrawer') && !ownShift,
  };
}
