import { useDeferredValue, type ReactNode } from 'react';

/** What lies under the first screenful. It is drawn once that is on view. */
export function BelowTheFold({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
