import { tenderedBy, type Sale, type Shift, type Tender } from '@butcher/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/buttons/ActionButton';
import { Headline } from '@/components/data/Headline';
import { goBack, Screen } from '@/components/layout/Screen';
import { FindSale } from '@/components/sales/FindSale';
import { ReceiptActions } from '@/components/sales/ReceiptActions';
import { ReturnForm } from '@/components/sales/ReturnForm';
import { OpenShiftPrompt } from '@/components/shifts/OpenShiftPrompt';
import { announce } from '@/components/ui/Notice';
import { useRow } from '@/hooks/core/useBooks';
import { useRecord } from '@/hooks/core/useHistory';
import { useOpenShift, useShop } from '@/hooks/core/useShop';
import { returnSlip } from '@/utils/receipt';

type FormProps = { shift: Shift; onSaved(refunds: Tender[], taken: { id: string; sale: Sale }): void };

function ReturnOfLinkedSale({ saleId, ...form }: FormProps & { saleId: string }): ReactElement {
  const { t } = useTranslation();
  const found = useRecord('sales', saleId);
  return found.record ? (
    <ReturnForm sale={found.record} {...form} />
  ) : (
    <Screen title={t('menu.returns')} source={found} />
  );
}

function CreditNote({ id, sale }: { id: string; sale: Sale }): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const row = useRow('returns', id);
  return (
    <Screen
      title={t('tax.creditNote')}
      footer={<ActionButton kind="quiet" label={t('common.done')} onPress={goBack} />}
    >
      {row && (
        <>
          <Headline label={t('sales.refunded')} value={formats.money(row.refundMinor)} />
          <ReceiptActions source={{ ...sale, make: (words) => returnSlip(row, sale, words) }} />
        </>
      )}
    </Screen>
  );
}

export default function TakeReturn(): ReactElement {
  const { t } = useTranslation();
  const { saleId } = useLocalSearchParams<{ saleId?: string }>();
  const { formats } = useShop();
  const shift = useOpenShift();
  const [sale, setSale] = useState<Sale | null>(null);
  const [taxed, setTaxed] = useState<{ id: string; sale: Sale } | null>(null);
  if (!shift)
    return (
      <Screen title={t('menu.returns')}>
        <OpenShiftPrompt />
      </Screen>
    );

  function onSaved(refunds: Tender[], taken: { id: string; sale: Sale }): void {
    const cashMinor = tenderedBy(refunds, 'cash');
    announce(cashMinor > 0 ? t('returns.saved', { amount: formats.money(cashMinor) }) : t('returns.savedNoCash'));
    // The sale may be a colleague's, whose page a cashier cannot open for the credit note.
    if (taken.sale.lines.some(({ vatPct }) => vatPct)) setTaxed(taken);
    else goBack();
  }

  if (taxed) return <CreditNote {...taxed} />;
  if (saleId) return <ReturnOfLinkedSale {...{ saleId, shift, onSaved }} />;
  return sale ? <ReturnForm {...{ sale, shift, onSaved }} /> : <FindSale onFound={setSale} />;
}
