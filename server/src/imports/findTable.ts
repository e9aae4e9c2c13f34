import {
  confirmsName,
  IMPORT_LIMITS,
  westernDigits,
  type ImportChoices,
  type ImportPreview,
  type Unit,
} from '@butcher/domain';
import { fileProblem } from './fileFaults';
import { columnsOf, headingReader, type Heading } from './headings';
import { TOP_ROWS, type Cell, type Sheet, type SheetRow } from './readSheets';
import { kindNamed } from './vocabulary';

export const MEASURED = ['price', 'cost', 'stock', 'lowStock'] as const;

/** The list inside a file, and how its columns are to be read. */
export interface SheetTable extends Pick<
  ImportPreview,
  'columns' | 'headings' | 'sheets' | 'sheet' | 'stores' | 'store'
> {
  rows: SheetRow[];
  /** The units that these columns' headings name. */
  units: Partial<Record<(typeof MEASURED)[number], Unit>>;
  costHasVat: boolean;
  /** In a CSV file, a row with more cells than this has had one split in two. */
  width: number;
}

interface Candidate {
  sheet: Sheet;
  /** Where the headings are among its rows. It is -1 if the list has none. */
  headingIndex: number;
  recognised: number;
}

/** No shop has so many, and each is searched for headings. */
const MOST_SHEETS = 50;

const filledCount = ({ cells }: SheetRow): number => cells.filter((cell) => cell !== '').length;
const holdsFigure = ({ cells }: SheetRow): boolean =>
  cells.some((cell) => /^[-+(]?\d[^\p{L}]*\p{L}{0,5}$/u.test(westernDigits(String(cell))));

function findHeadings(sheet: Sheet, readHeading: (title: string) => Heading | undefined): Candidate {
  const top = sheet.rows.slice(0, TOP_ROWS);
  const widest = Math.max(...top.map(filledCount));
  // A title has one cell, even if that says "Customers".
  const couldHead = (row: SheetRow): boolean => filledCount(row) >= Math.min(widest, 2);
  const scores = top.map((row) =>
    couldHead(row) ? new Set(row.cells.flatMap((cell) => readHeading(String(cell))?.field ?? [])).size : 0,
  );
  const recognised = Math.max(...scores);
  const best = scores.indexOf(recognised);
  // One known word may be a value, such as the unit "unit".
  if (
    recognised > 1 ||
    (recognised === 1 &&
      !top
        .slice(0, best + 1)
        .filter(couldHead)
        .some(holdsFigure))
  )
    return { sheet, headingIndex: best, recognised };

  const firstWide = top.find((row) => couldHead(row) && filledCount(row) > widest / 2);
  const isHeadings = firstWide && widest > 1 && !holdsFigure(firstWide);
  return { sheet, headingIndex: isHeadings ? top.indexOf(firstWide) : -1, recognised: 0 };
}

function describeColumns(titles: Cell[], rows: SheetRow[]): ImportPreview['headings'] {
  const top = rows.slice(0, TOP_ROWS);
  const length = Math.max(titles.length, ...top.map(({ cells }) => cells.length));
  return Array.from({ length }, (_, column) => ({
    title: String(titles[column] ?? ''),
    sample: String(top.find(({ cells }) => (cells[column] ?? '') !== '')?.cells[column] ?? ''),
  }));
}

/** Takes the sheet that the owner chose, or the one named for what is imported, or the one with most known headings. */
export function findTable(sheets: Sheet[], choices: ImportChoices, currency: string, branchName: string): SheetTable {
  const readHeading = headingReader(choices.kind, currency);
  const filled = sheets.filter(({ rows }) => rows.length > 0).slice(0, MOST_SHEETS);
  const isNamedForKind = ({ sheet }: Candidate): number => Number(kindNamed(sheet.name) === choices.kind);
  const [found] = filled
    .filter(({ name }) => !choices.sheet || name === choices.sheet)
    .map((sheet) => findHeadings(sheet, readHeading))
    .sort((a, b) => isNamedForKind(b) - isNamedForKind(a) || b.recognised - a.recognised);
  if (!found) throw fileProblem(sheets.find(({ fault }) => fault)?.fault?.reason ?? 'emptyFile');

  const { sheet, headingIndex } = found;
  const rows = sheet.rows.slice(headingIndex + 1);
  if (sheet.fault) throw fileProblem(sheet.fault.reason, sheet.fault.row);
  if (rows.length > IMPORT_LIMITS.rows) throw fileProblem('tooManyRows');

  const titles = sheet.rows[headingIndex]?.cells ?? [];
  const headings = titles.map((title) => readHeading(String(title)));
  const stores = [...new Set(headings.flatMap((heading) => (heading?.field === 'price' && heading.store) || []))];
  const store = stores.find((name) => confirmsName(name, choices.store ?? branchName)) ?? stores[0];
  const columns = choices.columns ?? columnsOf(headings, store);

  return {
    rows,
    columns,
    headings: describeColumns(titles, rows),
    sheets: filled.flatMap(({ name }) => name || []),
    sheet: sheet.name,
    stores,
    store,
    units: Object.fromEntries(MEASURED.map((field) => [field, headings[columns[field] ?? -1]?.unit])),
    costHasVat: !!headings[columns.cost ?? -1]?.hasVat,
    width: sheet.separator === ',' && titles.length > 0 ? titles.length : Infinity,
  };
}
