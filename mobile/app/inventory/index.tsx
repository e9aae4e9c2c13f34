import { hasOwnStock, searchIn } from '@butcher/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '@/components/data/CardList';
import { SearchRow } from '@/components/form/SearchRow';
import { StockCard } from '@/components/inventory/StockCard';
import { StockSummary } from '@/components/inventory/StockSummary';
import { Screen } from '@/components/layout/Screen';
import { Chips } from '@/components/ui/Chips';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { useShop } from '@/hooks/core/useShop';
import { useStockedProducts } from '@/hooks/products/useProducts';
import { i18n } from '@/locales';
import type { Action } from '@/utils/screenParts';

function noProducts(mayAdd: boolean): EmptyStateProps {
  return {
    icon: 'fridge-outline',
    message: i18n.t(mayAdd ? 'inventory.empty' : 'inventory.emptyForCashier'),
    action: mayAdd ? { label: i18n.t('products.add'), onPress: () => router.navigate('/products/create') } : undefined,
  };
}

export default function StockList(): ReactElement {
  const { t } = useTranslation();
  const { can } = useShop();
  const { show } = useLocalSearchParams<{ show?: string }>();
  const [shown, setShown] = useState(show === 'low' ? 'low' : 'all');
  const [query, setQuery] = useState('');
  const stock = useStockedProducts().filter(
    ({ product, qty }) => (!product.archived && hasOwnStock(product)) || qty !== 0,
  );
  const deliveries: Required<Action>[] = [
    { icon: 'playlist-plus', label: t('purchases.opening'), onPress: () => router.navigate('/inventory/opening') },
    { icon: 'basket-outline', label: t('purchases.title'), onPress: () => router.navigate('/purchases') },
  ];
  const listed = stock.filter(({ low }) => low || shown === 'all');

  return (
    <Screen fixed title={t('menu.inventory')} actions={can('handleStock') ? deliveries : []}>
      <CardList
        items={searchIn(listed, query, ({ product }) => product.name)}
        keyOf={({ product }) => product.id}
        header={
          stock.length > 0 && (
            <>
              <StockSummary stock={stock} />
              <SearchRow value={query} onChangeText={setQuery}>
                <Chips
                  choices={[
                    { value: 'all', label: t('common.all') },
                    { value: 'low', label: t('home.lowStock') },
                  ]}
                  selected={shown}
                  onPress={setShown}
                />
              </SearchRow>
            </>
          )
        }
        renderCard={(stocked) => <StockCard stocked={stocked} />}
        empty={
          stock.length === 0
            ? noProducts(can('manageProducts'))
            : { icon: 'fridge-outline', message: t(query ? 'common.noMatches' : 'inventory.noneLow') }
        }
      />
    </Screen>
  );
}
