import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDismissal } from '@/hooks/core/useDismissal';
import { ActionButton } from '../buttons/ActionButton';
import { Popup } from '../dialogs/Popup';
import { OpenShiftPrompt } from './OpenShiftPrompt';

interface OpenShiftDialogProps {
  title: string;
  /** Called once the dialog has gone, so that a sheet may open. */
  onOpened(): void;
  onClose(): void;
}

export function OpenShiftDialog({ title, onOpened, onClose }: OpenShiftDialogProps): ReactElement {
  const { t } = useTranslation();
  const { dismissal, dismiss } = useDismissal();
  return (
    <Popup
      title={title}
      dismissal={dismissal}
      onClose={onClose}
      footer={<ActionButton kind="quiet" label={t('common.cancel')} onPress={onClose} />}
    >
      <OpenShiftPrompt onOpened={() => dismiss().then(onOpened)} />
    </Popup>
  );
}
