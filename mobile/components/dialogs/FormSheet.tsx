import { lazy, Suspense, type ReactElement, type ReactNode } from 'react';
import type { FormProgress } from '@/hooks/core/useSavingForm';
import { FormActions } from '../form/FormActions';
import { Popup } from './Popup';
import { useLeaving } from './useLeaving';

// Loaded on demand, to keep the animation library out of start-up. A browser that has lost its connection by then
// cannot fetch it, and gets the same form in a dialog.
const SheetFrame = lazy(() => import('./SheetFrame').catch(() => ({ default: Popup })));

interface FormSheetProps {
  form: FormProgress;
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A short form in a bottom sheet. It asks before typed text is lost. */
export function FormSheet({ form, title, onClose, children }: FormSheetProps): ReactElement {
  const { leave, question } = useLeaving(form.isDirty, onClose);
  return (
    <Suspense>
      <SheetFrame
        title={title}
        keepOpen={form.isDirty}
        onClose={leave}
        footer={<FormActions form={form} onCancel={leave} />}
      >
        {children}
        {question}
      </SheetFrame>
    </Suspense>
  );
}
