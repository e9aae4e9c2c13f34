import { parseCommand, shiftOf, sumBy, type Rejection, type Sale } from '@butcher/domain';
import { useMemo } from 'react';
import { useRows, useTable } from '../core/useBooks';

/** Rejected items that the owner can decide on together. */
export interface RejectedGroup {
  scope: 'queue' | 'shift';
  first: Rejection;
  count: number;
  salesMinor: number;
}

interface Described {
  row: Rejection;
  shiftId?: string;
  soldMinor: number;
}

function describe(row: Rejection, sales: ReadonlyMap<string, Sale>): Described {
  const parsed = parseCommand(row.type, row.payload);
  if (!parsed.ok) return { row, soldMinor: 0 };
  const { command } = parsed;
  const soldMinor = command.type === 'sale.record' ? sumBy(command.payload.tenders, (tender) => tender.amountMinor) : 0;
  return { row, shiftId: shiftOf(command, (id) => sales.get(id)), soldMinor };
}

function groupBy(items: Described[], keyOf: (item: Described) => string | undefined): Described[][] {
  const groups = new Map<string, Described[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (key && !groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return [...groups.values()];
}

function asGroup(scope: RejectedGroup['scope'], items: Described[]): RejectedGroup[] {
  const [first, second] = items;
  if (!first || !second) return [];
  return [{ scope, first: first.row, count: items.length, salesMinor: sumBy(items, (item) => item.soldMinor) }];
}

/** Each person's whole queue, followed by its shifts if it has several. */
export function useRejectedGroups(): RejectedGroup[] {
  const rejections = useRows('rejections');
  const sales = useTable('sales');
  return useMemo(() => {
    const items = rejections.map((row) => describe(row, sales.rows)).sort((a, b) => (a.row.at < b.row.at ? -1 : 1));
    return groupBy(items, ({ row }) => row.createdBy).flatMap((queue) => {
      const shifts = groupBy(queue, ({ shiftId }) => shiftId);
      return [
        ...asGroup('queue', queue),
        ...(shifts.length > 1 ? shifts.flatMap((shift) => asGroup('shift', shift)) : []),
      ];
    });
  }, [rejections, sales]);
}
