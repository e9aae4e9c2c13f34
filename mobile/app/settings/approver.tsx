import type { Approver } from '@butcher/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PinChoice } from '@/components/auth/PinEntry';
import { SignInSteps } from '@/components/auth/SignInSteps';
import { leaveSaved } from '@/components/form/FormScreen';
import { Screen } from '@/components/layout/Screen';
import { AppText } from '@/components/ui/AppText';
import { keepApprover, tradeForKey } from '@/services/core/approvers';
import { lockWith } from '@/services/core/pins';
import { isolate } from '@/utils/format';

/** The owner or a manager proves who they are once, and from then on approves on this phone by PIN. */
export default function NewApprover(): ReactElement {
  const { t } = useTranslation();
  const [approver, setApprover] = useState<Approver | null>(null);
  return (
    <Screen title={t('people.addApprover')}>
      {approver ? (
        <>
          <AppText centred>{t('people.approverPin', { name: isolate(approver.name) })}</AppText>
          <PinChoice
            onChosen={(pin) => {
              keepApprover(approver, lockWith(pin));
              leaveSaved();
            }}
          />
        </>
      ) : (
        <>
          <AppText tone="neutral">{t('people.approverIntro')}</AppText>
          <SignInSteps onSignedIn={async (session) => setApprover(await tradeForKey(session))} />
        </>
      )}
    </Screen>
  );
}
