import type { NamedBusiness, Standing } from '@butcher/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSave } from '@/hooks/core/useSave';
import { answerInvitation } from '@/services/core/session';
import { useSessionStore } from '@/stores/sessionStore';
import { isolate } from '@/utils/format';
import { ActionButton } from '../buttons/ActionButton';
import { RecordCard } from '../data/RecordCard';
import { SideBySide } from '../layout/SideBySide';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';

function InvitationCard({ businessId, businessName }: NamedBusiness): ReactElement {
  const { t } = useTranslation();
  const { run, busy, error } = useSave();
  const answer = (accept: boolean) => () => void run(() => answerInvitation(businessId, accept));
  return (
    <RecordCard title={businessName} facts={[{ icon: 'email-outline', text: t('auth.invitesYou') }]}>
      <Notice message={error} />
      <SideBySide>
        <ActionButton grow={1} kind="quiet" label={t('auth.decline')} onPress={answer(false)} />
        <ActionButton grow={1} label={t('auth.join')} busy={busy} onPress={answer(true)} />
      </SideBySide>
    </RecordCard>
  );
}

/** Why someone is in no business, and which ones ask for them. */
export function StandingNotes({ standing: { invitations, former } }: { standing: Standing }): ReactElement {
  const { t } = useTranslation();
  const handedInTo = useSessionStore((state) => state.handedInTo);
  return (
    <>
      {former.map(({ businessId, businessName, why }) => (
        <Notice key={businessId} tone="warning" message={t(`auth.former.${why}`, { name: isolate(businessName) })} />
      ))}
      {handedInTo.map((name) => (
        <Notice key={name} tone="success" message={t('auth.handedIn', { name: isolate(name) })} />
      ))}
      {invitations.length > 0 && <AppText>{t('auth.chooseInvitation')}</AppText>}
      {invitations.map((invitation) => (
        <InvitationCard key={invitation.businessId} {...invitation} />
      ))}
    </>
  );
}
