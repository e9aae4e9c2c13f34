import {
  blankDayTotals,
  EMPTY_SHIFT_TOTALS,
  nameFromEmail,
  NO_BASKETS,
  PRODUCT_DEFAULTS,
  STANDING,
  type Collection,
  type Rows,
} from '@butcher/domain';

const PARTY = { openingBalanceMinor: 0, openingDay: null, archived: false };

const FILLS: { [C in Collection]?: (row: Rows[C]) => Partial<Rows[C]> } = {
  business: () => ({ amendments: [] }),
  settings: () => ({ earlierClock: null, shortageAlertPct: 5, vatPct: null, taxNumber: null, closedThroughDay: null }),
  products: (row) => ({ ...PRODUCT_DEFAULTS, ...row }),
  cutLists: () => ({ recent: [] }),
  batches: () => ({ vatMinor: 0, lotId: null }),
  expenses: () => ({ vatMinor: 0 }),
  members: ({ email }) => ({ name: nameFromEmail(email) }),
  suppliers: () => PARTY,
  customers: () => ({ ...PARTY, creditLimitMinor: null, prices: [], owingSince: null }),
  sales: () => ({
    refunds: [],
    earlierPayments: [],
    approvedBy: null,
    orderId: null,
    handedMinor: null,
    balanceAfterMinor: null,
  }),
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
    terminalMinor: null,
    transfersMinor: null,
    baskets: NO_BASKETS,
  }),
  drawerMoves: () => ({ destination: null }),
  alerts: () => ({ records: [], earlier: [] }),
  sellerDays: () => ({ refundsMinor: 0 }),
  stockLevels: (row) => ({ hasAverage: row.avgCostMinor > 0, lastPosition: null }),
  dayTotals: (row) => ({ ...blankDayTotals(row.id), ...row }),
  adjustments: () => ({ ...STANDING, costMinor: 0, countedQty: null, unitCostMinor: null, shortageAlertPct: null }),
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
