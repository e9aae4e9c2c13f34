import type { Language } from '../mail/letters';
import { readProfitLoss } from '../reports/readProfitLoss';
import type { PeriodBooks } from './periodBooks';
import { productsSheet, returnsSheet, saleLinesSheet, salesSheet, shiftsSheet } from './sellingSheets';
import { SheetMaker, type Sheet } from './sheetParts';
import { batchesSheet, expensesSheet, lossesSheet, paymentsSheet, purchasesSheet } from './spendingSheets';
import { writeSpreadsheet, type AddRows, type Cell } from './spreadsheetThread';
import { balancesSheet, stockSheet } from './standingSheets';
import { summarySheet } from './summarySheet';
import { vatSheet } from './vatSheet';

/** The part of the time that reading takes. The library reports nothing while it writes. */
const READING_SHARE = 0.6;

export async function writeWorkbook(books: PeriodBooks, path: string, language: Language): Promise<void> {
  const directory = await books.directory();
  const maker = new SheetMaker(directory, await readProfitLoss(books.tx, books.businessId, books.scope), language);
  const sheets = [
    ...[summarySheet, salesSheet, saleLinesSheet, returnsSheet, productsSheet].map((make) => make(maker)),
    ...[purchasesSheet, batchesSheet, expensesSheet, lossesSheet, paymentsSheet, shiftsSheet].map((make) =>
      make(maker),
    ),
    await balancesSheet(maker, books),
    await stockSheet(maker, books),
    ...(maker.showsVat ? [vatSheet(maker)] : []),
  ];
  const ofEachSheet = (rowsOf: (sheet: Sheet) => Cell[][] | undefined): Parameters<AddRows>[0] =>
    sheets.flatMap((sheet, index) => (rowsOf(sheet) ?? []).map((cells): [number, Cell[]] => [index, cells]));

  await writeSpreadsheet(
    path,
    sheets.map(({ layout }) => layout),
    async (add) => {
      add(ofEachSheet(({ firstRows }) => firstRows));
      for await (const page of books.pages(directory, READING_SHARE))
        add(ofEachSheet(({ rowsOf }) => rowsOf && page.flatMap(rowsOf)));
      add(ofEachSheet(({ lastRows }) => lastRows?.()));
    },
  );
}
