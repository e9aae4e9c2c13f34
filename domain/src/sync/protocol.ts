import { z } from 'zod';
import type { Rows } from '../books/collections';
import { fields } from '../books/fields';
import type { Actor, ApprovalKey, Problem, Role } from '../models';
import type { SyncedCollection } from './localCopy';

export const pushItemSchema = z.object({
  clientId: fields.id,
  type: fields.name,
  at: fields.time,
  offline: z.boolean(),
  /** If this online attempt is refused, a copy of it that the network delivers later must be refused too. */
  once: z.boolean().optional(),
  payload: z.unknown(),
});
export type PushItem = z.output<typeof pushItemSchema>;

export type PushResult =
  /** `warning`: it is booked, but something that should follow it failed. */
  | { clientId: string; status: 'applied' | 'duplicate'; warning?: Problem }
  /** `kept`: the server holds the item for the owner to retry or discard. */
  | { clientId: string; status: 'rejected'; error: Problem; kept?: boolean };

export type Changes = { [C in SyncedCollection]?: Rows[C][] };

export interface PullPage {
  cursor: string;
  hasMore: boolean;
  reset: boolean;
  /** The first page of a reset: pages gathered before it, even of an earlier reset, no longer count. */
  resetBegins: boolean;
  serverTime: string;
  /** Rows lack the fields that the caller may not see. */
  changes: Changes;
  removed: Partial<Record<SyncedCollection, string[]>>;
  /** The caller's role and branches now, which may have changed since sign-in. */
  role: Role;
  branchIds: string[];
}

export interface SignedIn {
  token: string;
  expiresAt: string;
  userId: string;
  role: Role | null;
  businessId: string | null;
  branchIds: string[];
}

export interface ListPage<Row> {
  data: Row[];
  next: string | null;
}

/** A new approval key, with whose it is and where they may approve. */
export type Approver = Pick<ApprovalKey, 'id' | 'secret'> & Actor & { name: string };
