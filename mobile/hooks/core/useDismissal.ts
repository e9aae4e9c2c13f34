import { useState } from 'react';
import type { ModalProps } from 'react-native';

export type Dismissal = Pick<ModalProps, 'visible' | 'onDismiss'>;

/**
 * iOS presents or dismisses one modal at a time, and drops a second request made meanwhile.
 * A dialog that leads to another, or closes the one beneath it, awaits `dismiss` first.
 */
export function useDismissal(): { dismissal: Dismissal; dismiss(): Promise<void> } {
  const [dismissal, setDismissal] = useState<Dismissal>({});
  const dismiss = (): Promise<void> =>
    new Promise((resolve) =>
      process.env.EXPO_OS === 'ios' ? setDismissal({ visible: false, onDismiss: () => resolve() }) : resolve(),
    );
  return { dismissal, dismiss };
}
