import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRow } from '@/hooks/core/useBooks';
import { useServerAnswer } from '@/hooks/core/useServerAnswer';
import { useShop } from '@/hooks/core/useShop';
import { fetchJoiningCode } from '@/services/core/signInCodes';
import { useSessionStore } from '@/stores/sessionStore';
import { isolate, leftToRight } from '@/utils/format';
import { ActionButton } from '../buttons/ActionButton';
import { Fact } from '../data/Fact';
import { Popup } from '../dialogs/Popup';
import { Spinner } from '../layout/Screen';
import { AppText } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';

/** Each opening makes a new code, and ends the one before. */
export function JoiningCodeDialog({ memberId, onClose }: { memberId: string; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const serverUrl = useSessionStore((state) => state.serverUrl);
  const name = isolate(useRow('members', memberId)?.name ?? '');
  const { answer, loading, error, reload } = useServerAnswer({
    queryKey: ['joiningCode', memberId],
    queryFn: () => fetchJoiningCode(memberId),
    gcTime: 0,
    staleTime: Infinity,
  });
  return (
    <Popup
      keepOpen
      title={t('auth.joiningCode')}
      onClose={onClose}
      footer={<ActionButton label={t('common.done')} onPress={onClose} />}
    >
      {loading && <Spinner />}
      {error && (
        <EmptyState icon="cloud-off-outline" message={error} action={{ label: t('common.retry'), onPress: reload }} />
      )}
      {answer && (
        <>
          <AppText size="title" bold centred selectable tone="brand">
            {leftToRight(answer.code.replace(/(\d{4})\B/g, '$1 '))}
          </AppText>
          <AppText>{t('team.codeHint', { name, time: formats.time(answer.expiresAt) })}</AppText>
          <Fact label={t('auth.server')} value={leftToRight(serverUrl)} />
        </>
      )}
    </Popup>
  );
}
