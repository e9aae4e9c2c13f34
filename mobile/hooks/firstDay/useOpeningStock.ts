import {
  amountFor,
  fields,
  hasOwnStock,
  LIMITS,
  openingLine,
  sumBy,
  takesOpeningStock,
  type Product,
} from '@butcher/domain';
import { useTranslation } from 'react-i18next';
import { saveCommand } from '@/services/core/openBooks';
import { newId } from '@/services/device/newId';
import type { SaveResult } from '@/services/sync/syncEngine';
import { typedNumber, typedQty } from '@/utils/formFields';
import { useDating } from '../core/useDating';
import { useShop } from '../core/useShop';
import { useStockedProducts } from '../products/useProducts';
import { cellKey, useTypedTable, type TypedCells, type TypedTable } from './useTypedTable';

interface OpeningStock {
  table: TypedTable;
  /** Those of which nothing has come into this branch yet. */
  products: Product[];
  day: string;
  totalMinor: number;
}

function useProductsAwaitingStock(): Product[] {
  return useStockedProducts()
    .filter(({ product, level }) => !product.archived && hasOwnStock(product) && takesOpeningStock(level))
    .map(({ product }) => product);
}

/** Opening stock is a purchase from nobody. A product leaves the table once its stock is saved. */
export function useOpeningStock(onSaved: () => void): OpeningStock {
  const { t } = useTranslation();
  const { branch, formats } = useShop();
  const { today, daySchema, timeOf } = useDating();
  const products = useProductsAwaitingStock();
  const cost = typedNumber(formats.decimals, fields.money);
  const typedIn = (cells: TypedCells): Product[] =>
    products.filter((product) => cells[cellKey('qty', product)]?.trim() || cells[cellKey('cost', product)]?.trim());

  const table: TypedTable = useTypedTable({
    draftName: `openingTable/${branch.id}`,
    entries(cells, read) {
      if (cells.day) read('day', daySchema);
      return typedIn(cells).flatMap((product) => {
        const qty = read(cellKey('qty', product), typedQty(product.unit, fields.qtyOrZero));
        return qty === 0 ? [] : { product, qty, unitCostMinor: read(cellKey('cost', product), cost) };
      });
    },
    nothingTyped: t('openingStock.nothingTyped'),
    async save(entries, ask) {
      const lines = entries.map(({ product, qty, unitCostMinor }) => openingLine(product, qty, unitCostMinor));
      const happenedAt = await timeOf({ happening: 'delivery', day: table.cells.day ?? today }, ask);
      let result: SaveResult = { ok: true };
      while (result.ok && lines.length > 0)
        result = await saveCommand('purchase.record', {
          id: newId(),
          branchId: branch.id,
          lines: lines.splice(0, LIMITS.lines),
          happenedAt,
          opening: true,
        });
      return result;
    },
    onSaved,
  });

  const { cells } = table;
  const totalMinor = sumBy(typedIn(cells), (product) => {
    const qty = typedQty(product.unit).safeParse(cells[cellKey('qty', product)]).data ?? 0;
    return amountFor(qty, cost.safeParse(cells[cellKey('cost', product)]).data ?? 0, product.unit);
  });
  return { table, products, day: cells.day ?? today, totalMinor };
}
