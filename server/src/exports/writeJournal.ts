import { addDays, currencyDecimals, decimalText, sumBy, type DrawerMove } from '@butcher/domain';
import { writeFile } from 'node:fs/promises';
import { readProfitLoss } from '../reports/readProfitLoss';
import { readBalances, readWorth } from '../reports/readWorth';
import { ACCOUNT_NAMES, JournalAccounts, plainText, ROOT_ACCOUNTS } from './journalAccounts';
import type { Directory, PeriodBooks, PostedRecord } from './periodBooks';

interface Transaction {
  day: string;
  description: string;
  branchId: string | null;
  /** By account. */
  amounts: Map<string, number>;
}

const ENTRY_TITLES: Record<string, string> = {
  opening: 'Opening balance',
  payment: 'Payment to',
  repayment: 'Repayment from',
  payback: 'Advance paid back to',
};

const DRAWER_TITLES: Record<DrawerMove['kind'], string> = {
  payIn: 'Paid into the drawer',
  payOut: 'Paid out of the drawer',
  expense: 'Drawer cash for',
  repayment: 'Drawer cash from',
  supplierPayment: 'Drawer cash to',
  payback: 'Drawer cash to',
  deposit: 'Drawer cash from',
  depositRefund: 'Drawer cash to',
};

const ADJUSTMENT_TITLES = { waste: 'Waste', count: 'Count', transfer: 'Transfer' };

const DEPOSIT_TITLES = { taken: 'Deposit from', refunded: 'Deposit refunded to', advanced: 'Deposit credited to' };

/** Each starts with a word of ours, since a sign at the start of a description would mean something. */
function describe({ collection, row }: PostedRecord, directory: Directory): (string | undefined)[] {
  const { products, customers, suppliers, members } = directory;
  switch (collection) {
    case 'sales':
      return ['Sale', row.code];
    case 'returns':
      return ['Return', row.reason];
    case 'lots':
      return ['Animals from', suppliers.get(row.supplierId)?.name];
    case 'batches':
      return ['Slaughter batch from', suppliers.get(row.supplierId)?.name];
    case 'purchases':
      return row.supplierId ? ['Purchase from', suppliers.get(row.supplierId)?.name] : ['Opening stock'];
    case 'conversions':
      return ['Conversion'];
    case 'vanLoads':
      return ['Transfer', row.reason];
    case 'adjustments':
      return [ADJUSTMENT_TITLES[row.kind], products.get(row.productId)?.name];
    case 'takes':
      return ['Count sheet'];
    case 'expenses':
      return ['Expense', row.category, row.note];
    case 'deposits':
      return [DEPOSIT_TITLES[row.kind], customers.get(row.customerId)?.name];
    case 'customerEntries':
      return [ENTRY_TITLES[row.kind], customers.get(row.customerId)?.name];
    case 'supplierEntries':
      return [ENTRY_TITLES[row.kind], suppliers.get(row.supplierId)?.name];
    case 'drawerMoves':
      return [DRAWER_TITLES[row.kind], row.reason];
    case 'shifts':
      return ['Cash counted', members.get(row.cashierId)?.name];
  }
}

/** One for each day and branch that the record posts in: a transfer has two. */
function transactionsOf(record: PostedRecord, directory: Directory, accounts: JournalAccounts): Transaction[] {
  const description = plainText(describe(record, directory).join(' '));
  const category = record.collection === 'expenses' ? record.row.category : undefined;
  const transactions = new Map<string, Transaction>();
  for (const { occasion, account, amountMinor, partyId, productId } of record.postings) {
    if (account === 'tally') continue;
    const { day, branchId } = occasion;
    const transaction = transactions.get(day + branchId) ?? { day, branchId, description, amounts: new Map() };
    transactions.set(day + branchId, transaction);
    const name = accounts.nameOf(account, partyId ?? productId ?? category ?? '');
    transaction.amounts.set(name, (transaction.amounts.get(name) ?? 0) + amountMinor);
  }
  return [...transactions.values()];
}

/** Debts have no branch, so one branch's journal opens without them. */
async function openingBalances(books: PeriodBooks, accounts: JournalAccounts): Promise<Transaction> {
  const { tx, businessId, scope } = books;
  const dayBefore = addDays(scope.from, -1);
  const { stockMinor, animalsMinor, depositsMinor } = await readWorth(tx, businessId, scope.branchId, dayBefore);
  const amounts = new Map<string, number>([
    [ACCOUNT_NAMES.stock, stockMinor],
    [ACCOUNT_NAMES.animals, animalsMinor],
    [ACCOUNT_NAMES.deposits, -depositsMinor],
  ]);
  for (const kind of scope.branchId ? [] : (['customers', 'suppliers'] as const))
    for (const { id, balanceMinor } of await readBalances(tx, businessId, kind, dayBefore))
      amounts.set(accounts.nameOf(kind, id), kind === 'customers' ? balanceMinor : -balanceMinor);
  amounts.set(ACCOUNT_NAMES.opening, -sumBy([...amounts.values()], (amountMinor) => amountMinor));
  return { day: scope.from, description: 'Opening balances', branchId: scope.branchId, amounts };
}

async function* journalText(books: PeriodBooks): AsyncGenerator<string> {
  const { tx, businessId, scope } = books;
  const directory = await books.directory();
  const accounts = new JournalAccounts(directory, await readProfitLoss(tx, businessId, scope));
  const { name: businessName, currency } = directory.business;
  const decimals = currencyDecimals(currency);
  const branchName = (branchId: string): string => plainText(directory.branches.get(branchId)?.name ?? '');

  function written({ day, description, branchId, amounts }: Transaction): string {
    const postings = [...amounts].filter(([, amountMinor]) => amountMinor !== 0);
    if (postings.length === 0) return '';
    const declarations = accounts.declare(postings.map(([account]) => account));
    return [
      ...(declarations.length > 0 ? ['', ...declarations] : []),
      '',
      `${day} ${description}${branchId ? `  ; branch: ${branchName(branchId)}` : ''}`,
      ...postings.map(
        ([account, minor]) => `    ${account.padEnd(44)}  ${decimalText(minor, decimals).padStart(12)} ${currency}`,
      ),
      '',
    ].join('\n');
  }

  yield [
    `; Books of ${plainText(businessName)}, ${scope.branchId ? branchName(scope.branchId) : 'all branches'}`,
    `; From ${scope.from} to ${scope.to}. Cash, card payments and bank transfers start at zero.`,
    '',
    // The mark says that 1.000 KWD is one dinar, and not a thousand.
    `commodity 1000.${'0'.repeat(decimals)} ${currency}`,
    '',
    ...ROOT_ACCOUNTS,
    written(await openingBalances(books, accounts)),
  ].join('\n');
  for await (const page of books.pages(directory, 1))
    yield page.flatMap((record) => transactionsOf(record, directory, accounts).map(written)).join('');
}

/** The period's postings as a plain-text double-entry journal, in the format that hledger reads. */
export function writeJournal(books: PeriodBooks, path: string): Promise<void> {
  return writeFile(path, journalText(books));
}
