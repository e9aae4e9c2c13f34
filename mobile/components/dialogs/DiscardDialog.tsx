import type { ReactElement } from 'react';
import { useDismissal } from '@/hooks/core/useDismissal';
import { t } from '@/locales';
import { ConfirmDialog } from './ConfirmDialog';

interface DiscardDialogProps {
  message?: string;
  confirmLabel?: string;
  onDiscard(): void;
  onClose(): void;
}

export function DiscardDialog({
  message = t('common.discardQuestion'),
  confirmLabel = t('common.discard'),
  onDiscard,
  onClose,
}: DiscardDialogProps): ReactElement {
  const { dismissal, dismiss } = useDismissal();
  return (
    <ConfirmDialog
      danger
      message={message}
      confirmLabel={confirmLabel}
      cancelLabel={t('common.keepEditing')}
      dismissal={dismissal}
      onConfirm={() => dismiss().then(onDiscard)}
      onClose={onClose}
    />
  );
}
