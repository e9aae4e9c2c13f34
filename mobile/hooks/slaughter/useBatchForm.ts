import {
  implausibleHeadWeightG,
  type AnimalType,
  type BatchCut,
  type SlaughterBatch,
  type Write,
} from '@butcher/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { saveCommand, shopTime } from '@/services/core/openBooks';
import { newId } from '@/services/device/newId';
import { qtyText, type Formats } from '@/utils/format';
import { useRows, useTable } from '../core/useBooks';
import { useDating } from '../core/useDating';
import { useDraftForm, type DraftForm } from '../core/useDraftForm';
import { newestFirst } from '../core/useHistory';
import { doubt } from '../core/useQuestion';
import { useShop } from '../core/useShop';
import { batchSchema, type TypedBatch } from './batchSchema';
import { isBlankLine, typedLine } from './cutLines';

type CutLists = Pick<TypedBatch, 'cuts' | 'byProducts'>;

function listsOf(cuts: (Pick<BatchCut, 'productId' | 'byProduct'> & Partial<BatchCut>)[]): CutLists {
  const linesWhere = (byProduct: boolean): TypedBatch['cuts'] =>
    cuts.filter((cut) => cut.byProduct === byProduct).map((cut) => typedLine(cut.productId, cut.weightG, cut.pieces));
  return { cuts: linesWhere(false), byProducts: linesWhere(true) };
}

function retyped(batch: SlaughterBatch, formats: Formats): TypedBatch {
  const { branchId, day, supplierId, animalType, photoFileId, notes } = batch;
  return {
    ...{ id: newId(), branchId, day, supplierId, animalType, photoFileId, notes, voidReason: '' },
    headCount: String(batch.headCount),
    liveWeightG: qtyText(batch.liveWeightG, 'kg'),
    carcassWeightG: qtyText(batch.carcassWeightG, 'kg'),
    costMinor: formats.amountText(batch.costMinor),
    ...listsOf(batch.cuts),
  };
}

export type BatchForm = DraftForm<TypedBatch> & { chooseAnimal(animalType: AnimalType): void };

/** A new batch, or one filled in from the batch that it replaces. */
export function useBatchForm(replaced: SlaughterBatch | undefined, onSaved: (id: string) => void): BatchForm {
  const { t } = useTranslation();
  const { branch, formats } = useShop();
  const products = useTable('products');
  const cutLists = useTable('cutLists');
  const batches = useRows('batches');
  const { today, timeOf } = useDating();
  const needsReason = replaced?.status === 'completed';
  const schema = useMemo(
    () => batchSchema(products.rows, formats.decimals, needsReason, today),
    [products, formats, needsReason, today],
  );

  const lastCutsOf = (animalType: AnimalType): CutLists =>
    listsOf(
      cutLists.rows.get(animalType)?.cuts.filter((cut) => products.rows.get(cut.productId)?.archived === false) ?? [],
    );

  function blank(): TypedBatch {
    const animalType = [...batches].sort(newestFirst)[0]?.animalType ?? 'sheep';
    return {
      ...{ id: newId(), branchId: branch.id, day: today, supplierId: '', animalType, headCount: '1' },
      ...{ liveWeightG: '', carcassWeightG: '', costMinor: '', photoFileId: null, notes: '' },
      ...lastCutsOf(animalType),
    };
  }

  const form = useDraftForm({
    draftName: `batch/${replaced?.id ?? branch.id}`,
    collection: 'batches',
    schema,
    fresh: () => (replaced ? retyped(replaced, formats) : blank()),
    async save({ day, ...batch }, ask) {
      const headG = implausibleHeadWeightG(batch);
      if (headG !== null) {
        const animal = t(`common.animals.${batch.animalType}`);
        await ask(
          doubt(t('batches.doubtfulWeight', { weight: formats.weight(headG), animal }), t('common.saveAnyway')),
        );
      }

      // A correction keeps its moment, unless its day or its branch is what was wrong.
      const at = day === replaced?.day ? replaced.createdAt : undefined;
      const place = { branchIds: [batch.branchId], productIds: batch.cuts.map((cut) => cut.productId) };
      const stays = at && batch.branchId === replaced?.branchId;
      const time = stays ? undefined : await timeOf({ happening: 'delivery', day, at, ...place }, ask);
      const happenedAt = time ?? (replaced && !stays ? shopTime() : undefined);
      const lookedUp: Write[] | undefined = replaced && [{ collection: 'batches', row: replaced }];
      return saveCommand('batch.record', { ...batch, replacesId: replaced?.id, happenedAt }, lookedUp);
    },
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
  };
}
