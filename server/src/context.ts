import type { Database } from './db/database';
import type { Mailer } from './mail/mailer';

/** What the routes depend on. Tests pass their own clock and mailer. */
export interface ServerContext {
  database: Database;
  mailer: Mailer;
  now: () => Date;
}
