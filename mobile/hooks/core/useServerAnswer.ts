import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { failureOf } from '@/services/core/http';
import { useFailureText } from './useFailureText';
import type { Loadable, PagedRows } from './useHistory';

/** Something that only the server can say, with its failure in words. */
export function useServerAnswer<Answer>(query: UseQueryOptions<Answer>): Loadable & { answer: Answer | undefined } {
  const failureText = useFailureText();
  const { data, error, isPending, refetch } = useQuery(query);
  return {
    answer: data,
    loading: isPending,
    error: error && failureText(failureOf(error)),
    reload: () => void refetch(),
  };
}

/** A list that comes whole, for a `CardList`. */
export function useServerList<Row>(query: UseQueryOptions<Row[]>): PagedRows<Row> {
  const { answer = [], ...source } = useServerAnswer(query);
  return { ...source, rows: answer, loadMore: () => undefined };
}
