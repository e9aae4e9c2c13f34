/**
 * A thread or a process needs a file of its own. These are JavaScript that `tsc` checks, so that they run as they are,
 * from the source and from beside the bundled server.
 */
export function workerFile(name: 'sqliteWorker' | 'sheetReader' | 'sheetWriter' | 'sheetWriter'): URL {
  return new URL(`./${name}.js`, import.meta.url);
}
