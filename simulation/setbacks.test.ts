import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { TestServer } from '../server/src/testing';
import { Counter, OFFLINE } from './world/counter';

let server: TestServer;
let counter: Counter;
beforeAll(async () => void (server = await TestServer.start()));
afterAll(() => server.stop());
beforeEach(async () => {
  counter = await Counter.open(server);
  await counter.openShift(0);
  await counter.reconnect();
});

const booked = (collection) => counter.world.serverRows(collection);
const member = async () => (await booked('members')).find(({ role }) => role === 'cashier');
const raisePrice = () => counter.world.office.run('product.save', { ...counter.world.products[0], priceMinor: 5000 });

describe('a refusal', () => {
  test('within a second goes back to the form, and a late copy of the request stays refused', async () => {
    await raisePrice();
    counter.network({ doubleAfterMs: 5000 }, {});
    expect(await counter.sell(1000)).toMatchObject({ failure: { code: 'PRICE_CHANGED' } });
    await counter.world.office.run('product.save', counter.world.products[0]);
    await counter.reconnect();
    expect(await booked('sales')).toEqual([]);
    expect(counter.phone.state.queue).toEqual([]);
  });

  test('that comes later is too late, and the sale is booked as offline', async () => {
    await raisePrice();
    counter.network({ answerDelayMs: 1500 }, {});
    expect(await counter.sell(1000)).toEqual({ ok: true });
    await counter.reconnect();
    expect(await booked('sales')).toMatchObject([{ totalMinor: 4000 }]);
  });

  test('shows before the next pull, leaves the totals and holds up nothing', async () => {
    counter.network({ reject: 'INTERNAL', answerDelayMs: 1500 }, { reject: 'INTERNAL' }, OFFLINE);
    await counter.sell(1000);
    await counter.world.clock.pass(2000);
    expect(counter.phone.state).toMatchObject({ rejectedCount: 1, pendingCount: 0 });
    counter.network();
    await counter.sell(500);
    await counter.world.clock.pass(500);
    expect(await booked('sales')).toMatchObject([{ totalMinor: 2000 }]);
    expect(counter.figures().drawerMinor).toBe(2000);
  });

  test('that the server had no room to keep is offered again until it has', async () => {
    counter.network(OFFLINE);
    await counter.sell(1000);
    counter.network({ reject: 'INTERNAL' });
    await counter.restart();
    await counter.world.clock.pass(60_000);
    expect(counter.phone.state.queue).toMatchObject([{ rejection: { kept: false } }]);
    counter.network();
    await counter.world.clock.pass(360_000);
    expect(counter.phone.state).toMatchObject({ rejectedCount: 0, queue: [] });
    expect(counter.figures().drawerMinor).toBe(4000);
  });
});

describe('the queue outlives', () => {
  test('an expired token', async () => {
    const { phone, world } = counter;
    await world.expireTokens(phone.session.userId);
    expect(await counter.sell(1000)).toEqual({ ok: true });
    await counter.reconnect();
    expect(phone.ending).toBe('UNAUTHENTICATED');
    expect(await booked('sales')).toEqual([]);
    await phone.signIn();
    await counter.restart();
    expect(await booked('sales')).toHaveLength(1);
  });

  test('signing out', async () => {
    counter.network(OFFLINE);
    await counter.sell(1000);
    await counter.world.clock.finish(counter.phone.signOut());
    counter.network();
    await counter.phone.signIn();
    await counter.restart();
    expect(await booked('sales')).toHaveLength(1);
  });
});

describe('a removed cashier', () => {
  test('hands in the queue before the phone wipes itself, and the owner books it', async () => {
    const { phone, world } = counter;
    counter.network(OFFLINE);
    await counter.sell(1000);
    await world.office.run('member.remove', { id: (await member()).id });
    await counter.reconnect();
    expect([phone.ending, phone.disk.size]).toEqual(['MEMBER_REMOVED', 0]);
    await world.office.run('rejection.resolve', { rejectedClientId: counter.lastAttempt.clientId, action: 'retry' });
    expect(await booked('sales')).toMatchObject([{ totalMinor: 4000 }]);
  });

  test('stays signed in until a sale made as the news arrived is handed in', async () => {
    const { phone, world } = counter;
    await world.office.run('member.remove', { id: (await member()).id });
    counter.network({ answerDelayMs: 2000 }, OFFLINE);
    void phone.engine.sync();
    expect(await counter.sell(1000)).toEqual({ ok: true });
    await world.clock.pass(60_000);
    expect(await counter.sell(1000)).toMatchObject({ failure: { code: 'MEMBER_REMOVED' } });
    expect(phone.ending).toBeNull();
    await counter.reconnect();
    expect([phone.ending, phone.disk.size]).toEqual(['MEMBER_REMOVED', 0]);
    expect(await booked('rejections')).toMatchObject([{ type: 'sale.record', status: 'open' }]);
  });

  test('whose queue the server no longer takes keeps that and nothing else', async () => {
    counter.network({ ...OFFLINE, failCode: 'MEMBER_REMOVED' });
    await counter.sell(1000);
    await counter.world.clock.pass(1000);
    expect([...counter.phone.disk.keys()]).toEqual(['queue/2']);
  });
});

test('a deleted business takes the queue with it', async () => {
  counter.network({ ...OFFLINE, failCode: 'BUSINESS_DISABLED' });
  await counter.sell(1000);
  await counter.world.clock.pass(1000);
  expect([counter.phone.ending, counter.phone.disk.size]).toEqual(['BUSINESS_DISABLED', 0]);
});

describe('a full disk', () => {
  test('says "not saved", and nothing is sent', async () => {
    counter.phone.room = 0;
    expect(await counter.sell(1000)).toEqual({ ok: false, failure: { code: 'NOT_SAVED' } });
    await counter.reconnect();
    expect(counter.figures()).toMatchObject({ drawerMinor: 0, pending: 0 });
    expect(await booked('sales')).toEqual([]);
  });

  test('during a pull is named as the cause, and the half-written copy gives its room back', async () => {
    const { phone } = counter;
    phone.room = 2;
    await counter.sell(1000);
    await counter.world.clock.pass(500);
    expect(phone.state).toMatchObject({ storageFailing: true, reachable: true, pendingCount: 0 });
    expect(await counter.sell(1000)).toEqual({ ok: true });
    phone.room = Infinity;
    await counter.reconnect();
    expect(phone.state).toMatchObject({ storageFailing: false, queue: [] });
    expect(counter.figures().drawerMinor).toBe(8000);
  });
});

test('a copy that has lost a part is pulled afresh, and the queue is kept', async () => {
  const { disk } = counter.phone;
  counter.network(OFFLINE);
  await counter.sell(1000);
  disk.delete([...disk.keys()].find((key) => key.startsWith('copy/')));
  await counter.restart();
  expect(counter.phone.rows('products')).toEqual([]);
  await counter.reconnect();
  expect(counter.figures()).toEqual({ lambG: 7000, owedMinor: 0, drawerMinor: 4000, pending: 0 });
});
