import type { Draft } from '../books/draft';
import type { DayTotals, ProductDay, SellerDay } from '../models';
import { addFigures, type Figures } from '../money/arithmetic';

export interface BranchDay {
  branchId: string;
  day: string;
}

/** The day comes first, so that a range of days is a range of keys. */
export function dayTotalsId({ branchId, day }: BranchDay): string {
  return `${day}:${branchId}`;
}

export function productDayId(place: BranchDay, productId: string): string {
  return `${dayTotalsId(place)}:${productId}`;
}

export function sellerDayId(place: BranchDay, userId: string): string {
  return `${dayTotalsId(place)}:${userId}`;
}

export function dayTotalsOf(draft: Draft, { branchId, day }: BranchDay): DayTotals {
  const id = dayTotalsId({ branchId, day });
  return (
    draft.get('dayTotals', id) ?? {
      id,
      branchId,
      day,
      revenueMinor: 0,
      cogsMinor: 0,
      expensesMinor: 0,
      wasteMinor: 0,
      countCorrectionMinor: 0,
      costCorrectionMinor: 0,
      cashVarianceMinor: 0,
      saleCount: 0,
      soldG: 0,
      wastedG: 0,
      receivedG: 0,
      wasteAlerted: false,
    }
  );
}

export function addToDay(draft: Draft, place: BranchDay, changes: Figures<DayTotals>, sign: 1 | -1 = 1): void {
  draft.put('dayTotals', addFigures(dayTotalsOf(draft, place), changes, sign));
}

export function addToProductDay(
  draft: Draft,
  place: BranchDay,
  productId: string,
  changes: Figures<ProductDay>,
  sign: 1 | -1,
): void {
  const { branchId, day } = place;
  const id = productDayId(place, productId);
  const row = draft.get('productDays', id) ?? { id, branchId, day, productId, qty: 0, revenueMinor: 0, cogsMinor: 0 };
  draft.put('productDays', addFigures(row, changes, sign));
}

export function addToSellerDay(
  draft: Draft,
  place: BranchDay,
  userId: string,
  changes: Figures<SellerDay>,
  sign: 1 | -1,
): void {
  const { branchId, day } = place;
  const id = sellerDayId(place, userId);
  const row = draft.get('sellerDays', id) ?? { id, branchId, day, userId, revenueMinor: 0, saleCount: 0, soldG: 0 };
  draft.put('sellerDays', addFigures(row, changes, sign));
}
