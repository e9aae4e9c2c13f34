import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ExpenseEntry } from '@/components/expenses/ExpenseEntry';
import { Screen } from '@/components/layout/Screen';
import { OpenShiftPrompt } from '@/components/shifts/OpenShiftPrompt';
import { useRecord } from '@/hooks/core/useHistory';
import { useOpenShift, useShop } from '@/hooks/core/useShop';
import { t } from '@/locales';

function FromDrawer({ shiftId }: { shiftId: string }): ReactElement {
  const found = useRecord('shifts', shiftId);
  return found.record ? <ExpenseEntry shift={found.record} /> : <Screen title={t('expenses.add')} source={found} />;
}

export default function NewExpense(): ReactElement {
  const { isOwner } = useShop();
  const ownShift = useOpenShift();
  const { shiftId = isOwner ? undefined : ownShift?.id } = useLocalSearchParams<{ shiftId?: string }>();
  if (shiftId) return <FromDrawer shiftId={shiftId} />;
  if (isOwner) return <ExpenseEntry />;
  return (
    <Screen title={t('expenses.add')}>
      <OpenShiftPrompt />
    </Screen>
  );
}
