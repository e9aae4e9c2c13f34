import { stockLevelId, type Lot } from '@butcher/domain';
import { useMemo } from 'react';
import { useRows, useTable } from '../core/useBooks';
import { newestFirst } from '../core/useHistory';
import { useShop } from '../core/useShop';

export interface PennedLot {
  lot: Lot;
  leftCount: number;
}

/** The active branch's lots that still have animals, oldest first. */
export function usePen(): PennedLot[] {
  const branchId = useShop().branch.id;
  const lots = useRows('lots');
  const levels = useTable('stockLevels');
  return useMemo(
    () =>
      [...lots]
        .sort(newestFirst)
        .reverse()
        .map((lot) => ({ lot, leftCount: levels.rows.get(stockLevelId(branchId, lot.id))?.qty ?? 0 }))
        .filter(({ leftCount }) => leftCount > 0),
    [lots, levels, branchId],
  );
}
