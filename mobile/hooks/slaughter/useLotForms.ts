import { ANIMAL_TYPES, fields, type AnimalType, type Lot, type LotFigure } from '@butcher/domain';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { saveCommand, shopTime } from '@/services/core/openBooks';
import { newId } from '@/services/device/newId';
import { qtyText } from '@/utils/format';
import { typedNumber, typedQty, typedVat } from '@/utils/formFields';
import { useTable } from '../core/useBooks';
import { useDating } from '../core/useDating';
import { useDraftForm, type DraftForm } from '../core/useDraftForm';
import { useNewId } from '../core/useSave';
import { editedOnly, useSavingForm, type SavingForm } from '../core/useSavingForm';
import { useShop } from '../core/useShop';
import { useOpenDrawers } from '../shifts/useOpenDrawers';
import { billTotal, COST_BASES, paidFromSchema, paidNowOf, PAY_LATER, type TypedBill } from './animalBill';
import { doubtHeadWeight } from './doubtHeadWeight';

type TypedAnimals = { headCount: string; liveWeightG: string };
export type TypedLot = TypedBill &
  TypedAnimals & { id: string; day: string; supplierId: string; animalType: AnimalType };

function figuresSchema(moneyDecimals: number): z.ZodObject<Record<LotFigure, z.ZodType<number, string>>> {
  return z.object({
    headCount: typedQty('piece'),
    liveWeightG: typedQty('kg'),
    costMinor: typedNumber(moneyDecimals, fields.money),
    vatMinor: typedVat(moneyDecimals),
  });
}

export function useLotForm(onSaved: (id: string) => void): DraftForm<TypedLot> {
  const { branch, formats } = useShop();
  const { today, daySchema, timeOf } = useDating();
  const drawers = useOpenDrawers();
  return useDraftForm({
    draftName: `lot/${branch.id}`,
    collection: 'lots',
    schema: figuresSchema(formats.decimals).extend({
      id: fields.id,
      day: daySchema,
      supplierId: fields.id,
      animalType: z.enum(ANIMAL_TYPES),
      costBasis: z.enum(COST_BASES),
      paidFrom: paidFromSchema(drawers),
    }),
    fresh: (): TypedLot => ({
      ...{ id: newId(), day: today, supplierId: '', animalType: 'sheep', headCount: '', liveWeightG: '' },
      ...{ costBasis: 'total', costMinor: '', vatMinor: '', paidFrom: PAY_LATER },
    }),
    async save({ day, costBasis, costMinor, paidFrom, ...lot }, ask) {
      await doubtHeadWeight(lot, formats, ask);
      return saveCommand('livestock.buy', {
        ...lot,
        branchId: branch.id,
        costMinor: billTotal(costBasis, costMinor, lot),
        paidNow: paidNowOf(paidFrom),
        happenedAt: await timeOf({ happening: 'delivery', day }, ask),
      });
    },
    onSaved,
  });
}

export function useLotCorrection(
  lot: Lot,
  onSaved: () => void,
): SavingForm<Record<LotFigure | 'supplierId' | 'day' | 'reason', string>> {
  const { formats } = useShop();
  const { daySchema, timeOf } = useDating();
  const id = useNewId();
  return useSavingForm({
    schema: figuresSchema(formats.decimals).extend({ supplierId: fields.id, day: daySchema, reason: fields.reason }),
    defaults: {
      supplierId: lot.supplierId,
      day: lot.day,
      headCount: String(lot.headCount),
      liveWeightG: qtyText(lot.liveWeightG, 'kg'),
      costMinor: formats.amountText(lot.costMinor),
      vatMinor: lot.vatMinor ? formats.amountText(lot.vatMinor) : '',
      reason: '',
    },
    async save({ reason, day, ...figures }, ask, wasEdited) {
      await doubtHeadWeight({ ...lot, ...figures }, formats, ask);
      const happenedAt = day === lot.day ? null : ((await timeOf({ happening: 'delivery', day }, ask)) ?? shopTime());
      const correction = { ...editedOnly(figures, wasEdited), happenedAt, id, lotId: lot.id, reason };
      return saveCommand('livestock.correct', correction, [{ collection: 'lots', row: lot }]);
    },
    onSaved,
  });
}

/** Some head become stock of a piece product, which the till then sells. */
export function useSellAliveForm(
  lot: Lot,
  onSaved: () => void,
): SavingForm<{ headCount: string; productId: string; day: string }> {
  const { t } = useTranslation();
  const { today, daySchema, timeOf } = useDating();
  const products = useTable('products').rows;
  const id = useNewId();
  return useSavingForm({
    schema: z.object({
      headCount: typedQty('piece'),
      productId: fields.id.refine((productId) => products.get(productId)?.unit !== 'kg', t('lots.needsPieces')),
      day: daySchema,
    }),
    defaults: { headCount: '', productId: '', day: today },
    async save({ headCount: qty, productId, day }, ask) {
      const { branchId } = lot;
      const happenedAt = await timeOf({ happening: 'move', day, branchIds: [branchId], productIds: [productId] }, ask);
      const goods = { inputs: [{ productId: lot.id, qty }], outputs: [{ productId, qty }] };
      return saveCommand('stock.convert', { id, branchId, ...goods, happenedAt });
    },
    onSaved,
  });
}
