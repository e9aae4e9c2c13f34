import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { TillScreen } from '@/components/sales/TillScreen';
import { OpenShiftPrompt } from '@/components/shifts/OpenShiftPrompt';
import { useOpenShift, useShop } from '@/hooks/core/useShop';

export default function NewSale(): ReactElement {
  const { t } = useTranslation();
  const { branch } = useShop();
  const shift = useOpenShift();
  if (shift) return <TillScreen key={shift.id} shiftId={shift.id} />;
  return (
    <Screen title={t('home.newSale')}>
      <OpenShiftPrompt key={branch.id} />
    </Screen>
  );
}
