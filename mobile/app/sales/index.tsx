import { addDays, fields } from '@butcher/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { IconAction } from '@/components/buttons/ActionButton';
import { byId, CardList } from '@/components/data/CardList';
import { TotalsStrip } from '@/components/data/TotalsStrip';
import { DayBox } from '@/components/form/DayBox';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import { SaleCard } from '@/components/sales/SaleCard';
import { Chips } from '@/components/ui/Chips';
import { useRecords } from '@/hooks/core/useRecords';
import { useOpenShift, useShop, useToday } from '@/hooks/core/useShop';
import { useShiftSales } from '@/hooks/sales/useSalesList';
import { t } from '@/locales';

type ListProps = { tabs: ReactElement | false };

function ShiftSales({ tabs }: ListProps): ReactElement {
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
      empty={{
        icon: 'receipt-text-outline',
        message: t(shift ? 'sales.noneInShift' : 'sales.noShift'),
        action: { label: t('home.newSale'), onPress: () => router.dismissTo('/sale') },
      }}
    />
  );
}

function DaySales({ tabs }: ListProps): ReactElement {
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
      empty={{ icon: 'receipt-text-outline', message: t('sales.noneOnDay') }}
    />
  );
}

export default function SalesList(): ReactElement {
  const { isOwner } = useShop();
  const hasShift = useOpenShift() !== undefined;
  const [shown, setShown] = useState<'thisShift' | 'byDay'>(isOwner && !hasShift ? 'byDay' : 'thisShift');
  const tabs = isOwner && (
    <Chips
      choices={(['thisShift', 'byDay'] as const).map((value) => ({ value, label: t(`sales.${value}`) }))}
      selected={shown}
      onPress={setShown}
    />
  );
  return (
    <Screen fixed title={t('menu.sales')}>
      {shown === 'byDay' ? <DaySales tabs={tabs} /> : <ShiftSales tabs={tabs} />}
    </Screen>
  );
}
