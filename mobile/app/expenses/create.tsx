import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExpenseEntry } from '@/components/expenses/ExpenseEntry';
import { Screen } from '@/components/layout/Screen';
import { OpenShiftPrompt } from '@/components/shifts/OpenShiftPrompt';
import { useRecord } from '@/hooks/core/useHistory';
import { useOpenShift, useShop } from '@/hooks/core/useShop';

function FromDrawer({ shiftId }: { shiftId: string }): ReactElement {
  const { t } = useTranslation();
  const found = useRecord('shifts', shiftId);
  return found.record ? <ExpenseEntry shift={found.record} /> : <Screen title={t('expenses.add')} source={found} />;
}

export default function NewExpense(): ReactElement {
  const { t } = useTranslation();
  const { can } = useShop();
  const ownShift = useOpenShift();
  const { shiftId = can('useAnyDrawer') ? undefined : ownShift?.id } = useLocalSearchParams<{ shiftId?: string }>();
  if (shiftId) return <FromDrawer shiftId={shiftId} />;
  if (can('useAnyDrawer')) return <ExpenseEntry />;
  return (
    <Screen title={t('expenses.add')}>
      <OpenShiftPrompt />
    </Screen>
  );
}
