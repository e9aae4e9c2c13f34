import { fields, type Alert } from '@butcher/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSavingForm } from '@/hooks/core/useSavingForm';
import { saveCommand } from '@/services/core/openBooks';
import { FormDialog } from '../dialogs/FormDialog';
import { ChoiceField, TextField } from '../form/fields';

const OUTCOMES = ['reviewed', 'dismissed'] as const;

export function ResolveAlertDialog({ alert, onClose }: { alert: Alert; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const form = useSavingForm({
    schema: z
      .object({ status: z.enum(OUTCOMES), note: fields.note })
      .refine(({ status, note }) => status === 'reviewed' || note, {
        path: ['note'],
        message: t('failures.NOTE_REQUIRED'),
      }),
    defaults: { status: 'reviewed' as (typeof OUTCOMES)[number], note: '' },
    save: (values) => saveCommand('alert.resolve', { id: alert.id, ...values }),
    onSaved: onClose,
  });
  const { control } = form;
  const status = useWatch({ control, name: 'status' });
  return (
    <FormDialog form={form} title={t(`alerts.rules.${alert.rule}.title`)} onClose={onClose}>
      <ChoiceField
        control={control}
        name="status"
        label={t('alerts.markAs')}
        hint={t(`alerts.hints.${status}`)}
        choices={OUTCOMES.map((value) => ({ value, label: t(`alerts.status.${value}`) }))}
      />
      <TextField control={control} name="note" label={t('common.note')} required={status === 'dismissed'} multiline />
    </FormDialog>
  );
}
