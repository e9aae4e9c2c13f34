import {
  batchFigures,
  boughtWeightG,
  conversionLossG,
  inputsCostMinor,
  mulDiv,
  netCost,
  NOTHING_HELD,
  previewMargins,
  sharingPrice,
  stockLevelId,
  totalMargin,
  weightFaults,
  withoutVat,
  type BatchFigures,
  type CutMargin,
  type Lot,
  type Margin,
  type Refusal,
  type Settings,
  type SlaughterBatch,
  type StockLevel,
} from '@butcher/domain';
import { useMemo } from 'react';
import { useValuesAtPause } from '../core/useAfterKey';
import { useTable } from '../core/useBooks';
import type { SavingForm } from '../core/useSavingForm';
import { useShop } from '../core/useShop';
import { billTotal } from './animalBill';
import { cutsOf, type TypedBatch } from './batchSchema';
import { gramsSoFar, numberSoFar, weighedLines, type WeighedLine } from './cutLines';
import type { TypedConversion } from './useConversionForm';

export interface LiveMargins {
  /** By product. Empty until there is a cost to share. */
  margins: ReadonlyMap<string, CutMargin>;
  total: Margin | null;
}

function liveMargins(
  costMinor: number | null,
  goods: (WeighedLine & { fallbackWeight: number })[],
  settings: Settings,
  replaced?: SlaughterBatch,
): LiveMargins {
  const counted = goods.filter(({ qty, fallbackWeight }) => qty > 0 && fallbackWeight > 0);
  if (costMinor === null || counted.length === 0) return { margins: new Map(), total: null };
  const sharedAs = counted.map(({ product: { id, unit, priceMinor }, ...line }) => ({
    ...line,
    product: { unit, priceMinor: sharingPrice(replaced, id, priceMinor) },
  }));
  const margins = previewMargins(
    costMinor,
    counted.map((line) => ({ ...line, product: withoutVat(line.product, settings) })),
    sharedAs,
  );
  return {
    margins: new Map(counted.map(({ product }, index) => [product.id, margins[index]!])),
    total: totalMargin(margins),
  };
}

/** The last head takes what is left of the lot's cost. */
function costOfHead(lot: Lot, left: StockLevel | undefined, headCount: number): number {
  return left && left.qty >= headCount && left.qty > 0
    ? mulDiv(left.valueMinor, headCount, left.qty)
    : mulDiv(netCost(lot), headCount, lot.headCount);
}

export interface LiveBatch extends LiveMargins {
  figures: BatchFigures;
  /** With its VAT. Null until it can be worked out. */
  costMinor: number | null;
  /** What the animals weighed when they came to the pen, less what they weigh now. */
  lostInPenG: number | null;
  hasCuts: boolean;
  faults: Refusal[];
}

/** One key changes every cut's share, so the figures wait for a pause. */
export function useLiveBatch(form: SavingForm<TypedBatch>, replaced: SlaughterBatch | undefined): LiveBatch {
  const { settings, formats } = useShop();
  const lots = useTable('lots');
  const levels = useTable('stockLevels');
  const products = useTable('products');
  const typed = useValuesAtPause(form);
  return useMemo(() => {
    const cuts = weighedLines(typed.cuts, products.rows);
    const byProducts = weighedLines(typed.byProducts, products.rows);
    const weights = { liveWeightG: gramsSoFar(typed.liveWeightG), carcassWeightG: gramsSoFar(typed.carcassWeightG) };
    const headCount = numberSoFar(typed.headCount, 0) ?? 0;
    const lot = lots.rows.get(typed.lotId);
    const typedMinor = typed.lotId ? null : numberSoFar(typed.costMinor, formats.decimals);
    const billMinor = typedMinor === null ? null : billTotal(typed.costBasis, typedMinor, weights);
    const costMinor = lot ? costOfHead(lot, levels.rows.get(stockLevelId(lot.branchId, lot.id)), headCount) : billMinor;
    const batch = {
      ...weights,
      animalType: typed.animalType,
      costMinor: costMinor ?? 0,
      vatMinor: lot ? 0 : Math.min(numberSoFar(typed.vatMinor, formats.decimals) ?? 0, costMinor ?? 0),
      cuts: cutsOf(cuts, byProducts),
    };
    const goods = [...cuts, ...byProducts].map((line) => ({ ...line, fallbackWeight: line.weightG }));
    return {
      ...liveMargins(costMinor === null ? null : netCost(batch), goods, settings, replaced),
      figures: batchFigures(batch, settings),
      costMinor,
      lostInPenG: lot && weights.liveWeightG > 0 ? boughtWeightG(lot, headCount) - weights.liveWeightG : null,
      hasCuts: goods.length > 0,
      faults: batch.liveWeightG > 0 && batch.carcassWeightG > 0 ? weightFaults(batch) : [],
    };
  }, [typed, products, lots, levels, settings, formats, replaced]);
}

export interface LiveConversion extends LiveMargins {
  lossG: number | null;
  hasBothSides: boolean;
}

export function useLiveConversion(form: SavingForm<TypedConversion>): LiveConversion {
  const products = useTable('products');
  const { settings } = useShop();
  const levels = useTable('stockLevels');
  const typed = useValuesAtPause(form);
  return useMemo(() => {
    const inputs = weighedLines(typed.inputs, products.rows)
      .filter(({ qty }) => qty > 0)
      .map((line) => ({
        ...line,
        holding: levels.rows.get(stockLevelId(typed.branchId, line.product.id)) ?? NOTHING_HELD,
      }));
    const outputs = weighedLines(typed.outputs, products.rows).map((line) => ({ ...line, fallbackWeight: line.qty }));
    return {
      ...liveMargins(inputs.length > 0 ? inputsCostMinor(inputs) : null, outputs, settings),
      lossG: conversionLossG(inputs, outputs),
      hasBothSides: inputs.length > 0 && outputs.length > 0,
    };
  }, [typed, products, levels, settings]);
}
