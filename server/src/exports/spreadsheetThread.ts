import { DAY_MS } from '@butcher/domain';
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { CellObject } from 'write-excel-file/node';
import { workerFile } from '../workers/workerFile';

/** A plain value takes its column's format. */
export type Cell = string | number | null | (CellObject & { value: string | number });

/** A spreadsheet keeps a date as the days since 1900 began, and a time as their fraction. */
export const spreadsheetDate = (ms: number): number => 25_569 + ms / DAY_MS;

export interface SheetLayout {
  sheet: string;
  columns: { width: number; format?: string }[];
  rightToLeft: boolean;
  /** Its first row holds headings, which stay on view. */
  isList: boolean;
}

export type AddRows = (rows: [sheetIndex: number, cells: Cell[]][]) => void;

/**
 * Writes the rows that `fill` adds as an .xlsx file. The library takes seconds in one call, during which no till would
 * get an answer, so it runs on a thread of its own. Its memory goes with the thread.
 */
export async function writeSpreadsheet(
  path: string,
  layouts: SheetLayout[],
  fill: (add: AddRows) => Promise<void>,
): Promise<void> {
  const thread = new Worker(workerFile('sheetWriter'), {
    execArgv: [],
    workerData: { layouts, path },
    resourceLimits: { maxYoungGenerationSizeMb: 6, maxOldGenerationSizeMb: 200 },
  });
  const written = once(thread, 'message');
  // A failure before the last row is thrown below, once `fill` has finished with its transaction.
  written.catch(() => undefined);
  try {
    // As JSON, which is several times quicker to hand over than the arrays.
    await fill((rows) => thread.postMessage(JSON.stringify(rows)));
    thread.postMessage(null);
    await written;
  } finally {
    await thread.terminate();
  }
}
