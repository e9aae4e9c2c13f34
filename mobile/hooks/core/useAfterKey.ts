// For work that would hold a key up. It waits until the key has been drawn, and gives way to the next.
import { startTransition, useEffect, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** Returns a function that calls the update off. */
function afterKey(update: () => void, pauseMs: number): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const frame = requestAnimationFrame(() => (timer = setTimeout(() => startTransition(update), pauseMs)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

export function useAfterKey<Typed>(typed: Typed): Typed {
  const [settled, settle] = useState(typed);
  useEffect(() => afterKey(() => settle(typed), 0), [typed]);
  return settled;
}

const PAUSE_MS = 100;

/** A form's values at the last pause in the typing. */
export function useValuesAtPause<Typed extends FieldValues>({
  subscribe,
  getValues,
}: Pick<UseFormReturn<Typed>, 'subscribe' | 'getValues'>): Typed {
  const [values, settle] = useState(() => getValues());
  useEffect(() => {
    let callOff: (() => void) | undefined;
    function follow(): void {
      callOff?.();
      callOff = afterKey(() => settle({ ...getValues() }), PAUSE_MS);
    }
    const stop = subscribe({ formState: { values: true }, callback: follow });
    return () => {
      callOff?.();
      stop();
    };
  }, [subscribe, getValues]);
  return values;
}
