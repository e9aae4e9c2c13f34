// Answers the queries of one `ThreadConnection`. A null message closes it.
import Sqlite from 'better-sqlite3';
import { parentPort, workerData } from 'node:worker_threads';

/** @type {{ file: string, pragmas: string[] }} */
const { file, pragmas } = workerData;
/** @type {Sqlite.Database | undefined} */
let sqlite;
/** @type {Sqlite.Statement | undefined} */
let statement;

/** @param {{ sql: string, parameters: unknown[] }} query */
function execute({ sql, parameters }) {
  if (!sqlite) {
    sqlite = new Sqlite(file);
    for (const pragma of pragmas) sqlite.pragma(pragma);
  }
  // Page after page asks the same.
  if (statement?.source !== sql) statement = sqlite.prepare(sql);
  if (statement.reader) return { columns: statement.columns(), rows: statement.raw().all(parameters) };
  statement.run(parameters);
  return { columns: [], rows: [] };
}

parentPort?.on('message', (query) => {
  if (!query) {
    sqlite?.close();
    return parentPort?.close();
  }
  try {
    parentPort?.postMessage(execute(query));
  } catch (error) {
    const { message, code } = /** @type {Error & { code: string }} */ (error);
    parentPort?.postMessage({ error: { message, code } });
  }
});
