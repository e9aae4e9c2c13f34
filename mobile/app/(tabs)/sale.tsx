import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { TillScreen } from '@/components/sales/TillScreen';
import { OpenShiftPrompt } from '@/components/shifts/OpenShiftPrompt';
import { useOpenShift } from '@/hooks/core/useShop';
import { t } from '@/locales';

export default function NewSale(): ReactElement {
  const shift = useOpenShift();
  if (shift) return <TillScreen key={shift.id} shiftId={shift.id} />;
  return (
    <Screen title={t('home.newSale')}>
      <OpenShiftPrompt />
    </Screen>
  );
}
