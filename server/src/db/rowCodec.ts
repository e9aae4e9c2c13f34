import type { Collection, Rows } from '@butcher/domain';

type Encodings<Row> = {
  [Field in keyof Row as Row[Field] extends string | number | null ? never : Field]: Row[Field] extends boolean
    ? 'flag'
    : 'json';
};

/** The fields that are not plain text or numbers. The compiler holds this list to the models. */
const ENCODINGS: { [C in Collection]: Encodings<Rows[C]> } = {
  business: { amendments: 'json' },
  settings: { minYieldPctByAnimal: 'json', scaleLabels: 'json', earlierClock: 'json', blindCount: 'flag' },
  branches: { archived: 'flag' },
  members: { branchIds: 'json', formerBranches: 'json' },
  products: { archived: 'flag', used: 'flag', deleted: 'flag', stocked: 'flag', isLot: 'flag' },
  pastTerms: { values: 'json' },
  suppliers: { archived: 'flag' },
  customers: { archived: 'flag', prices: 'json' },
  orders: { lines: 'json' },
  deposits: {},
  lots: { amendments: 'json' },
  takes: { lines: 'json' },
  vanLoads: { lines: 'json' },
  supplierEntries: {},
  customerEntries: {},
  reversals: {},
  corrections: { days: 'json' },
  stockLevels: { hasAverage: 'flag' },
  movements: { basis: 'json', stale: 'flag', ofMany: 'flag' },
  adjustments: {},
  purchases: { lines: 'json' },
  batches: { cuts: 'json' },
  cutLists: { cuts: 'json', recent: 'json' },
  conversions: { inputs: 'json', outputs: 'json' },
  sales: { lines: 'json', tenders: 'json', refunds: 'json', earlierPayments: 'json', late: 'flag' },
  saleCounters: {},
  returns: { lines: 'json', refunds: 'json', late: 'flag' },
  shifts: { totals: 'json', lateTotals: 'json', denominations: 'json', amendments: 'json', baskets: 'json' },
  strayTotals: { totals: 'json' },
  drawerMoves: { late: 'flag' },
  expenses: {},
  alerts: { facts: 'json', records: 'json', earlier: 'json' },
  confirmations: {},
  rejections: { payload: 'json', error: 'json' },
  dayTotals: {},
  productDays: {},
  sellerDays: {},
  setAside: { record: 'json' },
  approvalKeys: { withdrawn: 'flag' },
};

export const COLLECTIONS = Object.keys(ENCODINGS) as Collection[];

export type Columns = Record<string, unknown>;

type Encoding = 'flag' | 'json';

const encodingsOf = (collection: Collection): Record<string, Encoding | undefined> => ENCODINGS[collection];

export function jsonColumns(collection: Collection): string[] {
  return Object.entries(encodingsOf(collection)).flatMap(([field, encoding]) => (encoding === 'json' ? [field] : []));
}

/** Reads one field of a row, as its column holds it. */
export function fieldEncoder(collection: Collection, field: string): (row: Columns) => unknown {
  const encoding = encodingsOf(collection)[field];
  if (encoding === 'json') return (row) => JSON.stringify(row[field] ?? null);
  return encoding === 'flag' ? (row) => Number(row[field]) : (row) => row[field];
}

export function decodeRow<C extends Collection>(collection: C, columns: Columns): Rows[C] {
  const { version: _version, seq: _seq, ...row } = columns;
  const encodings = encodingsOf(collection);
  for (const field in encodings)
    row[field] = encodings[field] === 'flag' ? row[field] === 1 : JSON.parse(String(row[field]));
  return row as unknown as Rows[C];
}
