import { sumBy } from '@butcher/domain';
import { salePayload, testId } from '@butcher/domain/testing';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { TestServer } from '../server/src/testing';
import { Counter, OFFLINE } from './world/counter';

let server: TestServer;
let counter: Counter;
beforeAll(async () => void (server = await TestServer.start()));
afterAll(() => server.stop());
beforeEach(async () => void (counter = await Counter.open(server)));

const booked = (collection) => counter.world.serverRows(collection);

test('a whole day offline from a cold start, with the figures right at every step', async () => {
  const { branchId, world } = counter;
  counter.network(OFFLINE);
  await counter.restart();
  await counter.openShift(10_000);
  const { shiftId } = counter;
  const [kept, mistaken] = [counter.basket(2000), counter.basket(500)];
  const returned = { saleId: kept.id, lines: [{ saleLineId: kept.lines[0].id, qty: 250, restock: true }] };
  const day = [
    ['sale.record', kept, 6000, 0, 18_000],
    ['sale.record', mistaken, 5500, 0, 20_000],
    ['sale.void', { id: mistaken.id, reason: 'Wrong cut' }, 6000, 0, 18_000],
    ['sale.record', counter.basket(1000, 'credit'), 5000, 4000, 18_000],
    ['sale.return', { id: testId(), shiftId, ...returned, method: 'cash', reason: 'Fatty' }, 5250, 4000, 17_000],
    [
      'customer.repay',
      { id: testId(), shiftId, customerId: world.customerId, amountMinor: 1500, method: 'cash' },
      5250,
      2500,
      18_500,
    ],
    ['expense.record', { id: testId(), shiftId, branchId, category: 'Ice', amountMinor: 700 }, 5250, 2500, 17_800],
    ['shift.close', { id: shiftId, countedCashMinor: 17_700 }, 5250, 2500, 17_800],
  ] as const;
  for (const [index, [type, payload, lambG, owedMinor, drawerMinor]] of day.entries()) {
    expect(await counter.save(type, payload)).toEqual({ ok: true });
    expect(counter.figures()).toEqual({ lambG, owedMinor, drawerMinor, pending: index + 2 });
    await counter.restart();
    expect(counter.figures()).toEqual({ lambG, owedMinor, drawerMinor, pending: index + 2 });
  }
  await counter.openShift(5000);
  await counter.sell(250);

  const evening = { lambG: 5000, owedMinor: 2500, drawerMinor: 6000 };
  counter.phone.onShow = () => expect(counter.figures()).toMatchObject(evening);
  await counter.reconnect();
  expect(counter.figures()).toEqual({ ...evening, pending: 0 });
  expect(counter.phone.state.queue).toEqual([]);
  expect((await booked('shifts')).find(({ id }) => id === shiftId)).toMatchObject({
    expectedCashMinor: 17_800,
    varianceMinor: -100,
  });
});

test('save tapped twice on 80.00 raises the drawer by 80.00', async () => {
  await counter.openShift(0);
  const sale = counter.basket(2000);
  const taps = [counter.phone.save('sale.record', sale), counter.phone.save('sale.record', sale)];
  expect(await counter.world.clock.finish(Promise.all(taps))).toMatchObject([
    { ok: true },
    { failure: { code: 'ALREADY_EXISTS' } },
  ]);
  await counter.reconnect();
  expect(counter.figures()).toMatchObject({ drawerMinor: 8000, pending: 0 });
});

test('with 1 kg in stock, 2 kg is refused online; offline 2 kg and then 1 kg both sync, with alerts', async () => {
  await counter.openShift();
  await counter.sell(7000);
  expect(await counter.sell(2000)).toMatchObject({ failure: { code: 'NOT_ENOUGH_STOCK' } });
  counter.network(OFFLINE);
  // This try finds the connection gone, and the till then asks whether to sell anyway.
  expect(await counter.sell(2000)).toMatchObject({ failure: { code: 'NOT_ENOUGH_STOCK' } });
  expect([await counter.sell(2000), await counter.sell(1000)]).toEqual([{ ok: true }, { ok: true }]);
  await counter.reconnect();
  expect(counter.figures()).toMatchObject({ lambG: -2000, pending: 0 });
  expect((await booked('alerts')).map(({ rule }) => rule)).toEqual(['negativeStock', 'negativeStock']);
});

test('five queued, and the connection drops after two: five, once each', async () => {
  await counter.openShift();
  counter.network(OFFLINE);
  for (let sale = 0; sale < 5; sale++) await counter.sell(100);
  // A proxy's limit on size makes the phone halve its push, down to two. The answer to those is lost.
  const tooLarge = { ...OFFLINE, failCode: 'TOO_LARGE' };
  counter.network(tooLarge, tooLarge, { drop: 'answer' }, OFFLINE);
  await counter.world.clock.pass(60_000);
  expect(await booked('sales')).toHaveLength(2);
  expect(counter.figures()).toMatchObject({ lambG: 7500, pending: 5 });

  await counter.reconnect();
  expect((await booked('sales')).map(({ number }) => number).sort()).toEqual([1, 2, 3, 4, 5]);
  expect(counter.figures()).toMatchObject({ lambG: 7500, pending: 0 });
});

test('offline, a float of 100 and sales of 30 and 50 close at 180 on the phone and on the server', async () => {
  counter.network(OFFLINE);
  await counter.openShift(10_000);
  await counter.sell(750);
  await counter.sell(1250);
  await counter.save('shift.close', { id: counter.shiftId, countedCashMinor: 18_000 });
  const closed = [{ status: 'closed', expectedCashMinor: 18_000, varianceMinor: 0 }];
  expect(counter.phone.rows('shifts')).toMatchObject(closed);
  await counter.reconnect();
  expect(await booked('shifts')).toMatchObject(closed);
});

test('on Wi-Fi with no internet, a float of 100 survives a restart and reaches the server', async () => {
  counter.network({ drop: 'request' });
  const tappedAt = counter.world.clock.now;
  await counter.openShift(10_000);
  expect(counter.world.clock.now - tappedAt).toBeLessThan(1100);
  expect(counter.phone.state).toMatchObject({ reachable: false, pendingCount: 1 });
  await counter.restart();
  expect(counter.figures()).toMatchObject({ drawerMinor: 10_000, pending: 1 });
  await counter.reconnect();
  expect(await booked('shifts')).toMatchObject([{ openingFloatMinor: 10_000 }]);
});

test('5,000 sales queued all load after a restart, and all sync', async () => {
  await counter.openShift(0);
  counter.network(OFFLINE);
  for (let sale = 0; sale < 5000; sale++) await counter.sell(1);
  await counter.restart();
  expect(counter.figures()).toMatchObject({ lambG: 3000, drawerMinor: 20_000, pending: 5000 });
  await counter.reconnect();
  expect(counter.figures()).toMatchObject({ lambG: 3000, drawerMinor: 20_000, pending: 0 });
  expect(await booked('sales')).toHaveLength(5000);
});

test("no stored value nears Android's 2 MB, even on an owner's phone with an alert for every sale", async () => {
  const { world, branchId } = counter;
  const shift = await world.office.run('shift.open', { id: testId(), branchId, openingFloatMinor: 0 });
  const oversold = () =>
    world.office.item('sale.record', salePayload(shift, [[world.products[0], 9000]]), { offline: true });
  for (let push = 0; push < 6; push++) await world.office.push(...Array.from({ length: 200 }, oversold));
  const owner = await world.addPhone(world.ownerEmail);
  await counter.restart(owner);
  expect(owner.rows('alerts')).toHaveLength(1200);
  const sizes = [...owner.disk.values()].map((value) => value.length);
  expect(Math.max(...sizes)).toBeLessThan(sumBy(sizes, Number) / 30);
});

test('3 kg sold offline are not taken off again after the owner has counted them gone', async () => {
  const { world, branchId } = counter;
  await counter.openShift();
  counter.network(OFFLINE);
  await counter.sell(3000);
  await world.clock.pass(60_000);
  await world.office.run('stock.count', {
    id: testId(),
    branchId,
    productId: world.products[0].id,
    qty: -3000,
    reason: 'Count',
  });
  await counter.reconnect();
  expect(counter.figures()).toMatchObject({ lambG: 5000, pending: 0 });
});

test('a sale made while a new price is being pulled stays in the drawer', async () => {
  const { world, phone } = counter;
  await counter.openShift(0);
  await counter.reconnect();
  await world.office.run('product.save', { ...world.products[0], priceMinor: 5000 });
  counter.network({ answerDelayMs: 2000 }, OFFLINE);
  void phone.engine.sync();
  await counter.sell(1000);
  await world.clock.pass(5000);
  expect(phone.rows('products')).toContainEqual(expect.objectContaining({ priceMinor: 5000 }));
  expect(counter.figures()).toMatchObject({ drawerMinor: 4000, pending: 1 });
});

test("a phone whose clock is days out stamps its sales with the server's time", async () => {
  const { world, phone } = counter;
  phone.clockErrorMs = -400_000_000;
  await counter.reconnect();
  counter.network(OFFLINE);
  await counter.restart();
  await counter.openShift();
  expect(Math.abs(Date.parse(phone.rows('shifts')[0].openedAt) - world.clock.now)).toBeLessThan(2000);
});

test('pushes shrink until they fit through a connection too slow for a full one', async () => {
  await counter.openShift();
  counter.network(OFFLINE);
  for (let sale = 0; sale < 60; sale++) await counter.sell(1);
  counter.world.standIn.switches = ({ items = [] }) => (items.length > 15 ? { drop: 'request' } : {});
  await counter.restart();
  await counter.world.clock.pass(600_000);
  expect(await booked('sales')).toHaveLength(60);
});
