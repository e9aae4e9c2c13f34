import type { ReactElement, ReactNode } from 'react';
import { FormActions, type FormActionsProps } from '../form/FormActions';
import { Popup } from './Popup';

type FormDialogProps = Omit<FormActionsProps, 'onCancel'> & { title: string; onClose(): void; children: ReactNode };

export function FormDialog({ title, onClose, children, ...actions }: FormDialogProps): ReactElement {
  return (
    <Popup keepOpen title={title} onClose={onClose} footer={<FormActions {...actions} onCancel={onClose} />}>
      {children}
    </Popup>
  );
}
