import type { Actor, Member, Purchase, Stamp, Voidable } from '../models';
import { mulDiv } from '../money/arithmetic';
import { can } from '../team/permissions';
import { BRANCH_WIDE_FOR_CASHIER, CASHIER_SEES, productAsSold, shiftAsCounted } from './cashierSees';
import { inBranch, pick, stampOf, type Sight } from './sight';

const recordOf = (row: Stamp & Voidable & { id: string; branchId: string }): object => ({
  ...stampOf(row),
  ...pick(row, 'branchId voidReason voidedBy voidedAt'),
});

const costed = (lines: Purchase['lines']): object[] =>
  lines.map((line) => pick(line, 'productId qty costMinor vatMinor'));

/** Whether the member's name can stand on a record of the manager's branches. */
function isColleague(member: Member, actor: Actor): boolean {
  const branchIds = [...member.branchIds, ...member.formerBranches.map(({ branchId }) => branchId)];
  return !!member.userId && (can(member, 'workInAllBranches') || branchIds.some((id) => actor.branchIds.includes(id)));
}

/** A manager sees everyone's rows of these in their own branches, and only their own of the other records. */
export const BRANCH_WIDE_FOR_MANAGER: Sight = {
  ...BRANCH_WIDE_FOR_CASHIER,
  lots: (row, actor) =>
    inBranch(actor, row) && {
      ...recordOf(row),
      ...pick(row, 'supplierId animalType headCount liveWeightG costMinor vatMinor'),
      amendments: row.amendments.map((change) => pick(change, 'id field from to reason createdBy createdAt')),
    },
  takes: (row, actor) =>
    inBranch(actor, row) && {
      ...recordOf(row),
      lines: row.lines.map((line) => pick(line, 'productId qty costMinor countedQty countedAt day')),
    },
  vanLoads: (row, actor) =>
    (inBranch(actor, row) || actor.branchIds.includes(row.toBranchId)) && {
      ...recordOf(row),
      ...pick(row, 'toBranchId reason'),
      lines: costed(row.lines),
    },
  shifts: (row, actor) => inBranch(actor, row) && { ...shiftAsCounted(row), closedBy: row.closedBy },
  batches: (row, actor) =>
    inBranch(actor, row) && {
      ...recordOf(row),
      ...pick(row, 'supplierId animalType headCount liveWeightG carcassWeightG costMinor'),
      ...pick(row, 'photoFileId notes status replacedById vatMinor lotId minYieldPct minCutYieldPct'),
      cuts: row.cuts.map((cut) => pick(cut, 'productId weightG pieces byProduct priceMinor allocatedCostMinor')),
    },
  purchases: (row, actor) =>
    inBranch(actor, row) && { ...recordOf(row), ...pick(row, 'supplierId totalMinor'), lines: costed(row.lines) },
  conversions: (row, actor) =>
    inBranch(actor, row) && {
      ...recordOf(row),
      inputs: costed(row.inputs),
      outputs: row.outputs.map((output) => pick(output, 'productId qty costMinor worth')),
    },
  adjustments: (row, actor) =>
    (inBranch(actor, row) || actor.branchIds.includes(row.toBranchId ?? '')) && {
      ...recordOf(row),
      ...pick(row, 'kind toBranchId productId qty costMinor countedQty unitCostMinor reason photoFileId'),
    },
  movements: (row, actor) =>
    inBranch(actor, row) && {
      ...stampOf(row),
      ...pick(row, 'kind branchId productId qty costMinor guessedMinor refId reason photoFileId voidReason'),
    },
};

export const MANAGER_SEES: Sight = {
  ...CASHIER_SEES,
  ...BRANCH_WIDE_FOR_MANAGER,
  settings: (row, actor) => ({
    ...CASHIER_SEES.settings?.(row, actor),
    ...pick(row, 'minYieldPct minYieldPctByAnimal minCutYieldPct closedThroughDay'),
  }),
  branches: (row, actor) => CASHIER_SEES.branches?.(row, actor) || pick(row, 'id name archived'),
  products: productAsSold,
  members: (row, actor) =>
    CASHIER_SEES.members?.(row, actor) || (isColleague(row, actor) && pick(row, 'id userId name')),
  suppliers: (row) => pick(row, 'id name archived'),
  cutLists: ({ id, cuts, recent }) => ({
    id,
    cuts: cuts.map((cut) => pick(cut, 'productId byProduct')),
    // As shares of 100 kg, since some of these batches were another branch's.
    recent: recent.map(({ id: batchId, liveWeightG, carcassWeightG, cuts: weighed }) => {
      const scaled = (grams: number): number => mulDiv(grams, 100_000, liveWeightG);
      const shares = weighed.map(({ productId, weightG }) => ({ productId, weightG: scaled(weightG) }));
      return { id: batchId, liveWeightG: 100_000, carcassWeightG: scaled(carcassWeightG), cuts: shares };
    }),
  }),
  stockLevels: (row, actor) =>
    inBranch(actor, row) &&
    pick(row, 'id branchId productId qty timesSold lastCountAt valueMinor avgCostMinor hasAverage lastPosition'),
};
