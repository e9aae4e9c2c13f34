import { fields, type Alert } from '@butcher/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { saveInParts } from '@/hooks/alerts/useAlerts';
import { useSavingForm } from '@/hooks/core/useSavingForm';
import { saveCommand } from '@/services/core/openBooks';
import { byId } from '../data/CardList';
import { FormDialog } from '../dialogs/FormDialog';
import { ChoiceField, TextField } from '../form/fields';

const OUTCOMES = ['reviewed', 'dismissed'] as const;

interface ResolveAlertDialogProps {
  alerts: Alert[];
  onResolved(): void;
  onClose(): void;
}

export function ResolveAlertDialog({ alerts, onResolved, onClose }: ResolveAlertDialogProps): ReactElement {
  const { t } = useTranslation();
  const form = useSavingForm({
    schema: z
      .object({ status: z.enum(OUTCOMES), note: fields.note })
      .refine(({ status, note }) => status === 'reviewed' || note, {
        path: ['note'],
        message: t('failures.NOTE_REQUIRED'),
      }),
    defaults: { status: 'reviewed' as (typeof OUTCOMES)[number], note: '' },
    save: (values) =>
      saveInParts(alerts.map(byId), ([id = '', ...moreIds]) =>
        saveCommand('alert.resolve', { id, moreIds, ...values }),
      ),
    onSaved() {
      onResolved();
      onClose();
    },
  });
  const [only, another] = alerts;
  const title =
    only && !another ? t(`alerts.rules.${only.rule}.title`) : t('alerts.resolveMany', { alerts: alerts.length });
  const { control } = form;
  const status = useWatch({ control, name: 'status' });
  return (
    <FormDialog form={form} title={title} onClose={onClose}>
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
