import { compareText, orderDays, searchIn, type Order, type OrderDay } from '@butcher/domain';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { byId, CardList } from '@/components/data/CardList';
import { SearchRow } from '@/components/form/SearchRow';
import { Screen } from '@/components/layout/Screen';
import { OrderCard } from '@/components/orders/OrderCard';
import { OrderDayCard } from '@/components/orders/OrderDayCard';
import { Chips } from '@/components/ui/Chips';
import { useRows, useTable } from '@/hooks/core/useBooks';
import { useRecords } from '@/hooks/core/useRecords';
import { useShop } from '@/hooks/core/useShop';

type Listed = Order | OrderDay;

function OpenOrders({ tabs, query }: { tabs: ReactNode; query: string }): ReactElement {
  const { t } = useTranslation();
  const branchId = useShop().branch.id;
  const products = useTable('products').rows;
  const customers = useTable('customers').rows;
  const here = useRows('orders').filter((order) => order.branchId === branchId);
  const nameOf = ({ customerId }: Order): string => customers.get(customerId)?.name ?? '';
  const open = here.filter(({ status }) => status === 'open').sort((a, b) => compareText(nameOf(a), nameOf(b)));
  // These are done with, but for money that the shop still holds.
  const unsettled = here.filter(({ status, heldMinor }) => status !== 'open' && heldMinor > 0);
  const items: Listed[] = query
    ? searchIn(
        [...unsettled, ...open],
        query,
        (order) => `${nameOf(order)} ${customers.get(order.customerId)?.phone ?? ''}`,
      )
    : [...unsettled, ...orderDays(open, (id) => products.get(id)).flatMap((day) => [day, ...day.orders])];
  return (
    <CardList
      items={items}
      keyOf={(item) => ('id' in item ? item.id : item.day)}
      header={tabs}
      renderCard={(item) => ('id' in item ? <OrderCard order={item} /> : <OrderDayCard {...item} />)}
      empty={{ icon: 'clipboard-text-clock-outline', message: t(query ? 'common.noMatches' : 'orders.empty') }}
      add={{ label: t('orders.add'), onPress: () => router.navigate('/orders/create') }}
    />
  );
}

function AllOrders({ tabs }: { tabs: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const orders = useRecords('orders', { branchId: useShop().branch.id });
  return (
    <CardList
      items={orders}
      keyOf={byId}
      header={tabs}
      renderCard={(order) => <OrderCard order={order} />}
      empty={{ icon: 'clipboard-text-clock-outline', message: t('orders.empty') }}
    />
  );
}

export default function Orders(): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState<'open' | 'all'>('open');
  const [query, setQuery] = useState('');
  const chips = (
    <Chips
      choices={[
        { value: 'open', label: t('orders.statuses.open') },
        { value: 'all', label: t('common.all') },
      ]}
      selected={shown}
      onPress={setShown}
    />
  );
  const tabs =
    shown === 'open' ? (
      <SearchRow value={query} onChangeText={setQuery}>
        {chips}
      </SearchRow>
    ) : (
      chips
    );
  return (
    <Screen fixed title={t('menu.orders')}>
      {shown === 'open' ? <OpenOrders tabs={tabs} query={query} /> : <AllOrders tabs={tabs} />}
    </Screen>
  );
}
