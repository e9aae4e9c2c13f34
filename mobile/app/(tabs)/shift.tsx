import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/buttons/MenuRow';
import { Screen } from '@/components/layout/Screen';
import { OpenShiftPrompt } from '@/components/shifts/OpenShiftPrompt';
import { ShiftScreen } from '@/components/shifts/ShiftScreen';
import { useOpenShift, useShop } from '@/hooks/core/useShop';

export default function ShiftTab(): ReactElement {
  const { t } = useTranslation();
  const { branch } = useShop();
  const shift = useOpenShift();
  if (shift) return <ShiftScreen shift={shift} />;
  return (
    <Screen title={t('menu.shift')}>
      <OpenShiftPrompt key={branch.id} />
      <MenuRow icon="clock-outline" label={t('shifts.allShifts')} onPress={() => router.navigate('/shifts')} />
    </Screen>
  );
}
