import type { CommandType, Payload, PushItem } from '@butcher/domain';
import { productPayload, salePayload, testId, type NewProduct } from '@butcher/domain/testing';
import type { ApiUser } from './apiUser';
import type { TestServer } from './testServer';

type Product = NewProduct;
type Batch = Payload<'batch.record'>;
const reason = 'Put right';

/** One branch of a shop, in whole kilograms and whole units of money. Each deed takes a minute. */
class CaseBranch {
  id = '';
  private shiftId = '';

  constructor(
    private readonly server: TestServer,
    private readonly owner: ApiUser,
    private readonly supplierId: string,
    private readonly name: string,
  ) {}

  async open(): Promise<this> {
    this.id = (await this.run('branch.save', { id: testId(), name: this.name })).id;
    this.shiftId = (await this.run('shift.open', { id: testId(), branchId: this.id, openingFloatMinor: 0 })).id;
    return this;
  }

  neighbour(): Promise<CaseBranch> {
    return new CaseBranch(this.server, this.owner, this.supplierId, `${this.name} North`).open();
  }

  run<Type extends CommandType, Given extends Payload<Type>>(
    type: Type,
    payload: Given,
    how?: Partial<PushItem>,
  ): Promise<Given> {
    this.server.time += 60_000;
    return this.owner.run(type, payload, how);
  }

  product(name: string, price: number, unit: Product['unit'] = 'kg'): Promise<Product> {
    return this.run('product.save', productPayload({ name, priceMinor: price * 100, unit }));
  }

  batch(cost: number, cuts: [Product, number][], rest?: Partial<Batch>, how?: Partial<PushItem>): Promise<Batch> {
    const animal = { animalType: 'cattle', headCount: 1, liveWeightG: 200_000, carcassWeightG: 120_000 } as const;
    const weighed = cuts.map(([{ id }, kg]) => ({ productId: id, weightG: kg * 1000 }));
    const bought = { id: testId(), branchId: this.id, supplierId: this.supplierId, costMinor: cost * 100 };
    return this.run('batch.record', { ...bought, ...animal, cuts: weighed, ...rest }, how);
  }

  correct(batch: Batch, changes: Partial<Batch>): Promise<Batch> {
    return this.run('batch.record', { ...batch, ...changes, id: testId(), replacesId: batch.id, voidReason: reason });
  }

  buy({ id: productId }: Product, qty: number, cost: number): Promise<Payload<'purchase.record'>> {
    return this.run('purchase.record', {
      id: testId(),
      branchId: this.id,
      lines: [{ productId, qty, costMinor: cost * 100 }],
    });
  }

  /** Offline, so that it is booked whatever the stock. */
  sell(product: Product, qty: number): Promise<Payload<'sale.record'>> {
    const sale = salePayload({ id: this.shiftId, branchId: this.id }, [[product, qty]]);
    return this.run('sale.record', sale, { offline: true });
  }

  count({ id: productId }: Product, differenceKg: number): Promise<unknown> {
    return this.run('stock.count', { id: testId(), branchId: this.id, productId, qty: differenceKg * 1000, reason });
  }

  now(): string {
    return new Date(this.server.time).toISOString();
  }
}

export interface WorkedCase {
  name: string;
  enter(branch: CaseBranch): Promise<unknown>;
  /** Quantity and value in minor units, by the product's name, after the neighbour's if it is there. */
  stock: Record<string, [qty: number, valueMinor: number]>;
  cogsMinor: number;
  netProfitMinor: number;
}

/** Untidy histories and their true figures. They use only what the first release could be sent. */
export const WORKED_CASES: WorkedCase[] = [
  {
    name: '10 kg is sold, then the batch is typed in',
    async enter(branch) {
      const leg = await branch.product('Leg', 40);
      await branch.sell(leg, 10_000);
      await branch.batch(500, [[leg, 20]]);
    },
    stock: { Leg: [10_000, 25_000] },
    cogsMinor: 25_000,
    netProfitMinor: 15_000,
  },
  {
    name: 'A batch is typed as 10,000 for 1,000, sold out, then corrected',
    async enter(branch) {
      const leg = await branch.product('Leg', 60);
      const wrong = await branch.batch(10_000, [[leg, 20]]);
      await branch.sell(leg, 20_000);
      await branch.correct(wrong, { costMinor: 100_000 });
    },
    stock: { Leg: [0, 0] },
    cogsMinor: 100_000,
    netProfitMinor: 20_000,
  },
  {
    name: 'A sold-out batch is corrected from 600 to 610',
    async enter(branch) {
      const leg = await branch.product('Leg', 90);
      const first = await branch.batch(600, [[leg, 20]]);
      await branch.sell(leg, 20_000);
      await branch.batch(800, [[leg, 10]]);
      await branch.correct(first, { costMinor: 61_000 });
    },
    stock: { Leg: [10_000, 80_000] },
    cogsMinor: 61_000,
    netProfitMinor: 119_000,
  },
  {
    name: 'The second of three batches is corrected by 1.00',
    async enter(branch) {
      const leg = await branch.product('Leg', 90);
      await branch.batch(900, [[leg, 30]]);
      const second = await branch.batch(800, [[leg, 20]]);
      await branch.batch(500, [[leg, 10]]);
      await branch.correct(second, { costMinor: 80_100 });
    },
    stock: { Leg: [60_000, 220_100] },
    cogsMinor: 0,
    netProfitMinor: 0,
  },
  {
    name: 'The second of three purchases is reversed',
    async enter(branch) {
      const egg = await branch.product('Egg', 9, 'piece');
      await branch.buy(egg, 100, 200);
      const second = await branch.buy(egg, 10, 30);
      await branch.buy(egg, 5, 25);
      await branch.run('entry.reverse', { id: testId(), refId: second.id, reason });
    },
    stock: { Egg: [105, 22_500] },
    cogsMinor: 0,
    netProfitMinor: 0,
  },
  {
    name: 'Trim typed as 6,000 for 600 is minced and sent on, then corrected',
    async enter(branch) {
      const [trim, mince] = [await branch.product('Trim', 35), await branch.product('Mince', 45)];
      const wrong = await branch.batch(6000, [[trim, 20]]);
      const sides = { inputs: [{ productId: trim.id, qty: 10_000 }], outputs: [{ productId: mince.id, qty: 9500 }] };
      await branch.run('stock.convert', { id: testId(), branchId: branch.id, ...sides });
      const van = { branchId: branch.id, toBranchId: (await branch.neighbour()).id, productId: trim.id, qty: 5000 };
      await branch.run('stock.transfer', { id: testId(), ...van, reason });
      await branch.correct(wrong, { costMinor: 60_000 });
    },
    stock: { Trim: [5000, 15_000], Mince: [9500, 30_000], 'North Trim': [5000, 15_000] },
    cogsMinor: 0,
    netProfitMinor: 0,
  },
  {
    name: '25 kg is typed for 15, counted as 15, then corrected',
    async enter(branch) {
      const leg = await branch.product('Leg', 60);
      const wrong = await branch.batch(600, [[leg, 25]]);
      await branch.count(leg, -10);
      await branch.correct(wrong, { cuts: [{ productId: leg.id, weightG: 15_000 }] });
    },
    stock: { Leg: [15_000, 60_000] },
    cogsMinor: 0,
    netProfitMinor: 0,
  },
  {
    name: '50 kg saved offline arrives after a count that included it',
    async enter(branch) {
      const leg = await branch.product('Leg', 60);
      await branch.batch(300, [[leg, 10]]);
      const savedAt = branch.now();
      await branch.count(leg, 50);
      await branch.batch(2000, [[leg, 50]], {}, { offline: true, at: savedAt });
    },
    stock: { Leg: [60_000, 230_000] },
    cogsMinor: 0,
    netProfitMinor: 0,
  },
  {
    name: 'A sale rung by mistake is voided after a count',
    async enter(branch) {
      const leg = await branch.product('Leg', 60);
      await branch.batch(600, [[leg, 20]]);
      const { id } = await branch.sell(leg, 5000);
      await branch.count(leg, 5);
      await branch.run('sale.void', { id, reason });
    },
    stock: { Leg: [20_000, 60_000] },
    cogsMinor: 0,
    netProfitMinor: 0,
  },
  {
    name: "A price is raised, then only the batch's note is corrected",
    async enter(branch) {
      const [leg, rib] = [await branch.product('Leg', 40), await branch.product('Rib', 50)];
      const batch = await branch.batch(900, [
        [leg, 10],
        [rib, 10],
      ]);
      await branch.run('product.save', { ...rib, priceMinor: 8000 });
      await branch.correct(batch, { notes: 'From the hill farm' });
    },
    stock: { Leg: [10_000, 40_000], Rib: [10_000, 50_000] },
    cogsMinor: 0,
    netProfitMinor: 0,
  },
  {
    name: '2 go out with no stock, then 20 come in at 3.30',
    async enter(branch) {
      const egg = await branch.product('Egg', 5, 'piece');
      await branch.sell(egg, 2);
      await branch.buy(egg, 20, 66);
    },
    stock: { Egg: [18, 5940] },
    cogsMinor: 660,
    netProfitMinor: 340,
  },
];

/** One business, with a branch named after each case. */
export async function enterWorkedCases(server: TestServer): Promise<ApiUser> {
  const owner = await server.signIn('owner@example.com');
  await owner.setUpBusiness();
  const { id: supplierId } = await owner.run('supplier.save', { id: testId(), name: 'Hill Farm' });
  for (const { name, enter } of WORKED_CASES) await enter(await new CaseBranch(server, owner, supplierId, name).open());
  return owner;
}
