import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBooks } from '@/hooks/core/useBooks';
import { signOut } from '@/services/core/session';
import { MenuRow } from '../buttons/MenuRow';
import { ConfirmDialog } from '../dialogs/ConfirmDialog';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const count = useBooks((books) => books?.pendingCount ?? 0);
  const offline = useBooks((books) => books?.reachable === false);
  const [warning, setWarning] = useState(false);
  return (
    <>
      <MenuRow
        danger
        icon="logout"
        label={t('auth.signOut')}
        onPress={() => (count > 0 || offline ? setWarning(true) : void signOut())}
      />
      {warning && (
        <ConfirmDialog
          danger
          icon="cloud-off-outline"
          message={[offline && t('auth.signOutOffline'), count > 0 && t('auth.signOutPending', { count })]
            .filter(Boolean)
            .join('\n')}
          confirmLabel={t('auth.signOut')}
          onConfirm={signOut}
          onClose={() => setWarning(false)}
        />
      )}
    </>
  );
}
