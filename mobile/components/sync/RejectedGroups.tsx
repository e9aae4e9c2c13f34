import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePersonName, useShop } from '@/hooks/core/useShop';
import { useRejectedGroups } from '@/hooks/sync/useRejectedGroups';
import { RecordCard } from '../data/RecordCard';
import { OwnersChoice } from './OwnersChoice';

export function RejectedGroups(): ReactElement[] {
  const { t } = useTranslation();
  const { formats } = useShop();
  const personName = usePersonName();
  return useRejectedGroups().map(({ scope, first, count, salesMinor }) => (
    <RecordCard
      key={scope + first.id}
      title={t(`queue.groups.${scope}`)}
      figure={salesMinor > 0 ? formats.amount(salesMinor) : undefined}
      facts={[
        { icon: 'account-outline', text: personName(first.createdBy) },
        { icon: 'clock-outline', text: t('queue.since', { time: formats.dateTime(first.at) }) },
      ]}
    >
      <OwnersChoice rejectedClientId={first.id} scope={scope} count={count} />
    </RecordCard>
  ));
}
