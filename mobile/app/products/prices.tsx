import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact } from '@/components/data/Fact';
import { ChoiceFilter } from '@/components/filters/ChoiceFilter';
import { FilterLine } from '@/components/filters/FilterLine';
import { starterCutsAction } from '@/components/firstDay/firstDayActions';
import { PercentChange } from '@/components/firstDay/PercentChange';
import { TableScreen } from '@/components/firstDay/TableScreen';
import { leaveSaved } from '@/components/form/FormScreen';
import { useShop } from '@/hooks/core/useShop';
import { usePriceList } from '@/hooks/firstDay/usePriceList';
import { cellKey } from '@/hooks/firstDay/useTypedTable';
import { categoriesOf, categoryLook } from '@/utils/productCategories';

const ALL = '';

export default function PriceList(): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const { table, products, changeBy } = usePriceList(leaveSaved);
  const [category, setCategory] = useState(ALL);
  const nameOf = (value: string): string => (value === ALL ? t('common.all') : categoryLook(value).label);
  const shown = products.filter((product) => category === ALL || product.category === category);
  const typedCount = products.filter((product) => table.cells[cellKey('price', product)]).length;

  return (
    <TableScreen
      title={t('priceList.title')}
      table={table}
      items={shown}
      columns={[t('priceList.newPrice')]}
      rowOf={(product) => ({
        key: product.id,
        name: product.name,
        note: formats.price(product.priceMinor, product.unit),
        cells: [{ key: cellKey('price', product), label: t('priceList.priceOf', { name: product.name }) }],
      })}
      header={
        products.length > 0 && (
          <>
            <FilterLine>
              <ChoiceFilter
                label={t('imports.fields.category')}
                options={categoriesOf(products).map((value) => ({ value, label: nameOf(value) }))}
                value={category}
                onChange={(picked = ALL) => setCategory(picked)}
              />
            </FilterLine>
            <PercentChange group={nameOf(category)} onChange={(pct) => changeBy(shown, pct)} />
          </>
        )
      }
      status={<Fact label={t('priceList.toSave')} value={typedCount > 0 ? String(typedCount) : null} />}
      empty={{ icon: 'tag-outline', message: t('priceList.empty'), action: starterCutsAction() }}
    />
  );
}
