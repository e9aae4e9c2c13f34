import { Turns } from '@butcher/domain';

export type ReportProgress = (fraction: number) => void;

/** Runs this process's jobs over whole books one at a time, so that memory does not grow with their number. */
export class JobQueue {
  private readonly turns = new Turns();
  private running: { businessId: string; fraction: number } | null = null;

  run<Result>(businessId: string, job: (report: ReportProgress) => Promise<Result>): Promise<Result> {
    return this.turns.take(() => {
      const progress = { businessId, fraction: 0 };
      this.running = progress;
      return job((fraction) => (progress.fraction = fraction)).finally(() => (this.running = null));
    });
  }

  /** From 0 to 1, or null if no job of this business is running here. */
  progressOf(businessId: string): number | null {
    return this.running?.businessId === businessId ? this.running.fraction : null;
  }

  finished(): Promise<void> {
    return this.turns.take(async () => undefined);
  }
}
