import { addDays, fields } from '@butcher/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenShift, useToday } from '@/hooks/core/useShop';
import { useDaySales, useSaleSearch, useShiftSales } from '@/hooks/sales/useSalesList';
import { i18n } from '@/locales';
import { IconAction } from '../buttons/ActionButton';
import { byId, CardList } from '../data/CardList';
import { TotalsStrip } from '../data/TotalsStrip';
import { DayBox } from '../form/DayBox';
import { SearchBox } from '../form/TextBox';
import { Row } from '../layout/Row';
import type { EmptyStateProps } from '../ui/EmptyState';
import { SaleCard } from './SaleCard';

type ListProps = { tabs: ReactElement | false };

function noSalesYet(message: string): EmptyStateProps {
  const action = { label: i18n.t('home.newSale'), onPress: () => router.dismissTo('/sale') };
  return { icon: 'receipt-text-outline', message, action };
}

const noMatches = (): EmptyStateProps => ({ icon: 'magnify', message: i18n.t('common.noMatches') });

export function ShiftSales({ tabs }: ListProps): ReactElement {
  const { t } = useTranslation();
  const shift = useOpenShift();
  const { sales, totals } = useShiftSales(shift);
  const [query, setQuery] = useState('');
  return (
    <CardList
      items={useSaleSearch(sales, query)}
      keyOf={byId}
      header={
        <>
          {tabs}
          {totals && <TotalsStrip totals={totals} />}
          {sales.length > 0 && <SearchBox placeholder={t('sales.search')} value={query} onChangeText={setQuery} />}
        </>
      }
      renderCard={(sale) => <SaleCard sale={sale} />}
      empty={query ? noMatches() : noSalesYet(t(shift ? 'sales.noneInShift' : 'sales.noShift'))}
    />
  );
}

export function DaySales({ tabs }: ListProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [{ typed, day }, setChoice] = useState({ typed: today, day: today });
  const { sales, totals } = useDaySales(day);
  const [query, setQuery] = useState('');
  const choose = (next: string): void =>
    setChoice({ typed: next, day: fields.day.safeParse(next).success ? next : day });
  return (
    <CardList
      items={{ ...sales, rows: useSaleSearch(sales.rows, query) }}
      keyOf={byId}
      header={
        <>
          {tabs}
          <Row>
            <IconAction icon="chevron-left" label={t('sales.dayBefore')} onPress={() => choose(addDays(day, -1))} />
            <DayBox grow hideLabel label={t('common.date')} value={typed} onChange={choose} />
            <IconAction icon="chevron-right" label={t('sales.dayAfter')} onPress={() => choose(addDays(day, 1))} />
          </Row>
          <TotalsStrip totals={totals} />
          {sales.rows.length > 0 && <SearchBox placeholder={t('sales.search')} value={query} onChangeText={setQuery} />}
        </>
      }
      renderCard={(sale) => <SaleCard sale={sale} />}
      empty={
        query
          ? noMatches()
          : day === today
            ? noSalesYet(t('sales.noneToday'))
            : { icon: 'receipt-text-outline', message: t('sales.noneOnDay') }
      }
    />
  );
}
