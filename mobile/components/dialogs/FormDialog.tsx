import type { ReactElement } from 'react';
import { FormActions, type FormActionsProps } from '../form/FormActions';
import { Popup, type PopupProps } from './Popup';
import { useLeaving } from './useLeaving';

type FormDialogProps = Omit<FormActionsProps, 'onCancel'> &
  Pick<PopupProps, 'title' | 'onClose' | 'dismissal' | 'children'> & { form: { isDirty?: boolean } };

/** Android's back button is often meant for the keyboard, so it asks before typed text is lost. Cancel does not. */
export function FormDialog({ title, onClose, dismissal, children, ...actions }: FormDialogProps): ReactElement {
  const { leave, question } = useLeaving(actions.form.isDirty, onClose);
  return (
    <Popup
      keepOpen
      dismissal={dismissal}
      title={title}
      onClose={leave}
      footer={<FormActions {...actions} onCancel={onClose} />}
    >
      {children}
      {question}
    </Popup>
  );
}
