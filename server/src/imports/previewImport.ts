import {
  currencyDecimals,
  missingColumns,
  type ImportChoices,
  type ImportKind,
  type ImportPreview,
  type Settings,
} from '@butcher/domain';
import { setImmediate as letOthersIn } from 'node:timers/promises';
import { readBooks } from '../costing/settledBooks';
import { ACCOUNTS } from '../db/accountTables';
import { findRow, findRows, findRowsBy, selectBook } from '../db/bookRows';
import type { Database } from '../db/database';
import type { Queries } from '../db/schema';
import { HttpProblem } from '../http/errors';
import { marksSeenIn, type NumberStyle } from './cellNumbers';
import { findTable, type SheetTable } from './findTable';
import { PartyPlanner } from './partyPlanner';
import { ProductPlanner } from './productPlanner';
import type { Sheet, SheetRow } from './readSheets';
import { RowProblem, RowReader } from './rowReader';
import { currencyWords } from './vocabulary';

const NUMBER_FIELDS = ['price', 'defaultPrice', 'cost', 'stock', 'lowStock', 'balance'] as const;
/** More in one go would keep other businesses waiting. */
const ROWS_PER_TURN = 250;

async function forEachRow(rows: SheetRow[], visit: (row: SheetRow) => void): Promise<void> {
  for (const [index, row] of rows.entries()) {
    if (index % ROWS_PER_TURN === 0) await letOthersIn();
    visit(row);
  }
}

async function numberStyleOf({ rows, columns }: SheetTable, { decimalMark }: ImportChoices): Promise<NumberStyle> {
  // Loyverse, known by its handles, writes one as 1.000.
  const seenMarks: NumberStyle['seenMarks'] = new Set(columns.handle === undefined ? [] : ['.']);
  const numberColumns = NUMBER_FIELDS.flatMap((field) => columns[field] ?? []);
  await forEachRow(rows, ({ cells }) =>
    marksSeenIn(numberColumns.map((column) => cells[column])).forEach((mark) => seenMarks.add(mark)),
  );
  return { seenMarks, decimalMark };
}

async function usedAccountIds(tx: Queries, businessId: string, kind: 'customers' | 'suppliers'): Promise<Set<string>> {
  const [, entries, column] = kind === 'suppliers' ? ACCOUNTS[0] : ACCOUNTS[1];
  const used = await selectBook(tx, businessId, entries)
    .clearSelect()
    .select(column)
    .distinct()
    .where('kind', '!=', 'opening')
    .execute();
  return new Set(used.map((row) => String(row[column])));
}

async function plannerFor(
  tx: Queries,
  businessId: string,
  kind: ImportKind,
  branchId: string,
  table: SheetTable,
): Promise<ProductPlanner | PartyPlanner> {
  const [settings] = (await findRows(tx, businessId, 'settings')) as [Settings];
  if (kind !== 'products') {
    const [parties, usedIds] = [await findRows(tx, businessId, kind), await usedAccountIds(tx, businessId, kind)];
    return new PartyPlanner(businessId, kind, parties, usedIds, settings.closedThroughDay);
  }
  const levels = await findRowsBy(tx, businessId, 'stockLevels', 'branchId', [branchId]);
  return new ProductPlanner(businessId, await findRows(tx, businessId, 'products'), levels, table, settings);
}

/** What importing the sheets would do. It changes nothing. */
export async function previewImport(
  database: Database,
  businessId: string,
  sheets: Sheet[],
  choices: ImportChoices,
): Promise<ImportPreview> {
  const { kind, branchId } = choices;
  const business = await findRow(database.queries, businessId, 'business', businessId);
  const branches = await findRows(database.queries, businessId, 'branches');
  const branch = branches.find(({ id, archived }) => (branchId ? id === branchId : !archived));
  if (!business || !branch) throw new HttpProblem('NOT_FOUND', 'No such branch');

  const { currency } = business;
  const table = findTable(sheets, choices, currency, branch.name);
  const style = await numberStyleOf(table, choices);
  const reading = { table, style, decimals: currencyDecimals(currency), currencyWords: currencyWords(currency) };
  const planner = await readBooks(database, businessId, (tx) => plannerFor(tx, businessId, kind, branch.id, table));

  const { rows: sheetRows, units, costHasVat, width, ...layout } = table;
  const preview: ImportPreview = { ...layout, rows: [], problems: [] };
  const [missing] = missingColumns(kind, table.columns);
  await forEachRow(sheetRows, (sheetRow) => {
    const row: RowReader = new RowReader(sheetRow, reading);
    try {
      if (missing) row.fail(missing, 'noColumn');
      row.requireEntry();
      preview.rows.push(planner.plan(row));
    } catch (thrown) {
      if (!(thrown instanceof RowProblem)) throw thrown;
      // A variant may fail on a cell of its item's row.
      preview.problems.push({ ...thrown.problem, row: sheetRow.number });
    }
  });
  return preview;
}
