import type { Payload } from '@butcher/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSave } from '@/hooks/core/useSave';
import { useRejectionText } from '@/hooks/sync/useCommandWords';
import { saveCommand } from '@/services/core/openBooks';
import type { Failure } from '@/services/sync/syncEngine';
import { ActionButton } from '../buttons/ActionButton';
import { ReasonDialog } from '../dialogs/ReasonDialog';
import { SideBySide } from '../layout/SideBySide';
import { announce, Notice } from '../ui/Notice';

type Chosen = Pick<Payload<'rejection.resolve'>, 'rejectedClientId' | 'scope'>;

/** Retry or discard one rejected item, or with a scope `count` of them. */
export function OwnersChoice({ count, ...chosen }: Chosen & { count?: number }): ReactElement {
  const { t } = useTranslation();
  const { run, busy } = useSave();
  const [failure, setFailure] = useState<Failure | null>(null);
  const reasonFor = useRejectionText();
  const [discarding, setDiscarding] = useState(false);
  const discardLabel = count ? t('queue.discardAll', { items: count }) : t('queue.discard');
  async function retry(): Promise<void> {
    setFailure(null);
    const result = await saveCommand('rejection.resolve', { ...chosen, action: 'retry' });
    if (result.ok) announce(t(count ? 'queue.retriedAll' : 'queue.booked'));
    else setFailure(result.failure);
  }
  return (
    <>
      <Notice tone="warning" message={failure && t('queue.retryFailed', { error: reasonFor(failure) })} />
      <SideBySide>
        <ActionButton grow={1} kind="danger" label={discardLabel} onPress={() => setDiscarding(true)} />
        <ActionButton
          grow={1}
          kind="secondary"
          label={count ? t('queue.retryAll', { items: count }) : t('queue.retry')}
          busy={busy}
          onPress={() => run(retry)}
        />
      </SideBySide>
      {discarding && (
        <ReasonDialog
          title={discardLabel}
          message={t(count ? 'queue.discardAllWarning' : 'queue.discardWarning')}
          save={(note) => saveCommand('rejection.resolve', { ...chosen, action: 'discard', note })}
          onClose={() => setDiscarding(false)}
        />
      )}
    </>
  );
}
