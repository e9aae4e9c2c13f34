import type { Backup } from '@butcher/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSave } from '@/hooks/core/useSave';
import { useShop } from '@/hooks/core/useShop';
import { i18n } from '@/locales';
import { saveBackupFile } from '@/services/entities/safety';
import { ActionButton } from '../buttons/ActionButton';
import { RecordCard } from '../data/RecordCard';
import { SideBySide } from '../layout/SideBySide';
import { Notice } from '../ui/Notice';

const TONES = { manual: 'brand', nightly: 'neutral', beforeRestore: 'warning' } as const;
const KB = 1024;

function sizeText(bytes: number): string {
  return bytes < KB * KB
    ? i18n.t('safety.kilobytes', { size: Math.ceil(bytes / KB) })
    : i18n.t('safety.megabytes', { size: (bytes / KB / KB).toFixed(1) });
}

export function BackupCard({ backup, onRestore }: { backup: Backup; onRestore(): void }): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const download = useSave();
  return (
    <RecordCard
      title={formats.dateTime(backup.createdAt)}
      facts={[{ icon: 'lock-outline', text: sizeText(backup.sizeBytes) }]}
      pills={[{ label: t(`safety.kinds.${backup.kind}`), tone: TONES[backup.kind] }]}
    >
      <Notice message={download.error} />
      <SideBySide>
        <ActionButton
          kind="quiet"
          grow={1}
          icon="download"
          label={t('safety.saveFile')}
          busy={download.busy}
          onPress={() => download.run(() => saveBackupFile(backup))}
        />
        <ActionButton kind="secondary" grow={1} icon="backup-restore" label={t('safety.restore')} onPress={onRestore} />
      </SideBySide>
    </RecordCard>
  );
}
