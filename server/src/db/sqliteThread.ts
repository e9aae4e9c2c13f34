import type { CompiledQuery, DatabaseConnection, QueryResult } from 'kysely';
import { on } from 'node:events';
import { Worker } from 'node:worker_threads';
import { workerFile } from '../workers/workerFile';
import { rowMaker } from './sqliteRows';

type Reply = { columns: { name: string }[]; rows: unknown[][] } | { error: { message: string; code: string } };

/**
 * A connection on a thread of its own. SQLite blocks its caller, and one count, commit or vacuum of a whole business
 * takes seconds, during which no phone would get an answer.
 */
export class ThreadConnection implements DatabaseConnection {
  private readonly thread: Worker;
  private readonly replies: AsyncIterator<unknown[]>;
  private readonly exited: Promise<unknown>;

  constructor(file: string, pragmas: string[]) {
    this.thread = new Worker(workerFile('sqliteWorker'), {
      execArgv: [],
      workerData: { file, pragmas },
      resourceLimits: { maxYoungGenerationSizeMb: 6 },
    });
    this.replies = on(this.thread, 'message');
    this.exited = new Promise((resolve) => this.thread.once('exit', resolve));
  }

  async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
    this.thread.postMessage({ sql, parameters });
    const [reply] = (await this.replies.next()).value as [Reply];
    if ('error' in reply) throw Object.assign(new Error(), reply.error);
    return { rows: reply.rows.map(rowMaker(reply.columns)) as Row[] };
  }

  streamQuery(): never {
    throw new Error('Long reads go a page at a time, not as a stream');
  }

  async close(): Promise<void> {
    this.thread.postMessage(null);
    await this.exited;
  }
}
