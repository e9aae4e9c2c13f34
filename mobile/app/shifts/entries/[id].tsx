import type { ShiftTerm } from '@butcher/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '@/components/data/CardList';
import { MissingRecord } from '@/components/layout/MissingRecord';
import { Screen } from '@/components/layout/Screen';
import { ShiftEntryCard } from '@/components/shifts/ShiftEntryCard';
import { useShiftEntries } from '@/hooks/shifts/useShiftEntries';
import { hasText } from '@/locales';

function TermEntries({ shiftId, term }: { shiftId: string; term: ShiftTerm }): ReactElement {
  const { t } = useTranslation();
  const entries = useShiftEntries(shiftId, term);
  return (
    <Screen fixed title={t(`shifts.terms.${term}`)}>
      <CardList
        items={entries}
        keyOf={({ record }) => record.id}
        renderCard={(entry) => <ShiftEntryCard entry={entry} />}
        empty={{ icon: 'cash-register', message: t('shifts.noEntries') }}
      />
    </Screen>
  );
}

/** The rows behind one figure of the shift with this id. */
export default function ShiftEntriesPage(): ReactElement {
  const { id, term = 'cashSalesMinor' } = useLocalSearchParams<{ id: string; term?: ShiftTerm }>();
  return hasText(`shifts.terms.${term}`) ? <TermEntries shiftId={id} term={term} /> : <MissingRecord />;
}
