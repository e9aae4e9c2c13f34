import type { Actor, Role } from '../models';

const CASHIER = [
  /** Run their own shift: sales, returns, repayments, expenses and waste. */
  'sell',
] as const;

const MANAGER = [
  ...CASHIER,
  /** Record batches, purchases, conversions, counts and transfers, and undo their own. */
  'handleStock',
  /** Say when a record happened. */
  'backdate',
  'seeCosts',
  /** See and count other people's shifts. */
  'closeAnyShift',
  /** Let a sale pass a cashier's limits. */
  'approve',
] as const;

const OWNER = [
  ...MANAGER,
  'workInAllBranches',
  'seeEverything',
  /** Ask any price, also above the list. */
  'priceFreely',
  /** Put cash through anyone's drawer, or through none. */
  'useAnyDrawer',
  /** Undo or correct what others recorded. */
  'correctAnything',
  'manageProducts',
  /** Suppliers' accounts, and customers' terms and opening balances. */
  'manageAccounts',
  'seeReports',
  /** Decide on alerts and rejected items. Whoever does so raises no alert about their own conduct. */
  'review',
  /** The team, branches, settings and backups. */
  'manageBusiness',
] as const;

export type Permission = (typeof OWNER)[number];

const GRANTS: Record<Role, readonly Permission[]> = { cashier: CASHIER, manager: MANAGER, owner: OWNER };

/** The one table that rules, routes, sync and menus ask. A permission holds in the person's own branches. */
export function can({ role }: { role: Role }, permission: Permission): boolean {
  return GRANTS[role].includes(permission);
}

export function worksIn(person: Pick<Actor, 'role' | 'branchIds'>, branchId: string): boolean {
  return can(person, 'workInAllBranches') || person.branchIds.includes(branchId);
}
