import { IMPORT_LIMITS, type FileFault } from '@butcher/domain';
import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { workerFile } from '../workers/workerFile';
import { fileProblem } from './fileFaults';

/** A number is one that a workbook holds as a number. Everything in a CSV file is text. */
export type Cell = string | number;

export interface SheetRow {
  number: number;
  cells: Cell[];
}

/** A sheet of a workbook, or a CSV file as one separator splits it. Empty rows are left out. */
export interface Sheet {
  name: string;
  separator?: string;
  rows: SheetRow[];
  /** Why its rows stop early. It only matters if this is the sheet to import. */
  fault?: { reason: FileFault; row?: number };
}

/** How many rows of titles and notes may stand above the headings. */
export const TOP_ROWS = 30;

const HEAP_MB = 256;
const TIMEOUT_MS = 30_000;
const ANSWER_BYTES = 24 * 2 ** 20;
/** Longer than any field, so that a cell that is cut short is still refused. */
const CELL_LENGTH = 200;

/**
 * Reads the file in a process of its own, with limits on its memory and time. The libraries hold a whole sheet at once,
 * and a workbook of 2 KB can name a cell that makes that billions of cells.
 */
export async function readSheets(path: string): Promise<Sheet[]> {
  const { rows, columns, unpackedMb } = IMPORT_LIMITS;
  const limits = { rows: rows + TOP_ROWS, columns, unpackedBytes: unpackedMb * 2 ** 20, cellLength: CELL_LENGTH };

  const { stdout } = await promisify(execFile)(
    process.execPath,
    [`--max-old-space-size=${HEAP_MB}`, fileURLToPath(workerFile('sheetReader')), JSON.stringify({ path, limits })],
    { env: {}, timeout: TIMEOUT_MS, killSignal: 'SIGKILL', maxBuffer: ANSWER_BYTES },
  ).catch((error: Error) => {
    // Only a process that could not be started names a system call.
    throw 'syscall' in error ? error : fileProblem('unpacksTooLarge');
  });

  const answer = JSON.parse(stdout) as Sheet[] | FileFault;
  if (typeof answer === 'string') throw fileProblem(answer);
  return answer;
}
