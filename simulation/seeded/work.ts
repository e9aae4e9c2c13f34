import {
  amountFor,
  approve,
  can,
  DAY_MS,
  lowestAllowedPrice,
  roundToCashStep,
  splitRefund,
  sumBy,
  worksIn,
  type Payload,
  type Shift,
} from '@butcher/domain';
import type { Phone } from '../world/phone';
import type { World } from '../world/world';

type Product = World['products'][number];

/** Something a person may do, and how often. It returns nothing if their screen gives no occasion for it. */
type Job = [weight: number, start: () => Promise<unknown> | undefined];

function basket({ dice, customerId, approver }: World, phone: Phone, shift: Shift): Payload<'sale.record'> {
  const { maxDiscountPct = 0, cashStepMinor = 1 } = phone.rows('settings')[0] ?? {};
  const needsApproval = dice.chance(0.1);
  const lines = Array.from({ length: dice.pick([1, 1, 2]) }, () => {
    const { id: productId, unit, priceMinor } = dice.pick(phone.rows('products'));
    const qty = unit === 'kg' ? dice.around(1500, 0.9) : dice.pick([1, 2, 3]);
    const unitPriceMinor = dice.chance(0.3)
      ? lowestAllowedPrice(priceMinor, needsApproval ? 30 : maxDiscountPct)
      : priceMinor;
    const amountMinor = amountFor(qty, unitPriceMinor, unit);
    return { id: dice.id(), productId, qty, unitPriceMinor, listPriceMinor: priceMinor, amountMinor };
  });
  const method = dice.pick(['cash', 'cash', 'card', 'credit'] as const);
  const dueMinor = sumBy(lines, (line) => line.amountMinor);
  const amountMinor = method === 'cash' ? roundToCashStep(dueMinor, cashStepMinor) : dueMinor;
  const id = dice.id();
  return {
    id,
    approval: needsApproval ? approve(approver, { id, sellerId: shift.cashierId, lines }) : null,
    branchId: shift.branchId,
    shiftId: shift.id,
    lines,
    tenders: [{ method, amountMinor }],
    roundingMinor: amountMinor - dueMinor,
    customerId: method === 'credit' ? customerId : null,
  };
}

function tillJobs(world: World, phone: Phone, shift: Shift): Job[] {
  const { dice, customerId } = world;
  const { id: shiftId, branchId } = shift;
  const id = dice.id();
  const amountMinor = dice.around(2000, 0.9);
  const reason = 'Because';
  const sales = phone.rows('sales').filter((sale) => sale.branchId === branchId && sale.status === 'completed');
  const sale = sales.length > 0 ? dice.pick(sales) : undefined;
  const lines =
    sale?.lines.map((line) => ({ saleLineId: line.id, qty: Math.ceil(line.qty / 2), restock: dice.chance(0.5) })) ?? [];
  const productId = dice.pick(world.products).id;
  const owedMinor = phone.rows('customers').find((customer) => customer.id === sale?.customerId)?.balanceMinor ?? 0;
  const refunds =
    sale && splitRefund(sale, lines, { owedMinor, cashStepMinor: phone.rows('settings')[0]?.cashStepMinor ?? 1 });
  return [
    [12, () => phone.save('sale.record', basket(world, phone, shift))],
    [2, () => sale && phone.save('sale.void', { id: sale.id, reason })],
    [2, () => sale && phone.save('sale.return', { id, saleId: sale.id, shiftId, lines, refunds, reason })],
    [1, () => phone.save('customer.repay', { id, customerId, amountMinor, method: 'cash', shiftId })],
    [1, () => phone.save('expense.record', { id, branchId, shiftId, category: 'Ice', amountMinor })],
    [1, () => phone.save('drawer.move', { id, shiftId, direction: 'out', amountMinor, reason })],
    [1, () => phone.save('stock.waste', { id, branchId, productId, qty: 2, reason })],
    [1, () => phone.save('shift.close', { id: shiftId, countedCashMinor: amountMinor, closeNote: reason })],
    [phone.sharers.length > 1 ? 2 : 0, () => handOver(world, phone, shift)],
  ];
}

/** The close and the opening go into two people's queues, and reach the server in any order. */
async function handOver({ dice }: World, phone: Phone, { id, branchId }: Shift): Promise<void> {
  const nextShiftId = dice.id();
  const closed = await phone.save('shift.close', {
    id,
    countedCashMinor: 9000,
    toSafeMinor: 4000,
    nextShiftId,
    closeNote: 'Handed over',
  });
  const next = phone.sharers.find((sharer) => sharer !== phone && sharer.engine && !sharer.busy);
  const openingFloatMinor = dice.pick([5000, 4500]);
  if (closed.ok) await next?.save('shift.open', { id: nextShiftId, branchId, openingFloatMinor, previousShiftId: id });
}

/** Goods move one way only, from lamb to mince and from the first branch to the second, as the cost model needs. */
function stockJobs({ clock, dice, branchIds, supplierId, products }: World, phone: Phone): Job[] {
  const [lamb, , mince] = products as [Product, Product, Product];
  const [main, market] = branchIds as [string, string];
  const { id: productId, unit } = dice.pick(products);
  const qty = unit === 'kg' ? dice.around(3000, 0.5) : dice.pick([2, 4]);
  const agoMs = dice.pick([0, 0, 5000, 40_000, DAY_MS]);
  const happenedAt = agoMs ? new Date(clock.now - agoMs).toISOString() : undefined;
  const record = { id: dice.id(), branchId: dice.pick(branchIds), happenedAt };
  const costMinor = dice.around(9000, 0.5);
  const reason = 'Because';
  const animal = { animalType: 'goat', headCount: 1, liveWeightG: 12_000, carcassWeightG: 7000 } as const;
  const batch = {
    ...record,
    ...animal,
    supplierId,
    costMinor,
    cuts: [{ productId: lamb.id, weightG: dice.around(4000, 0.5) }],
  };
  const sides = { inputs: [{ productId: lamb.id, qty: 2000 }], outputs: [{ productId: mince.id, qty: 1900 }] };
  const standing = (...rows: { id: string; voidReason: string | null }[]): string | undefined =>
    dice.pick([...rows.filter(({ voidReason }) => !voidReason), undefined].map((row) => ({ row }))).row?.id;
  const replacesId = standing(...phone.rows('batches'));
  const refId = standing(...phone.rows('purchases'), ...phone.rows('conversions'), ...phone.rows('adjustments'));
  const when = (id: string | undefined, start: (id: string) => Promise<unknown>) => () => (id ? start(id) : undefined);
  return [
    [2, () => phone.save('purchase.record', { ...record, supplierId, lines: [{ productId, qty, costMinor }] })],
    [3, () => phone.save('batch.record', batch)],
    [4, when(replacesId, () => phone.save('batch.record', { ...batch, replacesId, voidReason: reason }))],
    [1, when(replacesId, (id) => phone.save('batch.void', { id, reason }))],
    [2, when(refId, (id) => phone.save('entry.reverse', { id: record.id, refId: id, reason }))],
    [2, () => phone.save('stock.convert', { ...record, ...sides })],
    [2, () => phone.save('stock.transfer', { ...record, branchId: main, toBranchId: market, productId, qty, reason })],
    [
      2,
      () => phone.save('stock.count', { id: record.id, branchId: record.branchId, productId, countedQty: qty, reason }),
    ],
  ];
}

function ownerJobs({ dice, products }: World, phone: Phone): Job[] {
  const product = dice.pick(products);
  const othersShift = phone.rows('shifts').find(({ status }) => status === 'open');
  const [rejection] = phone.rows('rejections');
  const action = dice.pick(['retry', 'discard'] as const);
  return [
    [4, () => phone.save('product.save', { ...product, priceMinor: dice.around(product.priceMinor, 0.2) })],
    [2, () => phone.save('settings.update', { maxDiscountPct: dice.pick([0, 10]), cashStepMinor: dice.pick([1, 25]) })],
    [1, () => othersShift && phone.save('shift.close', { id: othersShift.id, countedCashMinor: 0, closeNote: 'Left' })],
    [
      rejection ? 40 : 0,
      () => rejection && phone.save('rejection.resolve', { rejectedClientId: rejection.id, action, note: 'Seen' }),
    ],
  ];
}

/** Starts whatever this person would do next, going by their own screen. */
export function doSomething(world: World, phone: Phone): void {
  const { dice } = world;
  const actor = phone.state?.actor;
  const branches = phone.rows('branches').filter(({ id }) => actor && worksIn(actor, id));
  if (!actor || !phone.engine || phone.busy || branches.length === 0) return;

  const shift = phone.rows('shifts').find(({ status, cashierId }) => status === 'open' && cashierId === actor.userId);
  const opening = { id: dice.id(), branchId: dice.pick(branches).id, openingFloatMinor: 10_000 };
  const jobs: Job[] = [
    ...(shift ? tillJobs(world, phone, shift) : [[8, () => phone.save('shift.open', opening)] satisfies Job]),
    ...(can(actor, 'review') ? ownerJobs(world, phone) : []),
    ...(can(actor, 'handleStock') ? stockJobs(world, phone) : []),
  ];
  const [, start] = dice.pick(jobs, ([weight]) => weight);
  void start();
}
