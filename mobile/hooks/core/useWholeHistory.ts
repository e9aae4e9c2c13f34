import type { Rows } from '@butcher/domain';
import { useEffect, useMemo } from 'react';
import { HISTORY_PATHS, type HistoryCollection } from '@/services/entities/history';
import { useRows } from './useBooks';
import { useHistory, type PagedRows } from './useHistory';

const LARGEST_PAGE = 500;

/** Every row that matches, for a list that is summed or sifted. `from` and `to` are days; other filters must equal. */
export function useWholeHistory<C extends HistoryCollection>(
  collection: C,
  filters: Record<string, string | undefined>,
): PagedRows<Rows[C]> {
  const held = useRows(collection);
  const wanted = JSON.stringify(filters);
  const local = useMemo(() => {
    const { from, to, ...equal } = JSON.parse(wanted) as Record<string, string>;
    return held.filter(
      (row) =>
        (!from || row.day >= from) &&
        (!to || row.day <= to) &&
        Object.entries(equal).every(([field, value]) => row[field as keyof Rows[C]] === value),
    );
  }, [held, wanted]);
  const history = useHistory(HISTORY_PATHS[collection], { ...filters, limit: LARGEST_PAGE }, local);
  useEffect(() => history.loadMore());
  return history;
}
