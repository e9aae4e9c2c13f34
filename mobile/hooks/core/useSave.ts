import { useRef, useState, type RefObject } from 'react';
import { failureOf } from '@/services/core/http';
import { newId } from '@/services/device/newId';
import type { Failure, SaveResult } from '@/services/sync/syncEngine';
import { useFailureText } from './useFailureText';

export interface Saving {
  busy: boolean;
  /** True from the tap on, where `busy` follows a drawing later. */
  running: RefObject<boolean>;
  /** The last refusal in words, until the next try. */
  error: string | null;
  /** Resolves to whether it was saved. A second tap while it runs does nothing. */
  run(task: () => Promise<SaveResult | void>): Promise<boolean>;
  clearError(): void;
}

/** Runs a command or request on behalf of a button. A save that ends within `busyAfterMs` is never drawn as busy. */
export function useSave(busyAfterMs?: number): Saving {
  const failureText = useFailureText();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);

  async function run(task: () => Promise<SaveResult | void>): Promise<boolean> {
    if (running.current) return false;
    running.current = true;
    const timer = busyAfterMs ? setTimeout(setBusy, busyAfterMs, true) : void setBusy(true);
    setFailure(null);
    const result = await task().catch((error: unknown): SaveResult => ({ ok: false, failure: failureOf(error) }));
    clearTimeout(timer);
    running.current = false;
    setBusy(false);
    if (result && !result.ok) setFailure(result.failure);
    return !result || result.ok;
  }

  return { busy, running, error: failure && failureText(failure), run, clearError: () => setFailure(null) };
}

/** A new record gets its id when its form starts, so saving twice can only make one. */
export function useNewId(): string {
  return useState(newId)[0];
}
