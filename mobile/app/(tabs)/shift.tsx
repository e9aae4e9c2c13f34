import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { MenuRow } from '@/components/buttons/MenuRow';
import { Screen } from '@/components/layout/Screen';
import { OpenShiftPrompt } from '@/components/shifts/OpenShiftPrompt';
import { ShiftScreen } from '@/components/shifts/ShiftScreen';
import { useOpenShift } from '@/hooks/core/useShop';
import { t } from '@/locales';

export default function ShiftTab(): ReactElement {
  const shift = useOpenShift();
  if (shift) return <ShiftScreen shift={shift} />;
  return (
    <Screen title={t('menu.shift')}>
      <OpenShiftPrompt />
      <MenuRow icon="clock-outline" label={t('shifts.allShifts')} onPress={() => router.navigate('/shifts')} />
    </Screen>
  );
}
