import { tenderedBy, type Sale, type Shift, type Tender } from '@butcher/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack, Screen } from '@/components/layout/Screen';
import { FindSale } from '@/components/sales/FindSale';
import { ReturnForm } from '@/components/sales/ReturnForm';
import { OpenShiftPrompt } from '@/components/shifts/OpenShiftPrompt';
import { announce } from '@/components/ui/Notice';
import { useRecord } from '@/hooks/core/useHistory';
import { useOpenShift, useShop } from '@/hooks/core/useShop';

type FormProps = { shift: Shift; onSaved(refunds: Tender[]): void };

function ReturnOfLinkedSale({ saleId, ...form }: FormProps & { saleId: string }): ReactElement {
  const { t } = useTranslation();
  const found = useRecord('sales', saleId);
  return found.record ? (
    <ReturnForm sale={found.record} {...form} />
  ) : (
    <Screen title={t('menu.returns')} source={found} />
  );
}

export default function TakeReturn(): ReactElement {
  const { t } = useTranslation();
  const { saleId } = useLocalSearchParams<{ saleId?: string }>();
  const { formats } = useShop();
  const shift = useOpenShift();
  const [sale, setSale] = useState<Sale | null>(null);
  if (!shift)
    return (
      <Screen title={t('menu.returns')}>
        <OpenShiftPrompt />
      </Screen>
    );

  function onSaved(refunds: Tender[]): void {
    const cashMinor = tenderedBy(refunds, 'cash');
    announce(cashMinor > 0 ? t('returns.saved', { amount: formats.money(cashMinor) }) : t('returns.savedNoCash'));
    goBack();
  }
  if (saleId) return <ReturnOfLinkedSale {...{ saleId, shift, onSaved }} />;
  return sale ? <ReturnForm {...{ sale, shift, onSaved }} /> : <FindSale onFound={setSale} />;
}
