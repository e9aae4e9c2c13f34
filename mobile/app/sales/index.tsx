import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { DaySales, ShiftSales } from '@/components/sales/SalesLists';
import { Chips } from '@/components/ui/Chips';
import { useOpenShift, useShop } from '@/hooks/core/useShop';

export default function SalesList(): ReactElement {
  const { t } = useTranslation();
  const { can } = useShop();
  const hasShift = useOpenShift() !== undefined;
  const [shown, setShown] = useState<'thisShift' | 'byDay'>(can('seeEverything') && !hasShift ? 'byDay' : 'thisShift');
  const tabs = can('seeEverything') && (
    <Chips
      choices={(['thisShift', 'byDay'] as const).map((value) => ({ value, label: t(`sales.${value}`) }))}
      selected={shown}
      onPress={setShown}
    />
  );
  return (
    <Screen fixed title={t('menu.sales')}>
      {shown === 'byDay' ? <DaySales tabs={tabs} /> : <ShiftSales tabs={tabs} />}
    </Screen>
  );
}
