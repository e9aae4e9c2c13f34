import type { Business } from '@butcher/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { answerInvitation } from '@/services/core/session';
import { isolate } from '@/utils/format';
import { MenuRow } from '../buttons/MenuRow';
import { ConfirmDialog } from '../dialogs/ConfirmDialog';

export function DeclineRow({ business }: { business: Business }): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <MenuRow icon="account-cancel-outline" label={t('auth.notMyShop')} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmDialog
          danger
          icon="account-cancel-outline"
          message={t('auth.declineQuestion', { name: isolate(business.name) })}
          confirmLabel={t('auth.decline')}
          onConfirm={() => answerInvitation(business.id, false)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
