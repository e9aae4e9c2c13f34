import {
  barcodeKey,
  decide,
  LIMITS,
  openingLine,
  parseCommand,
  stockLevelId,
  stockLevelOf,
  takesOpeningStock,
  type Actor,
  type BooksView,
  type CommandType,
  type ImportAction,
  type ImportedProduct,
  type ImportedRow,
  type ImportField,
  type ImportKind,
  type ImportPreview,
  type ImportProblem,
  type ImportResult,
  type Product,
} from '@butcher/domain';
import { setImmediate as letOthersIn } from 'node:timers/promises';
import { v7 as uuidv7 } from 'uuid';
import type { ServerContext } from '../context';
import { settleCosts } from '../costing/settledBooks';
import { findRowsBy } from '../db/bookRows';
import { LockedBooks } from '../db/lockedBooks';
import { HttpProblem } from '../http/errors';

const SAVES = { products: 'product.save', customers: 'customer.save', suppliers: 'supplier.save' } as const;

interface Booking {
  actor: Actor;
  kind: ImportKind;
  branchId: string;
  now: string;
}

/** Resolves to whether the rules accepted it. */
async function book(
  books: LockedBooks,
  { actor, now }: Booking,
  type: CommandType,
  payload: object,
  view: BooksView = books,
): Promise<boolean> {
  const parsed = parseCommand(type, payload);
  if (!parsed.ok) return false;
  const circumstances = {
    clientId: uuidv7(),
    at: now,
    arrivedAt: now,
    offline: false,
    arrival: books.nextVersion,
    newId: () => uuidv7(),
  };
  const outcome = await books.consult(() => decide(view, actor, parsed.command, circumstances));
  if (outcome.ok) books.commit(outcome.writes);
  return outcome.ok;
}

/**
 * The books, listing only the products that these rows could clash with. To check a barcode the rule goes through all
 * products, which for a file of thousands would take minutes.
 */
async function withRivalsOnly(books: LockedBooks, rows: ImportedProduct[]): Promise<BooksView> {
  const barcodes = rows.flatMap(({ barcode }) =>
    barcode ? ['', '0', '00'].map((zeros) => zeros + barcodeKey(barcode)) : [],
  );
  const wanted = {
    barcode: barcodes,
    plu: rows.flatMap(({ plu }) => plu ?? []),
    takesFromId: rows.map(({ id }) => id),
  };
  const rivals: Product[] = [];
  for (const column of ['barcode', 'plu', 'takesFromId'] as const)
    rivals.push(...(await findRowsBy(books.tx, books.businessId, 'products', column, wanted[column])));
  return Object.assign(Object.create(books) as BooksView, { products: () => rivals });
}

/** Asked again under the lock, since another import or a delivery may have come first. */
async function bookOpeningStock(books: LockedBooks, booking: Booking, rows: ImportedProduct[]): Promise<boolean> {
  const { branchId } = booking;
  await books.load(
    'stockLevels',
    rows.map(({ id }) => stockLevelId(branchId, id)),
  );
  const lines = rows
    .filter(({ id }) => takesOpeningStock(stockLevelOf(books, branchId, id)))
    .map((row) => openingLine(row, row.openingQty ?? 0, row.costMinor ?? 0));
  return lines.length === 0 || book(books, booking, 'purchase.record', { id: uuidv7(), branchId, lines });
}

async function bookRows(books: LockedBooks, booking: Booking, rows: ImportedRow[]): Promise<ImportProblem[]> {
  const refused = ({ row, name }: ImportedRow, field: ImportField): ImportProblem => ({
    row,
    name,
    field,
    code: 'refused',
  });
  const problems: ImportProblem[] = [];
  const stocked: ImportedProduct[] = [];

  await books.load(
    booking.kind,
    rows.map(({ id }) => id),
  );
  const view = await withRivalsOnly(
    books,
    rows.filter((row) => 'unit' in row),
  );
  for (const row of rows) {
    if (!(await book(books, booking, SAVES[booking.kind], row, view))) problems.push(refused(row, 'name'));
    else if ('unit' in row && row.openingQty) stocked.push(row);
  }
  if (!(await bookOpeningStock(books, booking, stocked))) problems.push(...stocked.map((row) => refused(row, 'stock')));
  return problems;
}

/**
 * Books a preview through the ordinary rules, in short transactions so that shops keep selling. If it stops half way,
 * the next preview of the same file finds those rows unchanged, and only the rest is booked.
 */
export async function bookImport(
  { database, now }: ServerContext,
  booking: Omit<Booking, 'now'>,
  preview: ImportPreview,
): Promise<ImportResult> {
  const { businessId } = booking.actor;
  const rows = preview.rows.filter(({ action }) => action !== 'same');
  const refusals: ImportProblem[] = [];

  for (let done = 0; done < rows.length;) {
    await letOthersIn();
    const next = rows.slice(done, done + LIMITS.lines);
    const problems = await database.write((tx) =>
      LockedBooks.change(tx, businessId, async (books) => {
        if (books.restoring)
          throw new HttpProblem('UNAVAILABLE', 'A backup is being restored; import again afterwards');
        return books.stale ? null : bookRows(books, { ...booking, now: now().toISOString() }, next);
      }),
    );
    if (problems) {
      refusals.push(...problems);
      done += next.length;
    } else await settleCosts(database, businessId);
  }

  const unsaved = new Set(refusals.flatMap(({ row, field }) => (field === 'name' ? row : [])));
  const count = (action: ImportAction): number =>
    rows.filter((row) => row.action === action && !unsaved.has(row.row)).length;
  return { added: count('add'), changed: count('change'), problems: [...refusals, ...preview.problems] };
}
