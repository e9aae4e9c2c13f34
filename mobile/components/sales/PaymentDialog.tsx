import { tenderedBy } from '@butcher/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useShop } from '@/hooks/core/useShop';
import { useTenderEntry } from '@/hooks/sales/useTenderEntry';
import type { Till } from '@/hooks/sales/useTill';
import { ActionButton } from '../buttons/ActionButton';
import { Fact } from '../data/Fact';
import { Popup } from '../dialogs/Popup';
import { useLeaving } from '../dialogs/useLeaving';
import { FormActions } from '../form/FormActions';
import { Labelled } from '../form/Labelled';
import { PickerButton } from '../form/PickerButton';
import { TextBox } from '../form/TextBox';
import { Row } from '../layout/Row';
import { customerBalance } from '../parties/balanceWords';
import { CustomerPicker } from '../parties/CustomerPicker';
import { Chips } from '../ui/Chips';
import { Notice } from '../ui/Notice';
import type { TillDialogProps } from './BasketDialogs';

function CustomerChoice({
  till: { customer, chooseCustomer },
  creditMinor,
}: {
  till: Till;
  creditMinor: number;
}): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const [picking, setPicking] = useState(false);
  const label = t('payment.customer');
  return (
    <Labelled
      label={label}
      hint={
        customer && t('payment.owesAfter', { balance: customerBalance(customer.balanceMinor + creditMinor, formats) })
      }
    >
      <PickerButton
        label={label}
        chosen={customer?.name}
        icon="chevron-down"
        numberOfLines={1}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <CustomerPicker chosenId={customer?.id} onChoose={chooseCustomer} onClose={() => setPicking(false)} />
      )}
    </Labelled>
  );
}

export function PaymentDialog({ till, onClose }: TillDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const form = useTenderEntry(till, onClose);
  const { settlement, handed } = form;
  const { leave, question } = useLeaving(form.isDirty, onClose);
  const footer = (
    <>
      {settlement?.tenders.map(({ method, amountMinor }) => (
        <Fact key={method} label={t(`common.methods.${method}`)} value={formats.amount(amountMinor)} />
      ))}
      {!!settlement?.changeMinor && (
        <Fact bold tone="success" label={t('payment.change')} value={formats.money(settlement.changeMinor)} />
      )}
      <FormActions form={form} saveLabel={t('payment.complete')} onCancel={onClose} />
    </>
  );
  return (
    <Popup
      keepOpen
      title={t('payment.title', { amount: formats.money(till.dueMinor) })}
      onClose={leave}
      footer={footer}
    >
      <Labelled label={t('payment.notes')}>
        <Chips
          choices={form.suggestions.map((minor) => ({
            value: formats.amountText(minor),
            label: formats.amount(minor).replace(/\.0+$/, ''),
          }))}
          selected={handed.value}
          onPress={handed.onChangeText}
        />
      </Labelled>
      <Row>
        <TextBox grow label={t('payment.handed')} inputMode="decimal" {...handed} />
        <TextBox grow label={t('payment.byCard')} inputMode="decimal" {...form.card} />
      </Row>
      <Row style={styles.transfer}>
        <TextBox grow label={t('payment.byTransfer')} inputMode="decimal" {...form.transfer} />
        <ActionButton
          grow={1}
          small
          kind="secondary"
          label={t('payment.allByTransfer')}
          onPress={async () => (await till.payInFull('transfer')) && onClose()}
        />
      </Row>
      <CustomerChoice till={till} creditMinor={tenderedBy(settlement?.tenders ?? [], 'credit')} />
      <Notice tone="info" message={till.advice?.tone === 'info' && till.advice.message} />
      {question}
    </Popup>
  );
}

const styles = StyleSheet.create({ transfer: { alignItems: 'flex-end' } });
