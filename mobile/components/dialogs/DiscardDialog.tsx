import type { ReactElement } from 'react';
import { useDismissal } from '@/hooks/core/useDismissal';
import { t } from '@/locales';
import { ConfirmDialog } from './ConfirmDialog';

export function DiscardDialog({ onDiscard, onClose }: { onDiscard(): void; onClose(): void }): ReactElement {
  const { dismissal, dismiss } = useDismissal();
  return (
    <ConfirmDialog
      danger
      message={t('common.discardQuestion')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      dismissal={dismissal}
      onConfirm={() => dismiss().then(onDiscard)}
      onClose={onClose}
    />
  );
}
