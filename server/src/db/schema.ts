import type { Backup, Collection, Rows } from '@butcher/domain';
import type { Kysely } from 'kysely';

/** A row as a table holds it: flags as 0 or 1, and lists and objects as JSON text. */
export type Stored<Row> = {
  [Field in keyof Row]: Row[Field] extends boolean
    ? number
    : Row[Field] extends string | number | null
      ? Row[Field]
      : string;
} & {
  businessId: string;
  /** The business's version when the row last changed. */
  version: number;
  /** Its version when first written, which keeps rows of the same instant in order of arrival. */
  seq: number;
};

type BookTables = { [C in Collection]: Stored<Rows[C]> };

export interface Tables extends BookTables {
  /** The row that writers lock. */
  heads: {
    businessId: string;
    version: number;
    /** A new one tells phones to start a fresh copy. */
    epoch: number;
    /** 1 while movements wait to be costed again. Nobody reads the books or adds to them until it is 0. */
    stale: number;
    /** The last migration whose changes the business's rows have been through. */
    format: string;
    /** The order, as JSON, of a restore that has not ended. Nobody else reads the books or adds to them meanwhile. */
    restoring: string | null;
    /** Set in a copy of the database: when it was made. The server clears it on taking the copy into use. */
    copiedAt: string | null;
  };
  appliedCommands: { businessId: string; clientId: string; userId: string; appliedAt: string };
  /** Online attempts marked `once` that were refused, with the error as JSON. */
  refusedAttempts: { businessId: string; clientId: string; error: string; refusedAt: string };
  photos: {
    businessId: string;
    id: string;
    mediaType: string;
    sizeBytes: number;
    sha256: string;
    createdBy: string;
    createdAt: string;
  };
  /** `version` is the business's when it was taken. `clientId` names the request, or the night, that took it. */
  backups: Omit<Backup, 'fileId'> & { clientId: string; version: number; seq: number };
  sentInvitations: { businessId: string; id: string; sentAt: string };
  /** One for each member who has been given one. `id` is the member's. */
  joiningCodes: { businessId: string; id: string; codeHash: string; createdAt: string };
  users: { id: string; email: string; createdAt: string };
  signInCodes: {
    id: string;
    email: string;
    networkAddress: string;
    codeHash: string;
    triesLeft: number;
    createdAt: string;
  };
  tokens: {
    tokenHash: string;
    userId: string;
    businessId: string | null;
    issuedAt: string | null;
    lastUsedAt: string;
    /** When its phone finished a sync, noted about hourly. */
    syncedAt: string | null;
  };
}

export type Queries = Kysely<Tables>;
