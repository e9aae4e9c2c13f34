import type { Party } from '@butcher/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/hooks/core/useShop';
import { ActionButton } from '../buttons/ActionButton';
import { PaymentSheet } from './PaymentSheet';

/** Shows while the customer has an advance. The sheet outlasts the button, to show a refusal. */
export function PayBackButton({ customer }: { customer: Party }): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const [paying, setPaying] = useState(false);
  return (
    <>
      {customer.balanceMinor < 0 && (
        <ActionButton
          kind="secondary"
          icon="cash-minus"
          label={t('parties.payback.offer', { amount: formats.amount(-customer.balanceMinor) })}
          onPress={() => setPaying(true)}
        />
      )}
      {paying && <PaymentSheet kind="payback" party={customer} onClose={() => setPaying(false)} />}
    </>
  );
}
