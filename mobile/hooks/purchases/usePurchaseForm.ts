import { fields, linesOf, perUnit, sumBy, UNITS, type Unit } from '@butcher/domain';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { saveCommand } from '@/services/core/openBooks';
import { typedNumber, typedQty } from '@/utils/formFields';
import { useNewId } from '../core/useSave';
import { useSavingForm, type SavingForm } from '../core/useSavingForm';
import { useShop } from '../core/useShop';

type TypedLine = { productId: string; unit: Unit; qty: string; costMinor: string };
export type TypedPurchase = { supplierId: string | null; lines: TypedLine[] };

interface PurchaseEntry {
  form: SavingForm<TypedPurchase>;
  /** Each line's cost per kilogram or piece, once both its figures can be read. */
  unitCostsMinor: (number | undefined)[];
  totalMinor: number;
}

/** Goods bought ready to sell. Opening stock is a purchase from nobody. */
export function usePurchaseForm(opening: boolean, supplierId: string | null, onSaved: () => void): PurchaseEntry {
  const { branch, formats } = useShop();
  const id = useNewId();
  const cost = typedNumber(formats.decimals, fields.money);
  const [byWeight, byPiece] = UNITS.map((unit) =>
    z.object({ productId: fields.id, unit: z.literal(unit), qty: typedQty(unit), costMinor: cost }),
  );
  const line = z.discriminatedUnion('unit', [byWeight!, byPiece!]);
  const defaults: TypedPurchase = { supplierId, lines: [] };

  const form = useSavingForm({
    schema: z.object({ supplierId: opening ? z.null() : fields.id, lines: linesOf(line) }),
    defaults,
    save: (purchase) => saveCommand('purchase.record', { id, branchId: branch.id, ...purchase }),
    onSaved,
  });

  const lines = useWatch({ control: form.control, name: 'lines' });
  return {
    form,
    unitCostsMinor: lines.map((typed) => {
      const { data } = line.safeParse(typed);
      return data && perUnit(data.costMinor, data.qty, data.unit);
    }),
    totalMinor: sumBy(lines, (typed) => cost.safeParse(typed.costMinor).data ?? 0),
  };
}
