import { fields } from '@butcher/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSavingForm } from '@/hooks/core/useSavingForm';
import type { SaveResult } from '@/services/sync/syncEngine';
import { TextField } from '../form/fields';
import { AppText } from '../ui/AppText';
import { FormDialog } from './FormDialog';

interface ReasonDialogProps {
  /** Also the button's label, such as "Void sale". */
  title: string;
  /** Says what will happen. */
  message: string;
  save(reason: string): Promise<SaveResult>;
  onClose(): void;
  children?: ReactNode;
}

/** Asks why, before a void, a reversal or a dismissal. It has no Cancel, which in Arabic is also the word for void. */
export function ReasonDialog({ title, message, save, onClose, children }: ReasonDialogProps): ReactElement {
  const { t } = useTranslation();
  const form = useSavingForm({
    schema: z.object({ reason: fields.reason }),
    defaults: { reason: '' },
    save: ({ reason }) => save(reason),
    onSaved: onClose,
  });
  return (
    <FormDialog
      form={form}
      title={title}
      saveLabel={title}
      cancelLabel={t('common.goBack')}
      kind="danger"
      onClose={onClose}
    >
      <AppText tone="neutral">{message}</AppText>
      {children}
      <TextField control={form.control} name="reason" label={t('common.reason')} required multiline autoFocus />
    </FormDialog>
  );
}
