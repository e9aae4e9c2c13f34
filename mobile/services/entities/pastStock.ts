import type { Adjustment, ListPage, Rows } from '@butcher/domain';
import { useBooksStore } from '@/stores/booksStore';
import { request } from '../core/http';
import { HISTORY_PATHS, type Filters } from './history';

/** A save is waiting, so a slow server gives way to what the phone holds. */
const WAIT_MS = 3000;
const LARGEST_PAGE = 500;

type Listed = 'adjustments' | 'batches' | 'purchases';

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

export async function countsSince(day: string): Promise<Adjustment[]> {
  return (await knownRecords('adjustments', { kind: 'count', from: day })).filter(
    (row) => row.kind === 'count' && row.day >= day,
  );
}
