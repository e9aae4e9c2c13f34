import type { ReactElement } from 'react';
import { t } from '@/locales';
import { ConfirmDialog } from './ConfirmDialog';

export function DiscardDialog({ onDiscard, onClose }: { onDiscard(): void; onClose(): void }): ReactElement {
  return (
    <ConfirmDialog
      danger
      message={t('common.discardQuestion')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={async () => onDiscard()}
      onClose={onClose}
    />
  );
}
