import { fields } from '@butcher/domain';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { saveCommand } from '@/services/core/openBooks';
import { newId } from '@/services/device/newId';
import { useTable } from '../core/useBooks';
import { useDating } from '../core/useDating';
import { useDraftForm, type DraftForm } from '../core/useDraftForm';
import { useShop } from '../core/useShop';
import { useStockedProducts } from '../products/useProducts';
import { WHOLE_FORM } from '../slaughter/batchSchema';
import type { TypedLine } from '../slaughter/cutLines';
import { sheetLines, sheetSchema } from './stockSheet';
import { useOtherBranches } from './useAdjustmentForm';

type TypedLoad = { id: string; toBranchId: string; day: string; reason: string; lines: TypedLine[] };

export function useVanForm(onSaved: (id: string) => void): DraftForm<TypedLoad> {
  const { t } = useTranslation();
  const branchId = useShop().branch.id;
  const { today, daySchema, timeOf } = useDating();
  const [firstOther, secondOther] = useOtherBranches();
  const stock = useStockedProducts();
  const products = useTable('products').rows;
  return useDraftForm({
    draftName: `van/${branchId}`,
    collection: 'vanLoads',
    schema: z
      .object({
        id: fields.id,
        toBranchId: fields.id,
        day: daySchema,
        reason: fields.reason,
        lines: sheetSchema(products, fields.qty),
      })
      .refine(({ lines }) => lines.length > 0, WHOLE_FORM),
    fresh: (): TypedLoad => ({
      id: newId(),
      toBranchId: firstOther && !secondOther ? firstOther.id : '',
      day: today,
      reason: t('van.usualReason'),
      lines: sheetLines(stock),
    }),
    refresh: (draft) => ({ ...draft, lines: sheetLines(stock, draft.lines) }),
    async save({ day, ...load }, ask) {
      const productIds = load.lines.map(({ productId }) => productId);
      const happenedAt = await timeOf(
        { happening: 'move', day, branchIds: [branchId, load.toBranchId], productIds },
        ask,
      );
      return saveCommand('stock.send', { ...load, branchId, happenedAt });
    },
    onSaved,
  });
}
