import { IMPORT_LIMITS, type FileFault } from '@butcher/domain';
import { HttpProblem } from '../http/errors';

const { rows, columns, fileMb, unpackedMb } = IMPORT_LIMITS;

const FAULTS: Record<FileFault, ['INVALID' | 'TOO_LARGE', string]> = {
  unreadable: ['INVALID', 'The file is not an Excel workbook or UTF-8 text. Save it as .xlsx or as "CSV UTF-8"'],
  emptyFile: ['INVALID', 'The file has no rows'],
  openQuote: ['INVALID', 'A quotation mark is not closed. Remove it, or save the file as .xlsx'],
  fileTooLarge: ['TOO_LARGE', `A file is at most ${fileMb} MB`],
  tooManyRows: ['TOO_LARGE', `A file has at most ${rows} rows. Split it`],
  tooManyColumns: ['TOO_LARGE', `A file has at most ${columns} columns`],
  unpacksTooLarge: [
    'TOO_LARGE',
    `The file holds more than ${unpackedMb} MB or ${rows} rows. Copy the list alone into a new one`,
  ],
};

export function fileProblem(reason: FileFault, row?: number): HttpProblem {
  const [code, message] = FAULTS[reason];
  return new HttpProblem(code, row ? `Row ${row}: ${message}` : message, {
    field: 'file',
    reason,
    ...(row && { row }),
  });
}
