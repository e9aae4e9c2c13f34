import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { resumeSession, startAfresh } from '@/services/core/session';
import { useSessionStore } from '@/stores/sessionStore';
import { ActionButton } from '../buttons/ActionButton';
import { ConfirmDialog } from '../dialogs/ConfirmDialog';
import { Screen, Spinner } from '../layout/Screen';
import { EmptyState } from '../ui/EmptyState';

/** What shows until the books on this device are open. */
export function Starting(): ReactElement {
  const { t } = useTranslation();
  const obstacle = useSessionStore((state) => state.obstacle);
  const [givingUp, setGivingUp] = useState(false);
  if (!obstacle) return <Spinner />;
  return (
    <Screen
      root
      title={t('common.appName')}
      footer={
        obstacle === 'storage' && (
          <ActionButton kind="quiet" label={t('queue.startAfresh')} onPress={() => setGivingUp(true)} />
        )
      }
    >
      {obstacle === 'otherTab' ? (
        <EmptyState icon="tab" message={t('queue.otherTab')} />
      ) : (
        <EmptyState
          icon="database-alert-outline"
          message={t('queue.unreadable')}
          action={{ label: t('common.retry'), onPress: resumeSession }}
        />
      )}
      {givingUp && (
        <ConfirmDialog
          danger
          icon="database-remove-outline"
          message={t('queue.startAfreshQuestion')}
          confirmLabel={t('queue.startAfresh')}
          onConfirm={startAfresh}
          onClose={() => setGivingUp(false)}
        />
      )}
    </Screen>
  );
}
