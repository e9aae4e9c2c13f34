import type { ReactElement } from 'react';
import { useDismissal } from '@/hooks/core/useDismissal';
import { t } from '@/locales';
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
