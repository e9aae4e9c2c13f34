import { PAYMENT_METHODS, type Deposit, type Order } from '@butcher/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/hooks/core/useShop';
import { useDepositCorrection } from '@/hooks/orders/useDepositCorrection';
import { ActionButton } from '../buttons/ActionButton';
import { FormDialog } from '../dialogs/FormDialog';
import { ChoiceField, NumberField, TextField } from '../form/fields';
import { AppText } from '../ui/AppText';

type OrdersDeposit = { order: Order; deposit: Deposit };

function CorrectionDialog({ order, deposit, onClose }: OrdersDeposit & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { currency } = useShop().formats;
  const form = useDepositCorrection(order, deposit, onClose);
  const { control } = form;
  return (
    <FormDialog form={form} title={t('orders.correctDeposit')} onClose={onClose}>
      <AppText tone="neutral">{t('orders.correctDepositHint')}</AppText>
      <NumberField required control={control} name="amountMinor" label={t('common.amount')} suffix={currency} />
      <ChoiceField
        control={control}
        name="method"
        label={t('parties.method')}
        choices={PAYMENT_METHODS.map((value) => ({ value, label: t(`common.methods.${value}`) }))}
      />
      <TextField required control={control} name="voidReason" label={t('batches.correctReason')} />
    </FormDialog>
  );
}

/** The books show the old deposit as reversed before the server answers, so the dialog outlasts the button. */
export function CorrectDepositButton(props: OrdersDeposit): ReactElement {
  const { t } = useTranslation();
  const [correcting, setCorrecting] = useState(false);
  const { kind, voidReason } = props.deposit;
  return (
    <>
      {kind === 'taken' && !voidReason && (
        <ActionButton
          kind="quiet"
          grow={1}
          icon="pencil"
          label={t('common.correct')}
          onPress={() => setCorrecting(true)}
        />
      )}
      {correcting && <CorrectionDialog {...props} onClose={() => setCorrecting(false)} />}
    </>
  );
}
