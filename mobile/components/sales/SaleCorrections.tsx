import type { Sale, Write } from '@butcher/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useRow } from '@/hooks/core/useBooks';
import { useShop } from '@/hooks/core/useShop';
import { t } from '@/locales';
import { saveCommand } from '@/services/core/openBooks';
import { ActionButton } from '../buttons/ActionButton';
import { ReasonDialog } from '../dialogs/ReasonDialog';
import { Section } from '../layout/Section';
import { AppText } from '../ui/AppText';

/** Return and void. It stays mounted while a void is on its way, so that a refusal still has its dialog. */
export function SaleCorrections({ sale, lookedUp }: { sale: Sale; lookedUp: Write[] | undefined }): ReactElement {
  const { formats } = useShop();
  const shiftOpen = useRow('shifts', sale.shiftId)?.status === 'open';
  const [voiding, setVoiding] = useState(false);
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
        <ActionButton kind="danger" icon="cancel" label={t('sales.void')} onPress={() => setVoiding(true)} />
      )}
      {untouched && !shiftOpen && (
        <AppText size="small" tone="neutral" centred>
          {t('sales.voidClosed')}
        </AppText>
      )}
      {voiding && (
        <ReasonDialog
          title={t('sales.void')}
          message={t('sales.voidMessage', { amount: formats.money(sale.totalMinor) })}
          save={(reason) => saveCommand('sale.void', { id: sale.id, reason }, lookedUp)}
          onClose={() => setVoiding(false)}
        />
      )}
    </Section>
  );
}
