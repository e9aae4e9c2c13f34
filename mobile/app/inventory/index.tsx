import { gramsOf, searchIn, sumBy } from '@butcher/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ActionButton } from '@/components/buttons/ActionButton';
import { CardList } from '@/components/data/CardList';
import { RecordCard } from '@/components/data/RecordCard';
import { TotalsStrip } from '@/components/data/TotalsStrip';
import { SearchBox } from '@/components/form/TextBox';
import { stockPill } from '@/components/inventory/stockPill';
import { Screen } from '@/components/layout/Screen';
import { SideBySide } from '@/components/layout/SideBySide';
import { Chips } from '@/components/ui/Chips';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { useShop } from '@/hooks/core/useShop';
import { useStockedProducts, type StockedProduct } from '@/hooks/products/useProducts';
import { t } from '@/locales';

function StockSummary({ stock }: { stock: StockedProduct[] }): ReactElement {
  const { formats, isOwner } = useShop();
  const weightG = sumBy(stock, ({ product, qty }) => gramsOf(qty, product.unit));
  const weight = { label: t('inventory.weight'), value: formats.weight(weightG) };
  if (!isOwner) return <TotalsStrip totals={[weight]} />;

  const valueMinor = sumBy(stock, ({ level }) => level?.valueMinor ?? 0);
  return (
    <>
      <TotalsStrip totals={[weight, { label: t('inventory.value'), value: formats.money(valueMinor) }]} />
      <SideBySide>
        <ActionButton
          kind="secondary"
          grow={1}
          label={t('purchases.opening')}
          onPress={() => router.push('/inventory/opening')}
        />
        <ActionButton
          kind="secondary"
          grow={1}
          label={t('purchases.title')}
          onPress={() => router.push('/purchases')}
        />
      </SideBySide>
    </>
  );
}

function noProducts(isOwner: boolean): EmptyStateProps {
  return {
    icon: 'fridge-outline',
    message: t(isOwner ? 'inventory.empty' : 'inventory.emptyForCashier'),
    action: isOwner ? { label: t('products.add'), onPress: () => router.push('/products/create') } : undefined,
  };
}

export default function StockList(): ReactElement {
  const { formats, isOwner } = useShop();
  const { show } = useLocalSearchParams<{ show?: string }>();
  const [shown, setShown] = useState(show === 'low' ? 'low' : 'all');
  const [query, setQuery] = useState('');
  const stock = useStockedProducts().filter(({ product, qty }) => !product.archived || qty !== 0);
  const listed = stock.filter(({ low }) => low || shown === 'all');

  return (
    <Screen fixed title={t('menu.inventory')}>
      <CardList
        items={searchIn(listed, query, ({ product }) => product.name)}
        keyOf={({ product }) => product.id}
        header={
          stock.length > 0 && (
            <>
              <StockSummary stock={stock} />
              <SearchBox value={query} onChangeText={setQuery} />
              <Chips
                choices={[
                  { value: 'all', label: t('common.all') },
                  { value: 'low', label: t('home.lowStock') },
                ]}
                selected={shown}
                onPress={setShown}
              />
            </>
          )
        }
        renderCard={(stocked) => {
          const { product, level, qty } = stocked;
          const cost = isOwner && level && formats.price(level.avgCostMinor, product.unit);
          return (
            <RecordCard
              title={product.name}
              figure={formats.qty(qty, product.unit)}
              figureTone={qty < 0 ? 'danger' : 'brand'}
              facts={[!!cost && { icon: 'cash', text: t('inventory.costs', { cost }) }]}
              pills={[stockPill(stocked)]}
              onPress={() => router.push(`/inventory/${product.id}`)}
            />
          );
        }}
        empty={
          stock.length === 0
            ? noProducts(isOwner)
            : { icon: 'fridge-outline', message: t(query ? 'common.noMatches' : 'inventory.noneLow') }
        }
      />
    </Screen>
  );
}
