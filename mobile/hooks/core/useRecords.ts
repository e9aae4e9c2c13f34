import type { Rows } from '@butcher/domain';
import { useEffect, useMemo } from 'react';
import { HISTORY_PATHS, type HistoryCollection } from '@/services/entities/history';
import { useTable } from './useBooks';
import { useHistory, type PagedRows } from './useHistory';

const LARGEST_PAGE = 500;

/** `from` and `to` are days, both included. Any other filter must equal the field of its name. */
export type RecordFilters<C extends HistoryCollection> = { [Field in keyof Rows[C] | 'from' | 'to']?: string };

function matches(row: { day: string }, { from, to, ...equal }: Record<string, string>): boolean {
  return (
    (!from || row.day >= from) &&
    (!to || row.day <= to) &&
    Object.entries(equal).every(([field, value]) => row[field as keyof typeof row] === value)
  );
}

/** The records that match, newest first: this phone's at once, and the server's page by page. */
export function useRecords<C extends HistoryCollection>(
  collection: C,
  filters: RecordFilters<C>,
  pageSize?: number,
): PagedRows<Rows[C]> {
  const held = useTable(collection);
  // As text, so that callers need not keep the object from one draw to the next.
  const filtersText = JSON.stringify(filters);
  const wanted = useMemo(() => JSON.parse(filtersText) as Record<string, string>, [filtersText]);
  const local = useMemo(
    () => ([...held.rows.values()] as Rows[C][]).filter((row) => matches(row, wanted)),
    [held, wanted],
  );
  const history = useHistory(HISTORY_PATHS[collection], { ...wanted, limit: pageSize }, local);
  // The server still lists a batch as standing, say, while its void is in the queue.
  const rows = history.rows.filter(({ id }) => {
    const own = held.rows.get(id);
    return !own || matches(own, wanted);
  });
  return { ...history, rows };
}

/** Every page of them, for a list that is summed or sifted. */
export function useAllRecords<C extends HistoryCollection>(
  collection: C,
  filters: RecordFilters<C>,
): PagedRows<Rows[C]> {
  const records = useRecords(collection, filters, LARGEST_PAGE);
  useEffect(() => records.loadMore());
  return records;
}
