import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact } from '@/components/data/Fact';
import { Headline } from '@/components/data/Headline';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { ReverseButton, reversedPill, UndoneFacts } from '@/components/records/Reversal';
import { pendingPill } from '@/components/ui/Pill';
import { usePendingIds, useRow } from '@/hooks/core/useBooks';
import { useRecord } from '@/hooks/core/useHistory';
import { usePersonName, useShop } from '@/hooks/core/useShop';
import { categoryName } from '@/utils/expenseCategories';

export default function ExpensePage(): ReactElement {
  const { t } = useTranslation();
  const { formats, can } = useShop();
  const personName = usePersonName();
  const found = useRecord('expenses', useLocalSearchParams<{ id: string }>().id);
  const branch = useRow('branches', found.record?.branchId);
  const pendingIds = usePendingIds();
  if (!found.record) return <Screen title={t('shifts.moves.expense')} source={found} />;

  const { id, category, amountMinor, createdAt, createdBy, shiftId, note, voidReason } = found.record;
  return (
    <Screen title={t('shifts.moves.expense')}>
      <Headline
        label={categoryName(category)}
        value={formats.money(amountMinor)}
        tone={voidReason ? 'neutral' : 'brand'}
        pills={[pendingIds.has(id) && pendingPill(), reversedPill(voidReason)]}
      />
      <Section card>
        <Fact label={t('common.date')} value={formats.dateTime(createdAt)} />
        <Fact label={t('common.branch')} value={branch?.name} />
        <Fact label={t('expenses.recordedBy')} value={personName(createdBy)} />
        <Fact
          label={t('expenses.paidFrom')}
          value={t(shiftId ? 'expenses.fromDrawer' : 'expenses.noDrawer')}
          onPress={shiftId ? () => router.navigate(`/shifts/${shiftId}`) : undefined}
        />
        <Fact label={t('common.note')} value={note} />
        <UndoneFacts record={found.record} />
      </Section>
      {can('correctAnything') && <ReverseButton record={found.record} lookedUp={found.lookedUp} />}
    </Screen>
  );
}
