import { fields, linesOf, netCost, perUnit, sumBy, type Unit } from '@butcher/domain';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { saveCommand } from '@/services/core/openBooks';
import { newId } from '@/services/device/newId';
import { byUnit, typedNumber, typedQty, typedVat } from '@/utils/formFields';
import { useTable } from '../core/useBooks';
import { useDating } from '../core/useDating';
import { useDraftForm, type DraftForm } from '../core/useDraftForm';
import { useShop } from '../core/useShop';

type TypedLine = { productId: string; unit: Unit; qty: string; costMinor: string; vatMinor?: string };
export type TypedPurchase = { id: string; day: string; supplierId: string | null; lines: TypedLine[] };

interface PurchaseEntry {
  form: DraftForm<TypedPurchase>;
  /** Each line's cost per kilogram or piece without its VAT, once both its figures can be read. */
  unitCostsMinor: (number | undefined)[];
  totalMinor: number;
}

/** Goods bought ready to sell. */
export function usePurchaseForm(supplierId: string | null, onSaved: () => void): PurchaseEntry {
  const { branch, formats } = useShop();
  const { today, daySchema, timeOf } = useDating();
  const products = useTable('products').rows;
  // 20 typed as kilograms must not become 20,000 pieces.
  const stillFits = ({ productId, unit }: TypedLine): boolean => products.get(productId)?.unit === unit;
  const cost = typedNumber(formats.decimals, fields.money);
  const line = byUnit((unit) => ({
    productId: fields.id,
    qty: typedQty(unit),
    costMinor: cost,
    vatMinor: typedVat(formats.decimals).optional(),
  }));

  const form = useDraftForm({
    // One begun on a supplier's page must not open on another's.
    draftName: `purchase/${branch.id}/${supplierId ?? ''}`,
    collection: 'purchases',
    schema: z.object({
      id: fields.id,
      day: daySchema,
      supplierId: fields.id,
      lines: linesOf(line),
    }),
    fresh: (): TypedPurchase => ({ id: newId(), day: today, supplierId, lines: [] }),
    refresh: (draft) => ({ ...draft, lines: draft.lines.filter(stillFits) }),
    async save({ day, ...purchase }, ask) {
      const productIds = purchase.lines.map(({ productId }) => productId);
      const happenedAt = await timeOf({ happening: 'delivery', day, branchIds: [branch.id], productIds }, ask);
      return saveCommand('purchase.record', { branchId: branch.id, ...purchase, happenedAt });
    },
    onSaved,
  });

  const lines = useWatch({ control: form.control, name: 'lines' });
  return {
    form,
    unitCostsMinor: lines.map((typed) => {
      const { data } = line.safeParse(typed);
      return data && perUnit(netCost(data), data.qty, data.unit);
    }),
    totalMinor: sumBy(lines, (typed) => cost.safeParse(typed.costMinor).data ?? 0),
  };
}
