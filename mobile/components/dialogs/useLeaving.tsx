import { useState, type ReactNode } from 'react';
import { DiscardDialog } from './DiscardDialog';

/** `leave` closes a form, or first asks if it holds typed text. `question` goes among the form's children. */
export function useLeaving(isDirty: boolean | undefined, onClose: () => void): { leave(): void; question: ReactNode } {
  const [asking, setAsking] = useState(false);
  return {
    leave: isDirty ? () => setAsking(true) : onClose,
    question: asking && <DiscardDialog onDiscard={onClose} onClose={() => setAsking(false)} />,
  };
}
