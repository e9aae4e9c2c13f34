import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { OpenShiftPrompt } from '@/components/shifts/OpenShiftPrompt';
import { useOpenShift } from '@/hooks/core/useShop';
import { t } from '@/locales';

export default function ShiftTab(): ReactElement {
  const shift = useOpenShift();
  return <Screen title={t('menu.shift')}>{!shift && <OpenShiftPrompt />}</Screen>;
}
