import { sumBy } from '@butcher/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { byId, CardList } from '@/components/data/CardList';
import { RecordCard } from '@/components/data/RecordCard';
import { TotalsStrip } from '@/components/data/TotalsStrip';
import { FilterLine } from '@/components/filters/FilterLine';
import { PeriodFilter } from '@/components/filters/PeriodFilter';
import { Screen } from '@/components/layout/Screen';
import { reversedPill } from '@/components/records/Reversal';
import { pendingPill } from '@/components/ui/Pill';
import { usePendingIds } from '@/hooks/core/useBooks';
import { usePeriod } from '@/hooks/core/usePeriod';
import { useAllRecords } from '@/hooks/core/useRecords';
import { useShop } from '@/hooks/core/useShop';
import { categoryName } from '@/utils/expenseCategories';
import { onceKnown } from '@/utils/unknownFigure';

export default function ExpenseList(): ReactElement {
  const { t } = useTranslation();
  const { branch, formats } = useShop();
  const period = usePeriod('thisMonth');
  const expenses = useAllRecords('expenses', { ...period.range, branchId: branch.id });
  const pendingIds = usePendingIds();
  const totalMinor = sumBy(expenses.rows, ({ amountMinor, voidReason }) => (voidReason ? 0 : amountMinor));

  return (
    <Screen fixed title={t('menu.expenses')}>
      <CardList
        items={expenses}
        keyOf={byId}
        header={
          <>
            <TotalsStrip totals={onceKnown(expenses, [{ label: branch.name, value: formats.money(totalMinor) }])} />
            <FilterLine>
              <PeriodFilter period={period} />
            </FilterLine>
          </>
        }
        renderCard={({ id, category, amountMinor, createdAt, shiftId, note, voidReason }) => (
          <RecordCard
            title={categoryName(category)}
            figure={formats.amount(amountMinor)}
            figureTone={voidReason ? 'neutral' : 'brand'}
            facts={[
              { icon: 'calendar-outline', text: formats.dateTime(createdAt) },
              !!shiftId && { icon: 'cash-register', text: t('expenses.fromDrawer') },
              !!note && { icon: 'text', text: note },
            ]}
            pills={[reversedPill(voidReason), pendingIds.has(id) && pendingPill()]}
            onPress={() => router.navigate(`/expenses/${id}`)}
          />
        )}
        empty={{ icon: 'cash-minus', message: t('expenses.empty') }}
        add={{ label: t('expenses.add'), onPress: () => router.navigate('/expenses/create') }}
      />
    </Screen>
  );
}
