import type { Write } from '@butcher/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/hooks/core/useShop';
import type { PartyEntry } from '@/hooks/parties/useParties';
import { entryAsWrite, usePaymentCorrection } from '@/hooks/parties/usePaymentCorrection';
import { useDrawerRecords } from '@/hooks/shifts/useDrawerRecords';
import { FormDialog } from '../dialogs/FormDialog';
import { QuestionDialog } from '../dialogs/QuestionDialog';
import { ReverseDialog } from '../dialogs/ReverseDialog';
import { NumberField, TextField } from '../form/fields';
import { AppText } from '../ui/AppText';
import { PartyField } from './PartyField';

interface PaymentCorrectionProps {
  entry: PartyEntry;
  /** Names the payment. */
  subject: string;
  onClose(): void;
}

function CorrectDialog({
  entry,
  subject,
  lookedUp,
  onClose,
}: PaymentCorrectionProps & { lookedUp: Write[] }): ReactElement {
  const { t } = useTranslation();
  const { currency } = useShop().formats;
  const form = usePaymentCorrection(entry, lookedUp, onClose);
  const { control } = form;
  return (
    <FormDialog form={form} title={t('parties.correct')} onClose={onClose}>
      <AppText tone="neutral">{`${subject}\n${t('parties.correctHint')}`}</AppText>
      <PartyField kind={'supplierId' in entry ? 'supplier' : 'customer'} control={control} name="partyId" />
      <NumberField control={control} name="amountMinor" label={t('common.amount')} suffix={currency} required />
      <TextField control={control} name="voidReason" label={t('batches.correctReason')} required />
    </FormDialog>
  );
}

/** A payment that went to the wrong account did leave the drawer, so it is moved. Only one that never happened is reversed. */
export function PaymentCorrection(props: PaymentCorrectionProps): ReactElement {
  const { t } = useTranslation();
  const { entry, subject, onClose } = props;
  const [way, setWay] = useState<unknown>(entry.kind === 'payback' ? 'reverse' : null);
  const lookedUp = [entryAsWrite(entry), ...useDrawerRecords(entry)];

  if (way === 'correct') return <CorrectDialog {...props} lookedUp={lookedUp} />;
  if (way === 'reverse')
    return <ReverseDialog refId={entry.id} lookedUp={lookedUp} subject={subject} onClose={onClose} />;
  return (
    <QuestionDialog
      title={t('parties.whatIsWrong')}
      message={`${subject}\n${t('parties.whatIsWrong')}`}
      answers={[
        { label: t('parties.wrongAccount'), value: 'correct' },
        { label: t('parties.neverHappened'), value: 'reverse' },
      ]}
      leaveLabel={t('common.goBack')}
      settle={(answer) => (answer ? setWay(answer.value) : onClose())}
    />
  );
}
