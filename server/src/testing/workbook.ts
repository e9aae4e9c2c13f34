import writeXlsxFile from 'write-excel-file/node';

type Rows = (string | number | null)[][];

/** An .xlsx file with these sheets, by name. */
export function workbookOf(sheets: Record<string, Rows>): Promise<Buffer> {
  return writeXlsxFile(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))).toBuffer();
}
