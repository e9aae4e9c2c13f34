import { setImmediate as promisesSettled } from 'node:timers/promises';

interface Appointment {
  at: number;
  action(): unknown;
}

/** Time that moves only from one event to the next. Each runs to its end alone, so the order depends on nothing real. */
export class VirtualClock {
  /** The latest first. */
  private appointments: Appointment[] = [];

  constructor(public now = Date.parse('2027-01-06T08:00:00.000Z')) {}

  /** An action that returns a promise stops time until it settles, so it may do real I/O but not wait on this clock. */
  after(delayMs: number, action: () => unknown): () => void {
    const appointment = { at: this.now + Math.round(delayMs), action };
    const lastLater = this.appointments.findLastIndex(({ at }) => at > appointment.at);
    this.appointments.splice(lastLater + 1, 0, appointment);
    return () => (this.appointments = this.appointments.filter((other) => other !== appointment));
  }

  async pass(durationMs: number): Promise<void> {
    const end = this.now + durationMs;
    await this.runUntil(() => false, durationMs);
    this.now = end;
  }

  /** Lets time pass until work that waits on this clock is done. */
  async finish<Result>(work: Promise<Result>): Promise<Result> {
    let done = false;
    const note = (): boolean => (done = true);
    work.then(note, note);
    if (!(await this.runUntil(() => done, 3_600_000))) throw new Error('Still waiting after an hour');
    return work;
  }

  /** Says whether the condition came true in time. */
  async runUntil(condition: () => boolean, limitMs: number): Promise<boolean> {
    const end = this.now + limitMs;
    for (await promisesSettled(); !condition(); await promisesSettled()) {
      const next = this.appointments.at(-1);
      if (!next || next.at > end) return false;
      this.appointments.pop();
      this.now = next.at;
      await next.action();
    }
    return true;
  }
}
