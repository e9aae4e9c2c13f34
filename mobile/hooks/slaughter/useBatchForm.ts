import type { AnimalType, BatchCut, Lot, SlaughterBatch, Write } from '@butcher/domain';
import { useMemo } from 'react';
import { saveCommand, shopTime } from '@/services/core/openBooks';
import { newId } from '@/services/device/newId';
import { qtyText, type Formats } from '@/utils/format';
import { useRows, useTable } from '../core/useBooks';
import { useDating } from '../core/useDating';
import { useDraft } from '../core/useDraft';
import { useDraftForm, type DraftForm } from '../core/useDraftForm';
import { newestFirst } from '../core/useHistory';
import { useShop } from '../core/useShop';
import { useOpenDrawers } from '../shifts/useOpenDrawers';
import { PAY_LATER, type TypedBill } from './animalBill';
import { batchSchema, type TypedBatch } from './batchSchema';
import { isBlankLine, typedLine } from './cutLines';
import { doubtHeadWeight } from './doubtHeadWeight';
import { usePen } from './usePen';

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
    lotId: batch.lotId ?? '',
    costBasis: 'total',
    costMinor: batch.lotId ? '' : formats.amountText(batch.costMinor),
    vatMinor: batch.vatMinor ? formats.amountText(batch.vatMinor) : '',
    paidFrom: PAY_LATER,
    ...listsOf(batch.cuts),
  };
}

export type BatchForm = DraftForm<TypedBatch> & {
  chooseAnimal(animalType: AnimalType): void;
  chooseLot(lot: Lot | null): void;
};

type Habits = Pick<TypedBill, 'costBasis' | 'paidFrom'>;

/** A new batch, begun as the last one was or from the lot `fromLotId`, or one filled in from the batch that it replaces. */
export function useBatchForm(
  replaced: SlaughterBatch | undefined,
  fromLotId: string | undefined,
  onSaved: (id: string) => void,
): BatchForm {
  const { branch, formats, can } = useShop();
  const pen = usePen();
  const drawers = useOpenDrawers();
  const [habits, setHabits] = useDraft<Habits>('batchHabits');
  const products = useTable('products');
  const cutLists = useTable('cutLists');
  const batches = useRows('batches');
  const { today, timeOf } = useDating();
  const needsReason = replaced?.status === 'completed';
  const schema = useMemo(
    () => batchSchema(products.rows, formats.decimals, needsReason, today, drawers),
    [products, formats, needsReason, today, drawers],
  );

  const lastCutsOf = (animalType: AnimalType): CutLists =>
    listsOf(
      cutLists.rows.get(animalType)?.cuts.filter((cut) => products.rows.get(cut.productId)?.archived === false) ?? [],
    );

  function blank(): TypedBatch {
    const [last] = batches.filter(({ status }) => status === 'completed').sort(newestFirst);
    const lot = pen.find((penned) => penned.lot.id === (fromLotId ?? last?.lotId))?.lot;
    const animalType = (lot ?? last)?.animalType ?? 'sheep';
    const supplierId = last?.lotId ? '' : (last?.supplierId ?? '');
    // If it names a drawer that has closed since, nothing is chosen and the form asks.
    const paidFrom = can('manageAccounts') ? (habits?.paidFrom ?? PAY_LATER) : PAY_LATER;
    return {
      ...{ id: newId(), branchId: branch.id, day: today, supplierId, lotId: lot?.id ?? '', animalType, headCount: '1' },
      ...{ costBasis: habits?.costBasis ?? 'total', costMinor: '', vatMinor: '', paidFrom },
      ...{ liveWeightG: '', carcassWeightG: '', photoFileId: null, notes: '' },
      ...lastCutsOf(animalType),
    };
  }

  const form: DraftForm<TypedBatch> = useDraftForm({
    draftName: `batch/${replaced?.id ?? fromLotId ?? branch.id}`,
    collection: 'batches',
    schema,
    fresh: () => (replaced ? retyped(replaced, formats) : blank()),
    async save({ day, ...batch }, ask) {
      await doubtHeadWeight(batch, formats, ask);

      // A correction keeps its moment, unless its day or its branch is what was wrong.
      const at = day === replaced?.day ? replaced.createdAt : undefined;
      const place = { branchIds: [batch.branchId], productIds: batch.cuts.map((cut) => cut.productId) };
      const stays = at && batch.branchId === replaced?.branchId;
      const time = stays ? undefined : await timeOf({ happening: 'delivery', day, at, ...place }, ask);
      const happenedAt = time ?? (replaced && !stays ? shopTime() : undefined);
      const lookedUp: Write[] | undefined = replaced && [{ collection: 'batches', row: replaced }];
      return saveCommand('batch.record', { ...batch, replacesId: replaced?.id, happenedAt }, lookedUp);
    },
    onSaved(id) {
      const { costBasis, paidFrom, lotId } = form.getValues();
      if (!replaced && !lotId) setHabits({ costBasis, paidFrom });
      onSaved(id);
    },
  });

  function chooseAnimal(animalType: AnimalType): void {
    const { cuts, byProducts, animalType: before } = form.getValues();
    form.setValue('animalType', animalType, { shouldDirty: true });
    // Weights that were typed are never swapped away.
    if (animalType === before || ![...cuts, ...byProducts].every(isBlankLine)) return;
    const lists = lastCutsOf(animalType);
    form.setValue('cuts', lists.cuts);
    form.setValue('byProducts', lists.byProducts);
  }

  function chooseLot(lot: Lot | null): void {
    form.setValue('lotId', lot?.id ?? '', { shouldDirty: true });
    if (lot) chooseAnimal(lot.animalType);
  }

  return { ...form, chooseAnimal, chooseLot };
}
