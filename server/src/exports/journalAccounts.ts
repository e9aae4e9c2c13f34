import type { Account, ProfitLoss } from '@butcher/domain';
import type { PartyKind } from '../reports/readWorth';
import type { Directory } from './periodBooks';

/** hledger's letters for assets, liabilities, equity, revenue and expenses. Its statements are empty without them. */
const TYPES = { assets: 'A', liabilities: 'L', equity: 'E', income: 'R', expenses: 'X' };

export const ROOT_ACCOUNTS = Object.entries(TYPES).map(([root, type]) => `account ${root}  ; type: ${type}`);

export const ACCOUNT_NAMES = {
  drawer: 'assets:cash:drawers',
  cash: 'assets:cash:outside the drawers',
  card: 'assets:card payments',
  transfer: 'assets:bank transfers',
  customers: 'assets:customers',
  stock: 'assets:stock',
  animals: 'assets:animals',
  goodsInTransit: 'equity:between branches',
  opening: 'equity:opening balances',
  suppliers: 'liabilities:suppliers',
  deposits: 'liabilities:deposits',
  vatCollected: 'liabilities:vat:collected',
  vatPaid: 'liabilities:vat:paid',
  sales: 'income:sales',
  discounts: 'income:discounts',
  rounding: 'income:cash rounding',
  costOfSales: 'expenses:cost of goods sold',
  waste: 'expenses:waste',
  expenses: 'expenses:operating',
  countCorrections: 'expenses:corrections:counts',
  costCorrections: 'expenses:corrections:costs',
  cashVariance: 'expenses:corrections:cash variance',
} satisfies Record<Exclude<Account, 'tally'> | 'animals', `${keyof typeof TYPES}:${string}`>;

/**
 * Typed text with nothing left that means something in a journal. A line break would start a line, two spaces end an
 * account's name, and the signs start a comment, a sub-account, a note or a tag.
 */
export function plainText(typed: string): string {
  return typed.replace(/[\p{C}\p{Z}\s;:|,]+/gu, ' ').trim();
}

/** A sub-account for each, by its key. Two that would read the same are numbered, so that their balances stay apart. */
function subAccounts(parent: string, named: [key: string, name: string][]): Map<string, string> {
  const taken = new Set<string>();
  return new Map(
    named.map(([key, typed]) => {
      const plain = `${parent}:${plainText(typed) || 'unnamed'}`;
      let name = plain;
      for (let count = 2; taken.has(name); count += 1) name = `${plain} ${count}`;
      taken.add(name);
      return [key, name];
    }),
  );
}

/** The journal's chart of accounts. */
export class JournalAccounts {
  private readonly declared = new Set<string>();
  private readonly within: Partial<Record<Account, Map<string, string>>>;

  constructor(
    private readonly directory: Directory,
    report: ProfitLoss,
  ) {
    const ofParties = (kind: PartyKind): Map<string, string> =>
      subAccounts(
        ACCOUNT_NAMES[kind],
        [...directory[kind]].map(([id, { name }]) => [id, name]),
      );
    this.within = {
      customers: ofParties('customers'),
      suppliers: ofParties('suppliers'),
      expenses: subAccounts(
        ACCOUNT_NAMES.expenses,
        report.expenses.map(({ category }) => [category, category]),
      ),
    };
  }

  /** `key` is a party's id, an expense's category or a product's id. */
  nameOf(account: Exclude<Account, 'tally'>, key: string): string {
    if (account === 'stock' && this.directory.products.get(key)?.isLot) return ACCOUNT_NAMES.animals;
    return this.within[account]?.get(key) ?? ACCOUNT_NAMES[account];
  }

  /** The lines that declare those of the accounts which the journal has not named before. */
  declare(names: string[]): string[] {
    const fresh = names.filter((name) => !this.declared.has(name));
    for (const name of fresh) this.declared.add(name);
    return fresh.map((name) => `account ${name}`);
  }
}
