import { addDays, fields, linesOf, type Order, type Unit } from '@butcher/domain';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { saveCommand } from '@/services/core/openBooks';
import { qtyText } from '@/utils/format';
import { byUnit, typedQty } from '@/utils/formFields';
import { useTable } from '../core/useBooks';
import { useNewId } from '../core/useSave';
import { useSavingForm, type SavingForm } from '../core/useSavingForm';
import { useShop, useToday } from '../core/useShop';

export type TypedOrder = Record<'customerId' | 'dueDay' | 'note', string> & {
  lines: { productId: string; unit: Unit; qty: string }[];
};

/** An order keeps its customer, so choosing another takes a new order and cancels the old. */
export function useOrderForm(
  order: Order | undefined,
  customerId: string,
  onSaved: (id: string) => void,
): SavingForm<TypedOrder> {
  const { t } = useTranslation();
  const { branch } = useShop();
  const today = useToday();
  const products = useTable('products').rows;
  const newId = useNewId();
  const customers = useTable('customers').rows;
  const idFor = (chosenId: string): string => (order?.customerId === chosenId ? order.id : newId);
  const lines = order?.lines.map(({ productId, qty }) => {
    const unit = products.get(productId)?.unit ?? 'kg';
    return { productId, unit, qty: qtyText(qty, unit) };
  });
  return useSavingForm({
    schema: z.object({
      customerId: fields.id.refine((id) => !order?.heldMinor || id === order.customerId, t('orders.holdsDeposit')),
      dueDay: fields.day.refine((day) => day >= today || day === order?.dueDay, t('orders.pastDay')),
      lines: linesOf(byUnit((unit) => ({ productId: fields.id, qty: typedQty(unit) }))),
      note: fields.note,
    }),
    defaults: {
      customerId: order?.customerId ?? customerId,
      dueDay: order?.dueDay ?? addDays(today, 1),
      lines: lines ?? [],
      note: order?.note ?? '',
    },
    save(values) {
      const id = idFor(values.customerId);
      const cancelReason = t('orders.givenTo', { name: customers.get(values.customerId)?.name ?? '' });
      const replacing = order && id !== order.id && { replacesId: order.id, cancelReason };
      return saveCommand('order.save', { id, branchId: order?.branchId ?? branch.id, ...values, ...replacing });
    },
    onSaved: (values) => onSaved(idFor(values.customerId)),
  });
}
