import type { Party, Sale, Write } from '@butcher/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRow } from '@/hooks/core/useBooks';
import { useShop } from '@/hooks/core/useShop';
import { saveCommand } from '@/services/core/openBooks';
import { ActionButton } from '../buttons/ActionButton';
import { ReasonDialog } from '../dialogs/ReasonDialog';
import { Section } from '../layout/Section';
import { AppText } from '../ui/AppText';
import { PaidFacts, RefundSplit } from './RefundSplit';
import { RetenderDialog } from './RetenderDialog';

interface SaleProps {
  sale: Sale;
  lookedUp: Write[] | undefined;
}

function VoidDialog({ sale, lookedUp, onClose }: SaleProps & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  // As it was on opening, since the books show the void before the server answers.
  const [customer] = useState<Party | undefined>(useRow('customers', sale.customerId));
  return (
    <ReasonDialog
      title={t('sales.void')}
      message={t('sales.voidMessage', { amount: formats.money(sale.totalMinor) })}
      save={(reason) => saveCommand('sale.void', { id: sale.id, reason }, lookedUp)}
      onClose={onClose}
    >
      <PaidFacts sale={sale} customer={customer} />
      <RefundSplit refunds={sale.tenders} owedMinor={customer?.balanceMinor ?? 0} />
    </ReasonDialog>
  );
}

/** It stays mounted while a void is on its way, so that a refusal still has its dialog. */
export function SaleCorrections({ sale, lookedUp }: SaleProps): ReactElement {
  const { t } = useTranslation();
  const shiftOpen = useRow('shifts', sale.shiftId)?.status === 'open';
  const [dialog, setDialog] = useState<'void' | 'retender' | null>(null);
  const close = (): void => setDialog(null);
  const completed = sale.status === 'completed';
  const untouched = completed && sale.lines.every((line) => line.returnedQty === 0);
  return (
    <Section>
      {completed && sale.lines.some((line) => line.returnedQty < line.qty) && (
        <ActionButton
          kind="secondary"
          icon="keyboard-return"
          label={t('menu.returns')}
          onPress={() => router.navigate(`/returns/create?saleId=${sale.id}`)}
        />
      )}
      {untouched && shiftOpen && (
        <>
          <ActionButton
            kind="secondary"
            icon="wallet-outline"
            label={t('retender.title')}
            onPress={() => setDialog('retender')}
          />
          <ActionButton kind="danger" icon="cancel" label={t('sales.void')} onPress={() => setDialog('void')} />
        </>
      )}
      {untouched && !shiftOpen && (
        <AppText size="small" tone="neutral" centred>
          {t('sales.voidClosed')}
        </AppText>
      )}
      {dialog === 'void' && <VoidDialog sale={sale} lookedUp={lookedUp} onClose={close} />}
      {dialog === 'retender' && <RetenderDialog sale={sale} onClose={close} />}
    </Section>
  );
}
