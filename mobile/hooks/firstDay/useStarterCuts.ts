import {
  ANIMAL_TYPES,
  fields,
  searchKey,
  starterCommands,
  starterCutsOf,
  type AnimalType,
  type ChosenCut,
  type Product,
  type StarterCut,
} from '@butcher/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGES, type Language } from '@/locales';
import { saveTogether } from '@/services/core/saveTogether';
import { newId } from '@/services/device/newId';
import { typedNumber } from '@/utils/formFields';
import { useTable } from '../core/useBooks';
import { useShop } from '../core/useShop';
import { useProducts } from '../products/useProducts';
import { useTypedTable, type TypedCells, type TypedTable } from './useTypedTable';

export type OfferedCut = StarterCut & { name: string; product: Product | undefined };

interface StarterCuts {
  table: TypedTable;
  animals: AnimalType[];
  toggle(animal: AnimalType): void;
  /** Each with the product that the shop already has for it, if any. A price is typed under its key. */
  cuts: OfferedCut[];
}

const animalsIn = (cells: TypedCells): AnimalType[] => (cells.animals?.split(' ') ?? []) as AnimalType[];

export function useStarterCuts(onSaved: () => void): StarterCuts {
  const { t } = useTranslation();
  const { formats } = useShop();
  const products = useProducts();
  const cutLists = useTable('cutLists');
  const byName = useMemo(
    () => new Map(products.filter(({ archived }) => !archived).map((product) => [searchKey(product.name), product])),
    [products],
  );
  // Saving again after a refusal must name the same products.
  const [newIds] = useState(() =>
    Object.fromEntries(ANIMAL_TYPES.flatMap(starterCutsOf).map(({ key }) => [key, newId()])),
  );

  function offer(cut: StarterCut): OfferedCut {
    const nameIn = (lng?: Language): string => t(`starterCuts.names.${cut.key}`, { lng });
    const product = LANGUAGES.map((language) => byName.get(searchKey(nameIn(language)))).find(Boolean);
    return { ...cut, name: product?.name ?? nameIn(), product };
  }
  const cutsIn = (cells: TypedCells): OfferedCut[] => animalsIn(cells).flatMap(starterCutsOf).map(offer);

  const table = useTypedTable({
    draftName: 'starterCuts',
    entries: (cells, read) =>
      starterCommands(
        cutsIn(cells).flatMap(({ product, ...cut }): ChosenCut[] => {
          if (product) return [{ ...cut, id: product.id }];
          if (!cells[cut.key]?.trim()) return [];
          return [
            {
              ...cut,
              id: newIds[cut.key]!,
              priceMinor: read(cut.key, typedNumber(formats.decimals, fields.positiveMoney)),
            },
          ];
        }),
        cutLists.rows,
      ),
    nothingTyped: t('starterCuts.nothingTyped'),
    save: saveTogether,
    onSaved,
  });

  const animals = animalsIn(table.cells);
  function toggle(animal: AnimalType): void {
    const ticked = animals.includes(animal) ? animals.filter((other) => other !== animal) : [...animals, animal];
    table.type({ animals: ticked.join(' ') });
  }
  return { table, animals, toggle, cuts: cutsIn(table.cells) };
}
