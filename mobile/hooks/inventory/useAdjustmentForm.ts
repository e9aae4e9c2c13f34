import { compareText, fields, type Adjustment, type Branch, type Product } from '@butcher/domain';
import { z } from 'zod';
import { saveCommand } from '@/services/core/openBooks';
import { blankOr, typedNumber, typedQty } from '@/utils/formFields';
import { useRows } from '../core/useBooks';
import { useDating } from '../core/useDating';
import { useNewId } from '../core/useSave';
import { useSavingForm, type SavingForm } from '../core/useSavingForm';
import { useShop } from '../core/useShop';

export type AdjustmentKind = Adjustment['kind'];
type TypedAdjustment = Record<'qty' | 'reason' | 'toBranchId' | 'day' | 'unitCostMinor', string> & {
  photoFileId: string | null;
};

export function useOtherBranches(): Branch[] {
  const { branch } = useShop();
  return useRows('branches')
    .filter(({ id, archived }) => id !== branch.id && !archived)
    .sort((a, b) => compareText(a.name, b.name));
}

export function useAdjustmentKinds(): AdjustmentKind[] {
  const { can } = useShop();
  const hasOtherBranch = useOtherBranches().length > 0;
  if (!can('handleStock')) return ['waste'];
  return hasOtherBranch ? ['waste', 'count', 'transfer'] : ['waste', 'count'];
}

export function useAdjustmentForm(
  kind: AdjustmentKind,
  product: Product,
  onSaved: () => void,
): SavingForm<TypedAdjustment> {
  const { branch, formats } = useShop();
  const { today, daySchema, timeOf } = useDating();
  const [firstOther, secondOther] = useOtherBranches();
  const id = useNewId();
  return useSavingForm({
    schema: z.object({
      qty: typedQty(product.unit, kind === 'count' ? fields.qtyOrZero : fields.qty),
      reason: fields.reason,
      toBranchId: kind === 'transfer' ? fields.id : z.string(),
      day: daySchema,
      unitCostMinor: blankOr(typedNumber(formats.decimals, fields.money)),
      photoFileId: z.string().nullable(),
    }),
    defaults: {
      qty: '',
      reason: '',
      day: today,
      unitCostMinor: '',
      toBranchId: firstOther && !secondOther ? firstOther.id : '',
      photoFileId: null,
    },
    async save({ qty, reason, toBranchId, day, unitCostMinor, photoFileId }, ask) {
      const adjustment = { id, branchId: branch.id, productId: product.id, reason };
      if (kind === 'count') return saveCommand('stock.count', { ...adjustment, countedQty: qty, unitCostMinor });

      const branchIds = kind === 'transfer' ? [branch.id, toBranchId] : [branch.id];
      const happening = kind === 'transfer' ? 'move' : 'waste';
      const happenedAt = await timeOf({ happening, day, branchIds, productIds: [product.id] }, ask);
      return kind === 'transfer'
        ? saveCommand('stock.transfer', { ...adjustment, qty, toBranchId, happenedAt })
        : saveCommand('stock.waste', { ...adjustment, qty, photoFileId, happenedAt });
    },
    onSaved,
  });
}
