import { PAYMENT_METHODS, type Party } from '@butcher/domain';
import { useState, type ReactElement } from 'react';
import { useRows, useTable } from '@/hooks/core/useBooks';
import { usePersonName, useShop } from '@/hooks/core/useShop';
import type { PartyKind } from '@/hooks/parties/usePartyForm';
import { usePaymentForm } from '@/hooks/parties/usePaymentForm';
import { t } from '@/locales';
import { isolate } from '@/utils/format';
import { NO_DRAWER } from '@/utils/formFields';
import { FormSheet } from '../dialogs/FormSheet';
import { ChoiceField, DayField, NumberField, SelectField } from '../form/fields';
import { OpenShiftDialog } from '../shifts/OpenShiftDialog';
import { AppText } from '../ui/AppText';
import type { Choice } from '../ui/Chips';
import { announce } from '../ui/Notice';
import { balanceWords } from './balanceWords';

function useOpenDrawers(): Choice<string>[] {
  const branches = useTable('branches');
  const personName = usePersonName();
  return useRows('shifts')
    .filter((shift) => shift.status === 'open')
    .map(({ id, branchId, cashierId }) => ({
      value: id,
      label: `${isolate(branches.rows.get(branchId)?.name ?? '')} · ${isolate(personName(cashierId))}`,
    }));
}

interface PaymentSheetProps {
  kind: PartyKind;
  party: Party;
  /** The open shift whose drawer is chosen to begin with. */
  shiftId?: string;
  onClose(): void;
}

export function PaymentSheet({ kind, party, shiftId, onClose }: PaymentSheetProps): ReactElement {
  const { formats, isOwner } = useShop();
  const drawers = useOpenDrawers();
  const { form, balanceAfterMinor, choosesDrawer, needsShift } = usePaymentForm(kind, party, shiftId, () => {
    announce(t('common.saved'));
    onClose();
  });
  const [openingShift, setOpeningShift] = useState(needsShift);
  const { control } = form;
  const title = t(`parties.${kind}.pay`);
  const inWords = (balanceMinor: number): string => balanceWords(kind, balanceMinor, formats).sentence;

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
            ? t('parties.overpayHint')
            : t('parties.after', { balance: inWords(balanceAfterMinor) })
        }
        required
      />
      {isOwner && <DayField control={control} name="date" label={t('common.date')} required />}
      <ChoiceField
        control={control}
        name="method"
        label={t('parties.method')}
        choices={PAYMENT_METHODS.map((value) => ({ value, label: t(`common.methods.${value}`) }))}
      />
      {choosesDrawer && drawers.length > 0 && (
        <SelectField
          control={control}
          name="drawer"
          label={t(`parties.${kind}.drawer`)}
          options={[{ value: NO_DRAWER, label: t('parties.noDrawer') }, ...drawers]}
        />
      )}
    </FormSheet>
  );
}
