import type { SlaughterBatch } from '@butcher/domain';
import { useRows } from '../core/useBooks';
import { useHistory, type PagedRows } from '../core/useHistory';

const MATCHED = ['branchId', 'supplierId', 'animalType', 'status'] as const;
export type BatchFilters = Partial<Record<(typeof MATCHED)[number] | 'from' | 'to', string>>;

/** Newest first, from this phone and the server. */
export function useBatches(filters: BatchFilters): PagedRows<SlaughterBatch> {
  const { from, to } = filters;
  const local = useRows('batches');
  const matches = (batch: SlaughterBatch): boolean =>
    MATCHED.every((field) => !filters[field] || filters[field] === batch[field]) &&
    (!from || batch.day >= from) &&
    (!to || batch.day <= to);
  const history = useHistory('/batches', filters, local.filter(matches));
  // The server's page still lists a batch as standing while its void is in the queue.
  const changedHere = new Set(local.flatMap((batch) => (matches(batch) ? [] : [batch.id])));
  return { ...history, rows: history.rows.filter(({ id }) => !changedHere.has(id)) };
}
