import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePersonName, useShop } from '@/hooks/core/useShop';
import { isolate } from '@/utils/format';
import { RecordCard } from '../data/RecordCard';
import { AppText } from '../ui/AppText';

interface AmendmentCardProps {
  title: string;
  from: string;
  to: string;
  reason: string;
  /** A cashier is not told who. */
  by?: string;
  at: string;
}

/** Both versions of something that was put right. */
export function AmendmentCard({ title, from, to, reason, by, at }: AmendmentCardProps): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const personName = usePersonName();
  return (
    <RecordCard
      title={title}
      facts={[
        { icon: 'clock-outline', text: formats.dateTime(at) },
        !!by && { icon: 'account-outline', text: personName(by) },
        { icon: 'text', text: reason },
      ]}
    >
      <AppText>{t('reversal.fromTo', { from: isolate(from), to: isolate(to) })}</AppText>
    </RecordCard>
  );
}
