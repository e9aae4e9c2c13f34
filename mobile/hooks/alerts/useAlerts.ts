import { groupAlerts, groupOf, LIMITS, type Alert, type AlertGroup } from '@butcher/domain';
import { useMemo } from 'react';
import type { SaveResult } from '@/services/sync/syncEngine';
import { useRows } from '../core/useBooks';
import type { PagedRows } from '../core/useHistory';
import { useRecords } from '../core/useRecords';

/** The phone holds every open alert, and groups them. Past ones come from the server, each alone. */
export function useAlerts(status: Alert['status'], branchId: string | undefined): AlertGroup[] | PagedRows<AlertGroup> {
  const past = useRecords('alerts', { status, branchId });
  const held = useRows('alerts');
  const open = useMemo(
    () => groupAlerts(held.filter((alert) => alert.status === 'open' && (!branchId || alert.branchId === branchId))),
    [held, branchId],
  );
  return status === 'open' ? open : { ...past, rows: past.rows.map((alert) => groupOf(alert.id, [alert])) };
}

/** A command takes only so many ids, so a long list goes as several. */
export async function saveInParts(
  ids: string[],
  save: (part: string[]) => Promise<SaveResult>,
): Promise<SaveResult | void> {
  for (let from = 0; from < ids.length; from += LIMITS.lines) {
    const result = await save(ids.slice(from, from + LIMITS.lines));
    if (!result.ok) return result;
  }
}
