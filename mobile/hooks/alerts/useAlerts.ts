import type { Alert } from '@butcher/domain';
import { useRows } from '../core/useBooks';
import { newestFirst, type PagedRows } from '../core/useHistory';
import { useRecords } from '../core/useRecords';

const seriousFirst = (a: Alert, b: Alert): number =>
  Number(b.severity === 'high') - Number(a.severity === 'high') || newestFirst(a, b);

/** The phone holds every open alert. Past ones come from the server. */
export function useAlerts(status: Alert['status']): Alert[] | PagedRows<Alert> {
  const alerts = useRecords('alerts', { status });
  const open = useRows('alerts').filter((alert) => alert.status === 'open');
  return status === 'open' ? open.sort(seriousFirst) : alerts;
}
