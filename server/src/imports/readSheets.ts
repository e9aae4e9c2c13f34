import { IMPORT_LIMITS, type FileFault } from '@butcher/domain';
import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';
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

// As text, so that the server stays one bundled file. Its three libraries are installed beside that, as SQLite is.
const READER = String.raw`
const { path, libraries, limits } = JSON.parse(process.argv[1]);
const bytes = require('node:fs').readFileSync(path);

/** Returns false once the sheet can take no more. */
function addRow(sheet, number, values) {
  const cells = values.map((value) =>
    typeof value === 'number' ? value : String(value?.toJSON?.() ?? value ?? '').trim().slice(0, limits.cellLength));
  while (cells.at(-1) === '') cells.pop();
  if (cells.length > limits.columns) sheet.fault = { reason: 'tooManyColumns' };
  else if (cells.length > 0 && sheet.rows.push({ number, cells }) > limits.rows) sheet.fault = { reason: 'tooManyRows' };
  return !sheet.fault;
}

async function readWorkbook() {
  const { unzipSync, zipSync } = require(libraries.zip);
  let unpacked = 0;
  // No part is unpacked beyond the size that it declares.
  const parts = unzipSync(bytes, {
    filter: ({ name, size, originalSize }) =>
      /\.(xml|rels)$/.test(name) && (unpacked += Math.max(size, originalSize)) <= limits.unpackedBytes,
  });
  if (unpacked > limits.unpackedBytes) return 'unpacksTooLarge';
  // The library reads a formula's error, such as #REF!, as an empty cell. As text it is reported, and no debt is lost.
  for (const name in parts)
    parts[name] = Buffer.from(Buffer.from(parts[name]).toString('latin1').replace(/(<c [^<>]{0,80}t=)"e"/g, '$1"str"'), 'latin1');

  const sheets = await require(libraries.xlsx)(new Blob([zipSync(parts, { level: 0 })]));
  return sheets.map(({ sheet: name, data }) => {
    const sheet = { name, rows: [] };
    data.every((values, index) => addRow(sheet, index + 1, values));
    return sheet;
  });
}

async function readCsv() {
  const Papa = require(libraries.csv);
  const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes).replace(/\r\n?/g, '\n');
  if (text.includes('\0')) return 'unreadable';
  const likeliest = Papa.parse(text, { preview: 1, skipEmptyLines: 'greedy' }).meta.delimiter;
  // A title line misleads that guess, so the other separators are offered too, and the headings decide.
  return [...new Set([likeliest, ...[';', '\t', ','].filter((separator) => text.includes(separator))])].map((separator) => {
    const sheet = { name: '', separator, rows: [] };
    let number = 0;
    Papa.parse(text, {
      delimiter: separator,
      newline: '\n',
      step({ data, errors }, parser) {
        if (addRow(sheet, ++number, data) && errors.length > 0) sheet.fault = { reason: 'openQuote', row: number };
        if (sheet.fault) parser.abort();
      },
    });
    return sheet;
  });
}

// A workbook is a zip archive.
(bytes.toString('latin1', 0, 4) === 'PK\x03\x04' ? readWorkbook() : readCsv())
  .catch(() => 'unreadable')
  .then((answer) => process.stdout.write(JSON.stringify(answer)));`;

/**
 * Reads the file in a process of its own, with limits on its memory and time. The libraries hold a whole sheet at once,
 * and a workbook of 2 KB can name a cell that makes that billions of cells.
 */
export async function readSheets(path: string): Promise<Sheet[]> {
  const { resolve } = createRequire(import.meta.url);
  const libraries = { xlsx: resolve('read-excel-file/universal'), zip: resolve('fflate'), csv: resolve('papaparse') };
  const { rows, columns, unpackedMb } = IMPORT_LIMITS;
  const limits = { rows: rows + TOP_ROWS, columns, unpackedBytes: unpackedMb * 2 ** 20, cellLength: CELL_LENGTH };

  const { stdout } = await promisify(execFile)(
    process.execPath,
    [`--max-old-space-size=${HEAP_MB}`, '--eval', READER, JSON.stringify({ path, libraries, limits })],
    { env: {}, timeout: TIMEOUT_MS, killSignal: 'SIGKILL', maxBuffer: ANSWER_BYTES },
  ).catch((error: Error) => {
    // Only a process that could not be started names a system call.
    throw 'syscall' in error ? error : fileProblem('unpacksTooLarge');
  });

  const answer = JSON.parse(stdout) as Sheet[] | FileFault;
  if (typeof answer === 'string') throw fileProblem(answer);
  return answer;
}
