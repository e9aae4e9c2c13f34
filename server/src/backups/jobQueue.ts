export type ReportProgress = (fraction: number) => void;

/** Runs this process's jobs over whole books one at a time, so that memory does not grow with their number. */
export class JobQueue {
  private last: Promise<unknown> = Promise.resolve();
  private running: { businessId: string; fraction: number } | null = null;

  run<Result>(businessId: string, job: (report: ReportProgress) => Promise<Result>): Promise<Result> {
    const result = this.last.then(() => {
      const progress = { businessId, fraction: 0 };
      this.running = progress;
      return job((fraction) => (progress.fraction = fraction)).finally(() => (this.running = null));
    });
    this.last = result.catch(() => undefined);
    return result;
  }

  /** From 0 to 1, or null if no job of this business is running here. */
  progressOf(businessId: string): number | null {
    return this.running?.businessId === businessId ? this.running.fraction : null;
  }

  async finished(): Promise<void> {
    await this.last;
  }
}
