import { implausibleHeadWeightG, type AnimalType, type BatchCut, type SlaughterBatch } from '@butcher/domain';
import { useMemo } from 'react';
import { saveCommand } from '@/services/core/openBooks';
import { newId } from '@/services/device/newId';
import { qtyText, type Formats } from '@/utils/format';
import { useRows, useTable } from '../core/useBooks';
import { newestFirst } from '../core/useHistory';
import { useShop } from '../core/useShop';
import { batchSchema, type TypedBatch } from './batchSchema';
import { isBlankLine, typedLine } from './cutLines';
import { useDraftForm, type DraftForm } from '../core/useDraftForm';

type CutLists = Pick<TypedBatch, 'cuts' | 'byProducts'>;

function listsOf(cuts: (Pick<BatchCut, 'productId' | 'byProduct'> & Partial<BatchCut>)[]): CutLists {
  const linesWhere = (byProduct: boolean): TypedBatch['cuts'] =>
    cuts.filter((cut) => cut.byProduct === byProduct).map((cut) => typedLine(cut.productId, cut.weightG, cut.pieces));
  return { cuts: linesWhere(false), byProducts: linesWhere(true) };
}

function retyped(batch: SlaughterBatch, formats: Formats): TypedBatch {
  const { branchId, supplierId, animalType, photoFileId, notes } = batch;
  return {
    ...{ id: newId(), branchId, supplierId, animalType, photoFileId, notes, voidReason: '' },
    headCount: String(batch.headCount),
    liveWeightG: qtyText(batch.liveWeightG, 'kg'),
    carcassWeightG: qtyText(batch.carcassWeightG, 'kg'),
    costMinor: formats.amountText(batch.costMinor),
    ...listsOf(batch.cuts),
  };
}

export type BatchForm = DraftForm<TypedBatch> & {
  chooseAnimal(animalType: AnimalType): void;
  /** The weight per head to ask about, if the form could otherwise be saved. */
  doubtfulHeadG(): number | null;
};

/** A new batch, or one filled in from the batch that it replaces. */
export function useBatchForm(replaced: SlaughterBatch | undefined, onSaved: (id: string) => void): BatchForm {
  const { branch, formats } = useShop();
  const products = useTable('products');
  const cutLists = useTable('cutLists');
  const batches = useRows('batches');
  const needsReason = replaced?.status === 'completed';
  const schema = useMemo(
    () => batchSchema(products.rows, formats.decimals, needsReason),
    [products, formats, needsReason],
  );

  const lastCutsOf = (animalType: AnimalType): CutLists =>
    listsOf(
      cutLists.rows.get(animalType)?.cuts.filter((cut) => products.rows.get(cut.productId)?.archived === false) ?? [],
    );

  function blank(): TypedBatch {
    const animalType = [...batches].sort(newestFirst)[0]?.animalType ?? 'sheep';
    return {
      ...{ id: newId(), branchId: branch.id, supplierId: '', animalType, headCount: '1' },
      ...{ liveWeightG: '', carcassWeightG: '', costMinor: '', photoFileId: null, notes: '' },
      ...lastCutsOf(animalType),
    };
  }

  const form = useDraftForm({
    draftName: `batch/${replaced?.id ?? branch.id}`,
    collection: 'batches',
    schema,
    fresh: () => (replaced ? retyped(replaced, formats) : blank()),
    save: (batch) =>
      saveCommand(
        'batch.record',
        { ...batch, replacesId: replaced?.id },
        replaced && [{ collection: 'batches', row: replaced }],
      ),
    onSaved,
  });

  return {
    ...form,
    chooseAnimal(animalType) {
      const { cuts, byProducts } = form.getValues();
      form.setValue('animalType', animalType, { shouldDirty: true });
      // Weights that were typed are never swapped away.
      if (![...cuts, ...byProducts].every(isBlankLine)) return;
      const lists = lastCutsOf(animalType);
      form.setValue('cuts', lists.cuts);
      form.setValue('byProducts', lists.byProducts);
    },
    doubtfulHeadG() {
      const { data: batch } = schema.safeParse(form.getValues());
      return batch ? implausibleHeadWeightG(batch) : null;
    },
  };
}
