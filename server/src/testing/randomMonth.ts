import { addDays, roundToCashStep, type CommandType, type Payload, type PushItem } from '@butcher/domain';
import { productPayload, salePayload, testId } from '@butcher/domain/testing';
import fc from 'fast-check';
import type { ApiUser } from './apiUser';
import type { TestServer } from './testServer';

const FIRST_DAY = '2027-02-01';
const DAYS = 28;
const EVENTS_PER_SHIFT = 12;
const CASH_STEP_MINOR = 25;

export interface TradedMonth {
  owner: ApiUser;
  cashiers: ApiUser[];
  businessId: string;
  branchIds: string[];
  from: string;
  to: string;
  /** How many commands of each type were applied. */
  applied: Map<string, number>;
}

/** Two branches trade for a month with every kind of record, mistake and late arrival. A seed repeats it. */
export async function tradeRandomMonth(server: TestServer, seed: number): Promise<TradedMonth> {
  const dice = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 20_000 });
  const between = (least: number, most: number): number => least + ((dice.pop() ?? 0) % (most - least + 1));
  const oneOf = <Item>(items: readonly Item[]): Item => items[between(0, items.length - 1)] as Item;
  const lately = <Item>(items: Item[]): Item => oneOf(items.slice(-12));

  server.time = Date.parse(`${FIRST_DAY}T05:00:00Z`);
  const { owner, cashier, businessId, branchId: main } = await server.openShop();
  const { id: harbour } = await owner.run('branch.save', { id: testId(), name: 'Harbour' });
  const tills = [
    { branchId: main, toBranchId: harbour, cashier, sales: [] as Payload<'sale.record'>[] },
    { branchId: harbour, toBranchId: main, cashier: (await server.hire(owner, [harbour])).cashier, sales: [] },
  ];
  await owner.run('settings.update', { cashStepMinor: CASH_STEP_MINOR });
  const lamb = await owner.run('product.save', productPayload({ priceMinor: 4133 }));
  const mince = await owner.run('product.save', productPayload({ name: 'Mince', priceMinor: 2799 }));
  const head = await owner.run('product.save', productPayload({ name: 'Head', unit: 'piece', priceMinor: 1510 }));
  const party = { name: 'Hill Farm', openingBalanceMinor: 7700 };
  const { id: supplierId } = await owner.run('supplier.save', { id: testId(), ...party });
  const { id: customerId } = await owner.run('customer.save', { id: testId(), ...party, name: 'Corner Grill' });

  const applied = new Map<string, number>();
  const reversible: string[] = [];
  const batchIds: string[] = [];
  const earlierShiftIds = new Map<string, string>();

  // A random command may well be refused, which must leave the books as they were.
  async function send<Type extends CommandType>(
    by: ApiUser,
    type: Type,
    payload: Payload<Type>,
    overrides: Partial<PushItem> = { offline: between(0, 2) === 0 },
  ): Promise<void> {
    server.time += 60_000;
    const [result] = await by.push(by.item(type, payload, overrides));
    if (result?.status === 'applied') applied.set(type, (applied.get(type) ?? 0) + 1);
  }
  const idKeptIn = (ids: string[]): string => ids[ids.push(testId()) - 1] as string;
  const someGoods = (): { productId: string; qty: number } => {
    const { id, unit } = oneOf([lamb, mince, head]);
    return { productId: id, qty: unit === 'kg' ? between(1, 3000) : between(1, 2) };
  };

  async function workShift({ branchId, toBranchId, cashier, sales }: (typeof tills)[number]): Promise<void> {
    const shiftId = testId();
    const earlierShiftId = earlierShiftIds.get(branchId) ?? testId();
    earlierShiftIds.set(branchId, shiftId);
    const reason = 'As noted';
    const cash = (): { id: string; amountMinor: number } => ({
      id: idKeptIn(reversible),
      amountMinor: between(1, 4e3),
    });
    const method = (): 'cash' | 'card' => oneOf(['cash', 'cash', 'card']);

    function sell(id = shiftId, overrides?: Partial<PushItem>): Promise<void> {
      const paidBy = oneOf(['cash', 'cash', 'card', 'credit'] as const);
      const goods: Parameters<typeof salePayload>[1] = [
        [lamb, between(1, 2500), between(4000, 4133)],
        [mince, between(1, 2500)],
        [head, 1],
      ];
      const sale = { ...salePayload({ id, branchId }, goods.slice(between(0, 1), between(2, 3)), paidBy), customerId };
      const dueMinor = sale.tenders[0]?.amountMinor ?? 0;
      const amountMinor = paidBy === 'cash' ? roundToCashStep(dueMinor, CASH_STEP_MINOR) : dueMinor;
      sales.push({ ...sale, tenders: [{ method: paidBy, amountMinor }], roundingMinor: amountMinor - dueMinor });
      return send(cashier, 'sale.record', sales.at(-1) ?? sale, overrides);
    }

    function giveBack(): Promise<void> {
      const sale = lately(sales);
      const lines = sale.lines.map(({ id, qty }) => ({
        saleLineId: id,
        qty: oneOf([qty, between(1, qty)]),
        restock: between(0, 1) === 0,
      }));
      const refundBy = oneOf(['cash', 'card', 'credit'] as const);
      return send(cashier, 'sale.return', { id: testId(), saleId: sale.id, shiftId, lines, method: refundBy, reason });
    }

    function slaughter(correction: { replacesId?: string; voidReason?: string } = {}): Promise<void> {
      const weights = { headCount: 1, liveWeightG: between(40_000, 50_000), carcassWeightG: between(20_000, 26_000) };
      const cuts = [
        { productId: lamb.id, weightG: between(5000, 10_000) },
        { productId: mince.id, weightG: between(5000, 10_000) },
        { productId: head.id, weightG: 2000, pieces: 6, byProduct: true },
      ];
      const batch = { id: idKeptIn(batchIds), branchId, supplierId, animalType: 'sheep' as const, ...weights, cuts };
      return send(owner, 'batch.record', { ...batch, ...correction, costMinor: between(30_000, 60_000) });
    }

    function buy(): Promise<void> {
      const lines = [someGoods(), someGoods()].map((goods) => ({ ...goods, costMinor: between(0, 9000) }));
      const seller = oneOf([supplierId, null]);
      return send(owner, 'purchase.record', { id: idKeptIn(reversible), branchId, supplierId: seller, lines });
    }

    function convert(): Promise<void> {
      const goods = { inputs: [someGoods()], outputs: [someGoods()] };
      return send(owner, 'stock.convert', { id: idKeptIn(reversible), branchId, ...goods });
    }

    const stock = (): Payload<'stock.waste'> => ({ id: testId(), branchId, ...someGoods(), reason });
    const yesterday = (): Partial<PushItem> => ({ offline: true, at: new Date(server.time - 8e7).toISOString() });
    const anyDrawer = (): string | null => oneOf([shiftId, earlierShiftId, null]);
    const events = [
      ...Array.from({ length: 6 }, () => sell),
      () => sell(oneOf([earlierShiftId, earlierShiftId, testId()]), yesterday()),
      giveBack,
      slaughter,
      () => slaughter({ replacesId: lately(batchIds), voidReason: reason }),
      buy,
      convert,
      () => send(cashier, 'sale.void', { id: lately(sales).id, reason }),
      () => send(owner, 'batch.void', { id: oneOf([lately(batchIds), testId()]), reason }),
      () => send(cashier, 'stock.waste', stock(), oneOf([{}, yesterday()])),
      () => send(owner, 'stock.count', { ...stock(), qty: between(-900, 900), productId: oneOf([lamb, mince]).id }),
      () => send(owner, 'stock.transfer', { ...stock(), toBranchId }),
      () => send(cashier, 'expense.record', { ...cash(), branchId, shiftId, category: 'Ice' }),
      () => send(owner, 'expense.record', { ...cash(), branchId, shiftId: anyDrawer(), category: 'Rent' }),
      () => send(oneOf([cashier, owner]), 'customer.repay', { ...cash(), customerId, shiftId, method: method() }),
      () => send(owner, 'supplier.pay', { ...cash(), supplierId, shiftId: anyDrawer(), method: method(), date: from }),
      () => send(cashier, 'drawer.move', { ...cash(), shiftId, direction: oneOf(['in', 'out'] as const), reason }),
      () => send(owner, 'entry.reverse', { id: testId(), refId: lately(reversible), reason }),
    ];

    // Offline, so that it also closes a shift that was left open.
    await send(cashier, 'shift.open', { id: shiftId, branchId, openingFloatMinor: 10_000 }, { offline: true });
    if (sales.length === 0) for (const first of [slaughter, buy, sell]) await first();
    for (let count = 0; count < EVENTS_PER_SHIFT; count += 1) await oneOf(events)();
    const id = oneOf([shiftId, shiftId, shiftId, earlierShiftId]);
    await send(cashier, 'shift.close', { id, countedCashMinor: between(5000, 40_000), closeNote: reason });
  }

  const [from, to] = [FIRST_DAY, addDays(FIRST_DAY, DAYS - 1)];
  for (let day = from; day <= to; day = addDays(day, 1)) {
    server.time = Math.max(server.time, Date.parse(`${day}T05:00:00Z`));
    for (const till of tills) await workShift(till);
  }
  const cashiers = tills.map((till) => till.cashier);
  return { owner, cashiers, businessId, branchIds: [main, harbour], from, to, applied };
}
