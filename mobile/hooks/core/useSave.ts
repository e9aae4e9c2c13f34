import { useEffect, useRef, useState, type RefObject } from 'react';
import Toast from 'react-native-toast-message';
import { failureOf } from '@/services/core/http';
import { newId } from '@/services/device/newId';
import type { Failure, SaveResult } from '@/services/sync/syncEngine';
import { useFailureText } from './useFailureText';
import { Abandoned } from './useQuestion';

export interface Saving {
  busy: boolean;
  /** True from the tap on, where `busy` follows a drawing later. */
  running: RefObject<boolean>;
  /** The last refusal in words, until the next try. */
  error: string | null;
  /** Resolves to whether it was saved. A second tap while it runs does nothing. */
  run(task: () => Promise<SaveResult | void>): Promise<boolean>;
}

const REFUSAL_TOAST_MS = 8000;

/** Runs a command or request on behalf of a button. A save that ends within `busyAfterMs` is never drawn as busy. */
export function useSave(busyAfterMs?: number): Saving {
  const failureText = useFailureText();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);
  const onScreen = useRef(false);
  useEffect(() => {
    onScreen.current = true;
    return () => void (onScreen.current = false);
  }, []);

  // The books show a command before the server answers, which can take away the form that would show its refusal.
  function showRefusal(refusal: Failure): void {
    if (onScreen.current) setFailure(refusal);
    else Toast.show({ type: 'refusal', text1: failureText(refusal), visibilityTime: REFUSAL_TOAST_MS });
  }

  async function run(task: () => Promise<SaveResult | void>): Promise<boolean> {
    if (running.current) return false;
    running.current = true;
    const timer = busyAfterMs ? setTimeout(setBusy, busyAfterMs, true) : void setBusy(true);
    setFailure(null);
    const result = await task().catch((error: unknown): SaveResult | Abandoned =>
      error instanceof Abandoned ? error : { ok: false, failure: failureOf(error) },
    );
    clearTimeout(timer);
    running.current = false;
    setBusy(false);
    if (result instanceof Abandoned) return false;
    if (result && !result.ok) showRefusal(result.failure);
    return !result || result.ok;
  }

  return { busy, running, error: failure && failureText(failure), run };
}

/** A new record gets its id when its form starts, so saving twice can only make one. */
export function useNewId(): string {
  return useState(newId)[0];
}
