import { addDays, fields, linesOf, UNITS, type Order, type Unit } from '@butcher/domain';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { saveCommand } from '@/services/core/openBooks';
import { qtyText } from '@/utils/format';
import { typedQty } from '@/utils/formFields';
import { useTable } from '../core/useBooks';
import { useNewId } from '../core/useSave';
import { useSavingForm, type SavingForm } from '../core/useSavingForm';
import { useShop, useToday } from '../core/useShop';

export type TypedOrder = Record<'customerId' | 'dueDay' | 'note', string> & {
  lines: { productId: string; unit: Unit; qty: string }[];
};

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
  const { id = newId, branchId = branch.id } = order ?? {};
  const [byWeight, byPiece] = UNITS.map((unit) =>
    z.object({ productId: fields.id, unit: z.literal(unit), qty: typedQty(unit) }),
  );
  const lines = order?.lines.map(({ productId, qty }) => {
    const unit = products.get(productId)?.unit ?? 'kg';
    return { productId, unit, qty: qtyText(qty, unit) };
  });
  return useSavingForm({
    schema: z.object({
      customerId: fields.id,
      dueDay: fields.day.refine((day) => day >= today || day === order?.dueDay, t('orders.pastDay')),
      lines: linesOf(z.discriminatedUnion('unit', [byWeight!, byPiece!])),
      note: fields.note,
    }),
    defaults: {
      customerId: order?.customerId ?? customerId,
      dueDay: order?.dueDay ?? addDays(today, 1),
      lines: lines ?? [],
      note: order?.note ?? '',
    },
    save: (values) => saveCommand('order.save', { id, branchId, ...values }),
    onSaved: () => onSaved(id),
  });
}
