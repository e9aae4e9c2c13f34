import { BACKUPS_KEPT, type Backup } from '@butcher/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/buttons/ActionButton';
import { byId, CardList } from '@/components/data/CardList';
import { Screen } from '@/components/layout/Screen';
import { BackupCard } from '@/components/safety/BackupCard';
import { BackupProgress } from '@/components/safety/BackupProgress';
import { RestoreDialog } from '@/components/safety/RestoreDialog';
import { AppText } from '@/components/ui/AppText';
import { announce, Notice } from '@/components/ui/Notice';
import { useHistory } from '@/hooks/core/useHistory';
import { useSave } from '@/hooks/core/useSave';
import { backUpNow } from '@/services/entities/safety';

export default function Backups(): ReactElement {
  const { t } = useTranslation();
  const backups = useHistory<Backup>('/backups', {});
  const { run, busy, error } = useSave();
  const [chosen, setChosen] = useState<Backup | null>(null);
  const [restored, setRestored] = useState(false);

  async function backUp(): Promise<void> {
    setRestored(false);
    if (await run(backUpNow)) announce(t('safety.backedUp'));
  }

  return (
    <Screen
      fixed
      title={t('settings.backups')}
      footer={
        <>
          <Notice tone="success" message={restored && t('safety.restored')} />
          <Notice message={error} />
          {busy && <BackupProgress />}
          <ActionButton icon="cloud-upload-outline" label={t('safety.backUpNow')} busy={busy} onPress={backUp} />
        </>
      }
    >
      <CardList
        items={backups}
        keyOf={byId}
        header={
          <AppText size="small" tone="neutral">
            {t('safety.intro', BACKUPS_KEPT)}
          </AppText>
        }
        renderCard={(backup) => <BackupCard backup={backup} onRestore={() => setChosen(backup)} />}
        empty={{ icon: 'backup-restore', message: t('safety.empty') }}
      />
      {chosen && (
        <RestoreDialog
          backup={chosen}
          onRestored={() => {
            setRestored(true);
            setChosen(null);
          }}
          onClose={() => setChosen(null)}
        />
      )}
    </Screen>
  );
}
