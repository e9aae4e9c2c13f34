import type { Collection, Rows } from '../books/collections';
import { STANDING, type Actor } from '../models';
import { can } from '../team/permissions';
import { defaultSettings } from '../team/settingsRules';
import { BRANCH_WIDE_FOR_CASHIER, CASHIER_SEES } from './cashierSees';
import { BRANCH_WIDE_FOR_MANAGER, MANAGER_SEES } from './managerSees';
import type { Sight } from './sight';

/** Null for someone from whom nothing is hidden. */
function sightOf(actor: Actor): Sight | null {
  if (can(actor, 'seeEverything')) return null;
  return can(actor, 'seeCosts') ? MANAGER_SEES : CASHIER_SEES;
}

export function maySeeCollection(actor: Actor, collection: Collection): boolean {
  const sight = sightOf(actor);
  return !sight || collection in sight;
}

/** Whether this person sees other people's records of this kind too, in the branches where they work. */
export function seesOthers(actor: Actor, collection: Collection): boolean {
  const sight = sightOf(actor);
  return !sight || collection in (sight === MANAGER_SEES ? BRANCH_WIDE_FOR_MANAGER : BRANCH_WIDE_FOR_CASHIER);
}

/** The row as this person may see it, or null. */
export function visibleRow<C extends Collection>(actor: Actor, collection: C, row: Rows[C]): object | null {
  const sight = sightOf(actor);
  return sight ? sight[collection]?.(row, actor) || null : row;
}

const NO_COSTS = { valueMinor: 0, avgCostMinor: 0, hasAverage: true, lastPosition: null };

const NOT_ON_A_RECEIPT = { ...STANDING, earlierPayments: [], late: false, orderId: null, approvedBy: null };

const BLANKS: { [C in Collection]?: (row: Rows[C], actor: Actor) => Rows[C] } = {
  settings: (row) => ({ ...defaultSettings(row.id, ''), ...row }),
  stockLevels: (row, actor) => (can(actor, 'seeCosts') ? row : { ...row, ...NO_COSTS }),
  sales: (row) => ({
    ...NOT_ON_A_RECEIPT,
    ...row,
    lines: row.lines.map((line) => ({ ...line, unitCostMinor: 0, costMinor: 0 })),
  }),
};

/** Fills in what the rules need of a row that came without it. Hidden costs count as zero. */
export function withHiddenAsBlank<C extends Collection>(actor: Actor, collection: C, row: Rows[C]): Rows[C] {
  return (sightOf(actor) && BLANKS[collection]?.(row, actor)) ?? row;
}
