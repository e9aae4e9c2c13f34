import type { Rows, Write } from '@butcher/domain';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { failureOf } from '@/services/core/http';
import { fetchPage, fetchRecord, type Filters, type HistoryCollection } from '@/services/entities/history';
import { useRow } from './useBooks';
import { useFailureText } from './useFailureText';
import { useKeptFresh } from './useKeptFresh';

export interface Loadable {
  loading: boolean;
  error: string | null;
  reload(): void;
}

export interface PagedRows<Row> extends Loadable {
  rows: Row[];
  loadMore(): void;
}

type Dated = { id: string; day?: string } & ({ createdAt: string } | { openedAt: string });
/** As the server's lists go: by the day that a row belongs to, and then by its time. */
const timeOf = (row: Dated): string => (row.day ?? '') + ('createdAt' in row ? row.createdAt : row.openedAt);

export function newestFirst(a: Dated, b: Dated): number {
  return timeOf(a) < timeOf(b) ? 1 : timeOf(a) > timeOf(b) ? -1 : 0;
}

/**
 * A list from the server, page by page. `localRows` are this phone's rows that match the same filters: they show at
 * once, offline too, and win over the server's because they include what is queued.
 */
export function useHistory<Row extends Dated>(path: string, filters: Filters, localRows: Row[] = []): PagedRows<Row> {
  const failureText = useFailureText();
  const query = useInfiniteQuery({
    queryKey: [path, filters],
    queryFn: ({ pageParam }) => fetchPage<Row>(path, { ...filters, after: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next ?? undefined,
  });
  useKeptFresh(query);
  const { data, error, isPending, isFetching, hasNextPage, fetchNextPage, refetch } = query;

  const rows = useMemo(() => {
    const fetched = data?.pages.flatMap((page) => page.data) ?? [];
    const oldest = hasNextPage && !error ? fetched.at(-1) : undefined;
    // An older local row would leave a gap above it until its page arrives.
    const local = oldest ? localRows.filter((row) => timeOf(row) >= timeOf(oldest)) : localRows;
    return [...new Map([...fetched, ...local].map((row) => [row.id, row])).values()].sort(newestFirst);
  }, [data, error, hasNextPage, localRows]);

  return {
    rows,
    loading: isPending,
    error: error && failureText(failureOf(error)),
    reload: useCallback(() => void refetch(), [refetch]),
    loadMore: () => void (hasNextPage && !isFetching && !error && fetchNextPage()),
  };
}

export interface FoundRecord<Row> extends Loadable {
  record: Row | undefined;
  /** Pass it to `saveCommand` with any command about this record. */
  lookedUp: Write[] | undefined;
  /** The server has it, but not for this user to see. */
  forbidden: boolean;
}

/** One record: from this phone if it has it, otherwise from the server. */
export function useRecord<C extends HistoryCollection>(collection: C, id: string | null): FoundRecord<Rows[C]> {
  const failureText = useFailureText();
  const local = useRow(collection, id);
  const query = useQuery({
    queryKey: [collection, id],
    queryFn: () => fetchRecord(collection, id ?? ''),
    enabled: !!id && !local,
  });
  useKeptFresh(query);
  const { data, error, refetch } = query;
  const record = local ?? data;
  return {
    record,
    lookedUp: record && [{ collection, row: record } as Write],
    forbidden: !record && failureOf(error).code === 'FORBIDDEN',
    loading: !record && !error,
    error: !record && error ? failureText(failureOf(error)) : null,
    reload: () => void refetch(),
  };
}
