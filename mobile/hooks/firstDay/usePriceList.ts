import { fields, priceChangedBy, type Product } from '@butcher/domain';
import { useTranslation } from 'react-i18next';
import { saveTogether } from '@/services/core/saveTogether';
import { typedNumber } from '@/utils/formFields';
import { useShop } from '../core/useShop';
import { useProducts } from '../products/useProducts';
import { cellKey, useTypedTable, type TypedTable } from './useTypedTable';

interface PriceList {
  table: TypedTable;
  products: Product[];
  /** Types the new prices into the table, where they can be checked before they are saved. */
  changeBy(products: Product[], pct: number): void;
}

export function usePriceList(onSaved: () => void): PriceList {
  const { t } = useTranslation();
  const { formats } = useShop();
  const products = useProducts().filter(({ archived }) => !archived);
  const price = typedNumber(formats.decimals, fields.money);

  const table = useTypedTable({
    draftName: 'priceList',
    entries: (cells, read) =>
      products
        .filter((product) => cells[cellKey('price', product)]?.trim())
        .map((product) => ({ id: product.id, priceMinor: read(cellKey('price', product), price) })),
    nothingTyped: t('priceList.nothingTyped'),
    save: (prices) => saveTogether(prices.map((payload) => ({ type: 'product.save', payload }))),
    onSaved,
  });

  function changeBy(chosen: Product[], pct: number): void {
    const prices = chosen.map(
      (product) => [cellKey('price', product), formats.amountText(priceChangedBy(product.priceMinor, pct))] as const,
    );
    table.type(Object.fromEntries(prices));
  }

  return { table, products, changeBy };
}
