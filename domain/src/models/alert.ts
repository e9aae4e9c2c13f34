/** These look at a person over days. `watch/patterns.ts` has them. */
export const PATTERN_RULES = [
  'highExpenses',
  'repeatedVoids',
  'highDiscounts',
  'emptiedBaskets',
  'removedLines',
  'strangersCredit',
  'transferRepayments',
  'cashlessGap',
  'cashlessShare',
  'steadyShortage',
  'personalWaste',
  'stockLoss',
  'moneyMissing',
  'moneyUnconfirmed',
] as const;
export type PatternRule = (typeof PATTERN_RULES)[number];

/** These look at one record. */
export const RECORD_RULES = [
  'lowYield',
  'cashVariance',
  'manyVoids',
  'belowCost',
  'negativeStock',
  'highWaste',
  'outsideShift',
  'lowCutYield',
  'staleTerms',
  'cashierReturn',
  'cashierPayOut',
  'oddRefund',
  'wrongClock',
  'floatMismatch',
  'overCreditLimit',
  'depositUsedTwice',
  'lowCutShare',
  'stockShortage',
  'openingStockTwice',
  'closedPeriodChanged',
] as const;

export const ALERT_RULES = [...RECORD_RULES, ...PATTERN_RULES] as const;
export type AlertRule = (typeof ALERT_RULES)[number];

export type AlertRefType =
  | 'batch'
  | 'shift'
  | 'sale'
  | 'return'
  | 'adjustment'
  | 'purchase'
  | 'conversion'
  | 'expense'
  | 'repayment'
  | 'payback'
  | 'drawerMove'
  | 'take'
  | 'vanLoad'
  | 'order'
  | 'deposit'
  | 'period'
  | 'customer'
  | 'user';

/** Values for a sentence that the app words in the user's language. Names end in their unit, as in `limitMinor`. */
export type Facts = Record<string, string | number | boolean>;

/** One of the records behind a pattern, with its part of the sum and what leads to its screen. */
export interface AlertRecord {
  refType: AlertRefType;
  refId: string;
  createdAt: string;
  amountMinor: number;
  /** How many cases it stands for, if not one. */
  count?: number;
  shiftId?: string;
  customerId?: string;
}

export interface Alert {
  /** `<refId>:<rule>`, so there is one per rule and record. If that is taken, more follows. */
  id: string;
  branchId: string;
  rule: AlertRule;
  refType: AlertRefType;
  refId: string;
  severity: 'low' | 'high';
  facts: Facts;
  status: 'open' | 'reviewed' | 'dismissed';
  note: string | null;
  /** Empty unless it is about a pattern. */
  records: AlertRecord[];
  /** What it said before, and the owner's note on that, oldest first. */
  earlier: Pick<Alert, 'facts' | 'note'>[];
  createdAt: string;
  day: string;
}
