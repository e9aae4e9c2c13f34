import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ActionButton } from '@/components/buttons/ActionButton';
import { Fact } from '@/components/data/Fact';
import { Headline } from '@/components/data/Headline';
import { ReverseDialog } from '@/components/dialogs/ReverseDialog';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { useRow } from '@/hooks/core/useBooks';
import { useRecord } from '@/hooks/core/useHistory';
import { usePersonName, useShop } from '@/hooks/core/useShop';
import { t } from '@/locales';
import { categoryName } from '@/utils/expenseCategories';

export default function ExpensePage(): ReactElement {
  const { formats, isOwner } = useShop();
  const personName = usePersonName();
  const found = useRecord('expenses', useLocalSearchParams<{ id: string }>().id);
  const branch = useRow('branches', found.record?.branchId);
  const [reversing, setReversing] = useState(false);
  if (!found.record) return <Screen title={t('shifts.moves.expense')} source={found} />;

  const { id, category, amountMinor, createdAt, createdBy, shiftId, note, voidReason } = found.record;
  return (
    <Screen title={t('shifts.moves.expense')}>
      <Headline
        label={categoryName(category)}
        value={formats.money(amountMinor)}
        tone={voidReason ? 'neutral' : 'brand'}
        pills={[!!voidReason && { label: t('reversal.reversed'), tone: 'danger' }]}
      />
      <Section card>
        <Fact label={t('common.date')} value={formats.dateTime(createdAt)} />
        <Fact label={t('common.branch')} value={branch?.name} />
        <Fact label={t('expenses.recordedBy')} value={personName(createdBy)} />
        <Fact
          label={t('expenses.paidFrom')}
          value={t(shiftId ? 'expenses.fromDrawer' : 'expenses.noDrawer')}
          onPress={shiftId ? () => router.push(`/shifts/${shiftId}`) : undefined}
        />
        <Fact label={t('common.note')} value={note} />
        <Fact label={t('expenses.reversedWhy')} value={voidReason} />
      </Section>
      {isOwner && !voidReason && (
        <ActionButton kind="danger" icon="undo" label={t('reversal.reverse')} onPress={() => setReversing(true)} />
      )}
      {reversing && <ReverseDialog refId={id} lookedUp={found.lookedUp} onClose={() => setReversing(false)} />}
    </Screen>
  );
}
