import type { Alert } from '@butcher/domain';
import { useEffect } from 'react';
import { HISTORY_PATHS } from '@/services/entities/history';
import { useRows } from '../core/useBooks';
import { newestFirst, useHistory, type PagedRows } from '../core/useHistory';

const seriousFirst = (a: Alert, b: Alert): number =>
  Number(b.severity === 'high') - Number(a.severity === 'high') || newestFirst(a, b);

/** The phone holds every open alert. Past ones come from the server. */
export function useAlerts(status: Alert['status']): Alert[] | PagedRows<Alert> {
  const held = useRows('alerts');
  const matching = held.filter((alert) => alert.status === status);
  const past = useHistory(HISTORY_PATHS.alerts, { status }, matching);
  // A resolved alert leaves the phone's copy once the server has it.
  // eslint-disable-next-line react-hooks/exhaustive-deps
  useEffect(() => past.reload(), [held.length]);
  return status === 'open' ? matching.sort(seriousFirst) : past;
}
