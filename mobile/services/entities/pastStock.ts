import type { ListPage, PastCount, Rows } from '@butcher/domain';
import { useBooksStore } from '@/stores/booksStore';
import { request } from '../core/http';
import { HISTORY_PATHS, type Filters } from './history';

/** A save is waiting, so a slow server gives way to what the phone holds. */
const WAIT_MS = 3000;
const LARGEST_PAGE = 500;

type Listed = 'adjustments' | 'takes' | 'batches' | 'purchases';

/** The server's records that match, if it answers, and all of this phone's. None that was undone. */
async function knownRecords<C extends Listed>(collection: C, filters: Record<string, string>): Promise<Rows[C][]> {
  const { books } = useBooksStore.getState();
  const known = new Map<string, Rows[Listed]>();
  for (let after: string | null | undefined = books?.reachable ? undefined : null; after !== null;) {
    const params: Filters = { ...filters, limit: LARGEST_PAGE, after };
    const page: ListPage<Rows[C]> | null = await request<ListPage<Rows[C]>>({
      url: HISTORY_PATHS[collection],
      params,
      timeout: WAIT_MS,
    }).catch(() => null);
    for (const row of page?.data ?? []) known.set(row.id, row);
    after = page?.next ?? null;
  }
  for (const row of books?.tables[collection].rows.values() ?? []) known.set(row.id, row);
  return [...known.values()].filter((row) => !row.voidReason) as Rows[C][];
}

export async function deliveryTimes(branchId: string, day: string): Promise<string[]> {
  const filters = { branchId, from: day, to: day };
  const deliveries = await Promise.all([knownRecords('batches', filters), knownRecords('purchases', filters)]);
  return deliveries.flat().flatMap((row) => (row.branchId === branchId && row.day === day ? [row.createdAt] : []));
}

/** Both single counts and the lines of count sheets. */
export async function countsSince(day: string): Promise<PastCount[]> {
  const [singles, sheets] = await Promise.all([
    knownRecords('adjustments', { kind: 'count', from: day }),
    knownRecords('takes', { from: day }),
  ]);
  const onSheets = sheets.flatMap(({ branchId, lines }) =>
    lines.map((line) => ({ ...line, branchId, createdAt: line.countedAt })),
  );
  return [...singles.filter(({ kind }) => kind === 'count'), ...onSheets].filter((count) => count.day >= day);
}
