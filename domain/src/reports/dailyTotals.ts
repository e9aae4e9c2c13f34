import {
  TENDER_METHODS,
  type DayTotals,
  type ProductDay,
  type SellerDay,
  type TakingsTotal,
  type TenderMethod,
} from '../models';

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

export const takingsTotal = (method: TenderMethod): TakingsTotal => `${method}TakingsMinor`;

export const TAKINGS_TOTALS = TENDER_METHODS.map(takingsTotal);

export function blankDayTotals(id: string): DayTotals {
  const [day = '', branchId = ''] = id.split(':');
  return {
    id,
    branchId,
    day,
    revenueMinor: 0,
    refundsMinor: 0,
    cogsMinor: 0,
    vatCollectedMinor: 0,
    vatPaidMinor: 0,
    expensesMinor: 0,
    wasteMinor: 0,
    countCorrectionMinor: 0,
    costCorrectionMinor: 0,
    cashVarianceMinor: 0,
    stockChangeMinor: 0,
    depositChangeMinor: 0,
    cashTakingsMinor: 0,
    cardTakingsMinor: 0,
    transferTakingsMinor: 0,
    creditTakingsMinor: 0,
    depositTakingsMinor: 0,
    saleCount: 0,
    soldG: 0,
    wastedG: 0,
    receivedG: 0,
    guessCount: 0,
    guessedCostMinor: 0,
    wasteRefId: null,
  };
}

export function blankProductDay(id: string): ProductDay {
  const [day = '', branchId = '', productId = ''] = id.split(':');
  return { id, branchId, day, productId, qty: 0, revenueMinor: 0, cogsMinor: 0 };
}

export function blankSellerDay(id: string): SellerDay {
  const [day = '', branchId = '', userId = ''] = id.split(':');
  return { id, branchId, day, userId, revenueMinor: 0, refundsMinor: 0, saleCount: 0, soldG: 0 };
}

interface TotalIds {
  day: string;
  ofProduct(productId: string): string;
  ofSeller(userId: string): string;
}

function remembered(make: (key: string) => string): (key: string) => string {
  const made = new Map<string, string>();
  return (key) => {
    let id = made.get(key);
    if (!id) made.set(key, (id = make(key)));
    return id;
  };
}

let latest: (BranchDay & { ids: TotalIds }) | undefined;

/** The same strings while the place stays the same, since looking up a newly joined one costs more than the sum. */
export function totalIdsOf(branchId: string, day: string): TotalIds {
  if (latest?.day !== day || latest.branchId !== branchId) {
    const place = { branchId, day };
    const ofProduct = remembered((productId) => productDayId(place, productId));
    const ofSeller = remembered((userId) => sellerDayId(place, userId));
    latest = { branchId, day, ids: { day: dayTotalsId(place), ofProduct, ofSeller } };
  }
  return latest.ids;
}
