import { fields, PAY_OUT_DESTINATIONS, type Write } from '@butcher/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useNewId } from '@/hooks/core/useSave';
import { useSavingForm } from '@/hooks/core/useSavingForm';
import { useShop } from '@/hooks/core/useShop';
import { saveCommand } from '@/services/core/openBooks';
import { typedNumber } from '@/utils/formFields';
import { FormDialog } from '../dialogs/FormDialog';
import { ChoiceField, NumberField, TextField } from '../form/fields';
import { AppText } from '../ui/AppText';
import { announceSaved } from '../ui/Notice';

interface DrawerMoveDialogProps {
  shiftId: string;
  direction: 'in' | 'out';
  lookedUp?: Write[];
  onClose(): void;
}

const DESTINATIONS = [...PAY_OUT_DESTINATIONS, 'other'] as const;

/** The safe, the bank and the owner say enough by themselves. */
const needsReason = (to: string): boolean => to === 'supplier' || to === 'other';

export function DrawerMoveDialog({ shiftId, direction, lookedUp, onClose }: DrawerMoveDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formats, can } = useShop();
  const id = useNewId();
  const kind = direction === 'in' ? 'payIn' : 'payOut';
  // The owner has "Pay supplier", which books it at once.
  const destinations = DESTINATIONS.filter((to) => to !== 'supplier' || !can('manageAccounts'));
  const form = useSavingForm({
    schema: z
      .object({
        amountMinor: typedNumber(formats.decimals, fields.positiveMoney),
        to: z.string().pipe(z.enum(DESTINATIONS, t('shifts.chooseDestination'))),
        reason: fields.note,
      })
      .refine(({ to, reason }) => reason || !needsReason(to), { path: ['reason'], message: t('fieldErrors.empty') }),
    defaults: { amountMinor: '', to: direction === 'in' ? 'other' : '', reason: '' },
    save({ amountMinor, to, reason }) {
      const destination = to === 'other' ? null : to;
      const move = { id, shiftId, direction, amountMinor, destination };
      return saveCommand('drawer.move', { ...move, reason: reason || t(`shifts.destinations.${to}`) }, lookedUp);
    },
    onSaved() {
      announceSaved();
      onClose();
    },
  });
  const { control } = form;
  const to = useWatch({ control, name: 'to' });
  return (
    <FormDialog form={form} title={t(`shifts.moves.${kind}`)} onClose={onClose}>
      <AppText size="small" tone="neutral">
        {t(`shifts.${kind}Hint`)}
      </AppText>
      <NumberField
        control={control}
        name="amountMinor"
        label={t('common.amount')}
        suffix={formats.currency}
        required
        autoFocus
      />
      {direction === 'out' && (
        <ChoiceField
          control={control}
          name="to"
          label={t('shifts.destination')}
          required
          choices={destinations.map((value) => ({ value, label: t(`shifts.destinations.${value}`) }))}
        />
      )}
      <TextField
        control={control}
        name="reason"
        label={t(to === 'supplier' ? 'shifts.suppliersName' : 'common.reason')}
        required={needsReason(to)}
      />
    </FormDialog>
  );
}
