import { cashlessChecks, isCounted, type Shift, type ShiftAmendment } from '@butcher/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/hooks/core/useShop';
import { useShiftCorrection } from '@/hooks/shifts/useShiftCorrection';
import { i18n } from '@/locales';
import { ActionButton } from '../buttons/ActionButton';
import { FormDialog } from '../dialogs/FormDialog';
import { NumberField, TextField } from '../form/fields';
import { AmendmentCard } from '../records/AmendmentCard';
import { AppText } from '../ui/AppText';

const LABELS = {
  openingFloatMinor: 'shifts.float',
  countedCashMinor: 'shifts.counted',
  toSafeMinor: 'handOver.toSafe',
  terminalMinor: 'shifts.figures.terminalMinor',
  transfersMinor: 'shifts.figures.transfersMinor',
} as const;
const labelOf = (field: ShiftAmendment['field']): string => i18n.t(LABELS[field]);
const titleOf = (shift: Shift): string => i18n.t(isCounted(shift) ? 'shifts.correctFigures' : 'shifts.correctFloat');

function CorrectionDialog({ shift, onClose }: { shift: Shift; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { currency } = useShop().formats;
  const form = useShiftCorrection(shift, onClose);
  const money = { control: form.control, suffix: currency, required: true };
  return (
    <FormDialog form={form} title={titleOf(shift)} onClose={onClose}>
      {isCounted(shift) && <AppText tone="neutral">{t('shifts.correctHint')}</AppText>}
      <NumberField {...money} name="openingFloatMinor" label={labelOf('openingFloatMinor')} />
      {isCounted(shift) && <NumberField {...money} name="countedCashMinor" label={labelOf('countedCashMinor')} />}
      {isCounted(shift) && <NumberField {...money} name="toSafeMinor" label={labelOf('toSafeMinor')} />}
      {isCounted(shift) &&
        cashlessChecks(shift).map(
          ({ field, rungMinor }) =>
            rungMinor !== 0 && (
              <NumberField {...money} key={field} required={false} name={field} label={labelOf(field)} />
            ),
        )}
      <TextField control={form.control} name="reason" label={t('batches.correctReason')} required />
    </FormDialog>
  );
}

/** The owner's corrections of a mistyped float or count, and the way to make one. */
export function ShiftAmendments({ shift }: { shift: Shift }): ReactElement {
  const { formats, can } = useShop();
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
      {can('correctAnything') && (
        <ActionButton kind="quiet" icon="pencil" label={titleOf(shift)} onPress={() => setCorrecting(true)} />
      )}
      {correcting && <CorrectionDialog shift={shift} onClose={() => setCorrecting(false)} />}
    </>
  );
}
