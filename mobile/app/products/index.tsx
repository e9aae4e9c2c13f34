import { searchIn } from '@butcher/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/buttons/ActionButton';
import { byId, CardList } from '@/components/data/CardList';
import { RecordCard } from '@/components/data/RecordCard';
import { importAction, starterCutsAction } from '@/components/firstDay/firstDayActions';
import { SearchRow } from '@/components/form/SearchRow';
import { Screen } from '@/components/layout/Screen';
import { Chips } from '@/components/ui/Chips';
import { useShop } from '@/hooks/core/useShop';
import { useProducts } from '@/hooks/products/useProducts';

export default function ProductList(): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const [query, setQuery] = useState('');
  const [shown, setShown] = useState<'active' | 'archived'>('active');
  const products = useProducts().filter((product) => product.archived === (shown === 'archived'));
  const whenEmpty = query ? 'common.noMatches' : shown === 'active' ? 'products.empty' : 'products.noneArchived';

  return (
    <Screen fixed title={t('products.title')} actions={[starterCutsAction(), importAction('products')]}>
      <CardList
        items={searchIn(products, query, (product) => `${product.name} ${product.plu ?? ''} ${product.barcode ?? ''}`)}
        keyOf={byId}
        header={
          <>
            {products.length > 0 && (
              <ActionButton
                kind="secondary"
                icon="format-list-numbered"
                label={t('priceList.title')}
                onPress={() => router.navigate('/products/prices')}
              />
            )}
            <SearchRow value={query} onChangeText={setQuery}>
              <Chips
                choices={[
                  { value: 'active', label: t('products.active') },
                  { value: 'archived', label: t('common.archived') },
                ]}
                selected={shown}
                onPress={setShown}
              />
            </SearchRow>
          </>
        }
        renderCard={({ id, name, unit, priceMinor, plu }) => (
          <RecordCard
            title={name}
            figure={formats.price(priceMinor, unit)}
            facts={[
              { icon: unit === 'kg' ? 'scale' : 'numeric', text: t(`products.units.${unit}`) },
              plu !== null && { icon: 'barcode', text: plu },
            ]}
            onPress={() => router.navigate(`/products/${id}`)}
          />
        )}
        empty={{
          icon: 'tag-outline',
          message: t(whenEmpty),
          action: whenEmpty === 'products.empty' ? { ...starterCutsAction(), label: t('checklist.cuts') } : undefined,
        }}
        add={{ label: t('products.add'), onPress: () => router.navigate('/products/create') }}
      />
    </Screen>
  );
}
