import { fields } from '@butcher/domain';
import { z } from 'zod';
import { saveCommand } from '@/services/core/openBooks';
import { newId } from '@/services/device/newId';
import { useTable } from '../core/useBooks';
import { useDating } from '../core/useDating';
import { useShop } from '../core/useShop';
import { WHOLE_FORM } from './batchSchema';
import { linesSchema, type TypedLine } from './cutLines';
import { useDraftForm, type DraftForm } from '../core/useDraftForm';

export type TypedConversion = { id: string; branchId: string; day: string; inputs: TypedLine[]; outputs: TypedLine[] };

export function useConversionForm(onSaved: (id: string) => void): DraftForm<TypedConversion> {
  const branchId = useShop().branch.id;
  const { today, daySchema, timeOf } = useDating();
  const goods = linesSchema(useTable('products').rows, false).transform((lines) =>
    lines.map(({ product, qty }) => ({ productId: product.id, qty })),
  );
  return useDraftForm({
    draftName: `conversion/${branchId}`,
    collection: 'conversions',
    schema: z
      .object({ id: fields.id, branchId: fields.id, day: daySchema, inputs: goods, outputs: goods })
      .refine(({ inputs, outputs }) => inputs.length > 0 && outputs.length > 0, WHOLE_FORM),
    fresh: (): TypedConversion => ({ id: newId(), branchId, day: today, inputs: [], outputs: [] }),
    async save({ day, ...conversion }, ask) {
      const productIds = [...conversion.inputs, ...conversion.outputs].map(({ productId }) => productId);
      const happenedAt = await timeOf({ happening: 'move', day, branchIds: [branchId], productIds }, ask);
      return saveCommand('stock.convert', { ...conversion, happenedAt });
    },
    onSaved,
  });
}
