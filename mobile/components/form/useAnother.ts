import { useRef } from 'react';
import type { FormProgress } from '@/hooks/core/useSavingForm';
import { announceSaved } from '../ui/Notice';
import { leaveSaved } from './FormScreen';

interface Another {
  onSaved(id: string): void;
  /** The action of "Save and add another". */
  saveWith(form: FormProgress): () => Promise<void>;
}

/** Lets a form for new records either leave once saved, or go on to the next. */
export function useAnother(onAnother: (savedId: string) => void): Another {
  const wanted = useRef(false);
  return {
    onSaved(id) {
      if (!wanted.current) return leaveSaved();
      announceSaved();
      onAnother(id);
    },
    saveWith: (form) => async () => {
      wanted.current = true;
      await form.submit();
      wanted.current = false;
    },
  };
}
