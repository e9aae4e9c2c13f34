import type { Queries } from './schema';

export type Engine = 'sqlite' | 'postgres';

export type Work<Result> = (tx: Queries) => Promise<Result>;

/** Separate connections, so that a pull waits neither for a push nor for a backup. */
export interface Lanes {
  reads: Queries;
  longReads: Queries;
  writes: Queries;
  /** Lends a connection on which minutes of writing hold up no read. */
  longWrites<Result>(work: Work<Result>): Promise<Result>;
}
