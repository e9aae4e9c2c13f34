import type { ReactElement } from 'react';
import { t } from '@/locales';
import { resumeSession } from '@/services/core/session';
import { useSessionStore } from '@/stores/sessionStore';
import { Screen, Spinner } from '../layout/Screen';
import { EmptyState } from '../ui/EmptyState';

/** What shows until the books on this device are open. */
export function Starting(): ReactElement {
  const obstacle = useSessionStore((state) => state.obstacle);
  if (!obstacle) return <Spinner />;
  return (
    <Screen root title={t('common.appName')}>
      {obstacle === 'otherTab' ? (
        <EmptyState icon="tab" message={t('queue.otherTab')} />
      ) : (
        <EmptyState
          icon="database-alert-outline"
          message={t('queue.unreadable')}
          action={{ label: t('common.retry'), onPress: resumeSession }}
        />
      )}
    </Screen>
  );
}
