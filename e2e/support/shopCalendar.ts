import type { RunningServer } from '@butcher/server/testing';
import { fileURLToPath } from 'node:url';
import { reconnect } from './daySteps';
import type { Phone } from './phone';

/** For `serverStart`: the server's clock starts on Saturday 2 March 2030. */
export const MOVING_CLOCK = {
  env: { CLOCK_STARTS_AT: '2030-03-02T08:00:00+03:00' },
  nodeOptions: ['--import', fileURLToPath(new URL('shiftedClock.mjs', import.meta.url))],
};

/** Moves the clock of a server that has a `MOVING_CLOCK`. The phones learn the time from it. */
export class ShopCalendar {
  constructor(
    private readonly server: RunningServer,
    private readonly phones: Phone[],
  ) {}

  async pass(days: number): Promise<void> {
    for (let day = 0; day < days; day++) {
      this.server.child.kill('SIGUSR2');
      // Signals that arrive together count as one.
      await fetch(`${this.server.url}/health`);
    }
    for (const phone of this.phones) await reconnect(phone);
  }
}
