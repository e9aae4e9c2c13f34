import { sumBy } from '@butcher/domain';
import { execFileSync, spawnSync } from 'node:child_process';
import readExcelFile from 'read-excel-file/node';

export const hasHledger = spawnSync('hledger', ['--version']).status === 0;

/** Throws, with hledger's complaint, unless the journal passes its strict checks. */
function hledger(journal: string, ...command: string[]): string {
  const env = { ...process.env, LC_ALL: 'C.UTF-8' };
  return execFileSync('hledger', ['-f', '-', '--strict', ...command], {
    input: journal,
    env,
    maxBuffer: 2 ** 30,
  }).toString();
}

const inMinorUnits = (amount: string): number => Number(amount.replace(/[^\d-]/g, ''));

function amountsByName(csv: string): Record<string, number> {
  const rows = [...csv.matchAll(/^"(.*)","([^"]*)"\r?$/gm)];
  return Object.fromEntries(
    rows.map(([, name = '', amount = '']) => [name.replaceAll('""', '"'), inMinorUnits(amount)]),
  );
}

export interface Judged {
  /** The bottom line of hledger's own income statement. */
  resultMinor: number | undefined;
  /** Of an account with all that is under it. Debits are positive. */
  balanceOf(account: string): number;
  balances: Record<string, number>;
  transactionCount: number;
}

/** What hledger makes of a journal. */
export function judgeJournal(journal: string): Judged {
  hledger(journal, 'check');
  const balances = amountsByName(hledger(journal, 'balance', '--flat', '--no-total', '-O', 'csv').replace(/^.*\n/, ''));
  return {
    resultMinor: amountsByName(hledger(journal, 'incomestatement', '-O', 'csv'))['Net:'],
    balances,
    balanceOf: (account) =>
      sumBy(Object.entries(balances), ([name, minor]) => (`${name}:`.startsWith(`${account}:`) ? minor : 0)),
    transactionCount: hledger(journal, 'print').match(/^\d{4}-/gm)?.length ?? 0,
  };
}

export interface Workbook {
  sheets: Record<string, unknown[][]>;
  /** The cells under a heading. */
  column(sheet: string, heading: string): unknown[];
  /** Of a column, in minor units. Anything in it but numbers makes it NaN. */
  total(sheet: string, heading: string): number;
  /** The first figure beside a label of the summary, in minor units. */
  figure(label: string): number;
}

export async function readWorkbook(file: Buffer, decimals: number): Promise<Workbook> {
  const read = await readExcelFile(file, { trim: false });
  const sheets = Object.fromEntries(read.map(({ sheet, data }) => [sheet, data as unknown[][]]));
  const minor = (cell: unknown): number => (typeof cell === 'number' ? Math.round(cell * 10 ** decimals) : NaN);
  function column(sheet: string, heading: string): unknown[] {
    const [headings = [], ...rows] = sheets[sheet] ?? [];
    if (!headings.includes(heading)) throw new Error(`${sheet} has no column ${heading}`);
    return rows.map((row) => row[headings.indexOf(heading)]);
  }
  return {
    sheets,
    column,
    total: (sheet, heading) => sumBy(column(sheet, heading), (cell) => minor(cell ?? 0)),
    figure: (label) =>
      minor(Object.values(sheets)[0]?.find(([first, second]) => first === label && typeof second === 'number')?.[1]),
  };
}
