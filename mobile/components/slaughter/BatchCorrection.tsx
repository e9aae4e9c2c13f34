import type { SlaughterBatch, Write } from '@butcher/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMayUndo } from '@/hooks/core/useShop';
import { saveCommand } from '@/services/core/openBooks';
import { ActionButton } from '../buttons/ActionButton';
import { ReasonDialog } from '../dialogs/ReasonDialog';
import { Section } from '../layout/Section';

/** A batch is never edited: it is voided, or replaced by what it should have been. */
export function BatchCorrection({
  batch,
  lookedUp,
}: {
  batch: SlaughterBatch;
  lookedUp?: Write[];
}): ReactElement | null {
  const { t } = useTranslation();
  const { id, replacedById } = batch;
  const standing = batch.status === 'completed';
  const mayUndo = useMayUndo(batch);
  const [voiding, setVoiding] = useState(false);

  if (replacedById)
    return (
      <ActionButton
        kind="secondary"
        icon="arrow-right"
        label={t('batches.seeReplacement')}
        onPress={() => router.replace(`/batches/${replacedById}`)}
      />
    );

  if (!mayUndo) return null;
  return (
    <Section>
      <ActionButton
        kind="secondary"
        icon="pencil"
        label={t(standing ? 'batches.correct' : 'batches.reenter')}
        onPress={() => router.navigate(`/batches/create?from=${id}`)}
      />
      {standing && (
        <ActionButton kind="danger" icon="cancel" label={t('batches.void')} onPress={() => setVoiding(true)} />
      )}
      {voiding && (
        <ReasonDialog
          title={t('batches.void')}
          message={t('batches.voidEffect')}
          save={(reason) => saveCommand('batch.void', { id, reason }, lookedUp)}
          onClose={() => setVoiding(false)}
        />
      )}
    </Section>
  );
}
