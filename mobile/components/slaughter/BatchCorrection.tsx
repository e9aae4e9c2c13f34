import type { SlaughterBatch, Write } from '@butcher/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { t } from '@/locales';
import { saveCommand } from '@/services/core/openBooks';
import { ActionButton } from '../buttons/ActionButton';
import { ReasonDialog } from '../dialogs/ReasonDialog';
import { Section } from '../layout/Section';

/** A batch is never edited: it is voided, and entered again if it should have been something else. */
export function BatchCorrection({ batch, lookedUp }: { batch: SlaughterBatch; lookedUp?: Write[] }): ReactElement {
  const { id } = batch;
  const [asking, setAsking] = useState<'correct' | 'void' | null>(null);
  const reenter = (): void => router.replace(`/batches/create?from=${id}`);
  return (
    <Section>
      {batch.status === 'voided' ? (
        <ActionButton kind="secondary" icon="content-copy" label={t('batches.reenter')} onPress={reenter} />
      ) : (
        <>
          <ActionButton
            kind="secondary"
            icon="pencil"
            label={t('batches.correct')}
            onPress={() => setAsking('correct')}
          />
          <ActionButton kind="danger" icon="cancel" label={t('batches.void')} onPress={() => setAsking('void')} />
        </>
      )}
      {asking && (
        <ReasonDialog
          title={t(`batches.${asking}`)}
          message={t(`batches.${asking}Effect`)}
          save={(reason) => saveCommand('batch.void', { id, reason }, lookedUp)}
          onSaved={asking === 'correct' ? reenter : undefined}
          onClose={() => setAsking(null)}
        />
      )}
    </Section>
  );
}
