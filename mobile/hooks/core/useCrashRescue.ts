import { createContext, useContext, useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import useLatestCallback from 'use-latest-callback';

export interface Rescue {
  hasCrashed(): boolean;
  /** What each form of the screen held at the crash, by the names of its fields. */
  typed: Map<string, FieldValues>;
}

export const RescueContext = createContext<Rescue | null>(null);

/** Gives a form its text back after its screen has crashed. What may have been saved is not offered a second time. */
export function useCrashRescue<Typed extends FieldValues>(
  { getValues, reset }: Pick<UseFormReturn<Typed>, 'getValues' | 'reset'>,
  hasUnsavedText: () => boolean,
): void {
  const rescue = useContext(RescueContext);
  const isWorthKeeping = useLatestCallback(hasUnsavedText);
  useEffect(() => {
    if (!rescue) return;
    const name = Object.keys(getValues()).sort().join();
    const kept = rescue.typed.get(name) as Typed | undefined;
    if (rescue.typed.delete(name)) reset(kept, { keepDefaultValues: true });
    return () => {
      if (rescue.hasCrashed() && isWorthKeeping()) rescue.typed.set(name, getValues());
    };
  }, [rescue, getValues, reset, isWorthKeeping]);
}
