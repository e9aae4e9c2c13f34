/** Route files, without their ending or `/index`. Every other route is the owner's. */
const CASHIER_ROUTES = new Set([
  '(tabs)',
  '+not-found',
  'queue',
  'sales',
  'sales/[id]',
  'returns/create',
  'shifts',
  'shifts/[id]',
  'shifts/close/[id]',
  'shifts/entries/[id]',
  'expenses',
  'expenses/create',
  'expenses/[id]',
  'inventory',
  'inventory/[id]',
  'adjustments/[id]',
  'records/[id]',
  'customers',
  'customers/create',
  'customers/[id]',
  'settings',
  'settings/delete-account',
]);

export function cashierMayOpen(route: string): boolean {
  return CASHIER_ROUTES.has(route.replace(/\/index$/, ''));
}
