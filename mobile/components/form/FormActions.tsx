import type { ReactElement } from 'react';
import type { FormProgress } from '@/hooks/core/useSavingForm';
import { t } from '@/locales';
import { ActionButton, type ActionButtonProps } from '../buttons/ActionButton';
import { Row } from '../layout/Row';
import { Notice } from '../ui/Notice';

export interface FormActionsProps {
  form: Pick<FormProgress, 'submit' | 'busy' | 'error'>;
  onCancel(): void;
  saveLabel?: string;
  cancelLabel?: string;
  kind?: ActionButtonProps['kind'];
}

/** A refusal, over a narrow Cancel and a wide Save. */
export function FormActions({
  form,
  onCancel,
  saveLabel = t('common.save'),
  cancelLabel = t('common.cancel'),
  kind,
}: FormActionsProps): ReactElement {
  return (
    <>
      <Notice message={form.error} />
      <Row>
        <ActionButton kind="quiet" label={cancelLabel} onPress={onCancel} />
        <ActionButton kind={kind} grow={1} label={saveLabel} busy={form.busy} onPress={form.submit} />
      </Row>
    </>
  );
}
