import { PAYMENT_METHODS, type Party, type Shift } from '@butcher/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTable } from '@/hooks/core/useBooks';
import { usePersonName, useShop } from '@/hooks/core/useShop';
import { usePaymentForm, type PaymentKind } from '@/hooks/parties/usePaymentForm';
import { isolate } from '@/utils/format';
import { NO_DRAWER } from '@/utils/formFields';
import { FormSheet } from '../dialogs/FormSheet';
import { ChoiceField, DayField, NumberField, SelectField } from '../form/fields';
import { OpenShiftDialog } from '../shifts/OpenShiftDialog';
import { AppText } from '../ui/AppText';
import type { Choice } from '../ui/Chips';
import { announceSaved } from '../ui/Notice';
import { balanceWords } from './balanceWords';

interface PaymentSheetProps {
  kind: PaymentKind;
  party: Party;
  /** The shift whose drawer is chosen to begin with. */
  shift?: Shift;
  onClose(): void;
}

export function PaymentSheet({ kind, party, shift, onClose }: PaymentSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formats, can } = useShop();
  const branches = useTable('branches');
  const personName = usePersonName();
  const { form, balanceAfterMinor, drawers, needsShift } = usePaymentForm(kind, party, shift, () => {
    announceSaved();
    onClose();
  });
  const [openingShift, setOpeningShift] = useState(needsShift);
  const { control } = form;
  const title = t(`parties.${kind}.pay`);
  const inWords = (balanceMinor: number): string =>
    balanceWords(kind === 'payback' ? 'customer' : kind, balanceMinor, formats).sentence;
  const drawerChoice = ({ id, branchId, cashierId }: Shift): Choice<string> => ({
    value: id,
    label: `${isolate(branches.rows.get(branchId)?.name ?? '')} · ${isolate(personName(cashierId))}`,
  });

  if (openingShift) return <OpenShiftDialog title={title} onOpened={() => setOpeningShift(false)} onClose={onClose} />;

  return (
    <FormSheet form={form} title={title} onClose={onClose}>
      <AppText tone="neutral">{`${isolate(party.name)} · ${inWords(party.balanceMinor)}`}</AppText>
      <NumberField
        control={control}
        name="amountMinor"
        label={t('common.amount')}
        suffix={formats.currency}
        hint={
          balanceAfterMinor === null
            ? kind === 'payback'
              ? undefined
              : t('parties.overpayHint')
            : t('parties.after', { balance: inWords(balanceAfterMinor) })
        }
        required
      />
      {can('useAnyDrawer') && <DayField control={control} name="date" label={t('common.date')} required />}
      <ChoiceField
        control={control}
        name="method"
        label={t('parties.method')}
        choices={PAYMENT_METHODS.map((value) => ({ value, label: t(`common.methods.${value}`) }))}
      />
      {drawers.length > 0 && (
        <SelectField
          control={control}
          name="drawer"
          label={t(`parties.${kind}.drawer`)}
          options={[{ value: NO_DRAWER, label: t('parties.noDrawer') }, ...drawers.map(drawerChoice)]}
          required
        />
      )}
    </FormSheet>
  );
}
