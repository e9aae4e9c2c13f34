import type { ReactElement } from 'react';
import { FormActions, type FormActionsProps } from '../form/FormActions';
import { Popup, type PopupProps } from './Popup';

type FormDialogProps = Omit<FormActionsProps, 'onCancel'> &
  Pick<PopupProps, 'title' | 'onClose' | 'dismissal' | 'children'>;

export function FormDialog({ title, onClose, dismissal, children, ...actions }: FormDialogProps): ReactElement {
  return (
    <Popup
      keepOpen
      dismissal={dismissal}
      title={title}
      onClose={onClose}
      footer={<FormActions {...actions} onCancel={onClose} />}
    >
      {children}
    </Popup>
  );
}
