export const LIMITS = {
  pushItems: 200,
  pushBytes: 4 * 1024 * 1024,
  lines: 100,
  /** Of a count sheet, or of a customer's own prices. */
  products: 500,
  moneyMinor: 1e13,
  qty: 1e8,
  name: 120,
  note: 1000,
  photoBytes: 10 * 1024 * 1024,
} as const;
