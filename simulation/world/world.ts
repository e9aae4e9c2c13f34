import type { Approver, Collection, Payload, Rows } from '@butcher/domain';
import type { NewProduct } from '@butcher/domain/testing';
import { Dice } from '../../bench/shop/dice';
import { signIn } from '../../server/src/auth/signIn';
import { findRows } from '../../server/src/db/bookRows';
import type { ApiUser, TestServer } from '../../server/src/testing';
import { Phone } from './phone';
import { StandIn } from './standIn';
import { VirtualClock } from './virtualClock';

export const SUPPLIER_NAME = 'Confidential Farm';
const OPENING_STOCK = { kg: 8000, piece: 10 };

/** One business with two branches, a small catalogue, and the phones that work in it. */
export class World {
  readonly clock = new VirtualClock();
  /** A little early, since a phone knows the server's time only to within a round trip. */
  readonly foundedAt = new Date(this.clock.now - 60_000).toISOString();
  readonly dice: Dice;
  readonly standIn: StandIn;
  readonly phones: Phone[] = [];
  /** The owner at a desk with a perfect connection. */
  readonly office: ApiUser;
  readonly ownerEmail: string;
  readonly products: NewProduct[];
  readonly supplierId: string;
  readonly customerId: string;
  /** The clientIds of booked commands that a restore rolled back at some time. */
  readonly takenBack = new Set<string | null>();
  /** The owner's key, which the counter's phone holds. */
  approver!: Approver;
  openingStock: Payload<'purchase.record'>[] = [];
  businessId = '';
  branchIds: string[] = [];

  private constructor(
    server: TestServer,
    private readonly seed: string,
  ) {
    this.dice = new Dice(seed);
    this.standIn = new StandIn(server, this.clock);
    this.office = server.client();
    this.ownerEmail = `owner-${seed}@example.com`;
    this.supplierId = this.dice.id();
    this.customerId = this.dice.id();
    this.products = [
      { id: this.dice.id(), name: 'Lamb leg', unit: 'kg', priceMinor: 4000, lowStockQty: 0 },
      { id: this.dice.id(), name: 'Chicken', unit: 'piece', priceMinor: 1750, lowStockQty: 0 },
      { id: this.dice.id(), name: 'Mince', unit: 'kg', priceMinor: 4500, lowStockQty: 0 },
    ];
  }

  /** Each branch starts with 8 kg each of lamb and mince, and 10 chickens. A server takes any number of worlds, one at a time. */
  static async found(server: TestServer, seed: string): Promise<World> {
    const world = new World(server, seed);
    const { office, dice, products, supplierId } = world;
    office.session = await signIn(server.context, world.ownerEmail);
    const { businessId, branchId } = await office.setUpBusiness();
    const secondBranch = { id: dice.id(), name: 'Old Market' };
    world.businessId = businessId;
    world.branchIds = [branchId, secondBranch.id];

    const lines = products.map(({ id, unit }) => ({ productId: id, qty: OPENING_STOCK[unit], costMinor: 12_345 }));
    world.openingStock = world.branchIds.map((id) => ({ id: dice.id(), branchId: id, supplierId, lines }));
    await office.push(
      office.item('branch.save', secondBranch),
      office.item('supplier.save', { id: supplierId, name: SUPPLIER_NAME }),
      office.item('customer.save', { id: world.customerId, name: 'Corner Grill' }),
      ...products.map((product) => office.item('product.save', product)),
      ...world.openingStock.map((purchase) => office.item('purchase.record', purchase)),
    );
    world.approver = (await office.post<Approver>('/approval-keys')).body;
    return world;
  }

  async hire(branchIds: string[], role?: 'manager'): Promise<Phone> {
    const email = `cashier-${this.seed}-${this.phones.length}@example.com`;
    await this.office.run('member.invite', { id: this.dice.id(), email, branchIds, role });
    return this.addPhone(email);
  }

  /** Signed in, with the app not yet started. */
  async addPhone(email: string): Promise<Phone> {
    const phone = new Phone(this, email);
    await phone.signIn();
    this.phones.push(phone);
    return phone;
  }

  serverRows<C extends Collection>(collection: C): Promise<Rows[C][]> {
    return findRows(this.standIn.server.context.database.queries, this.businessId, collection);
  }

  async appliedIds(): Promise<Set<string>> {
    const { queries } = this.standIn.server.context.database;
    const log = await queries
      .selectFrom('appliedCommands')
      .select('clientId')
      .where('businessId', '=', this.businessId)
      .execute();
    return new Set(log.map(({ clientId }) => clientId));
  }

  async expireTokens(userId: string): Promise<void> {
    await this.standIn.server.context.database.queries
      .updateTable('tokens')
      .set({ lastUsedAt: '2020-01-01T00:00:00.000Z' })
      .where('userId', '=', userId)
      .execute();
  }
}
