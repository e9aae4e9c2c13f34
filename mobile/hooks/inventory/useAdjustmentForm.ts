import { fields, stockLevelId, type Adjustment, type Branch, type Payload, type Product } from '@butcher/domain';
import { z } from 'zod';
import { saveCommand, syncNow } from '@/services/core/openBooks';
import type { SaveResult } from '@/services/sync/syncEngine';
import { useBooksStore } from '@/stores/booksStore';
import { typedQty } from '@/utils/formFields';
import { useNewId } from '../core/useSave';
import { useSavingForm, type SavingForm } from '../core/useSavingForm';
import { useShop } from '../core/useShop';
import { useBranchChoice } from '../core/useStage';

export type AdjustmentKind = Adjustment['kind'];
type TypedAdjustment = { qty: string; reason: string; toBranchId: string; photoFileId: string | null };

export function useOtherBranches(): Branch[] {
  const { branch } = useShop();
  return useBranchChoice().branches.filter(({ id }) => id !== branch.id);
}

export function useAdjustmentKinds(): AdjustmentKind[] {
  const { isOwner } = useShop();
  const hasOtherBranch = useOtherBranches().length > 0;
  if (!isOwner) return ['waste'];
  return hasOtherBranch ? ['waste', 'count', 'transfer'] : ['waste', 'count'];
}

/** `qty` is what is on the shelf. The books take the difference, which is only right against a fresh pull. */
async function saveCount(counted: Payload<'stock.count'>): Promise<SaveResult> {
  if (!(await syncNow())) return { ok: false, failure: { code: 'NO_CONNECTION' } };
  const levelId = stockLevelId(counted.branchId, counted.productId);
  const onHandQty = useBooksStore.getState().books?.tables.stockLevels.rows.get(levelId)?.qty ?? 0;
  return saveCommand('stock.count', { ...counted, qty: counted.qty - onHandQty });
}

export function useAdjustmentForm(
  kind: AdjustmentKind,
  product: Product,
  onSaved: () => void,
): SavingForm<TypedAdjustment> {
  const { branch } = useShop();
  const [firstOther, secondOther] = useOtherBranches();
  const id = useNewId();
  return useSavingForm({
    schema: z.object({
      qty: typedQty(product.unit, kind === 'count' ? fields.qtyOrZero : fields.qty),
      reason: fields.reason,
      toBranchId: kind === 'transfer' ? fields.id : z.string(),
      photoFileId: z.string().nullable(),
    }),
    defaults: { qty: '', reason: '', toBranchId: firstOther && !secondOther ? firstOther.id : '', photoFileId: null },
    save({ qty, reason, toBranchId, photoFileId }) {
      const adjustment = { id, branchId: branch.id, productId: product.id, qty, reason };
      if (kind === 'count') return saveCount(adjustment);
      if (kind === 'transfer') return saveCommand('stock.transfer', { ...adjustment, toBranchId });
      return saveCommand('stock.waste', { ...adjustment, photoFileId });
    },
    onSaved,
  });
}
