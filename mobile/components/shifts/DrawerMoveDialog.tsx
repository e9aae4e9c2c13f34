import { fields, type Write } from '@butcher/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useNewId } from '@/hooks/core/useSave';
import { useSavingForm } from '@/hooks/core/useSavingForm';
import { useShop } from '@/hooks/core/useShop';
import { saveCommand } from '@/services/core/openBooks';
import { typedNumber } from '@/utils/formFields';
import { FormDialog } from '../dialogs/FormDialog';
import { NumberField, TextField } from '../form/fields';
import { AppText } from '../ui/AppText';
import { announce } from '../ui/Notice';

interface DrawerMoveDialogProps {
  shiftId: string;
  direction: 'in' | 'out';
  lookedUp?: Write[];
  onClose(): void;
}

export function DrawerMoveDialog({ shiftId, direction, lookedUp, onClose }: DrawerMoveDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const id = useNewId();
  const kind = direction === 'in' ? 'payIn' : 'payOut';
  const form = useSavingForm({
    schema: z.object({ amountMinor: typedNumber(formats.decimals, fields.positiveMoney), reason: fields.reason }),
    defaults: { amountMinor: '', reason: '' },
    save: (values) => saveCommand('drawer.move', { id, shiftId, direction, ...values }, lookedUp),
    onSaved() {
      announce(t('common.saved'));
      onClose();
    },
  });
  return (
    <FormDialog form={form} title={t(`shifts.moves.${kind}`)} onClose={onClose}>
      <AppText size="small" tone="neutral">
        {t(`shifts.${kind}Hint`)}
      </AppText>
      <NumberField
        control={form.control}
        name="amountMinor"
        label={t('common.amount')}
        suffix={formats.currency}
        required
        autoFocus
      />
      <TextField control={form.control} name="reason" label={t('common.reason')} required />
    </FormDialog>
  );
}
