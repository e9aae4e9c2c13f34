import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/hooks/core/useShop';
import { useDrawerChoices } from '@/hooks/shifts/useOpenDrawers';
import { BY_TRANSFER, PAY_LATER, type CostBasis, type TypedBill } from '@/hooks/slaughter/animalBill';
import { NO_DRAWER } from '@/utils/formFields';
import { ChoiceField, NumberField } from '../form/fields';
import { VatField } from '../form/VatField';

interface BillFieldsProps<Typed extends TypedBill> {
  control: Control<Typed>;
  bases: readonly CostBasis[];
  /** A correction changes the bill alone: a payment is a record of its own. */
  correcting?: boolean;
  /** The whole cost, once it can be worked out. */
  totalMinor: number | null;
  onNext?(): void;
}

export function BillFields<Typed extends TypedBill>(props: BillFieldsProps<Typed>): ReactElement {
  const { t } = useTranslation();
  const { bases, correcting, totalMinor, onNext } = props;
  const control = props.control as unknown as Control<TypedBill>;
  const { formats, can } = useShop();
  const drawers = useDrawerChoices();
  const basis = useWatch({ control, name: 'costBasis' });
  return (
    <>
      <ChoiceField
        control={control}
        name="costBasis"
        label={t('bill.basis')}
        choices={bases.map((value) => ({ value, label: t(`bill.bases.${value}`) }))}
      />
      <NumberField
        required
        control={control}
        name="costMinor"
        label={t(`bill.cost.${basis}`)}
        suffix={formats.currency}
        hint={
          basis === 'total' || totalMinor === null ? undefined : t('bill.inAll', { amount: formats.money(totalMinor) })
        }
        returnKeyType="next"
        onSubmitEditing={onNext}
      />
      <VatField control={control} name="vatMinor" />
      {!correcting && can('manageAccounts') && (
        <ChoiceField
          control={control}
          name="paidFrom"
          label={t('bill.paidNow')}
          choices={[
            { value: PAY_LATER, label: t('bill.later') },
            { value: NO_DRAWER, label: t(drawers.length > 0 ? 'bill.ownCash' : 'common.methods.cash') },
            ...drawers,
            { value: BY_TRANSFER, label: t('common.methods.transfer') },
          ]}
        />
      )}
    </>
  );
}
