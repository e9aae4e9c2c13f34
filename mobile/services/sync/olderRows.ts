import { EMPTY_SHIFT_TOTALS, nameFromEmail, STANDING, type Collection, type Rows } from '@butcher/domain';

const PARTY = { openingBalanceMinor: 0, openingDay: null, archived: false };

const FILLS: { [C in Collection]?: (row: Rows[C]) => Partial<Rows[C]> } = {
  business: () => ({ amendments: [] }),
  settings: () => ({ earlierClock: null }),
  members: ({ email }) => ({ name: nameFromEmail(email) }),
  suppliers: () => PARTY,
  customers: () => PARTY,
  sales: () => ({ refunds: [], earlierPayments: [], approvedBy: null }),
  shifts: ({ totals, lateCashMinor }) => ({
    totals: { ...EMPTY_SHIFT_TOTALS, ...totals },
    // Only the cash of late records was kept, and not what it was for.
    lateTotals: {
      ...EMPTY_SHIFT_TOTALS,
      paidInMinor: Math.max(lateCashMinor, 0),
      paidOutMinor: Math.max(-lateCashMinor, 0),
    },
    amendments: [],
    previousShiftId: null,
    nextShiftId: null,
    toSafeMinor: 0,
  }),
  sellerDays: () => ({ refundsMinor: 0 }),
  stockLevels: (row) => ({ hasAverage: row.avgCostMinor > 0, lastPosition: null }),
  dayTotals: () => ({ refundsMinor: 0, guessCount: 0, guessedCostMinor: 0, wasteRefId: null }),
  adjustments: () => ({ ...STANDING, costMinor: 0, countedQty: null, unitCostMinor: null }),
  returns: ({ method, refundMinor }) => ({
    ...STANDING,
    customerId: null,
    refunds: [{ method, amountMinor: refundMinor }],
  }),
};

/** A row that the first release stored, with the fields that it lacks. The next pull replaces it with the real thing. */
export function withNewerFields<C extends Collection>(collection: C, row: Rows[C]): Rows[C] {
  const fill = FILLS[collection];
  return fill ? { ...row, ...fill(row) } : row;
}
