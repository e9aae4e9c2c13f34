import { fields, refundFor, TENDER_METHODS, type Sale, type Shift, type TenderMethod } from '@butcher/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { t } from '@/locales';
import { saveCommand } from '@/services/core/openBooks';
import { isolate } from '@/utils/format';
import { blankOr, typedQty } from '@/utils/formFields';
import { useNewId } from '../core/useSave';
import { useSavingForm, type SavingForm } from '../core/useSavingForm';
import { useShop } from '../core/useShop';
import { useNamedLines, type NamedLine } from './useSaleWording';

export type TypedReturn = {
  lines: Record<string, { qty: string; goesTo: 'restock' | 'waste' }>;
  method: TenderMethod;
  reason: string;
};
export type ReturnableLine = NamedLine & { leftQty: number };

interface ReturnForm {
  form: SavingForm<TypedReturn>;
  lines: ReturnableLine[];
  methods: TenderMethod[];
  refundMinor: number;
  /** No line has a quantity, which is the fault of no one field. */
  nothingChosen: boolean;
}

export function useReturnForm(found: Sale, shift: Shift, onSaved: (refundMinor: number) => void): ReturnForm {
  const { formats } = useShop();
  const id = useNewId();
  // The books show this very return while it is being saved, and the form must not change under it.
  const [sale] = useState(found);
  const lines = useNamedLines(sale)
    .map((line) => ({ ...line, leftQty: line.qty - line.returnedQty }))
    .filter((line) => line.leftQty > 0);

  const lineSchema = ({
    unit,
    leftQty,
    name,
  }: ReturnableLine): z.ZodType<{ qty: number | null; goesTo: string }, TypedReturn['lines'][string]> =>
    z.object({
      qty: blankOr(typedQty(unit, fields.qtyOrZero)).refine(
        (qty) => (qty ?? 0) <= leftQty,
        t('failures.RETURN_EXCEEDS_SALE', { leftQty: formats.qty(leftQty, unit), product: isolate(name) }),
      ),
      goesTo: z.enum(['restock', 'waste']),
    });
  const wantedSchema = z
    .object(Object.fromEntries(lines.map((line) => [line.id, lineSchema(line)])))
    .transform((typed) =>
      Object.entries(typed).flatMap(([saleLineId, { qty, goesTo }]) =>
        qty ? [{ saleLineId, qty, restock: goesTo === 'restock' }] : [],
      ),
    );

  const form = useSavingForm({
    schema: z.object({
      lines: wantedSchema.refine((wanted) => wanted.length > 0),
      method: z.enum(TENDER_METHODS),
      reason: fields.reason,
    }),
    defaults: {
      lines: Object.fromEntries(lines.map((line) => [line.id, { qty: '', goesTo: 'restock' as const }])),
      method: sale.method,
      reason: '',
    },
    save: (values) =>
      saveCommand('sale.return', { id, saleId: sale.id, shiftId: shift.id, ...values }, [
        { collection: 'sales', row: found },
      ]),
    onSaved: (values) => onSaved(refundFor(sale, values.lines)),
  });

  const wanted = wantedSchema.safeParse(useWatch({ control: form.control, name: 'lines' })).data;
  return {
    form,
    lines,
    methods: TENDER_METHODS.filter((method) => method !== 'credit' || sale.customerId),
    refundMinor: refundFor(sale, wanted ?? []),
    nothingChosen: form.formState.isSubmitted && wanted?.length === 0,
  };
}
