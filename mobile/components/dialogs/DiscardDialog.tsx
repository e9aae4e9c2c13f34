import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDismissal } from '@/hooks/core/useDismissal';
import { i18n } from '@/locales';
import { ConfirmDialog } from './ConfirmDialog';

interface DiscardDialogProps {
  message?: string;
  confirmLabel?: string;
  onDiscard(): void;
  onClose(): void;
}

export function DiscardDialog({
  message = i18n.t('common.discardQuestion'),
  confirmLabel = i18n.t('common.discard'),
  onDiscard,
  onClose,
}: DiscardDialogProps): ReactElement {
  const { t } = useTranslation();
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
