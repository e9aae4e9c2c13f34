export const UNITS = ['kg', 'piece'] as const;
export type Unit = (typeof UNITS)[number];

export interface Product {
  id: string;
  name: string;
  unit: Unit;
  priceMinor: number;
  lowStockQty: number;
  plu: string | null;
  archived: boolean;
  /** Some record names it, so it can be archived but not deleted. */
  used: boolean;
  /** A deleted row stays on the server, since an offline phone may still have sold it. */
  deleted: boolean;
}
