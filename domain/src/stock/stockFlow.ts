import type { MovementKind, StockLevel } from '../models';

export const FLOW_COLUMNS = ['opening', 'in', 'sold', 'wasted', 'moved', 'missing', 'closing'] as const;

/** Opening + in − sold − wasted − moved − missing = closing, in grams or pieces. A count's gain is less missing. */
export type StockFlow = { productId: string } & Record<(typeof FLOW_COLUMNS)[number], number>;

const GOES_TO: Partial<Record<MovementKind, 'sold' | 'wasted' | 'moved' | 'missing'>> = {
  sale: 'sold',
  return: 'sold',
  waste: 'wasted',
  transferOut: 'moved',
  convertOut: 'moved',
  slaughter: 'moved',
  count: 'missing',
};

/** The sum of a product's standing movements of one kind, within the period or after it. */
export interface MovedSum {
  productId: string;
  kind: MovementKind;
  isLater: boolean;
  qty: number;
}

/** Reckoned back from the stock now, so that a recent period costs the same in an old shop. Idle products are left out. */
export function stockFlows(levels: Pick<StockLevel, 'productId' | 'qty'>[], sums: MovedSum[]): StockFlow[] {
  const flows = new Map(
    levels.map(({ productId, qty }): [string, StockFlow] => [
      productId,
      { productId, opening: qty, in: 0, sold: 0, wasted: 0, moved: 0, missing: 0, closing: qty },
    ]),
  );
  for (const { productId, kind, isLater, qty } of sums) {
    const flow = flows.get(productId);
    if (!flow) continue;
    const column = GOES_TO[kind];
    flow.opening -= qty;
    if (isLater) flow.closing -= qty;
    else if (column) flow[column] -= qty;
    else flow.in += qty;
  }
  return [...flows.values()].filter((flow) => FLOW_COLUMNS.some((column) => flow[column] !== 0));
}
