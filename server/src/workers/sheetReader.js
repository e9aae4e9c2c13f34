// Prints the sheets of one uploaded file as JSON, or why it cannot be read. `readSheets` starts it.
import { readFileSync } from 'node:fs';

/** @import { Sheet } from '../imports/readSheets' */

/** @type {{ path: string, limits: Record<'rows' | 'columns' | 'unpackedBytes' | 'cellLength', number> }} */
const { path, limits } = JSON.parse(process.argv[2] ?? '');
const bytes = readFileSync(path);

/**
 * Returns false once the sheet can take no more.
 * @param {Sheet} sheet
 * @param {number} number
 * @param {unknown[]} values
 */
function addRow(sheet, number, values) {
  const cells = values.map((value) =>
    typeof value === 'number'
      ? value
      : String((value instanceof Date ? value.toJSON() : value) ?? '')
          .trim()
          .slice(0, limits.cellLength),
  );
  while (cells.at(-1) === '') cells.pop();
  if (cells.length > limits.columns) sheet.fault = { reason: 'tooManyColumns' };
  else if (cells.length > 0 && sheet.rows.push({ number, cells }) > limits.rows)
    sheet.fault = { reason: 'tooManyRows' };
  return !sheet.fault;
}

async function readWorkbook() {
  const { unzipSync, zipSync } = await import('fflate');
  let unpacked = 0;
  // No part is unpacked beyond the size that it declares.
  const parts = unzipSync(bytes, {
    filter: ({ name, size, originalSize }) =>
      /\.(xml|rels)$/.test(name) && (unpacked += Math.max(size, originalSize)) <= limits.unpackedBytes,
  });
  if (unpacked > limits.unpackedBytes) return 'unpacksTooLarge';
  // The library reads a formula's error, such as #REF!, as an empty cell. As text it is reported, and no debt is lost.
  for (const [name, part] of Object.entries(parts))
    parts[name] = Buffer.from(
      Buffer.from(part)
        .toString('latin1')
        .replace(/(<c [^<>]{0,80}t=)"e"/g, '$1"str"'),
      'latin1',
    );

  const { default: readXlsx } = await import('read-excel-file/universal');
  const sheets = await readXlsx(new Blob([zipSync(parts, { level: 0 })]));
  return sheets.map(({ sheet: name, data }) => {
    /** @type {Sheet} */
    const sheet = { name, rows: [] };
    data.every((values, index) => addRow(sheet, index + 1, values));
    return sheet;
  });
}

async function readCsv() {
  const { default: Papa } = await import('papaparse');
  const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes).replace(/\r\n?/g, '\n');
  if (text.includes('\0')) return 'unreadable';
  const likeliest = Papa.parse(text, { preview: 1, skipEmptyLines: 'greedy' }).meta.delimiter;
  // A title line misleads that guess, so the other separators are offered too, and the headings decide.
  return [...new Set([likeliest, ...[';', '\t', ','].filter((separator) => text.includes(separator))])].map(
    (separator) => {
      /** @type {Sheet} */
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
    },
  );
}

// A workbook is a zip archive.
(bytes.toString('latin1', 0, 4) === 'PK\x03\x04' ? readWorkbook() : readCsv())
  .catch(() => 'unreadable')
  .then((answer) => process.stdout.write(JSON.stringify(answer)));
