import type { ReactElement } from 'react';
import type { Dismissal } from '@/hooks/core/useDismissal';
import { useSave } from '@/hooks/core/useSave';
import type { SaveResult } from '@/services/sync/syncEngine';
import { FormActions } from '../form/FormActions';
import { CentredMessage, type CentredMessageProps } from './CentredMessage';
import { Popup } from './Popup';

interface ConfirmDialogProps extends CentredMessageProps {
  confirmLabel: string;
  cancelLabel?: string;
  dismissal?: Dismissal;
  /** The dialog closes when this succeeds, and shows the refusal when it does not. */
  onConfirm(): Promise<SaveResult | void>;
  onClose(): void;
}

export function ConfirmDialog({
  message,
  confirmLabel,
  cancelLabel,
  icon,
  danger,
  dismissal,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactElement {
  const { run, busy, error } = useSave();
  const submit = async (): Promise<void> => {
    if (await run(onConfirm)) onClose();
  };
  const actions = (
    <FormActions
      form={{ submit, busy, error }}
      saveLabel={confirmLabel}
      cancelLabel={cancelLabel}
      kind={danger ? 'danger' : 'primary'}
      onCancel={onClose}
    />
  );
  return (
    <Popup title={confirmLabel} hideTitle dismissal={dismissal} onClose={onClose} footer={actions}>
      <CentredMessage message={message} icon={icon} danger={danger} />
    </Popup>
  );
}
