import { productPayload, salePayload } from '@butcher/domain/testing';
import { randomUUID as newId } from 'node:crypto';
import { readdirSync } from 'node:fs';
import type { ApiUser } from '../../server/src/testing/apiUser';

export const LONG_NAME = 'Slow-roast shoulder of milk-fed lamb كتف خروف رضيع بلدي للتحمير';

/** The id that stands for `[id]` under each folder of routes. */
export type SampleIds = Record<string, string>;

/** Gives a shop one record of every kind, with long names and large amounts. `seller` runs its shifts. */
export async function fillShop(owner: ApiUser, branchId: string, seller = owner): Promise<SampleIds> {
  const other = await owner.run('branch.save', {
    id: newId(),
    name: 'فرع سوق الجملة المركزي Central Wholesale Market',
  });
  const lamb = await owner.run(
    'product.save',
    productPayload({ name: LONG_NAME, priceMinor: 98_765_400, plu: '12345' }),
  );
  const mince = await owner.run('product.save', productPayload({ name: 'لحم مفروم', lowStockQty: 5000 }));
  const party = { name: 'The Northern Highlands Livestock Cooperative مؤسسة المرتفعات', phone: '0501234567' };
  const supplier = await owner.run('supplier.save', { id: newId(), ...party });
  const customer = await owner.run('customer.save', { id: newId(), ...party });
  const here = (): { id: string; branchId: string } => ({ id: newId(), branchId });

  const batch = await owner.run('batch.record', {
    ...here(),
    supplierId: supplier.id,
    animalType: 'cattle',
    headCount: 12,
    liveWeightG: 6_000_000,
    carcassWeightG: 3_000_000,
    costMinor: 123_456_789_000,
    cuts: [{ productId: lamb.id, weightG: 2_500_500 }],
    notes: LONG_NAME,
  });
  const goods = { productId: mince.id, qty: 2000 };
  const purchase = await owner.run('purchase.record', {
    ...here(),
    supplierId: supplier.id,
    lines: [{ ...goods, costMinor: 5000 }],
  });
  const conversion = await owner.run('stock.convert', {
    ...here(),
    inputs: [{ productId: lamb.id, qty: 2000 }],
    outputs: [goods],
  });
  const waste = await seller.run('stock.waste', { ...here(), productId: lamb.id, qty: 400_000, reason: LONG_NAME });

  const earlier = await seller.run('shift.open', { ...here(), openingFloatMinor: 500_000_000 });
  await seller.run('shift.close', { id: earlier.id, countedCashMinor: 376_543_211, closeNote: LONG_NAME });
  const shift = await seller.run('shift.open', { ...here(), openingFloatMinor: 500_000_000 });
  const sale = await seller.run(
    'sale.record',
    salePayload(shift, [
      [lamb, 123_456],
      [mince, 500],
    ]),
  );
  await seller.run('sale.record', { ...salePayload(shift, [[lamb, 20_000]], 'credit'), customerId: customer.id });
  const expense = await seller.run('expense.record', {
    ...here(),
    shiftId: shift.id,
    category: LONG_NAME,
    amountMinor: 123_456_789,
  });

  const lot = await owner.run('livestock.buy', {
    ...here(),
    supplierId: supplier.id,
    animalType: 'camel',
    headCount: 400,
    liveWeightG: 96_000_000,
    costMinor: 123_456_789_000,
  });
  const count = await owner.run('stock.take', { ...here(), lines: [{ productId: lamb.id, countedQty: 1_234_567 }] });
  const load = await owner.run('stock.send', {
    ...here(),
    toBranchId: other.id,
    lines: [{ productId: lamb.id, qty: 123_456 }],
    reason: LONG_NAME,
  });
  const order = await seller.run('order.save', {
    ...here(),
    customerId: customer.id,
    dueDay: new Date().toISOString().slice(0, 10),
    lines: [{ productId: lamb.id, qty: 123_456 }],
    note: LONG_NAME,
  });
  await seller.run('order.deposit', {
    id: newId(),
    orderId: order.id,
    amountMinor: 123_456_789,
    method: 'cash',
    shiftId: shift.id,
  });
  await owner.post('/backups', {});

  const records = {
    products: lamb,
    inventory: lamb,
    suppliers: supplier,
    customers: customer,
    batches: batch,
    records: waste,
    purchases: purchase,
    conversions: conversion,
    adjustments: waste,
    shifts: shift,
    sales: sale,
    expenses: expense,
    lots: lot,
    counts: count,
    'van-loads': load,
    orders: order,
  };
  return Object.fromEntries(Object.entries(records).map(([folder, { id }]) => [folder, id]));
}

/** Every route of the signed-in app, read from its folder so that a new one cannot be missed. */
export function appRoutes(appFolder: string): string[] {
  return readdirSync(appFolder, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !/_layout|\+|sign-in|setup|people|new-pin/.test(file))
    .map((file) => `/${file.replace(/\(\w+\)\/|(\/?index)?\.tsx$/g, '')}`)
    .sort();
}

export function withSampleId(route: string, ids: SampleIds): string {
  const id = ids[route.split('/')[1] ?? ''];
  if (route.includes('[id]') && !id) throw new Error(`fillShop has no record for ${route}`);
  return route.replace('[id]', id ?? '');
}
