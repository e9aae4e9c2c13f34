import { fields, implausibleConversion } from '@butcher/domain';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { saveCommand } from '@/services/core/openBooks';
import { newId } from '@/services/device/newId';
import { useTable } from '../core/useBooks';
import { useDating } from '../core/useDating';
import { useDraftForm, type DraftForm } from '../core/useDraftForm';
import { doubt } from '../core/useQuestion';
import { useShop } from '../core/useShop';
import { WHOLE_FORM } from './batchSchema';
import { linesSchema, type TypedLine, type WeighedLine } from './cutLines';

export type TypedConversion = { id: string; branchId: string; day: string; inputs: TypedLine[]; outputs: TypedLine[] };

const moved = (lines: WeighedLine[]): { productId: string; qty: number }[] =>
  lines.map(({ product, qty }) => ({ productId: product.id, qty }));

export function useConversionForm(onSaved: (id: string) => void): DraftForm<TypedConversion> {
  const { t } = useTranslation();
  const { branch, formats } = useShop();
  const branchId = branch.id;
  const { today, daySchema, timeOf } = useDating();
  const goods = linesSchema(useTable('products').rows, false);
  return useDraftForm({
    draftName: `conversion/${branchId}`,
    collection: 'conversions',
    schema: z
      .object({ id: fields.id, branchId: fields.id, day: daySchema, inputs: goods, outputs: goods })
      .refine(({ inputs, outputs }) => inputs.length > 0 && outputs.length > 0, WHOLE_FORM),
    fresh: (): TypedConversion => ({ id: newId(), branchId, day: today, inputs: [], outputs: [] }),
    async save({ day, inputs, outputs, ...conversion }, ask) {
      const weights = implausibleConversion(inputs, outputs);
      if (weights) {
        const figures = { taken: formats.weight(weights.inG), made: formats.weight(weights.outG) };
        await ask(doubt(t('conversions.doubtful', figures), t('common.saveAnyway')));
      }
      const productIds = [...inputs, ...outputs].map(({ product }) => product.id);
      const happenedAt = await timeOf({ happening: 'move', day, branchIds: [branchId], productIds }, ask);
      return saveCommand('stock.convert', {
        ...conversion,
        inputs: moved(inputs),
        outputs: moved(outputs),
        happenedAt,
      });
    },
    onSaved,
  });
}
