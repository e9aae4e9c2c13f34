import { expectedCash, type Payload } from '@butcher/domain';
import { salePayload, testId } from '@butcher/domain/testing';
import type { SaveResult } from '../../mobile/services/sync/syncEngine';
import type { TestServer } from '../../server/src/testing';
import type { Attempt, Phone } from './phone';
import type { Switches } from './standIn';
import { World } from './world';

export const OFFLINE: Switches = { fail: 'before' };

/** One cashier's phone, worked a step at a time, for tests that tell a story. */
export class Counter {
  shiftId = '';

  private constructor(
    readonly world: World,
    readonly phone: Phone,
    readonly branchId: string,
  ) {}

  /** The cashier has signed in and synced once. Lamb is 40.00 a kilogram. */
  static async open(server: TestServer): Promise<Counter> {
    const world = await World.found(server, testId());
    const [branchId = ''] = world.branchIds;
    const counter = new Counter(world, await world.hire([branchId]), branchId);
    await counter.restart();
    return counter;
  }

  /** Sets the stand-in's switches for the next requests in turn. The last setting stays. */
  network(...settings: Switches[]): void {
    this.world.standIn.switches = () => (settings.length > 1 ? settings.shift() : settings[0]) ?? {};
  }

  async restart(phone = this.phone): Promise<void> {
    phone.kill();
    await this.world.clock.finish(phone.start());
    await this.world.clock.pass(1000);
  }

  /** Heals the network, and leaves the phone to find out by itself. */
  async reconnect(): Promise<void> {
    this.network();
    await this.world.clock.pass(60_000);
  }

  save: Phone['save'] = (type, payload) => this.world.clock.finish(this.phone.save(type, payload));

  openShift(openingFloatMinor = 10_000): Promise<SaveResult> {
    this.shiftId = testId();
    return this.save('shift.open', { id: this.shiftId, branchId: this.branchId, openingFloatMinor });
  }

  basket(grams: number, method?: 'credit'): Payload<'sale.record'> {
    const lamb = this.phone.rows('products').filter(({ id }) => id === this.world.products[0]?.id);
    const sale = salePayload(
      { id: this.shiftId, branchId: this.branchId },
      lamb.map((product) => [product, grams]),
      method,
    );
    return { ...sale, customerId: method && this.world.customerId };
  }

  sell(grams: number): Promise<SaveResult> {
    return this.save('sale.record', this.basket(grams));
  }

  get lastAttempt(): Attempt | undefined {
    return this.phone.attempts.at(-1);
  }

  /** What the phone shows. */
  figures(): { lambG?: number; owedMinor?: number; drawerMinor?: number; pending?: number } {
    const { phone, world } = this;
    const shift = phone.rows('shifts').find(({ id }) => id === this.shiftId);
    return {
      lambG: phone.rows('stockLevels').find(({ productId }) => productId === world.products[0]?.id)?.qty,
      owedMinor: phone.rows('customers')[0]?.balanceMinor,
      drawerMinor: shift && expectedCash(shift),
      pending: phone.state?.pendingCount,
    };
  }
}
