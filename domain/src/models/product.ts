export const UNITS = ['kg', 'piece'] as const;
export type Unit = (typeof UNITS)[number];

/** These are shown in each user's language. Any other category stays as it was typed. */
export const CATEGORIES = [
  'lamb',
  'goat',
  'beef',
  'camel',
  'poultry',
  'offal',
  'prepared',
  'grocery',
  'service',
] as const;

export interface Product {
  id: string;
  name: string;
  unit: Unit;
  priceMinor: number;
  lowStockQty: number;
  plu: string | null;
  category: string | null;
  barcode: string | null;
  /** False for a service. */
  stocked: boolean;
  /** Selling it takes this other product's stock, gram for gram, as kofta takes mince. */
  takesFromId: string | null;
  /** Null for the shop's rate. */
  vatPct: number | null;
  /** It only holds the animals of the lot with the same id, so that they are costed as any stock is. */
  isLot: boolean;
  archived: boolean;
  /** Some record names it, so it can be archived but not deleted. */
  used: boolean;
  /** A deleted row stays on the server, since an offline phone may still have sold it. */
  deleted: boolean;
}
