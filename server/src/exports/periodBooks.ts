import {
  isStockRecord,
  movesOf,
  postingsOf,
  unwalked,
  type Branch,
  type Business,
  type Collection,
  type Member,
  type Move,
  type Party,
  type Posting,
  type Product,
  type ReportScope,
  type Rows,
  type Settings,
  type StockMovement,
  type UnitOf,
  type Write,
} from '@butcher/domain';
import { setImmediate as letOthersIn } from 'node:timers/promises';
import type { ReportProgress } from '../backups/jobQueue';
import { findRows, findRowsBy, selectBook, type BookQuery } from '../db/bookRows';
import type { Engine } from '../db/lanes';
import type { Queries } from '../db/schema';
import { HttpProblem } from '../http/errors';

const PAGE_ROWS = 250;

/** In the order in which a day's are listed. */
const POSTING_RECORDS = [
  'lots',
  'batches',
  'purchases',
  'conversions',
  'vanLoads',
  'sales',
  'returns',
  'adjustments',
  'takes',
  'expenses',
  'deposits',
  'customerEntries',
  'supplierEntries',
  'drawerMoves',
  'shifts',
] as const;

export type PostingCollection = (typeof POSTING_RECORDS)[number];

/** These belong to no branch, or may reach from one to another. */
const ACROSS_BRANCHES: PostingCollection[] = ['customerEntries', 'supplierEntries', 'adjustments', 'vanLoads'];

/** A record, with what it and its movements post in the period and branch. */
export type PostedRecord = Extract<Write, { collection: PostingCollection }> & { postings: Posting[] };

/** The rows that records name, by id. */
export interface Directory {
  business: Business;
  settings: Settings;
  branches: Map<string, Branch>;
  products: Map<string, Product>;
  customers: Map<string, Party>;
  suppliers: Map<string, Party>;
  /** By user id. */
  members: Map<string | null, Member>;
}

/** One business's books for a period, at one instant, read a page at a time so that memory stays flat. */
export class PeriodBooks {
  constructor(
    readonly tx: Queries,
    readonly engine: Engine,
    readonly businessId: string,
    readonly scope: ReportScope,
    readonly reportProgress: ReportProgress = () => undefined,
  ) {}

  async directory(): Promise<Directory> {
    const all = <C extends Collection>(collection: C): Promise<Rows[C][]> =>
      findRows(this.tx, this.businessId, collection, (query) => query.orderBy('id'));
    const byId = async <C extends Collection>(collection: C): Promise<Map<string, Rows[C]>> =>
      new Map((await all(collection)).map((row) => [row.id, row]));
    const [[business], [settings]] = [await all('business'), await all('settings')];
    if (!business || !settings) throw new HttpProblem('NOT_FOUND', 'This business is gone');
    return {
      business,
      settings,
      branches: await byId('branches'),
      products: await byId('products'),
      customers: await byId('customers'),
      suppliers: await byId('suppliers'),
      members: new Map((await all('members')).filter(({ userId }) => userId).map((member) => [member.userId, member])),
    };
  }

  select(collection: PostingCollection): BookQuery {
    const { branchId } = this.scope;
    const rows = selectBook(this.tx, this.businessId, collection).clearSelect();
    return branchId && !ACROSS_BRANCHES.includes(collection) ? rows.where('branchId', '=', branchId) : rows;
  }

  /** The days that have records, oldest first, each with the kinds that it has. */
  async days(): Promise<[day: string, collections: PostingCollection[]][]> {
    const { from, to } = this.scope;
    const days = new Map<string, PostingCollection[]>();
    for (const collection of POSTING_RECORDS) {
      const since = this.select(collection).select('day').distinct().where('day', '>=', from);
      // A count sheet may be saved after the day on which its first products were weighed.
      for (const { day } of await (collection === 'takes' ? since : since.where('day', '<=', to)).execute())
        days.set(String(day), [...(days.get(String(day)) ?? []), collection]);
    }
    return [...days].sort(([a], [b]) => (a < b ? -1 : 1));
  }

  /** Oldest first. Reading them takes the progress from 0 to `share`. */
  async *pages({ products }: Directory, share: number): AsyncGenerator<PostedRecord[]> {
    const unitOf: UnitOf = (productId) => products.get(productId)?.unit ?? 'piece';
    const days = await this.days();
    for (const [index, [day, collections]] of days.entries()) {
      for (const collection of collections) {
        const ids = await this.idsOn(collection, day);
        for (let start = 0; start < ids.length; start += PAGE_ROWS) {
          yield await this.post(collection, ids.slice(start, start + PAGE_ROWS), unitOf);
          await letOthersIn();
        }
      }
      this.reportProgress((share * (index + 1)) / days.length);
    }
  }

  private async idsOn(collection: PostingCollection, day: string): Promise<string[]> {
    const rows = await this.select(collection)
      .select('id')
      .where('day', '=', day)
      .orderBy(collection === 'shifts' ? 'openedAt' : 'createdAt')
      .orderBy('seq')
      .orderBy('id')
      .execute();
    return rows.map(({ id }) => String(id));
  }

  private async find<C extends Collection>(collection: C, ids: string[]): Promise<Map<string, Rows[C]>> {
    const rows = await findRowsBy(this.tx, this.businessId, collection, 'id', ids);
    return new Map(rows.map((row) => [row.id, row]));
  }

  private async post(collection: PostingCollection, ids: string[], unitOf: UnitOf): Promise<PostedRecord[]> {
    const rows = await this.find(collection, ids);
    const records = ids.map((id) => ({ collection, row: rows.get(id) }) as PostedRecord);
    const moves = records.map((record) => (isStockRecord(record) && !record.row.voidReason ? movesOf(record) : []));
    // A sale shows all that its movements cost, and they are nearly all the movements there are.
    const stored =
      collection === 'sales'
        ? null
        : await this.find(
            'movements',
            moves.flat().map(({ id }) => id),
          );
    const movementOf = (move: Move): StockMovement => stored?.get(move.id) ?? unwalked(move, '');
    return records.map((record, index) => {
      const moved = (moves[index] ?? []).map(movementOf);
      const postings = [record, ...moved.map((row): Write => ({ collection: 'movements', row }))]
        .flatMap((write) => postingsOf(write, unitOf))
        .filter((posting) => this.holds(posting));
      return { ...record, postings };
    });
  }

  private holds({ occasion: { day, branchId } }: Posting): boolean {
    const { scope } = this;
    return day >= scope.from && day <= scope.to && (!scope.branchId || branchId === scope.branchId);
  }
}
