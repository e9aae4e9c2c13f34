import { PAYMENT_METHODS, type Order } from '@butcher/domain';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRecords } from '@/hooks/core/useRecords';
import { useOpenShift, useShop } from '@/hooks/core/useShop';
import { useDepositForm, type DepositWay } from '@/hooks/orders/useDepositForm';
import { paymentSlip } from '@/utils/receipt';
import { RecordCard } from '../data/RecordCard';
import { FormDialog } from '../dialogs/FormDialog';
import { ChoiceField, NumberField } from '../form/fields';
import { SideBySide } from '../layout/SideBySide';
import { ReverseButton, reversedPill } from '../records/Reversal';
import { Printable } from '../sales/ReceiptActions';
import { OpenShiftDialog } from '../shifts/OpenShiftDialog';
import type { Choice } from '../ui/Chips';
import { CorrectDepositButton } from './DepositCorrection';

export function DepositDialog({
  order,
  direction,
  onClose,
}: {
  order: Order;
  direction: 'take' | 'release';
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { formats, can } = useShop();
  const shift = useOpenShift();
  const [openingShift, setOpeningShift] = useState(!shift && !can('useAnyDrawer'));
  const form = useDepositForm(order, direction, onClose);
  const way = useWatch({ control: form.control, name: 'way' });
  const title = t(`orders.${direction}`);
  const choices: Choice<DepositWay>[] = PAYMENT_METHODS.map((value) => ({
    value,
    label: t(`common.methods.${value}`),
  }));
  if (direction === 'release') choices.push({ value: 'account', label: t('orders.toAccount') });
  const hint =
    way === 'account' ? t('orders.toAccountHint') : way === 'cash' && !shift ? t('orders.noDrawer') : undefined;

  if (openingShift) return <OpenShiftDialog title={title} onOpened={() => setOpeningShift(false)} onClose={onClose} />;
  return (
    <FormDialog form={form} title={title} onClose={onClose}>
      <NumberField
        required
        autoFocus={direction === 'take'}
        control={form.control}
        name="amountMinor"
        label={t('common.amount')}
        suffix={formats.currency}
      />
      <ChoiceField control={form.control} name="way" label={t('parties.method')} hint={hint} choices={choices} />
    </FormDialog>
  );
}

export function DepositCards({ order }: { order: Order }): ReactElement[] {
  const { t } = useTranslation();
  const { formats, can } = useShop();
  return useRecords('deposits', { orderId: order.id }).rows.map((deposit) => {
    const { id, kind, method, amountMinor, createdAt, voidReason } = deposit;
    const title = t(`orders.deposits.${kind}`);
    return (
      <Printable key={id} source={{ ...order, make: (words) => paymentSlip(title, deposit, words) }}>
        <RecordCard
          title={title}
          figure={formats.amount(amountMinor)}
          figureTone={voidReason ? 'neutral' : 'brand'}
          pills={[reversedPill(voidReason)]}
          facts={[
            { icon: 'clock-outline', text: formats.dateTime(createdAt) },
            method && { icon: 'wallet-outline', text: t(`common.methods.${method}`) },
            !!voidReason && { icon: 'undo', text: voidReason },
          ]}
        >
          {can('correctAnything') && (
            <SideBySide>
              <CorrectDepositButton order={order} deposit={deposit} />
              <ReverseButton
                grow={1}
                kind="quiet"
                record={deposit}
                lookedUp={[
                  { collection: 'deposits', row: deposit },
                  { collection: 'orders', row: order },
                ]}
              />
            </SideBySide>
          )}
        </RecordCard>
      </Printable>
    );
  });
}
