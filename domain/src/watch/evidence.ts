import type {
  Adjustment,
  Alert,
  AlertRecord,
  Confirmation,
  CustomerEntry,
  Expense,
  Member,
  Party,
  Product,
  Sale,
  Settings,
  Shift,
} from '../models';
import { amountFor } from '../money/quantity';
import { can } from '../team/permissions';

/** What one count found of one product, over or under the books. */
export interface CountFinding extends Pick<AlertRecord, 'refType' | 'refId' | 'createdAt'> {
  day: string;
  productId: string;
  qty: number;
}

/** One branch's last weeks. Undone records are left out, but for voided sales. */
export interface Evidence {
  branchId: string;
  now: string;
  today: string;
  settings: Settings;
  products: Product[];
  members: Member[];
  shifts: Shift[];
  /** Those that were voided, or whose payment was changed. */
  amendedSales: Sale[];
  expenses: Expense[];
  waste: Adjustment[];
  /** Oldest first. */
  counts: CountFinding[];
  /** By product, to tell how much of the trade a count covered. */
  revenueMinor: Map<string, number>;
  confirmations: Confirmation[];
  /** Credit given to customers whom staff added and the owner has not confirmed, newest first. */
  strangersCredit: CustomerEntry[];
  strangers: Party[];
  /** The alerts that patterns have raised, oldest first. */
  alerts: Alert[];
}

/** How far back the shop's norm is taken from. */
export const EVIDENCE_DAYS = 35;

/** The middle price of a kilogram. Amounts are weighed in these, so that one rule fits every currency. */
export function usualPrice({ products }: Evidence): number {
  const onSale = products.filter(({ priceMinor, archived, deleted }) => priceMinor > 0 && !archived && !deleted);
  const byWeight = onSale.filter(({ unit }) => unit === 'kg');
  const prices = (byWeight.length > 0 ? byWeight : onSale).map(({ priceMinor }) => priceMinor).sort((a, b) => a - b);
  return prices[Math.floor((prices.length - 1) / 2)] ?? 0;
}

/** What goods would have sold for, which is what someone who took them has gained. */
export function worthOfGoods(product: Product | undefined, qty: number): number {
  return product ? amountFor(qty, product.priceMinor, product.unit) : 0;
}

/** Whoever reads the alerts raises none, and sets no norm for the staff. */
export function isWatched({ members }: Evidence, userId: string): boolean {
  return !members.some((member) => member.userId === userId && can(member, 'review'));
}
