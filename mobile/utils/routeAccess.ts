import { can, type Actor, type Permission } from '@butcher/domain';

/** Route files, without their ending or `/index`. Every other route needs `manageBusiness`. */
const ROUTES: Partial<Record<Permission, string[]>> = {
  sell: [
    ...['(tabs)', '+not-found', 'queue', 'records/[id]'],
    ...['sales', 'sales/[id]', 'returns/create'],
    ...['shifts', 'shifts/[id]', 'shifts/close/[id]', 'shifts/entries/[id]'],
    ...['expenses', 'expenses/create', 'expenses/[id]'],
    ...['inventory', 'inventory/[id]', 'adjustments/[id]'],
    ...['customers', 'customers/create', 'customers/[id]'],
    ...['orders', 'orders/create', 'orders/[id]', 'orders/edit/[id]'],
    ...['settings', 'settings/phone', 'settings/approver', 'settings/delete-account'],
  ],
  handleStock: [
    ...['batches', 'batches/create', 'batches/[id]'],
    ...['lots', 'lots/create', 'lots/[id]', 'counts', 'counts/create', 'counts/[id]'],
    ...['van-loads', 'van-loads/create', 'van-loads/[id]', 'inventory/flow'],
    ...['conversions', 'conversions/create', 'conversions/[id]'],
    ...['purchases', 'purchases/create', 'purchases/[id]', 'inventory/opening'],
  ],
};

export function mayOpen(actor: Pick<Actor, 'role'>, route: string): boolean {
  const name = route.replace(/\/index$/, '');
  const needed = (Object.keys(ROUTES) as Permission[]).find((permission) => ROUTES[permission]?.includes(name));
  return can(actor, needed ?? 'manageBusiness');
}
