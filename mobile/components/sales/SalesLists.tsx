import { addDays, fields } from '@butcher/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '@/hooks/core/useRecords';
import { useOpenShift, useShop, useToday } from '@/hooks/core/useShop';
import { useShiftSales } from '@/hooks/sales/useSalesList';
import { i18n } from '@/locales';
import { IconAction } from '../buttons/ActionButton';
import { byId, CardList } from '../data/CardList';
import { TotalsStrip } from '../data/TotalsStrip';
import { DayBox } from '../form/DayBox';
import { Row } from '../layout/Row';
import type { EmptyStateProps } from '../ui/EmptyState';
import { SaleCard } from './SaleCard';

type ListProps = { tabs: ReactElement | false };

function noSalesYet(message: string): EmptyStateProps {
  const action = { label: i18n.t('home.newSale'), onPress: () => router.dismissTo('/sale') };
  return { icon: 'receipt-text-outline', message, action };
}

export function ShiftSales({ tabs }: ListProps): ReactElement {
  const { t } = useTranslation();
  const shift = useOpenShift();
  const { sales, totals } = useShiftSales(shift);
  return (
    <CardList
      items={sales}
      keyOf={byId}
      header={
        <>
          {tabs}
          {totals && <TotalsStrip totals={totals} />}
        </>
      }
      renderCard={(sale) => <SaleCard sale={sale} />}
      empty={noSalesYet(t(shift ? 'sales.noneInShift' : 'sales.noShift'))}
    />
  );
}

export function DaySales({ tabs }: ListProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [{ typed, day }, setChoice] = useState({ typed: today, day: today });
  const sales = useRecords('sales', { branchId: useShop().branch.id, from: day, to: day });
  const choose = (next: string): void =>
    setChoice({ typed: next, day: fields.day.safeParse(next).success ? next : day });
  return (
    <CardList
      items={sales}
      keyOf={byId}
      header={
        <>
          {tabs}
          <Row>
            <IconAction icon="chevron-left" label={t('sales.dayBefore')} onPress={() => choose(addDays(day, -1))} />
            <DayBox grow hideLabel label={t('common.date')} value={typed} onChange={choose} />
            <IconAction icon="chevron-right" label={t('sales.dayAfter')} onPress={() => choose(addDays(day, 1))} />
          </Row>
        </>
      }
      renderCard={(sale) => <SaleCard sale={sale} />}
      empty={
        day === today
          ? noSalesYet(t('sales.noneToday'))
          : { icon: 'receipt-text-outline', message: t('sales.noneOnDay') }
      }
    />
  );
}
