import type { CompiledQuery, DatabaseConnection, QueryResult } from 'kysely';
import { on } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import { rowMaker } from './sqliteRows';

type Reply = { columns: { name: string }[]; rows: unknown[][] } | { error: { message: string; code: string } };

// As text, so that the server stays one bundled file.
const THREAD = `
  const { parentPort, workerData } = require('node:worker_threads');
  let sqlite, statement;

  function execute({ sql, parameters }) {
    if (!sqlite) {
      sqlite = new (require(workerData.library))(workerData.file);
      for (const pragma of workerData.pragmas) sqlite.pragma(pragma);
    }
    // Page after page asks the same.
    if (statement?.source !== sql) statement = sqlite.prepare(sql);
    if (statement.reader) return { columns: statement.columns(), rows: statement.raw().all(parameters) };
    statement.run(parameters);
    return { columns: [], rows: [] };
  }

  parentPort.on('message', (query) => {
    if (!query) {
      sqlite?.close();
      return parentPort.close();
    }
    try {
      parentPort.postMessage(execute(query));
    } catch ({ message, code }) {
      parentPort.postMessage({ error: { message, code } });
    }
  });`;

/**
 * A connection on a thread of its own. SQLite blocks its caller, and one count, commit or vacuum of a whole business
 * takes seconds, during which no phone would get an answer.
 */
export class ThreadConnection implements DatabaseConnection {
  private readonly thread: Worker;
  private readonly replies: AsyncIterator<unknown[]>;
  private readonly exited: Promise<unknown>;

  constructor(file: string, pragmas: string[]) {
    const library = createRequire(import.meta.url).resolve('better-sqlite3');
    this.thread = new Worker(THREAD, {
      eval: true,
      execArgv: [],
      workerData: { library, file, pragmas },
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
