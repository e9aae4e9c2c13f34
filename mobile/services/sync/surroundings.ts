import type { Problem, PullPage, PushItem, PushResult } from '@butcher/domain';

/** Storage for one user, business and server. Only a single key's write is atomic. */
export interface KeyValueStore {
  keys(): Promise<string[]>;
  getMany(keys: string[]): Promise<(string | null)[]>;
  set(key: string, value: string): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

/** A request that got no usable answer. `code` is the contract's, or NO_CONNECTION when the server was not heard. */
export class RequestFailure extends Error {
  constructor(
    readonly code: string,
    readonly details?: Problem['details'],
  ) {
    super(code);
  }
}

export interface SyncApi {
  push(items: PushItem[]): Promise<PushResult[]>;
  pull(since: string | null): Promise<PullPage>;
}

/** All that the engine needs from outside, so that the same code runs on a phone and in a simulation. */
export interface Surroundings {
  store: KeyValueStore;
  api: SyncApi;
  now(): number;
  /** Returns a function that cancels the timer. */
  after(delayMs: number, action: () => void): () => void;
  newId(): string;
  random(): number;
}
