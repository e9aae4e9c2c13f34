import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/buttons/ActionButton';
import { CardList } from '@/components/data/CardList';
import { Screen } from '@/components/layout/Screen';
import { RefusedPhotos } from '@/components/photos/RefusedPhotos';
import { QueueCard } from '@/components/sync/QueueCard';
import { RejectedGroups } from '@/components/sync/RejectedGroups';
import { SyncStatus } from '@/components/sync/SyncStatus';
import { announce } from '@/components/ui/Notice';
import { useSave } from '@/hooks/core/useSave';
import { useShop } from '@/hooks/core/useShop';
import { useQueue } from '@/hooks/sync/useQueue';
import { syncNow } from '@/services/core/openBooks';

export default function QueueScreen(): ReactElement | null {
  const { t } = useTranslation();
  const queue = useQueue();
  const { can } = useShop();
  const { run, busy } = useSave();
  // A failure needs no message of its own: the status above the list gives its cause.
  const sync = async (): Promise<void> => {
    if (await syncNow()) announce(t('queue.synced'));
  };
  if (!queue) return null;
  return (
    <Screen
      fixed
      title={t('menu.queue')}
      footer={<ActionButton icon="sync" label={t('queue.syncNow')} busy={busy} onPress={() => run(sync)} />}
    >
      <CardList
        items={queue.entries}
        keyOf={({ clientId }) => clientId}
        renderCard={(entry) => <QueueCard entry={entry} />}
        header={
          <>
            <SyncStatus queue={queue} />
            <RefusedPhotos />
            {can('review') && <RejectedGroups />}
          </>
        }
        empty={{ icon: 'cloud-check-outline', message: t('queue.empty') }}
      />
    </Screen>
  );
}
