import { isCounted, type Shift } from '@butcher/domain';
import { useState, type ReactElement } from 'react';
import { useShop } from '@/hooks/core/useShop';
import { useShiftCorrection } from '@/hooks/shifts/useShiftCorrection';
import { t } from '@/locales';
import { ActionButton } from '../buttons/ActionButton';
import { FormDialog } from '../dialogs/FormDialog';
import { NumberField, TextField } from '../form/fields';
import { AmendmentCard } from '../records/AmendmentCard';
import { AppText } from '../ui/AppText';

const labelOf = (field: 'openingFloatMinor' | 'countedCashMinor'): string =>
  t(field === 'openingFloatMinor' ? 'shifts.float' : 'shifts.counted');
const titleOf = (shift: Shift): string => t(isCounted(shift) ? 'shifts.correctFigures' : 'shifts.correctFloat');

function CorrectionDialog({ shift, onClose }: { shift: Shift; onClose(): void }): ReactElement {
  const { currency } = useShop().formats;
  const form = useShiftCorrection(shift, onClose);
  const money = { control: form.control, suffix: currency, required: true };
  return (
    <FormDialog form={form} title={titleOf(shift)} onClose={onClose}>
      {isCounted(shift) && <AppText tone="neutral">{t('shifts.correctHint')}</AppText>}
      <NumberField {...money} name="openingFloatMinor" label={labelOf('openingFloatMinor')} />
      {isCounted(shift) && <NumberField {...money} name="countedCashMinor" label={labelOf('countedCashMinor')} />}
      <TextField control={form.control} name="reason" label={t('batches.correctReason')} required />
    </FormDialog>
  );
}

/** The owner's corrections of a mistyped float or count, and the way to make one. */
export function ShiftAmendments({ shift }: { shift: Shift }): ReactElement {
  const { formats, isOwner } = useShop();
  const [correcting, setCorrecting] = useState(false);
  return (
    <>
      {shift.amendments.map(({ id, field, from, to, reason, createdBy, createdAt }) => (
        <AmendmentCard
          key={id + field}
          title={labelOf(field)}
          from={formats.amount(from)}
          to={formats.amount(to)}
          reason={reason}
          by={createdBy}
          at={createdAt}
        />
      ))}
      {isOwner && (
        <ActionButton kind="quiet" icon="pencil" label={titleOf(shift)} onPress={() => setCorrecting(true)} />
      )}
      {correcting && <CorrectionDialog shift={shift} onClose={() => setCorrecting(false)} />}
    </>
  );
}
