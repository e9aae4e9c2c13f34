import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/hooks/core/useShop';
import { usePartyChoices } from '@/hooks/parties/usePartyChoices';
import { useTenderEntry, type TenderEntry } from '@/hooks/sales/useTenderEntry';
import { Fact } from '../data/Fact';
import { Popup } from '../dialogs/Popup';
import { useLeaving } from '../dialogs/useLeaving';
import { FormActions } from '../form/FormActions';
import { Labelled } from '../form/Labelled';
import { SelectBox } from '../form/SelectBox';
import { TextBox } from '../form/TextBox';
import { Row } from '../layout/Row';
import { NewPartyDialog } from '../parties/NewPartyDialog';
import { Chips } from '../ui/Chips';
import type { TillDialogProps } from './BasketDialogs';

function CustomerChoice({ form: { customerId, setCustomerId, addedDebtMinor } }: { form: TenderEntry }): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const customers = usePartyChoices('customer', ({ id }) => id === customerId);
  const [newName, setNewName] = useState<string | null>(null);
  const chosen = customers.find(({ value }) => value === customerId)?.party;
  const balance = (minor: number): string =>
    t(minor < 0 ? 'payment.inAdvance' : 'payment.owes', { amount: formats.amount(Math.abs(minor)) });
  return (
    <>
      <SelectBox
        label={t('payment.customer')}
        hint={chosen && t('payment.owesAfter', { balance: balance(chosen.balanceMinor + addedDebtMinor) })}
        value={customerId}
        options={[
          ...(chosen ? [{ value: '', label: t('payment.noCredit') }] : []),
          ...customers.map((choice) => ({ ...choice, detail: balance(choice.party.balanceMinor) })),
        ]}
        emptyMessage={t('payment.noCustomers')}
        onChange={(id) => setCustomerId(id || null)}
        onAdd={setNewName}
      />
      {newName !== null && (
        <NewPartyDialog kind="customer" name={newName} onAdded={setCustomerId} onClose={() => setNewName(null)} />
      )}
    </>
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
      title={t('payment.title', { amount: formats.money(till.totalMinor) })}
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
      <CustomerChoice form={form} />
      {question}
    </Popup>
  );
}
