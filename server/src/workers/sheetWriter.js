// Takes a workbook's rows in messages of JSON, and writes the file at the first empty one.
import { parentPort, workerData } from 'node:worker_threads';
import writeExcelFile from 'write-excel-file/node';

/** @typedef {import('../exports/spreadsheetThread').Cell} Cell */

/** @type {{ layouts: import('../exports/spreadsheetThread').SheetLayout[], path: string }} */
const { layouts, path } = workerData;

const sheets = layouts.map(({ isList, ...layout }) => ({
  ...layout,
  ...(isList && { stickyRowsCount: 1, orientation: /** @type {const} */ ('landscape') }),
  data: /** @type {Cell[][]} */ ([]),
}));

/**
 * Days, names and prices repeat from row to row, so equal cells are one object.
 * @type {Map<string | undefined, Map<string | number, Cell>>}
 */
const knownByFormat = new Map();

/**
 * @param {Cell} value
 * @param {string | undefined} format
 * @returns {Cell}
 */
function formatted(value, format) {
  if (typeof value === 'object') return value;
  const known = knownByFormat.get(format) ?? new Map();
  knownByFormat.set(format, known);
  if (!known.has(value)) known.set(value, format && typeof value === 'number' ? { value, format } : value);
  return known.get(value);
}

/** @param {[sheetIndex: number, cells: Cell[]][]} rows */
function add(rows) {
  for (const [index, cells] of rows) {
    const sheet = sheets[index];
    sheet?.data.push(cells.map((value, column) => formatted(value, sheet.columns[column]?.format)));
  }
}

parentPort?.on('message', async (json) => {
  if (json) return add(JSON.parse(json));
  knownByFormat.clear();
  await writeExcelFile(sheets, { fontFamily: 'Arial', fontSize: 10 }).toFile(path);
  parentPort?.postMessage('written');
});
