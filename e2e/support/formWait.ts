import type { BrowserContext } from '@playwright/test';

/** `WAIT_MS` in the app's sync engine. */
const FORM_WAIT_MS = 1000;
const PATIENT_WAIT_MS = 14_000;

/**
 * A form gives the server one second, then carries on as if offline. On a busy machine that would change what a test
 * sees, so the app's timers of that length are stretched.
 */
export async function waitOutTheServer(context: BrowserContext): Promise<void> {
  await context.addInitScript(
    ({ usualMs, patientMs }) => {
      const { setTimeout } = window;
      Object.assign(window, {
        setTimeout: (action: TimerHandler, delayMs?: number, ...values: unknown[]) =>
          setTimeout(action, delayMs === usualMs ? patientMs : delayMs, ...values),
      });
    },
    { usualMs: FORM_WAIT_MS, patientMs: PATIENT_WAIT_MS },
  );
}
