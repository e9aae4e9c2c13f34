import type { CommandType, Payload } from '@butcher/domain';
import { productPayload, salePayload, testId, type NewProduct } from '@butcher/domain/testing';
import type { ApiUser } from './apiUser';
import type { TestServer } from './testServer';

export const CALLERS = [
  'owner',
  'manager',
  'cashier',
  'otherBranchManager',
  'otherBranchCashier',
  'removedMember',
  'otherBusiness',
  'nobody',
] as const;
export type CallerKind = (typeof CALLERS)[number];

/** A shop with one record of each kind, by id, and every kind of person who might ask for them. */
export interface StaffedShop {
  callers: Record<CallerKind, ApiUser>;
  businessId: string;
  branchId: string;
  otherBranchId: string;
  memberId: string;
  lamb: NewProduct;
  ids: Record<
    | 'spareProduct'
    | 'supplier'
    | 'customer'
    | 'batch'
    | 'purchase'
    | 'conversion'
    | 'correction'
    | 'codeMember'
    | 'lot'
    | 'take'
    | 'vanLoad'
    | 'order'
    | 'deposit'
    | 'managerShift'
    | 'ownerShift'
    | 'shift'
    | 'sale'
    | 'saleLine'
    | 'return'
    | 'expense'
    | 'waste'
    | 'movement'
    | 'alert'
    | 'rejection',
    string
  >;
}

/** The shift and the records in it are the cashier's. */
export async function openStaffedShop(server: TestServer): Promise<StaffedShop> {
  // Past the window in which one network address gets only so many sign-in codes.
  server.time += 16 * 60_000;
  const { owner, cashier, businessId, branchId, memberId } = await server.openShop();
  const { id: otherBranchId } = await owner.run('branch.save', { id: testId(), name: 'Harbour' });
  const { cashier: manager } = await server.hire(owner, [branchId], 'manager');
  const leaver = await server.hire(owner, [branchId]);
  await owner.run('member.remove', { id: leaver.memberId });
  const otherBusiness = await server.signIn(`${testId()}@example.com`);
  await otherBusiness.setUpBusiness();

  async function make<Type extends CommandType>(by: ApiUser, type: Type, payload: object): Promise<string> {
    const id = testId();
    await by.run(type, { branchId, reason: 'As noted', ...payload, id } as unknown as Payload<Type>);
    return id;
  }

  const lamb = await owner.run('product.save', productPayload());
  const kilo = { productId: lamb.id, qty: 1000 };
  const supplier = await make(owner, 'supplier.save', { name: 'Hill Farm' });
  const weights = { headCount: 1, liveWeightG: 100_000, carcassWeightG: 50_000 };
  const cuts = [{ productId: lamb.id, weightG: 40_000 }];
  const animal = { supplierId: supplier, animalType: 'sheep', costMinor: 90_000 };
  const batch = await make(owner, 'batch.record', { ...animal, ...weights, cuts });
  const shift = await make(cashier, 'shift.open', { openingFloatMinor: 10_000 });
  const sell = (): Promise<Payload<'sale.record'>> =>
    cashier.run('sale.record', salePayload({ id: shift, branchId }, [[lamb, 1000]]));
  const [sale, returned] = [await sell(), await sell()];
  const lines = [{ saleLineId: returned.lines[0]?.id, qty: 500, restock: true }];
  const rejected = cashier.item('sale.void', { id: testId(), reason: 'No such sale' }, { offline: true });
  await cashier.push(rejected);

  const customer = await make(owner, 'customer.save', { name: 'Corner Grill', openingBalanceMinor: -5000 });
  const order = await make(cashier, 'order.save', { customerId: customer, dueDay: '2027-01-09', lines: [kilo] });

  const ids = {
    spareProduct: await make(owner, 'product.save', productPayload({ name: 'Liver' })),
    supplier,
    customer,
    order,
    deposit: await make(cashier, 'order.deposit', { orderId: order, shiftId: shift, amountMinor: 500, method: 'card' }),
    lot: await make(owner, 'livestock.buy', { ...animal, ...weights }),
    take: await make(owner, 'stock.take', { lines: [{ productId: lamb.id, countedQty: 38_000 }] }),
    vanLoad: await make(owner, 'stock.send', { toBranchId: otherBranchId, lines: [kilo] }),
    batch,
    purchase: await make(owner, 'purchase.record', { supplierId: supplier, lines: [{ ...kilo, costMinor: 2500 }] }),
    conversion: await make(owner, 'stock.convert', { inputs: [kilo], outputs: [kilo] }),
    correction: await make(owner, 'purchase.record', {
      lines: [{ ...kilo, costMinor: 2500 }],
      happenedAt: '2027-01-01T08:00:00Z',
    }),
    ownerShift: await make(owner, 'shift.open', { openingFloatMinor: 0 }),
    managerShift: await make(manager, 'shift.open', { openingFloatMinor: 0 }),
    codeMember: await make(owner, 'member.invite', { name: 'Sami', branchIds: [branchId] }),
    shift,
    sale: sale.id,
    saleLine: sale.lines[0]?.id ?? '',
    return: await make(cashier, 'sale.return', { saleId: returned.id, shiftId: shift, lines, method: 'cash' }),
    expense: await make(cashier, 'expense.record', { shiftId: shift, category: 'Ice', amountMinor: 300 }),
    waste: await make(cashier, 'stock.waste', kilo),
    movement: (await cashier.get<{ data: { id: string }[] }>('/movements')).body.data[0]?.id ?? '',
    alert: `${batch}:lowYield`,
    rejection: rejected.clientId,
  };
  const callers = {
    owner,
    manager,
    cashier,
    otherBranchManager: (await server.hire(owner, [otherBranchId], 'manager')).cashier,
    otherBranchCashier: (await server.hire(owner, [otherBranchId])).cashier,
    removedMember: leaver.cashier,
    otherBusiness,
    nobody: server.client(),
  };
  return { callers, businessId, branchId, otherBranchId, memberId, lamb, ids };
}
