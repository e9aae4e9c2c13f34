import type { Actor, Command, Problem, Rows, SyncedCollection, Write } from '@butcher/domain';

export interface QueuedCommand {
  format: number;
  seq: number;
  clientId: string;
  at: string;
  command: Command;
  /** Rows from the server's history that the command names and the local copy lacks. */
  lookedUp?: Write[];
  /** Set once the server has refused it. `kept`: the server holds it for the owner. */
  rejection?: { error: Problem; kept: boolean };
}

/** The wrapper is new whenever the rows change, which tells React without copying them. */
export type Tables = { [C in SyncedCollection]: { rows: ReadonlyMap<string, Rows[C]> } };

export interface SyncState {
  actor: Actor;
  tables: Tables;
  queue: QueuedCommand[];
  /** By `seq`, the commands that the server has booked and the next pull will bring. It is changed in place. */
  acknowledged: ReadonlySet<number>;
  pendingCount: number;
  /** This phone's, and those on the server that the user may see. */
  rejectedCount: number;
  reachable: boolean;
  storageFailing: boolean;
  /** Saved items that the disk has spoilt. */
  damagedCount: number;
  syncedAt: string | null;
}

/** Why the server will no longer talk to this sign-in. */
export type Ending = 'UNAUTHENTICATED' | 'MEMBER_REMOVED' | 'BUSINESS_DISABLED';
