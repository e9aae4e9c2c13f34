import { useState, type ReactElement } from 'react';
import { useFailureText } from '@/hooks/core/useFailureText';
import { useSave } from '@/hooks/core/useSave';
import { usePersonName, useShop } from '@/hooks/core/useShop';
import { useCommandWords } from '@/hooks/sync/useCommandWords';
import type { QueueEntry } from '@/hooks/sync/useQueue';
import { t } from '@/locales';
import { saveCommand } from '@/services/core/openBooks';
import type { Failure } from '@/services/sync/syncEngine';
import { ActionButton } from '../buttons/ActionButton';
import { RecordCard } from '../data/RecordCard';
import { ReasonDialog } from '../dialogs/ReasonDialog';
import { SideBySide } from '../layout/SideBySide';
import { AppText } from '../ui/AppText';
import { announce, Notice } from '../ui/Notice';

const TONES = { pending: 'warning', sent: 'success', rejected: 'danger' } as const;

/** The usual sentence for FORBIDDEN speaks to the author, but here the reader may be the owner. */
function useRejectionText(): (failure: Failure) => string {
  const failureText = useFailureText();
  return (failure) => (failure.code === 'FORBIDDEN' ? t('queue.forbidden') : failureText(failure));
}

function OwnersChoice({ rejectedClientId }: { rejectedClientId: string }): ReactElement {
  const { run, busy } = useSave();
  const [failure, setFailure] = useState<Failure | null>(null);
  const reasonFor = useRejectionText();
  const [discarding, setDiscarding] = useState(false);
  async function retry(): Promise<void> {
    setFailure(null);
    const result = await saveCommand('rejection.resolve', { rejectedClientId, action: 'retry' });
    if (result.ok) announce(t('queue.booked'));
    else setFailure(result.failure);
  }
  return (
    <>
      <Notice tone="warning" message={failure && t('queue.retryFailed', { error: reasonFor(failure) })} />
      <SideBySide>
        <ActionButton grow={1} kind="danger" label={t('queue.discard')} onPress={() => setDiscarding(true)} />
        <ActionButton grow={1} kind="secondary" label={t('queue.retry')} busy={busy} onPress={() => run(retry)} />
      </SideBySide>
      {discarding && (
        <ReasonDialog
          title={t('queue.discard')}
          message={t('queue.discardWarning')}
          save={(note) => saveCommand('rejection.resolve', { rejectedClientId, action: 'discard', note })}
          onClose={() => setDiscarding(false)}
        />
      )}
    </>
  );
}

export function QueueCard({ entry }: { entry: QueueEntry }): ReactElement {
  const { clientId, at, state, error, kept, createdBy } = entry;
  const { actor, isOwner, formats } = useShop();
  const { title, figure, subject } = useCommandWords(entry);
  const personName = usePersonName();
  const reasonFor = useRejectionText();
  return (
    <RecordCard
      title={title}
      figure={figure}
      pills={[{ label: t(`queue.states.${state}`), tone: TONES[state] }]}
      facts={[
        !!subject && { icon: 'text-box-outline', text: subject },
        { icon: 'clock-outline', text: formats.dateTime(at) },
        createdBy !== actor.userId && { icon: 'account-outline', text: personName(createdBy) },
      ]}
    >
      <Notice message={error && reasonFor(error)} />
      {error &&
        (kept && isOwner ? (
          <OwnersChoice rejectedClientId={clientId} />
        ) : (
          <AppText size="small" tone="neutral">
            {t(kept ? 'queue.ownerDecides' : 'queue.notKept')}
          </AppText>
        ))}
    </RecordCard>
  );
}
