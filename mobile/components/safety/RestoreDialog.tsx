import { ROLLBACK_COUNTS, type Backup } from '@butcher/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNewId, useSave } from '@/hooks/core/useSave';
import { useShop } from '@/hooks/core/useShop';
import { useRollback } from '@/hooks/safety/useBackups';
import { restoreBackup } from '@/services/entities/safety';
import { Fact } from '../data/Fact';
import { Popup } from '../dialogs/Popup';
import { FormActions } from '../form/FormActions';
import { Spinner } from '../layout/Screen';
import { Section } from '../layout/Section';
import { AppText } from '../ui/AppText';
import { BackupProgress } from './BackupProgress';

interface RestoreDialogProps {
  backup: Backup;
  onRestored(): void;
  onClose(): void;
}

/** Restore is offered only once the owner can see what it rolls back. */
export function RestoreDialog({ backup, onRestored, onClose }: RestoreDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const clientId = useNewId();
  const rollback = useRollback(backup.id);
  const changedSince = rollback.answer?.changedSince;
  const { run, busy, error } = useSave();
  const changed = ROLLBACK_COUNTS.filter((kind) => changedSince?.[kind]);

  async function submit(): Promise<void> {
    if (await run(() => restoreBackup(backup.id, clientId))) onRestored();
  }

  const actions = changedSince ? (
    <FormActions kind="danger" form={{ submit, busy, error }} saveLabel={t('safety.restore')} onCancel={onClose} />
  ) : (
    <FormActions
      form={{ submit: async () => rollback.reload(), busy: false, error: rollback.error }}
      saveLabel={t('common.retry')}
      onCancel={onClose}
    />
  );
  return (
    // No way out while it runs: the server would go on regardless.
    <Popup
      title={t('safety.restoreTitle')}
      onClose={() => busy || onClose()}
      footer={busy ? <BackupProgress /> : !rollback.loading && actions}
    >
      <AppText>{t('safety.restoreTo', { time: formats.dateTime(backup.createdAt) })}</AppText>
      {rollback.loading && <Spinner />}
      {changedSince && (
        <Section card>
          <AppText size="small" bold>
            {t(changed.length > 0 ? 'safety.rolledBack' : 'safety.nothingCounted')}
          </AppText>
          {changed.map((kind) => (
            <Fact key={kind} label={t(`safety.counts.${kind}`)} value={String(changedSince[kind])} />
          ))}
        </Section>
      )}
      <AppText size="small" tone="neutral">
        {t('safety.canUndo')}
      </AppText>
    </Popup>
  );
}
