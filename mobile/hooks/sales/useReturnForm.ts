import {
  fields,
  splitRefund,
  TILL_METHODS,
  type Party,
  type Sale,
  type Shift,
  type Tender,
  type TillMethod,
} from '@butcher/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { saveCommand } from '@/services/core/openBooks';
import { isolate } from '@/utils/format';
import { blankOr, typedQty } from '@/utils/formFields';
import { useRow } from '../core/useBooks';
import { useNewId } from '../core/useSave';
import { useSavingForm, type SavingForm } from '../core/useSavingForm';
import { useShop } from '../core/useShop';
import { useSteady } from '../core/useSteady';
import { useNamedLines, type NamedLine } from './useSaleWording';

type RefundWay = TillMethod | 'asPaid';

export type TypedReturn = {
  lines: Record<string, { qty: string; goesTo: 'restock' | 'waste' }>;
  method: RefundWay;
  reason: string;
};
export type ReturnableLine = NamedLine & { leftQty: number };

interface ReturnForm {
  form: SavingForm<TypedReturn>;
  lines: ReturnableLine[];
  customer: Party | undefined;
  /** Empty while nothing that was really paid goes back. */
  ways: RefundWay[];
  refunds: Tender[];
  /** No line has a quantity, which is the fault of no one field. */
  nothingChosen: boolean;
}

export function useReturnForm(
  found: Sale,
  shift: Shift,
  onSaved: (refunds: Tender[], taken: { id: string; sale: Sale }) => void,
): ReturnForm {
  const { t } = useTranslation();
  const { formats, settings } = useShop();
  const id = useNewId();
  // The books show this very return while it is being saved, and the form must not change under it.
  const [saving, setSaving] = useState(false);
  const sale = useSteady(found, saving);
  const customer = useSteady(useRow('customers', sale.customerId), saving);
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

  const owedMinor = customer?.balanceMinor ?? 0;
  const methodOf = (way: RefundWay): TillMethod | undefined => (way === 'asPaid' ? undefined : way);
  const split = (wanted: z.output<typeof wantedSchema>, way: RefundWay): Tender[] =>
    splitRefund(sale, wanted, { owedMinor, cashStepMinor: settings.cashStepMinor, method: methodOf(way) });

  const form = useSavingForm({
    schema: z.object({
      lines: wantedSchema.refine((wanted) => wanted.length > 0),
      method: z.enum(['asPaid', ...TILL_METHODS]),
      reason: fields.reason,
    }),
    defaults: {
      lines: Object.fromEntries(lines.map((line) => [line.id, { qty: '', goesTo: 'restock' as const }])),
      method: 'asPaid' as RefundWay,
      reason: '',
    },
    async save({ lines: wanted, method, reason }) {
      const returned = {
        id,
        saleId: sale.id,
        shiftId: shift.id,
        lines: wanted,
        reason,
        refunds: split(wanted, method),
      };
      setSaving(true);
      const result = await saveCommand('sale.return', returned, [{ collection: 'sales', row: sale }]);
      setSaving(result.ok);
      return result;
    },
    onSaved: (values) => onSaved(split(values.lines, values.method), { id, sale }),
  });

  const [typedLines, way] = useWatch({ control: form.control, name: ['lines', 'method'] });
  const wanted = wantedSchema.safeParse(typedLines).data;
  const anyWasPaid = split(wanted ?? [], 'card').some(({ method }) => method === 'card');
  return {
    form,
    lines,
    customer,
    ways: anyWasPaid ? ['asPaid', ...TILL_METHODS.filter((method) => method !== 'credit' || customer)] : [],
    refunds: wanted?.length ? split(wanted, way) : [],
    nothingChosen: form.formState.isSubmitted && wanted?.length === 0,
  };
}
