import { STANDING, type Collection, type Rows } from '@butcher/domain';

const FILLS: { [C in Collection]?: (row: Rows[C]) => Partial<Rows[C]> } = {
  stockLevels: (row) => ({ hasAverage: row.avgCostMinor > 0, lastPosition: null }),
  dayTotals: () => ({ guessCount: 0, guessedCostMinor: 0, wasteRefId: null }),
  adjustments: () => ({ ...STANDING, costMinor: 0, countedQty: null, unitCostMinor: null }),
  returns: ({ method, refundMinor }) => ({
    ...STANDING,
    customerId: null,
    refunds: [{ method, amountMinor: refundMinor }],
  }),
};

/** A row of a copy of format 1, with the fields that it lacks. That lasts until the next pull, which replaces it all. */
export function withNewerFields<C extends Collection>(collection: C, row: Rows[C]): Rows[C] {
  const fill = FILLS[collection];
  return fill ? { ...fill(row), ...row } : row;
}
