import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePersonName, useShop } from '@/hooks/core/useShop';
import { useCommandWords, useRejectionText } from '@/hooks/sync/useCommandWords';
import type { QueueEntry } from '@/hooks/sync/useQueue';
import { RecordCard } from '../data/RecordCard';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';
import { OwnersChoice } from './OwnersChoice';

const TONES = { pending: 'warning', sent: 'success', rejected: 'danger' } as const;

export function QueueCard({ entry }: { entry: QueueEntry }): ReactElement {
  const { t } = useTranslation();
  const { clientId, at, state, error, kept, createdBy } = entry;
  const { actor, can, formats } = useShop();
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
        (kept && can('review') ? (
          <OwnersChoice rejectedClientId={clientId} />
        ) : (
          <AppText size="small" tone="neutral">
            {t(kept ? 'queue.ownerDecides' : 'queue.notKept')}
          </AppText>
        ))}
    </RecordCard>
  );
}
