import type { JobQueue } from './backups/jobQueue';
import type { Database } from './db/database';
import type { FileStore } from './files/fileStore';
import type { Mailer } from './mail/mailer';

/** What the routes depend on. Tests pass their own clock and mailer. */
export interface ServerContext {
  database: Database;
  files: FileStore;
  /** An age identity. */
  backupKey: string;
  jobs: JobQueue;
  mailer: Mailer;
  /** Who may found a business beside the first: anyone, or these addresses. */
  signUp: 'open' | string[];
  now: () => Date;
}
