export const ALERT_RULES = [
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
  'closedPeriodChanged',
] as const;
export type AlertRule = (typeof ALERT_RULES)[number];

export type AlertRefType =
  | 'batch'
  | 'shift'
  | 'sale'
  | 'return'
  | 'adjustment'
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
  | 'user';

/** Values for a sentence that the app words in the user's language. Names end in their unit, as in `limitMinor`. */
export type Facts = Record<string, string | number | boolean>;

export interface Alert {
  /** `<refId>:<rule>`, so there is one per rule and record. */
  id: string;
  branchId: string;
  rule: AlertRule;
  refType: AlertRefType;
  refId: string;
  severity: 'low' | 'high';
  facts: Facts;
  status: 'open' | 'reviewed' | 'dismissed';
  note: string | null;
  createdAt: string;
  day: string;
}
