import { fields, LONGEST_COUNT_MS } from '@butcher/domain';
import { useEffect } from 'react';
import { z } from 'zod';
import { saveCommand, shopTime } from '@/services/core/openBooks';
import { newId } from '@/services/device/newId';
import { useTable } from '../core/useBooks';
import { useDraftForm, type DraftForm } from '../core/useDraftForm';
import { useShop } from '../core/useShop';
import { useStockedProducts } from '../products/useProducts';
import { WHOLE_FORM } from '../slaughter/batchSchema';
import { isBlankLine, type TypedLine } from '../slaughter/cutLines';
import { sheetLines, sheetSchema } from './stockSheet';

/** `countedAt` holds, by product, when its figure was begun: what the tills sell after that is not missing. */
type TypedCount = { id: string; lines: TypedLine[]; countedAt: Record<string, string | null> };

export function useCountSheet(onSaved: (id: string) => void): DraftForm<TypedCount> {
  const branchId = useShop().branch.id;
  const stock = useStockedProducts();
  const products = useTable('products').rows;
  const form = useDraftForm({
    draftName: `count/${branchId}`,
    collection: 'takes',
    schema: z
      .object({
        id: fields.id,
        lines: sheetSchema(products, fields.qtyOrZero),
        countedAt: z.record(z.string(), z.string().nullable()),
      })
      .refine(({ lines }) => lines.length > 0, WHOLE_FORM),
    fresh: (): TypedCount => ({ id: newId(), lines: sheetLines(stock), countedAt: {} }),
    refresh(draft) {
      const oldest = new Date(Date.parse(shopTime()) - LONGEST_COUNT_MS).toISOString();
      const current = Object.entries(draft.countedAt).filter(([, at]) => at && at > oldest);
      const countedAt = Object.fromEntries(current);
      return {
        ...draft,
        countedAt,
        lines: sheetLines(
          stock,
          draft.lines.filter(({ productId }) => productId in countedAt),
        ),
      };
    },
    save: ({ id, lines, countedAt }) =>
      saveCommand('stock.take', {
        id,
        branchId,
        lines: lines.map(({ productId, qty }) => ({ productId, countedQty: qty, countedAt: countedAt[productId] })),
      }),
    onSaved,
  });

  const { subscribe, getValues, setValue } = form;
  useEffect(() => {
    function noteTime(index: number): void {
      const line = getValues(`lines.${index}`);
      const field = `countedAt.${line.productId}` as const;
      if (isBlankLine(line) === !!getValues(field)) setValue(field, isBlankLine(line) ? null : shopTime());
    }
    return subscribe({
      formState: { values: true },
      callback({ name }) {
        const [list, index] = name?.split('.') ?? [];
        // After the key is drawn.
        if (list === 'lines' && index) setTimeout(() => noteTime(Number(index)));
      },
    });
  }, [subscribe, getValues, setValue]);
  return form;
}
