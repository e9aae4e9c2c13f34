import type { Facts } from './alert';

export interface Problem {
  code: string;
  message: string;
  details?: Facts;
}

/** An offline command that the server refused and keeps for the owner. */
export interface Rejection {
  /** The same as `clientId`. */
  id: string;
  clientId: string;
  type: string;
  at: string;
  payload: unknown;
  error: Problem;
  createdBy: string;
  /** When it first reached the server. */
  createdAt: string;
  status: 'open' | 'retried' | 'discarded';
  note: string | null;
}
